import { z } from 'zod';
import { InvalidInput, parseOrThrow } from '@/core/errors';
import { conversationModel, messageModel } from '@/core/messages/models';
import { instant, recordId } from '@/core/models/fields';
import { envelope, parseFields, type Model } from '@/core/models/model';
import type { Database } from '../db/schema';
import type { Api } from '../http/api';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import type { Page } from '../sync/record-reader';
import { describedBody, idParams, pageQuery, sendPage } from '../sync/resource-routes';
import { Chat } from './chat';
import { memberLookup } from './member-lookup';

const messageQuery = pageQuery.extend({ conversationId: recordId.optional() });

/** Oldest first. The cursor is the last message's stamp. */
async function threadPage(db: Database, userId: string, thread: string, limit: number, after: string): Promise<Page> {
  const rows = await db
    .selectFrom('records')
    .select(['span_from', 'body'])
    .where('user_id', '=', userId)
    .where('resource', '=', messageModel.resource)
    .where('deleted', '=', 0)
    .where('grp', '=', thread)
    .where('span_from', '>', after)
    .orderBy('span_from')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  return {
    bodies: page.map(({ body }) => body),
    cursor: rows.length > limit ? (page.at(-1)?.span_from ?? null) : null,
  };
}

export function messageRoutes(api: Api, services: Services): void {
  const { db, records, now } = services;
  const chat = new Chat(services);
  memberLookup(api, services);

  for (const model of [conversationModel, messageModel] as Model[]) {
    const schema = { tags: [model.resource], params: idParams };
    api.get(`/${model.resource}/:id`, { schema }, async ({ user, params }) => {
      const record = await records.get(user.id, model, params.id);
      if (!record) throw notFound();
      return record;
    });
  }

  const conversations = { tags: [conversationModel.resource] };

  api.get('/conversations', { schema: { ...conversations, querystring: pageQuery } }, async ({ user, query }, reply) =>
    sendPage(reply, await records.page(user.id, conversationModel, query.limit, query.cursor)),
  );

  api.put(
    '/conversations/:id',
    { schema: { ...conversations, params: idParams, body: describedBody(conversationModel) } },
    async ({ user, params: { id }, body }) => {
      if ((body.id ?? id) !== id) throw new InvalidInput({ id: 'This id differs from the one in the address.' });
      return chat.start(user.id, id, parseFields(conversationModel, body, now()).memberIds);
    },
  );

  api.post(
    '/conversations/:id/read',
    { schema: { ...conversations, params: idParams, body: z.object({ upTo: instant }) } },
    async ({ user, params, body }) => chat.markRead(user.id, params.id, body.upTo),
  );

  const messages = { tags: [messageModel.resource] };

  api.get('/messages', { schema: { ...messages, querystring: messageQuery } }, async ({ user, query }, reply) => {
    const { conversationId, limit, cursor } = query;
    if (!conversationId) return sendPage(reply, await records.page(user.id, messageModel, limit, cursor));
    if (!(await records.get(user.id, conversationModel, conversationId))) throw notFound();
    return sendPage(reply, await threadPage(db, user.id, conversationId, limit, cursor));
  });

  api.post('/messages', { schema: { ...messages, body: describedBody(messageModel) } }, async ({ user, body }) =>
    chat.send(user.id, { id: parseOrThrow(envelope, body).id, ...parseFields(messageModel, body, now()) }),
  );
}
