import { todoModel, type Todo } from '@/core/plan/todo';
import { shiftDate, toLocal } from '@/core/time';
import { sayCount, sayList } from '../language/phrasing';
import { oneDay, readRange, type DayRange } from '../language/range';
import type { Heard, Skill } from '../skill';

const UNFINISHED = ['doing', 'open'];
const MAX_DUE = 50;
const MAX_NAMED = 5;

/** Unfinished to-dos due in a range. One that takes in today also takes in what is overdue. */
export async function todosDue({ services, user, timeZone, today }: Heard, { from, until }: DayRange): Promise<Todo[]> {
  const first = from > today ? from : '';
  // Due times are stored in UTC, so a day either side is read and then narrowed.
  const query = { since: first && shiftDate(first, -1), before: shiftDate(until, 1), limit: MAX_DUE };
  const near = await Promise.all(
    UNFINISHED.map((group) => services.records.find(user.id, todoModel, { ...query, group })),
  );
  return near.flat().filter(({ dueAt, dueOn }) => {
    const day = dueOn ?? toLocal(dueAt ?? 0, timeZone).date;
    return day >= first && day < until;
  });
}

export function sayDue(todos: Todo[], label: string): string {
  const titles = todos.map(({ title }) => title);
  if (todos.length >= MAX_DUE)
    return `Many to-dos are due ${label}, starting with ${sayList(titles.slice(0, MAX_NAMED))}.`;
  return todos.length ? `Due ${label}: ${sayList(titles)}.` : `No to-dos are due ${label}.`;
}

export const listTodos: Skill<'listTodos'> = {
  intent: 'listTodos',
  claims: ({ words }) =>
    /^(?:what(?:'s| is) (?:due|overdue)(?! on my)|(?:list|show|read|recite|tell|give)(?: me| out| back)? (?:my|the|all) (?:tasks|to[- ]?do'?s)\b)/.test(
      words,
    ),
  async respond(heard) {
    const { services, user, today } = heard;
    const overdue = { ...oneDay(shiftDate(today, -1), today), label: 'before today' };
    const range = /overdue/.test(heard.words) ? overdue : readRange(heard);
    if (range) return { reply: sayDue(await todosDue(heard, range), range.label) };
    const groups = await Promise.all(
      UNFINISHED.map((group) => services.records.find(user.id, todoModel, { group, limit: MAX_DUE })),
    );
    const titles = groups.flat().map(({ title }) => title);
    if (titles.length >= MAX_DUE)
      return { reply: `You have many to-dos. First come ${sayList(titles.slice(0, MAX_NAMED))}.` };
    return {
      reply: titles.length
        ? `You have ${sayCount(titles.length, 'to-do')}: ${sayList(titles)}.`
        : 'You have no open to-dos.',
    };
  },
};
