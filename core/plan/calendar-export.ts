import { DAY_MS, MINUTE_MS, toInstant, toIso, toLocal, weekdayOf, zoneOffset } from '../time';
import { OWN_UID_SUFFIX, REPEAT_FROM_PROPERTY } from './calendar-file';
import { isPlainDate, type CalendarEvent, type EventDetails } from './event';
import { spanOn, withUntilAsDate } from './occurrence';
import { monthlyChoices, weekOfMonth } from './recurrence-pattern';
import { dateOfStamp, ruleParts, ruleText, stampOf, WEEKDAY_CODES } from './recurrence-rule';
import type { Todo } from './todo';

const MAX_LINE_BYTES = 75;
const PRIORITY_NUMBERS = { high: 1, med: 5, low: 9 };
const STATUS_NAMES = { open: 'NEEDS-ACTION', doing: 'IN-PROCESS', done: 'COMPLETED' };

function fold(line: string): string {
  let [folded, bytes] = ['', 0];
  for (const character of line) {
    const code = character.codePointAt(0) ?? 0;
    const size = 1 + [0x7f, 0x7ff, 0xffff].filter((limit) => code > limit).length;
    if (bytes + size > MAX_LINE_BYTES) [folded, bytes] = [`${folded}\r\n `, 1];
    folded += character;
    bytes += size;
  }
  return folded;
}

const block = (name: string, lines: string[]): string[] => [`BEGIN:${name}`, ...lines, `END:${name}`];

function textLine(name: string, value: string): string[] {
  return value ? [`${name}:${value.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n')}`] : [];
}

const wallStamp = (ms: number, offset: number): string => stampOf(toIso(ms + offset)).slice(0, -1);

function momentLine(name: string, value: string, zone = 'UTC'): string {
  if (isPlainDate(value)) return `${name};VALUE=DATE:${stampOf(value)}`;
  const ms = Date.parse(value);
  return zone === 'UTC' ? `${name}:${stampOf(value)}` : `${name};TZID=${zone}:${wallStamp(ms, zoneOffset(ms, zone))}`;
}

/** The standard wants `UNTIL` in UTC when the start has a time. */
function ruleLine(rule: string, start: string, zone: string): string {
  const parts = ruleParts(withUntilAsDate(rule, start, zone));
  if (parts.UNTIL && !isPlainDate(start))
    parts.UNTIL = stampOf(toIso(toInstant(dateOfStamp(parts.UNTIL), '23:59:59', zone)));
  return `RRULE:${ruleText(parts)}`;
}

const alarm = (trigger: string): string[] => block('VALARM', ['ACTION:DISPLAY', 'DESCRIPTION:Reminder', trigger]);

function identity({ id, updatedAt }: { id: string; updatedAt: string }): string[] {
  return [`UID:${id}${OWN_UID_SUFFIX}`, `DTSTAMP:${stampOf(updatedAt)}`];
}

function eventBlock(head: string[], details: EventDetails, zone?: string): string[] {
  return block('VEVENT', [
    ...head,
    momentLine('DTSTART', details.start, zone),
    momentLine('DTEND', details.end, zone),
    ...textLine('SUMMARY', details.title),
    ...textLine('LOCATION', details.place),
    ...textLine('DESCRIPTION', details.notes),
    ...(details.reminderMin === null ? [] : alarm(`TRIGGER:-PT${details.reminderMin}M`)),
  ]);
}

function eventLines(event: CalendarEvent, viewerZone: string): string[] {
  if (!event.rrule) return eventBlock(identity(event), event);
  const zone = event.timeZone ?? viewerZone;
  const original = (name: string, date: string): string => momentLine(name, spanOn(event, zone)(date).start, zone);
  const cancelled = event.exceptions.flatMap(({ date, change }) => (change ? [] : original('EXDATE', date)));
  return [
    ...eventBlock([...identity(event), ruleLine(event.rrule, event.start, zone), ...cancelled], event, zone),
    ...event.exceptions.flatMap(({ date, change }) =>
      change ? eventBlock([...identity(event), original('RECURRENCE-ID', date)], change) : [],
    ),
  ];
}

