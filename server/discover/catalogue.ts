import { isTombstone, type Model, type Stamped } from '@/core/models/model';
import { laterOf } from '@/core/sync/merge';
import type { Database, Tables } from '../db/schema';

type Row = Pick<Tables['published'], 'body' | 'author_id'>;
type Entry = Stamped & { authorId?: string | null };

// The author is a column only, so that deleting their account leaves no trace of them.
function toEntry({ body, author_id }: Row): Entry {
  const version: Stamped = JSON.parse(body);
  return isTombstone(version) ? version : { ...version, authorId: author_id };
}

/** One published resource. `upTo` is the last publish date that the reader may see. */
export class Catalogue {
  constructor(
    private readonly db: Database,
    private readonly model: Model,
  ) {}

  async get(id: string, upTo: string): Promise<Entry | undefined> {
    return (await this.visible(upTo, '=', id, 1))[0];
  }

  async page(upTo: string, limit: number, after: string): Promise<{ items: Entry[]; cursor: string | null }> {
    const found = await this.visible(upTo, '>', after, limit + 1);
    const items = found.slice(0, limit);
    return { items, cursor: found.length > limit ? (items.at(-1)?.id ?? null) : null };
  }

  /** Last write wins, and the first author stays. Returns the winner. */
  save(authorId: string, written: Stamped & { userId?: string; publishOn?: string }): Promise<Entry> {
    const { userId: _writer, ...version } = written;
    const { resource } = this.model;
    const columns = {
      deleted: isTombstone(written) ? (1 as const) : (0 as const),
      publish_on: written.publishOn ?? '',
      body: JSON.stringify(version),
    };
    return this.db.transaction().execute(async (trx) => {
      // Inserts the row, or locks the one that is there.
      const stored = await trx
        .insertInto('published')
        .values({ resource, id: version.id, author_id: authorId, ...columns })
        .onConflict((conflict) => conflict.columns(['resource', 'id']).doUpdateSet({ resource }))
        .returning(['body', 'author_id'])
        .executeTakeFirstOrThrow();
      if (laterOf<Stamped>(JSON.parse(stored.body), version) !== version) return toEntry(stored);
      await trx
        .updateTable('published')
        .set(columns)
        .where('resource', '=', resource)
        .where('id', '=', version.id)
        .execute();
      return toEntry({ ...stored, ...columns });
    });
  }

  private async visible(upTo: string, relation: '=' | '>', id: string, limit: number): Promise<Entry[]> {
    const rows = await this.db
      .selectFrom('published')
      .select(['body', 'author_id'])
      .where('resource', '=', this.model.resource)
      .where('deleted', '=', 0)
      .where('publish_on', '<=', upTo)
      .where('id', relation, id)
      .orderBy('id')
      .limit(limit)
      .execute();
    return rows.map(toEntry);
  }
}
