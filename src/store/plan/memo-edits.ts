import { memoModel, type Memo, type MemoItem } from '@/core/plan/memo';
import { withAdded, type NewItem } from '@/core/plan/memo-items';
import type { LocalRecords } from '../../db/records';

/** Each undo puts back only the items that it touched, so edits made since then stay. */
export interface MemoEdit {
  memo: Memo;
  undo(): Promise<unknown>;
}

export function reviseItems(store: LocalRecords, id: string, change: (items: MemoItem[]) => MemoItem[]): Promise<Memo> {
  return store.update(memoModel, id, ({ items }) => ({ items: change(items) }));
}

export function patchItems(store: LocalRecords, id: string, itemIds: string[], patch: Partial<NewItem>): Promise<Memo> {
  return reviseItems(store, id, (items) =>
    items.map((item) => (itemIds.includes(item.id) ? { ...item, ...patch } : item)),
  );
}

export async function insertMemo(store: LocalRecords, title: string, added: NewItem[]): Promise<MemoEdit> {
  const memo = await store.save(memoModel, { title, items: withAdded([], added, store.context.newId) });
  return { memo, undo: () => store.remove(memoModel, memo.id) };
}

export async function appendItems(store: LocalRecords, id: string, added: NewItem[]): Promise<MemoEdit> {
  let ids: string[] = [];
  const memo = await reviseItems(store, id, (items) => {
    const longer = withAdded(items, added, store.context.newId);
    ids = longer.slice(items.length).map((item) => item.id);
    return longer;
  });
  return { memo, undo: () => eraseItems(store, id, ids) };
}

export async function eraseItems(store: LocalRecords, id: string, itemIds: string[]): Promise<MemoEdit> {
  let erased: MemoItem[] = [];
  const memo = await reviseItems(store, id, (items) => {
    erased = items.filter((item) => itemIds.includes(item.id));
    return items.filter((item) => !erased.includes(item));
  });
  return { memo, undo: () => reviseItems(store, id, (items) => [...items, ...erased]) };
}
