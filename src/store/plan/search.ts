import { foldText, type RecordQuery } from '@/core/models/lookup';
import type { Model, Stored } from '@/core/models/model';
import { eventModel } from '@/core/plan/event';
import { memoModel, type Memo } from '@/core/plan/memo';
import { todoModel } from '@/core/plan/todo';
import { records } from '../account/current';
import { liveQuery } from '../live';

export const SEARCH_PAGE = 5;
export type SearchSizes = Record<'todos' | 'events' | 'memos', number>;

export interface Found<Item> {
  items: Item[];
  hasMore: boolean;
}

const latestIn = (group: string): RecordQuery => ({ group, descending: true });

/** Group by group in index order, so that the scan stops as soon as the page is full. */
async function searchIn<Fields extends object>(
  model: Model<Fields>,
  groups: RecordQuery[],
  search: string,
  size: number,
): Promise<Found<Stored<Fields>>> {
  const items: Stored<Fields>[] = [];
  for (const group of groups) {
    if (items.length <= size)
      items.push(...(await records().find(model, { ...group, search, limit: size + 1 - items.length })));
  }
  return { items: items.slice(0, size), hasMore: items.length > size };
}

export const usePlanSearch = liveQuery(
  [todoModel, eventModel, memoModel],
  async (search: string, sizes: SearchSizes) => {
    if (!search) return undefined;
    const [todos, events, memos] = await Promise.all([
      searchIn(todoModel, [{ group: 'doing' }, { group: 'open' }, latestIn('done')], search, sizes.todos),
      searchIn(eventModel, [latestIn('')], search, sizes.events),
      searchIn(memoModel, ['pinned', 'other'].map(latestIn), search, sizes.memos),
    ]);
    return { todos, events, memos };
  },
);

/** The item that shows why a memo was found. */
export function matchingItem(memo: Memo, search: string): string | undefined {
  const words = foldText(search).split(/\s+/);
  return memo.items.find(({ text }) => words.some((word) => foldText(text).includes(word)))?.text;
}
