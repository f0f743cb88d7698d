import type { TodoDraft } from '@/core/plan/todo';
import { t } from '../../i18n';
import { formatDay, formatDayAndTime } from '../../utils/format';
import type { TodoEdit } from './todo-edits';

export function dueText({ dueAt, dueOn }: Partial<TodoDraft>): string | undefined {
  if (dueAt) return formatDayAndTime(dueAt);
  return dueOn ? formatDay(dueOn) : undefined;
}

export function completedText({ todo: { title }, next }: TodoEdit): string {
  return next ? t('todos.completedNext', { title, when: dueText(next) }) : t('todos.completed', { title });
}

/** A line for each part that is set. */
export function todoDetails(todo: Partial<TodoDraft>): string[] {
  const due = dueText(todo);
  return [
    due && t('todos.dueLine', { when: due }),
    todo.priority && t(`todos.priorityLine.${todo.priority}`),
    !!todo.progress && t('todos.progressLine', { percent: todo.progress }),
    todo.reminderAt && t('todos.reminderLine', { when: formatDayAndTime(todo.reminderAt) }),
    todo.rrule && t('todos.repeats'),
  ].filter((line): line is string => !!line);
}
