import { toLocal, weekdayOf } from '../time';
import { onOrAfter } from './calendar';
import { CLOCK_RULES } from './clocks';
import { DAY_RULES, readOffsetDay } from './days';
import { toDigits, type Span } from './digits';
import { resolve, type Moment } from './resolve';
import { readAt, type Parts, type Period } from './rule';

export type DatePhrase = Span & Moment;
export type Mention = Span & { parts: Parts };

export interface DateOptions {
  /** 5/6 is the fifth of June. */
  dayFirst?: boolean;
  /** A time was asked for, so a bare "six thirty" is one. */
  expectsTime?: boolean;
}

const RULES = [...DAY_RULES, ...CLOCK_RULES];
const GLUE = /^(?:,? (?:(?:on|of|at|for|by|from) )?|,)/;
const LEAD_IN = /(?:\b(?:due|starting|on|by|for|at|before) ){1,2}$/;

const clashes = (a: Parts, b: Parts): boolean =>
  Object.keys(b).some((key) => key in a && key !== 'period' && !(key === 'day' && a.day === b.day)) ||
  ('inMinutes' in a && !('forMinutes' in b)) ||
  'inMinutes' in b;

function join(a: Parts, b: Parts): Parts | undefined {
  const [week, weekday] = a.wholeWeek ? [a, b] : [b, a];
  if (week.wholeWeek && week.day && weekday.weekly && weekday.day) {
    return { ...a, ...b, day: onOrAfter(week.day, weekdayOf(weekday.day)), weekly: false, wholeWeek: false };
  }
  return clashes(a, b) ? undefined : { ...a, ...b };
}

/** Every run of neighbouring date and time words, in order. */
export function findMentions(source: string, now: number, timeZone: string, options: DateOptions = {}): Mention[] {
  const { text, original } = toDigits(source);
  const base = { text, today: toLocal(now, timeZone).date, dayFirst: options.dayFirst ?? false };
  const pieceAt = (start: number, expected: boolean): ReturnType<typeof readAt> =>
    readOffsetDay({ ...base, start, expected }) ?? readAt(RULES, { ...base, start, expected });

  const mentions: Mention[] = [];
  let end = 0;
  for (const word of text.matchAll(/[^\s,;("]+/g)) {
    const asked = !!options.expectsTime && /(^|\b(for|to|until|it|that) |, )$/.test(text.slice(0, word.index));
    const first = word.index >= end && pieceAt(word.index, asked);
    if (!first) continue;
    const start = Math.max(end, word.index - (LEAD_IN.exec(text.slice(0, word.index))?.[0].length ?? 0));
    let { parts } = first;
    for (end = first.end; ;) {
      const glue = GLUE.exec(text.slice(end))?.[0];
      const next =
        glue && (pieceAt(end + glue.replace(/[a-z]+ /, '').length, true) ?? pieceAt(end + glue.length, true));
      const both = next && join(parts, next.parts);
      if (!next || !both) break;
      parts = both;
      end = next.end;
    }
    mentions.push({ ...original(start, end), parts });
  }
  return mentions;
}

/** The half of the day that a title suggests for a bare hour. */
export function periodHint(text: string): Period | undefined {
  if (/\b(dinner|supper|drinks|party|movie|concert|bed)\b/i.test(text)) return 'evening';
  return /\b(breakfast|wake|get up)\b/i.test(text) ? 'morning' : undefined;
}

/** The fullest date or time phrase in a text, with its "on" or "due". Of equals, the last. */
export function findDatePhrase(
  text: string,
  now: number,
  timeZone: string,
  options?: DateOptions,
): DatePhrase | undefined {
  let best: DatePhrase | undefined;
  for (const { index, length, parts } of findMentions(text, now, timeZone, options)) {
    const moment = resolve(parts, now, timeZone, periodHint(text));
    if (moment && (moment.time || !best?.time)) best = { index, length, ...moment };
  }
  return best;
}
