import { LRUCache } from 'lru-cache';
import type { Quote } from '@/core/tools/quote';
import type { Forecast, Place } from '@/core/tools/weather';
import { Refusal } from '../http/errors';

/** Each throws a `Refusal` that says why there is no answer. */
export type WeatherSource = (place: Place) => Promise<Forecast>;
export type QuoteSource = (symbol: string) => Promise<Quote>;

/** Well inside the app's 10 s, so that it hears why. */
export const SOURCE_TIMEOUT_MS = 6000;
const MAX_CACHED = 5000;

export function notSetUp(message: string): () => Promise<never> {
  return () => Promise.reject(new Refusal(503, 'not_configured', message));
}

export function sourceFailed(source: string, status?: number): Refusal {
  const problem = status === 429 ? 'is busy' : 'is not answering';
  return new Refusal(503, 'source_unavailable', `The ${source} source ${problem}. Try again in a minute.`);
}

/** The status is 0 when no answer came, and the body is undefined when it is not JSON. */
export async function getJson(
  url: URL,
  timeoutMs: number,
  headers: Record<string, string> = {},
): Promise<{ status: number; body?: unknown }> {
  try {
    // A redirect would carry the key to another host.
    const response = await fetch(url, { headers, redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
    return { status: response.status, body: await response.json().catch(() => undefined) };
  } catch {
    return { status: 0 };
  }
}

/** Keeps the base's own path and query, which may hold a key. */
export function addressAt(base: string, path: string, query: Record<string, string>): URL {
  const url = new URL(base);
  url.pathname = url.pathname.replace(/\/+$/, '') + path;
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url;
}

/** Everyone shares one call for a key, also while it is under way. Failures are not kept. */
export function sharedCache<Value>(ttl: number): (key: string, load: () => Promise<Value>) => Promise<Value> {
  const cache = new LRUCache<string, Promise<Value>>({ max: MAX_CACHED, ttl });
  return (key, load) => {
    let value = cache.get(key);
    if (!value) {
      cache.set(key, (value = load()));
      value.catch(() => cache.delete(key));
    }
    return value;
  };
}
