import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { InvalidInput } from '@/core/errors';
import { MODELS } from '@/core/models';
import { instant, recordId } from '@/core/models/fields';
import { envelope, type Model } from '@/core/models/model';
import { nextStamp } from '@/core/sync/merge';
import { sendJsonText, type Api } from '../http/api';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { acceptWrite } from './accept';
import type { Page } from './record-reader';

export const pageQuery = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(200),
  cursor: recordId.or(z.literal('')).default(''),
});

export const idParams = z.object({ id: recordId });

export function sendPage(reply: FastifyReply, { bodies, cursor }: Page): FastifyReply {
  return sendJsonText(reply, `{"items":[${bodies.join()}],"cursor":${JSON.stringify(cursor)}}`);
}

/** Describes a model's body to OpenAPI. `acceptWrite` does the checking, the same for REST and sync. */
export function describedBody(model: Model): z.ZodType<Record<string, unknown>> {
  const [stamp, fields] = [envelope.omit({ deleted: true }), model.fields].map((schema) =>
    z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0' }),
  );
  return z.looseObject({}).meta({
    properties: { ...stamp?.properties, ...fields?.properties },
    required: [...(stamp?.required ?? []), ...(fields?.required ?? [])],
  });
}

function ownResource(api: Api, { records, writer, now }: Services, model: Model): void {
  const path = `/${model.resource}`;
  const tags = [model.resource];

  async function store(reply: FastifyReply, userId: string, input: object): Promise<FastifyReply> {
    const winners = await writer.write(userId, [acceptWrite(model, input, userId, now())]);
    return sendJsonText(reply, winners.join());
  }

  api.get(path, { schema: { tags, querystring: pageQuery } }, async ({ user, query }, reply) =>
    sendPage(reply, await records.page(user.id, model, query.limit, query.cursor)),
  );

  api.get(`${path}/:id`, { schema: { tags, params: idParams } }, async ({ user, params }) => {
    const record = await records.get(user.id, model, params.id);
    if (!record) throw notFound();
    return record;
  });

  api.put(
    `${path}/:id`,
    { schema: { tags, params: idParams, body: describedBody(model) } },
    async ({ user, params: { id }, body }, reply) => {
      if ((body.id ?? id) !== id) throw new InvalidInput({ id: 'This id differs from the one in the address.' });
      return store(reply, user.id, { ...body, id });
    },
  );

  api.delete(
    `${path}/:id`,
    { schema: { tags, params: idParams, querystring: z.object({ updatedAt: instant.optional() }) } },
    async ({ user, params: { id }, query }, reply) => {
      const updatedAt = query.updatedAt ?? nextStamp(now(), (await records.get(user.id, model, id))?.updatedAt);
      return store(reply, user.id, { id, updatedAt, deleted: true });
    },
  );
}

export function resourceRoutes(api: Api, services: Services): void {
  for (const model of MODELS) if (model.scope === 'own') ownResource(api, services, model);
}
