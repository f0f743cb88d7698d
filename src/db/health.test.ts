import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { healthReadingModel } from '@/core/health/reading';
import { daysUpTo } from '@/core/health/trend';
import { MINUTE_MS, toIso, toLocal } from '@/core/time';
import { toMetric } from '@/core/units';
import { nodeSqlite } from '../testing/node-sqlite';
import { LocalDatabase } from './database';
import { lastReadings, sumDays } from './health';
import { migrate } from './migrations';
import { LocalRecords } from './records';

const START = Date.parse('2025-03-29T00:00:00Z');
const model = healthReadingModel;
const measurement = fc.constantFrom(
  ...([
    ['weight', 80, 'kg'],
    ['weight', 151, 'lb'],
    ['water', 250, 'ml'],
    ['water', 8, 'floz'],
    ['temperature', 98.6, 'F'],
    ['waist', 33, 'in'],
  ] as const),
);
// Half of the times crowd into one hour, so that edits share quarters.
const minute = fc.oneof(fc.nat(3 * 1440), fc.integer({ min: 1065, max: 1125 }));
const edits = fc.array(fc.tuple(fc.nat(12), fc.option(measurement), minute), { maxLength: 40, size: 'max' });

for (const zone of ['Europe/Berlin', 'Asia/Kathmandu', 'America/St_Johns']) {
  test(`daily sums match the readings after any adds, edits and deletes in ${zone}`, () => {
    process.env.TZ = zone;
    const property = fc.asyncProperty(edits, async (steps) => {
      const db = new LocalDatabase(nodeSqlite());
      await migrate(db);
      const records = new LocalRecords(db, { userId: 'u', now: () => START + 1e9, newId: randomUUID, onChange() {} });
      for (const [id, found, at] of steps) {
        const draft = found && {
          kind: found[0],
          value: found[1],
          unit: found[2],
          takenAt: toIso(START + at * MINUTE_MS),
        };
        await records.apply([{ model, id: String(id), draft }]);
      }
      const all = await records.find(model, { descending: true });
      const sums = await sumDays(db, ['weight', 'water', 'temperature', 'waist'], daysUpTo('2025-04-02', 7));
      assert.equal(
        sums.reduce((total, { count }) => total + count, 0),
        all.length,
      );
      for (const { kind, date, total, low, high } of sums) {
        const values = all
          .filter((one) => one.kind === kind && toLocal(one.takenAt, zone).date === date)
          .map(({ value, unit }) => toMetric(value, unit));
        const expected = [values.reduce((a, b) => a + b, 0), Math.min(...values), Math.max(...values)];
        assert.deepEqual(
          [total, low, high].map((value) => value.toFixed(4)),
          expected.map((value) => value.toFixed(4)),
        );
      }
      assert.deepEqual(
        (await lastReadings(db, ['weight'])).map(({ takenAt }) => takenAt),
        all
          .filter(({ kind }) => kind === 'weight')
          .slice(0, 2)
          .map(({ takenAt }) => takenAt),
      );
    });
    return fc.assert(property, { seed: 4, numRuns: 25 });
  });
}
