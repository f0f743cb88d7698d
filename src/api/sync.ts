import type { AxiosInstance } from 'axios';
import type { PullReply, PushReply } from '@/core/sync/protocol';
import type { SyncServer } from '../sync/engine';
import { upload } from './client';

// A full batch is an upload; a few edits are an ordinary call.
const LARGE_PUSH = 50;

export function syncServer(client: AxiosInstance): SyncServer {
  return {
    pull: async (cursor) => (await client.get<PullReply>('/sync/pull', { params: { cursor } })).data,
    push: async (changes) => {
      const options = changes.length > LARGE_PUSH ? upload('application/json') : undefined;
      return (await client.post<PushReply>('/sync/push', { changes }, options)).data;
    },
  };
}
