import type { Topic } from '../store/changes';

export type ReminderKind = 'alarm' | 'timer' | 'event' | 'todo' | 'commute' | 'tip' | 'sitting' | 'water';

/** The default action is a tap on the notification itself. */
export type ReminderAction = 'open' | 'done' | 'snooze' | 'stood' | 'drank';

export interface Reminder {
  /** The same on every run for the same reminder. */
  id: string;
  kind: ReminderKind;
  title: string;
  body: string;
  /** An instant, or a time on the phone's clock on these weekdays (0 is Sunday). */
  when: { at: number } | { time: string; days: number[] };
  /** Handed back with the user's answer: usually the record's id. */
  ref: string;
}

/** One feature's reminders. The planner decides which are pending, and handles Snooze itself. */
export interface ReminderSource {
  kinds: ReminderKind[];
  /** A change to any of these plans again. */
  topics: Topic[];
  /** Every repeating reminder, and the one-off ones in the range. */
  between(from: number, to: number, timeZone: string): Promise<Reminder[]>;
  /** Must be harmless when repeated. */
  respond(action: Exclude<ReminderAction, 'snooze'>, ref: string, kind: ReminderKind): Promise<void> | void;
}
