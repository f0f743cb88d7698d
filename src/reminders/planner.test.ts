import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { EVERY_DAY } from './firings';
import { MAX_PENDING, planNotices } from './planner';
import type { Reminder, ReminderKind } from './source';

const NOW = Date.parse('2027-03-08T08:00Z');
const plan = (reminders: Reminder[]) => planNotices(reminders, NOW, 'UTC', { title: 'Open', body: '' });
const reminder = (id: string, kind: ReminderKind, when: Reminder['when']) => ({
  id,
  kind,
  when,
  title: id,
  body: '',
  ref: id,
});
const series = (kind: ReminderKind, count: number, every: number) =>
  Array.from({ length: count }, (_, index) => reminder(`${kind}${index}`, kind, { at: NOW + (index + 1) * every }));
const countOf = (reminders: Reminder[], kind: string) =>
  plan(reminders).filter(({ subject }) => subject.kind === kind).length;

test('a daily repeat takes one slot, weekdays five, and the past none', () => {
  assert.equal(plan([reminder('a', 'alarm', { time: '07:00', days: EVERY_DAY })]).length, 1);
  assert.equal(plan([reminder('a', 'alarm', { time: '07:00', days: [1, 2, 3, 4, 5] })]).length, 5);
  assert.deepEqual(plan([reminder('a', 'todo', { at: NOW })]), []);
});

test('nudges take what plans leave, but plans weeks away do not silence them', () => {
  const nudges = series('sitting', 100, 15 * MINUTE_MS);
  assert.equal(countOf([...nudges, ...series('event', 20, HOUR_MS)], 'event'), 20);
  assert.equal(countOf([...nudges, ...series('event', 90, 20 * MINUTE_MS)], 'event'), 63);
  assert.equal(countOf([...nudges, ...series('event', 90, DAY_MS)], 'sitting'), 12);
});

test('the plan never overflows, and asks for the app before anything is left out', () => {
  const kinds = fc.constantFrom<ReminderKind>('alarm', 'event', 'todo', 'water', 'tip');
  const given = fc.array(fc.tuple(kinds, fc.integer({ min: -100, max: 20_000 })), { maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(given, (list) => {
      const all = list.map(([kind, minutes], id) => reminder(`${id}`, kind, { at: NOW + minutes * MINUTE_MS }));
      const notices = plan(all);
      const ids = new Set(notices.map(({ id }) => id));
      assert.ok(notices.length <= MAX_PENDING && ids.size === notices.length);
      assert.ok(notices.every(({ at }) => Number(at) > NOW));
      const refillAt = Number(notices.find(({ id }) => id === 'refill')?.at ?? Infinity);
      for (const { id, when } of all)
        assert.ok(ids.has(id) || ('at' in when && (when.at <= NOW || when.at >= refillAt)));
    }),
    { seed: 64 },
  );
});
