import { findMentions, periodHint, type Mention } from '@/core/dates';
import type { Span } from '@/core/dates/digits';
import { resolve, type Moment } from '@/core/dates/resolve';
import type { Clock, Parts, Period } from '@/core/dates/rule';
import type { Heard, Slot } from '../skill';
import { SLIP } from './corrections';

export interface When {
  moment?: Moment;
  parts: Parts;
  /** The text without the words that became the moment. */
  rest: string;
}

interface WhenOptions {
  expectsTime?: boolean;
  hint?: Period;
  /** Whose answers amend it. */
  slots?: Slot[];
}

const LEADING_SLIP = new RegExp(`^${SLIP}`, 'i');
const endOf = ({ index, length }: Span): number => index + length;
const minutesOf = ({ hour, minute }: Clock): number => hour * 60 + minute;

function isDayFirst(locale = 'en-US'): boolean {
  return !/^en$|[-_](US|PH|CA)\b/i.test(locale);
}

export function mentionsIn(heard: Heard, text: string, expectsTime = false): Mention[] {
  return findMentions(text, heard.now, heard.timeZone, { dayFirst: isDayFirst(heard.request.locale), expectsTime });
}

/** A new hour keeps the length, and a bare one stays in the nearer half of the day. */
function amend(old: Parts, change: Parts): Parts {
  if (change.inMinutes !== undefined) return { forMinutes: old.forMinutes, ...change };
  const parts = { ...old, ...change };
  if (change.day) parts.weekly = change.weekly;
  if (change.day || change.clock) delete parts.inMinutes;
  if (change.forMinutes) delete parts.end;
  if (change.period && !change.clock && old.clock)
    parts.clock = { ...old.clock, hour: old.clock.hour % 12, certain: false };
  if (!change.clock || !old.clock) return parts;
  if (old.end && !change.end) {
    parts.forMinutes = (minutesOf(old.end) - minutesOf(old.clock) + 1440) % 720;
    delete parts.end;
  }
  if (old.clock.certain && !change.clock.certain && !change.period) {
    const early = change.clock.hour % 12;
    parts.clock = { ...change.clock, hour: old.clock.hour - early > 6 ? early + 12 : early, certain: true };
  }
  return parts;
}

/** "Wednesday, sorry, Thursday at ten" is one mention. */
function repairedMentions(heard: Heard, text: string, expectsTime?: boolean): Mention[] {
  const repaired: Mention[] = [];
  for (let mention of mentionsIn(heard, text, expectsTime)) {
    if (repaired.some((earlier) => mention.index < endOf(earlier))) continue;
    const slip = LEADING_SLIP.exec(text.slice(endOf(mention)))?.[0];
    const [repair] = slip ? mentionsIn(heard, text.slice(endOf(mention) + slip.length), true) : [];
    if (slip && repair?.index === 0) {
      const length = mention.length + slip.length + repair.length;
      mention = { index: mention.index, length, parts: amend(mention.parts, repair.parts) };
    }
    repaired.push(mention);
  }
  return repaired;
}

/** The moment that a request names, in one piece or several, with later answers applied. */
export function readWhen(
  heard: Heard,
  text: string,
  { expectsTime, hint, slots = ['when', 'change'] }: WhenOptions = {},
): When {
  // In "send the Monday report tomorrow", the date that ends a clause is the one meant.
  const endsClause = (mention: Mention): number =>
    Number(/^\s*($|[,.]|(to|that|about|with)\b)/i.test(text.slice(endOf(mention))));
  const isPartOfName = (mention: Mention): boolean =>
    /\b(every|each) $/i.test(text.slice(0, mention.index)) ||
    (/\b(the|my|our) $/i.test(text.slice(0, mention.index)) && !endsClause(mention) && !mention.parts.clock);
  const mentions = repairedMentions(heard, text, expectsTime).filter((mention) => !isPartOfName(mention));

  let parts: Parts = {};
  const used: Mention[] = [];
  for (const mention of mentions.sort((a, b) => endsClause(b) - endsClause(a))) {
    const both = { ...parts, ...mention.parts };
    if (Object.keys(mention.parts).some((key) => key in parts) || (both.inMinutes && (both.day || both.clock)))
      continue;
    parts = both;
    used.push(mention);
  }
  const isUsed = parts.day || parts.todayUnlessSaid || parts.clock || parts.inMinutes !== undefined;
  const rest = (isUsed ? used : [])
    .sort((a, b) => b.index - a.index)
    .reduce((left, mention) => `${left.slice(0, mention.index)} ${left.slice(endOf(mention))}`, text);

  for (const answer of heard.answers.filter(({ slot }) => slots.includes(slot))) {
    for (const mention of repairedMentions(heard, answer.text, true)) parts = amend(parts, mention.parts);
  }
  const moment = resolve(parts, heard.now, heard.timeZone, hint ?? periodHint(text));
  return { moment, parts, rest: rest.replace(/\s+/g, ' ').trim() };
}
