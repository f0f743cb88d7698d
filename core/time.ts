/** Plain dates (`YYYY-MM-DD`), clock times (`HH:mm`) and their instants in an IANA zone. */

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MAX_CACHED_ZONES = 1000;
const wallClocks = new Map<string, Intl.DateTimeFormat>();

// date-fns's zone package needs `longOffset`, which Hermes lacks, so offsets are read from the wall clock.
function wallClock(timeZone: string): Intl.DateTimeFormat {
  let format = wallClocks.get(timeZone);
  if (!format) {
    const field = 'numeric';
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: field,
      month: field,
      day: field,
      hour: field,
      minute: field,
      second: field,
    });
    if (wallClocks.size >= MAX_CACHED_ZONES) wallClocks.clear();
    wallClocks.set(timeZone, format);
  }
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    wallClock(name);
    return true;
  } catch {
    return false;
  }
}

/** Milliseconds that the zone is ahead of UTC at an instant. */
export function zoneOffset(instant: number, timeZone: string): number {
  const numbers = wallClock(timeZone).format(instant).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0, second = 0] = numbers.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(instant / 1000) * 1000;
}

export function toIso(instant: number): string {
  return new Date(instant).toISOString();
}

export function toLocal(instant: number | string, timeZone: string): { date: string; time: string } {
  const ms = new Date(instant).getTime();
  const wall = toIso(ms + zoneOffset(ms, timeZone));
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/** As in iCalendar, a repeated hour means its first pass and a skipped hour moves forward. */
export function toInstant(date: string, time: string, timeZone: string): number {
  const wall = Date.parse(`${date}T${time}Z`);
  const before = zoneOffset(wall - DAY_MS, timeZone);
  const after = zoneOffset(wall + DAY_MS, timeZone);
  if (before === after || zoneOffset(wall - before, timeZone) === before) return wall - before;
  return zoneOffset(wall - after, timeZone) === after ? wall - after : wall - before;
}

export function shiftDate(date: string, days: number): string {
  return toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}
