import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deviceSessionModel } from '@/core/devices/models';
import { healthReadingModel } from '@/core/health/reading';
import { LocalDatabase } from '../../db/database';
import { migrate } from '../../db/migrations';
import { LocalRecords } from '../../db/records';
import { nodeSqlite } from '../../testing/node-sqlite';
import { Recorder } from './recorder';

async function setUp() {
  const clock = { now: Date.UTC(2026, 0, 15, 12) };
  const db = new LocalDatabase(nodeSqlite());
  await migrate(db);
  const records = new LocalRecords(db, {
    userId: 'user',
    now: () => clock.now,
    newId: () => crypto.randomUUID(),
    onChange() {},
  });
  const recorder = new Recorder(records, 'device', assert.ifError);
  async function readings(group: string) {
    await recorder.settled();
    return records.find(healthReadingModel, { group });
  }
  return { clock, records, recorder, readings };
}

test('heart rate is stored as one mean a minute, without impossible values', async () => {
  const { clock, recorder, readings } = await setUp();
  for (const heartRate of [60, 250, 70, 90, 100, 12]) {
    recorder.measure({ heartRate });
    clock.now += 20_000;
  }
  recorder.markSeen();
  assert.deepEqual(
    (await readings('heartRate')).map(({ value, source }) => [value, source]),
    [
      [65, 'device'],
      [95, 'device'],
    ],
  );
});

test('a replayed reading is stored once, and stays deleted', async () => {
  const { clock, records, recorder, readings } = await setUp();
  const sample = { weightKg: 70.5, temperatureC: 22, takenAt: clock.now - 5000 };
  recorder.measure(sample);
  clock.now += 600_000;
  recorder.measure(sample);
  const weights = await readings('weight');
  assert.deepEqual([weights.length, await readings('temperature')], [1, []]);
  await records.remove(healthReadingModel, weights[0]!.id);
  recorder.measure(sample);
  assert.deepEqual(await readings('weight'), []);
});

test('a session adds up increases, and a slowing belt begins no other', async () => {
  const { clock, records, recorder } = await setUp();
  const reports = [
    { running: true, distanceM: 500, calories: 20, heartRate: 100 },
    { running: true, distanceM: 560, calories: 23, heartRate: 110 },
    { running: true, distanceM: 0, calories: 0 },
    { running: true, distanceM: 600, calories: 25 },
    { running: true, stopping: true, distanceM: 20, calories: 1 },
    { running: false },
    { running: true, stopping: true },
    { running: false },
  ];
  for (const report of reports) {
    recorder.follow(report);
    clock.now += 20_000;
  }
  await recorder.settled();
  const sessions = await records.find(deviceSessionModel);
  assert.deepEqual(
    sessions.map((session) => [session.distanceM, session.calories, session.avgHeartRate]),
    [[120, 6, 105]],
  );
});
