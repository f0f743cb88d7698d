import type { Service } from '../service';

export const startDevices: Service = () => () => undefined;
