import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Database } from '../db/schema';
import { signedOut } from '../http/errors';
import type { Hints } from './hints';
import { storeVersions, type Outcome, type Write } from './store-versions';

interface Batch {
  writesByUser: Map<string, Write[]>;
  committed: Promise<Map<string, Outcome | undefined>>;
}

/** Commits the writes that arrive together in one transaction, so that they share one flush to disk. */
export class RecordWriter {
  private gathering?: Batch;
  private previous: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly db: Database,
    private readonly hints: Hints,
  ) {}

  /** Resolves with each stored winner's JSON once it is durable. */
  async write(userId: string, writes: Write[]): Promise<string[]> {
    if (!writes.length) return [];
    const batch = (this.gathering ??= this.startBatch());
    const queued = batch.writesByUser.get(userId) ?? [];
    batch.writesByUser.set(userId, queued);
    const end = queued.push(...writes);
    const outcome = (await batch.committed).get(userId);
    if (!outcome) throw signedOut();
    return outcome.winners.slice(end - writes.length, end);
  }

  private startBatch(): Batch {
    const writesByUser = new Map<string, Write[]>();
    const committed = this.previous.then(async () => {
      await nextTurn();
      this.gathering = undefined;
      return this.commit(writesByUser);
    });
    this.previous = committed.catch(() => undefined);
    return { writesByUser, committed };
  }

  private async commit(writesByUser: Map<string, Write[]>): Batch['committed'] {
    const outcomes = new Map<string, Outcome | undefined>();
    await this.db.transaction().execute(async (trx) => {
      for (const [userId, writes] of [...writesByUser].sort(([a], [b]) => (a < b ? -1 : 1))) {
        outcomes.set(userId, await storeVersions(trx, userId, writes));
      }
    });
    for (const [userId, outcome] of outcomes) if (outcome?.changed) this.hints.publish(userId, 'records');
    return outcomes;
  }
}
