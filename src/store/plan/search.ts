import { foldText } from '@/core/models/lookup';
import { eventModel } from '@/core/plan/event';
import { memoModel, type Memo } from '@/core/plan/memo';
import { TODO_STATUSES, todoModel, type Todo } from '@/core/plan/todo';
import { records } from '../account/current';
import { liveQuery } from '../live';

export const SEARCH_PAGE = 5;
export type SearchSizes = Record<'todos' | 'events' | 'memos', number>;

export interface Found<Item> {
  items: Item[];
  hasMore: boolean;
}

function cut<Item>(items: Item[], size: number): Found<Item> {
  return { items: items.slice(0, size), hasMore: items.length > size };
}

/** Status by status in index order, so that the scan stops as soon as the page is full. */
async function searchTodos(search: string, limit: number): Promise<Todo[]> {
  const todos: Todo[] = [];
  for (const group of TODO_STATUSES) {
    const query = { group, search, descending: group === 'done', limit: limit - todos.length };
    if (query.limit > 0) todos.push(...(await records().find(todoModel, query)));
  }
  return todos;
}

export const usePlanSearch = liveQuery(
  [todoModel, eventModel, memoModel],
  async (search: string, sizes: SearchSizes) => {
    if (!search) return undefined;
    const [todos, events, memos] = await Promise.all([
      searchTodos(search, sizes.todos + 1),
      records().find(eventModel, { search, descending: true, limit: sizes.events + 1 }),
      records().find(memoModel, { search, descending: true, limit: sizes.memos + 1 }),
    ]);
    return { todos: cut(todos, sizes.todos), events: cut(events, sizes.events), memos: cut(memos, sizes.memos) };
  },
);

/** The item that shows why a memo was found. */
export function matchingItem(memo: Memo, search: string): string | undefined {
  const words = foldText(search).split(/\s+/);
  return memo.items.find(({ text }) => words.some((word) => foldText(text).includes(word)))?.text;
}
