import type { Occurrence } from '@/core/plan/occurrence';
import { toInstant, toIso, toLocal } from '@/core/time';
import { occurrencesFor } from '../../plan/occurrences';
import { durationIn } from '../language/amounts';
import { digitsOf } from '../language/corrections';
import { sayChoices, sayInstant } from '../language/phrasing';
import { instantsOf, oneDay } from '../language/range';
import { bestMatches, stems } from '../language/titles';
import { readWhen } from '../language/when';
import { answerFor, type Heard, type Skill } from '../skill';
import { sayClashes } from './create-event';
import { LOOK_AHEAD_MS, sayOccurrence } from './list-events';

const MOVING = /\b(?:move|reschedule|postpone|push|shift|delay|bring|change)\b/;
const REMOVING = /\b(?:cancel\w*|delete|remove\w*|deleted|erase|clear|drop|scrap|call off|rid|wipe|off)\b/;
const GENERIC =
  /\b(?:move|reschedule|postpone|push|shift|delay|bring|change|cancel|delete|remove|erase|clear|drop|call off|back|forward|from|calendar|schedule|next|event|take|off|all|events)\b/g;
const EVENT_WORD = /\b(?:meeting|appointment|event|calendar|stand-?up|review|interview|call|lunch|o'?clock)\b/;
const NEW_TIME =
  /^(.*?) (?:to|until|till) (?=\d|tomorrow|today|next|this|the \d|noon|half|quarter|(?:mon|tues|wednes|thurs|fri|satur|sun)day|[a-z]+ \d)(.*)$/;
const SHIFT = / (?:(?:back|forward|up|by) )*(?:half an|an?|\d+) (?:hours?|minutes?).*/;

async function candidates(heard: Heard, subject: string): Promise<Occurrence[]> {
  const { services, user, now, timeZone, today } = heard;
  const described = `${subject} ${digitsOf(answerFor(heard, 'which') ?? '')}`
    .replace(/'s\b/g, '')
    .replace(/\b(?:my|the) (?=\d+(?!\d|th|st|nd|rd))/, 'at ')
    .replace(/\b(?:my|the) /g, '');
  const { parts, rest } = readWhen(heard, described.trim(), { slots: [] });
  const { day, clock } = parts;
  const [from, to] = day ? instantsOf(oneDay(day, today), timeZone) : [now, now + LOOK_AHEAD_MS];
  const timed = (await occurrencesFor(services, user.id, from, to, timeZone)).filter(({ startMs }) => {
    const [hour = 0, minute] = toLocal(startMs, timeZone).time.split(':').map(Number);
    return !clock || (minute === clock.minute && (hour - clock.hour) % (clock.certain ? 24 : 12) === 0);
  });
  const name = rest.replace(GENERIC, '');
  const isSpecific = stems(name.replace(/\b(?:meeting|appointment)s?\b/g, '')).length > 0;
  const matches = isSpecific ? bestMatches(name, timed) : timed;
  if (/\bnext\b/.test(rest)) return matches.filter(({ startMs }) => startMs >= now).slice(0, 1);
  // Of a series, the nearest is meant.
  const seen = new Set<string>();
  return matches.filter(({ eventId }) => !seen.has(eventId) && seen.add(eventId));
}

function newStart(heard: Heard, { startMs }: Occurrence, target: string): number | undefined {
  const old = toLocal(startMs, heard.timeZone);
  const { parts, moment } = readWhen(heard, target, { expectsTime: true, slots: ['newTime', 'change'] });
  if (moment)
    return toInstant(parts.day || parts.inMinutes ? moment.date : old.date, moment.time ?? old.time, heard.timeZone);
  const seconds = durationIn(heard.words);
  return seconds && startMs + seconds * 1000 * (/\b(?:forward|earlier|up)\b/.test(heard.words) ? -1 : 1);
}

export const changeEvent: Skill<'changeEvent'> = {
  intent: 'changeEvent',
  claims: ({ words }) =>
    !/\b(?:reservation|flight|payment|order|list|reminder|money|account|dollars|table)\b|\$/.test(words) &&
    (/^(?:reschedule|postpone) /.test(words) ||
      (/^(?:move|push|shift) /.test(words) && NEW_TIME.test(words) && !/\b(?:desk|stand|it)\b/.test(words)) ||
      (/^(?:cancel|delete|remove|move|push|call off) /.test(words) && EVENT_WORD.test(words))),
  cue: new RegExp(`${MOVING.source}|${REMOVING.source}`),
  async respond(heard) {
    const isMove = MOVING.test(heard.words);
    const [, subject = heard.words.replace(SHIFT, ''), target = ''] = (isMove && NEW_TIME.exec(heard.words)) || [];
    const [event, ...others] = await candidates(heard, subject);
    if (!event) return { reply: "I can't find that event on your calendar." };
    if (others.length) {
      return {
        reply: `Which one: ${sayChoices([event, ...others].map((one) => sayOccurrence(one, heard)))}?`,
        asks: 'which',
      };
    }
    const { eventId, title } = event;
    const occurrence = { eventId, title, occurrenceStart: event.start };
    if (!isMove)
      return { record: { ...occurrence, action: 'cancel' }, reply: `Cancel ${sayOccurrence(event, heard)}?` };
    if (event.allDay) return { reply: `${title} lasts all day. Move it in the calendar.` };
    const start = newStart(heard, event, target);
    if (!start) return { reply: 'To when?', asks: 'newTime' };
    const end = start + Date.parse(event.end) - event.startMs;
    return {
      record: { ...occurrence, action: 'move', start: toIso(start), end: toIso(end) },
      reply: `Move ${title} to ${sayInstant(toIso(start), heard).replace(/^on /, '')}?${await sayClashes(heard, start, end, eventId)}`,
    };
  },
};
