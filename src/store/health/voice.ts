import { checkMeasurement, healthReadingModel } from '@/core/health/reading';
import { t } from '../../i18n';
import { formatDayAndTime } from '../../utils/format';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import type { VoiceActions } from '../voice/action';
import { formatMeasurement, kindName } from './amounts';
import { postureActions } from './posture-voice';
import { saveReading, takenNow } from './readings';

export const healthActions: VoiceActions<'logHealth' | 'setPosture' | 'pauseReminders'> = {
  ...postureActions,
  async logHealth({ takenAt, ...measurement }) {
    const [problem] = Object.values(checkMeasurement(measurement) ?? {});
    if (problem) return { chips: [], say: problem };
    const words = { kind: kindName(measurement.kind).toLowerCase(), amount: formatMeasurement(measurement) };
    return {
      chips: [
        {
          icon: 'heart',
          label: t('health.voice.ask', words),
          details: takenAt ? [formatDayAndTime(takenAt)] : undefined,
          async confirm() {
            const { id } = await saveReading({ ...measurement, takenAt: takenAt ?? takenNow() });
            return { said: t('health.voice.done', words), undo: () => records().remove(healthReadingModel, id) };
          },
          edit: () => navigation.navigate('Reading', { ...measurement, value: String(measurement.value), takenAt }),
        },
      ],
    };
  },
};
