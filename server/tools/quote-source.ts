import { z } from 'zod';
import { MINUTE_MS, toIso } from '@/core/time';
import type { Quote } from '@/core/tools/quote';
import { Refusal } from '../http/errors';
import type { Settings } from '../settings';
import {
  addressAt,
  getJson,
  notSetUp,
  sharedCache,
  SOURCE_TIMEOUT_MS,
  sourceFailed,
  type QuoteSource,
} from './sources';

const CREDIT = 'Quotes by Finnhub';

const answer = z.object({
  c: z.number().nullish(),
  dp: z.number().nullish(),
  t: z
    .number()
    .min(0)
    .max(2 ** 34)
    .nullish(),
  error: z.never().optional(),
});

/** Reads Finnhub's format from the operator's address. */
export function createQuoteSource(
  { QUOTES_URL, QUOTES_TOKEN }: Pick<Settings, 'QUOTES_URL' | 'QUOTES_TOKEN'>,
  timeoutMs = SOURCE_TIMEOUT_MS,
): QuoteSource {
  if (!QUOTES_URL) return notSetUp('Stock quotes are not set up on this server.');
  const cached = sharedCache<Quote>(MINUTE_MS);
  const headers = QUOTES_TOKEN ? { 'X-Finnhub-Token': QUOTES_TOKEN } : undefined;
  return (symbol) =>
    cached(symbol, async () => {
      const { status, body } = await getJson(addressAt(QUOTES_URL, '/quote', { symbol }), timeoutMs, headers);
      // Passing on a 401 would sign the user out.
      if (status === 401 || status === 403)
        throw new Refusal(503, 'source_refused', `This server's key gives no access to ${symbol}.`);
      const parsed = answer.safeParse(body);
      if (status !== 200 || !parsed.success) throw sourceFailed('quote', status);
      const { c: price, dp, t } = parsed.data;
      // Zeros come for an unknown symbol, and for a known one during an outage.
      if (!price || price < 0) throw new Refusal(404, 'no_quote', `There is no quote for ${symbol} right now.`);
      const quotedAt = toIso(t ? t * 1000 : Date.now());
      return { symbol, price, changePct: dp ?? null, quotedAt, credit: CREDIT, sample: false };
    });
}
