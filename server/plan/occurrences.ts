import { setImmediate as breathe } from 'node:timers/promises';
import { InvalidInput } from '@/core/errors';
import { eventModel } from '@/core/plan/event';
import { eventsNear, occurrencesOf, type Occurrence } from '@/core/plan/occurrence';
import type { Services } from '../services';

const MAX_OCCURRENCES = 250_000;

/** A user's occurrences that overlap a range, earliest first. */
export async function occurrencesFor(
  { records }: Pick<Services, 'records'>,
  userId: string,
  from: number | string,
  to: number | string,
  timeZone: string,
): Promise<Occurrence[]> {
  const [fromMs, toMs] = [new Date(from).getTime(), new Date(to).getTime()];
  const found: Occurrence[] = [];
  for (const event of await records.find(userId, eventModel, eventsNear(fromMs, toMs))) {
    for (const occurrence of occurrencesOf([event], fromMs, toMs, timeZone)) found.push(occurrence);
    if (found.length > MAX_OCCURRENCES) throw new InvalidInput({ to: 'This range holds too many events. Shorten it.' });
    // Ten years of many series take seconds, and other members must not wait for them.
    if (event.rrule) await breathe();
  }
  return found.sort((a, b) => a.startMs - b.startMs);
}
