import ICAL from 'ical.js';
import { z } from 'zod';
import { MAX_NOTES, MAX_TITLE } from '@/core/plan/event';
import { withUntilAsDate } from '@/core/plan/occurrence';
import { recurrenceRule } from '@/core/plan/recurrence';
import { ruleParts, ruleText, stampOf } from '@/core/plan/recurrence-rule';
import { DAY_MS, HOUR_MS, shiftDate, toInstant, toIso, toLocal } from '@/core/time';
import { Unreadable, type Block, type Property } from './blocks';
import type { Zones } from './zones';

/** A date, or a time on a zone's clock. */
export interface Moment {
  date: string;
  /** `HH:mm:ss`, absent from a plain date. */
  time?: string;
  zone: string;
  /** Written without a zone. */
  floats: boolean;
}

const UNTITLED = 'Untitled';
const STAMP = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z)?$/i;
const realDate = z.iso.date();

export function momentOf({ params, value }: Property, zones: Zones): Moment {
  const [, year, month, day, hour, minute, second = '00', utc] = STAMP.exec(value.trim()) ?? [];
  const date = `${year}-${month}-${day}`;
  if (!realDate.safeParse(date).success || Number(hour) > 24 || Number(minute) > 59)
    throw new Unreadable(`“${shortened(value, 40)}” is not a date.`);
  if (!hour) return { date, zone: zones.user, floats: true };
  const time = `${hour}:${minute}:${second > '59' ? '59' : second}`;
  if (utc) return { date, time, zone: 'UTC', floats: false };
  const zone = params.tzid ? zones.resolve(String(params.tzid), Number(year)) : zones.user;
  return { date, time, zone, floats: !params.tzid };
}

export function msOf({ date, time = '00:00', zone }: Moment): number {
  return toInstant(date, time, zone);
}

/** A plain date or an instant, as records hold them. */
export function boundOf(moment: Moment): string {
  return moment.time ? toIso(msOf(moment)) : moment.date;
}

/** The date that a moment names in a series. Exchange names an all-day date by some zone's midnight. */
export function seriesDateOf(moment: Moment, series: { allDay: boolean; zone: string }): string {
  if (!moment.time || moment.floats) return moment.date;
  if (!series.allDay) return toLocal(msOf(moment), series.zone).date;
  return moment.zone === 'UTC' ? toIso(msOf(moment) + 12 * HOUR_MS - 1).slice(0, 10) : moment.date;
}

export function durationMs(value: string): number | undefined {
  try {
    const ms = ICAL.Duration.fromString(value.trim().toUpperCase()).toSeconds() * 1000;
    return Math.abs(ms) < 365_000 * DAY_MS ? ms : undefined;
  } catch {
    return undefined;
  }
}

/** Whole days step by the calendar, so that they keep the time of day when clocks change. */
export function boundAfter(start: Moment, ms: number): string {
  const days = Math.floor(ms / DAY_MS);
  const moved = { ...start, date: shiftDate(start.date, days) };
  return start.time ? toIso(msOf(moved) + ms - days * DAY_MS) : moved.date;
}

/** The item's rule in the app's own form. */
export function ruleOf(block: Block, start: Moment | undefined): string | null {
  const written = block.text('RRULE').replace(/\s/g, '').toUpperCase();
  if (!written) return null;
  const parts = ruleParts(written);
  const timesOfDay = [parts.BYHOUR, parts.BYMINUTE, parts.BYSECOND].join('');
  if (parts.FREQ === 'HOURLY' && Number(parts.INTERVAL) % 24 === 0)
    Object.assign(parts, { FREQ: 'DAILY', INTERVAL: String(Number(parts.INTERVAL) / 24) });
  if (timesOfDay.includes(',')) throw new Unreadable('A repeat cannot come more than once a day.');
  if (parts.RSCALE && parts.RSCALE !== 'GREGORIAN') throw new Unreadable('It repeats by another calendar.');
  if (Number(parts.INTERVAL) <= 1) delete parts.INTERVAL;
  if (Number(parts.COUNT) <= 0) delete parts.COUNT;
  parts.UNTIL = parts.UNTIL && stampOf(parts.UNTIL).replace(/^(\d{8})Z$/, '$1');
  if (parts.UNTIL && parts.UNTIL >= '3') delete parts.UNTIL;
  const { data: rule, error } = recurrenceRule.safeParse(ruleText(parts));
  if (!rule) throw new Unreadable(error?.issues[0]?.message);
  if (start?.time) return withUntilAsDate(rule, boundOf(start), start.zone);
  if (!parts.UNTIL?.endsWith('Z')) return ruleText({ ...parts, UNTIL: parts.UNTIL?.slice(0, 8) });
  // An all-day series ends at some zone's midnight, or a second before the next one.
  const until = Date.parse(parts.UNTIL.replace(/(....)(..)(..T..)(..)/, '$1-$2-$3:$4:'));
  const shift = parts.UNTIL.endsWith('59Z') ? -12 * HOUR_MS : 12 * HOUR_MS - 1;
  return ruleText({ ...parts, UNTIL: stampOf(toIso(until + shift).slice(0, 10)) });
}

export function shortened(text: string, max: number): string {
  return text.length <= max ? text : `${text.slice(0, max - 1).replace(/[\ud800-\udbff]$/, '').trimEnd()}…`;
}

/** A title that is too long is kept whole at the top of the notes. */
export function wordsOf(block: Block, fallbackTitle = UNTITLED): { title: string; notes: string } {
  const full = block.text('SUMMARY') || fallbackTitle;
  const notes = [full.length > MAX_TITLE && full, block.text('DESCRIPTION')].filter(Boolean).join('\n\n');
  return { title: shortened(full, MAX_TITLE), notes: shortened(notes, MAX_NOTES) };
}

/** When each alarm rings. `start` and `end` are what its offset counts from. */
export function alarmTimes(block: Block, zones: Zones, start: number | undefined, end: number | undefined): number[] {
  return block.children.flatMap((alarm) => {
    try {
      const trigger = alarm.first('TRIGGER');
      // Apple writes a placeholder alarm that does nothing.
      if (!trigger || alarm.text('ACTION').toUpperCase() === 'NONE') return [];
      if (!/P/i.test(trigger.value)) return msOf(momentOf(trigger, zones));
      const base = String(trigger.params.related).toUpperCase() === 'END' ? (end ?? start) : (start ?? end);
      const offset = durationMs(trigger.value);
      return base === undefined || offset === undefined ? [] : base + offset;
    } catch {
      return [];
    }
  });
}

export const isCancelled = (block: Block): boolean => block.text('STATUS').toUpperCase() === 'CANCELLED';
