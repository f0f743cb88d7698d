import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, toInstant, toIso, toLocal } from '../time';
import type { Interval } from './nudge-hours';
import { nudgesBetween } from './nudges';
import { lapseOf, type Posture } from './posture';
import { spansOf, tallyMinutes } from './posture-timeline';
import { healthReminderModel, type HealthReminderDraft } from './reminder-settings';

const ZONE = 'America/New_York';
const MONDAY = '2027-03-08';
const TUESDAY = '2027-03-09';
const at = (time: string, date = MONDAY) => toInstant(date, time, ZONE);
const settingsWith = (changes: HealthReminderDraft) => healthReminderModel.fields.parse(changes);

function mark(posture: Posture, start: number, end = lapseOf(posture, start, false, settingsWith({}), ZONE)) {
  return { id: String(start), posture, at: toIso(start), until: toIso(end), timeZone: ZONE, deviceId: null };
}

function times(
  changes: HealthReminderDraft,
  { marks = [] as ReturnType<typeof mark>[], busy = [] as Interval[], from = at('00:00'), timeZone = ZONE } = {},
) {
  const facts = { settings: settingsWith(changes), spans: spansOf(marks), busy, timeZone };
  return nudgesBetween(facts, from, from + DAY_MS).map((nudge) => toLocal(nudge.at, timeZone).time);
}

const MORNING = { sitOn: true, sitEvery: 30, activeTo: '11:00' };

test('nudges count from the start of active hours, on workdays only', () => {
  assert.deepEqual(times(MORNING), ['09:30', '10:00', '10:30']);
  assert.deepEqual(times({ waterOn: true, waterEvery: 240 }), ['13:00', '17:00']);
  assert.deepEqual(times({ ...MORNING, workdays: [2] }), []);
  assert.deepEqual(times({}), []);
});

test('a stand restarts the sitting count, and saying "sitting" again does not', () => {
  const stood = mark('standing', at('09:20'), at('09:20'));
  assert.deepEqual(times(MORNING, { marks: [stood] }), ['09:50', '10:20', '10:50']);
  const marks = [mark('standing', at('09:20')), mark('sitting', at('09:45')), mark('sitting', at('10:05'))];
  assert.deepEqual(times(MORNING, { marks }), ['10:15', '10:45']);
  assert.deepEqual(times(MORNING, { marks: [mark('away', at('09:10'))] }), []);
});

test('the count starts at zero next morning, and the night adds no minutes', () => {
  const marks = [mark('sitting', at('17:16'))];
  const from = at('09:00', TUESDAY);
  assert.equal(times({ sitOn: true }, { marks, from })[0], '09:45');
  assert.equal(times({ sitOn: true }, { marks: [...marks, mark('sitting', at('09:20', TUESDAY))], from })[0], '10:05');
  assert.deepEqual(
    tallyMinutes(spansOf(marks), from).map(({ date, minutes }) => [date, minutes]),
    [[MONDAY, 44]],
  );
});

test('overnight hours belong to the day on which they begin', () => {
  const night = { waterOn: true, waterEvery: 120, activeFrom: '21:00', activeTo: '04:00', workdays: [1] };
  assert.deepEqual(times(night, { from: at('12:00') }), ['23:00', '01:00', '03:00']);
});

test('active hours follow the clock to another zone', () => {
  assert.deepEqual(times(MORNING, { timeZone: 'Pacific/Honolulu' }), ['09:30', '10:00', '10:30']);
});

test('a pause skips nudges, and meetings hold one until the last ends', () => {
  assert.deepEqual(times({ ...MORNING, pausedUntil: toIso(at('10:10')) }), ['10:30']);
  const busy = [
    { start: at('09:45'), end: at('10:10') },
    { start: at('09:15'), end: at('09:45') },
  ];
  assert.deepEqual(times(MORNING, { busy }), ['10:10', '10:40']);
  assert.deepEqual(times({ waterOn: true, waterEvery: 30, activeTo: '11:00' }, { busy }), ['10:10', '10:30']);
  assert.deepEqual(times({ ...MORNING, holdInEvents: false }, { busy }), ['09:30', '10:00', '10:30']);
});
