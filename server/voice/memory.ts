import { z } from 'zod';
import { optionalText } from '@/core/models/fields';
import { MINUTE_MS } from '@/core/time';
import { MAX_TRANSCRIPT_LENGTH } from '@/core/voice/turn';
import { SLOTS } from './skill';

const LASTS_MS = 5 * MINUTE_MS;
const MAX_CONTEXT_LENGTH = 8000;
const words = optionalText(2 * MAX_TRANSCRIPT_LENGTH);

/** Only words travel in `context`. They are understood afresh each turn, so a client can forge nothing. */
const memorySchema = z.object({
  intent: z.string(),
  said: words,
  earlier: words.optional(),
  answers: z.array(z.object({ slot: z.enum(SLOTS), text: words })),
  asks: z.enum(SLOTS).optional(),
  at: z.number(),
});
export type Memory = z.infer<typeof memorySchema>;

export function remember(memory: Memory): string | undefined {
  const context = JSON.stringify(memory);
  return context.length <= MAX_CONTEXT_LENGTH ? context : undefined;
}

export function recall(context: string | null | undefined, now: number): Memory | undefined {
  if (!context) return undefined;
  try {
    const memory = memorySchema.parse(JSON.parse(context));
    return Math.abs(now - memory.at) <= LASTS_MS ? memory : undefined;
  } catch {
    return undefined;
  }
}
