import { DAY_MS } from '@/core/time';
import type { Planned } from './firings';
import { KINDS } from './kinds';
import { MAX_PENDING } from './planner';
import type { Reminder, ReminderSource } from './source';

const LOOKAHEAD_DAYS = [2, 14, 60, 400];
const MAX_PER_SOURCE = 2 * MAX_PENDING;

function instantOf({ when }: Reminder): number {
  return 'at' in when ? when.at : 0;
}

/** Looks further ahead only while there is room, so that a full calendar costs no more than an empty one. */
export async function upcomingOf(source: ReminderSource, now: number, timeZone: string): Promise<Reminder[]> {
  let found: Reminder[] = [];
  for (const days of LOOKAHEAD_DAYS) {
    found = await source.between(now, now + days * DAY_MS, timeZone);
    if (found.length > MAX_PENDING) break;
  }
  return [...found].sort((one, other) => instantOf(one) - instantOf(other)).slice(0, MAX_PER_SOURCE);
}

/** Leaves out rung or snoozed reminders whose to-do is done, whose event is gone, or whose sitter stood up. */
export async function stillWanted<One extends Planned>(
  reminders: One[],
  sources: ReminderSource[],
  timeZone: string,
): Promise<One[]> {
  const wanted = await Promise.all(
    reminders.map(async (reminder) => {
      const source = sources.find(({ kinds }) => kinds.includes(reminder.kind));
      if (!source || !KINDS[reminder.kind].withdrawable) return true;
      const at = reminder.firstAt ?? instantOf(reminder);
      const found = await source.between(at - 1, at + 1, timeZone).catch(() => [reminder]);
      return found.some(({ id }) => id === reminder.id);
    }),
  );
  return reminders.filter((_, index) => wanted[index]);
}
