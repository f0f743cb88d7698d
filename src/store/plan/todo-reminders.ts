import type { ReminderSource } from '../../reminders/source';

export const todoReminders: ReminderSource[] = [];
