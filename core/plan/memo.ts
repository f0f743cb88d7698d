import { z } from 'zod';
import { instant, recordId, text } from '../models/fields';
import { defineModel, type DraftOf, type Stored } from '../models/model';
import { memoParts } from './memo-parts';

export const MAX_MEMO_ITEMS = 1000;
const MAX_REMOVED_ITEMS = 20_000;

const memoItem = z.object({
  id: recordId,
  text: text(500),
  checked: z.boolean().default(false),
  order: z.int().default(0),
  updatedAt: instant.optional(),
});

const memoFields = z.object({
  title: text(100),
  pinned: z.boolean().default(false),
  /** When the title or the pin last changed. */
  headingAt: instant.optional(),
  items: z.array(memoItem).max(MAX_MEMO_ITEMS, `A memo holds at most ${MAX_MEMO_ITEMS} items.`).default([]),
  /** An item that is merely absent stays; one named here is deleted. */
  removedItems: z
    .array(z.object({ id: recordId, updatedAt: instant.optional() }))
    .max(MAX_REMOVED_ITEMS)
    .default([]),
});

export type MemoItem = z.infer<typeof memoItem>;
export type Memo = Stored<z.infer<typeof memoFields>>;

export const memoModel = defineModel({
  resource: 'memos',
  scope: 'own',
  fields: memoFields,
  lookup: (memo) => ({
    group: memo.pinned ? 'pinned' : 'other',
    from: memo.updatedAt,
    text: [memo.title, ...memo.items.map((item) => item.text)].join(' '),
  }),
  parts: memoParts,
});

export type MemoDraft = DraftOf<typeof memoModel>;
