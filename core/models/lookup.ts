import { isTombstone, type Model, type Stamped, type Stored } from './model';

/** A question about the columns that a model's `lookup` fills. Both databases answer it. */
export interface RecordQuery {
  group?: string;
  /** `lookup.from` is at or after this. */
  since?: string;
  /** `lookup.from` is before this. */
  before?: string;
  /** `lookup.to` is at or after this. With `before`, it finds the spans that overlap a range. */
  reaching?: string;
  /** Every word occurs in `lookup.text`, whatever its case or accents. */
  search?: string;
  descending?: boolean;
  limit?: number;
}

export interface LookupColumns {
  grp: string;
  span_from: string;
  span_to: string | null;
  words: string | null;
}

/** Sorts after every real date: no due date, or a series without an end. */
export const NEVER = '9999';

export function foldText(value: string): string {
  return value
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function lookupColumns(model: Model, version: Stamped): LookupColumns {
  const lookup = isTombstone(version) ? undefined : model.lookup?.(version as Stored<object>);
  return {
    grp: lookup?.group ?? '',
    span_from: lookup?.from ?? '',
    span_to: lookup?.to ?? null,
    words: lookup?.text ? foldText(lookup.text) : null,
  };
}

const MAX_SEARCH_WORDS = 12;

/** One LIKE pattern per word, with `!` as the escape character. */
export function searchPatterns(search: string): string[] {
  const words = foldText(search).split(/\s+/).filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  return words.map((word) => `%${word.replace(/[!%_]/g, '!$&')}%`);
}
