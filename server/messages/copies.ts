import { conversationModel, type Colleague, type Conversation } from '@/core/messages/models';
import { nextStamp } from '@/core/sync/merge';
import type { Database } from '../db/schema';
import { storeVersions, type Write } from '../sync/store-versions';

export function findColleagues(db: Database, by: 'id' | 'email', values: string[]): Promise<Colleague[]> {
  if (!values.length) return Promise.resolve([]);
  return db
    .selectFrom('users')
    .select(['id', 'display_name as displayName', 'email'])
    .where(by, 'in', values)
    .orderBy('email')
    .execute();
}

/** Conversations are locked before any user, and in id order. */
export async function lockConversation(trx: Database, id: string): Promise<Conversation | undefined> {
  const row = await trx
    .updateTable('conversations')
    .set((eb) => ({ body: eb.ref('body') }))
    .where('id', '=', id)
    .returning('body')
    .executeTakeFirst();
  return row && JSON.parse(row.body);
}

/** Gathers one transaction's changes to the members' own copies, which reach them by the ordinary pull. */
export class Copies {
  private readonly writes = new Map<string, Write[]>();

  constructor(private readonly trx: Database) {}

  add(memberIds: string[], writes: Write[]): void {
    for (const id of memberIds) this.writes.set(id, (this.writes.get(id) ?? []).concat(writes));
  }

  /** Saves a locked conversation under a new stamp, with its members' present names. */
  async revise(changed: Conversation, now: number): Promise<Conversation> {
    const members = await findColleagues(this.trx, 'id', changed.memberIds);
    const version = { ...changed, members, updatedAt: nextStamp(now, changed.updatedAt) };
    await this.trx
      .updateTable('conversations')
      .set({ body: JSON.stringify(version) })
      .where('id', '=', version.id)
      .execute();
    this.add(version.memberIds, [{ model: conversationModel, version }]);
    return version;
  }

  /** Returns who should be hinted after the commit. */
  async store(): Promise<string[]> {
    const memberIds = [...this.writes.keys()].sort();
    for (const id of memberIds) await storeVersions(this.trx, id, this.writes.get(id) ?? []);
    return memberIds;
  }
}
