import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { User } from '@/core/account/user';
import type { VoiceReply } from '@/core/voice/protocol';
import { addRoutes, createApi } from '../app';
import { openSqlite } from '../db/database';
import type { Api } from '../http/api';
import { Refusal } from '../http/errors';
import { WEB_ROOT } from '../paths';
import { createServices, type Services } from '../services';
import { readSettings } from '../settings';
import { createQuoteSource } from '../tools/quote-source';
import { createWeatherSource } from '../tools/weather-source';
import { answer } from '../voice/assistant';
import { Transcriber } from '../voice/speech/transcriber';
import { sampleQuotes, sampleWeather } from './sample-sources';

/** What a test may change while the stand-in runs. None of it exists in a normal start. */
export interface Switches {
  /** By method and path, such as `POST /messages`. `loseReply` does the work, then cuts the link. */
  faults: Record<string, { delayMs?: number; fail?: boolean; loseReply?: boolean }>;
  /** Replaces every answer of `/voice`. */
  cannedVoice: VoiceReply | null;
  clockOffsetMs: number;
}

export interface Reply {
  status: number;
  body: any;
}

type Call = (method: string, path: string, body?: unknown, type?: string) => Promise<Reply>;
export type Member = Call & { user: User; token: string };

export interface StandIn {
  url: string;
  api: Api;
  services: Services;
  switches: Switches;
  /** The last code sent to each address. */
  codes: Map<string, string>;
  call(token: string | null, ...request: Parameters<Call>): Promise<Reply>;
  signIn(email?: string): Promise<Member>;
  close(): Promise<void>;
}

export const switchesAtRest = (): Switches => ({ faults: {}, cannedVoice: null, clockOffsetMs: 0 });

function addFaults(api: Api, switches: Switches): void {
  const faultFor = (method: string, url: string): Switches['faults'][string] =>
    switches.faults[`${method} ${url.split('?')[0]}`] ?? {};
  api.addHook('onRequest', async ({ method, url }) => {
    const { delayMs, fail } = faultFor(method, url);
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (fail) throw new Refusal(503, 'unavailable', 'The stand-in failed on demand.');
  });
  api.addHook('onSend', async ({ method, url, socket }) => {
    if (faultFor(method, url).loseReply) socket.destroy();
  });
}

/** The real server on an in-memory database. `extend` may add routes before it listens. */
export async function startStandIn(
  env: Record<string, string> = {},
  extend?: (api: Api, controls: Pick<StandIn, 'switches' | 'codes'>) => void,
): Promise<StandIn> {
  const switches = switchesAtRest();
  const codes = new Map<string, string>();
  const settings = readSettings({ REQUESTS_PER_MINUTE: '10000000', EDITORS: 'editor@example.com', ...env });
  const services = createServices({
    settings,
    db: await openSqlite(':memory:'),
    secret: randomUUID(),
    sendCode: async (email, code) => void codes.set(email, code),
    transcriber: new Transcriber(settings.SPEECH_MODEL),
    assistant: async (turn) => switches.cannedVoice ?? answer(turn),
    weather: settings.WEATHER_URL ? createWeatherSource(settings) : sampleWeather,
    quotes: settings.QUOTES_URL ? createQuoteSource(settings) : sampleQuotes,
    now: () => Date.now() + switches.clockOffsetMs,
  });
  const api = createApi(services);
  addFaults(api, switches);
  extend?.(api, { switches, codes });
  await addRoutes(api, services, WEB_ROOT);
  const url = await api.listen({ port: 0, host: '127.0.0.1' });

  const call: StandIn['call'] = async (token, method, path, body, type) => {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'content-type': type ?? (isBytes ? 'application/octet-stream' : 'application/json'),
        }),
      },
      body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
    };
  };

  async function signIn(email = `${randomUUID()}@example.com`): Promise<Member> {
    await call(null, 'POST', '/auth/code', { email });
    const { body } = await call(null, 'POST', '/auth/verify', { email, code: codes.get(email) });
    return Object.assign((...request: Parameters<Call>) => call(body.token, ...request), body);
  }

  async function close(): Promise<void> {
    const closed = api.close();
    api.server.closeAllConnections();
    await closed;
    await services.db.destroy();
  }

  return { url, api, services, switches, codes, call, signIn, close };
}
