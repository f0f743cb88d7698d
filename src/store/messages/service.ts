import type { Service } from '../service';

export const startMessages: Service = () => () => undefined;
