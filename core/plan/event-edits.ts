import { DAY_MS, shiftDate, toInstant, toIso, toLocal } from '../time';
import { dateIn, type EventDetails, type EventException, type EventFields } from './event';
import { detailsOf, detailsOn, spanOn, type Series } from './occurrence';
import { datesBetween } from './recurrence';
import { followDate } from './recurrence-pattern';
import { ruleParts, ruleText, stampOf } from './recurrence-rule';

export type EditScope = 'one' | 'following' | 'all';

/** An occurrence as the form left it. Its rule is written for its own date. */
export type Edited = EventDetails & { rrule: string | null };

function withException(event: EventFields, exception: EventException): EventFields {
  const others = event.exceptions.filter(({ date }) => date !== exception.date);
  return { ...event, exceptions: [...others, exception].sort((a, b) => a.date.localeCompare(b.date)) };
}

/** The part of a series before a date (null if there is none) and the part from it on. */
function split(event: Series, date: string, zone: string): [Series | null, Series] {
  const parts = ruleParts(event.rrule);
  const dayBefore = shiftDate(date, -1);
  const anchor = dateIn(event.start, event.timeZone ?? zone);
  const passed = datesBetween(event.rrule, anchor, anchor, dayBefore, parts.COUNT ? Infinity : 1).length;
  const head = {
    ...event,
    rrule: ruleText({ ...parts, COUNT: undefined, UNTIL: stampOf(dayBefore) }),
    exceptions: event.exceptions.filter((exception) => exception.date < date),
  };
  const tail = {
    ...event,
    ...spanOn(event, zone)(date),
    rrule: ruleText({ ...parts, COUNT: parts.COUNT && String(Math.max(1, Number(parts.COUNT) - passed)) }),
    exceptions: event.exceptions.filter((exception) => exception.date >= date),
  };
  return [passed ? head : null, tail];
}

/** Carries to the whole series what was changed on one of its dates. */
function applyToSeries(event: Series, date: string, edited: Edited, viewerZone: string): EventFields {
  const zone = event.timeZone ?? viewerZone;
  const shown = detailsOn(event, date, viewerZone);
  if (!edited.rrule) return { ...event, ...edited, exceptions: [] };

  const changed = <Name extends keyof EventDetails>(name: Name): Partial<EventDetails> =>
    edited[name] === shown[name] ? {} : { [name]: edited[name] };
  const words = { ...changed('title'), ...changed('place'), ...changed('notes'), ...changed('reminderMin') };
  const [anchor, shownDate, editedDate] = [event, shown, edited].map(({ start }) => dateIn(start, zone)) as [
    string,
    string,
    string,
  ];
  const days = (Date.parse(editedDate) - Date.parse(shownDate)) / DAY_MS;
  const newAnchor = shiftDate(anchor, days);
  const length = Date.parse(edited.end) - Date.parse(edited.start);
  let span: Partial<EventDetails> = {};
  if (edited.start !== shown.start || edited.end !== shown.end) {
    const start = edited.allDay ? Date.parse(newAnchor) : toInstant(newAnchor, toLocal(edited.start, zone).time, zone);
    const write = (ms: number): string => toIso(ms).slice(0, edited.allDay ? 10 : undefined);
    span = { allDay: edited.allDay, start: write(start), end: write(start + length) };
  }
  const namesItsDays = edited.rrule.includes(';BY');
  const rrule = namesItsDays || !days ? edited.rrule : followDate(edited.rrule, editedDate, newAnchor);
  // A changed date moves with the series, unless the series still falls on it.
  const followed = (on: string): string => (!days || datesBetween(rrule, newAnchor, on, on).length ? on : shiftDate(on, days));
  const exceptions = event.exceptions.map(({ date: on, change }) => ({
    date: followed(on),
    change: change && (on === date ? detailsOf(edited) : { ...change, ...words }),
  }));
  return { ...event, ...words, ...span, rrule, exceptions, timeZone: zone };
}

/** What the event becomes, then any new series split from it. */
export function afterEdit(
  event: EventFields,
  date: string | null,
  scope: EditScope,
  edited: Edited,
  zone: string,
): [EventFields, EventFields?] {
  const { rrule } = event;
  if (!rrule) return [{ ...event, ...edited, timeZone: edited.rrule ? zone : event.timeZone }];
  const on = date ?? dateIn(event.start, event.timeZone ?? zone);
  if (scope === 'one') return [withException(event, { date: on, change: detailsOf(edited) })];
  const [head, tail] = split({ ...event, rrule }, on, zone);
  if (scope === 'all' || !head) return [applyToSeries({ ...event, rrule }, on, edited, zone)];
  // The form shows the whole series' count, of which the earlier part has used some.
  const parts = edited.rrule ? ruleParts(edited.rrule) : undefined;
  const keepsCount = parts?.COUNT && parts.COUNT === ruleParts(rrule).COUNT;
  const rest = keepsCount ? ruleText({ ...parts, COUNT: ruleParts(tail.rrule).COUNT }) : edited.rrule;
  return [head, applyToSeries(tail, on, { ...edited, rrule: rest }, zone)];
}

/** Null when nothing of the event is left. */
export function afterDelete(event: EventFields, date: string | null, scope: EditScope, zone: string): EventFields | null {
  const { rrule } = event;
  if (!rrule || !date || scope === 'all') return null;
  return scope === 'one' ? withException(event, { date, change: null }) : split({ ...event, rrule }, date, zone)[0];
}
