import type { ReadingKind } from '@/core/health/kinds';
import type { HealthReading } from '@/core/health/reading';
import type { Day, DaySum } from '@/core/health/trend';
import type { Sql } from './database';

/** In date order. A day without readings has no row. */
export function sumDays(sql: Sql, kinds: readonly ReadingKind[], days: Day[]): Promise<DaySum[]> {
  const spans = days.map(({ date, since, before }) => [date, since.slice(0, 16), before.slice(0, 16)]);
  // CROSS JOIN fixes the order of the loops, so that each day is one range of the primary key.
  return sql.all<DaySum>(
    `WITH days AS MATERIALIZED (SELECT value->>0 AS date, value->>1 AS since, value->>2 AS until FROM json_each(?))
     SELECT q.kind, days.date, sum(q.count) AS count, sum(q.total) AS total, min(q.low) AS low, max(q.high) AS high
     FROM json_each(?) kinds CROSS JOIN days CROSS JOIN reading_quarters q
     WHERE q.kind = kinds.value AND q.quarter >= days.since AND q.quarter < days.until
     GROUP BY days.date, q.kind ORDER BY days.date`,
    [JSON.stringify(spans), JSON.stringify(kinds)],
  );
}

/** Each kind's last two readings, newest first. */
export async function lastReadings(sql: Sql, kinds: readonly ReadingKind[]): Promise<HealthReading[]> {
  const rows = await sql.all<{ body: string }>(
    `SELECT r.body FROM json_each(?) kinds CROSS JOIN records r WHERE r.rowid IN (
       SELECT rowid FROM records WHERE resource = 'health-readings' AND grp = kinds.value AND deleted = 0
       ORDER BY span_from DESC LIMIT 2
     ) ORDER BY r.span_from DESC`,
    [JSON.stringify(kinds)],
  );
  return rows.map(({ body }) => JSON.parse(body));
}

/** Which of these readings the phone already holds. */
export async function heldReadingIds(sql: Sql, ids: string[]): Promise<Set<string>> {
  const rows = await sql.all<{ id: string }>(
    `SELECT r.id FROM json_each(?) wanted CROSS JOIN records r
     WHERE r.resource = 'health-readings' AND r.id = wanted.value AND r.deleted = 0`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(({ id }) => id));
}
