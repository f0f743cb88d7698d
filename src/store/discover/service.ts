import type { Service } from '../service';

export const startDiscover: Service = () => () => undefined;
