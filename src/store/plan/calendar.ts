import { create } from 'zustand';
import { datesFrom, midnight } from '@/core/plan/calendar-layout';
import { eventModel } from '@/core/plan/event';
import { eventsNear, occurrencesOf } from '@/core/plan/occurrence';
import { phoneZone } from '../../platform/locale';
import { records } from '../account/current';
import { liveQuery } from '../live';

export const CALENDAR_MODES = ['day', 'week', 'agenda'] as const;
export type CalendarMode = (typeof CALENDAR_MODES)[number];

/** Outlives a visit to the to-dos. Without a date, the calendar follows today. */
export const useCalendarPlace = create<{ mode: CalendarMode; date?: string }>(() => ({ mode: 'day' }));

export function showCalendarMode(mode: CalendarMode): void {
  useCalendarPlace.setState({ mode });
}

export function showCalendarDate(date: string | undefined): void {
  useCalendarPlace.setState({ date });
}

export const useBusyDates = liveQuery([eventModel], async (first: string, count: number) => {
  const zone = phoneZone();
  const dates = datesFrom(first, count + 1);
  const bounds = dates.map((date) => midnight(date, zone));
  const [from = 0, to = 0] = [bounds[0], bounds.at(-1)];
  const busy = new Set<string>();
  for (const event of await records().find(eventModel, eventsNear(from, to))) {
    for (const { startMs, endMs } of occurrencesOf([event], from, to, zone)) {
      dates.forEach((date, at) => startMs < (bounds[at + 1] ?? -Infinity) && endMs > (bounds[at] ?? 0) && busy.add(date));
    }
    if (busy.size === count) break;
  }
  return busy;
});
