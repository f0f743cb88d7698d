import { DAY_MS, toLocal } from '@/core/time';
import type { VoiceRequest } from '@/core/voice/protocol';
import { counted } from '../../tools/wording';

const FIXED_DAYS: [RegExp, string][] = [
  [/christmas eve/, 'december 24'],
  [/christmas(?: day)?/, 'december 25'],
  [/new year'?s eve|(?:the )?end of the year/, 'december 31'],
  [/(?:the )?new year(?:'?s)?(?: day)?/, 'january 1'],
  [/halloween/, 'october 31'],
  [/valentine'?s(?: day)?/, 'february 14'],
];

const COUNTDOWN =
  /how (?:many (days|weeks)|long)(?: is it| are there| are left| left)? (until|till|to|before|since) (.+)/;
const WHICH_DAY =
  /\b(?:what|which) (?:is )?(?:the |today'?s )?(?:day of the week|day|date)\b(?! of)(.*)|^(?:the|today'?s) date$/;
const WHEN_IS = /^when is (.+)/;

function longDate(date: string): string {
  return new Date(date).toLocaleDateString('en-US', { dateStyle: 'full', timeZone: 'UTC' });
}

async function dateIn(phrase: string, today: string, forwardDate: boolean): Promise<string | undefined> {
  const { parse } = await import('chrono-node');
  const text = FIXED_DAYS.reduce((words, [name, day]) => words.replace(name, day), phrase);
  // Noon on the server's clock stands for the user's day, so no zone enters the sum.
  const start = parse(text, new Date(`${today}T12:00`), { forwardDate })[0]?.start;
  if (!start) return undefined;
  const date = new Date(Date.UTC(start.get('year') ?? NaN, (start.get('month') ?? NaN) - 1, start.get('day') ?? NaN));
  return /^\d{4}-\d\d-\d\d/.exec(date.toJSON() ?? '')?.[0];
}

async function countdown([, unit, direction, phrase = '']: string[], today: string): Promise<string | undefined> {
  const isSince = direction === 'since';
  let date = await dateIn(phrase, today, !isSince);
  if (date && isSince && date > today && !/\d{4}/.test(phrase))
    date = `${Number(date.slice(0, 4)) - 1}${date.slice(4)}`;
  if (!date) return undefined;
  const days = Math.abs(Date.parse(date) - Date.parse(today)) / DAY_MS;
  if (!days) return "That's today.";
  const span =
    unit === 'weeks'
      ? `${counted(Math.floor(days / 7), 'week')} and ${counted(days % 7, 'day')}`
      : counted(days, 'day');
  return `It's ${span} ${date < today ? 'since' : 'until'} ${longDate(date)}.`;
}

export async function dateFact(question: string, { now, timeZone }: VoiceRequest): Promise<string | undefined> {
  const today = toLocal(now, timeZone).date;
  if (/^what year is (it|this)/.test(question)) return `It's ${today.slice(0, 4)}.`;
  if (/^what month is (it|this)/.test(question)) return `It's ${longDate(today)}.`;
  const counting = COUNTDOWN.exec(question);
  if (counting) return countdown(counting, today);
  const isFixedDay = FIXED_DAYS.some(([name]) => name.test(question));
  const asked = WHICH_DAY.exec(question) ?? (isFixedDay ? WHEN_IS.exec(question) : null);
  if (!asked) return undefined;
  const phrase = asked[1] ?? '';
  if (/^( (is|it|today|now|right|are|we|on))*$/.test(phrase)) return `It's ${longDate(today)}.`;
  const date = await dateIn(phrase, today, !/\b(was|did|last|ago)\b/.test(phrase));
  return date && `That ${date < today ? 'was' : 'is'} ${longDate(date)}.`;
}
