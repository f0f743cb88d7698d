import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AUDIO_CATEGORIES } from '@/core/discover/models';
import type { PushReply } from '@/core/sync/protocol';
import { toIso } from '@/core/time';
import { startStandIn, type Member } from '@/server/testing/stand-in';
import { encodeWav } from '@/src/utils/wav';
import { samples, today } from './samples';

const EMAIL = 'demo@example.com';
const TUNE_SECONDS = 60;
const RATE = 8000;
const PENTATONIC_HZ = [262, 294, 330, 392, 440];

function tune(): Buffer {
  const wave = Float32Array.from({ length: TUNE_SECONDS * RATE }, (_, frame) => {
    const beats = (2 * frame) / RATE;
    const pitch = PENTATONIC_HZ[(Math.floor(beats) * 3) % PENTATONIC_HZ.length] ?? 0;
    return 0.2 * Math.exp(-5 * (beats % 1)) * Math.sin((2 * Math.PI * pitch * frame) / RATE);
  });
  return Buffer.from(encodeWav([wave], RATE, TUNE_SECONDS));
}

async function send(member: Member, method: string, path: string, fields: object): Promise<unknown> {
  const { status, body } = await member(method, path, { updatedAt: toIso(Date.now()), ...fields });
  if (status >= 300) throw new Error(`${method} ${path}: ${JSON.stringify(body)}`);
  return body;
}

const office = await startStandIn({ EDITORS: EMAIL }, (api) => {
  // From a file, because seeking needs range requests.
  const folder = mkdtempSync(join(tmpdir(), 'smart-office-demo-'));
  writeFileSync(join(folder, 'tune.wav'), tune());
  api.get('/demo/tune.wav', (_request, reply) => reply.sendFile('tune.wav', folder));
});
const [demo, colleague] = [await office.signIn(EMAIL), await office.signIn('colleague@example.com')];
await send(demo, 'PATCH', '/me', { displayName: 'Demo' });
await send(colleague, 'PATCH', '/me', { displayName: 'Sample colleague' });

const { results } = (await send(demo, 'POST', '/sync/push', { changes: samples })) as PushReply;
const refused = results.find(({ error }) => error);
if (refused) throw new Error(JSON.stringify(refused));

await send(demo, 'PUT', '/conversations/sample', { id: 'sample', memberIds: [demo.user.id, colleague.user.id] });
await send(colleague, 'POST', '/messages', {
  id: 'sample',
  conversationId: 'sample',
  text: 'This is a sample message. Shall we walk and talk at two?',
});
await send(demo, 'PUT', '/tips/sample', {
  id: 'sample',
  title: 'You are in the demo',
  body: 'Everything here is sample data, and is gone when the demo stops.',
  publishOn: today,
});
for (const [index, category] of AUDIO_CATEGORIES.entries()) {
  await send(demo, 'PUT', `/audio-items/${category}`, {
    id: category,
    category,
    title: `Sample tune ${index + 1}`,
    url: '/demo/tune.wav',
    durationSec: TUNE_SECONDS,
  });
}

const remember = office.codes.set.bind(office.codes);
office.codes.set = (email, code) => {
  console.log(`Sign-in code for ${email}: ${code}`);
  return remember(email, code);
};
office.services.transcriber.prepare().catch((error: Error) => console.error(error.message));
console.log(`Demo with sample data; nothing is kept. Open ${office.url}/app/ and sign in as ${EMAIL}`);
