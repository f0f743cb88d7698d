import { Readable } from 'node:stream';
import { z } from 'zod';
import { emailAddress, profileChanges, signInCode, userSchema, type User } from '@/core/account/user';
import { MODELS } from '@/core/models';
import type { Api } from '../http/api';
import type { Services } from '../services';
import type { RecordReader } from '../sync/record-reader';

// An office shares one address: this lets 200 people sign in within an hour, with several tries each.
const PER_ADDRESS = { rateLimit: { max: 2000, timeWindow: '1 hour' } };
const EXPORT_PAGE = 2000;

export function signInRoutes(api: Api, { accounts, codes, now }: Services): void {
  api.post(
    '/auth/code',
    { config: PER_ADDRESS, schema: { security: [], body: z.object({ email: emailAddress }) } },
    async ({ body }, reply) => {
      await codes.send(body.email);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/verify',
    {
      config: PER_ADDRESS,
      schema: {
        security: [],
        body: z.object({ email: emailAddress, code: signInCode }),
        response: { 200: z.object({ token: z.string(), user: userSchema }) },
      },
    },
    async ({ body }) => {
      await codes.redeem(body.email, body.code);
      return accounts.startSession(body.email, now());
    },
  );
}

async function* exportOf(user: User, records: RecordReader): AsyncGenerator<string> {
  yield `{"user":${JSON.stringify(user)}`;
  for (const model of MODELS.filter(({ scope }) => scope !== 'published')) {
    yield `,"${model.resource}":[`;
    let cursor: string | null = '';
    while (cursor !== null) {
      const page = await records.page(user.id, model, EXPORT_PAGE, cursor);
      yield (cursor && page.bodies.length ? ',' : '') + page.bodies.join();
      cursor = page.cursor;
    }
    yield ']';
  }
  yield '}';
}

export function accountRoutes(api: Api, { accounts, codes, hints, records, now }: Services): void {
  const response = { 200: userSchema };

  api.post('/auth/logout', async ({ user, token }, reply) => {
    await accounts.endSession(token);
    hints.publish(user.id, 'sessions');
    return reply.status(204).send();
  });

  api.get('/me', { schema: { response } }, async ({ user }) => user);

  api.patch('/me', { schema: { body: profileChanges, response } }, async ({ user, body }) => {
    const updated = await accounts.update(user, body);
    hints.publish(user.id, 'profile');
    return updated;
  });

  api.delete('/me', async ({ user }, reply) => {
    for (const memberId of await accounts.remove(user.id, now())) hints.publish(memberId, 'records');
    await codes.forget(user.email);
    hints.publish(user.id, 'sessions');
    return reply.status(204).send();
  });

  api.get('/me/export', ({ user }, reply) =>
    reply.type('application/json; charset=utf-8').send(Readable.from(exportOf(user, records))),
  );
}
