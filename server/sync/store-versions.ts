import { lookupColumns } from '@/core/models/lookup';
import { isTombstone, type Model, type Stamped } from '@/core/models/model';
import { mergeVersions } from '@/core/sync/merge';
import type { Database, RecordRow } from '../db/schema';

// Eleven parameters a row, under SQLite's limit of 32,766 a statement.
const ROWS_PER_STATEMENT = 1000;

export interface Write {
  model: Model;
  version: Stamped;
}

export interface Outcome {
  /** The JSON of the stored winner, for each write in order. */
  winners: string[];
  changed: boolean;
}

const keyOf = (resource: string, id: string): string => `${resource}/${id}`;

function* chunks<Item>(items: Item[]): Generator<Item[]> {
  for (let at = 0; at < items.length; at += ROWS_PER_STATEMENT) yield items.slice(at, at + ROWS_PER_STATEMENT);
}

async function storedBodies(trx: Database, userId: string, writes: Write[]): Promise<Map<string, string>> {
  const bodies = new Map<string, string>();
  for (const model of new Set(writes.map((write) => write.model))) {
    for (const ids of chunks(writes.filter((write) => write.model === model).map(({ version }) => version.id))) {
      const rows = await trx
        .selectFrom('records')
        .select(['id', 'body'])
        .where('user_id', '=', userId)
        .where('resource', '=', model.resource)
        .where('id', 'in', ids)
        .execute();
      for (const { id, body } of rows) bodies.set(keyOf(model.resource, id), body);
    }
  }
  return bodies;
}

async function upsert(trx: Database, rows: RecordRow[]): Promise<void> {
  const replaced = ['seq', 'deleted', 'grp', 'span_from', 'span_to', 'words', 'body'] as const;
  for (const values of chunks(rows)) {
    await trx
      .insertInto('records')
      .values(values)
      .onConflict((conflict) =>
        conflict
          .columns(['user_id', 'resource', 'id'])
          .doUpdateSet((eb) => Object.fromEntries(replaced.map((name) => [name, eb.ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}

/**
 * Applies last-write-wins to one user's records inside a transaction. Undefined if the user is gone.
 * It locks the user's counter, so callers that write for several users must go in id order.
 */
export async function storeVersions(trx: Database, userId: string, writes: Write[]): Promise<Outcome | undefined> {
  const counter = trx.updateTable('users').where('id', '=', userId);
  const locked = await counter
    .set((eb) => ({ last_seq: eb.ref('last_seq') }))
    .returning('last_seq')
    .executeTakeFirst();
  if (!locked) return undefined;

  const bodies = await storedBodies(trx, userId, writes);
  const rows = new Map<string, RecordRow>();
  let seq = locked.last_seq;
  const winners = writes.map(({ model, version }) => {
    const key = keyOf(model.resource, version.id);
    const stored = bodies.get(key);
    const winner = stored ? mergeVersions(model, JSON.parse(stored), version) : version;
    const body = JSON.stringify(winner);
    if (body === stored) return body;
    bodies.set(key, body);
    rows.set(key, {
      user_id: userId,
      resource: model.resource,
      id: version.id,
      seq: ++seq,
      deleted: isTombstone(winner) ? 1 : 0,
      ...lookupColumns(model, winner),
      body,
    });
    return body;
  });

  if (rows.size) {
    await upsert(trx, [...rows.values()]);
    await counter.set({ last_seq: seq }).execute();
  }
  return { winners, changed: rows.size > 0 };
}
