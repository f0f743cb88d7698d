import { z } from 'zod';
import type { FieldErrors } from '../errors';
import { instant, integerBetween, optionalText, plainDate, text, timeZone } from '../models/fields';
import { NEVER } from '../models/lookup';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';
import { DAY_MS, shiftDate, toIso, toLocal } from '../time';
import { lastDate, nextDate, recurrenceRule } from './recurrence';

export const MAX_REMINDER_MIN = 40_320;
export const MAX_TITLE = 100;
export const MAX_PLACE = 500;
export const MAX_NOTES = 10_000;
export const MAX_EXCEPTIONS = 3000;

const bound = z.union([instant, plainDate], 'Enter a date and time with its offset, from 1900 to 2999.');

/** What one occurrence shows. An all-day one has plain dates, and ends on the day after its last. */
const details = z.object({
  title: text(MAX_TITLE),
  allDay: z.boolean().default(false),
  start: bound,
  end: bound,
  place: optionalText(MAX_PLACE).default(''),
  notes: optionalText(MAX_NOTES).default(''),
  reminderMin: integerBetween(0, MAX_REMINDER_MIN).nullable().default(null),
});

/** Replaces the series' occurrence on `date`, or cancels it when `change` is null. */
const exception = z.object({ date: plainDate, change: details.nullable().default(null) });

const fields = details.extend({
  rrule: recurrenceRule.nullable().default(null),
  /** Where a series keeps its time of day. Without one it follows the viewer's clock. */
  timeZone: timeZone.nullable().default(null),
  exceptions: z.array(exception).max(MAX_EXCEPTIONS, 'This series has too many changed dates.').default([]),
  source: z.enum(['manual', 'voice']).default('manual'),
});

export type EventDetails = z.output<typeof details>;
export type EventException = z.output<typeof exception>;
export type EventFields = z.output<typeof fields>;

export const isPlainDate = (value: string): boolean => value.length === 10;

/** The date of a start or an end, on a zone's clock. */
export function dateIn(value: string, zone: string): string {
  return isPlainDate(value) ? value : toLocal(value, zone).date;
}

function spanProblem({ allDay, start, end }: EventDetails): FieldErrors | undefined {
  const message = allDay ? 'An all-day event takes dates without times.' : 'Enter a date and time with its offset.';
  if (isPlainDate(start) !== allDay) return { start: message };
  if (isPlainDate(end) !== allDay) return { end: message };
  return end > start ? undefined : { end: 'The end must be after the start.' };
}

function seriesProblem({ rrule, start, timeZone: zone, exceptions }: EventFields): FieldErrors | undefined {
  if (exceptions.some(({ change }) => change && spanProblem(change)))
    return { exceptions: 'A changed date must end after its start.' };
  const anchor = dateIn(start, zone ?? 'UTC');
  if (rrule && !nextDate(rrule, anchor, shiftDate(anchor, -1))) return { rrule: 'This repeat falls on no date.' };
  return undefined;
}

function reach({ rrule, start, end, timeZone: zone }: EventFields): string {
  if (!rrule) return end;
  const last = lastDate(rrule, dateIn(start, zone ?? 'UTC'));
  // A week's slack covers any zone, and a series without one counted from another day.
  return last ? toIso(Date.parse(last) + Date.parse(end) - Date.parse(start) + 8 * DAY_MS) : NEVER;
}

export const eventModel = defineModel({
  resource: 'events',
  scope: 'own',
  fields,
  check: (event) => spanProblem(event) ?? seriesProblem(event),
  lookup: (event) => {
    const versions = [event, ...event.exceptions.flatMap(({ change }) => change ?? [])];
    return {
      from: versions.map(({ start }) => start).sort()[0],
      to: [reach(event), ...versions.map(({ end }) => end)].sort().at(-1),
      text: [...new Set(versions.flatMap(({ title, place, notes }) => [title, place, notes]))].join(' '),
    };
  },
});

export type CalendarEvent = RecordOf<typeof eventModel>;
export type EventDraft = DraftOf<typeof eventModel>;
