import type { Sql } from './database';

/** Values that belong to one account on this phone and never sync. Signing out wipes them. */

export async function readValue<Value>(sql: Sql, name: string): Promise<Value | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM local_values WHERE name = ?', [name]);
  return row && JSON.parse(row.value);
}

export function writeValue(sql: Sql, name: string, value: NonNullable<unknown> | null): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO local_values (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
}
