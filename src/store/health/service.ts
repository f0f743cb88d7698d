import type { Service } from '../service';

export const startHealth: Service = () => () => undefined;
