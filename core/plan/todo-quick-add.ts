import { findDatePhrase, type DateOptions } from '../dates';
import type { Priority, TodoDraft } from './todo';
import { dueFor } from './todo-schedule';

export type QuickPart = 'due' | 'priority';

export interface QuickTodo {
  draft: TodoDraft;
  /** The words that left the title, for each part that was understood. */
  words: Partial<Record<QuickPart, string>>;
}

const PRIORITY =
  /(?:\bwith\s+)?\b(?:(high|top|medium|normal|low)[\s-]+priority|priority:?\s+(high|medium|normal|low))\b/i;
const PRIORITY_WORDS: Record<string, Priority> = {
  high: 'high',
  top: 'high',
  medium: 'med',
  normal: 'med',
  low: 'low',
};

function joined(before: string, after: string): string {
  return `${before.replace(/[\s,]+$/, '')} ${after.replace(/^[\s,]+/, '')}`.trim();
}

/** Reads a typed line. The words of a rejected part stay in the title, and a title is never left empty. */
export function readQuickTodo(
  line: string,
  now: number,
  zone: string,
  { rejected = [], ...options }: DateOptions & { rejected?: QuickPart[] } = {},
): QuickTodo {
  const draft: TodoDraft = { title: line.trim() };
  const words: QuickTodo['words'] = {};

  function take(part: QuickPart, start: number, end: number, fields: Partial<TodoDraft>): void {
    const title = joined(draft.title.slice(0, start), draft.title.slice(end));
    if (!title || rejected.includes(part)) return;
    words[part] = draft.title.slice(start, end).trim();
    Object.assign(draft, fields, { title });
  }

  const priority = PRIORITY.exec(draft.title);
  if (priority) {
    const level = PRIORITY_WORDS[(priority[1] ?? priority[2] ?? '').toLowerCase()];
    take('priority', priority.index, priority.index + priority[0].length, { priority: level });
  }

  const phrase = findDatePhrase(draft.title, now, zone, options);
  if (phrase) {
    const due = dueFor(phrase.date, phrase.time, zone);
    take('due', phrase.index, phrase.index + phrase.length, { ...due, reminderAt: due.dueAt });
  }
  return { draft, words };
}
