import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import type { UnitSystem } from '@/core/units';

export function phoneZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

export function phoneLocale(): string {
  return getLocales()[0]?.languageTag ?? 'en-US';
}

/** Undefined leaves it to the locale. */
export function uses24HourClock(): boolean | undefined {
  return getCalendars()[0]?.uses24hourClock ?? undefined;
}

export function guessUnits(): UnitSystem {
  const [locale] = getLocales();
  const isUs = locale?.measurementSystem ? locale.measurementSystem === 'us' : locale?.regionCode === 'US';
  return isUs ? 'imperial' : 'metric';
}

export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** 0 is Sunday. */
export function firstDayOfWeek(): Weekday {
  const first: number = getCalendars()[0]?.firstWeekday ?? 2;
  // Phones count from Sunday as 1; a browser's Intl counts from Monday as 1.
  return (Platform.OS === 'web' && getCalendars()[0]?.firstWeekday ? first % 7 : first - 1) as Weekday;
}
