import { z } from 'zod';
import { integerBetween, numberBetween } from '../models/fields';
import { defineModel } from '../models/model';
import type { ReadingKind } from './kinds';
import { checkMeasurement } from './reading';

export const HEALTH_GOALS_ID = 'goals';

/** Each is named after its kind of reading, and kept in that kind's metric unit. */
const fields = z.object({
  standingMin: integerBetween(1, 1440).default(120),
  activeMin: integerBetween(1, 1440).default(30),
  water: numberBetween(10, 10_000).default(2000),
  weight: z.number('Enter a number.').nullable().default(null),
});

export const healthGoalsModel = defineModel({
  resource: 'health-goals',
  scope: 'own',
  fields,
  check: ({ weight }) => {
    const broken = weight === null ? undefined : checkMeasurement({ kind: 'weight', value: weight, unit: 'kg' });
    return broken?.value ? { weight: broken.value } : undefined;
  },
  naturalId: () => HEALTH_GOALS_ID,
});

export type Goals = z.infer<typeof fields>;
export const DEFAULT_GOALS: Goals = fields.parse({});
export const DAILY_GOAL_KINDS = ['standingMin', 'activeMin', 'water'] as const;
export const GOAL_KINDS = [...DAILY_GOAL_KINDS, 'weight'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

export function goalFor(goals: Goals, kind: ReadingKind): number | null {
  return (goals as Partial<Record<ReadingKind, number | null>>)[kind] ?? null;
}
