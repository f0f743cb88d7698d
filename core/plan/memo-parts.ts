import { isTombstone, type Tombstone } from '../models/model';
import { laterOf } from '../sync/merge';
import type { Memo, MemoItem } from './memo';

/** Last-write-wins for each item of a memo, so that two phones ticking different items both keep their tick. */

type Part = Required<MemoItem> | Tombstone;

function notAfter(stamp: string | undefined, memo: Memo): string {
  return stamp && stamp < memo.updatedAt ? stamp : memo.updatedAt;
}

function partsOf(memo: Memo): Part[] {
  return [
    ...memo.items.map((item) => ({ ...item, updatedAt: notAfter(item.updatedAt, memo) })),
    ...memo.removedItems.map(({ id, updatedAt }): Tombstone => ({
      id,
      updatedAt: notAfter(updatedAt, memo),
      deleted: true,
    })),
  ];
}

function assemble(memo: Memo, heading: Memo, parts: Part[]): Memo {
  const winners = new Map<string, Part>();
  for (const part of parts) winners.set(part.id, laterOf(part, winners.get(part.id) ?? part));
  const byId = [...winners.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
  return {
    id: memo.id,
    updatedAt: memo.updatedAt,
    userId: memo.userId,
    title: heading.title,
    pinned: heading.pinned,
    headingAt: notAfter(heading.headingAt, heading),
    items: byId.flatMap((part) => (isTombstone(part) ? [] : part)).sort((a, b) => a.order - b.order),
    removedItems: byId.filter(isTombstone).map(({ id, updatedAt }) => ({ id, updatedAt })),
  };
}

function settle(memo: Memo): Memo {
  return assemble(memo, memo, partsOf(memo));
}

function stamp(edited: Memo, previous: Memo | undefined): Memo {
  const now = edited.updatedAt;
  const before = new Map(previous?.items.map((item) => [item.id, item]));
  const kept = new Set(edited.items.map((item) => item.id));
  const sameHeading = previous?.title === edited.title && previous.pinned === edited.pinned;
  return settle({
    ...edited,
    headingAt: sameHeading ? previous.headingAt : now,
    items: edited.items.map((item) => {
      const old = before.get(item.id);
      const same = old?.text === item.text && old.checked === item.checked && old.order === item.order;
      return same ? old : { ...item, updatedAt: now };
    }),
    removedItems: [
      ...(previous?.removedItems ?? []),
      ...[...before.keys()].filter((id) => !kept.has(id)).map((id) => ({ id, updatedAt: now })),
    ],
  });
}

function merge(newer: Memo, older: Memo): Memo {
  const headingKey = (memo: Memo): string => `${memo.headingAt} ${memo.pinned} ${memo.title}`;
  const heading = headingKey(newer) >= headingKey(older) ? newer : older;
  return assemble(newer, heading, [...partsOf(newer), ...partsOf(older)]);
}

export const memoParts = { settle, stamp, merge };
