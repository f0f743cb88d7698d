import { mondayOf, shiftMonths } from '@/core/dates/calendar';
import { shiftDate, toInstant } from '@/core/time';
import type { Heard } from '../skill';
import { sayDay } from './phrasing';
import { readWhen } from './when';

/** Whole local days: `until` is the day after the last. */
export interface DayRange {
  from: string;
  until: string;
  label: string;
}

export const oneDay = (date: string, today: string): DayRange => ({
  from: date,
  until: shiftDate(date, 1),
  label: sayDay(date, today),
});

export function instantsOf({ from, until }: DayRange, timeZone: string): [number, number] {
  return [toInstant(from, '00:00', timeZone), toInstant(until, '00:00', timeZone)];
}

/** The days that a question is about, if it names any. */
export function readRange(heard: Heard): DayRange | undefined {
  const { today } = heard;
  const words = heard.answers.at(-1)?.text.toLowerCase() ?? heard.words.replace(/(day|morrow)'s/, '$1');
  const days = Number(/\b(?:last|past) (\d{1,3}) days\b/.exec(words)?.[1]);
  if (days) return { from: shiftDate(today, 1 - days), until: shiftDate(today, 1), label: `in the last ${days} days` };
  const [, which, unit] = (!/day\b/.test(words) && /\b(this|next|last|my|the) (week|month)\b/.exec(words)) || [];
  if (unit) {
    const step = which === 'next' ? 1 : which === 'last' ? -1 : 0;
    const start = (at: number): string =>
      unit === 'week' ? shiftDate(mondayOf(today), 7 * at) : (shiftMonths(today, at, 1) ?? today);
    return { from: start(step), until: start(step + 1), label: `${step ? which : 'this'} ${unit}` };
  }
  const { moment } = readWhen(heard, words);
  return moment && oneDay(moment.date, today);
}
