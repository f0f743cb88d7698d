import Sqlite from 'better-sqlite3';
import type { SqlDriver } from '../db/database';

/** Runs the app's real SQL under Node. */
export function nodeSqlite(db = new Sqlite(':memory:')): SqlDriver {
  return {
    all: async (sql, params = []) => db.prepare(sql).all(params) as never,
    run: async (sql, params = []) => void db.prepare(sql).run(params),
    exec: async (sql) => void db.exec(sql),
    close: async () => undefined,
  };
}
