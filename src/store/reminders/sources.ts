import type { ReminderSource } from '../../reminders/source';
import { tipReminders } from '../discover/tip-reminders';
import { nudgeReminders } from '../health/nudges';
import { eventReminders } from '../plan/event-reminders';
import { todoReminders } from '../plan/todo-reminders';
import { toolReminders } from '../tools/reminders';

export function reminderSources(): ReminderSource[] {
  return [...toolReminders, ...eventReminders, ...todoReminders, ...nudgeReminders, ...tipReminders];
}
