import { NEVER } from '@/core/models/lookup';
import { PRIORITY_RANK, todoModel, type Priority, type Todo, type TodoStatus } from '@/core/plan/todo';
import type { Sql, SqlValue } from './database';

/** A point in time for both kinds of due date: a plain date is compared with `date`, a due time with `instant`. */
export interface Edge {
  date: string;
  instant: string;
}

export interface TodoQuery {
  statuses: TodoStatus[];
  /** The due date, or for a done to-do the time it was completed. */
  since?: Edge;
  before?: Edge;
  dated?: boolean;
  priority?: Priority;
  limit: number;
}

const LIVING = `FROM records WHERE deleted = 0 AND resource = '${todoModel.resource}'`;
const OWN_EDGE = "CASE substr(span_from, 11, 1) WHEN 'T' THEN ? ELSE ? END";

/** Every condition is answered by the lookup index, so only the rows on the page are read. */
function matching(status: TodoStatus, { since, before, dated, priority }: TodoQuery): [string, SqlValue[]] {
  const bounds = (edge: Edge): string[] => [edge.date, edge.instant].sort();
  const conditions: [string, ...SqlValue[]][] = [['grp = ?', status]];
  if (since)
    conditions.push([`span_from >= ? AND span_from >= ${OWN_EDGE}`, bounds(since)[0] ?? '', since.instant, since.date]);
  if (before)
    conditions.push([
      `span_from < ? AND span_from < ${OWN_EDGE}`,
      bounds(before)[1] ?? '',
      before.instant,
      before.date,
    ]);
  else if (dated) conditions.push(['span_from < ?', NEVER]);
  if (priority) conditions.push(['substr(span_from, -1) = ?', PRIORITY_RANK[priority]]);
  return [
    `${LIVING} AND ${conditions.map(([sql]) => sql).join(' AND ')}`,
    conditions.flatMap(([, ...values]) => values),
  ];
}

function pageSelect(query: TodoQuery): [string, SqlValue[]] {
  const cut = `ORDER BY span_from ${query.statuses.includes('done') ? 'DESC' : 'ASC'} LIMIT ?`;
  const parts = query.statuses.map((status) => matching(status, query));
  const total = parts.map(([from]) => `(SELECT count(*) ${from})`).join(' + ');
  const rows = parts.map(([from]) => `SELECT * FROM (SELECT span_from, body ${from} ${cut})`).join(' UNION ALL ');
  return [
    `SELECT ${total} AS total, group_concat(body) AS bodies FROM (${rows} ${cut})`,
    [...parts.flatMap(([, values]) => values), ...parts.flatMap(([, values]) => [...values, query.limit]), query.limit],
  ];
}

/**
 * A page and a count for each query: soonest due first, or for done to-dos latest first. They share one statement
 * because the trip to the database costs more than the reading.
 */
export async function findTodoPages(sql: Sql, queries: TodoQuery[]): Promise<{ data: Todo[]; total: number }[]> {
  const selects = queries.map(pageSelect);
  const rows = await sql.all<{ total: number; bodies: string | null }>(
    selects.map(([select]) => select).join(' UNION ALL '),
    selects.flatMap(([, values]) => values),
  );
  return rows.map(({ total, bodies }) => ({ total, data: JSON.parse(`[${bodies ?? ''}]`) }));
}

export async function findRemindedTodos(sql: Sql, from: string, to: string): Promise<Todo[]> {
  const rows = await sql.all<{ body: string }>(
    `SELECT body ${LIVING} AND grp IN ('open', 'doing') AND span_to BETWEEN ? AND ? ORDER BY span_to`,
    [from, to],
  );
  return rows.map((row) => JSON.parse(row.body));
}

/** For use inside a transaction. */
export async function readTodo(sql: Sql, id: string): Promise<Todo | undefined> {
  const [row] = await sql.all<{ body: string }>(`SELECT body ${LIVING} AND id = ?`, [id]);
  return row && JSON.parse(row.body);
}
