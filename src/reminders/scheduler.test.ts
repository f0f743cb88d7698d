import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/core/time';
import { memoryNotifier } from '../platform/notifier-memory';
import { EVERY_DAY } from './firings';
import { Scheduler, SNOOZE_MS, type Ledger } from './scheduler';
import type { Reminder, ReminderKind } from './source';

const START = Date.parse('2027-03-08T14:00Z');

function reminder(id: string, kind: ReminderKind, when: Reminder['when']): Reminder {
  return { id, kind, when, title: id, body: '', ref: id };
}

function phoneWith(...reminders: Reminder[]) {
  const notifier = memoryNotifier();
  const world = { now: START, zone: 'America/New_York', reminders, broken: false, scheduled: 0, ledger: '' };
  const launch = () =>
    new Scheduler({
      notifier: { ...notifier, schedule: (...args) => (world.scheduled++, notifier.schedule(...args)) },
      sources: [
        {
          kinds: ['alarm', 'event', 'todo', 'sitting'],
          topics: [],
          async between(from, to) {
            if (world.broken) throw new Error('unreadable');
            return world.reminders.filter(({ when }) => !('at' in when) || (when.at >= from && when.at <= to));
          },
          respond() {},
        },
      ],
      refill: { title: 'Open', body: '' },
      now: () => world.now,
      timeZone: () => world.zone,
      load: async () => (world.ledger ? (JSON.parse(world.ledger) as Ledger) : undefined),
      save: async (ledger) => void (world.ledger = JSON.stringify(ledger)),
      report() {},
    });
  const pending = async () => (await notifier.pending()).map(({ id }) => id);
  return { world, notifier, launch, pending };
}

test('planning again changes nothing, and a deleted occurrence alone is cancelled', async () => {
  const weeks = [1, 8, 300].map((days) => reminder(`day${days}`, 'event', { at: START + days * DAY_MS }));
  const { world, launch, pending } = phoneWith(...weeks);
  const scheduler = launch();
  await scheduler.plan();
  world.reminders = weeks.slice(1);
  await scheduler.plan();
  assert.deepEqual(await pending(), ['day8', 'day300']);
  assert.equal(world.scheduled, 3);
  await scheduler.clear();
  assert.deepEqual(await pending(), []);
});

test('after a flight an alarm follows the clock, and a meeting keeps its instant', async () => {
  const meeting = reminder('meeting', 'event', { at: START + DAY_MS });
  const { world, launch } = phoneWith(reminder('alarm', 'alarm', { time: '08:00', days: EVERY_DAY }), meeting);
  const scheduler = launch();
  await scheduler.plan();
  world.zone = 'Pacific/Honolulu';
  world.now = Date.parse('2027-03-08T17:30Z');
  assert.equal((await scheduler.plan([])).nextAt, Date.parse('2027-03-08T18:00Z'));
  assert.equal(world.scheduled, 3);
});

test('what came due while the app was closed is listed, except nudges and finished to-dos', async () => {
  const due = (id: string, kind: ReminderKind) => reminder(id, kind, { at: START + HOUR_MS });
  const { world, launch } = phoneWith(due('call', 'todo'), due('finished', 'todo'), due('sit', 'sitting'));
  await launch().plan();
  world.now += DAY_MS;
  world.reminders = world.reminders.filter(({ id }) => id !== 'finished');
  const { unanswered } = await launch().plan();
  assert.deepEqual(
    unanswered.map(({ id }) => id),
    ['call'],
  );
});

test('a snooze survives a restart, rings once however often it is tapped, and ends with its to-do', async () => {
  const call = reminder('call', 'todo', { at: START + MINUTE_MS });
  const { world, notifier, launch, pending } = phoneWith(call);
  const scheduler = launch();
  await scheduler.plan();
  world.now += MINUTE_MS;
  notifier.fire('call');
  await scheduler.answer(call, 'snooze');
  await scheduler.answer(call, 'snooze');
  const restarted = launch();
  assert.deepEqual((await restarted.plan()).unanswered, []);
  assert.deepEqual(await pending(), ['call#snoozed']);

  world.now += SNOOZE_MS;
  notifier.fire('call#snoozed');
  const [again] = (await restarted.plan()).unanswered;
  await restarted.answer(again, 'snooze');
  await restarted.plan();
  assert.deepEqual(await pending(), ['call#snoozed']);
  world.reminders = [];
  await restarted.plan();
  assert.deepEqual(await pending(), []);
});

test('a source that cannot be read keeps what it had pending', async () => {
  const { world, launch, pending } = phoneWith(reminder('call', 'todo', { at: START + HOUR_MS }));
  await launch().plan();
  world.broken = true;
  assert.equal((await launch().plan()).complete, false);
  assert.deepEqual(await pending(), ['call']);
});
