import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../db/database';

export async function openSqlite(name: string): Promise<SqlDriver> {
  const db = await openDatabaseAsync(name);
  await db.execAsync('PRAGMA secure_delete = ON; PRAGMA cache_size = -32000;');
  return {
    all: (sql, params = []) => db.getAllAsync(sql, params),
    run: async (sql, params = []) => void (await db.runAsync(sql, params)),
    exec: (sql) => db.execAsync(sql),
    close: () => db.closeAsync(),
  };
}

export const deleteSqlite: (name: string) => Promise<void> = deleteDatabaseAsync;
