import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Stamped } from '@/core/models/model';
import { ApiError, isOffline } from '../api/client';
import { listenForHints } from '../sync/hint-socket';
import type { Rejected } from '../sync/replica';
import { describeError } from '../utils/errors';
import { account, useSession } from './account/current';
import { refreshProfile } from './account/profile';
import { announceChange } from './changes';
import { liveQuery } from './live';
import { useSyncStatus } from './sync-status';

const AFTER_EDIT_MS = 300;
const FIRST_RETRY_MS = 2000;
const POLL_MS = 60_000;

let timer: ReturnType<typeof setTimeout> | undefined;
let running: Promise<void> | undefined;
let askedAgain = false;
let retryMs = FIRST_RETRY_MS;

function syncIn(ms: number): void {
  clearTimeout(timer);
  if (useSession.getState().account) timer = setTimeout(syncNow, ms);
}

async function countWaiting(): Promise<void> {
  const counts = await account().replica.counts();
  if (counts.rejected !== useSyncStatus.getState().rejected) announceChange('rejected');
  useSyncStatus.setState(counts);
}

async function syncOnce(): Promise<void> {
  try {
    await account().engine.sync((fraction) => useSyncStatus.setState({ pulling: fraction < 1 ? fraction : null }));
    useSyncStatus.setState({ caughtUp: true, failure: null });
    retryMs = FIRST_RETRY_MS;
    syncIn(POLL_MS);
  } catch (error) {
    useSyncStatus.setState({ pulling: null, failure: isOffline(error) ? null : describeError(error) });
    syncIn(retryMs);
    retryMs = Math.min(retryMs * 2, POLL_MS);
  }
  // The account may have closed meanwhile.
  await countWaiting().catch(() => undefined);
}

/** Never rejects: the outcome shows in the sync status. */
export function syncNow(): Promise<void> {
  askedAgain = true;
  running ??= (async () => {
    while (askedAgain) {
      askedAgain = false;
      await syncOnce();
    }
    running = undefined;
  })();
  return running;
}

export function syncSoon(): void {
  syncIn(AFTER_EDIT_MS);
}

/** Syncs on launch, foreground, reconnection and the server's hints. Returns how to stop. */
export function startSync(onUnauthorized: () => void): () => void {
  const { serverUrl, token } = account();
  useSyncStatus.setState(useSyncStatus.getInitialState());
  const closeSocket = listenForHints(serverUrl, token, {
    onUnauthorized,
    onHint(hint) {
      // A failure here shows as the sync's own, and the next hint tries again.
      if (hint !== 'records') refreshProfile().catch(() => undefined);
      if (hint !== 'profile') void syncNow();
    },
  });
  const foreground = AppState.addEventListener('change', (state) => state !== 'inactive' && void syncNow());
  const stopWatchingNetwork = NetInfo.addEventListener(() => void syncNow());
  void syncNow();
  return () => {
    clearTimeout(timer);
    closeSocket();
    foreground.remove();
    stopWatchingNetwork();
  };
}

export const useRejected = liveQuery(['rejected'], () => account().replica.rejected());

/** Gives up a refused edit, and takes the server's version if it has one. */
export async function discardRejected({ resource, record }: Rejected): Promise<void> {
  const { api, replica } = account();
  const remote = await api.get<Stamped>(`/${resource}/${record.id}`).then(
    ({ data }) => data,
    (error: unknown) => {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
      return { id: record.id, updatedAt: record.updatedAt, deleted: true };
    },
  );
  await replica.replace({ resource, record: remote });
  await countWaiting();
}

export async function retryRejected(): Promise<void> {
  await account().replica.requeueRejected();
  await countWaiting();
  await syncNow();
}
