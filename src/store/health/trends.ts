import { goalFor, healthGoalsModel } from '@/core/health/goals';
import { addsUp, READING_KINDS, type ReadingKind } from '@/core/health/kinds';
import { healthReadingModel, type HealthReading } from '@/core/health/reading';
import {
  bodyMassIndex,
  compareWeeks,
  daysUpTo,
  pointsOf,
  statsOf,
  type DaySum,
  type Point,
  type Stats,
} from '@/core/health/trend';
import { toMetric } from '@/core/units';
import { lastReadings, sumDays } from '../../db/health';
import { localDate } from '../../utils/format';
import { records } from '../account/current';
import { liveQuery } from '../live';
import { loadGoals } from './goals';

/** Values are metric. */
export interface Trend {
  kind: ReadingKind;
  days: number;
  points: Point[];
  stats: Stats | null;
  goal: number | null;
  last?: HealthReading;
  /** The last reading, or the last recorded day's total for what adds up; and the one before it. */
  latest?: number;
  previous?: number;
}

const metricOf = ({ value, unit }: HealthReading): number => toMetric(value, unit);

async function lastTotals(last: HealthReading, sums: DaySum[]): Promise<number[]> {
  const known = sums.length ? sums : await sumDays(records().db, [last.kind], daysUpTo(localDate(last.takenAt), 7));
  return known.map(({ total }) => total).reverse();
}

async function loadTrends(kinds: readonly ReadingKind[], today: string, count: number): Promise<Trend[]> {
  const { db } = records();
  const days = daysUpTo(today, count);
  const [allSums, readings, goals] = await Promise.all([
    sumDays(db, kinds, days),
    lastReadings(db, kinds),
    loadGoals(),
  ]);
  return Promise.all(
    kinds.map(async (kind) => {
      const sums = allSums.filter((sum) => sum.kind === kind);
      const recent = readings.filter((reading) => reading.kind === kind);
      const [last] = recent;
      const [latest, previous] = last && addsUp(kind) ? await lastTotals(last, sums) : recent.map(metricOf);
      return {
        kind,
        days: count,
        points: pointsOf(sums, days),
        stats: statsOf(sums),
        goal: goalFor(goals, kind),
        last,
        latest,
        previous,
      };
    }),
  );
}

export const useTrends = liveQuery([healthReadingModel, healthGoalsModel], loadTrends);

export function bmiOf(trends: Trend[]): number | undefined {
  const [weight, height] = ['weight', 'height'].map((kind) => trends.find((trend) => trend.kind === kind)?.latest);
  return weight && height ? bodyMassIndex(weight, height) : undefined;
}

export const useWeeks = liveQuery([healthReadingModel], async (today: string) =>
  compareWeeks(await sumDays(records().db, READING_KINDS, daysUpTo(today, 14)), READING_KINDS, today),
);
