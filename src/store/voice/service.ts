import type { Service } from '../service';

export const startVoice: Service = () => () => undefined;
