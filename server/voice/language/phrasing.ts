import { shiftDate, toLocal } from '@/core/time';

const LIST = new Intl.ListFormat('en-GB');
const CHOICES = new Intl.ListFormat('en-GB', { type: 'disjunction' });
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const DAY = new Intl.DateTimeFormat('en-US', { weekday: 'long', month: 'long', day: 'numeric', timeZone: 'UTC' });
const MAX_SPOKEN = 5;

export const sayCount = (count: number, noun: string): string => `${count} ${noun}${count === 1 ? '' : 's'}`;
export const sayChoices = (choices: string[]): string => CHOICES.format(choices.slice(0, MAX_SPOKEN));

export function sayList(items: string[], total = items.length, most = MAX_SPOKEN): string {
  const spoken = items.slice(0, most);
  return LIST.format(total > spoken.length ? [...spoken, `${total - spoken.length} more`] : spoken);
}

export function sayTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.endsWith(':00') ? '' : time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function sayDay(date: string, today: string): string {
  const near = ['yesterday', 'today', 'tomorrow'].find((_, at) => shiftDate(today, at - 1) === date);
  const year = date.slice(0, 4) === today.slice(0, 4) ? '' : `, ${date.slice(0, 4)}`;
  return near ?? `on ${DAY.format(new Date(date))}${year}`;
}

export function sayMoment({ date, time }: { date: string; time?: string }, today: string): string {
  return sayDay(date, today) + (time ? ` at ${sayTime(time)}` : '');
}

export function sayInstant(instant: string, { timeZone, today }: { timeZone: string; today: string }): string {
  return sayMoment(toLocal(instant, timeZone), today);
}

export function sayDuration(seconds: number): string {
  const amounts = { hour: Math.floor(seconds / 3600), minute: Math.floor(seconds / 60) % 60, second: seconds % 60 };
  const said = Object.entries(amounts).flatMap(([unit, amount]) => (amount ? sayCount(amount, unit) : []));
  return said.join(' ') || '0 minutes';
}

export function sayWeekdays(days: number[]): string {
  const named = { '0123456': 'every day', '12345': 'on weekdays', '06': 'at weekends' }[days.join('')];
  return named ?? `every ${LIST.format(days.map((day) => WEEKDAYS[day] ?? ''))}`;
}
