import { z } from 'zod';

export const quoteSchema = z.object({
  symbol: z.string(),
  price: z.number(),
  changePct: z.number().nullable(),
  /** When the price was made, which can be days ago while the market is shut. */
  quotedAt: z.string(),
  credit: z.string(),
  /** True for the fixed values of tests and the demo. */
  sample: z.boolean(),
});
export type Quote = z.infer<typeof quoteSchema>;
