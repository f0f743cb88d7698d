import { z } from 'zod';
import type { FieldErrors } from '../errors';
import { instant, recordId } from '../models/fields';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';
import { MAX_CLOCK_LEAD_MS } from '../sync/protocol';
import { fromMetric, roundTo, toMetric, UNITS, unitSymbol, type Unit, type UnitSystem } from '../units';
import { KIND_RULES, READING_KINDS, type ReadingKind } from './kinds';

export interface Measurement {
  kind: ReadingKind;
  value: number;
  unit: Unit;
}

/** Limits are checked after conversion, and explained in the unit that was entered. */
export function checkMeasurement({ kind, value, unit }: Measurement): FieldErrors | undefined {
  const { name, units, min, max } = KIND_RULES[kind];
  if (unit !== units.metric && unit !== units.imperial) {
    return { unit: `${name} is not measured in ${unitSymbol(unit)}.` };
  }
  const metric = roundTo(toMetric(value, unit), 6);
  if (metric >= min && metric <= max) return undefined;
  const lowest = Math.ceil(roundTo(fromMetric(min, unit) * 10, 4)) / 10;
  const highest = Math.floor(roundTo(fromMetric(max, unit) * 10, 4)) / 10;
  return { value: `${name} must be from ${lowest} to ${highest} ${unitSymbol(unit)}.` };
}

export const healthReadingModel = defineModel({
  resource: 'health-readings',
  scope: 'own',
  fields: z.object({
    kind: z.enum(READING_KINDS),
    value: z.number('Enter a number.'),
    unit: z.enum(UNITS),
    takenAt: instant,
    source: z.enum(['device', 'manual']).default('manual'),
    deviceId: recordId.nullable().default(null),
    imported: z.boolean().optional(),
  }),
  check: (reading, now) =>
    Date.parse(reading.takenAt) > now + MAX_CLOCK_LEAD_MS
      ? { takenAt: 'This time is in the future.' }
      : checkMeasurement(reading),
  lookup: (reading) => ({ group: reading.kind, from: reading.takenAt }),
});

export type HealthReading = RecordOf<typeof healthReadingModel>;
export type ReadingDraft = DraftOf<typeof healthReadingModel>;

export const GLASS = {
  metric: { kind: 'water', value: 250, unit: 'ml' },
  imperial: { kind: 'water', value: 8, unit: 'floz' },
} as const satisfies Record<UnitSystem, Measurement>;
