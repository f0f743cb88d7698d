import { DAY_MS, MINUTE_MS, shiftDate, toInstant, toLocal, weekdayOf } from '@/core/time';
import { isNudge } from './kinds';
import type { Reminder } from './source';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
/** An unanswered reminder shows in the bar for this long, and then counts as missed. */
export const RINGS_FOR_MS = 30 * MINUTE_MS;
const MISSED_FOR_MS = 7 * DAY_MS;
const MAX_UNANSWERED = 50;

/** A reminder, or its snoozed copy, which remembers when it first rang. */
export type Planned = Reminder & { firstAt?: number };

export type Rung = Planned & { rangAt: number };

export function nextFiring(when: Reminder['when'], after: number, timeZone: string): number | undefined {
  if ('at' in when) return when.at > after ? when.at : undefined;
  const { date } = toLocal(after, timeZone);
  for (let ahead = 0; ahead <= 7; ahead++) {
    const day = shiftDate(date, ahead);
    const at = when.days.includes(weekdayOf(day)) ? toInstant(day, when.time, timeZone) : after;
    if (at > after) return at;
  }
  return undefined;
}

/** What came due after `since`, up to `now`. A repeating reminder counts once, at its latest. */
export function rungBetween(reminders: Planned[], since: number, now: number, timeZone: string): Rung[] {
  return reminders.flatMap((reminder) => {
    let rangAt: number | undefined;
    let at = nextFiring(reminder.when, Math.max(since, now - MISSED_FOR_MS), timeZone);
    for (; at !== undefined && at <= now; at = nextFiring(reminder.when, at, timeZone)) rangAt = at;
    return rangAt === undefined ? [] : [{ ...reminder, rangAt }];
  });
}

/** Newest first. A nudge replaces the last of its kind, and is dropped once it stops ringing. */
export function stillUnanswered(rung: Rung[], now: number): Rung[] {
  const kept = new Map<string, Rung>();
  for (const one of [...rung].sort((first, second) => second.rangAt - first.rangAt)) {
    const [key, life] = isNudge(one.kind) ? [one.kind, RINGS_FOR_MS] : [one.id, MISSED_FOR_MS];
    if (!kept.has(key) && now - one.rangAt < life) kept.set(key, one);
  }
  return [...kept.values()].slice(0, MAX_UNANSWERED);
}
