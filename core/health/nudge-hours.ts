import { shiftDate, toInstant, toLocal, weekdayOf } from '../time';

export interface Interval {
  start: number;
  end: number;
}

export interface ActiveHours {
  activeFrom: string;
  activeTo: string;
  workdays: number[];
}

/**
 * The working days that overlap a range. Hours that end at or before their start run into the next day, and belong
 * to the day on which they begin.
 */
export function activeWindows(hours: ActiveHours, from: number, to: number, timeZone: string): Interval[] {
  const { activeFrom, activeTo, workdays } = hours;
  const last = toLocal(to, timeZone).date;
  const windows: Interval[] = [];
  for (let date = shiftDate(toLocal(from, timeZone).date, -1); date <= last; date = shiftDate(date, 1)) {
    if (!workdays.includes(weekdayOf(date))) continue;
    const start = toInstant(date, activeFrom, timeZone);
    const end = toInstant(activeTo > activeFrom ? date : shiftDate(date, 1), activeTo, timeZone);
    if (end > from && start <= to) windows.push({ start, end });
  }
  return windows;
}
