import { AppState } from 'react-native';
import { postureMarkModel } from '@/core/health/posture';
import { MINUTE_MS } from '@/core/time';
import { reportCrash } from '../../platform/crash-reports';
import { idFor } from '../../utils/id';
import { serially } from '../../utils/serially';
import { records } from '../account/current';
import { onChange } from '../changes';
import type { Service } from '../service';
import { finishPostureReports } from './posture';
import { recordPostureMinutes } from './posture-minutes';

/** Keeps the sitting, standing and active minutes up with the posture timeline. */
export const startHealth: Service = () => {
  const mine = records();
  const inTurn = serially();
  const count = (): void => void inTurn(() => recordPostureMinutes(mine, idFor)).catch(reportCrash);
  const ticking = setInterval(count, MINUTE_MS);
  const foreground = AppState.addEventListener('change', count);
  const stopWatching = onChange([postureMarkModel], count);
  count();
  return async () => {
    clearInterval(ticking);
    foreground.remove();
    stopWatching();
    await finishPostureReports();
    await inTurn(async () => undefined);
  };
};
