import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY_MS, toIso } from '@/core/time';
import { startStandIn, type Member, type StandIn } from '../testing/stand-in';

let office: StandIn;
let editor: Member;
let reader: Member;
before(async () => {
  office = await startStandIn({ EDITORS: 'editor@example.com,leaver@example.com' });
  [editor, reader] = [await office.signIn('editor@example.com'), await office.signIn()];
});
after(() => office.close());

const inDays = (days: number) => toIso(Date.now() + days * DAY_MS);
const tip = (days: number) => ({
  id: randomUUID(),
  updatedAt: inDays(-1),
  title: 'Stand up',
  body: 'Take calls on your feet.',
  publishOn: inDays(days).slice(0, 10),
});

test('a future tip is hidden whatever date the reader claims, except in the editor’s list', async () => {
  const future = tip(3);
  await editor('PUT', `/tips/${future.id}`, future);
  const lists = async (member: Member, query: string) =>
    (await member('GET', `/tips?${query}`)).body.items.some(({ id }: { id: string }) => id === future.id);
  assert.equal(await lists(reader, `today=${future.publishOn}`), false);
  assert.equal(await lists(editor, ''), false);
  assert.equal(await lists(editor, 'all=1'), true);
  assert.equal((await reader('GET', '/tips?all=1')).status, 403);
});

test('only editors write, and the last write wins', async () => {
  const past = tip(-2);
  const path = `/tips/${past.id}`;
  await editor('PUT', path, past);
  assert.equal((await reader('PUT', path, past)).status, 403);
  assert.equal((await reader('DELETE', path)).status, 403);
  assert.equal((await editor('PUT', path, { ...past, title: 'Older', updatedAt: inDays(-2) })).body.title, past.title);
  await editor('DELETE', path);
  await editor('PUT', path, past);
  assert.equal((await reader('GET', path)).status, 404);
});

test('audio needs an https address', async () => {
  const item = { updatedAt: inDays(-1), title: 'Bulletin', category: 'news', durationSec: 60 };
  const status = async (url: string) => (await editor('PUT', `/audio-items/${randomUUID()}`, { ...item, url })).status;
  assert.equal(await status('https://example.com/a.mp3'), 200);
  for (const url of ['http://example.com/a.mp3', 'file:///a.mp3', 'a.mp3', '']) assert.equal(await status(url), 422);
});

test('a tip outlives its author', async () => {
  const leaver = await office.signIn('leaver@example.com');
  const past = tip(-2);
  assert.equal((await leaver('PUT', `/tips/${past.id}`, past)).body.authorId, leaver.user.id);
  await leaver('DELETE', '/me');
  assert.deepEqual((await reader('GET', `/tips/${past.id}`)).body, { ...past, authorId: null });
});
