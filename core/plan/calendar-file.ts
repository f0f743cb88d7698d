import type { Stamped } from '../models/model';

export const MAX_CALENDAR_BYTES = 10 * 1024 * 1024;

/** Marks a UID as one of our record ids, so that an export imports back onto the same records. */
export const OWN_UID_SUFFIX = '@smart-office';

/** iCalendar has no way to say that a to-do repeats from its completion. */
export const REPEAT_FROM_PROPERTY = 'X-SMART-OFFICE-REPEAT-FROM';

export interface Skipped {
  what: string;
  why: string;
}

/** The reply of `POST /import/calendar`. */
export interface CalendarImport {
  changes: { resource: 'events' | 'todos'; record: Stamped }[];
  skipped: Skipped[];
}
