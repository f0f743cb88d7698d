import type { Unit, UnitSystem } from '../units';

interface KindRules {
  name: string;
  units: Record<UnitSystem, Unit>;
  /** In the metric unit. */
  min: number;
  max: number;
}

const LENGTH = { metric: 'cm', imperial: 'in' } as const;
const MINUTES = { units: { metric: 'min', imperial: 'min' }, min: 0, max: 1440 } as const;

export const KIND_RULES = {
  heartRate: { name: 'Heart rate', units: { metric: 'bpm', imperial: 'bpm' }, min: 30, max: 220 },
  temperature: { name: 'Temperature', units: { metric: 'C', imperial: 'F' }, min: 34, max: 42 },
  weight: { name: 'Weight', units: { metric: 'kg', imperial: 'lb' }, min: 20, max: 400 },
  sittingMin: { name: 'Sitting time', ...MINUTES },
  activeMin: { name: 'Active time', ...MINUTES },
  water: { name: 'Water', units: { metric: 'ml', imperial: 'floz' }, min: 10, max: 10_000 },
  standingMin: { name: 'Standing time', ...MINUTES },
  height: { name: 'Height', units: LENGTH, min: 90, max: 250 },
  waist: { name: 'Waist', units: LENGTH, min: 40, max: 250 },
  hip: { name: 'Hip', units: LENGTH, min: 40, max: 250 },
  chest: { name: 'Chest', units: LENGTH, min: 40, max: 250 },
  bodyFat: { name: 'Body fat', units: { metric: '%', imperial: '%' }, min: 2, max: 75 },
} as const satisfies Record<string, KindRules>;

export type ReadingKind = keyof typeof KIND_RULES;
export const READING_KINDS = Object.keys(KIND_RULES) as [ReadingKind, ...ReadingKind[]];

/** Minutes and water add up over a day. Every other kind is averaged. */
export function addsUp(kind: ReadingKind): boolean {
  return kind === 'water' || KIND_RULES[kind].units.metric === 'min';
}

export function unitFor(kind: ReadingKind, system: UnitSystem): Unit {
  return KIND_RULES[kind].units[system];
}

export function isReadingKind(name: unknown): name is ReadingKind {
  return READING_KINDS.includes(name as ReadingKind);
}
