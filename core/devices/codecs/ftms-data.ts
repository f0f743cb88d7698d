import { hasBit, sint, uint } from '../bytes';
import type { WorkoutData } from '../report';

export type Machine = 'treadmill' | 'bike' | 'elliptical';

interface Field {
  size: number;
  /** Its size in the newer supplement, where that differs. */
  newerSize?: number;
  name?: keyof WorkoutData;
  divisor?: number;
  signed?: boolean;
}

const skip = (size: number): Field[] => [{ size }];
const SPEED: Field[] = [{ size: 2, name: 'speedKmh', divisor: 100 }];
const DISTANCE: Field[] = [{ size: 3, name: 'distanceM' }];
const ENERGY: Field[] = [{ size: 2, name: 'calories' }, ...skip(3)];
const HEART: Field[] = [{ size: 1, name: 'heartRate' }];
const ELAPSED: Field[] = [{ size: 2, name: 'elapsedSec' }];
const POWER: Field[] = [{ size: 2, name: 'powerW', signed: true }];
const PACE: Field[] = [{ size: 1, newerSize: 2 }];
const CADENCE: Field[] = [{ size: 2, name: 'cadenceRpm', divisor: 2 }];
const STEPS: Field[] = [{ size: 3, name: 'steps' }];
const resistance = (divisor: number): Field[] => [{ size: 2, newerSize: 1, name: 'resistance', signed: true, divisor }];

/** The fields of each flag, in bit order. */
// prettier-ignore
const LAYOUTS: Record<Machine, { flagBytes: number; bits: Field[][] }> = {
  treadmill: {
    flagBytes: 2,
    bits: [SPEED, skip(2), DISTANCE, skip(4), skip(4), PACE, PACE, ENERGY, HEART, skip(1), ELAPSED, skip(2),
      [...skip(2), ...POWER], STEPS],
  },
  bike: {
    flagBytes: 2,
    bits: [SPEED, skip(2), CADENCE, skip(2), DISTANCE, resistance(1), POWER, skip(2), ENERGY, HEART, skip(1), ELAPSED,
      skip(2)],
  },
  elliptical: {
    flagBytes: 3,
    bits: [SPEED, skip(2), DISTANCE, skip(4), skip(2), skip(4), skip(4), resistance(10), POWER, skip(2), ENERGY, HEART,
      skip(1), ELAPSED, skip(2)],
  },
};

const CADENCE_FLAG = 1 << 2;

function fieldsOf(machine: Machine, flags: number): Field[] {
  // Bit 0 means "more data": the speed is there when it is clear.
  return LAYOUTS[machine].bits.flatMap((fields, bit) => (hasBit(flags ^ 1, bit) ? fields : []));
}

/** The standard layout, unless only a known variant fits the packet's length. */
function bestLayout(machine: Machine, flags: number, length: number): Field[] {
  const standard = fieldsOf(machine, flags);
  const newer = standard.map((field) => (field.newerSize ? { name: field.name, size: field.newerSize } : field));
  const unflaggedCadence = machine === 'bike' ? fieldsOf(machine, flags | CADENCE_FLAG) : standard;
  const fits = (fields: Field[]): boolean => fields.reduce((sum, { size }) => sum + size, 0) === length;
  return [standard, unflaggedCadence, newer].find(fits) ?? standard;
}

/** Leaves out what is absent, unavailable or cut off. */
export function decodeMachineData(machine: Machine, bytes: Uint8Array): WorkoutData {
  let offset = LAYOUTS[machine].flagBytes;
  const flags = uint(bytes, 0, offset);
  const data: WorkoutData = {};
  if (flags === undefined) return data;
  for (const { size, name, divisor = 1, signed } of bestLayout(machine, flags, bytes.length - offset)) {
    const value = (signed ? sint : uint)(bytes, offset, size);
    if (value === undefined) break;
    offset += size;
    const unavailable = value === (signed ? 0x7fff : 256 ** size - 1) || (name === 'heartRate' && value === 0);
    if (name && !unavailable) data[name] = value / divisor;
  }
  return data;
}
