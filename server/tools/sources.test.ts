import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';
import { startStandIn } from '../testing/stand-in';
import { createQuoteSource } from './quote-source';
import { createWeatherSource } from './weather-source';

const BERLIN = { lat: 52.520008, lon: 13.404954 };
const FORECAST = {
  current: { temperature_2m: 2.4, apparent_temperature: null, weather_code: 3, wind_speed_10m: 13.7, is_day: 0 },
  daily: {
    time: ['2027-01-06', '2027-01-07'],
    weather_code: [3, null],
    temperature_2m_max: [4.1, 5],
    temperature_2m_min: [0.3, 1.9],
    precipitation_probability_max: [10, null],
  },
};
const QUOTE = { c: 231.5, d: -1.25, dp: -0.5371, h: 233.4, l: 230.1, o: 232.9, pc: 232.75, t: 1799182800 };

/** Gives the replies in order, and never answers after the last. */
async function mockSource(t: TestContext, ...replies: [status: number, body: unknown][]) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    const reply = replies[requests.push(request) - 1];
    if (reply) response.writeHead(reply[0]).end(typeof reply[1] === 'string' ? reply[1] : JSON.stringify(reply[1]));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}

test('neighbours share one forecast, asked for with rounded coordinates; missing values stay missing', async (t) => {
  const { url, requests } = await mockSource(t, [200, FORECAST]);
  const weather = createWeatherSource({ WEATHER_URL: `${url}/base/?apikey=k` });
  const [{ current, days, credit }] = await Promise.all([weather(BERLIN), weather({ lat: 52.521, lon: 13.401 })]);
  assert.equal(requests.length, 1);
  assert.match(requests[0]?.url ?? '', /^\/base\/v1\/forecast\?apikey=k&latitude=52\.52&longitude=13\.4&timezone=auto/);
  assert.deepEqual(current, { temperature: 2.4, feelsLike: null, humidity: null, wind: 13.7, code: 3, isDay: false });
  assert.deepEqual(days[1], { date: '2027-01-07', code: null, high: 5, low: 1.9, rainChance: null });
  assert.match(credit, /CC BY 4\.0/);
});

test('each failure of the weather source is told, and none is cached', async (t) => {
  const error = { error: true, reason: 'No' };
  const { url } = await mockSource(
    t,
    [400, error],
    [429, error],
    [503, error],
    [500, error],
    [200, '{"current":{'],
    [200, [FORECAST]],
  );
  const weather = createWeatherSource({ WEATHER_URL: url });
  for (const message of [/no forecast/, /busy/, /not answering/, /not answering/, /not answering/])
    await assert.rejects(weather(BERLIN), message);
  assert.equal((await weather(BERLIN)).days.length, 2);
});

test('a quote has its own time, and the key travels in a header', async (t) => {
  const { url, requests } = await mockSource(t, [200, QUOTE]);
  const quotes = createQuoteSource({ QUOTES_URL: `${url}/api/v1`, QUOTES_TOKEN: 'key' });
  await quotes('AAPL');
  const { price, changePct, quotedAt } = await quotes('AAPL');
  assert.deepEqual([price, changePct, quotedAt], [231.5, -0.5371, '2027-01-05T21:00:00.000Z']);
  assert.deepEqual(
    requests.map(({ url, headers }) => [url, headers['x-finnhub-token']]),
    [['/api/v1/quote?symbol=AAPL', 'key']],
  );
});

test('zeros are never a price, and no failure of the quote source signs the user out', async (t) => {
  const cases: [number, unknown, string][] = [
    [200, { c: 0, d: null, dp: null, h: 0, l: 0, o: 0, pc: 0, t: 0 }, '404 no_quote'],
    [200, {}, '404 no_quote'],
    [200, { error: 'No' }, '503 source_unavailable'],
    [429, { error: 'API limit reached.' }, '503 source_unavailable'],
    [429, 'API limit reached.', '503 source_unavailable'],
    [401, { error: 'No key' }, '503 source_refused'],
    [403, { error: 'No access' }, '503 source_refused'],
  ];
  const { url } = await mockSource(t, ...cases.map(([status, body]): [number, unknown] => [status, body]));
  const office = await startStandIn({ QUOTES_URL: url });
  t.after(() => office.close());
  const member = await office.signIn();
  for (const [, , expected] of cases) {
    const { status, body } = await member('GET', '/quote?symbol=aapl');
    assert.equal(`${status} ${body.error.code}`, expected);
  }
  for (const path of ['/quote?symbol=a%20b', '/weather?lat=91&lon=0', '/weather?lat=&lon=0', '/weather?lat=x&lon=0'])
    assert.equal((await member('GET', path)).status, 422, path);
});

test('a silent source times out, and an unset one says so', async (t) => {
  const { url } = await mockSource(t);
  await assert.rejects(createWeatherSource({ WEATHER_URL: url }, 50)(BERLIN), /not answering/);
  await assert.rejects(createQuoteSource({ QUOTES_URL: url }, 50)('AAPL'), /not answering/);
  await assert.rejects(createWeatherSource({})(BERLIN), { code: 'not_configured' });
  await assert.rejects(createQuoteSource({})('AAPL'), { code: 'not_configured' });
});
