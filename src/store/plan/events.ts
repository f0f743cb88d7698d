import { eventModel, type CalendarEvent, type EventDraft } from '@/core/plan/event';
import { afterDelete, afterEdit, type Edited, type EditScope } from '@/core/plan/event-edits';
import { eventsNear, occurrencesOf, type Occurrence } from '@/core/plan/occurrence';
import { DAY_MS } from '@/core/time';
import { parseFields } from '@/core/models/model';
import { RecordGone } from '../../db/records';
import { phoneZone } from '../../platform/locale';
import { newId } from '../../utils/id';
import { account, records } from '../account/current';
import { liveQuery } from '../live';

type Undo = () => Promise<unknown>;
type Target = Pick<Occurrence, 'eventId' | 'seriesDate'>;

const LOOKAHEAD_DAYS = [1, 7, 60, 730, 365_000];

/** Everything that overlaps the range, earliest first. */
export async function occurrencesBetween(from: number, to: number, limitEach?: number): Promise<Occurrence[]> {
  return occurrencesOf(await records().find(eventModel, eventsNear(from, to)), from, to, phoneZone(), limitEach);
}

/** Looks further ahead only while too few are found, so that a full calendar costs no more than an empty one. */
async function upcoming(from: number, count: number): Promise<Occurrence[]> {
  let found: Occurrence[] = [];
  for (const days of LOOKAHEAD_DAYS) {
    found = await occurrencesBetween(from, from + days * DAY_MS, count);
    if (found.length >= count) break;
  }
  return found.slice(0, count);
}

export const useOccurrences = liveQuery([eventModel], (from: number, to: number) => occurrencesBetween(from, to));
export const useUpcoming = liveQuery([eventModel], upcoming);
export const useHasEvents = liveQuery(
  [eventModel],
  async () => (await records().find(eventModel, { group: '', limit: 1 })).length > 0,
);
export const useEvent = liveQuery([eventModel], async (id: string) => records().get(eventModel, id));

async function existing(id: string): Promise<CalendarEvent> {
  const event = await records().get(eventModel, id);
  if (!event) throw new RecordGone();
  return event;
}

/** Throws `InvalidInput`. */
export function checkEvent(draft: EventDraft): void {
  parseFields(eventModel, draft, account().now());
}

export async function createEvent(draft: EventDraft): Promise<Undo> {
  const { id } = await records().save(eventModel, { ...draft, timeZone: draft.timeZone ?? phoneZone() });
  return () => records().remove(eventModel, id);
}

export async function editEvent({ eventId, seriesDate }: Target, scope: EditScope, edited: Edited): Promise<Undo> {
  const event = await existing(eventId);
  const [kept, splitOff] = afterEdit(event, seriesDate, scope, edited, phoneZone());
  const added = splitOff ? [{ model: eventModel, id: newId(), draft: splitOff }] : [];
  await records().apply([{ model: eventModel, id: eventId, draft: kept }, ...added]);
  return () =>
    records().apply([
      { model: eventModel, id: eventId, draft: event },
      ...added.map((edit) => ({ ...edit, draft: null })),
    ]);
}

export async function deleteEvent({ eventId, seriesDate }: Target, scope: EditScope): Promise<Undo> {
  const event = await existing(eventId);
  await records().apply([{ model: eventModel, id: eventId, draft: afterDelete(event, seriesDate, scope, phoneZone()) }]);
  return () => records().save(eventModel, event, eventId);
}
