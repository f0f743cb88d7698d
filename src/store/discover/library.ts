import {
  audioItemModel,
  newsSubscriptionModel,
  playbackProgressModel,
  type AudioCategory,
  type AudioItem,
} from '@/core/discover/models';
import { newestFirst } from '@/core/discover/rules';
import { records } from '../account/current';
import { liveQuery } from '../live';
import { published } from './published';

export interface LibraryItem extends AudioItem {
  positionSec: number;
}

export async function audioItems(): Promise<AudioItem[]> {
  return newestFirst(await published<AudioItem>(audioItemModel));
}

export const useLibrary = liveQuery([audioItemModel, playbackProgressModel], async (): Promise<LibraryItem[]> => {
  const items = await audioItems();
  const progress = await records().find(playbackProgressModel);
  const positions = new Map(progress.map(({ audioId, positionSec }) => [audioId, positionSec]));
  return items.map((item) => ({ ...item, positionSec: positions.get(item.id) ?? 0 }));
});

/** What the user last left half heard, on any phone. */
export async function lastUnfinished(): Promise<AudioItem | undefined> {
  const items = await audioItems();
  const started = newestFirst(await records().find(playbackProgressModel)).filter(({ positionSec }) => positionSec);
  return started.flatMap(({ audioId }) => items.find(({ id }) => id === audioId) ?? [])[0];
}

export async function subscriptions(): Promise<AudioCategory[]> {
  return (await records().find(newsSubscriptionModel)).map(({ category }) => category);
}

export const useSubscriptions = liveQuery([newsSubscriptionModel], subscriptions);

export async function setSubscribed(category: AudioCategory, on: boolean): Promise<void> {
  await (on ? records().save(newsSubscriptionModel, { category }) : records().remove(newsSubscriptionModel, category));
}
