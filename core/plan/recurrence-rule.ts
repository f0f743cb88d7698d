import { z } from 'zod';

/** The text of an RFC 5545 repeat rule, without `RRULE:`. A rule picks dates, so nothing repeats within a day. */

export type RuleParts = Partial<Record<string, string>>;

export const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const MAX_COUNT = 5000;
export const MAX_INTERVAL = 999;

const isWhole = (value: string, max: number): boolean => /^\d+$/.test(value) && +value >= 1 && +value <= max;
const isPosition = (value: string, max: number): boolean => isWhole(value.replace(/^[+-]/, ''), max);
const positions = (max: number) => (list: string) => list.split(',').every((value) => isPosition(value, max));

function isWeekday(value: string): boolean {
  const position = value.slice(0, -2);
  return WEEKDAY_CODES.includes(value.slice(-2)) && (position === '' || isPosition(position, 53));
}

/** `20270131T090000Z` gives `2027-01-31`. */
export function dateOfStamp(stamp: string): string {
  return `${stamp.slice(0, 4)}-${stamp.slice(4, 6)}-${stamp.slice(6, 8)}`;
}

export function stampOf(dateOrInstant: string): string {
  return dateOrInstant.replace(/[-:]|\.\d+/g, '');
}

const PART_CHECKS = new Map<string, (value: string) => boolean>([
  ['FREQ', (value) => ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'].includes(value)],
  ['INTERVAL', (value) => isWhole(value, MAX_INTERVAL)],
  ['BYMONTH', (list) => list.split(',').every((value) => isWhole(value, 12))],
  ['BYWEEKNO', positions(53)],
  ['BYYEARDAY', positions(366)],
  ['BYMONTHDAY', positions(31)],
  ['BYDAY', (list) => list.split(',').every(isWeekday)],
  ['BYSETPOS', (list) => positions(366)(list) && list.split(',').length <= 12],
  ['WKST', (value) => WEEKDAY_CODES.includes(value)],
  ['COUNT', (value) => isWhole(value, MAX_COUNT)],
  [
    'UNTIL',
    (value) =>
      /^[12]\d{7}(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/.test(value) &&
      z.iso.date().safeParse(dateOfStamp(value)).success,
  ],
]);

export const RULE_PART_NAMES = [...PART_CHECKS.keys()];

export function ruleParts(rule: string): RuleParts {
  return Object.fromEntries(rule.split(';').map((part) => part.split('=')));
}

/** Always in one order, so that equal rules are equal text. */
export function ruleText(parts: RuleParts): string {
  return RULE_PART_NAMES.flatMap((name) => (parts[name] ? `${name}=${parts[name]}` : [])).join(';');
}

function problemWith(rule: string): string | undefined {
  const parts = ruleParts(rule);
  if (/^(SECOND|MINUTE|HOUR)LY$/.test(parts.FREQ ?? '') || parts.BYHOUR || parts.BYMINUTE || parts.BYSECOND)
    return 'A repeat cannot come more than once a day.';
  if (Number(parts.COUNT) > MAX_COUNT) return `A repeat can be counted up to ${MAX_COUNT} times.`;
  const isSound =
    /^\w+=[^=;]+(;\w+=[^=;]+)*$/.test(rule) &&
    parts.FREQ &&
    Object.entries(parts).every(([name, value = '']) => PART_CHECKS.get(name)?.(value));
  return isSound ? undefined : 'This repeat rule cannot be read.';
}

export const recurrenceRule = z
  .string('Enter a repeat rule.')
  .max(500, { abort: true, error: 'This repeat rule is too long.' })
  .overwrite((rule) =>
    rule
      .trim()
      .toUpperCase()
      .replace(/^RRULE:/, ''),
  )
  .superRefine((rule, context) => {
    const message = problemWith(rule);
    if (message) context.addIssue({ code: 'custom', message, continue: false });
  });
