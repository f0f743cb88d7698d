import { HOUR_MS, toLocal, weekdayOf, zoneOffset } from '@/core/time';
import type { Turn } from '../voice/skill';
import { spokenPlace } from './spoken-place';
import { counted, spokenClock, WEEKDAYS } from './wording';

const UNIVERSAL = { name: 'UTC', timeZone: 'UTC' };

export async function answerWorldClock({ request }: Turn): Promise<string> {
  const now = Date.parse(request.now);
  const here = toLocal(now, request.timeZone);
  const { city, unknown } = await spokenPlace(request.transcript);
  const place = city ?? (/\b(utc|gmt)\b/i.test(request.transcript) ? UNIVERSAL : undefined);
  if (!place) return unknown ? `I don't know a place called ${unknown}.` : `It's ${spokenClock(here.time)}.`;
  const there = toLocal(now, place.timeZone);
  const day = there.date === here.date ? '' : ` on ${WEEKDAYS[weekdayOf(there.date)]}`;
  const hours = (zoneOffset(now, place.timeZone) - zoneOffset(now, request.timeZone)) / HOUR_MS;
  const gap = hours
    ? `${counted(Math.abs(hours), 'hour')} ${hours > 0 ? 'ahead of' : 'behind'} you`
    : 'the same as here';
  return `It's ${spokenClock(there.time)}${day} in ${place.name}, ${gap}.`;
}
