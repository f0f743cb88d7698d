import { z } from 'zod';
import { integerBetween, plainDate, recordId, text } from '../models/fields';
import { defineModel, type RecordOf } from '../models/model';

export const AUDIO_CATEGORIES = ['news', 'financeTech', 'audiobook', 'storytelling', 'kids'] as const;
export type AudioCategory = (typeof AUDIO_CATEGORIES)[number];

export const MAX_TIP_LENGTH = 600;
export const MAX_AUDIO_SECONDS = 100 * 3600;

const httpsAddress = z.url({ protocol: /^https$/ });
/** The demo serves its generated audio itself. */
const DEMO_FILE = /^\/demo\/([\w-]+\/)*[\w-]+\.wav$/;

const audioAddress = text(2000).refine(
  (url) => DEMO_FILE.test(url) || (/^https:\/\/\S+$/i.test(url) && httpsAddress.safeParse(url).success),
  'Enter an address that starts with https://',
);

export const tipModel = defineModel({
  resource: 'tips',
  scope: 'published',
  fields: z.object({ title: text(100), body: text(MAX_TIP_LENGTH), publishOn: plainDate }),
  lookup: (tip) => ({ from: tip.publishOn }),
});

export const audioItemModel = defineModel({
  resource: 'audio-items',
  scope: 'published',
  fields: z.object({
    title: text(100),
    category: z.enum(AUDIO_CATEGORIES),
    url: audioAddress,
    durationSec: integerBetween(1, MAX_AUDIO_SECONDS),
  }),
  lookup: (item) => ({ group: item.category, from: item.updatedAt }),
});

export const playbackProgressModel = defineModel({
  resource: 'playback-progress',
  scope: 'own',
  fields: z.object({ audioId: recordId, positionSec: integerBetween(0, MAX_AUDIO_SECONDS) }),
  naturalId: ({ audioId }) => audioId,
});

export const newsSubscriptionModel = defineModel({
  resource: 'news-subscriptions',
  scope: 'own',
  fields: z.object({ category: z.enum(AUDIO_CATEGORIES) }),
  naturalId: ({ category }) => category,
});

/** `authorId` is null once the author's account is deleted. */
type Published<M> = Omit<RecordOf<M>, 'userId'> & { authorId: string | null };

export type Tip = Published<typeof tipModel>;
export type AudioItem = Published<typeof audioItemModel>;
