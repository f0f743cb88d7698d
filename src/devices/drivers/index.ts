import type { Driver } from '../driver';
import { ftmsDriver } from './ftms';
import { jiecangDriver } from './jiecang';
import { linakDriver } from './linak';
import { sensorDriver } from './sensors';
import { plugDriver } from './switchbot';
import { walkingPadDriver } from './walkingpad';

/** The first that recognises a device drives it. Jiecang is last, since unrelated products share its UUIDs. */
export const DRIVERS: Driver[] = [linakDriver, ftmsDriver, walkingPadDriver, plugDriver, sensorDriver, jiecangDriver];
