import { setTimeout as sleep } from 'node:timers/promises';
import { weekdayOf } from '@/core/time';
import { skyOf, wholeDegrees, type Forecast, type ForecastDay } from '@/core/tools/weather';
import type { UnitSystem } from '@/core/units';
import { withDigits } from '../voice/knowledge/digits';
import type { Turn } from '../voice/skill';
import { spokenPlace } from './spoken-place';
import { sayRefusal, WEEKDAYS } from './wording';

const BRIEFING_WAIT_MS = 2000;
const WORTH_MENTIONING_PCT = 30;

function skyWords(code: number | null): string | undefined {
  return skyOf(code)?.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
}

function describeDay(day: ForecastDay, units: UnitSystem, askedAboutRain: boolean): string {
  const { code, high, low, rainChance } = day;
  const parts = [
    skyWords(code),
    high !== null && `a high of ${wholeDegrees(high, units)}`,
    low !== null && `a low of ${wholeDegrees(low, units)}`,
    rainChance !== null &&
      (askedAboutRain || rainChance >= WORTH_MENTIONING_PCT) &&
      `${rainChance} percent chance of ${skyOf(code)?.startsWith('snow') ? 'snow' : 'rain'}`,
  ];
  return parts.filter(Boolean).join(', ') || 'no forecast';
}

/** Indexes into the forecast. Empty when the day is beyond it. */
function daysAsked(said: string, days: ForecastDay[]): number[] {
  const all = days.map((_, index) => index);
  const on = (...weekdays: number[]): number[] =>
    days.flatMap((day, index) => (weekdays.includes(weekdayOf(day.date)) ? [index] : []));
  if (/\b(yesterday|last (week|night)|next (month|year))\b/.test(said)) return [];
  if (/day after tomorrow/.test(said)) return all.slice(2, 3);
  if (/tomorrow/.test(said)) return all.slice(1, 2);
  const ahead = /\bin (\d+) days?\b/.exec(withDigits(said))?.[1];
  if (ahead) return all.filter((index) => index === Number(ahead));
  if (/weekend/.test(said)) return on(6, 0);
  const weekday = WEEKDAYS.findIndex((name) => said.includes(name.toLowerCase()));
  if (weekday >= 0) return on(weekday);
  return /\b(week|days)\b/.test(said) ? all : [0];
}

function describe(forecast: Forecast, said: string, units: UnitSystem, name?: string): string {
  const { current, days, sample } = forecast;
  const asked = daysAsked(said, days);
  if (!asked.length) return 'I only have the forecast for the next seven days.';
  const aboutRain = /\b(rain|umbrella|snow|wet|shower)/.test(said);
  const where = name ? ` in ${name}` : '';
  const tellsNow = asked.join() === '0' && current.temperature !== null;
  const sentences = days.flatMap((day, index) => {
    if (!asked.includes(index)) return [];
    const when = ['Today', 'Tomorrow'][index] ?? WEEKDAYS[weekdayOf(day.date)];
    return `${when}${index === asked[0] && !tellsNow ? where : ''}: ${describeDay(day, units, aboutRain)}.`;
  });
  if (tellsNow) sentences.unshift(`It's ${wholeDegrees(current.temperature ?? 0, units)} degrees${where}.`);
  if (sample) sentences.push('This is sample weather.');
  return sentences.join(' ');
}

export async function answerWeather({ request, user, services }: Turn): Promise<string> {
  const said = request.transcript.toLowerCase();
  const { city, unknown } = await spokenPlace(said);
  if (unknown) return `I don't know a place called ${unknown}.`;
  const place = city ?? request.location;
  if (!place) return 'I need a place for that. Ask for the weather in a city, or choose yours in Tools, under Weather.';
  const units = /fahrenheit/.test(said) ? 'imperial' : /celsius/.test(said) ? 'metric' : user.units;
  return services.weather(place).then((forecast) => describe(forecast, said, units, place.name), sayRefusal);
}

/** For the day's briefing: empty when there is no place, or no forecast in good time. */
export async function weatherBriefing({ request, user, services }: Turn): Promise<string> {
  const { location, transcript } = request;
  if (!location) return '';
  const forecast = await Promise.race([
    services.weather(location).catch(() => undefined),
    sleep(BRIEFING_WAIT_MS, undefined, { ref: false }),
  ]);
  const said = transcript.toLowerCase();
  if (!forecast || daysAsked(said, forecast.days).length !== 1) return '';
  return describe(forecast, said, user.units, location.name);
}
