import type { ErrorBody } from '../errors';
import type { Stamped } from '../models/model';
import { MINUTE_MS } from '../time';

export const MAX_PUSH_CHANGES = 500;
export const MAX_PUSH_BYTES = 8 * 1024 * 1024;
export const MAX_CLOCK_LEAD_MS = 5 * MINUTE_MS;

/** The close code of a hint socket whose session is not, or no longer, valid. */
export const SOCKET_UNAUTHORIZED = 4401;

export interface Change {
  resource: string;
  record: Stamped;
}

/** The stored winner, or why the change was refused. */
export type PushResult = { record: Stamped; error?: undefined } | { error: ErrorBody };

export interface PushReply {
  results: PushResult[];
  serverTime: string;
}

export interface PullReply {
  changes: Change[];
  cursor: string;
  more: boolean;
  /** How much of the account's history this page reaches, from 0 to 1. */
  progress: number;
  /** The cursor predates a restored backup: this is the first page, and the client must push everything. */
  reset: boolean;
  serverTime: string;
}
