import { z } from 'zod';
import { isTimeZone } from '../time';

// PostgreSQL stores neither NUL nor half a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const YEAR_IN_RANGE = /^(19|2\d)\d\d-/;
const YEAR_MESSAGE = 'Choose a year from 1900 to 2999.';

export function optionalText(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine((value) => !UNSTORABLE.test(value), 'This text has a character that cannot be stored.');
}

export function text(max: number): z.ZodString {
  return optionalText(max).min(1, 'This cannot be empty.');
}

export function numberBetween(min: number, max: number): z.ZodNumber {
  const message = `Enter a number from ${min} to ${max}.`;
  return z.number(message).min(min, message).max(max, message);
}

export function integerBetween(min: number, max: number): z.ZodNumber {
  return numberBetween(min, max).int('Enter a whole number.');
}

export const recordId = z.string().regex(/^[\w.:~@+-]{1,100}$/, 'An id is 1–100 letters, digits or _ . : ~ @ + -');

/** Normalised to UTC with milliseconds, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and time with its offset.', abort: true })
  .overwrite((value) => (value.length === 24 && value.endsWith('Z') ? value : new Date(value).toISOString()))
  .regex(YEAR_IN_RANGE, YEAR_MESSAGE);

export const plainDate = z.iso.date('Enter a date.').regex(YEAR_IN_RANGE, YEAR_MESSAGE);

export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time as HH:mm.');

export const timeZone = z.string().max(64, { abort: true }).refine(isTimeZone, 'This time zone is not known.');

/** 0 is Sunday. */
export const weekdays = z
  .array(integerBetween(0, 6))
  .max(7)
  .overwrite((days) => [...new Set(days)].sort());

export const latitude = numberBetween(-90, 90);
export const longitude = numberBetween(-180, 180);
