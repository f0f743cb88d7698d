import { shiftDate } from '../time';
import { addsUp, type ReadingKind } from './kinds';

/** Every value here is in its kind's metric unit. */

export interface Day {
  date: string;
  since: string;
  before: string;
}

export interface DaySum {
  kind: ReadingKind;
  date: string;
  count: number;
  total: number;
  low: number;
  high: number;
}

/** A day, or a week from `date` on. Without readings its value is null, never zero. */
export interface Point {
  date: string;
  value: number | null;
}

export interface Stats {
  low: number;
  mean: number;
  high: number;
  days: number;
}

export const YEAR_DAYS = 364;

/** The days that end with `today`, on this machine's clock. */
export function daysUpTo(today: string, count: number): Day[] {
  const midnight = (date: string): string => new Date(`${date}T00:00:00`).toISOString();
  return Array.from({ length: count }, (_, index) => {
    const date = shiftDate(today, index + 1 - count);
    return { date, since: midnight(date), before: midnight(shiftDate(date, 1)) };
  });
}

export function dayValue({ kind, total, count }: DaySum): number {
  return addsUp(kind) ? total : total / count;
}

function meanOf(values: number[]): number | null {
  return values.length ? values.reduce((sum, value) => sum + value, 0) / values.length : null;
}

/** A year is drawn by the week, as the mean of that week's recorded days. */
export function pointsOf(sums: DaySum[], days: Day[]): Point[] {
  const values = new Map(sums.map((sum) => [sum.date, dayValue(sum)]));
  const step = days.length >= YEAR_DAYS ? 7 : 1;
  return days.flatMap(({ date }, index) =>
    index % step
      ? []
      : { date, value: meanOf(days.slice(index, index + step).flatMap((day) => values.get(day.date) ?? [])) },
  );
}

/** Low and high are daily totals for what adds up, and single readings for the rest. Each day weighs the same. */
export function statsOf(sums: DaySum[]): Stats | null {
  const mean = meanOf(sums.map(dayValue));
  if (mean === null) return null;
  return {
    low: Math.min(...sums.map((sum) => (addsUp(sum.kind) ? sum.total : sum.low))),
    mean,
    high: Math.max(...sums.map((sum) => (addsUp(sum.kind) ? sum.total : sum.high))),
    days: sums.length,
  };
}

/** The least-squares line, from the first recorded point to the last. Undefined under three of them. */
export function trendLine(points: Point[]): (number | null)[] | undefined {
  const known = points.flatMap(({ value }, x) => (value === null ? [] : { x, y: value }));
  if (known.length < 3) return undefined;
  const xs = known.map(({ x }) => x);
  const [meanX, meanY] = [meanOf(xs) ?? 0, meanOf(known.map(({ y }) => y)) ?? 0];
  const slope =
    known.reduce((sum, { x, y }) => sum + (x - meanX) * (y - meanY), 0) /
    known.reduce((sum, { x }) => sum + (x - meanX) ** 2, 0);
  const [first, last] = [Math.min(...xs), Math.max(...xs)];
  return points.map((_, x) => (x < first || x > last ? null : meanY + slope * (x - meanX)));
}

export interface WeekRow {
  kind: ReadingKind;
  /** The mean of the recorded days. */
  current: number | null;
  previous: number | null;
}

/** The seven days up to `today` against the seven before them. */
export function compareWeeks(sums: DaySum[], kinds: readonly ReadingKind[], today: string): WeekRow[] {
  const mean = (kind: ReadingKind, end: string): number | null =>
    meanOf(sums.filter((sum) => sum.kind === kind && sum.date <= end && sum.date > shiftDate(end, -7)).map(dayValue));
  return kinds
    .map((kind) => ({ kind, current: mean(kind, today), previous: mean(kind, shiftDate(today, -7)) }))
    .filter(({ current, previous }) => current !== null || previous !== null);
}

export function bodyMassIndex(weightKg: number, heightCm: number): number {
  return weightKg / (heightCm / 100) ** 2;
}
