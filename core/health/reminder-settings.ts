import { z } from 'zod';
import { clockTime, instant, integerBetween, weekdays } from '../models/fields';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';

export const HEALTH_REMINDER_ID = 'settings';
export const SIT_EVERY = { min: 15, max: 120 };
export const WATER_EVERY = { min: 30, max: 240 };

export const healthReminderModel = defineModel({
  resource: 'health-reminders',
  scope: 'own',
  fields: z.object({
    sitEvery: integerBetween(SIT_EVERY.min, SIT_EVERY.max).default(45),
    waterEvery: integerBetween(WATER_EVERY.min, WATER_EVERY.max).default(60),
    activeFrom: clockTime.default('09:00'),
    activeTo: clockTime.default('18:00'),
    sitOn: z.boolean().default(false),
    waterOn: z.boolean().default(false),
    workdays: weekdays.default([1, 2, 3, 4, 5]),
    pausedUntil: instant.nullable().default(null),
    /** A nudge that falls in a timed event waits for its end. */
    holdInEvents: z.boolean().default(true),
  }),
  naturalId: () => HEALTH_REMINDER_ID,
});

export type HealthReminder = RecordOf<typeof healthReminderModel>;
export type HealthReminderDraft = DraftOf<typeof healthReminderModel>;
export type NudgeSettings = Omit<HealthReminder, 'id' | 'userId' | 'updatedAt'>;
