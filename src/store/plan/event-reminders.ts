import type { ReminderSource } from '../../reminders/source';

export const eventReminders: ReminderSource[] = [];
