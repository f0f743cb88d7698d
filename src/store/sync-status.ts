import { create } from 'zustand';

export interface SyncStatus {
  /** Whether the server answered the last time it was called. */
  online: boolean;
  unsent: number;
  rejected: number;
  /** From 0 to 1 while a pull spans several pages. */
  pulling: number | null;
  /** True once this phone has caught up with the server since launch. */
  caughtUp: boolean;
  /** Why the last sync failed, if not for the connection. */
  failure: string | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  online: true,
  unsent: 0,
  rejected: 0,
  pulling: null,
  caughtUp: false,
  failure: null,
}));

export function useOnline(): boolean {
  return useSyncStatus((status) => status.online);
}
