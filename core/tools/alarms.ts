import { shiftDate, toInstant, toLocal, weekdayOf } from '../time';
import type { Alarm } from './models';

/** The first date, at the phone's place, on which the time is still to come. No days means any day. */
export function nextDateAt(time: string, days: number[], now: number, timeZone: string): string {
  let { date } = toLocal(now, timeZone);
  while (toInstant(date, time, timeZone) <= now || (days.length && !days.includes(weekdayOf(date))))
    date = shiftDate(date, 1);
  return date;
}

/** When an alarm without repeat days rings. One that came without a date rings first after it was saved. */
export function singleRing({ date, time, updatedAt }: Alarm, timeZone: string): number {
  return toInstant(date ?? nextDateAt(time, [], Date.parse(updatedAt), timeZone), time, timeZone);
}

/** Undefined when the alarm is off, or has rung its only time. */
export function nextRing(alarm: Alarm, now: number, timeZone: string): number | undefined {
  const { enabled, time, repeatDays } = alarm;
  if (!enabled) return undefined;
  if (repeatDays.length) return toInstant(nextDateAt(time, repeatDays, now, timeZone), time, timeZone);
  const at = singleRing(alarm, timeZone);
  return at > now ? at : undefined;
}

/** The date to store: none for a repeating alarm, the one asked for while it is ahead, or else the next. */
export function ringDate(
  { time, repeatDays, date }: { time: string; repeatDays: number[]; date?: string | null },
  now: number,
  timeZone: string,
): string | null {
  if (repeatDays.length) return null;
  return date && toInstant(date, time, timeZone) > now ? date : nextDateAt(time, [], now, timeZone);
}
