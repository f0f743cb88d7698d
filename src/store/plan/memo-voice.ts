import { foldText } from '@/core/models/lookup';
import { memoModel, type Memo } from '@/core/plan/memo';
import { t } from '../../i18n';
import { records } from '../account/current';
import type { ConfirmChip, VoiceActions } from '../voice/action';
import { appendItems, insertMemo } from './memo-edits';

const MAX_CHOICES = 3;

/** "My shopping list" and "Shopping" name the same memo. */
const nameOf = (title: string): string => foldText(title).replace(/^(my|the) | (list|memo|checklist)$/g, '');

async function memosMeant(id: string | undefined, title: string | undefined): Promise<Memo[]> {
  const known = id && (await records().get(memoModel, id));
  if (known) return [known];
  if (!title) return records().find(memoModel, { descending: true, limit: MAX_CHOICES - 1 });
  const found = await records().find(memoModel, { search: nameOf(title), descending: true });
  return found.filter((memo) => nameOf(memo.title) === nameOf(title)).slice(0, MAX_CHOICES);
}

export const memoActions: VoiceActions<'addMemoItem'> = {
  async addMemoItem({ items, memoId, memoTitle }) {
    const added = items.map((text) => ({ text, checked: false }));
    const chip = (title: string, id?: string): ConfirmChip => ({
      icon: 'list-outline',
      label: t(id ? 'memos.voice.add' : 'memos.voice.create', { title }),
      details: items,
      async confirm() {
        const { undo } = await (id ? appendItems(records(), id, added) : insertMemo(records(), title, added));
        return { said: t('memos.voice.added', { title, count: items.length }), undo };
      },
    });
    const memos = await memosMeant(memoId, memoTitle);
    const chips = memos.map((memo) => chip(memo.title, memo.id));
    return { chips: chips.length ? chips : [chip(memoTitle || t('memos.voice.defaultTitle'))] };
  },
};
