import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { migrate } from './migrate';
import type { Database, Tables } from './schema';

export async function openSqlite(file: string): Promise<Database> {
  const sqlite = new Sqlite(file);
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'secure_delete = ON', 'foreign_keys = ON']) {
    sqlite.pragma(pragma);
  }
  const statements = new LRUCache<string, Sqlite.Statement>({ max: 200, memoMethod: (sql) => sqlite.prepare(sql) });
  const database = { prepare: (sql: string) => statements.memo(sql), close: () => void sqlite.close() };
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
  await migrate(db);
  return db;
}
