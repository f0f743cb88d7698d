/** Why a device did not do what it was told. */
export type Trouble =
  | 'blocked'
  | 'ignored'
  | 'fault'
  | 'needsReset'
  | 'refused'
  | 'overshoot'
  | 'safetyKey'
  | 'noAnswer'
  | 'stopUnconfirmed'
  | 'whoseReading';

export interface Range {
  min: number;
  max: number;
}

export interface WorkoutData {
  speedKmh?: number;
  cadenceRpm?: number;
  distanceM?: number;
  calories?: number;
  elapsedSec?: number;
  steps?: number;
  powerW?: number;
  heartRate?: number;
  resistance?: number;
}

export interface SensorData {
  heartRate?: number;
  temperatureC?: number;
  weightKg?: number;
  bodyFatPct?: number;
}

/** What a device has said about itself. Nothing here comes from what it was asked to do. */
export interface DeviceReport extends WorkoutData, SensorData {
  /** Before the user's correction. */
  heightCm?: number;
  lowestCm?: number;
  highestCm?: number;
  /** A motor is running, or has been told to. */
  moving?: boolean;
  /** A workout is under way. */
  running?: boolean;
  /** Stop was sent and the machine has not come to rest. */
  stopping?: boolean;
  /** Present only where the machine lets it be set. */
  speedRange?: Range & { step: number };
  resistanceRange?: Range;
  powered?: boolean;
  /** The user number of a scale's last reading. */
  scaleUser?: number;
  trouble?: Trouble;
}

/** What a driver carries out. Only the gate makes one. */
export type Command =
  | { kind: 'move'; cm: number }
  | { kind: 'start' }
  | { kind: 'speed'; kmh: number }
  | { kind: 'resistance'; level: number }
  | { kind: 'power'; on: boolean };
