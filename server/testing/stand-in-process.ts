import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { create } from 'axios';
import type { Switches } from './stand-in';

/** The stand-in in a process of its own, for tests that fake clocks or modules in theirs. */
export async function forkStandIn() {
  const child = fork('server/testing/serve.ts', { execArgv: ['--import', 'tsx'] });
  const [url] = (await once(child, 'message')) as [string];
  const http = create({ baseURL: url, proxy: false });
  const codeFor = async (email: string) =>
    (await http.get('/stand-in/code', { params: { email }, responseType: 'text' })).data as string;
  return {
    url,
    codeFor,
    /** Switches left out return to rest. */
    setSwitches: (switches: Partial<Switches>) => http.put('/stand-in/switches', switches),
    /** A session, and an axios client that calls as its user. */
    async signIn(email = `${randomUUID()}@example.com`) {
      await http.post('/auth/code', { email });
      const { token, user } = (await http.post('/auth/verify', { email, code: await codeFor(email) })).data;
      const api = create({ baseURL: url, proxy: false, headers: { authorization: `Bearer ${token}` } });
      return { session: { serverUrl: url, token, user }, user, api };
    },
    stop: () => child.kill(),
  };
}

export type ForkedStandIn = Awaited<ReturnType<typeof forkStandIn>>;
export type ForkedMember = Awaited<ReturnType<ForkedStandIn['signIn']>>;
