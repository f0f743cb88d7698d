import { shiftDate, weekdayOf } from '../time';
import {
  dateOf,
  firstFrom,
  HOLIDAYS,
  mondayOf,
  monthOf,
  nthWeekday,
  onOrAfter,
  shiftMonths,
  shiftWorkdays,
  yearOf,
} from './calendar';
import { readAt, rule, type Parts, type Rule, type Scene } from './rule';

export const WEEKDAY = '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)day|sun|mon|tues?|weds?|thu(?:rs?)?|fri|sat)';
const WD = `(${WEEKDAY})\\.?`;
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const TH = '(?:st|nd|rd|th)';
const NOT_CLOCK = "(?! ?(?:[ap]m\\b|o'?clock))";
const YEAR = `(?:(?:,? |,|[-/.])(?:in |of )?((?:19|20) ?\\d\\d|'\\d\\d|(?:next|this) year)${NOT_CLOCK})?`;
const LEAD = `(?:${WD},? )?(?:the )?`;
const WHICH = '(this|next|(?:the )?following|the next|last)';
const COUNT = '(\\d{1,3}|an?|a couple(?: of)?)(?: more)?';
const UNIT = '((?:business|working|work) ?day|weekday|day|week|fortnight|month|year)s?';
/** "The second" is a date only where no noun follows it. */
const DATE_ENDS =
  /^\s*($|[,.!?;]|\d|(at|to|from|between|in|for|by|around|about|and|with|that|please|called|every|morning|afternoon|evening|noon)\b)/;

export const weekdayNumber = (name = ''): number => 'sunmontuewedthufrisat'.indexOf(name.slice(0, 3)) / 3;
const monthNumber = (name = ''): number => 'janfebmaraprmayjunjulaugsepoctnovdec'.indexOf(name.slice(0, 3)) / 3 + 1;
const stepOf = (which = 'this'): number => (which === 'this' ? 0 : which === 'last' ? -1 : 1);
const on = (day: string | undefined): Parts | undefined => (day ? { day } : undefined);
const endsThere = ({ text, end }: Scene): boolean => DATE_ENDS.test(text.slice(end));
const inWeek = (today: string, which?: string, name?: string): string =>
  onOrAfter(shiftDate(mondayOf(today), 7 * stepOf(which)), weekdayNumber(name));

function yearly(
  today: string,
  said: string | undefined,
  dateIn: (year: number) => string | undefined,
): Parts | undefined {
  if (!said) return on(firstFrom(today, (step) => dateIn(yearOf(today) + step)));
  if (said.endsWith('year')) return on(dateIn(yearOf(today) + stepOf(said.split(' ')[0])));
  return on(dateIn(Number(said.replace(/\D/g, '').padStart(4, '20'))));
}

function shift(from: string, count = '1', unit = 'day', sign = 1): string | undefined {
  const steps = sign * (count.includes('couple') ? 2 : /\d/.test(count) ? Number(count) : 1);
  if (unit === 'month' || unit === 'year') return shiftMonths(from, steps * (unit === 'year' ? 12 : 1));
  const days = { day: 1, week: 7, fortnight: 14 }[unit];
  return days ? shiftDate(from, steps * days) : shiftWorkdays(from, steps);
}

function numeric(
  first: number,
  second: number,
  year: string | undefined,
  { today, dayFirst }: Scene,
): Parts | undefined {
  const [month, day] = first > 12 || (dayFirst && second <= 12) ? [second, first] : [first, second];
  return month >= 1 && month <= 12 ? yearly(today, year, (y) => dateOf(y, month, day)) : undefined;
}

