import { toMetric } from '../../units';
import { hasBit, littleEndian, sigUuid, sint, uint } from '../bytes';
import type { SensorData } from '../report';

export const SENSOR_SERVICES = ['180d', '1809', '181d', '181b'].map(sigUuid);
export const USER_DATA_SERVICE = sigUuid('181c');
export const SENSORS = {
  heartRate: sigUuid('2a37'),
  temperature: sigUuid('2a1c'),
  weight: sigUuid('2a9d'),
  composition: sigUuid('2a9c'),
  userControl: sigUuid('2a9f'),
};

export const UNKNOWN_USER = 0xff;
const FAILED = 0xffff;
const STAMP_BYTES = 7;
/** Mantissas from here outwards stand for NaN, the infinities and the like. */
const FIRST_SPECIAL_MANTISSA = 0x7ffffe;
/** An earlier year means that the sensor's clock was never set. */
const FIRST_TRUE_YEAR = 2010;

export interface SensorPacket extends SensorData {
  takenAt?: number;
  user?: number;
}

/** A stamp has no zone, so it is read on the phone's clock. */
function decodeStamp(bytes: Uint8Array, offset: number): number | undefined {
  const year = uint(bytes, offset, 2) ?? 0;
  const [month, day, hour, minute, second] = bytes.subarray(offset + 2, offset + STAMP_BYTES);
  if (year < FIRST_TRUE_YEAR || !month || !day || second === undefined) return undefined;
  return new Date(year, month - 1, day, hour, minute, second).getTime();
}

/** Undefined where the flags promise a user number that the packet lacks: it could be anyone's. */
function decodeOrigin(bytes: Uint8Array, flags: number, offset: number): SensorPacket | undefined {
  const hasStamp = hasBit(flags, 1);
  const user = hasBit(flags, 2) ? bytes[offset + (hasStamp ? STAMP_BYTES : 0)] : undefined;
  if (hasBit(flags, 2) && user === undefined) return undefined;
  return { takenAt: hasStamp ? decodeStamp(bytes, offset) : undefined, user };
}

/** The contact flags are ignored: real monitors send good rates under "no contact". */
export function decodeHeartRate(bytes: Uint8Array): SensorPacket | undefined {
  const heartRate = uint(bytes, 1, hasBit(bytes[0] ?? 0, 0) ? 2 : 1);
  return heartRate ? { heartRate } : undefined;
}

export function decodeTemperature(bytes: Uint8Array): SensorPacket | undefined {
  const [flags = 0] = bytes;
  const [mantissa, exponent] = [sint(bytes, 1, 3), sint(bytes, 4, 1)];
  if (mantissa === undefined || exponent === undefined || Math.abs(mantissa) >= FIRST_SPECIAL_MANTISSA)
    return undefined;
  return {
    temperatureC: toMetric(mantissa * 10 ** exponent, hasBit(flags, 0) ? 'F' : 'C'),
    takenAt: hasBit(flags, 1) ? decodeStamp(bytes, 5) : undefined,
  };
}

export function decodeWeight(bytes: Uint8Array): SensorPacket | undefined {
  const [flags = 0] = bytes;
  const raw = uint(bytes, 1, 2);
  const origin = decodeOrigin(bytes, flags, 3);
  if (!raw || raw === FAILED || !origin) return undefined;
  return { weightKg: hasBit(flags, 0) ? toMetric(raw / 100, 'lb') : raw / 200, ...origin };
}

export function decodeComposition(bytes: Uint8Array): SensorPacket | undefined {
  const raw = uint(bytes, 2, 2);
  const origin = decodeOrigin(bytes, uint(bytes, 0, 2) ?? 0, 4);
  return raw && raw !== FAILED && origin ? { bodyFatPct: raw / 10, ...origin } : undefined;
}

export function encodeConsent(user: number, pin: number): Uint8Array {
  return Uint8Array.of(0x02, user, ...littleEndian(pin, 2));
}

export function isConsentRefused([marker, op, result]: Uint8Array): boolean {
  return marker === 0x20 && op === 0x02 && result !== 0x01;
}
