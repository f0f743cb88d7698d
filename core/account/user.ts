import { z } from 'zod';
import { text } from '../models/fields';
import { UNIT_SYSTEMS } from '../units';

export const emailAddress = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, { error: 'This address is too long.', abort: true })
  .regex(z.regexes.email, 'Enter an email address such as name@example.com.');

export const signInCode = z
  .string('Enter the six-digit code.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six-digit code.');

export const MAX_NAME_LENGTH = 64;

export const profileChanges = z.object({
  displayName: text(MAX_NAME_LENGTH).optional(),
  units: z.enum(UNIT_SYSTEMS).optional(),
});
export type ProfileChanges = z.infer<typeof profileChanges>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isEditor: z.boolean(),
  units: z.enum(UNIT_SYSTEMS),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;
