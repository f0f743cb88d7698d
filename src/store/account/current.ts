import type { AxiosInstance } from 'axios';
import { create } from 'zustand';
import type { User } from '@/core/account/user';
import type { UnitSystem } from '@/core/units';
import type { LocalRecords } from '../../db/records';
import { t } from '../../i18n';
import type { SyncEngine } from '../../sync/engine';
import type { Replica } from '../../sync/replica';
import { Problem } from '../../utils/errors';

/** The signed-in account's connections. Stores use it; screens never do. */
export interface Account {
  serverUrl: string;
  token: string;
  api: AxiosInstance;
  records: LocalRecords;
  replica: Replica;
  engine: SyncEngine;
  /** The time to put in records: the phone's clock corrected by the server's. */
  now(): number;
}

interface Session {
  phase: 'starting' | 'signedOut' | 'signedIn' | 'otherTab' | 'insecure' | 'failed';
  account?: Account;
  user?: User;
  /** Why the user is at the sign-in screen, or why the app could not start. */
  notice?: string;
}

export const useSession = create<Session>(() => ({ phase: 'starting' }));

export function account(): Account {
  const current = useSession.getState().account;
  if (!current) throw new Problem(t('account.signedOut'));
  return current;
}

export function records(): LocalRecords {
  return account().records;
}

export function useUser(): User | undefined {
  return useSession((session) => session.user);
}

export function currentUnits(): UnitSystem {
  return useSession.getState().user?.units ?? 'metric';
}

export function useUnits(): UnitSystem {
  return useSession((session) => session.user?.units ?? 'metric');
}
