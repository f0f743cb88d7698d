import { MINUTE_MS } from '@/core/time';
import { t } from '../../i18n';
import { formatDayAndTime } from '../../utils/format';
import type { Outcome, VoiceActions } from '../voice/action';
import { changeNudgeSettings, loadNudgeSettings, pauseNudges } from './nudge-settings';
import { setPosture } from './posture';

export const postureActions: VoiceActions<'setPosture' | 'pauseReminders'> = {
  async setPosture({ posture }) {
    const confirm = async (): Promise<Outcome> => ({
      said: t(`reminders.voice.marked.${posture}`),
      undo: await setPosture(posture),
    });
    return { chips: [{ icon: 'body-outline', label: t(`reminders.voice.mark.${posture}`), confirm }] };
  },

  async pauseReminders({ minutes }) {
    async function confirm(): Promise<Outcome> {
      const { pausedUntil } = await loadNudgeSettings();
      await pauseNudges(minutes);
      const time = formatDayAndTime(Date.now() + minutes * MINUTE_MS);
      return {
        said: minutes ? t('reminders.voice.paused', { time }) : t('reminders.voice.resumed'),
        undo: () => changeNudgeSettings({ pausedUntil }),
      };
    }
    const chip = minutes
      ? ({ icon: 'pause-outline', label: t('reminders.voice.pause', { count: minutes }) } as const)
      : ({ icon: 'play-outline', label: t('reminders.voice.resume') } as const);
    return { chips: [{ ...chip, details: [t('reminders.voice.pauseScope')], confirm }] };
  },
};
