import { z } from 'zod';
import { instant, integerBetween, optionalText, plainDate, text } from '../models/fields';
import { NEVER } from '../models/lookup';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';
import { recurrenceRule } from './recurrence';

export const MAX_TODO_TITLE = 100;
export const PRIORITIES = ['low', 'med', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];
export const REPEAT_FROM = ['due', 'completion'] as const;
export const TODO_STATUSES = ['open', 'doing', 'done'] as const;
export type TodoStatus = (typeof TODO_STATUSES)[number];

export function statusFor(progress: number): TodoStatus {
  if (progress === 100) return 'done';
  return progress > 0 ? 'doing' : 'open';
}

const PROGRESS_FOR: Record<TodoStatus, number> = { open: 0, doing: 1, done: 100 };

/** Ends the sort key, so that the index orders a day's to-dos by priority and can filter by it. */
export const PRIORITY_RANK: Record<Priority, string> = { high: '1', med: '2', low: '3' };

const timing = z.object({
  dueAt: instant.nullable().default(null),
  dueOn: plainDate.nullable().default(null),
  reminderAt: instant.nullable().default(null),
});

export type TodoTiming = z.infer<typeof timing>;

export const todoModel = defineModel({
  resource: 'todos',
  scope: 'own',
  fields: z
    .object({
      title: text(MAX_TODO_TITLE),
      notes: optionalText(10_000).default(''),
      ...timing.shape,
      priority: z.enum(PRIORITIES).default('med'),
      progress: integerBetween(0, 100).optional(),
      status: z.enum(TODO_STATUSES).optional(),
      completedAt: instant.nullable().default(null),
      rrule: recurrenceRule.nullable().default(null),
      repeatFrom: z.enum(REPEAT_FROM).default('due'),
      /** Where a repeating to-do stood before a snooze, so that the series does not drift. */
      snoozedFrom: timing.nullable().default(null),
    })
    // Progress decides the status. A status given alone sets the progress.
    .transform(({ status = 'open', progress = PROGRESS_FOR[status], ...rest }) => ({
      ...rest,
      progress,
      status: statusFor(progress),
      completedAt: progress === 100 ? rest.completedAt : null,
    })),
  check: ({ dueAt, dueOn }) => (dueAt && dueOn ? { dueOn: 'Give a due date or a due time, not both.' } : undefined),
  lookup: (todo) => {
    const isDone = todo.status === 'done';
    const moment = isDone ? (todo.completedAt ?? todo.updatedAt) : (todo.dueAt ?? todo.dueOn ?? NEVER);
    return {
      group: todo.status,
      from: `${moment} ${PRIORITY_RANK[todo.priority]}`,
      to: isDone ? undefined : (todo.reminderAt ?? undefined),
      text: `${todo.title} ${todo.notes}`,
    };
  },
});

export type Todo = RecordOf<typeof todoModel>;
export type TodoDraft = DraftOf<typeof todoModel>;
