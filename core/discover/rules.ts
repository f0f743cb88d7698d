import { foldText } from '../models/lookup';
import type { AudioCategory, AudioItem, Tip } from './models';

export const TIP_TIME = '09:00';

/** Newest first. */
export function tipsUpTo(date: string, tips: Tip[]): Tip[] {
  const key = ({ publishOn, updatedAt }: Tip): string => publishOn + updatedAt;
  return tips.filter(({ publishOn }) => publishOn <= date).sort((a, b) => (key(a) < key(b) ? 1 : -1));
}

export function newestFirst<Item extends { updatedAt: string }>(items: Item[]): Item[] {
  return [...items].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
}

/** "The news", or no category at all, means the newest item of the user's subscriptions. */
export function pickAudio(
  { category, title }: { category?: AudioCategory; title?: string },
  items: AudioItem[],
  subscribed: AudioCategory[],
): AudioItem | undefined {
  const library = newestFirst(items);
  const newestIn = (categories: AudioCategory[]): AudioItem | undefined =>
    library.find((item) => categories.includes(item.category));
  if (title) {
    const words = foldText(title).split(/\s+/);
    return library.find((item) => words.every((word) => foldText(item.title).includes(word)));
  }
  if (category && category !== 'news') return newestIn([category]);
  return newestIn(subscribed) ?? newestIn(['news']) ?? (category ? undefined : library[0]);
}

/** `45` is minutes; `4:05` and `1:04:05` end in seconds. NaN for anything else. */
export function parseDuration(typed: string): number {
  const value = typed.trim();
  if (/^\d+$/.test(value)) return Number(value) * 60;
  if (!/^\d+(:[0-5]\d){1,2}$/.test(value)) return NaN;
  return value.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}
