import { todoModel } from '@/core/plan/todo';
import { firstDayOfWeek, phoneZone } from '../../platform/locale';
import { records } from '../account/current';
import { liveQuery } from '../live';
import { loadSections, loadWeek, type PageSizes, type TodoFilter } from './todo-sections';

const HOME_ROWS = 5;

/** Read once, so that a sync or a delete never takes the form away from under the user. */
export const useTodoToEdit = liveQuery([], (id: string) => records().get(todoModel, id));

export const useTodoList = liveQuery([todoModel], async (filter: TodoFilter, sizes: PageSizes, now: number) => {
  const { db } = records();
  const [sections, week] = await Promise.all([
    loadSections(db, filter, sizes, now, phoneZone()),
    loadWeek(db, now, phoneZone(), firstDayOfWeek()),
  ]);
  return { sections, week };
});

/** Overdue, in progress or due today. A long backlog leaves room for what is due today. */
export const useTodaysTodos = liveQuery([todoModel], async (now: number) => {
  const sizes = { overdue: HOME_ROWS, doing: HOME_ROWS, open: HOME_ROWS };
  const sections = await loadSections(records().db, { period: 'home' }, sizes, now, phoneZone());
  const rows = sections.flatMap(({ data }) => data.map((todo, place) => ({ todo, place })));
  const shown = new Set([...rows].sort((a, b) => a.place - b.place).slice(0, HOME_ROWS));
  const total = sections.reduce((sum, section) => sum + section.total, 0);
  return { todos: rows.filter((row) => shown.has(row)).map((row) => row.todo), more: total - shown.size };
});
