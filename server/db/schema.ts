import type { Kysely } from 'kysely';
import type { LookupColumns } from '@/core/models/lookup';
import type { UnitSystem } from '@/core/units';

export interface UserRow {
  id: string;
  email: string;
  display_name: string;
  units: UnitSystem;
  created_at: string;
  /** Counts this user's changes. Pull cursors point into it. */
  last_seq: number;
}

export interface RecordRow extends LookupColumns {
  user_id: string;
  resource: string;
  id: string;
  seq: number;
  deleted: 0 | 1;
  /** The record or tombstone, as the JSON that replies carry. */
  body: string;
}

export interface Tables {
  meta: { name: string; value: string };
  users: UserRow;
  sessions: { token_hash: string; user_id: string; created_at: string };
  sign_in_codes: {
    email_hash: string;
    /** Null once used. */
    code_hash: string | null;
    sent_at: string;
    tries: number;
    /** Wrong guesses across resends, since `counted_from`. */
    failures: number;
    counted_from: string;
  };
  records: RecordRow;
  /** The master copy. Each member has their own in `records`. */
  conversations: { id: string; body: string };
  /** Makes message ids global, and finds a sender's messages. The text is only in `records`. */
  sent_messages: { id: string; conversation_id: string; sender_id: string; sent_at: string };
  /** Tips and audio items. */
  published: {
    resource: string;
    id: string;
    deleted: 0 | 1;
    author_id: string | null;
    /** The first date on which readers see it, or empty for at once. */
    publish_on: string;
    body: string;
  };
}

export type Database = Kysely<Tables>;
