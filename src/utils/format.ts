import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { shiftDate } from '@/core/time';
import { t } from '../i18n';
import { phoneLocale, uses24HourClock } from '../platform/locale';

/** Dates and numbers as the phone's locale writes them. A string is a plain date or an instant. */

type Moment = Date | number | string;

const dateFormats = new Map<string, Intl.DateTimeFormat>();
const numberFormats = new Map<number, Intl.NumberFormat>();

function toDate(moment: Moment): Date {
  return typeof moment === 'string' ? parseISO(moment) : new Date(moment);
}

/** The plain date on the phone's clock. */
export function localDate(moment: Moment = Date.now()): string {
  return format(toDate(moment), 'yyyy-MM-dd');
}

/** `HH:mm` on the phone's clock. */
export function localTime(moment: Moment = Date.now()): string {
  return format(toDate(moment), 'HH:mm');
}

export function formatDate(moment: Moment, options: Intl.DateTimeFormatOptions): string {
  // A formatter is slow to make and keeps the zone it was made in, so the wall time is formatted as UTC.
  const key = JSON.stringify(options);
  let formatter = dateFormats.get(key);
  if (!formatter)
    dateFormats.set(key, (formatter = new Intl.DateTimeFormat(phoneLocale(), { ...options, timeZone: 'UTC' })));
  const date = toDate(moment);
  return formatter.format(date.getTime() - date.getTimezoneOffset() * 60_000);
}

const CLOCK: Intl.DateTimeFormatOptions =
  uses24HourClock() === undefined ? {} : { hourCycle: uses24HourClock() ? 'h23' : 'h12' };

export function formatTime(moment: Moment): string {
  return formatDate(moment, { hour: 'numeric', minute: '2-digit', ...CLOCK });
}

/** For an `HH:mm` that belongs to no date. */
export function formatClock(time: string): string {
  return formatTime(`2001-01-15T${time}`);
}

/** "Today", "Tomorrow", "Yesterday", or a short date with its year where that differs. */
export function formatDay(moment: Moment): string {
  const [date, today] = [localDate(moment), localDate()];
  if (date === today) return t('common.today');
  if (date === shiftDate(today, 1)) return t('common.tomorrow');
  if (date === shiftDate(today, -1)) return t('common.yesterday');
  const year = date.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
  return formatDate(date, { weekday: 'short', day: 'numeric', month: 'short', year });
}

export function formatDayAndTime(moment: Moment): string {
  return t('common.dayAndTime', { day: formatDay(moment), time: formatTime(moment) });
}

/** 0 is Sunday. */
export function formatWeekday(day: number, weekday: 'narrow' | 'short' | 'long' = 'short'): string {
  return formatDate(shiftDate('2001-01-07', day), { weekday });
}

export function formatNumber(value: number, maximumFractionDigits = 1): string {
  let formatter = numberFormats.get(maximumFractionDigits);
  if (!formatter) {
    numberFormats.set(
      maximumFractionDigits,
      (formatter = new Intl.NumberFormat(phoneLocale(), { maximumFractionDigits })),
    );
  }
  return formatter.format(value);
}

/** `4:05`, or `1:04:05` from an hour up. */
export function formatStopwatch(seconds: number): string {
  const whole = Math.floor(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const pad = (part: number): string => String(part).padStart(2, '0');
  return hours ? `${hours}:${pad(minutes)}:${pad(whole % 60)}` : `${minutes}:${pad(whole % 60)}`;
}
