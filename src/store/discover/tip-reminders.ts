import type { ReminderSource } from '../../reminders/source';

export const tipReminders: ReminderSource[] = [];
