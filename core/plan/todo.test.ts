import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toInstant, toIso, toLocal } from '../time';
import { todoModel, type Todo, type TodoDraft } from './todo';
import { draftFromLink, todoChanges, todoFromText, todoValues } from './todo-form';
import { readQuickTodo } from './todo-quick-add';
import { nextRepeat, snoozed } from './todo-schedule';

const ZONE = 'Pacific/Auckland';
const at = (date: string, time: string) => toInstant(date, time, ZONE);
const iso = (date: string, time: string) => toIso(at(date, time));
const WEDNESDAY = at('2027-01-06', '10:00');

function todo(draft: Partial<TodoDraft>): Todo {
  return { id: 'a', updatedAt: toIso(WEDNESDAY), userId: 'u', ...todoModel.fields.parse({ title: 'Task', ...draft }) };
}

function series(first: Partial<TodoDraft>, steps: number, now = WEDNESDAY): TodoDraft[] {
  const next = steps ? nextRepeat(todo(first), now, ZONE) : undefined;
  return next ? [next, ...series(next, steps - 1, now)] : [];
}

const dates = (first: Partial<TodoDraft>, steps: number, now?: number) =>
  series(first, steps, now).map(({ dueOn }) => dueOn);

test('a daily repeat keeps its clock times when the clocks go forward', () => {
  const first = { dueAt: iso('2026-09-26', '23:30'), reminderAt: iso('2026-09-25', '08:00'), rrule: 'FREQ=DAILY' };
  assert.deepEqual(
    series(first, 2).map(({ dueAt, reminderAt }) => [dueAt, reminderAt]),
    [
      [iso('2026-09-27', '23:30'), iso('2026-09-26', '08:00')],
      [iso('2026-09-28', '23:30'), iso('2026-09-27', '08:00')],
    ],
  );
  assert.deepEqual(dates({ dueOn: '2026-09-26', rrule: 'FREQ=DAILY' }, 2), ['2026-09-27', '2026-09-28']);
});

test('the month’s last day is kept, and an imported 31st skips short months', () => {
  assert.deepEqual(dates({ dueOn: '2027-01-31', rrule: 'FREQ=MONTHLY;BYMONTHDAY=-1' }, 3), [
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
  assert.deepEqual(dates({ dueOn: '2027-01-31', rrule: 'FREQ=MONTHLY' }, 2), ['2027-03-31', '2027-05-31']);
});

test('a series ends at its count or its last date', () => {
  assert.deepEqual(dates({ dueOn: '2027-01-01', rrule: 'FREQ=DAILY;COUNT=3' }, 9), ['2027-01-02', '2027-01-03']);
  assert.deepEqual(dates({ dueOn: '2027-01-01', rrule: 'FREQ=WEEKLY;UNTIL=20270110' }, 9), ['2027-01-08']);
});

test('a repeat from completion counts from that day', () => {
  const after = (rrule: string, now = WEDNESDAY) =>
    dates({ dueOn: '2026-12-04', rrule, repeatFrom: 'completion' }, 1, now)[0];
  assert.equal(after('FREQ=WEEKLY;INTERVAL=2;BYDAY=FR'), '2027-01-20');
  assert.equal(after('FREQ=WEEKLY;BYDAY=MO,FR'), '2027-01-08');
  assert.equal(after('FREQ=MONTHLY;BYDAY=1FR'), '2027-02-06');
  assert.equal(after('FREQ=MONTHLY', at('2027-01-31', '10:00')), '2027-02-28');
  assert.equal(after('FREQ=YEARLY', at('2028-02-29', '10:00')), '2029-02-28');
});

test('a snooze moves a passed due date, keeps a later one, and leaves the series in step', () => {
  const weekly = todo({ dueAt: iso('2027-01-06', '08:00'), rrule: 'FREQ=WEEKLY' });
  const later = { ...weekly, ...snoozed(weekly, 'later', WEDNESDAY, ZONE) };
  assert.equal(later.dueAt, iso('2027-01-06', '13:00'));
  const tomorrow = { ...later, ...snoozed(later, 'tomorrow', WEDNESDAY, ZONE) };
  assert.equal(toLocal(tomorrow.dueAt!, ZONE).date, '2027-01-07');
  assert.equal(nextRepeat(tomorrow, WEDNESDAY, ZONE)?.dueAt, iso('2027-01-13', '08:00'));

  const { dueOn, reminderAt } = snoozed(todo({ dueOn: '2027-02-01' }), 'tomorrow', WEDNESDAY, ZONE);
  assert.deepEqual([dueOn, reminderAt], ['2027-02-01', iso('2027-01-07', '09:00')]);
});

test('quick add reads a date and a priority, and gives back what is rejected', () => {
  const line = 'send report friday 3pm high priority';
  const dueAt = iso('2027-01-08', '15:00');
  assert.deepEqual(readQuickTodo(line, WEDNESDAY, ZONE), {
    draft: { title: 'send report', priority: 'high', dueAt, dueOn: null, reminderAt: dueAt },
    words: { priority: 'high priority', due: 'friday 3pm' },
  });
  assert.deepEqual(readQuickTodo(line, WEDNESDAY, ZONE, { rejected: ['due'] }).draft, {
    title: 'send report friday 3pm',
    priority: 'high',
  });
  assert.deepEqual(readQuickTodo(line, WEDNESDAY, ZONE, { rejected: ['due', 'priority'] }).draft, { title: line });
});

test('quick add invents nothing', () => {
  for (const title of ['exercise 1D', 'book room 2H', 'tomorrow', 'buy 2 chairs', 'high priority'])
    assert.deepEqual(readQuickTodo(title, WEDNESDAY, ZONE), { draft: { title }, words: {} });
});

test('a form saves only what was changed in it', () => {
  const before = todoValues(todo({ dueAt: '2027-01-06T01:02:03Z' }), ZONE);
  assert.deepEqual(todoChanges(before, { ...before, title: 'New' }, ZONE), { title: 'New' });
  assert.deepEqual(todoChanges(before, { ...before, dueTime: null }, ZONE), {
    dueAt: null,
    dueOn: '2027-01-06',
    snoozedFrom: null,
  });
  assert.deepEqual(draftFromLink('{"title": 5'), {});
});

test('long text is shortened between characters and kept in the notes', () => {
  const text = '🙂'.repeat(80);
  assert.equal(todo(todoFromText(text)).notes, text);
});
