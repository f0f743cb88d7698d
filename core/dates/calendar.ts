import { shiftDate, weekdayOf } from '../time';

export const yearOf = (date: string): number => Number(date.slice(0, 4));
export const monthOf = (date: string): number => Number(date.slice(5, 7));

/** Months past December roll into the next year. Undefined for a day that the month lacks. */
export function dateOf(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCDate() === day && year >= 1900 && year < 2999 ? date.toISOString().slice(0, 10) : undefined;
}

export function shiftMonths(date: string, months: number, day = Number(date.slice(8))): string | undefined {
  for (let last = day; last >= Math.min(day, 28); last--) {
    const shifted = dateOf(yearOf(date), monthOf(date) + months, last);
    if (shifted) return shifted;
  }
  return undefined;
}

export const onOrAfter = (date: string, weekday: number): string =>
  shiftDate(date, (weekday - weekdayOf(date) + 7) % 7);
export const mondayOf = (date: string): string => onOrAfter(shiftDate(date, -6), 1);

export function shiftWorkdays(date: string, days: number): string {
  let shifted = date;
  for (let left = Math.abs(days); left > 0;) {
    shifted = shiftDate(shifted, Math.sign(days));
    if (weekdayOf(shifted) % 6) left--;
  }
  return shifted;
}

/** `nth` of -1 is the last. */
export function nthWeekday(year: number, month: number, weekday: number, nth: number): string | undefined {
  const first = dateOf(year, nth < 0 ? month + 1 : month, 1);
  return first && shiftDate(onOrAfter(first, weekday), nth < 0 ? -7 : (nth - 1) * 7);
}

/** The first of a series that is not past. */
export function firstFrom(today: string, candidate: (step: number) => string | undefined): string | undefined {
  for (let step = 0; step <= 28; step++) {
    const date = candidate(step);
    if (date && date >= today) return date;
  }
  return undefined;
}

// Gauss's computus, with Lichtenberg's correction.
function easter(year: number, offset = 0): string {
  const century = Math.floor(year / 100);
  const leaps = Math.floor((3 * century + 3) / 4);
  const golden = year % 19;
  const seed = (19 * golden + 15 + leaps - Math.floor((8 * century + 13) / 25)) % 30;
  const fullMoon = shiftDate(`${year}-03-21`, seed - Math.floor((seed + Math.floor(golden / 11)) / 29));
  return shiftDate(onOrAfter(shiftDate(fullMoon, 1), 0), offset);
}

/** By the pattern of their name. Those that differ by country are the American ones. */
export const HOLIDAYS: Record<string, (year: number) => string | undefined> = {
  'christmas eve': (year) => dateOf(year, 12, 24),
  '(?:christmas|xmas)(?: day)?': (year) => dateOf(year, 12, 25),
  'boxing day': (year) => dateOf(year, 12, 26),
  "new year'?s? eve": (year) => dateOf(year, 12, 31),
  "new year(?:'?s)?(?: day)?": (year) => dateOf(year, 1, 1),
  "(?:st\\.? |saint )?valentine'?s(?: day)?": (year) => dateOf(year, 2, 14),
  "(?:st\\.?|saint) patrick'?s?(?: day)?": (year) => dateOf(year, 3, 17),
  "april fool'?s'?(?: day)?": (year) => dateOf(year, 4, 1),
  'earth day': (year) => dateOf(year, 4, 22),
  "(?:may|(?:international )?workers'?) day": (year) => dateOf(year, 5, 1),
  juneteenth: (year) => dateOf(year, 6, 19),
  'independence day': (year) => dateOf(year, 7, 4),
  halloween: (year) => dateOf(year, 10, 31),
  "veteran'?s'? day": (year) => dateOf(year, 11, 11),
  'good friday': (year) => easter(year, -2),
  'easter monday': (year) => easter(year, 1),
  'easter(?: sunday| day)?': easter,
  '(?:mlk|martin luther king)(?: jr\\.?)? day': (year) => nthWeekday(year, 1, 1, 3),
  "president'?s'? day": (year) => nthWeekday(year, 2, 1, 3),
  "mother'?s'? day": (year) => nthWeekday(year, 5, 0, 2),
  'memorial day': (year) => nthWeekday(year, 5, 1, -1),
  "father'?s'? day": (year) => nthWeekday(year, 6, 0, 3),
  'labou?r day': (year) => nthWeekday(year, 9, 1, 1),
  'columbus day': (year) => nthWeekday(year, 10, 1, 2),
  'thanksgiving(?: day)?': (year) => nthWeekday(year, 11, 4, 4),
  'black friday': (year) => shiftDate(nthWeekday(year, 11, 4, 4) ?? `${year}-11-22`, 1),
  'cyber monday': (year) => shiftDate(nthWeekday(year, 11, 4, 4) ?? `${year}-11-22`, 4),
};
