import { MINUTE_MS, shiftDate, toInstant, toLocal } from '../time';
import type { Clock, Parts, Period } from './rule';

export interface Moment {
  date: string;
  time?: string;
  /** Earlier than `time` when it falls on the next day. */
  endTime?: string;
}

const HALF_DAY = 720;
const DAY = 1440;
const FIRST_WAKING_HOUR = 7;

const minutesOf = ({ hour, minute }: Clock): number => hour * 60 + minute;
const timeOf = (minutes: number): string =>
  [Math.floor(minutes / 60) % 24, minutes % 60].map((part) => String(part).padStart(2, '0')).join(':');

function startOf(clock: Clock, end: Clock | undefined, period: Period | undefined): number {
  if (clock.certain) return minutesOf(clock);
  const early = minutesOf(clock) % HALF_DAY;
  if (end?.certain) {
    const gap = (minutesOf(end) - early + DAY) % DAY;
    return gap > 0 && gap <= HALF_DAY ? early : early + HALF_DAY;
  }
  if (period === 'morning' || (period === 'night' && early < 5 * 60)) return early;
  return period || early < FIRST_WAKING_HOUR * 60 ? early + HALF_DAY : early;
}

/** `hint` settles a bare hour when the speaker did not: dinner at 7 is in the evening. */
export function resolve(parts: Parts, now: number, timeZone: string, hint?: Period): Moment | undefined {
  const { clock, end, period, inMinutes, forMinutes, weekly } = parts;
  const here = toLocal(now, timeZone);
  const day = parts.day ?? (parts.todayUnlessSaid ? here.date : undefined);
  const lasting = (date: string, time: string): Moment => {
    if (!forMinutes) return { date, time };
    return { date, time, endTime: toLocal(toInstant(date, time, timeZone) + forMinutes * MINUTE_MS, timeZone).time };
  };
  if (inMinutes !== undefined) {
    const { date, time } = toLocal(now + inMinutes * MINUTE_MS, timeZone);
    return lasting(date, time);
  }
  if (!clock) return day ? { date: weekly && day === here.date ? shiftDate(day, 7) : day } : undefined;

  let start = startOf(clock, end, period ?? hint);
  let date = day ?? here.date;
  if (date === here.date && timeOf(start) <= here.time) {
    const isOpen = !clock.certain && !end?.certain && !period && !hint && !weekly;
    if (isOpen && start < HALF_DAY && timeOf(start + HALF_DAY) > here.time) start += HALF_DAY;
    else if (weekly) date = shiftDate(date, 7);
    else if (!day || (start < 5 * 60 && (period === 'night' || start === 0))) date = shiftDate(date, 1);
  }
  if (!end) return lasting(date, timeOf(start));
  const cycle = end.certain ? DAY : HALF_DAY;
  const length = (minutesOf(end) - start + DAY) % cycle || cycle;
  return { date, time: timeOf(start), endTime: timeOf(start + length) };
}
