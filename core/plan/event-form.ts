import { DAY_MS, HOUR_MS, shiftDate, toInstant, toIso, toLocal } from '../time';
import type { Edited } from './event-edits';
import { followDate } from './recurrence-pattern';

/** An event as its form holds it: on the user's clock, with an all-day event's last day as its end. */
export interface EventValues extends Omit<Edited, 'start' | 'end'> {
  start: { date: string; time: string };
  end: { date: string; time: string };
}

export function valuesOf(event: Edited, zone: string): EventValues {
  if (!event.allDay) return { ...event, start: toLocal(event.start, zone), end: toLocal(event.end, zone) };
  return {
    ...event,
    start: { date: event.start, time: '09:00' },
    end: { date: shiftDate(event.end, -1), time: '10:00' },
  };
}

/** A time that was left alone keeps its instant, which the clock alone cannot name in a repeated hour. */
export function editedFrom(values: EventValues, original: Edited, zone: string): Edited {
  if (values.allDay) return { ...values, start: values.start.date, end: shiftDate(values.end.date, 1) };
  const read = (name: 'start' | 'end'): string => {
    const { date, time } = values[name];
    const before = original.allDay ? undefined : toLocal(original[name], zone);
    return before?.date === date && before.time === time ? original[name] : toIso(toInstant(date, time, zone));
  };
  return { ...values, start: read('start'), end: read('end') };
}

/** Moving the start keeps the length and the kind of repeat. */
export function withStart(values: EventValues, start: EventValues['start']): EventValues {
  const wall = ({ date, time }: EventValues['start']): number => Date.parse(`${date}T${time}Z`);
  const length = wall(values.end) - wall(values.start);
  const end = toLocal(wall(start) + (length > 0 || (values.allDay && length > -DAY_MS) ? length : HOUR_MS), 'UTC');
  return { ...values, start, end, rrule: values.rrule && followDate(values.rrule, values.start.date, start.date) };
}

export function blankEvent(start: number): Edited {
  const span = { allDay: false, start: toIso(start), end: toIso(start + HOUR_MS) };
  return { title: '', ...span, place: '', notes: '', reminderMin: null, rrule: null };
}
