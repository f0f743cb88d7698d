import { z } from 'zod';
import { InvalidInput, parseOrThrow, type FieldErrors } from '../errors';
import { instant, recordId } from './fields';

/** Who sees a record: its owner, the members of its conversation, or everyone. */
export type Scope = 'own' | 'members' | 'published';

export interface Stamped {
  id: string;
  updatedAt: string;
}

export interface Tombstone extends Stamped {
  deleted: true;
}

export type Stored<Fields> = Stamped & { userId: string } & Fields;

/** The indexed columns that both databases keep beside a record. */
export interface Lookup {
  /** What records are listed by: a status, a kind, a parent's id. */
  group?: string;
  /** Sort key, and the start of the record's span. */
  from?: string;
  /** The end of the record's span, for overlap queries. */
  to?: string;
  /** What search looks in. */
  text?: string;
}

/** One declaration drives forms, REST, sync, export, deletion and OpenAPI. */
export interface Model<Fields extends object = object, Draft = unknown> {
  resource: string;
  scope: Scope;
  fields: z.ZodType<Fields, Draft>;
  /** Rules across fields, or against the clock. */
  check?(fields: Fields, now: number): FieldErrors | undefined;
  /** For one-per-user and natural-key records, so that two phones make the same record. */
  naturalId?(fields: Fields): string;
  lookup?(record: Stored<Fields>): Lookup;
  /** For a record whose parts win or lose on their own. */
  parts?: {
    /** Gives every part a stamp, none later than the record's. */
    settle(record: Stored<Fields>): Stored<Fields>;
    /** Stamps the parts that an edit changed. */
    stamp(edited: Stored<Fields>, previous: Stored<Fields> | undefined): Stored<Fields>;
    merge(newer: Stored<Fields>, older: Stored<Fields>): Stored<Fields>;
  };
}

export type RecordOf<M> = M extends Model<infer Fields> ? Stored<Fields> : never;
export type DraftOf<M> = M extends { fields: z.ZodType<object, infer Draft> } ? Draft : never;

export function defineModel<Fields extends object, Draft>(model: Model<Fields, Draft>): Model<Fields, Draft> {
  return model;
}

export function isTombstone(version: Stamped): version is Tombstone {
  return 'deleted' in version;
}

export const envelope = z.object({ id: recordId, updatedAt: instant, deleted: z.boolean().optional() });

/** Throws `InvalidInput`. */
export function parseFields<Fields extends object>(model: Model<Fields>, input: unknown, now: number): Fields {
  const fields = parseOrThrow(model.fields, input);
  const broken = model.check?.(fields, now);
  if (broken) throw new InvalidInput(broken);
  return fields;
}

/** A record or tombstone in its stored form. Throws `InvalidInput`. */
export function parseVersion<Fields extends object>(
  model: Model<Fields>,
  input: unknown,
  userId: string,
  now: number,
): Stored<Fields> | Tombstone {
  const { id, updatedAt, deleted } = parseOrThrow(envelope, input);
  if (deleted) return { id, updatedAt, deleted };
  const record = { id, updatedAt, userId, ...parseFields(model, input, now) };
  return model.parts?.settle(record) ?? record;
}
