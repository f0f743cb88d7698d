import { ringDate } from '@/core/tools/alarms';
import { alarmModel } from '@/core/tools/models';
import type { ProposedRecords } from '@/core/voice/intents';
import { t } from '../../i18n';
import { phoneZone } from '../../platform/locale';
import { formatClock, formatDay } from '../../utils/format';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import type { ConfirmChip, VoiceActions } from '../voice/action';
import { saveAlarm, switchAlarm } from './alarms';
import { removeTimer, startTimer } from './timers';
import { describeDays, describeDuration } from './wording';

type Alarms = ProposedRecords['cancelAlarm']['alarms'];

function switchOffChip(alarms: Alarms): ConfirmChip {
  const switchAll = async (enabled: boolean): Promise<void> => {
    for (const { id } of alarms) await switchAlarm(id, enabled);
  };
  const count = alarms.length;
  return {
    icon: 'alarm-outline',
    label: t('tools.voice.switchOff', { count }),
    details: alarms.map(({ time, label }) => [formatClock(time), label].filter(Boolean).join(' · ')),
    async confirm() {
      await switchAll(false);
      return { said: t('tools.voice.switchedOff', { count }), undo: () => switchAll(true) };
    },
  };
}

export const toolActions: VoiceActions<'createAlarm' | 'cancelAlarm' | 'setTimer'> = {
  async createAlarm(draft) {
    const time = formatClock(draft.time);
    const date = ringDate(draft, Date.now(), phoneZone());
    const chip: ConfirmChip = {
      icon: 'alarm-outline',
      label: t('tools.voice.setAlarm', { time }),
      details: [date ? formatDay(date) : describeDays(draft.repeatDays), draft.label].filter(Boolean),
      async confirm() {
        const { id } = await saveAlarm(draft);
        return { said: t('tools.voice.alarmSet', { time }), undo: () => records().remove(alarmModel, id) };
      },
      edit: () =>
        navigation.navigate('AlarmForm', {
          time: draft.time,
          days: draft.repeatDays.join(''),
          label: draft.label,
          date: draft.date,
        }),
    };
    return { chips: [chip] };
  },

  cancelAlarm: async ({ alarms }) => ({ chips: alarms.length ? [switchOffChip(alarms)] : [] }),

  async setTimer({ seconds, label }) {
    const length = describeDuration(seconds);
    const chip: ConfirmChip = {
      icon: 'timer-outline',
      label: t('tools.voice.setTimer', { length }),
      details: label ? [label] : undefined,
      async confirm() {
        const { id } = await startTimer(seconds, label);
        return { said: t('tools.voice.timerSet', { length }), undo: () => removeTimer(id) };
      },
    };
    return { chips: [chip] };
  },
};
