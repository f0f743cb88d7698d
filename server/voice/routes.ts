import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { InvalidInput } from '@/core/errors';
import { toIso } from '@/core/time';
import { voiceRequest } from '@/core/voice/protocol';
import { MAX_REPLY_LENGTH, voiceTurnModel, type VoiceTurn } from '@/core/voice/turn';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { readWav } from './speech/wav';

// Twice 30 s of 48 kHz stereo, so that a clip that is too long is told why.
const MAX_CLIP_BYTES = 12 * 1024 * 1024;

export function voiceRoutes(api: Api, services: Services): void {
  api.post(
    '/voice/transcribe',
    {
      bodyLimit: MAX_CLIP_BYTES,
      schema: { consumes: ['audio/wav'], response: { 200: z.object({ transcript: z.string() }) } },
    },
    async ({ body }) => {
      if (!Buffer.isBuffer(body)) throw new InvalidInput({ audio: 'Send the clip as audio/wav.' });
      return { transcript: await services.transcriber.transcribe(readWav(body)) };
    },
  );

  api.post('/voice', { schema: { body: voiceRequest } }, async ({ user, body: request }) => {
    const answer = await services.assistant({ request, user, services });
    const at = toIso(services.now());
    const turn: VoiceTurn = {
      id: randomUUID(),
      updatedAt: at,
      userId: user.id,
      transcript: request.transcript,
      reply: answer.reply.slice(0, MAX_REPLY_LENGTH),
      intent: answer.intent,
      at,
    };
    await services.writer.write(user.id, [{ model: voiceTurnModel, version: turn }]);
    return answer;
  });
}
