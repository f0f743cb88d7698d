import type { Service } from '../service';

export const startReminders: Service = () => () => undefined;
