import { HOUR_MS, toInstant, toLocal, weekdayOf, zoneOffset } from '@/core/time';
import { withDigits } from '../voice/knowledge/digits';
import type { Turn } from '../voice/skill';
import { spokenPlace } from './spoken-place';
import { counted, spokenClock, WEEKDAYS } from './wording';

interface Zone {
  name: string;
  timeZone: string;
}

const UNIVERSAL: Zone = { name: 'UTC', timeZone: 'UTC' };
const CLOCK_TIME = /\b(1[0-2]|0?[1-9])(?:[: ]([0-5]\d))? ?([ap])\.?m\b/;

async function zoneIn(words: string): Promise<Zone | undefined> {
  return (await spokenPlace(words)).city ?? (/\b(utc|gmt)\b/.test(words) ? UNIVERSAL : undefined);
}

function gap(place: Zone, other: Zone, now: number): string {
  const hours = (zoneOffset(now, place.timeZone) - zoneOffset(now, other.timeZone)) / HOUR_MS;
  if (!hours) return `on the same time as ${other.name}`;
  return `${counted(Math.abs(hours), 'hour')} ${hours > 0 ? 'ahead of' : 'behind'} ${other.name}`;
}

/** Says both places, since "3 PM in Tokyo" can be meant either way round. */
function convert(time: string, from: Zone, to: Zone, now: number): string {
  const { date } = toLocal(now, from.timeZone);
  const there = toLocal(toInstant(date, time, from.timeZone), to.timeZone);
  const day = there.date === date ? '' : there.date > date ? ' the next day' : ' the day before';
  const at = ({ name }: Zone): string => (name === 'you' ? 'here' : `in ${name}`);
  return `${spokenClock(time)} ${at(from)} is ${spokenClock(there.time)}${day} ${at(to)}.`;
}

function clockTimeIn(said: string): string | undefined {
  const [, hour, minute = '00', half] = CLOCK_TIME.exec(withDigits(said)) ?? [];
  return hour && `${String((Number(hour) % 12) + (half === 'p' ? 12 : 0)).padStart(2, '0')}:${minute}`;
}

export async function answerWorldClock({ request }: Turn): Promise<string> {
  const said = request.transcript.toLowerCase();
  const now = Date.parse(request.now);
  const home: Zone = { name: 'you', timeZone: request.timeZone };
  const here = toLocal(now, home.timeZone);

  const pair = /\bbetween (.+) and (.+)/.exec(said)?.slice(1) ?? [];
  const [first, second] = await Promise.all(pair.map((name) => zoneIn(`in ${name}`)));
  if (first && second) return `${second.name} is ${gap(second, first, now)}.`;

  const place = first ?? second ?? (await zoneIn(said));
  if (!place) {
    const { unknown } = await spokenPlace(said);
    return unknown ? `I don't know a place called ${unknown}.` : `It's ${spokenClock(here.time)} here.`;
  }
  const time = clockTimeIn(said);
  if (time) return `${convert(time, home, place, now)} ${convert(time, place, home, now)}`;
  const there = toLocal(now, place.timeZone);
  const day = there.date === here.date ? '' : ` on ${WEEKDAYS[weekdayOf(there.date)]}`;
  return `It's ${spokenClock(there.time)}${day} in ${place.name}, ${gap(place, home, now)}.`;
}
