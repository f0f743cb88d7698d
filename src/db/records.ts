import { searchPatterns, type RecordQuery } from '@/core/models/lookup';
import { isTombstone, parseFields, type Model, type Stamped, type Stored } from '@/core/models/model';
import { nextStamp } from '@/core/sync/merge';
import type { LocalDatabase, Sql, SqlValue } from './database';
import { readRows, rowKey, writeRows, type Row } from './rows';

/** Saves `draft` under `id`, or deletes the record when `draft` is null. */
export interface Edit {
  model: Model;
  id: string;
  draft: unknown;
}

export interface RecordsContext {
  userId: string;
  /** Corrected by the server's clock. */
  now(): number;
  newId(): string;
  onChange(resources: string[], origin: 'edit' | 'sync'): void;
}

export class RecordGone extends Error {}

function matching(model: Model, { group, since, before, reaching, search }: RecordQuery): [string, SqlValue[]] {
  const conditions: [string, string | undefined][] = [
    ['resource = ?', model.resource],
    ['grp = ?', group],
    ['span_from >= ?', since],
    ['span_from < ?', before],
    ['span_to >= ?', reaching],
    ...searchPatterns(search ?? '').map((pattern): [string, string] => ["words LIKE ? ESCAPE '!'", pattern]),
  ];
  const given = conditions.filter((condition): condition is [string, string] => condition[1] !== undefined);
  return [
    `FROM records WHERE deleted = 0 AND ${given.map(([sql]) => sql).join(' AND ')}`,
    given.map(([, value]) => value),
  ];
}

async function living<Fields extends object>(
  sql: Sql,
  model: Model<Fields>,
  id: string,
): Promise<Stored<Fields> | undefined> {
  const [row] = await sql.all<{ body: string }>(
    'SELECT body FROM records WHERE resource = ? AND id = ? AND deleted = 0',
    [model.resource, id],
  );
  return row && JSON.parse(row.body);
}

/** One account's records on this phone. Edits are checked, stamped and queued for the server. */
export class LocalRecords {
  constructor(
    readonly db: LocalDatabase,
    readonly context: RecordsContext,
  ) {}

  get<Fields extends object>(model: Model<Fields>, id: string): Promise<Stored<Fields> | undefined> {
    return living(this.db, model, id);
  }

  /** Ordered by `lookup.from`. Name the group (`''` where the model has none), or the index cannot narrow the range. */
  async find<Fields extends object>(model: Model<Fields>, query: RecordQuery = {}): Promise<Stored<Fields>[]> {
    const [from, params] = matching(model, query);
    const rows = await this.db.all<{ body: string }>(
      `SELECT body ${from} ORDER BY span_from ${query.descending ? 'DESC' : 'ASC'} LIMIT ?`,
      [...params, query.limit ?? -1],
    );
    return rows.map((row) => JSON.parse(row.body));
  }

  async count(model: Model, query: RecordQuery = {}): Promise<number> {
    const [from, params] = matching(model, query);
    const [row] = await this.db.all<{ total: number }>(`SELECT count(*) AS total ${from}`, params);
    return row?.total ?? 0;
  }

  /** Creates or replaces a record. Saving a deleted one under its id brings it back. Throws `InvalidInput`. */
  async save<Fields extends object, Draft>(
    model: Model<Fields, Draft>,
    draft: NoInfer<Draft>,
    id?: string,
  ): Promise<Stored<Fields>> {
    const { now, newId } = this.context;
    id ??= model.naturalId?.(parseFields(model, draft, now())) ?? newId();
    const [saved] = await this.apply([{ model, id, draft }]);
    return saved as Stored<Fields>;
  }

  /** Changes the latest version, so that what a sync just brought is kept. Throws `RecordGone`. */
  async update<Fields extends object, Draft>(
    model: Model<Fields, Draft>,
    id: string,
    change: (current: Stored<Fields>) => Partial<NoInfer<Draft>>,
  ): Promise<Stored<Fields>> {
    const [saved] = await this.apply(async (tx) => {
      const current = await living(tx, model, id);
      if (!current) throw new RecordGone();
      return [{ model, id, draft: { ...current, ...change(current) } }];
    });
    return saved as Stored<Fields>;
  }

  async remove(model: Model, id: string): Promise<void> {
    await this.apply([{ model, id, draft: null }]);
  }

  /** All or nothing. The edits may be worked out inside the transaction. */
  async apply(edits: Edit[] | ((tx: Sql) => Promise<Edit[]>)): Promise<Stamped[]> {
    const changed = new Map<string, Row>();
    const versions = await this.db.transaction(async (tx) => {
      const list = Array.isArray(edits) ? edits : await edits(tx);
      const stored = await readRows(tx, list);
      const results = list.map((edit) => {
        const key = rowKey(edit.model, edit.id);
        const row = changed.get(key) ?? stored.get(key);
        const version = this.edited(edit, row?.version);
        const isSame =
          JSON.stringify({ ...version, updatedAt: row?.version.updatedAt }) === JSON.stringify(row?.version);
        if (row && isSame) return row.version;
        changed.set(key, { model: edit.model, version, state: 'unsent', syncedStamp: row?.syncedStamp ?? null });
        return version;
      });
      await writeRows(tx, [...changed.values()]);
      return results;
    });
    if (changed.size)
      this.context.onChange([...new Set([...changed.values()].map((row) => row.model.resource))], 'edit');
    return versions;
  }

  private edited({ model, id, draft }: Edit, previous: Stamped | undefined): Stamped & { deleted?: true } {
    const now = this.context.now();
    const updatedAt = nextStamp(now, previous?.updatedAt);
    if (draft === null) return { id, updatedAt, deleted: true };
    const record = { id, updatedAt, userId: this.context.userId, ...parseFields(model, draft, now) };
    const before = previous && !isTombstone(previous) ? (previous as Stored<object>) : undefined;
    return model.parts?.stamp(record, before) ?? record;
  }
}
