import { shiftDate, weekdayOf } from '../time';
import { dateOfStamp, ruleParts, ruleText, stampOf, WEEKDAY_CODES, type RuleParts } from './recurrence-rule';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type MonthlyBy = 'date' | 'weekday' | 'lastWeekday';

/** The repeats that the form can make. An imported rule may say more. */
export interface Pattern {
  frequency: (typeof FREQUENCIES)[number];
  interval: number;
  /** 0 is Sunday. Empty means the weekday of the first date. */
  days: number[];
  monthlyBy: MonthlyBy;
  until?: string;
  count?: number;
}

const SHORTEST_MONTH = 28;

export const dayOfMonth = (date: string): number => Number(date.slice(8));
export const weekOfMonth = (date: string): number => Math.ceil(dayOfMonth(date) / 7);

export function monthlyChoices(date: string): MonthlyBy[] {
  const choices: MonthlyBy[] = weekOfMonth(date) < 5 ? ['date', 'weekday'] : ['date'];
  return dayOfMonth(shiftDate(date, 7)) <= 7 ? [...choices, 'lastWeekday'] : choices;
}

export function needsShortMonthRule({ frequency, monthlyBy }: Pattern, date: string): boolean {
  if (frequency === 'YEARLY') return date.endsWith('-02-29');
  return frequency === 'MONTHLY' && monthlyBy === 'date' && dayOfMonth(date) > SHORTEST_MONTH;
}

function dayParts(pattern: Pattern, date: string): RuleParts {
  const { frequency, days, monthlyBy } = pattern;
  if (frequency === 'WEEKLY') return { BYDAY: days.map((day) => WEEKDAY_CODES[day]).join() };
  if (frequency === 'MONTHLY' && monthlyBy !== 'date') {
    const isLast = !monthlyChoices(date).includes('weekday') || monthlyChoices(date).at(-1) === monthlyBy;
    const position = isLast && (monthlyBy === 'lastWeekday' || weekOfMonth(date) === 5) ? -1 : weekOfMonth(date);
    return { BYDAY: `${position}${WEEKDAY_CODES[weekdayOf(date)]}` };
  }
  if (!needsShortMonthRule(pattern, date)) return {};
  // A plain day 31 would skip the months that lack it.
  if (frequency === 'YEARLY') return { BYMONTH: '2', BYMONTHDAY: '-1' };
  if (dayOfMonth(date) === 31) return { BYMONTHDAY: '-1' };
  return { BYMONTHDAY: dayOfMonth(date) === 29 ? '28,29' : '28,29,30', BYSETPOS: '-1' };
}

export function ruleFor(pattern: Pattern, date: string): string {
  return ruleText({
    FREQ: pattern.frequency,
    INTERVAL: pattern.interval > 1 ? String(pattern.interval) : undefined,
    ...dayParts(pattern, date),
    COUNT: pattern.count?.toString(),
    UNTIL: pattern.until && stampOf(pattern.until),
  });
}

/** Undefined where the form would not make this rule for this date. */
export function patternOf(rule: string, date: string): Pattern | undefined {
  const parts = ruleParts(rule);
  const frequency = FREQUENCIES.find((name) => name === parts.FREQ);
  if (!frequency) return undefined;
  const codes = parts.BYDAY?.split(',') ?? [];
  const byWeekday = parts.BYDAY?.startsWith('-') ? 'lastWeekday' : 'weekday';
  const pattern: Pattern = {
    frequency,
    interval: Number(parts.INTERVAL ?? 1),
    days: frequency === 'WEEKLY' ? WEEKDAY_CODES.flatMap((code, day) => (codes.includes(code) ? day : [])) : [],
    monthlyBy: frequency === 'MONTHLY' && parts.BYDAY ? byWeekday : 'date',
    until: parts.UNTIL && dateOfStamp(parts.UNTIL),
    count: parts.COUNT ? Number(parts.COUNT) : undefined,
  };
  const made = ruleParts(ruleFor(pattern, date));
  const sorted = (list = ''): string => list.split(',').sort().join();
  const implied: RuleParts = { BYMONTH: frequency === 'YEARLY' ? String(Number(date.slice(5, 7))) : undefined };
  if (frequency === 'YEARLY' || frequency === 'MONTHLY') implied.BYMONTHDAY = String(dayOfMonth(date));
  const isSame = ['BYDAY', 'BYMONTH', 'BYMONTHDAY', 'BYSETPOS', 'BYWEEKNO', 'BYYEARDAY'].every(
    (name) => sorted(parts[name]) === sorted(made[name]) || (!made[name] && parts[name] === implied[name]),
  );
  return isSame ? pattern : undefined;
}

/** The same kind of repeat after its first date moves: "second Tuesday" may become "third Friday". */
export function followDate(rule: string, from: string, to: string): string {
  const pattern = patternOf(rule, from);
  if (!pattern || from === to) return rule;
  const isOwnWeekday = pattern.days.join() === String(weekdayOf(from));
  return ruleFor({ ...pattern, days: isOwnWeekday ? [weekdayOf(to)] : pattern.days }, to);
}
