import { MAX_EXCEPTIONS, MAX_PLACE, MAX_REMINDER_MIN, type EventDetails, type EventFields } from '@/core/plan/event';
import { afterDelete, afterEdit } from '@/core/plan/event-edits';
import { instantOf } from '@/core/plan/occurrence';
import { nextDate } from '@/core/plan/recurrence';
import { DAY_MS, MINUTE_MS, shiftDate } from '@/core/time';
import { Unreadable, type Block } from './blocks';
import { alarmTimes, boundAfter, boundOf, durationMs, isCancelled, momentOf, ruleOf, seriesDateOf, shortened, wordsOf, type Moment } from './values';
import type { Zones } from './zones';

/** Holds extra dates for an event that has no rule. */
const ONCE = 'FREQ=DAILY;COUNT=1';

export type Warn = (why: string) => void;

function startOf(block: Block, zones: Zones): Moment {
  const property = block.first('DTSTART') ?? block.first('RECURRENCE-ID');
  if (!property) throw new Unreadable('It has no start.');
  const start = momentOf(property, zones);
  const isAllDay = [block.text('X-MICROSOFT-CDO-ALLDAYEVENT'), block.text('X-MICROSOFT-MSNCALENDAR-ALLDAYEVENT')];
  if (!start.time || !isAllDay.includes('TRUE')) return start;
  return { date: seriesDateOf(start, { allDay: true, zone: start.zone }), zone: zones.user, floats: true };
}

/** An event must have a length, so one without gets the least: a day or a minute. */
function endOf(block: Block, start: Moment, zones: Zones): string {
  const property = block.first('DTEND');
  const moment = property && momentOf(property, zones);
  let end = boundAfter(start, durationMs(block.text('DURATION')) ?? 0);
  if (moment && !start.time) end = seriesDateOf(moment, { allDay: true, zone: start.zone });
  else if (moment) end = boundOf({ time: '00:00', ...moment, zone: moment.floats ? start.zone : moment.zone });
  return end > boundOf(start) ? end : boundAfter(start, start.time ? MINUTE_MS : DAY_MS);
}

function detailsOf(block: Block, zones: Zones, seriesTitle?: string): EventDetails {
  const moment = startOf(block, zones);
  const [start, end] = [boundOf(moment), endOf(block, moment, zones)];
  const startMs = instantOf(start, zones.user);
  const offsets = alarmTimes(block, zones, startMs, instantOf(end, zones.user))
    .map((at) => Math.max(0, Math.round((startMs - at) / MINUTE_MS)))
    .filter((minutes) => minutes <= MAX_REMINDER_MIN);
  const place = shortened(block.text('LOCATION'), MAX_PLACE);
  return { ...wordsOf(block, seriesTitle), allDay: !moment.time, start, end, place, reminderMin: offsets[0] ?? null };
}

function listed(block: Block, name: string, zones: Zones, warn: Warn): { moment: Moment; period?: string }[] {
  return block.all(name).flatMap(({ params, value }) =>
    value.split(',').flatMap((entry) => {
      const [start = '', period] = entry.split('/');
      try {
        return start.trim() ? { moment: momentOf({ params, value: start }, zones), period } : [];
      } catch (error) {
        warn(`One of its ${name} dates was left out: ${(error as Error).message}`);
        return [];
      }
    }),
  );
}

/** One event with its changed dates. A change to "this and following" splits off a further series. */
export function readEvent(block: Block, overrides: Block[], zones: Zones, warn: Warn): EventFields[] {
  const start = startOf(block, zones);
  const details = detailsOf(block, zones);
  const series = { allDay: details.allDay, zone: start.zone };
  const changes = new Map<string, EventDetails | null>();
  let rrule = block.lines.has('RECURRENCE-ID') ? null : ruleOf(block, start);
  const isOnRule = (date: string): boolean => !!rrule && nextDate(rrule, start.date, shiftDate(date, -1)) === date;
  if (rrule && !nextDate(rrule, start.date, shiftDate(start.date, -1))) {
    warn('Its repeat falls on no date, so only its first date was kept.');
    rrule = null;
  }
  if (block.lines.has('EXRULE') || (block.lines.get('RRULE')?.length ?? 0) > 1) warn('Only its first repeat rule was kept.');

  const length = Date.parse(details.end) - Date.parse(details.start);
  for (const { moment, period } of listed(block, 'RDATE', zones, warn).slice(0, MAX_EXCEPTIONS + 1)) {
    const date = seriesDateOf(moment, series);
    const at = moment.time && start.time ? moment : { ...start, date };
    if (boundOf(at) === details.start && (!rrule || isOnRule(date))) continue;
    const periodEnd = period && at.time && !/P/i.test(period) && boundOf(momentOf({ params: {}, value: period }, zones));
    const end = periodEnd || boundAfter(at, (period && durationMs(period)) || length);
    if (changes.has(date) || date === start.date) warn(`A second time on ${date} was left out.`);
    else changes.set(date, { ...details, start: boundOf(at), end });
  }
  for (const { moment } of listed(block, 'EXDATE', zones, warn)) changes.set(seriesDateOf(moment, series), null);

  const onward: [string, EventDetails | null][] = [];
  for (const override of overrides) {
    try {
      const id = override.first('RECURRENCE-ID');
      if (!id) continue;
      const date = seriesDateOf(momentOf(id, zones), series);
      const change = isCancelled(override) ? null : detailsOf(override, zones, details.title);
      if (String(id.params.range).toUpperCase() === 'THISANDFUTURE') onward.push([date, change]);
      else changes.set(date, change);
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      warn(`One changed date was left as it was. ${error.message}`);
    }
  }

  const exceptions = [...changes].sort(([a], [b]) => a.localeCompare(b)).map(([date, change]) => ({ date, change }));
  const timeZone = details.allDay ? null : start.zone;
  const events: EventFields[] = [{ ...details, rrule: rrule ?? (changes.size ? ONCE : null), timeZone, exceptions, source: 'manual' }];
  for (const [date, change] of onward.sort(([a], [b]) => a.localeCompare(b))) {
    const last = events.pop();
    if (!last) break;
    const parts = change ? afterEdit(last, date, 'following', { ...change, rrule: last.rrule }, start.zone) : [afterDelete(last, date, 'following', start.zone)];
    events.push(...parts.flatMap((part) => part ?? []));
  }
  return events;
}
