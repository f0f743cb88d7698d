import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { ApiError } from '../api/client';
import { noteFailedCall, reportCrash, startCrashReports } from './crash-reports';

jest.mock('@sentry/react-native', () => jest.requireActual('@sentry/react-native'));

const PRIVATE = ['93.5 kg', 'running late', 'lower the desk', 'desk@example.com', '52.5219', 'secret-token'];

test('a report names the error and the failed call, and holds nothing private', async () => {
  const sentry = createServer().listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  // The preset's fetch is a native module's fake, so this one carries the report to the mock.
  globalThis.fetch = (async (url: string, { body }: RequestInit) => {
    await axios.post(url, body, { proxy: false });
    return { status: 200, headers: new Map() };
  }) as never;
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(console, 'log').mockImplementation(() => {});
  startCrashReports(`http://key@127.0.0.1:${(sentry.address() as AddressInfo).port}/1`);

  const everything = PRIVATE.join(' ');
  console.log(everything);
  noteFailedCall({
    method: 'GET',
    path: '/weather?lat=52.5219',
    error: new ApiError(503, { code: 'unavailable', message: everything }),
  });
  reportCrash(
    Object.assign(new TypeError(`${everything}\n${everything}`, { cause: new Error(everything) }), {
      token: 'secret-token',
    }),
  );

  const [request, response] = await once(sentry, 'request');
  const report = await text(request);
  response.end();
  sentry.close();
  expect(report).toContain('TypeError');
  expect(report).toContain('GET /weather 503 unavailable');
  for (const secret of PRIVATE) expect(report).not.toContain(secret);
});
