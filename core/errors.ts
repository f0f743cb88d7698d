import type { z } from 'zod';

export type FieldErrors = Record<string, string>;

/** The body of every refusal, under the key `error`. */
export interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldErrors;
  /** With `clock_ahead`, so that the client can stamp its edit again. */
  serverTime?: string;
}

/** Input that breaks a rule, with a message for each field at fault. */
export class InvalidInput extends Error {
  constructor(readonly fields: FieldErrors) {
    super(Object.values(fields)[0]);
  }
}

export function fieldErrors(issues: readonly { path: readonly PropertyKey[]; message: string }[]): FieldErrors {
  const fields: FieldErrors = {};
  for (const { path, message } of issues) fields[String(path[0] ?? 'record')] ??= message;
  return fields;
}

export function parseOrThrow<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new InvalidInput(fieldErrors(parsed.error.issues));
  return parsed.data;
}
