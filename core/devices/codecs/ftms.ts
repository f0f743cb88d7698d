import { hasBit, littleEndian, sigUuid, sint, uint } from '../bytes';
import type { Range } from '../report';

export const FTMS = {
  service: sigUuid('1826'),
  feature: sigUuid('2acc'),
  speedRange: sigUuid('2ad4'),
  resistanceRange: sigUuid('2ad6'),
  control: sigUuid('2ad9'),
  status: sigUuid('2ada'),
  treadmill: sigUuid('2acd'),
  bike: sigUuid('2ad2'),
  elliptical: sigUuid('2ace'),
};

export const FTMS_OPS = { requestControl: 0, reset: 1, setSpeed: 2, setResistance: 4, start: 7, stop: 8 } as const;
export const FTMS_RESULTS = { success: 1, unsupported: 2, badParameter: 3, failed: 4, notPermitted: 5 } as const;

export const REQUEST_CONTROL = Uint8Array.of(FTMS_OPS.requestControl);
export const START = Uint8Array.of(FTMS_OPS.start);
export const STOP = Uint8Array.of(FTMS_OPS.stop, 1);

/** Machines disagree on how a level is written. This is the order to try them in. */
export const RESISTANCE_FORMS = ['wideTenths', 'tenths', 'whole'] as const;
export type ResistanceForm = (typeof RESISTANCE_FORMS)[number];

export function encodeSpeed(kmh: number): Uint8Array {
  return Uint8Array.of(FTMS_OPS.setSpeed, ...littleEndian(kmh * 100, 2));
}

/** Undefined where the form has no room for the level. */
export function encodeResistance(level: number, form: ResistanceForm): Uint8Array | undefined {
  if (form === 'wideTenths') return Uint8Array.of(FTMS_OPS.setResistance, ...littleEndian(level * 10, 2));
  const value = Math.round(form === 'tenths' ? level * 10 : level);
  return value >= 0 && value <= 0xff ? Uint8Array.of(FTMS_OPS.setResistance, value) : undefined;
}

export function decodeReply([marker, op, result]: Uint8Array): { op: number; result: number } | undefined {
  return marker === 0x80 && op !== undefined && result !== undefined ? { op, result } : undefined;
}

export interface MachineEvent {
  kind: 'reset' | 'started' | 'stopped' | 'paused' | 'safetyKey' | 'controlLost' | 'targetSpeedChanged';
  value?: number;
}

const PLAIN_EVENTS: Record<number, MachineEvent['kind']> = {
  1: 'reset',
  3: 'safetyKey',
  4: 'started',
  255: 'controlLost',
};

export function decodeEvent(bytes: Uint8Array): MachineEvent | undefined {
  const [op = 0, detail] = bytes;
  const speed = uint(bytes, 1, 2);
  if (op === 2) return { kind: detail === 2 ? 'paused' : 'stopped' };
  if (op === 5 && speed !== undefined) return { kind: 'targetSpeedChanged', value: speed / 100 };
  const kind = PLAIN_EVENTS[op];
  return kind && { kind };
}

export function decodeSettable(feature: Uint8Array): { speed: boolean; resistance: boolean } {
  const flags = uint(feature, 4, 4) ?? 0;
  return { speed: hasBit(flags, 0), resistance: hasBit(flags, 2) };
}

export function decodeSpeedRange(bytes: Uint8Array): (Range & { step: number }) | undefined {
  const [min, max, step] = [0, 2, 4].map((offset) => uint(bytes, offset, 2));
  return min !== undefined && max && max > min
    ? { min: min / 100, max: max / 100, step: (step || 10) / 100 }
    : undefined;
}

export function decodeResistanceRange(bytes: Uint8Array): Range | undefined {
  const [min, max] = [sint(bytes, 0, 2), sint(bytes, 2, 2)];
  return min !== undefined && max && max > min ? { min: Math.max(0, min) / 10, max: max / 10 } : undefined;
}

/** Some machines swap the two type bytes, or send only one. */
export function advertisedMachine([, low = 0, high = 0]: Uint8Array): 'treadmill' | 'bike' | 'elliptical' | undefined {
  const types = low | high;
  if (hasBit(types, 0)) return 'treadmill';
  if (hasBit(types, 1)) return 'elliptical';
  return hasBit(types, 5) ? 'bike' : undefined;
}
