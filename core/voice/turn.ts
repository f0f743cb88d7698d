import { z } from 'zod';
import { instant, optionalText, text } from '../models/fields';
import { defineModel, type RecordOf } from '../models/model';

export const MAX_TRANSCRIPT_LENGTH = 1000;
export const MAX_REPLY_LENGTH = 2000;

export const voiceTurnModel = defineModel({
  resource: 'voice-turns',
  scope: 'own',
  fields: z.object({
    transcript: text(MAX_TRANSCRIPT_LENGTH),
    reply: optionalText(MAX_REPLY_LENGTH),
    intent: text(40),
    at: instant,
  }),
  lookup: (turn) => ({ from: turn.at }),
});

export type VoiceTurn = RecordOf<typeof voiceTurnModel>;
