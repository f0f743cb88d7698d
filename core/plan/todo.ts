import { z } from 'zod';
import { instant, integerBetween, optionalText, plainDate, text } from '../models/fields';
import { NEVER } from '../models/lookup';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';

export const PRIORITIES = ['low', 'med', 'high'] as const;
export const TODO_STATUSES = ['open', 'doing', 'done'] as const;
export type TodoStatus = (typeof TODO_STATUSES)[number];

function statusFor(progress: number): TodoStatus {
  if (progress === 100) return 'done';
  return progress > 0 ? 'doing' : 'open';
}

const PROGRESS_FOR: Record<TodoStatus, number> = { open: 0, doing: 1, done: 100 };

export const todoModel = defineModel({
  resource: 'todos',
  scope: 'own',
  fields: z
    .object({
      title: text(100),
      notes: optionalText(10_000).default(''),
      dueAt: instant.nullable().default(null),
      dueOn: plainDate.nullable().default(null),
      priority: z.enum(PRIORITIES).default('med'),
      progress: integerBetween(0, 100).optional(),
      status: z.enum(TODO_STATUSES).optional(),
      reminderAt: instant.nullable().default(null),
    })
    // Progress decides the status. A status given alone sets the progress.
    .transform(({ status = 'open', progress = PROGRESS_FOR[status], ...rest }) => ({
      ...rest,
      progress,
      status: statusFor(progress),
    })),
  check: ({ dueAt, dueOn }) => (dueAt && dueOn ? { dueOn: 'Give a due date or a due time, not both.' } : undefined),
  lookup: (todo) => ({
    group: todo.status,
    from: todo.dueAt ?? todo.dueOn ?? NEVER,
    text: `${todo.title} ${todo.notes}`,
  }),
});

export type Todo = RecordOf<typeof todoModel>;
export type TodoDraft = DraftOf<typeof todoModel>;
