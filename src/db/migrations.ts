import type { LocalDatabase } from './database';
import { READING_ROLLUP } from './health-rollup';

/** Append only: a database's `user_version` is the number of these that it has run. */
const MIGRATIONS = [
  `CREATE TABLE records (
     resource TEXT NOT NULL,
     id TEXT NOT NULL,
     deleted INTEGER NOT NULL,
     grp TEXT NOT NULL,
     span_from TEXT NOT NULL,
     span_to TEXT,
     state TEXT NOT NULL,
     synced_stamp TEXT,
     rejection TEXT,
     words TEXT,
     body TEXT NOT NULL,
     PRIMARY KEY (resource, id)
   );
   CREATE INDEX records_by_lookup ON records (resource, grp, span_from, span_to) WHERE deleted = 0;
   CREATE INDEX records_not_synced ON records (state) WHERE state <> 'synced';
   CREATE TABLE local_values (name TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL);`,
  READING_ROLLUP,
];

export async function migrate(db: LocalDatabase): Promise<void> {
  const [row] = await db.all<{ user_version: number }>('PRAGMA user_version');
  const done = row?.user_version ?? 0;
  if (done > MIGRATIONS.length) throw new Error('This data was saved by a newer release. Update the app.');
  for (const [index, sql] of [...MIGRATIONS.entries()].slice(done)) {
    await db.transaction((tx) => tx.exec(`${sql} PRAGMA user_version = ${index + 1};`));
  }
}
