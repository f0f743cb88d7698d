import type { ReminderAction, ReminderKind } from './source';

export type Channel = 'alarms' | 'plan' | 'health';

interface KindRules {
  /** `health` reminders give way when slots run out, and are never listed as missed. */
  channel: Channel;
  buttons: Exclude<ReminderAction, 'open'>[];
  /** Once rung or snoozed, it is withdrawn if its source no longer has it. */
  withdrawable?: boolean;
}

export const KINDS: Record<ReminderKind | 'refill', KindRules> = {
  alarm: { channel: 'alarms', buttons: ['snooze'] },
  timer: { channel: 'alarms', buttons: [] },
  event: { channel: 'plan', buttons: ['snooze'], withdrawable: true },
  todo: { channel: 'plan', buttons: ['done', 'snooze'], withdrawable: true },
  commute: { channel: 'plan', buttons: ['snooze'] },
  refill: { channel: 'plan', buttons: [] },
  tip: { channel: 'health', buttons: [] },
  sitting: { channel: 'health', buttons: ['stood'], withdrawable: true },
  water: { channel: 'health', buttons: ['drank'], withdrawable: true },
};

export function isNudge(kind: ReminderKind | 'refill'): boolean {
  return KINDS[kind].channel === 'health';
}

/** Of several that ring together, the highest shows first. */
export function urgencyOf(kind: ReminderKind): number {
  return kind === 'tip' ? 0 : { health: 1, plan: 2, alarms: 3 }[KINDS[kind].channel];
}
