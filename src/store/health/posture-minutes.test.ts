import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { deviceModel } from '@/core/devices/models';
import { POSTURES, postureMarkModel, type Posture } from '@/core/health/posture';
import { spansOf, tallyMinutes } from '@/core/health/posture-timeline';
import { healthReadingModel } from '@/core/health/reading';
import { MINUTE_MS, toIso } from '@/core/time';
import { LocalDatabase } from '../../db/database';
import { migrate } from '../../db/migrations';
import { LocalRecords } from '../../db/records';
import { nodeSqlite } from '../../testing/node-sqlite';
import { recordPostureMinutes } from './posture-minutes';

const ELEVEN_PM = Date.parse('2027-03-08T23:00+01:00');
const minute = (count: number) => ELEVEN_PM + count * MINUTE_MS;

function markOf(posture: Posture, from: number, to: number, deviceId: string | null = null) {
  return { posture, at: toIso(minute(from)), until: toIso(minute(to)), timeZone: 'Europe/Berlin', deviceId };
}

async function phone() {
  const db = new LocalDatabase(nodeSqlite());
  await migrate(db);
  let now = ELEVEN_PM;
  const records = new LocalRecords(db, { userId: 'me', now: () => now, newId: randomUUID, onChange() {} });
  async function countAt(minutes: number) {
    now = minute(minutes);
    await recordPostureMinutes(records, (name) => name.replaceAll('/', ':'));
    return (await records.find(healthReadingModel)).map(({ kind, value, source }) => `${kind} ${value} ${source}`);
  }
  return { records, countAt };
}

test('minutes grow with time, split at midnight and stop at the lapse', async () => {
  const { records, countAt } = await phone();
  await records.save(postureMarkModel, markOf('sitting', 20, 90));
  assert.deepEqual(await countAt(30), ['sittingMin 10 manual']);
  assert.deepEqual(await countAt(600), ['sittingMin 40 manual', 'sittingMin 30 manual']);
});

test("another phone's late mark takes its minutes over, and undoing a mark gives them back", async () => {
  const { records, countAt } = await phone();
  await records.save(postureMarkModel, markOf('sitting', 0, 50));
  await countAt(55);
  const late = await records.save(postureMarkModel, markOf('standing', 20, 50, 'desk'));
  assert.deepEqual(await countAt(56), ['sittingMin 20 manual', 'standingMin 30 device']);
  await records.remove(postureMarkModel, late.id);
  assert.deepEqual(await countAt(57), ['sittingMin 50 manual']);
});

test('a deleted reading stays deleted, and a removed device makes no more', async () => {
  const { records, countAt } = await phone();
  const belt = await records.save(deviceModel, { type: 'treadmill', name: 'Belt' });
  await records.save(postureMarkModel, markOf('sitting', 0, 10));
  await records.save(postureMarkModel, markOf('walking', 10, 50, belt.id));
  assert.deepEqual(await countAt(20), ['sittingMin 10 manual', 'activeMin 10 device']);
  for (const { id } of await records.find(healthReadingModel)) await records.remove(healthReadingModel, id);
  await records.remove(deviceModel, belt.id);
  assert.deepEqual(await countAt(30), []);
});

test('whatever two phones mark, in whatever order it arrives, no minute counts twice', () => {
  const marks = fc.array(fc.tuple(fc.constantFrom(...POSTURES), fc.nat(200), fc.nat(240)));
  fc.assert(
    fc.property(marks, (given) => {
      const all = given.map(([posture, from, length], id) => ({
        id: `${id}`,
        ...markOf(posture, from, from + length),
      }));
      const tallies = tallyMinutes(spansOf(all), minute(200));
      assert.deepEqual(tallyMinutes(spansOf([...all].reverse()), minute(200)), tallies);
      assert.ok(tallies.reduce((sum, { minutes }) => sum + minutes, 0) <= 200);
    }),
    { seed: 14 },
  );
});
