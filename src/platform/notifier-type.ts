import type { ReminderAction, ReminderKind } from '../reminders/source';

/** A time on the phone's clock, every day or on one weekday (0 is Sunday). */
export interface Repeat {
  time: string;
  day?: number;
  /** Android fixes the next firing as an instant, so a repeat made in another zone must be made again. */
  timeZone: string;
}

export interface Subject {
  kind: ReminderKind | 'refill';
  /** The reminder's id. One that repeats on several weekdays has a notification for each. */
  reminderId: string;
  ref: string;
  /** For a snoozed reminder, when it first rang. */
  firstAt?: number;
}

export interface Notice {
  id: string;
  at: number | Repeat;
  title: string;
  body: string;
  subject: Subject;
}

export interface Answer {
  notice: Notice;
  action: ReminderAction;
}

export type Permission = 'granted' | 'unasked' | 'denied';

export interface Notifier {
  /** Replaces any notification with the same id. */
  schedule(id: string, at: Notice['at'], title: string, body: string, subject: Subject): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels everything, and takes away what was delivered. */
  clear(): Promise<void>;
  pending(): Promise<Notice[]>;
  /** For a notification that fires while the app runs. Returns how to stop. */
  onReceive(handler: (notice: Notice) => void): () => void;
  /** For a tap or a button, including the one that launched the app. Returns how to stop. */
  onAnswer(handler: (answer: Answer) => void): () => void;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** False where nothing fires once the app is closed. */
  outlivesApp: boolean;
  /** Only where exact timing is a permission of its own. */
  openExactAlarmSettings?(): Promise<void>;
}
