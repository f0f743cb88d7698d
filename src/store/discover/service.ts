import { AppState } from 'react-native';
import { audioItemModel, tipModel } from '@/core/discover/models';
import { MINUTE_MS } from '@/core/time';
import { attempt } from '../feedback';
import type { Service } from '../service';
import { useSyncStatus } from '../sync-status';
import { needsQuiet, useVoice } from '../voice/state';
import { closePlayer, settleSound } from './player';
import { refresh } from './published';

const REFRESH_MS = 15 * MINUTE_MS;

/** A failure leaves the last answer on screen. */
export function refreshDiscover(): void {
  for (const model of [tipModel, audioItemModel]) refresh(model).catch(() => undefined);
}

export const startDiscover: Service = () => {
  refreshDiscover();
  const timer = setInterval(refreshDiscover, REFRESH_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refreshDiscover());
  const stopWatchingConnection = useSyncStatus.subscribe((now, before) => {
    if (now.online && !before.online) refreshDiscover();
  });
  const stopWatchingVoice = useVoice.subscribe((now, before) => {
    if (needsQuiet(now) !== needsQuiet(before)) void attempt(settleSound);
  });
  return () => {
    clearInterval(timer);
    foreground.remove();
    stopWatchingConnection();
    stopWatchingVoice();
    return closePlayer();
  };
};
