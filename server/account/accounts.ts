import { hash, randomBytes, randomUUID } from 'node:crypto';
import { MAX_NAME_LENGTH, type ProfileChanges, type User } from '@/core/account/user';
import { toIso } from '@/core/time';
import type { Database, UserRow } from '../db/schema';
import { eraseMember } from '../messages/erase-member';

const hashToken = (token: string): string => hash('sha256', token, 'base64url');

export class Accounts {
  constructor(
    private readonly db: Database,
    private readonly editors: string[],
  ) {}

  /** Creates the account on its first sign-in. */
  async startSession(email: string, now: number): Promise<{ token: string; user: User }> {
    const token = randomBytes(32).toString('base64url');
    const created_at = toIso(now);
    const display_name = email.slice(0, Math.min(email.indexOf('@'), MAX_NAME_LENGTH));
    return this.db.transaction().execute(async (trx) => {
      const row = await trx
        .insertInto('users')
        .values({ id: randomUUID(), email, display_name, units: 'metric', created_at, last_seq: 0 })
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returningAll()
        .executeTakeFirstOrThrow();
      await trx
        .insertInto('sessions')
        .values({ token_hash: hashToken(token), user_id: row.id, created_at })
        .execute();
      return { token, user: this.toUser(row) };
    });
  }

  async userFor(token: string): Promise<User | undefined> {
    const row = await this.db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .selectAll('users')
      .where('token_hash', '=', hashToken(token))
      .executeTakeFirst();
    return row && this.toUser(row);
  }

  async endSession(token: string): Promise<void> {
    await this.db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();
  }

  async update(user: User, { displayName, units }: ProfileChanges): Promise<User> {
    if (!displayName && !units) return user;
    const row = await this.db
      .updateTable('users')
      .set({ display_name: displayName, units })
      .where('id', '=', user.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return this.toUser(row);
  }

  /** Sessions, records and authorship go by their foreign keys. Returns the members whose copies changed. */
  async remove(userId: string, now: number): Promise<string[]> {
    return this.db.transaction().execute(async (trx) => {
      const affected = await eraseMember(trx, userId, now);
      await trx.deleteFrom('users').where('id', '=', userId).execute();
      return affected;
    });
  }

  private toUser(row: UserRow): User {
    return {
      id: row.id,
      email: row.email,
      displayName: row.display_name,
      isEditor: this.editors.includes(row.email),
      units: row.units,
      createdAt: row.created_at,
    };
  }
}
