import { DAY_MS, HOUR_MS, shiftDate, toInstant, toIso, toLocal } from '../time';
import { nextDate } from './recurrence';
import { ruleParts, ruleText } from './recurrence-rule';
import type { Todo, TodoDraft, TodoTiming } from './todo';

/** When a to-do is due, and how repeating and snoozing move it. Steps are calendar days, never 24 hours. */

export const SNOOZE_HOURS = 3;
export const MORNING = '09:00';
export type Snooze = 'later' | 'tomorrow';

type Due = Pick<TodoTiming, 'dueAt' | 'dueOn'>;

export function dueDateOf({ dueAt, dueOn }: Due, zone: string): string | null {
  return dueAt ? toLocal(dueAt, zone).date : dueOn;
}

export function dueFor(date: string | null, time: string | null | undefined, zone: string): Due {
  return date && time ? { dueAt: toIso(toInstant(date, time, zone)), dueOn: null } : { dueAt: null, dueOn: date };
}

export function isOverdue({ status, dueAt, dueOn }: Todo, now: number, today: string): boolean {
  if (status === 'done') return false;
  return dueAt ? Date.parse(dueAt) < now : dueOn !== null && dueOn < today;
}

/** Keeps the clock times, and the days between the reminder and the due date. */
function movedTo(timing: TodoTiming, date: string, today: string, zone: string): TodoTiming {
  const reminder = timing.reminderAt ? toLocal(timing.reminderAt, zone) : undefined;
  const days = (Date.parse(date) - Date.parse(dueDateOf(timing, zone) ?? reminder?.date ?? today)) / DAY_MS;
  return {
    ...dueFor(date, timing.dueAt && toLocal(timing.dueAt, zone).time, zone),
    reminderAt: reminder ? toIso(toInstant(shiftDate(reminder.date, days), reminder.time, zone)) : null,
  };
}

/** Counted from completion, "monthly on the 5th" means a month later. Several chosen weekdays still hold. */
function countedFrom(rule: string, date: string): string {
  const { FREQ, INTERVAL, UNTIL, BYDAY } = ruleParts(rule);
  const plain = { FREQ, INTERVAL, UNTIL };
  if (FREQ === 'DAILY' || FREQ === 'WEEKLY') return BYDAY?.includes(',') ? rule : ruleText(plain);
  const day = Number(date.slice(8));
  // The last of these that a month has, so that a short month is not skipped.
  const BYMONTHDAY = [...[28, 29, 30].filter((earlier) => earlier < day), day].join();
  return ruleText({ ...plain, BYMONTH: FREQ === 'YEARLY' ? date.slice(5, 7) : undefined, BYMONTHDAY, BYSETPOS: '-1' });
}

/** What follows a repeating to-do that is completed now, unless its series has ended. */
export function nextRepeat(
  todo: Omit<Todo, 'id' | 'updatedAt' | 'userId'>,
  now: number,
  zone: string,
): TodoDraft | undefined {
  const { title, notes, priority, rrule, repeatFrom } = todo;
  const left = Number((rrule && ruleParts(rrule).COUNT) ?? Infinity);
  if (!rrule || left <= 1) return undefined;
  const timing = todo.snoozedFrom ?? todo;
  const today = toLocal(now, zone).date;
  const due = repeatFrom === 'due' ? dueDateOf(timing, zone) : null;
  const date = due
    ? nextDate(rrule, due, due)
    : nextDate(repeatFrom === 'due' ? rrule : countedFrom(rrule, today), today, today);
  if (!date) return undefined;
  const rest = rrule.replace(/COUNT=\d+/, `COUNT=${left - 1}`);
  return { title, notes, priority, repeatFrom, rrule: rest, ...movedTo(timing, date, today, zone) };
}

/** Reminds again later. A due date that would have passed by then moves too; a later one stays. */
export function snoozed(todo: Todo, until: Snooze, now: number, zone: string): TodoTiming & Pick<Todo, 'snoozedFrom'> {
  const { dueAt, dueOn, reminderAt } = todo;
  const usualTime = reminderAt ?? dueAt;
  const tomorrow = shiftDate(toLocal(now, zone).date, 1);
  const at =
    until === 'later'
      ? now + SNOOZE_HOURS * HOUR_MS
      : toInstant(tomorrow, usualTime ? toLocal(usualTime, zone).time : MORNING, zone);
  const { date } = toLocal(at, zone);
  let due: Due = { dueAt, dueOn };
  if (dueAt && until === 'later') due = { dueOn, dueAt: toIso(Math.max(at, Date.parse(dueAt))) };
  else if ((dueDateOf(todo, zone) ?? '') < date) due = dueFor(date, dueAt && toLocal(dueAt, zone).time, zone);
  return {
    ...due,
    reminderAt: toIso(at),
    snoozedFrom: todo.rrule ? (todo.snoozedFrom ?? { dueAt, dueOn, reminderAt }) : null,
  };
}
