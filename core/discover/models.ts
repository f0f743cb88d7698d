import { z } from 'zod';
import { integerBetween, plainDate, recordId, text } from '../models/fields';
import { defineModel, type RecordOf } from '../models/model';

export const AUDIO_CATEGORIES = ['news', 'financeTech', 'audiobook', 'storytelling', 'kids'] as const;
export type AudioCategory = (typeof AUDIO_CATEGORIES)[number];

const MAX_AUDIO_SECONDS = 100 * 3600;

export const tipModel = defineModel({
  resource: 'tips',
  scope: 'published',
  fields: z.object({ title: text(100), body: text(600), publishOn: plainDate }),
  lookup: (tip) => ({ from: tip.publishOn }),
});

export const audioItemModel = defineModel({
  resource: 'audio-items',
  scope: 'published',
  fields: z.object({
    title: text(100),
    category: z.enum(AUDIO_CATEGORIES),
    url: z.url({ protocol: /^https$/, error: 'Enter an address that starts with https://' }).max(2000),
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

export type Tip = RecordOf<typeof tipModel>;
export type AudioItem = RecordOf<typeof audioItemModel>;
