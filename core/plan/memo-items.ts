import type { Memo, MemoItem } from './memo';

/** Items are numbered with gaps, so that a move changes one item and another phone's ticks on the rest survive. */
const ORDER_GAP = 1024;
const LIST_MARK = /^(?:(?:[-*+•]|\d{1,3}[.)])\s+)?(?:\[([ xX])\](?:\s+|$))?/;

export type NewItem = Pick<MemoItem, 'text' | 'checked'>;

/** One item for each line that has text, without its bullet, number or Markdown box. */
export function readLines(pasted: string): NewItem[] {
  return pasted.split(/[\r\n\u2028\u2029]+/).flatMap((raw) => {
    const line = raw.trim();
    const [mark = '', box = ' '] = LIST_MARK.exec(line) ?? [];
    const text = line.slice(mark.length);
    return text ? { text, checked: box !== ' ' } : [];
  });
}

export function withAdded(items: MemoItem[], added: NewItem[], newId: () => string): MemoItem[] {
  const last = items.at(-1)?.order ?? 0;
  return [...items, ...added.map((item, index) => ({ ...item, id: newId(), order: last + (index + 1) * ORDER_GAP }))];
}

export function withMoved(items: MemoItem[], id: string, toIndex: number): MemoItem[] {
  const moved = items.find((item) => item.id === id);
  const rest = items.filter((item) => item !== moved);
  const at = Math.max(0, Math.min(rest.length, toIndex));
  if (!moved || items[at] === moved) return items;
  const low = rest[at - 1]?.order ?? (rest[at]?.order ?? 0) - 2 * ORDER_GAP;
  const high = rest[at]?.order ?? low + 2 * ORDER_GAP;
  const list = [...rest.slice(0, at), { ...moved, order: Math.floor((low + high) / 2) }, ...rest.slice(at)];
  return high - low > 1 ? list : list.map((item, index) => ({ ...item, order: (index + 1) * ORDER_GAP }));
}

export function memoMarkdown({ title, items }: Pick<Memo, 'title' | 'items'>): string {
  const plain = (text: string): string => text.replace(/\s*\n\s*/g, ' ').replace(/[\\`*_[\]<]/g, '\\$&');
  const lines = items.map(({ text, checked }) => `- [${checked ? 'x' : ' '}] ${plain(text)}`);
  return `${[`# ${plain(title)}`, '', ...lines].join('\n')}\n`;
}
