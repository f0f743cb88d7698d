import { accountsAndRecords } from './migrations/001-accounts-and-records';
import { sharedRecords } from './migrations/002-shared-records';
import type { Database } from './schema';

/** Append only: a database's version is the number of these that it has run. */
const MIGRATIONS: ((db: Database) => Promise<void>)[] = [accountsAndRecords, sharedRecords];

// Kysely's own migrator runs SQLite migrations outside a transaction.
export async function migrate(db: Database): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.primaryKey())
      .execute();
    const log = trx.withTables<{ migrations: { version: number } }>();
    const done = (await log.selectFrom('migrations').select('version').execute()).length;
    if (done > MIGRATIONS.length) throw new Error('This database was written by a newer release. Upgrade the server.');
    for (const [index, migration] of [...MIGRATIONS.entries()].slice(done)) {
      await migration(trx);
      await log
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
