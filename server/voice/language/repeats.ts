import { WEEKDAY, weekdayNumber } from '@/core/dates/days';

export interface Repeat {
  frequency: 'DAILY' | 'WEEKLY' | 'MONTHLY' | 'YEARLY';
  interval: number;
  /** 0 is Sunday. Empty when the start's own day is meant. */
  days: number[];
}

const DAYS = `${WEEKDAY}s?(?:(?:,? and |, | )${WEEKDAY}s?)*`;
const INTERVALS: Record<string, number> = { other: 2, two: 2, three: 3, four: 4, six: 6 };
const FREQUENCIES = { d: 'DAILY', w: 'WEEKLY', m: 'MONTHLY', y: 'YEARLY', a: 'YEARLY' } as Record<
  string,
  Repeat['frequency']
>;
const weekly = (days: number[], interval = 1): Repeat => ({
  frequency: 'WEEKLY',
  interval,
  days: [...new Set(days)].sort(),
});
const daysIn = (said: string): number[] => (said.match(new RegExp(`\\b${WEEKDAY}`, 'g')) ?? []).map(weekdayNumber);
const intervalIn = (said: string): number => {
  const count = /every (\w+) /.exec(said)?.[1] ?? '';
  return Number(count) || (Object.hasOwn(INTERVALS, count) ? INTERVALS[count] : undefined) || 1;
};

function dayRange(said: string): Repeat {
  const [from = 1, to = 5] = daysIn(said);
  return weekly(Array.from({ length: ((to - from + 7) % 7) + 1 }, (_, step) => (from + step) % 7));
}

const FORMS: [string, (said: string) => Repeat][] = [
  [
    '(?:(?:on|for|every|each) )?(?:(?:week|work|working) ?days)|(?:every|each) (?:week|work|working) ?day|weekday(?= alarm)',
    () => weekly([1, 2, 3, 4, 5]),
  ],
  ['(?:(?:on|at|for) (?:the )?)?weekends|(?:every|each) weekend|weekend(?= alarm)', () => weekly([0, 6])],
  [`(?:(?:on|from|for|every) )?${WEEKDAY} (?:to|through|thru) ${WEEKDAY}`, dayRange],
  [
    `(?:every|each) (?:(?:other|\\w+ weeks on|week on) )?${DAYS}|(?:weekly )?(?:(?:on|for) )?(?=\\w+days\\b)${DAYS}|(?:on |for )?${WEEKDAY}(?:,? ${WEEKDAY})*,? and ${WEEKDAY}`,
    (said) => weekly(daysIn(said), intervalIn(said)),
  ],
  ['(?:every|each)(?= (?:morning|afternoon|evening|night)\\b)', () => ({ frequency: 'DAILY', interval: 1, days: [] })],
  ['fortnightly|biweekly|every fortnight', () => weekly([], 2)],
  [
    '(?:every|each) (?:(?:other|two|three|four|six|[1-9]\\d?) )?(?:day|week|month|year)s?|everyday|daily|(?<=\\b(?:an?|repeat(?:ing|s)?) )(?:weekly|monthly|yearly)|(?:weekly|monthly|yearly|annually)(?=$| (?:on|at)\\b)',
    (said) => ({
      frequency: FREQUENCIES[/day|dai|week|month|year|annual/.exec(said)?.[0][0] ?? ''] ?? 'DAILY',
      interval: intervalIn(said),
      days: [],
    }),
  ],
];
const PATTERNS = FORMS.map(([form, read]) => ({
  pattern: new RegExp(`\\b(?:repeat(?:ing|s)? )?(?:${form})\\b`, 'i'),
  read,
}));

export function readRepeat(text: string): { repeat?: Repeat; rest: string } {
  for (const { pattern, read } of PATTERNS) {
    const said = pattern.exec(text)?.[0].toLowerCase();
    if (!said) continue;
    // "Every morning" leaves "in the morning", which settles the hour.
    const rest = text.replace(pattern, /^(every|each)$/.test(said) ? 'in the' : '');
    const spaced = rest.replace(/\s{2}(?=(morning|afternoon|evening|night)\b)/i, ' in the ');
    return { repeat: read(said), rest: spaced.replace(/\s+/g, ' ').trim() };
  }
  return { rest: text };
}
