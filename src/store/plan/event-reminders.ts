import { eventModel, MAX_REMINDER_MIN, type CalendarEvent } from '@/core/plan/event';
import { eventsNear, occurrenceKey, occurrencesOf } from '@/core/plan/occurrence';
import { MINUTE_MS } from '@/core/time';
import type { Reminder, ReminderSource } from '../../reminders/source';
import { describeFixedStart } from '../../utils/event-text';
import { records } from '../account/current';
import { openOccurrence } from './event-links';

function remindersOf(event: CalendarEvent, from: number, to: number, zone: string): Reminder[] {
  const offsets = [event, ...event.exceptions.map(({ change }) => change)].flatMap((one) => one?.reminderMin ?? []);
  if (!offsets.length) return [];
  return occurrencesOf([event], from, to + Math.max(...offsets) * MINUTE_MS, zone).flatMap((occurrence) => {
    const { reminderMin, startMs, title, place } = occurrence;
    const at = startMs - (reminderMin ?? 0) * MINUTE_MS;
    if (reminderMin === null || at < from || at >= to) return [];
    const ref = occurrenceKey(occurrence);
    const body = [describeFixedStart(occurrence), place].filter(Boolean).join(' · ');
    return { id: `event:${ref}:${at}`, kind: 'event', title, body, when: { at }, ref };
  });
}

export const eventReminders: ReminderSource[] = [
  {
    kinds: ['event'],
    topics: [eventModel],
    async between(from, to, zone) {
      const events = await records().find(eventModel, eventsNear(from, to + MAX_REMINDER_MIN * MINUTE_MS));
      return events.flatMap((event) => remindersOf(event, from, to, zone));
    },
    respond(action, ref) {
      const [eventId = '', seriesDate] = ref.split('/');
      if (action === 'open') openOccurrence({ eventId, seriesDate: seriesDate || null });
    },
  },
];
