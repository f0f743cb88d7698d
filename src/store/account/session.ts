import { z } from 'zod';
import { emailAddress, signInCode, type User } from '@/core/account/user';
import { InvalidInput, parseOrThrow } from '@/core/errors';
import { ApiError, createClient } from '../../api/client';
import { syncServer } from '../../api/sync';
import { LocalRecords } from '../../db/records';
import { t } from '../../i18n';
import { noteFailedCall, reportCrash } from '../../platform/crash-reports';
import { host } from '../../platform/host';
import { SyncEngine } from '../../sync/engine';
import { Replica } from '../../sync/replica';
import { ServerClock } from '../../sync/server-clock';
import { newId } from '../../utils/id';
import { announceChange } from '../changes';
import { hideToast } from '../feedback';
import { liveQuery } from '../live';
import { startServices } from '../services';
import { startSync, syncSoon } from '../sync';
import { useSyncStatus } from '../sync-status';
import { deleteAccountDatabase, openAccountDatabase } from './account-database';
import { account, useSession } from './current';
import { forgetSession, loadLastSignIn, loadSession, saveSession, type SavedSession } from './saved-session';

/** `expired` keeps the account's data for its next sign-in; `left` wipes it. */
type Ending = 'expired' | 'left';

let close: ((ending: Ending) => Promise<void>) | undefined;

async function end(ending: Ending): Promise<void> {
  const closing = close;
  close = undefined;
  await closing?.(ending);
}

async function open(session: SavedSession): Promise<void> {
  const { serverUrl, token, user } = session;
  const db = await openAccountDatabase(session);
  const clock = new ServerClock(db);
  await clock.load();

  // A late 401 of an earlier session must not end this one.
  const expire = (): void => void (useSession.getState().account?.token === token && end('expired'));
  const api = createClient(serverUrl, {
    token,
    onAnswer: () => useSyncStatus.setState({ online: true }),
    onFailure(call) {
      noteFailedCall(call);
      if (call.error.status === 401) expire();
      if (call.error.status !== 0 || !useSyncStatus.getState().online) return;
      useSyncStatus.setState({ online: false });
      // Sync keeps trying, and so notices the connection's return.
      syncSoon();
    },
  });
  const records = new LocalRecords(db, {
    userId: user.id,
    now: clock.now,
    newId,
    onChange(resources, origin) {
      announceChange(...resources);
      if (origin === 'edit') syncSoon();
    },
  });
  const replica = new Replica(records);
  const engine = new SyncEngine(replica, syncServer(api), clock);
  useSession.setState({
    phase: 'signedIn',
    user,
    notice: undefined,
    account: { serverUrl, token, api, records, replica, engine, now: clock.now },
  });
  const stopSync = startSync(expire);
  const stopServices = startServices();

  close = async (ending) => {
    await stopServices();
    stopSync();
    hideToast();
    await forgetSession({ serverUrl, email: ending === 'expired' ? user.email : undefined });
    useSession.setState({ phase: 'starting', account: undefined, user: undefined });
    host.forgetScreen?.();
    try {
      await db.close();
      if (ending === 'left') await deleteAccountDatabase(session);
    } finally {
      useSession.setState({ phase: 'signedOut', notice: ending === 'expired' ? t('account.expired') : undefined });
    }
  };
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ phase: 'starting' });
  try {
    const obstacle = await host.claim();
    const session = obstacle ? undefined : await loadSession();
    if (session) await open(session);
    else useSession.setState({ phase: obstacle ?? 'signedOut' });
  } catch (error) {
    reportCrash(error);
    useSession.setState({ phase: 'failed', notice: error instanceof Error ? error.message : undefined });
  }
}

export interface SignInDetails {
  serverUrl: string;
  email: string;
}

export const useSignInDefaults = liveQuery([], async (): Promise<SignInDetails> => {
  const last = await loadLastSignIn();
  return { serverUrl: host.fixedServerUrl ?? last?.serverUrl ?? host.suggestedServerUrl, email: last?.email ?? '' };
});

/** Takes an address as people paste it: without a scheme, or with the web app's path. */
function serverOrigin(typed: string): string {
  const [, scheme = 'https', name] =
    /^(?:(https?):\/\/)?([\w.-]+(?::\d+)?)(?:\/.*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!name) throw new InvalidInput({ serverUrl: t('account.serverInvalid') });
  const origin = `${scheme}://${name}`;
  if (!host.allowsAddress(origin)) throw new InvalidInput({ serverUrl: t('account.serverNeedsHttps') });
  return origin;
}

export async function requestCode(typed: SignInDetails): Promise<SignInDetails> {
  const { email } = parseOrThrow(z.object({ email: emailAddress }), typed);
  const serverUrl = host.fixedServerUrl ?? serverOrigin(typed.serverUrl);
  await createClient(serverUrl)
    .post('/auth/code', { email })
    .catch((error: unknown) => {
      // The code sent a moment ago still works.
      if (!(error instanceof ApiError && error.code === 'code_just_sent')) throw error;
    });
  return { serverUrl, email };
}

export async function signIn({ serverUrl, email }: SignInDetails, typed: { code: string }): Promise<void> {
  const { code } = parseOrThrow(z.object({ code: signInCode }), typed);
  const { data } = await createClient(serverUrl).post<{ token: string; user: User }>('/auth/verify', { email, code });
  await saveSession({ serverUrl, ...data });
  await restoreSession();
}

/** Tries to send what is waiting, and says how many edits signing out would still lose. */
export async function editsAtRisk(): Promise<number> {
  const { engine, replica } = account();
  await engine.push().catch(() => undefined);
  const { unsent, rejected } = await replica.counts();
  return unsent + rejected;
}

export async function signOut(): Promise<void> {
  const { api } = account();
  await end('left');
  // Offline, the token is forgotten all the same.
  await api.post('/auth/logout', {}).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  // The server drops the session before it answers, which must not count as an expiry.
  const closing = close;
  close = undefined;
  try {
    await account().api.delete('/me');
  } finally {
    close = closing;
  }
  await end('left');
}
