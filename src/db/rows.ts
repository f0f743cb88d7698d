import { lookupColumns } from '@/core/models/lookup';
import { isTombstone, type Model, type Stamped } from '@/core/models/model';
import type { Sql } from './database';

const ROWS_PER_STATEMENT = 2000;

/** A record as this phone holds it. */
export interface Row {
  model: Model;
  version: Stamped;
  state: 'synced' | 'unsent' | 'rejected';
  /** The stamp of the server's version when it was last seen. */
  syncedStamp: string | null;
  rejection?: string;
}

export function rowKey(model: Model, id: string): string {
  return `${model.resource}/${id}`;
}

export async function readRows(sql: Sql, keys: { model: Model; id: string }[]): Promise<Map<string, Row>> {
  const rows = new Map<string, Row>();
  for (const model of new Set(keys.map((key) => key.model))) {
    const ids = keys.filter((key) => key.model === model).map((key) => key.id);
    const found = await sql.all<Pick<Row, 'state' | 'syncedStamp'> & { body: string }>(
      `SELECT body, state, synced_stamp AS syncedStamp FROM records
       WHERE resource = ? AND id IN (SELECT value FROM json_each(?))`,
      [model.resource, JSON.stringify(ids)],
    );
    for (const { body, ...status } of found) {
      const version: Stamped = JSON.parse(body);
      rows.set(rowKey(model, version.id), { model, version, ...status });
    }
  }
  return rows;
}

/** Many rows go through one JSON parameter, which in a browser is nine times as fast as one statement each. */
export async function writeRows(sql: Sql, rows: Row[]): Promise<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_STATEMENT) {
    const values = rows.slice(at, at + ROWS_PER_STATEMENT).map(({ model, version, state, syncedStamp, rejection }) => {
      const { grp, span_from, span_to, words } = lookupColumns(model, version);
      const deleted = Number(isTombstone(version));
      const body = JSON.stringify(version);
      return [model.resource, version.id, deleted, grp, span_from, span_to, state, syncedStamp, rejection, words, body];
    });
    await sql.run(
      `INSERT INTO records (resource, id, deleted, grp, span_from, span_to, state, synced_stamp, rejection, words, body)
       SELECT value->>0, value->>1, value->>2, value->>3, value->>4, value->>5, value->>6, value->>7, value->>8,
              value->>9, value->>10
       FROM json_each(?) WHERE true
       ON CONFLICT (resource, id) DO UPDATE SET
         deleted = excluded.deleted, grp = excluded.grp, span_from = excluded.span_from, span_to = excluded.span_to,
         state = excluded.state, synced_stamp = excluded.synced_stamp, rejection = excluded.rejection,
         words = excluded.words, body = excluded.body`,
      [JSON.stringify(values)],
    );
  }
}
