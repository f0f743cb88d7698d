import type { Period } from '@/core/dates/rule';
import type { Occurrence } from '@/core/plan/occurrence';
import { DAY_MS, MINUTE_MS, shiftDate, toInstant, toLocal } from '@/core/time';
import { occurrencesFor } from '../../plan/occurrences';
import { weatherBriefing } from '../../tools/answers';
import { sayCount, sayDay, sayList, sayMoment, sayTime } from '../language/phrasing';
import { instantsOf, oneDay, readRange } from '../language/range';
import { bestMatches } from '../language/titles';
import { readWhen } from '../language/when';
import type { Heard, Skill } from '../skill';
import { sayDue, todosDue } from './list-todos';

export const LOOK_AHEAD_MS = 60 * DAY_MS;
const FREE_SLOT_MS = 30 * MINUTE_MS;
const PERIODS: Record<Period, [string, string]> = {
  morning: ['00:00', '12:00'],
  afternoon: ['12:00', '17:00'],
  evening: ['17:00', '23:59'],
  night: ['17:00', '23:59'],
};
const ASKING =
  /^(?:what(?:'s| is) (?:up )?next$|am i (?:free|busy|available)\b|(?:how|what) (?:does|is) my (?:day|week|morning|afternoon)\b)/;

export function sayOccurrence(
  { title, allDay, start }: Occurrence,
  { timeZone, today }: Heard,
  withDay = true,
): string {
  if (allDay) return `${title}, all day${withDay ? ` ${sayDay(start, today)}` : ''}`;
  const moment = toLocal(start, timeZone);
  return `${title} ${withDay ? sayMoment(moment, today) : `at ${sayTime(moment.time)}`}`;
}

const between = ({ services, user, timeZone }: Heard, from: number, to: number): Promise<Occurrence[]> =>
  occurrencesFor(services, user.id, from, to, timeZone);

async function sayNext(heard: Heard, subject?: string): Promise<string> {
  const coming = (await between(heard, heard.now, heard.now + LOOK_AHEAD_MS)).filter(
    ({ startMs }) => startMs >= heard.now,
  );
  const [next] = subject ? bestMatches(subject, coming) : coming;
  if (!next) return subject ? `I can't find ${subject} in the next two months.` : 'You have nothing coming up.';
  return `${subject ? 'You have' : 'Next is'} ${sayOccurrence(next, heard)}.`;
}

export const listEvents: Skill<'listEvents'> = {
  intent: 'listEvents',
  claims: ({ words }) => ASKING.test(words),
  async respond(heard) {
    const { words, today, timeZone } = heard;
    const { moment, parts } = readWhen(heard, words);
    if (moment?.time) {
      const { date, time, endTime } = moment;
      const from = toInstant(date, time, timeZone);
      const to = endTime ? toInstant(shiftDate(date, Number(endTime <= time)), endTime, timeZone) : from + FREE_SLOT_MS;
      const busy = (await between(heard, from, to)).map((occurrence) => sayOccurrence(occurrence, heard, false));
      return { reply: busy.length ? `You have ${sayList(busy)}.` : `You're free ${sayMoment(moment, today)}.` };
    }
    const named = readRange(heard);
    const subject = /^(?:when|what time)(?:'s| is) (?!.*\b(?:next|1th)\b)(.+)/.exec(words)?.[1];
    if (!named && (subject || /\b(?:next|coming up|upcoming)\b/.test(words)))
      return { reply: await sayNext(heard, subject) };

    const range = named ?? oneDay(today, today);
    const isOneDay = range.until === shiftDate(range.from, 1);
    const period = isOneDay
      ? (parts.period ?? (/morning|afternoon|evening/.exec(words)?.[0] as Period | undefined))
      : undefined;
    const [from = 0, to = 0] = period
      ? PERIODS[period].map((time) => toInstant(range.from, time, timeZone))
      : instantsOf(range, timeZone);
    const label = period ? `${range.label} in the ${period === 'night' ? 'evening' : period}` : range.label;
    const events = (await between(heard, from, to)).map((occurrence) => sayOccurrence(occurrence, heard, !isOneDay));
    const due = period ? [] : await todosDue(heard, range);
    const agenda = events.length
      ? `You have ${sayCount(events.length, 'event')} ${label}: ${sayList(events)}.`
      : `You have no events ${label}.`;
    const isBriefing = isOneDay && range.from === today && /\bmy day\b/.test(words);
    const weather = isBriefing ? await weatherBriefing(heard) : '';
    return { reply: [agenda, due.length && sayDue(due, range.label), weather].filter(Boolean).join(' ') };
  },
};
