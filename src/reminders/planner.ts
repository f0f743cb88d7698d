import { DAY_MS, MINUTE_MS } from '@/core/time';
import type { Notice } from '../platform/notifier-type';
import { EVERY_DAY, nextFiring, type Planned } from './firings';
import { isNudge } from './kinds';

/** What iOS keeps pending. Which ones survive an overflow is not defined. */
export const MAX_PENDING = 64;
const URGENT_MS = 2 * DAY_MS;
/** Without these, a full calendar weeks ahead would silence today's breaks. */
const NUDGES_BEFORE_LATER_PLANS = 12;

interface Slot {
  notice: Notice;
  next: number;
}

function slotsOf({ id, when, title, body, kind, ref, firstAt }: Planned, now: number, timeZone: string): Slot[] {
  function slot(noticeId: string, at: Notice['at'], firing: Planned['when']): Slot[] {
    const next = nextFiring(firing, now, timeZone);
    const subject = { kind, reminderId: id, ref, firstAt };
    return next === undefined ? [] : [{ next, notice: { id: noticeId, at, title, body, subject } }];
  }
  if ('at' in when) return slot(firstAt === undefined ? id : `${id}#snoozed`, when.at, when);
  const { time, days } = when;
  if (EVERY_DAY.every((day) => days.includes(day))) return slot(id, { time, timeZone }, when);
  return days.flatMap((day) => slot(`${id}#${day}`, { time, day, timeZone }, { time, days: [day] }));
}

/**
 * The notifications that should be pending. When they do not all fit, the last slot asks the user to open the app
 * just before the first one that was left out.
 */
export function planNotices(
  reminders: Planned[],
  now: number,
  timeZone: string,
  refill: Pick<Notice, 'title' | 'body'>,
): Notice[] {
  const byId = new Map(reminders.flatMap((one) => slotsOf(one, now, timeZone)).map((slot) => [slot.notice.id, slot]));
  const slots = [...byId.values()].sort(
    (one, other) => one.next - other.next || (one.notice.id < other.notice.id ? -1 : 1),
  );
  if (slots.length <= MAX_PENDING) return slots.map(({ notice }) => notice);

  const nudges = slots.filter(({ notice }) => isNudge(notice.subject.kind));
  const plans = slots.filter(({ notice }) => !isNudge(notice.subject.kind));
  const ranked = [
    ...new Set([
      ...plans.filter(({ next }) => next - now <= URGENT_MS),
      ...plans.filter(({ notice }) => typeof notice.at !== 'number'),
      ...nudges.slice(0, NUDGES_BEFORE_LATER_PLANS),
      ...plans,
      ...nudges,
    ]),
  ];
  const firstLeftOut = ranked.slice(MAX_PENDING - 1).reduce((first, { next }) => Math.min(first, next), Infinity);
  return [
    ...ranked.slice(0, MAX_PENDING - 1).map(({ notice }) => notice),
    {
      ...refill,
      id: 'refill',
      at: firstLeftOut - MINUTE_MS > now ? firstLeftOut - MINUTE_MS : firstLeftOut,
      subject: { kind: 'refill', reminderId: 'refill', ref: '' },
    },
  ];
}
