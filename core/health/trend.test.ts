import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ReadingKind } from './kinds';
import { compareWeeks, daysUpTo, pointsOf, statsOf, trendLine, YEAR_DAYS, type DaySum } from './trend';

const sum = (kind: ReadingKind, date: string, low: number, high: number): DaySum => ({
  kind,
  date,
  count: 2,
  total: low + high,
  low,
  high,
});
const valuesOf = (sums: DaySum[], count: number) =>
  pointsOf(sums, daysUpTo('2025-03-10', count)).map(({ value }) => value);

test('water adds up, vitals average, and a day without readings is a gap', () => {
  assert.deepEqual(valuesOf([sum('water', '2025-03-09', 250, 500)], 3), [null, 750, null]);
  assert.deepEqual(valuesOf([sum('heartRate', '2025-03-09', 60, 80)], 3), [null, 70, null]);
  assert.deepEqual(statsOf([sum('heartRate', '2025-03-09', 60, 80)]), { low: 60, mean: 70, high: 80, days: 1 });
  assert.equal(statsOf([]), null);
});

test('weeks are means of their recorded days', () => {
  const sums = [
    sum('water', '2025-03-03', 50, 50),
    sum('water', '2025-03-04', 100, 100),
    sum('water', '2025-03-10', 200, 200),
  ];
  assert.deepEqual(valuesOf(sums, YEAR_DAYS).slice(49), [null, 100, 300]);
  assert.deepEqual(compareWeeks(sums, ['water', 'weight'], '2025-03-10'), [
    { kind: 'water', current: 300, previous: 100 },
  ]);
});

test('the trend crosses gaps but stops where the readings do', () => {
  assert.deepEqual(trendLine([null, 80, 79, null, 77, 76, null].map((value) => ({ date: '', value }))), [
    null,
    80,
    79,
    78,
    77,
    76,
    null,
  ]);
});
