import { z } from 'zod';
import { clockTime, instant, integerBetween, weekdays } from '../models/fields';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';

export const HEALTH_REMINDER_ID = 'settings';

export const healthReminderModel = defineModel({
  resource: 'health-reminders',
  scope: 'own',
  fields: z.object({
    sitEvery: integerBetween(15, 120).default(45),
    waterEvery: integerBetween(30, 240).default(60),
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
