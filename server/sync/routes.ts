import { z } from 'zod';
import { InvalidInput } from '@/core/errors';
import { modelFor } from '@/core/models';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES } from '@/core/sync/protocol';
import { toIso } from '@/core/time';
import { sendJsonText, type Api } from '../http/api';
import { asRefusal, Refusal } from '../http/errors';
import type { Services } from '../services';
import { acceptWrite } from './accept';
import type { Write } from './store-versions';

const pushBody = z.object({
  changes: z
    .array(z.object({ resource: z.string(), record: z.unknown() }))
    .max(MAX_PUSH_CHANGES, `Push at most ${MAX_PUSH_CHANGES} changes at a time.`),
});

const pullQuery = z.object({
  cursor: z
    .string()
    .regex(/^([\w-]{1,40}\.\d{1,10})?$/, 'This is not a cursor from this server.')
    .optional(),
});

function check(
  { resource, record }: { resource: string; record: unknown },
  userId: string,
  now: number,
): Write | Refusal {
  try {
    const model = modelFor(resource);
    if (model?.scope !== 'own') throw new InvalidInput({ resource: 'This resource cannot be pushed.' });
    return acceptWrite(model, record, userId, now);
  } catch (error) {
    const refusal = asRefusal(error);
    if (!refusal) throw error;
    return refusal;
  }
}

export function syncRoutes(api: Api, { records, writer, now }: Services): void {
  api.post('/sync/push', { bodyLimit: MAX_PUSH_BYTES, schema: { body: pushBody } }, async ({ user, body }, reply) => {
    const checked = body.changes.map((change) => check(change, user.id, now()));
    const accepted = checked.filter((item): item is Write => !(item instanceof Refusal));
    const winners = (await writer.write(user.id, accepted)).values();
    const results = checked.map((item) =>
      item instanceof Refusal ? JSON.stringify({ error: item.body }) : `{"record":${winners.next().value}}`,
    );
    return sendJsonText(reply, `{"results":[${results.join()}],"serverTime":"${toIso(now())}"}`);
  });

  api.get('/sync/pull', { schema: { querystring: pullQuery } }, async ({ user, query }, reply) => {
    const { changes, ...position } = await records.changesSince(user.id, query.cursor || undefined);
    const rest = JSON.stringify({ ...position, serverTime: toIso(now()) });
    return sendJsonText(reply, `{"changes":[${changes.join()}],${rest.slice(1)}`);
  });
}
