import { z } from 'zod';
import { instant, latitude, longitude, text, timeZone } from '../models/fields';
import type { Intent, Proposal } from './intents';
import { MAX_TRANSCRIPT_LENGTH } from './turn';

export const MAX_CLIP_SECONDS = 30;
const MAX_CONTEXT_LENGTH = 8000;

export const voiceRequest = z.object({
  transcript: text(MAX_TRANSCRIPT_LENGTH),
  now: instant,
  timeZone,
  locale: z.string().max(35).optional(),
  location: z.object({ lat: latitude, lon: longitude, name: text(100).optional() }).nullish(),
  /** The previous reply's `context`, unchanged. */
  context: z.string().max(MAX_CONTEXT_LENGTH).nullish(),
});
export type VoiceRequest = z.infer<typeof voiceRequest>;

export type VoiceReply = (Proposal | { intent: Intent; record: null }) & {
  reply: string;
  /** Further proposals from the same breath. */
  also?: Proposal[];
  context?: string;
};