const NAMED_DAYS: Rule[] = [
  rule('today', (_, { today }) => on(today)),
  rule('(?:the )?end of (?:the )?day|eod', () => ({ todayUnlessSaid: true })),
  rule(`(?:in )?${COUNT} weeks?(?: from now)?,? on ${WD}`, ([count, name], { today }) =>
    on(shift(inWeek(today, 'this', name), count, 'week')),
  ),
  rule(`${WD},? in ${COUNT} weeks?`, ([name, count], { today }) =>
    on(shift(inWeek(today, 'this', name), count, 'week')),
  ),
  rule(`(\\d\\d?) (${WEEKDAY})s from (?:now|today)`, ([count, name], { today }) =>
    on(shiftDate(onOrAfter(shiftDate(today, 1), weekdayNumber(name)), 7 * (Number(count) - 1))),
  ),
  rule(`(?:the )?(?:last day|end) of ${MONTH}${YEAR}`, ([month, year], { today }) =>
    yearly(today, year, (y) => shiftMonths(`${y}-01-01`, monthNumber(month) - 1, 31)),
  ),
  rule(`(20\\d\\d),?[ ./-]${MONTH}[ ./-](\\d\\d?)${TH}?`, ([year, month, day]) =>
    on(dateOf(Number(year), monthNumber(month), Number(day))),
  ),
  rule('tomm?orr?ow|tmrw?|the (?:next|following) day', (_, { today }) => on(shiftDate(today, 1))),
  rule('yesterday', (_, { today }) => on(shiftDate(today, -1))),
  rule(`(?:(this|the|this coming|this upcoming|(?:the )?(?:up)?coming) )?(${WEEKDAY})`, ([which, name = ''], scene) => {
    const introduced = which?.startsWith('this') || /\b(on|by|due) $/.test(scene.text.slice(0, scene.start));
    const timed = /^,? (at )?\d/.test(scene.text.slice(scene.end));
    if (/^(sun|sat|wed)$/.test(name) && (which === 'the' || !(introduced || scene.expected || timed))) return undefined;
    if (which === 'the' && !endsThere(scene)) return undefined;
    const from = which?.includes('coming') ? shiftDate(scene.today, 1) : scene.today;
    return { day: onOrAfter(from, weekdayNumber(name)), weekly: which !== 'this' };
  }),
  rule(`(?:next|the next|(?:the )?following) ${WD}`, ([name], { today }) => on(inWeek(today, 'next', name))),
  rule(`last ${WD}`, ([name], { today }) => on(onOrAfter(shiftDate(today, -7), weekdayNumber(name)))),
  rule(`${WHICH} week(?:'s)?,? (?:on )?${WD}`, ([which, name], { today }) => on(inWeek(today, which, name))),
  rule(`${WD},? (?:of |in )?${WHICH} week`, ([name, which], { today }) => on(inWeek(today, which, name))),
  rule(`${WD} after next`, ([name], { today }) => on(shiftDate(inWeek(today, 'next', name), 7))),
  rule('next week', (_, { today }) => ({ day: inWeek(today, 'next', 'mon'), wholeWeek: true })),
  rule('next month', (_, { today }) => on(shiftMonths(today, 1, 1))),
  rule('(?:(this|next)|(?:at|on|over) the) weekend', ([which], { today }) =>
    on(which === 'next' ? inWeek(today, which, 'sat') : weekdayOf(today) ? onOrAfter(today, 6) : today),
  ),
  rule('(?:the )?(?:end|last day) of (?:the |(this|next) )?(week|month)', ([which, unit], { today }) =>
    on(
      unit === 'month'
        ? shiftMonths(today, stepOf(which), 31)
        : which === 'next'
          ? inWeek(today, which, 'fri')
          : onOrAfter(today, 5),
    ),
  ),
  rule(`${LEAD}${MONTH}[.,]?[ /-]?(?:the )?(\\d\\d?)${TH}?${NOT_CLOCK}${YEAR}`, ([, month, day, year], { today }) =>
    yearly(today, year, (y) => dateOf(y, monthNumber(month), Number(day))),
  ),
  rule(
    `${LEAD}(\\d\\d?)${TH}?(?: day)?(?: of)?[ ./-]?${MONTH}(?! \\d\\d?${TH})${YEAR}`,
    ([, day, month, year], { today }) => yearly(today, year, (y) => dateOf(y, monthNumber(month), Number(day))),
  ),
  rule(`${LEAD}(\\d\\d?)${TH}?(?: day)?(?: of)? ${WHICH} month`, ([, day, which], { today }) =>
    on(dateOf(yearOf(today), monthOf(today) + stepOf(which), Number(day))),
  ),
  rule(`${WHICH} month,? (?:on )?(?:the )?(\\d\\d?)${TH}?${NOT_CLOCK}`, ([which, day], { today }) =>
    on(dateOf(yearOf(today), monthOf(today) + stepOf(which), Number(day))),
  ),
  rule(
    `(?:the )?(?:([1-5])${TH}|last) ${WD} (?:of|in) (?:${MONTH}${YEAR}|(?:the|${WHICH}) month)`,
    ([nth, name, month, year, which], { today }) => {
      const dateIn = (y: number, m: number): string | undefined =>
        nthWeekday(y, m, weekdayNumber(name), Number(nth ?? -1));
      if (month) return yearly(today, year, (y) => dateIn(y, monthNumber(month)));
      const after = (step: number): string | undefined => dateIn(yearOf(today), monthOf(today) + step);
      return on(which ? after(stepOf(which)) : firstFrom(today, after));
    },
  ),
  rule(
    `(?:${WD},? )?(the )?(\\d\\d?)(${TH})?${NOT_CLOCK}( of (?:the|each|every) month)?`,
    ([name, the, day, th, ofMonth], scene) => {
      const { today, text, start } = scene;
      const introduced =
        the || (th && /\b(on|by|due) $/.test(text.slice(0, start))) || (name && (th || Number(day) > 12));
      if (!introduced || !(ofMonth || (name && th) || endsThere(scene))) return undefined;
      const after = (step: number): string | undefined => dateOf(yearOf(today), monthOf(today) + step, Number(day));
      const agreeing = [0, 1, 2]
        .map(after)
        .find((date) => date && date >= today && weekdayOf(date) === weekdayNumber(name));
      return on((name && agreeing) || firstFrom(today, after));
    },
  ),
  rule(`(?:${WD},? )?(\\d{4})[-/.](\\d\\d?)[-/.](\\d\\d?)`, ([, year, month, day], scene) =>
    numeric(Number(month), Number(day), year, { ...scene, dayFirst: false }),
  ),
  rule(`(?:${WD},? )?(\\d\\d?)[-/.](\\d\\d?)[-/.](\\d{4}|\\d\\d)`, ([, a, b, year], scene) =>
    numeric(Number(a), Number(b), year, scene),
  ),
  rule(`(?:${WD},? )?(?!24/7)(\\d\\d?)/(\\d\\d?)`, ([, a, b], scene) =>
    endsThere(scene) ? numeric(Number(a), Number(b), undefined, scene) : undefined,
  ),
  ...Object.entries(HOLIDAYS).map(([name, dateIn]) =>
    rule(`(?:this |next )?${name}${YEAR}`, ([year], scene) => {
      const isPurpose = /\b(for|about|of) $/.test(scene.text.slice(0, scene.start));
      return endsThere(scene) && !isPurpose ? yearly(scene.today, year, dateIn) : undefined;
    }),
  ),
];

