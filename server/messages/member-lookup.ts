import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { emailAddress } from '@/core/account/user';
import { MAX_LOOKUP_EMAILS } from '@/core/messages/models';
import { HOUR_MS } from '@/core/time';
import type { Api } from '../http/api';
import { Refusal } from '../http/errors';
import type { Services } from '../services';
import { findColleagues } from './copies';

// Counted by address, not by call: enough for a large address book.
const ADDRESSES_PER_HOUR = 3000;

const body = z.object({ emails: z.array(emailAddress).min(1).max(MAX_LOOKUP_EMAILS) });

/** Finds members by exact address only. What is asked is never stored. */
export function memberLookup(api: Api, { db }: Services): void {
  const asked = new LRUCache<string, number>({ max: 100_000, ttl: HOUR_MS, noUpdateTTL: true });

  api.post('/members/lookup', { schema: { tags: ['conversations'], body } }, async ({ user, body: { emails } }) => {
    const total = (asked.get(user.id) ?? 0) + emails.length;
    if (total > ADDRESSES_PER_HOUR) throw new Refusal(429, 'rate_limited', 'Too many look-ups. Try again in an hour.');
    asked.set(user.id, total);
    return { items: await findColleagues(db, 'email', emails) };
  });
}
