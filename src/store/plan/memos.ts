import { memoModel, type Memo, type MemoItem } from '@/core/plan/memo';
import { memoMarkdown, readLines, withMoved, type NewItem } from '@/core/plan/memo-items';
import { todoFromText } from '@/core/plan/todo-form';
import { t } from '../../i18n';
import { records } from '../account/current';
import { copyText } from '../clipboard';
import { offerUndo } from '../feedback';
import { liveQuery } from '../live';
import { appendItems, eraseItems, insertMemo, patchItems, reviseItems } from './memo-edits';
import { createTodo } from './todos';

const checkedIds = (memo: Memo): string[] => memo.items.filter((item) => item.checked).map((item) => item.id);

export const useMemoRecord = liveQuery([memoModel], (id: string) => records().get(memoModel, id));

/** Pinned first, then the latest changed. */
export const useMemoList = liveQuery([memoModel], async (size: number) => {
  const page = (group: string): Promise<Memo[]> =>
    records().find(memoModel, { group, descending: true, limit: size + 1 });
  const memos = (await Promise.all([page('pinned'), page('other')])).flat();
  return { memos: memos.slice(0, size), hasMore: memos.length > size };
});

export function createMemo({ title, items }: { title: string; items: string }): Promise<unknown> {
  return insertMemo(records(), title, readLines(items));
}

export function changeMemo(id: string, changes: Partial<Pick<Memo, 'title' | 'pinned'>>): Promise<unknown> {
  return records().update(memoModel, id, () => changes);
}

export async function deleteMemo(memo: Memo): Promise<void> {
  const store = records();
  await store.remove(memoModel, memo.id);
  offerUndo(t('memos.deleted', { title: memo.title }), () => store.save(memoModel, memo, memo.id));
}

export function copyMemo(memo: Memo): Promise<void> {
  return copyText(memoMarkdown(memo));
}

export async function addLines(id: string, text: string): Promise<void> {
  const lines = readLines(text);
  const { undo } = await appendItems(records(), id, lines);
  if (lines.length > 1) offerUndo(t('memos.itemsAdded', { count: lines.length }), undo);
}

export function changeItem(id: string, itemId: string, patch: Partial<NewItem>): Promise<unknown> {
  return patchItems(records(), id, [itemId], patch);
}

export function moveItem(id: string, itemId: string, toIndex: number): Promise<unknown> {
  return reviseItems(records(), id, (items) => withMoved(items, itemId, toIndex));
}

export async function deleteItem(id: string, item: MemoItem): Promise<void> {
  const { undo } = await eraseItems(records(), id, [item.id]);
  offerUndo(t('memos.itemDeleted'), undo);
}

export async function uncheckAll(memo: Memo): Promise<void> {
  const [store, ids] = [records(), checkedIds(memo)];
  await patchItems(store, memo.id, ids, { checked: false });
  offerUndo(t('memos.unchecked', { count: ids.length }), () => patchItems(store, memo.id, ids, { checked: true }));
}

export async function clearChecked(memo: Memo): Promise<void> {
  const ids = checkedIds(memo);
  const { undo } = await eraseItems(records(), memo.id, ids);
  offerUndo(t('memos.cleared', { count: ids.length }), undo);
}

export async function turnIntoTodo(id: string, item: MemoItem): Promise<void> {
  // The to-do is saved first, so that a failure in between loses nothing.
  const added = await createTodo(todoFromText(item.text));
  const erased = await eraseItems(records(), id, [item.id]);
  offerUndo(t('memos.nowTodo', { title: added.todo.title }), () => erased.undo().then(added.undo));
}
