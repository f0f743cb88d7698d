import { z } from 'zod';
import type { User } from '@/core/account/user';
import { InvalidInput } from '@/core/errors';
import { MODELS } from '@/core/models';
import { instant, plainDate } from '@/core/models/fields';
import { NEVER } from '@/core/models/lookup';
import type { Model, Stamped } from '@/core/models/model';
import { nextStamp } from '@/core/sync/merge';
import { HOUR_MS, toIso } from '@/core/time';
import type { Api } from '../http/api';
import { notFound, Refusal } from '../http/errors';
import type { Services } from '../services';
import { acceptWrite } from '../sync/accept';
import { describedBody, idParams, pageQuery } from '../sync/resource-routes';
import { Catalogue } from './catalogue';

/** No clock on Earth is further ahead of UTC. */
const EARLIEST_ZONE_MS = 14 * HOUR_MS;

const readerQuery = z.object({ today: plainDate.optional(), all: z.enum(['0', '1']).optional() });

function requireEditor(user: User): void {
  if (!user.isEditor) throw new Refusal(403, 'editors_only', 'Only editors can do this.');
}

function lastVisibleDate(user: User, { today, all }: z.infer<typeof readerQuery>, now: number): string {
  if (all === '1') {
    requireEditor(user);
    return NEVER;
  }
  const asked = today ?? toIso(now).slice(0, 10);
  const latest = toIso(now + EARLIEST_ZONE_MS).slice(0, 10);
  return asked < latest ? asked : latest;
}

function publishedResource(api: Api, { db, now }: Services, model: Model): void {
  const path = `/${model.resource}`;
  const tags = [model.resource];
  const catalogue = new Catalogue(db, model);

  function store(user: User, input: object): Promise<Stamped> {
    requireEditor(user);
    return catalogue.save(user.id, acceptWrite(model, input, user.id, now()).version);
  }

  api.get(path, { schema: { tags, querystring: pageQuery.extend(readerQuery.shape) } }, async ({ user, query }) =>
    catalogue.page(lastVisibleDate(user, query, now()), query.limit, query.cursor),
  );

  api.get(
    `${path}/:id`,
    { schema: { tags, params: idParams, querystring: readerQuery } },
    async ({ user, params, query }) => {
      const entry = await catalogue.get(params.id, lastVisibleDate(user, query, now()));
      if (!entry) throw notFound();
      return entry;
    },
  );

  api.put(
    `${path}/:id`,
    { schema: { tags, params: idParams, body: describedBody(model) } },
    async ({ user, params: { id }, body }) => {
      if ((body.id ?? id) !== id) throw new InvalidInput({ id: 'This id differs from the one in the address.' });
      return store(user, { ...body, id });
    },
  );

  api.delete(
    `${path}/:id`,
    { schema: { tags, params: idParams, querystring: z.object({ updatedAt: instant.optional() }) } },
    async ({ user, params: { id }, query }) => {
      const updatedAt = query.updatedAt ?? nextStamp(now(), (await catalogue.get(id, NEVER))?.updatedAt);
      return store(user, { id, updatedAt, deleted: true });
    },
  );
}

export function discoverRoutes(api: Api, services: Services): void {
  for (const model of MODELS) if (model.scope === 'published') publishedResource(api, services, model);
}
