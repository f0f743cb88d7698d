import { InvalidInput } from '@/core/errors';
import { parseAmount } from '@/core/health/decimal';
import {
  DAILY_GOAL_KINDS,
  DEFAULT_GOALS,
  GOAL_KINDS,
  HEALTH_GOALS_ID,
  healthGoalsModel,
  type GoalKind,
  type Goals,
} from '@/core/health/goals';
import { unitFor } from '@/core/health/kinds';
import { checkMeasurement, healthReadingModel } from '@/core/health/reading';
import { daysUpTo } from '@/core/health/trend';
import { fromMetric, roundTo, toMetric, type UnitSystem } from '@/core/units';
import { sumDays } from '../../db/health';
import { records } from '../account/current';
import { liveQuery } from '../live';

export type GoalValues = Record<GoalKind, string>;

export async function loadGoals(): Promise<Goals> {
  return (await records().get(healthGoalsModel, HEALTH_GOALS_ID)) ?? DEFAULT_GOALS;
}

export const useGoals = liveQuery([healthGoalsModel], loadGoals);

export const useGoalProgress = liveQuery([healthGoalsModel, healthReadingModel], async (today: string) => {
  const goals = await loadGoals();
  const sums = await sumDays(records().db, DAILY_GOAL_KINDS, daysUpTo(today, 1));
  return DAILY_GOAL_KINDS.map((kind) => ({
    kind,
    goal: goals[kind],
    done: sums.find((sum) => sum.kind === kind)?.total ?? 0,
  }));
});

export function goalValues(goals: Goals, system: UnitSystem): GoalValues {
  const text = (kind: GoalKind): string => {
    const goal = goals[kind];
    return goal === null ? '' : String(roundTo(fromMetric(goal, unitFor(kind, system)), 1));
  };
  return Object.fromEntries(GOAL_KINDS.map((kind) => [kind, text(kind)])) as GoalValues;
}

function metricGoal(kind: GoalKind, text: string, system: UnitSystem): number | null {
  if (kind === 'weight' && !text.trim()) return null;
  const [value, unit] = [parseAmount(text, kind), unitFor(kind, system)];
  // The model words the limits of minutes itself; the others need the user's unit.
  const broken = unit === 'min' ? undefined : checkMeasurement({ kind, value, unit })?.value;
  if (broken) throw new InvalidInput({ [kind]: broken });
  return toMetric(value, unit);
}

/** Only what was edited is written, so the rest is never rounded. */
export async function saveGoals(values: GoalValues, opened: GoalValues, system: UnitSystem): Promise<void> {
  const edited = GOAL_KINDS.filter((kind) => values[kind] !== opened[kind]);
  if (!edited.length) return;
  const changes = Object.fromEntries(edited.map((kind) => [kind, metricGoal(kind, values[kind], system)]));
  await records().save(healthGoalsModel, { ...(await loadGoals()), ...changes });
}
