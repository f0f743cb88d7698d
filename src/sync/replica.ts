import type { ErrorBody } from '@/core/errors';
import { modelFor, MODELS } from '@/core/models';
import { isTombstone, type Model, type Stamped, type Stored } from '@/core/models/model';
import { mergeVersions, nextStamp } from '@/core/sync/merge';
import { MAX_PUSH_BYTES, MAX_PUSH_CHANGES, type Change, type PullReply, type PushResult } from '@/core/sync/protocol';
import type { Sql } from '../db/database';
import { readValue, writeValue } from '../db/local-values';
import type { LocalRecords } from '../db/records';
import { readRows, rowKey, writeRows, type Row } from '../db/rows';

// A character takes up to three bytes of UTF-8.
const MAX_PUSH_CHARACTERS = MAX_PUSH_BYTES / 4;
const OWN_RESOURCES = JSON.stringify(MODELS.filter(({ scope }) => scope === 'own').map(({ resource }) => resource));

export interface Rejected extends Change {
  message: string;
}

function isSame(one: Stamped, other: Stamped): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** The server's version replaces a synced row, and never a newer local edit. */
function withRemote(model: Model, row: Row | undefined, remote: Stamped): Row {
  const version = row && row.state !== 'synced' ? mergeVersions(model, row.version, remote) : remote;
  const state = version === remote || isSame(version, remote) ? 'synced' : 'unsent';
  return { model, version, state, syncedStamp: remote.updatedAt };
}

/** What sync does to the local database. */
export class Replica {
  constructor(private readonly records: LocalRecords) {}

  cursor(): Promise<string | undefined> {
    return readValue<string>(this.records.db, 'cursor');
  }

  async counts(): Promise<{ unsent: number; rejected: number }> {
    const rows = await this.records.db.all<{ state: string; total: number }>(
      "SELECT state, count(*) AS total FROM records WHERE state <> 'synced' GROUP BY state",
    );
    const total = (state: Row['state']): number => rows.find((row) => row.state === state)?.total ?? 0;
    return { unsent: total('unsent'), rejected: total('rejected') };
  }

  async nextToPush(): Promise<Change[]> {
    let size = 0;
    return (await this.waiting('unsent'))
      .filter(({ body }, index) => (size += body.length) < MAX_PUSH_CHARACTERS || index === 0)
      .map(({ resource, body }) => ({ resource, record: JSON.parse(body) }));
  }

  async rejected(): Promise<Rejected[]> {
    const rows = await this.waiting('rejected');
    return rows.map(({ resource, body, rejection }) => ({ resource, record: JSON.parse(body), message: rejection }));
  }

  requeueRejected(): Promise<void> {
    return this.records.db.run("UPDATE records SET state = 'unsent' WHERE state <> 'synced'");
  }

  /** A page and its cursor are saved together. */
  savePage({ changes, cursor, reset }: PullReply): Promise<void> {
    return this.revise(changes, withRemote, async (tx) => {
      if (reset) {
        await tx.run(
          "UPDATE records SET state = 'unsent' WHERE state = 'synced' AND resource IN (SELECT value FROM json_each(?))",
          [OWN_RESOURCES],
        );
      }
      await writeValue(tx, 'cursor', cursor);
    });
  }

  /** Stores what the server said of records outside a pull. */
  saveRemote(changes: Change[]): Promise<void> {
    return this.revise(changes, withRemote);
  }

  /** Drops the local edit in favour of the server's version. */
  replace(change: Change): Promise<void> {
    return this.revise([change], (model, _row, remote) => withRemote(model, undefined, remote));
  }

  saveResults(sent: Change[], results: PushResult[]): Promise<void> {
    return this.revise(sent, (model, row, sentVersion, index) => {
      const result = results[index];
      if (!row || !result) return undefined;
      const editedSince = !isSame(row.version, sentVersion);
      if (!result.error) return withRemote(model, editedSince ? row : undefined, result.record);
      return editedSince ? undefined : this.refused(row, result.error);
    });
  }

  private refused(row: Row, error: ErrorBody): Row {
    const updatedAt = nextStamp(this.records.context.now(), row.syncedStamp);
    if (error.code !== 'clock_ahead' || updatedAt >= row.version.updatedAt) {
      return { ...row, state: 'rejected', rejection: error.message };
    }
    const version = { ...row.version, updatedAt };
    return {
      ...row,
      version: isTombstone(version) ? version : (row.model.parts?.settle(version as Stored<object>) ?? version),
    };
  }

  private waiting(state: Row['state']): Promise<{ resource: string; body: string; rejection: string }[]> {
    // The first condition lets SQLite use the partial index.
    return this.records.db.all(
      "SELECT resource, body, rejection FROM records WHERE state <> 'synced' AND state = ? LIMIT ?",
      [state, MAX_PUSH_CHANGES],
    );
  }

  private async revise(
    changes: Change[],
    next: (model: Model, row: Row | undefined, record: Stamped, index: number) => Row | undefined,
    first?: (tx: Sql) => Promise<void>,
  ): Promise<void> {
    const known = changes.flatMap(({ resource, record }, index) => {
      const model = modelFor(resource);
      return model ? { model, id: record.id, record, index } : [];
    });
    const changed = new Set<string>();
    await this.records.db.transaction(async (tx) => {
      await first?.(tx);
      const stored = await readRows(tx, known);
      const rows = known.flatMap(({ model, id, record, index }) => {
        const before = stored.get(rowKey(model, id));
        const row = next(model, before, record, index);
        if (!row) return [];
        const isNew = !before || !isSame(before.version, row.version);
        if (isNew) changed.add(model.resource);
        return isNew || before.state !== row.state || before.syncedStamp !== row.syncedStamp ? row : [];
      });
      await writeRows(tx, rows);
    });
    if (changed.size) this.records.context.onChange([...changed], 'sync');
  }
}
