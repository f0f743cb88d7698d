import type { Priority, Todo } from '@/core/plan/todo';
import { shiftDate, toInstant, toIso, toLocal, weekdayOf } from '@/core/time';
import type { Sql } from '../../db/database';
import { findTodoPages, type Edge, type TodoQuery } from '../../db/todos';

export const PERIODS = ['all', 'today', 'upcoming'] as const;
export const FIRST_PAGE = 10;

export type SectionName = 'overdue' | 'doing' | 'open' | 'done';
export type PageSizes = Partial<Record<SectionName, number>>;

export interface TodoFilter {
  period: (typeof PERIODS)[number];
  priority?: Priority;
}

export interface TodoSection {
  key: SectionName;
  data: Todo[];
  total: number;
}

export interface WeekProgress {
  done: number;
  /** Done this week, and still to do by its end. */
  total: number;
}

type SectionQuery = [SectionName, Omit<TodoQuery, 'limit'>];

function startOf(date: string, zone: string): Edge {
  return { date, instant: toIso(toInstant(date, '00:00', zone)) };
}

function sectionQueries(period: TodoFilter['period'] | 'home', now: number, zone: string): SectionQuery[] {
  const { date } = toLocal(now, zone);
  const present = { date, instant: toIso(now) };
  const tomorrow = startOf(shiftDate(date, 1), zone);
  if (period === 'upcoming') {
    return (['doing', 'open'] as const).map((status) => [status, { statuses: [status], since: tomorrow, dated: true }]);
  }
  const sections: SectionQuery[] = [
    ['overdue', { statuses: ['open', 'doing'], before: present }],
    ['doing', { statuses: ['doing'], since: present, before: period === 'today' ? tomorrow : undefined }],
    ['open', { statuses: ['open'], since: present, before: period === 'all' ? undefined : tomorrow }],
  ];
  if (period === 'home') return sections;
  return [...sections, ['done', { statuses: ['done'], since: period === 'today' ? startOf(date, zone) : undefined }]];
}

/** The index holds due times in UTC, so a page is put in the order of the phone's days, with times first. */
function inLocalOrder(todos: Todo[], zone: string): Todo[] {
  return todos
    .map((todo) => ({
      todo,
      key: todo.dueAt ? `${toLocal(todo.dueAt, zone).date} ${todo.dueAt}` : `${todo.dueOn ?? 'z'}z`,
    }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ todo }) => todo);
}

/** The sections that hold anything, each cut to its page. */
export async function loadSections(
  sql: Sql,
  { period, priority }: TodoFilter | { period: 'home'; priority?: undefined },
  sizes: PageSizes,
  now: number,
  zone: string,
): Promise<TodoSection[]> {
  const queries = sectionQueries(period, now, zone);
  const pages = await findTodoPages(
    sql,
    queries.map(([key, scope]) => ({ ...scope, priority, limit: sizes[key] ?? FIRST_PAGE })),
  );
  return queries.flatMap(([key], index) => {
    const { data = [], total } = pages[index] ?? {};
    return total ? { key, total, data: key === 'done' ? data : inLocalOrder(data, zone) } : [];
  });
}

export async function loadWeek(sql: Sql, now: number, zone: string, firstDay: number): Promise<WeekProgress> {
  const { date } = toLocal(now, zone);
  const first = shiftDate(date, -((weekdayOf(date) - firstDay + 7) % 7));
  const pages = await findTodoPages(sql, [
    { statuses: ['done'], since: startOf(first, zone), limit: 0 },
    { statuses: ['open', 'doing'], before: startOf(shiftDate(first, 7), zone), limit: 0 },
  ]);
  const [done = 0, left = 0] = pages.map((page) => page.total);
  return { done, total: done + left };
}
