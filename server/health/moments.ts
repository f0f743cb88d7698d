import { InvalidInput } from '@/core/errors';
import { DAY_MS, MINUTE_MS, toInstant, toIso } from '@/core/time';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const CLOCK = /T?(\d{1,2}):(\d\d)(?::(\d\d)(\.\d+)?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b/;
const DAY_AND_MONTH = /^(?:(\d\d?)[ .-]+([a-z]{3,9})|([a-z]{3,9})\.? (\d\d?))[ .,-]+(\d{4}|\d\d)$/i;
const SPREADSHEET_DAYS = /^[3-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const MAX_LENGTH = 60;

export interface Moment {
  /** As the file gives it, so that ids do not depend on the reader's zone. */
  written: string;
  instant: number;
}

/** Whether the file's dates such as 03/04/2026 start with the day. It is refused if none of them settles that. */
export function startsWithDay(texts: string[]): boolean {
  const dates = texts.flatMap((text) => {
    const [written, first, mark, second] = YEAR_LAST.exec(text) ?? [];
    return written ? { written, first: Number(first), mark, second: Number(second) } : [];
  });
  if (dates.some(({ first }) => first > 12)) return true;
  if (dates.some(({ second }) => second > 12)) return false;
  const unclear = dates.find(({ first, mark, second }) => mark !== '.' && first !== second);
  if (!unclear) return true;
  throw new InvalidInput({
    file: `“${unclear.written}” could start with the day or the month. Save the dates as YYYY-MM-DD.`,
  });
}

function plainDate(year = '', month: string | number = '', day = ''): string | undefined {
  const date = [year.padStart(4, '20'), String(month).padStart(2, '0'), day.padStart(2, '0')].join('-');
  return new Date(date).toJSON()?.startsWith(date) ? date : undefined;
}

export function readDate(text: string, dayFirst: boolean): string | undefined {
  const iso = YEAR_FIRST.exec(text);
  if (iso) return plainDate(iso[1], iso[2], iso[3]);
  const [whole, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (whole === text) return dayFirst ? plainDate(year, second, first) : plainDate(year, first, second);
  const named = DAY_AND_MONTH.exec(text);
  if (!named) return undefined;
  const month = MONTHS.indexOf((named[2] ?? named[3] ?? '').slice(0, 3).toLowerCase()) + 1;
  return plainDate(named[5], month, named[1] ?? named[4]);
}

function offsetMs(zone: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)/.exec(zone) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE_MS;
}

/** A time alone falls on `dateAbove`. A date alone is taken as midnight. */
export function readMoment(
  text: string,
  { dayFirst, dateAbove, timeZone }: { dayFirst: boolean; dateAbove?: string; timeZone: string },
): Moment | undefined {
  if (!text || text.length > MAX_LENGTH) return undefined;
  if (SPREADSHEET_DAYS.test(text)) {
    const seconds = Math.round((Number(text.replace(',', '.')) * DAY_MS) / 1000);
    return readMoment(toIso(SPREADSHEET_EPOCH + seconds * 1000).slice(0, 19), { dayFirst, timeZone });
  }
  const [clock = '', hours = '0', minutes = '00', seconds = '00', fraction = '', half, zone] = CLOCK.exec(text) ?? [];
  const dateText = text.slice(0, text.length - clock.length).replace(/[\s,]+$/, '');
  const date = dateText ? readDate(dateText, dayFirst) : dateAbove;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const time = `${String(hour).padStart(2, '0')}:${minutes}:${seconds}${fraction}`;
  const wall = Date.parse(`${date}T${time}Z`);
  if (!date || Number.isNaN(wall)) return undefined;
  return { written: `${wall}${zone ?? ''}`, instant: zone ? wall - offsetMs(zone) : toInstant(date, time, timeZone) };
}
