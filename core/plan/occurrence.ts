import type { RecordQuery } from '../models/lookup';
import { DAY_MS, HOUR_MS, shiftDate, toInstant, toIso, toLocal } from '../time';
import { dateIn, isPlainDate, type CalendarEvent, type EventDetails, type EventFields } from './event';
import { datesBetween } from './recurrence';
import { dateOfStamp, ruleParts, ruleText, stampOf } from './recurrence-rule';

const CHUNK_MS = 14 * DAY_MS;
const LONGEST_CACHED_MS = 5 * CHUNK_MS;
const MAX_CHUNKS = 5000;

const chunks = new Map<string, SeriesSpan[]>();

export type Series = EventFields & { rrule: string };

export interface Occurrence extends EventDetails {
  eventId: string;
  /** The date that the series gave it, before any move. Null for an event that does not repeat. */
  seriesDate: string | null;
  /** Instants. An all-day occurrence runs between the viewer's midnights. */
  startMs: number;
  endMs: number;
}

export function occurrenceKey({ eventId, seriesDate }: Pick<Occurrence, 'eventId' | 'seriesDate'>): string {
  return `${eventId}/${seriesDate ?? ''}`;
}

/** The events that may fall in a range. It is a day wider, since plain dates have no zone. */
export function eventsNear(from: number, to: number): RecordQuery {
  return { group: '', before: toIso(to + DAY_MS), reaching: toIso(from - DAY_MS).slice(0, 10) };
}

export function instantOf(value: string, zone: string): number {
  return isPlainDate(value) ? toInstant(value, '00:00', zone) : Date.parse(value);
}

export function detailsOf({ title, allDay, start, end, place, notes, reminderMin }: EventDetails): EventDetails {
  return { title, allDay, start, end, place, notes, reminderMin };
}

/** Gives the series' start and end on any date, at the same time on its own clock. */
export function spanOn(event: EventFields, viewerZone: string): (date: string) => { start: string; end: string } {
  const length = Date.parse(event.end) - Date.parse(event.start);
  if (event.allDay) return (date) => ({ start: date, end: shiftDate(date, length / DAY_MS) });
  const zone = event.timeZone ?? viewerZone;
  const first = toLocal(event.start, zone);
  const time = `${first.time}${event.start.slice(16, 23)}`;
  return (date) => {
    const start = date === first.date ? Date.parse(event.start) : toInstant(date, time, zone);
    return { start: toIso(start), end: toIso(start + length) };
  };
}

/** Turns an `UNTIL` with a time into the last date that it allows. */
export function withUntilAsDate(rule: string, start: string, zone: string): string {
  const parts = ruleParts(rule);
  const [, hour, minute] = /T(\d\d)(\d\d)/.exec(parts.UNTIL ?? '') ?? [];
  if (!parts.UNTIL || !hour) return rule;
  const written = { date: dateOfStamp(parts.UNTIL), time: `${hour}:${minute}` };
  const until = parts.UNTIL.endsWith('Z') ? toLocal(`${written.date}T${written.time}Z`, zone) : written;
  const isTooEarly = !isPlainDate(start) && until.time < toLocal(start, zone).time;
  return ruleText({ ...parts, UNTIL: stampOf(shiftDate(until.date, isTooEarly ? -1 : 0)) });
}

function placed(eventId: string, seriesDate: string | null, details: EventDetails, zone: string): Occurrence {
  const [startMs, endMs] = [instantOf(details.start, zone), instantOf(details.end, zone)];
  return { eventId, seriesDate, ...detailsOf(details), startMs, endMs };
}

interface SeriesSpan {
  date: string;
  start: string;
  end: string;
  startMs: number;
  endMs: number;
}

/** What a rule gives that starts in the range, before any exception. */
function walkSpans(series: Series, from: number, to: number, viewerZone: string, limit = Infinity): SeriesSpan[] {
  const zone = series.allDay ? viewerZone : (series.timeZone ?? viewerZone);
  const rule = withUntilAsDate(series.rrule, series.start, series.allDay ? 'UTC' : zone);
  const span = spanOn(series, viewerZone);
  return datesBetween(rule, dateIn(series.start, zone), toLocal(from, zone).date, toLocal(to, zone).date, limit)
    .map((date) => {
      const { start, end } = span(date);
      return { date, start, end, startMs: instantOf(start, zone), endMs: instantOf(end, zone) };
    })
    .filter(({ startMs }) => startMs >= from && startMs < to);
}

/** Home, the reminders and each view ask about the same few weeks, so those are walked once. */
function spansStarting(series: Series, from: number, to: number, viewerZone: string, limit: number): SeriesSpan[] {
  if (to - from > LONGEST_CACHED_MS) return walkSpans(series, from, to, viewerZone, limit);
  const spans: SeriesSpan[] = [];
  for (let at = Math.floor(from / CHUNK_MS) * CHUNK_MS; at < to; at += CHUNK_MS) {
    const key = `${at} ${series.rrule} ${series.start} ${series.end} ${series.timeZone} ${viewerZone}`;
    let chunk = chunks.get(key);
    if (!chunk) {
      if (chunks.size >= MAX_CHUNKS) chunks.clear();
      chunks.set(key, (chunk = walkSpans(series, at, at + CHUNK_MS, viewerZone)));
    }
    spans.push(...chunk);
  }
  return spans;
}

function expand(event: CalendarEvent, from: number, to: number, viewerZone: string, limit: number): Occurrence[] {
  const { id: eventId, rrule, exceptions } = event;
  if (!rrule) return [placed(eventId, null, event, viewerZone)];
  // An all-day occurrence can be an hour longer than its days.
  const earliest = from - (Date.parse(event.end) - Date.parse(event.start)) - HOUR_MS;
  const excepted = new Set(exceptions.map(({ date }) => date));
  return [
    ...spansStarting({ ...event, rrule }, earliest, to, viewerZone, limit + exceptions.length + 2)
      .filter(({ date, startMs, endMs }) => startMs < to && endMs > from && !excepted.has(date))
      .map(({ date, ...span }) => ({ eventId, seriesDate: date, ...detailsOf(event), ...span })),
    ...exceptions.flatMap(({ date, change }) => (change ? placed(eventId, date, change, viewerZone) : [])),
  ];
}

/** Everything that overlaps the range, earliest first. A series may stop once it has given `limitEach`. */
export function occurrencesOf(
  events: CalendarEvent[],
  from: number,
  to: number,
  viewerZone: string,
  limitEach = Infinity,
): Occurrence[] {
  return events
    .flatMap((event) => expand(event, from, to, viewerZone, limitEach))
    .filter(({ startMs, endMs }) => startMs < to && endMs > from)
    .sort((a, b) => a.startMs - b.startMs || b.endMs - a.endMs);
}

/** One date of a series, with any change made to it. */
export function detailsOn(event: EventFields, seriesDate: string | null, viewerZone: string): EventDetails {
  if (!event.rrule || !seriesDate) return detailsOf(event);
  const change = event.exceptions.find(({ date }) => date === seriesDate)?.change;
  return change ?? { ...detailsOf(event), ...spanOn(event, viewerZone)(seriesDate) };
}
