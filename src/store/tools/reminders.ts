import { singleRing } from '@/core/tools/alarms';
import { alarmModel, commuteReminderModel } from '@/core/tools/models';
import { t } from '../../i18n';
import type { Reminder, ReminderSource } from '../../reminders/source';
import { formatClock } from '../../utils/format';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import { listTimers, TIMERS } from './timers';
import { describeDuration } from './wording';

function within(from: number, to: number): (reminder: Reminder) => boolean {
  return ({ when }) => ('at' in when ? when.at >= from && when.at <= to : when.days.length > 0);
}

function opens(screen: 'Alarms' | 'Commutes'): ReminderSource['respond'] {
  return (action) => {
    if (action === 'open' && navigation.isReady()) navigation.navigate(screen);
  };
}

const alarms: ReminderSource = {
  kinds: ['alarm'],
  topics: [alarmModel],
  between: async (from, to, timeZone) =>
    (await records().find(alarmModel))
      .filter(({ enabled }) => enabled)
      .map((alarm): Reminder => ({
        id: `alarm:${alarm.id}`,
        kind: 'alarm',
        title: alarm.label || t('tools.alarms.one'),
        body: formatClock(alarm.time),
        when: alarm.repeatDays.length
          ? { time: alarm.time, days: alarm.repeatDays }
          : { at: singleRing(alarm, timeZone) },
        ref: alarm.id,
      }))
      .filter(within(from, to)),
  respond: opens('Alarms'),
};

const timers: ReminderSource = {
  kinds: ['timer'],
  topics: [TIMERS],
  between: async (from, to) =>
    (await listTimers())
      .map(({ id, label, seconds, endsAt }): Reminder => ({
        id: `timer:${id}`,
        kind: 'timer',
        title: t('tools.timer.up'),
        body: label || describeDuration(seconds),
        when: { at: endsAt },
        ref: id,
      }))
      .filter(within(from, to)),
  respond: opens('Alarms'),
};

const commutes: ReminderSource = {
  kinds: ['commute'],
  topics: [commuteReminderModel],
  between: async (from, to) =>
    (await records().find(commuteReminderModel))
      .map(({ id, label, leaveBy, days }): Reminder => ({
        id: `commute:${id}`,
        kind: 'commute',
        title: t('tools.commute.timeToLeave', { label }),
        body: t('tools.commute.leaveAt', { time: formatClock(leaveBy) }),
        when: { time: leaveBy, days },
        ref: id,
      }))
      .filter(within(from, to)),
  respond: opens('Commutes'),
};

export const toolReminders: ReminderSource[] = [alarms, timers, commutes];
