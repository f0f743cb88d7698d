import { create } from 'zustand';
import { writeValue } from '../../db/local-values';
import { t } from '../../i18n';
import { notifier } from '../../platform/notifier';
import type { Permission } from '../../platform/notifier-type';
import type { Planned, Rung } from '../../reminders/firings';
import { SNOOZE_MS, type Scheduler } from '../../reminders/scheduler';
import type { ReminderAction } from '../../reminders/source';
import { formatTime } from '../../utils/format';
import { records } from '../account/current';
import { showToast } from '../feedback';

export const EXACT_HINT_SEEN = 'exact-alarm-hint-seen';

interface Reminders {
  unanswered: Rung[];
  anySet: boolean;
  complete: boolean;
  permission?: Permission;
  /** The library cannot tell whether exact alarms are allowed, so the hint shows until it is followed. */
  showExactHint: boolean;
  /** Set while an account is open. */
  running?: { scheduler: Scheduler; replan(): Promise<void> };
}

export const useReminders = create<Reminders>(() => ({
  unanswered: [],
  anySet: false,
  complete: true,
  showExactHint: false,
}));

/** False in a browser, where nothing fires once the page is closed. */
export const remindersOutliveApp = notifier.outlivesApp;

export async function replanReminders(): Promise<void> {
  await useReminders.getState().running?.replan();
}

const answering = new Set<string>();

export async function answerReminder(reminder: Planned, action: ReminderAction): Promise<void> {
  const { running } = useReminders.getState();
  if (!running || answering.has(reminder.id)) return;
  answering.add(reminder.id);
  try {
    await running.scheduler.answer(reminder, action);
    if (action === 'snooze')
      showToast({ message: t('reminders.snoozed', { time: formatTime(Date.now() + SNOOZE_MS) }) });
    await running.replan();
  } finally {
    answering.delete(reminder.id);
  }
}

export async function dismissReminders(reminders: Rung[]): Promise<void> {
  await useReminders.getState().running?.scheduler.dismiss(reminders.map(({ id }) => id));
  await replanReminders();
}

export async function askToNotify(): Promise<void> {
  useReminders.setState({ permission: await notifier.requestPermission() });
  await replanReminders();
}

export async function openExactAlarmSettings(): Promise<void> {
  await notifier.openExactAlarmSettings?.();
  await writeValue(records().db, EXACT_HINT_SEEN, true);
  useReminders.setState({ showExactHint: false });
}
