import { periodHint } from '@/core/dates';
import { firstFrom } from '@/core/dates/calendar';
import type { EventDraft } from '@/core/plan/event';
import { WEEKDAY_CODES } from '@/core/plan/recurrence-rule';
import { shiftDate, toInstant, toIso, weekdayOf } from '@/core/time';
import { occurrencesFor } from '../../plan/occurrences';
import { durationIn } from '../language/amounts';
import { digitsOf } from '../language/corrections';
import { sayDay, sayList, sayTime, sayWeekdays } from '../language/phrasing';
import { readRepeat, type Repeat } from '../language/repeats';
import { isQuestion } from '../language/tidy';
import { MAX_TITLE_LENGTH, titleOf, withTitle } from '../language/titles';
import { readWhen } from '../language/when';
import type { Heard, Skill } from '../skill';

const DEFAULT_SECONDS = 3600;
const CALENDAR = '(?:to|on|in|into|onto) (?:my |the )?(?:calendar|schedule|diary|agenda)';
const GATHERING =
  '(?:meeting|appointment|event|call|review|interview|lunch|catch[- ]?up|stand[- ]?up|session|sync|1 on 1)';
const FORMS = [
  /^(?:schedule|pencil in|block (?:out|off)|block(?= .*\b(?:time|hours?)\b)) (?!for\b|of\b)/,
  new RegExp(
    `^(?:add|create|book|set up|set|arrange|make|new|plan|organi[sz]e) (?:an? )?(?:(?!reminder|task|to|note|for|my|the)[\\w'-]+ ){0,3}${GATHERING}\\b(?!.*\\b(?:list|memo|reservation|reminder|room)\\b)`,
  ),
  new RegExp(`\\b(?:add|put|mark|place|save)\\b.* ${CALENDAR}\\b`),
];
const OTHER_BOOKINGS =
  /\b(?:wake[- ]up|uber|taxi|cab|ride|payments?|transfer|an? flight|table|reservations?|restaurant|pto|vacation|delivery|movies?|films?|playlist)\b/;
const WRAPPING = [
  new RegExp(
    `,? (?:(?:and |so |please |can you )*(?:add|put) (?:it|that|this) |needs to be added )?${CALENDAR}\\b`,
    'i',
  ),
  /^(?:i(?:'ve| have)(?: got)?|schedule|pencil in|block(?: out| off)?|add|create|book|set up|set|arrange|make|new|plan|organi[sz]e|put|mark|place|save)\b(?: down| me)?/i,
  /^[ ,:]*(?:an? )?(?:new |recurring |repeating )?(?:(?:calendar )?(?:event|entry)\b|(?:meeting|appointment) (?=called|named|titled))?/i,
];
const LENGTH =
  /\b(?:for )?(?:(?:an?|half an?|[\w.]+(?:[- ]five)?)[- ](?:hours?|minutes?)(?: and a half)?)(?: long)?\b/i;
const REPEAT_UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

function ruleOf({ frequency, interval, days }: Repeat): string {
  const byDay = days.map((day) => WEEKDAY_CODES[day]).join();
  return `FREQ=${frequency}${interval > 1 ? `;INTERVAL=${interval}` : ''}${byDay && `;BYDAY=${byDay}`}`;
}

function sayRepeat({ frequency, interval, days }: Repeat): string {
  if (interval > 1)
    return `every ${interval} ${REPEAT_UNITS[frequency]}s ${days.length ? sayWeekdays(days).replace('every', 'on') : ''}`.trim();
  return days.length ? sayWeekdays(days) : `every ${REPEAT_UNITS[frequency]}`;
}

/** A sentence that names what the span overlaps, or nothing. */
export async function sayClashes(
  { services, user, timeZone }: Heard,
  start: number,
  end: number,
  except?: string,
): Promise<string> {
  const others = await occurrencesFor(services, user.id, start, end, timeZone);
  const titles = others.filter(({ allDay, eventId }) => !allDay && eventId !== except).map(({ title }) => title);
  return titles.length ? ` It clashes with ${sayList(titles)}.` : '';
}

export const createEvent: Skill<'createEvent'> = {
  intent: 'createEvent',
  claims: ({ words }) =>
    !isQuestion(words) && FORMS.some((form, at) => form.test(words) && (at === 2 || !OTHER_BOOKINGS.test(words))),
  cue: /calend|schedul|meet|appointment|event|diary|agenda|book|add|put|call|mark|every|birthday/,
  async respond(heard) {
    const { timeZone, today } = heard;
    const subject = WRAPPING.reduce((text, wrapping) => text.replace(wrapping, ''), heard.text);
    const { repeat, rest: once } = readRepeat(withTitle(heard, subject));
    const expectsTime = /\bfor \S+$/.test(once);
    // A series' hour does not depend on the hour at which it is asked for.
    const hour = readWhen(heard, once, { expectsTime }).parts.clock?.hour ?? 0;
    const hint = periodHint(once) ?? (repeat && hour >= 7 && hour < 12 ? 'morning' : undefined);
    const { moment, rest } = readWhen(heard, once, { expectsTime, hint });
    const lengths = [
      LENGTH.exec(rest)?.[0] ?? '',
      ...heard.answers.filter(({ text }) => !/^in /i.test(text)).map(({ text }) => text),
    ];
    const [saidLength, ...changed] = lengths.map((text) => durationIn(digitsOf(text)));
    const title = titleOf(heard, (saidLength ? rest.replace(LENGTH, '') : rest).replace(/^ *an? /i, ''));
    if (!title) return { reply: "What's the event called?", asks: 'title' };
    if (title.length > MAX_TITLE_LENGTH)
      return { reply: `A title holds ${MAX_TITLE_LENGTH} characters at most. Say it more briefly.` };
    if (!moment?.time) return { reply: moment || repeat ? 'At what time?' : 'For when?', asks: 'when' };

    const onRepeatDay = (step: number): string | undefined =>
      [shiftDate(moment.date, step)].find((day) => !repeat?.days.length || repeat.days.includes(weekdayOf(day)));
    const date = firstFrom(moment.date, onRepeatDay) ?? moment.date;
    const { time, endTime } = moment;
    const start = toInstant(date, time, timeZone);
    const seconds = changed.findLast(Boolean) ?? (endTime ? undefined : (saidLength ?? DEFAULT_SECONDS));
    const end = seconds
      ? start + seconds * 1000
      : toInstant(shiftDate(date, Number((endTime ?? time) <= time)), endTime ?? time, timeZone);
    const record: EventDraft = {
      title,
      start: toIso(start),
      end: toIso(end),
      source: 'voice',
      timeZone,
      ...(repeat && { rrule: ruleOf(repeat) }),
    };
    const when = `${repeat ? sayRepeat(repeat) : sayDay(date, today)} at ${sayTime(time)}`;
    return { record, reply: `Schedule “${title}” ${when}?${await sayClashes(heard, start, end)}` };
  },
};