function todoLines(todo: Todo, zone: string): string[] {
  const due = todo.dueAt ?? todo.dueOn;
  return block('VTODO', [
    ...identity(todo),
    ...textLine('SUMMARY', todo.title),
    ...textLine('DESCRIPTION', todo.notes),
    ...(due ? [momentLine('DUE', due)] : []),
    ...(due && todo.rrule ? [momentLine('DTSTART', due)] : []),
    ...(todo.rrule ? [ruleLine(todo.rrule, due ?? todo.updatedAt.slice(0, 10), zone)] : []),
    ...(todo.repeatFrom === 'completion' ? [`${REPEAT_FROM_PROPERTY}:COMPLETION`] : []),
    ...(todo.completedAt ? [momentLine('COMPLETED', todo.completedAt)] : []),
    `PRIORITY:${PRIORITY_NUMBERS[todo.priority]}`,
    `STATUS:${STATUS_NAMES[todo.status]}`,
    `PERCENT-COMPLETE:${todo.progress}`,
    ...(todo.reminderAt ? alarm(`TRIGGER;VALUE=DATE-TIME:${stampOf(todo.reminderAt)}`) : []),
  ]);
}

function offsetText(offset: number): string {
  return `${offset < 0 ? '-' : '+'}${stampOf(toIso(Math.abs(offset)).slice(11, 16))}`;
}

/** Describes a zone by this year's clock changes, for readers such as Outlook that do not know it by name. */
function zoneLines(zone: string, now: number): string[] {
  const observance = (from: number, to: number, lines: string[]): string[] =>
    block(to > from ? 'DAYLIGHT' : 'STANDARD', [
      ...lines,
      `TZOFFSETFROM:${offsetText(from)}`,
      `TZOFFSETTO:${offsetText(to)}`,
    ]);
  const yearStart = Date.parse(toIso(now).slice(0, 4));
  const lines: string[] = [];
  for (let day = yearStart; day < yearStart + 365 * DAY_MS; day += DAY_MS) {
    const [from, to] = [zoneOffset(day, zone), zoneOffset(day + DAY_MS, zone)];
    if (from === to) continue;
    let change = day;
    while (zoneOffset(change, zone) === from) change += 15 * MINUTE_MS;
    const { date, time } = toLocal(change + from, 'UTC');
    const position = monthlyChoices(date).includes('lastWeekday') ? -1 : weekOfMonth(date);
    const rule = `FREQ=YEARLY;BYMONTH=${Number(date.slice(5, 7))};BYDAY=${position}${WEEKDAY_CODES[weekdayOf(date)]}`;
    lines.push(...observance(from, to, [`DTSTART:19700101T${stampOf(time)}00`, `RRULE:${rule}`]));
  }
  const fixed = zoneOffset(now, zone);
  return block('VTIMEZONE', [
    `TZID:${zone}`,
    ...(lines.length ? lines : observance(fixed, fixed, ['DTSTART:19700101T000000'])),
  ]);
}

export function calendarText(events: CalendarEvent[], todos: Todo[], viewerZone: string, now: number): string {
  const zones = new Set(
    events.flatMap(({ rrule, allDay, timeZone }) => (rrule && !allDay ? (timeZone ?? viewerZone) : [])),
  );
  zones.delete('UTC');
  const lines = block('VCALENDAR', [
    'VERSION:2.0',
    'PRODID:-//Smart Office//Calendar//EN',
    ...[...zones].flatMap((zone) => zoneLines(zone, now)),
    ...events.flatMap((event) => eventLines(event, viewerZone)),
    ...todos.flatMap((todo) => todoLines(todo, viewerZone)),
  ]);
  return `${lines.map(fold).join('\r\n')}\r\n`;
}
