import { sql, type SelectQueryBuilder } from 'kysely';
import { searchPatterns, type RecordQuery } from '@/core/models/lookup';
import type { Model, Stored } from '@/core/models/model';
import type { Database, Tables } from '../db/schema';
import { signedOut } from '../http/errors';

const PULL_PAGE = 2000;
const PULL_PAGE_CHARACTERS = 2_000_000;

type RecordSelect = SelectQueryBuilder<Tables, 'records', object>;

export interface Page {
  /** Each record's JSON. */
  bodies: string[];
  cursor: string | null;
}

export interface ChangePage {
  /** Each change's JSON. */
  changes: string[];
  cursor: string;
  more: boolean;
  progress: number;
  reset: boolean;
}

/** Reads one user's records. */
export class RecordReader {
  constructor(private readonly db: Database) {}

  async get<Fields extends object>(
    userId: string,
    model: Model<Fields>,
    id: string,
  ): Promise<Stored<Fields> | undefined> {
    const row = await this.living(userId, model).select('body').where('id', '=', id).executeTakeFirst();
    return row && JSON.parse(row.body);
  }

  /** Ordered by `lookup.from`. Name the group where the model has one, or the index cannot narrow the range. */
  async find<Fields extends object>(
    userId: string,
    model: Model<Fields>,
    query: RecordQuery = {},
  ): Promise<Stored<Fields>[]> {
    let select = this.matching(userId, model, query)
      .select('body')
      .orderBy('span_from', query.descending ? 'desc' : 'asc');
    if (query.limit !== undefined) select = select.limit(query.limit);
    return (await select.execute()).map((row) => JSON.parse(row.body));
  }

  async count(userId: string, model: Model, query: RecordQuery = {}): Promise<number> {
    const row = await this.matching(userId, model, query)
      .select((eb) => eb.fn.countAll().as('total'))
      .executeTakeFirstOrThrow();
    return Number(row.total);
  }

  async page(userId: string, model: Model, limit: number, after: string): Promise<Page> {
    const rows = await this.living(userId, model)
      .select(['id', 'body'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(limit + 1)
      .execute();
    const page = rows.slice(0, limit);
    return { bodies: page.map((row) => row.body), cursor: rows.length > limit ? (page.at(-1)?.id ?? null) : null };
  }

  /** A cursor is `EPOCH.SEQ`. One from another epoch, or past the counter, predates a restored backup. */
  async changesSince(userId: string, cursor: string | undefined): Promise<ChangePage> {
    const head = await this.db
      .selectFrom(['users', 'meta'])
      .select(['last_seq', 'meta.value as epoch'])
      .where('users.id', '=', userId)
      .where('meta.name', '=', 'epoch')
      .executeTakeFirst();
    if (!head) throw signedOut();
    const [epoch, seq] = cursor?.split('.') ?? [head.epoch, 0];
    const reset = epoch !== head.epoch || Number(seq) > head.last_seq;
    let reached = reset ? 0 : Number(seq);
    const rows = await this.db
      .selectFrom('records')
      .select(['resource', 'seq', 'body'])
      .where('user_id', '=', userId)
      .where('seq', '>', reached)
      .orderBy('seq')
      .limit(PULL_PAGE + 1)
      .execute();
    const changes: string[] = [];
    let size = 0;
    for (const row of rows) {
      if (changes.length === PULL_PAGE || size > PULL_PAGE_CHARACTERS) break;
      changes.push(`{"resource":"${row.resource}","record":${row.body}}`);
      size += row.body.length;
      reached = row.seq;
    }
    const more = changes.length < rows.length;
    return {
      changes,
      cursor: `${head.epoch}.${reached}`,
      more,
      progress: more ? Math.min(1, reached / head.last_seq) : 1,
      reset,
    };
  }

  private living(userId: string, model: Model): RecordSelect {
    return this.db
      .selectFrom('records')
      .where('user_id', '=', userId)
      .where('resource', '=', model.resource)
      .where('deleted', '=', 0);
  }

  private matching(
    userId: string,
    model: Model,
    { group, since, before, reaching, search }: RecordQuery,
  ): RecordSelect {
    let select = this.living(userId, model);
    if (group !== undefined) select = select.where('grp', '=', group);
    if (since) select = select.where('span_from', '>=', since);
    if (before) select = select.where('span_from', '<', before);
    if (reaching) select = select.where('span_to', '>=', reaching);
    for (const pattern of searchPatterns(search ?? ''))
      select = select.where(sql<boolean>`words like ${pattern} escape '!'`);
    return select;
  }
}
