import type { Driver } from '../driver';
import { linakDriver } from './linak';

/** The first that recognises a device drives it. */
export const DRIVERS: Driver[] = [linakDriver];
