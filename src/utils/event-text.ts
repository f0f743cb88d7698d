import type { EventDetails } from '@/core/plan/event';
import {
  dayOfMonth,
  needsShortMonthRule,
  patternOf,
  weekOfMonth,
  type MonthlyBy,
  type Pattern,
} from '@/core/plan/recurrence-pattern';
import { shiftDate, weekdayOf } from '@/core/time';
import { t } from '../i18n';
import { formatDate, formatDay, formatDayAndTime, formatTime, formatWeekday, localDate } from './format';

type Span = Pick<EventDetails, 'allDay' | 'start' | 'end'>;

const range = (from: string, to: string): string => t('calendar.range', { from, to });

/** "Tomorrow, 9:00 – 10:00". */
export function describeSpan({ allDay, start, end }: Span): string {
  if (!allDay)
    return range(formatDayAndTime(start), localDate(start) === localDate(end) ? formatTime(end) : formatDayAndTime(end));
  const last = shiftDate(end, -1);
  const days = last === start ? formatDay(start) : range(formatDay(start), formatDay(last));
  return t('calendar.allDayOn', { days });
}

/** Leaves the day out where the event has only one. */
export function describeHours(span: Span): string {
  const { allDay, start, end } = span;
  if (allDay) return shiftDate(start, 1) === end ? t('calendar.allDay') : describeSpan(span);
  return localDate(start) === localDate(end) ? range(formatTime(start), formatTime(end)) : describeSpan(span);
}

export function describeReminder(minutes: number | null): string {
  if (minutes === null) return t('calendar.reminder.none');
  if (minutes === 0) return t('calendar.reminder.atStart');
  if (minutes % 1440 === 0) return t('calendar.reminder.days', { count: minutes / 1440 });
  if (minutes % 60 === 0) return t('calendar.reminder.hours', { count: minutes / 60 });
  return t('calendar.reminder.minutes', { count: minutes });
}

const POSITIONS = ['first', 'second', 'third', 'fourth'] as const;

export function describeMonthly(by: MonthlyBy, date: string): string {
  if (by === 'date') return t('calendar.repeat.onDay', { day: dayOfMonth(date) });
  const position = (by === 'weekday' && POSITIONS[weekOfMonth(date) - 1]) || 'last';
  return t(`calendar.repeat.positions.${position}`, { weekday: formatWeekday(weekdayOf(date), 'long') });
}

function describeDays({ frequency, days, monthlyBy }: Pattern, date: string): string | undefined {
  if (frequency === 'DAILY') return undefined;
  if (frequency === 'MONTHLY') return describeMonthly(monthlyBy, date);
  if (frequency === 'YEARLY') return formatDate(date, { day: 'numeric', month: 'long' });
  return (days.length ? days : [weekdayOf(date)]).map((day) => formatWeekday(day)).join(', ');
}

export function describeRepeat(rule: string, date: string): string {
  const pattern = patternOf(rule, date);
  if (!pattern) return t('calendar.repeat.custom', { rule });
  const { frequency, interval, until, count } = pattern;
  return [
    t(`calendar.repeat.every.${frequency}`, { count: interval }),
    describeDays(pattern, date),
    needsShortMonthRule(pattern, date) && t('calendar.repeat.shortMonths'),
    until && t('calendar.repeat.until', { date: formatDate(until, { dateStyle: 'medium' }) }),
    count && t('calendar.repeat.count', { count }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** For text that is read on another day than it is written, where "Tomorrow" would be wrong. */
export function describeFixedStart({ allDay, start }: Span): string {
  const day = formatDate(start, { weekday: 'short', day: 'numeric', month: 'short' });
  return allDay ? t('calendar.allDayOn', { days: day }) : t('common.dayAndTime', { day, time: formatTime(start) });
}
