import { parseVersion, type Model } from '@/core/models/model';
import { MAX_CLOCK_LEAD_MS } from '@/core/sync/protocol';
import { toIso } from '@/core/time';
import { Refusal } from '../http/errors';
import type { Write } from './store-versions';

/** Checks a record or tombstone from a client, or throws. A stamp far ahead would beat every later edit. */
export function acceptWrite(model: Model, input: unknown, userId: string, now: number): Write {
  const version = parseVersion(model, input, userId, now);
  if (Date.parse(version.updatedAt) > now + MAX_CLOCK_LEAD_MS) {
    const message = "This edit is stamped more than 5 minutes ahead of the server's clock.";
    throw new Refusal(422, 'clock_ahead', message, { fields: { updatedAt: message }, serverTime: toIso(now) });
  }
  return { model, version };
}
