import { toInstant, toIso, toLocal } from '../time';
import type { Unit } from '../units';
import { parseAmount } from './decimal';
import type { ReadingKind } from './kinds';
import type { HealthReading, ReadingDraft } from './reading';

export interface ReadingValues {
  kind: ReadingKind;
  value: string;
  unit: Unit;
  takenAt: { date: string; time: string };
}

/** A reading opens in the unit it was entered in, so that saving it never rounds it. */
export function valuesOf({ kind, value, unit, takenAt }: HealthReading, timeZone: string): ReadingValues {
  return { kind, value: String(value), unit, takenAt: toLocal(takenAt, timeZone) };
}

/** `base` is the reading being edited, or the present moment. Its seconds stay unless the time was changed. */
export function draftOf(values: ReadingValues, base: { takenAt: string }, timeZone: string): ReadingDraft {
  const { date, time } = values.takenAt;
  const before = toLocal(base.takenAt, timeZone);
  const isMoved = date !== before.date || time !== before.time;
  const takenAt = isMoved ? toIso(toInstant(date, time, timeZone)) : base.takenAt;
  return { ...base, kind: values.kind, value: parseAmount(values.value, values.kind), unit: values.unit, takenAt };
}
