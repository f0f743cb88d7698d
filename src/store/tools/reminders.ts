import type { ReminderSource } from '../../reminders/source';

export const toolReminders: ReminderSource[] = [];