export const DAY_RULES: Rule[] = [
  ...NAMED_DAYS,
  rule(`(?:in|within|after) ${COUNT} ${UNIT}(?:'? time)?(?: from (?:now|today))?`, ([count, unit], { today }) =>
    on(shift(today, count, unit)),
  ),
  rule(`${COUNT} ${UNIT} (from now|later|ago)`, ([count, unit, way], { today }) =>
    on(shift(today, count, unit, way === 'ago' ? -1 : 1)),
  ),
  rule(`(?:the )?next ((?:business|working|work) ?day)`, ([unit], { today }) => on(shift(today, '1', unit))),
];

const OFFSET = new RegExp(`(?:in )?(?:${COUNT} |the )?${UNIT} (from|after|before) `, 'y');

/** "Three days after Easter", "the day after tomorrow". */
export function readOffsetDay(scene: Omit<Scene, 'end'>): { parts: Parts; end: number } | undefined {
  OFFSET.lastIndex = scene.start;
  const [lead, count, unit, way] = OFFSET.exec(scene.text) ?? [];
  const anchor = lead ? readAt(NAMED_DAYS, { ...scene, start: scene.start + lead.length }) : undefined;
  const day = anchor?.parts.day && shift(anchor.parts.day, count, unit, way === 'before' ? -1 : 1);
  return anchor && day ? { parts: { day }, end: anchor.end } : undefined;
}
