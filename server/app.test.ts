import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import { MODELS } from '@/core/models';
import { MINUTE_MS, toIso } from '@/core/time';
import { encodeWav } from '@/src/utils/wav';
import { readSettings } from './settings';
import { startStandIn, type StandIn } from './testing/stand-in';

let office: StandIn;
before(async () => void (office = await startStandIn()));
after(() => office.close());

const ask = (email: string) => office.call(null, 'POST', '/auth/code', { email });
const verify = (email: string, code = office.codes.get(email)) =>
  office.call(null, 'POST', '/auth/verify', { email, code });
const todo = (title: string, minutesAhead = 0) => ({
  title,
  updatedAt: toIso(office.services.now() + minutesAhead * MINUTE_MS),
});

test('a code cannot be resent within a minute, and expires after ten', async () => {
  assert.equal((await ask('slow@example.com')).status, 204);
  assert.equal((await ask(' SLOW@example.com ')).status, 429);
  office.switches.clockOffsetMs += 11 * MINUTE_MS;
  assert.equal((await verify('slow@example.com')).status, 422);
});

test('wrong guesses are capped across resends', async () => {
  for (let round = 0; round < 5; round++) {
    office.switches.clockOffsetMs += 2 * MINUTE_MS;
    await ask('guess@example.com');
    const wrong = office.codes.get('guess@example.com') === '000000' ? '000001' : '000000';
    if (round < 4) await Promise.all([1, 2, 3, 4, 5].map(() => verify('guess@example.com', wrong)));
  }
  assert.equal((await verify('guess@example.com')).status, 429);
});

test('another domain gets the same answer but no code, and a busy member is slowed', async (t) => {
  const strict = await startStandIn({ ALLOWED_EMAIL_DOMAINS: 'example.com', REQUESTS_PER_MINUTE: '2' });
  t.after(() => strict.close());
  assert.equal((await strict.call(null, 'POST', '/auth/code', { email: 'a@example.org' })).status, 204);
  assert.equal(strict.codes.size, 0);
  const member = await strict.signIn();
  const statuses = [await member('GET', '/me'), await member('GET', '/me'), await member('GET', '/me')].map(
    ({ status }) => status,
  );
  assert.deepEqual(statuses, [200, 200, 429]);
});

test('production refuses to start without mail, and an empty setting is unset', () => {
  assert.throws(() => readSettings({ NODE_ENV: 'production', SMTP_URL: '' }), /SMTP_URL: needed in production/);
  assert.equal(readSettings({ PORT: '' }).PORT, 8787);
});

test('every refusal has the one error shape', async () => {
  const member = await office.signIn();
  const replies = [
    await member('PUT', '/todos/a', Buffer.from('{'), 'application/json'),
    await office.call(null, 'GET', '/todos'),
    await member('GET', '/nothing'),
    await member('PUT', '/todos/a', todo('nul\0')),
    await member('PUT', '/todos/a', todo('ahead', 6)),
  ];
  assert.deepEqual(
    replies.map(({ status, body }) => [status, body.error.code]),
    [
      [400, 'bad_request'],
      [401, 'unauthorized'],
      [404, 'not_found'],
      [422, 'invalid'],
      [422, 'clock_ahead'],
    ],
  );
});

test('lists come in pages, and the export holds every record', async () => {
  const member = await office.signIn();
  for (const id of 'abc') await member('PUT', `/todos/${id}`, todo(id));
  const first = (await member('GET', '/todos?limit=2')).body;
  const second = (await member('GET', `/todos?limit=2&cursor=${first.cursor}`)).body;
  assert.deepEqual([first.items.length, second.items.length, second.cursor], [2, 1, null]);
  assert.deepEqual((await member('GET', '/me/export')).body.todos, [...first.items, ...second.items]);
});

test('OpenAPI describes each of the user’s own models', async () => {
  const { paths } = (await office.call(null, 'GET', '/openapi.json')).body;
  for (const { resource } of MODELS.filter(({ scope }) => scope === 'own'))
    assert.ok(paths[`/${resource}/{id}`].put.requestBody, resource);
});

test('the socket hints at a change, and closes when the account is deleted', async () => {
  const member = await office.signIn();
  const socket = new WebSocket(`${office.url.replace('http', 'ws')}/sync/hints`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: member.token }));
  await once(socket, 'message');
  const [[hint]] = await Promise.all([once(socket, 'message'), member('PUT', '/todos/a', todo('a'))]);
  assert.equal(String(hint), 'records');
  const [[code]] = await Promise.all([once(socket, 'close'), member('DELETE', '/me')]);
  assert.equal(code, 4401);
  assert.deepEqual(
    await office.services.db.selectFrom('records').selectAll().where('user_id', '=', member.user.id).execute(),
    [],
  );
});

test('speech becomes text, silence nothing, and an over-long clip is refused', async () => {
  await office.services.transcriber.prepare();
  const member = await office.signIn();
  const transcribe = (wav: Uint8Array) => member('POST', '/voice/transcribe', wav, 'audio/wav');
  const silence = (seconds: number) => new Uint8Array(encodeWav([new Float32Array(8000 * seconds)], 8000, seconds));
  assert.match(
    (await transcribe(readFileSync('e2e/clips/lower-the-desk.wav'))).body.transcript,
    /lower the desk to (seventy.five|75)/i,
  );
  assert.deepEqual((await transcribe(silence(2))).body, { transcript: '' });
  assert.equal((await transcribe(silence(31))).status, 422);
});

test('a flood of clips is turned away once the queue is full', async () => {
  const { transcriber } = office.services;
  await transcriber.prepare();
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => transcriber.transcribe({ samples: new Float32Array(1600), sampleRate: 16_000 })),
  );
  assert.deepEqual(
    results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : [])),
    Array(3).fill('speech_busy'),
  );
});

test('a missing speech model is a 503 with the cause, and typing still works', async (t) => {
  const deaf = await startStandIn({ SPEECH_MODEL: 'no-such-folder' });
  t.after(() => deaf.close());
  const member = await deaf.signIn();
  const { status, body } = await member(
    'POST',
    '/voice/transcribe',
    readFileSync('e2e/clips/lower-the-desk.wav'),
    'audio/wav',
  );
  assert.equal(status, 503);
  assert.match(body.error.message, /SPEECH_MODEL cannot be read/);
  assert.equal(
    (await member('POST', '/voice', { transcript: 'hello', now: toIso(Date.now()), timeZone: 'UTC' })).status,
    200,
  );
});

test('the day’s briefing ends with the weather where the place is known', async () => {
  const member = await office.signIn();
  const turn = { transcript: 'how does my day look', now: toIso(Date.now()), timeZone: 'UTC' };
  assert.equal((await member('POST', '/voice', turn)).body.reply, 'You have no events today.');
  const { body } = await member('POST', '/voice', { ...turn, location: { lat: 52.5, lon: 13.4 } });
  assert.match(body.reply, /^You have no events today\. .*degrees/);
});
