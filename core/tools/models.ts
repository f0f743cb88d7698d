import { z } from 'zod';
import {
  clockTime,
  instant,
  latitude,
  longitude,
  optionalText,
  plainDate,
  text,
  timeZone,
  weekdays,
} from '../models/fields';
import { defineModel, type RecordOf } from '../models/model';

export const alarmModel = defineModel({
  resource: 'alarms',
  scope: 'own',
  fields: z.object({
    time: clockTime,
    repeatDays: weekdays.default([]),
    /** The day on which an alarm without repeat days rings. */
    date: plainDate.nullable().default(null),
    label: optionalText(100).default(''),
    enabled: z.boolean().default(true),
  }),
  lookup: (alarm) => ({ from: alarm.time }),
});

export const commuteReminderModel = defineModel({
  resource: 'commute-reminders',
  scope: 'own',
  fields: z.object({
    label: text(100),
    leaveBy: clockTime,
    days: weekdays.default([1, 2, 3, 4, 5]),
    lat: latitude,
    lon: longitude,
  }),
  lookup: (commute) => ({ from: commute.leaveBy }),
});

export const stockSymbol = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9.:-]{0,19}$/, 'Enter a ticker symbol such as AAPL.');

export const watchSymbolModel = defineModel({
  resource: 'watch-symbols',
  scope: 'own',
  fields: z.object({
    symbol: stockSymbol,
    lastPrice: z.number().positive().nullable().default(null),
    changePct: z.number().nullable().default(null),
    fetchedAt: instant.nullable().default(null),
  }),
  naturalId: ({ symbol }) => symbol,
  lookup: ({ symbol }) => ({ from: symbol }),
});

export const clockZoneModel = defineModel({
  resource: 'clock-zones',
  scope: 'own',
  fields: z.object({ tz: timeZone, city: optionalText(100).optional() }),
  naturalId: ({ tz }) => tz.replaceAll('/', '~'),
  lookup: ({ tz }) => ({ from: tz }),
});

export type Alarm = RecordOf<typeof alarmModel>;
export type CommuteReminder = RecordOf<typeof commuteReminderModel>;
export type WatchSymbol = RecordOf<typeof watchSymbolModel>;
export type ClockZone = RecordOf<typeof clockZoneModel>;
