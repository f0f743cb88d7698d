import * as rrulePackage from 'rrule';
import { DAY_MS, shiftDate, toIso, weekdayOf } from '../time';
import { dateOfStamp, ruleParts, ruleText, WEEKDAY_CODES, type RuleParts } from './recurrence-rule';

export { recurrenceRule } from './recurrence-rule';

// Node loads the package's CommonJS build, whose names it cannot see; bundlers load its ES build.
const { RRule } = (Reflect.get(rrulePackage, 'default') ?? rrulePackage) as typeof rrulePackage;

export const LAST_DATE = '2999-12-31';
const CYCLE_YEARS = 400;
const CYCLE_MS = 146_097 * DAY_MS;
const LIBRARY_LAST_YEAR = 9999;
const MAX_CACHED_ENDS = 2000;

const countedEnds = new Map<string, string | undefined>();

const monthNumber = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;

/** Spells out what the rule takes from its first date, so that a walk can begin elsewhere. */
function anchored(parts: RuleParts, anchor: string): RuleParts {
  if (parts.BYDAY || parts.BYMONTHDAY || parts.BYYEARDAY || parts.FREQ === 'DAILY') return parts;
  if (parts.FREQ === 'WEEKLY' || parts.BYWEEKNO) return { ...parts, BYDAY: WEEKDAY_CODES[weekdayOf(anchor)] };
  const BYMONTH = parts.BYMONTH ?? (parts.FREQ === 'YEARLY' ? anchor.slice(5, 7) : undefined);
  return { ...parts, BYMONTH, BYMONTHDAY: anchor.slice(8) };
}

/** A date in step with the rule and shortly before `from`, so that an old series costs no more than a new one. */
function walkStart({ FREQ, INTERVAL = '1' }: RuleParts, anchor: string, from: string): string {
  if (FREQ === 'DAILY' || FREQ === 'WEEKLY') {
    const days = Number(INTERVAL) * (FREQ === 'WEEKLY' ? 7 : 1);
    const steps = Math.floor((Date.parse(from) - Date.parse(anchor)) / DAY_MS / days) - 1;
    return steps > 0 ? shiftDate(anchor, steps * days) : anchor;
  }
  const months = Number(INTERVAL) * (FREQ === 'YEARLY' ? 12 : 1);
  const first = monthNumber(anchor) - (FREQ === 'YEARLY' ? monthNumber(anchor) % 12 : 0);
  const steps = Math.floor((monthNumber(from) - first) / months);
  return steps > 0 ? toIso(Date.UTC(0, first + steps * months - 1900 * 12)).slice(0, 10) : anchor;
}

function walk(parts: RuleParts, anchor: string, from: string, last: string, limit: number): string[] {
  if (last < from || last < anchor) return [];
  // The library gives up on a rule with no more dates only in the year 9999. The calendar repeats every 400 years,
  // so walking whole cycles later finds the same dates and brings that end near.
  const horizonYear = Math.min(Number(last.slice(0, 4)), Number(from.slice(0, 4)) + 100);
  const shift = Math.floor((LIBRARY_LAST_YEAR - horizonYear) / CYCLE_YEARS) * CYCLE_MS;
  const [fromMs, lastMs] = [Date.parse(from), Date.parse(last)];
  const options = RRule.parseString(ruleText({ ...anchored(parts, anchor), COUNT: undefined, UNTIL: undefined }));
  const dtstart = new Date(Date.parse(walkStart(parts, anchor, from)) + shift);
  const dates: string[] = [];
  new RRule({ ...options, dtstart }, true).all((found) => {
    const ms = found.getTime() - shift;
    if (!(ms <= lastMs)) return false;
    const date = toIso(ms).slice(0, 10);
    if (ms >= fromMs && date !== dates.at(-1)) dates.push(date);
    return dates.length < limit;
  });
  return dates;
}

/** No date of the rule is later than this. Undefined for a rule without an end. */
export function lastDate(rule: string, anchor: string): string | undefined {
  const parts = ruleParts(rule);
  const until = parts.UNTIL && dateOfStamp(parts.UNTIL);
  if (!parts.COUNT) return until;
  const key = `${anchor} ${rule}`;
  if (!countedEnds.has(key)) {
    if (countedEnds.size >= MAX_CACHED_ENDS) countedEnds.clear();
    countedEnds.set(key, walk(parts, anchor, anchor, until ?? LAST_DATE, Number(parts.COUNT)).at(-1) ?? anchor);
  }
  return countedEnds.get(key);
}

/** The dates of a rule that begins on `anchor`, from `from` to `to` inclusive. */
export function datesBetween(rule: string, anchor: string, from: string, to: string, limit = Infinity): string[] {
  const end = lastDate(rule, anchor) ?? LAST_DATE;
  return walk(ruleParts(rule), anchor, from, end < to ? end : to, limit);
}

/** The first date after `afterDate`, or undefined once the rule has ended. A count starts at `anchorDate`. */
export function nextDate(rule: string, anchorDate: string, afterDate: string): string | undefined {
  return datesBetween(rule, anchorDate, shiftDate(afterDate, 1), LAST_DATE, 1)[0];
}
