import type { Todo, TodoDraft } from '@/core/plan/todo';
import { snoozed, type Snooze } from '@/core/plan/todo-schedule';
import { t } from '../../i18n';
import { phoneZone } from '../../platform/locale';
import { formatDayAndTime } from '../../utils/format';
import { account, records } from '../account/current';
import { offerUndo } from '../feedback';
import { eraseTodo, insertTodo, reviseTodo, type TodoEdit } from './todo-edits';
import { completedText } from './todo-text';

export function createTodo(draft: TodoDraft): Promise<TodoEdit> {
  return insertTodo(records(), draft, phoneZone());
}

export function changeTodo(id: string, changes: Partial<TodoDraft>): Promise<TodoEdit> {
  return reviseTodo(records(), id, phoneZone(), () => changes);
}

export async function addTodo(draft: TodoDraft): Promise<void> {
  const { todo, undo } = await createTodo(draft);
  offerUndo(t('todos.added', { title: todo.title }), undo);
}

export async function completeTodo(id: string): Promise<void> {
  const edit = await changeTodo(id, { progress: 100 });
  offerUndo(completedText(edit), edit.undo);
}

export async function toggleTodo({ id, status, title }: Todo): Promise<void> {
  if (status !== 'done') return completeTodo(id);
  const { undo } = await changeTodo(id, { progress: 0 });
  offerUndo(t('todos.reopened', { title }), undo);
}

export async function snoozeTodo(id: string, until: Snooze): Promise<void> {
  const zone = phoneZone();
  const { todo, undo } = await reviseTodo(records(), id, zone, (current) =>
    snoozed(current, until, account().now(), zone),
  );
  offerUndo(t('todos.snoozed', { when: todo.reminderAt && formatDayAndTime(todo.reminderAt) }), undo);
}

export async function deleteTodo(id: string): Promise<void> {
  const { todo, undo } = await eraseTodo(records(), id);
  offerUndo(t('todos.deleted', { title: todo.title }), undo);
}

export async function saveTodoChanges(id: string, changes: Partial<TodoDraft>): Promise<void> {
  const edit = await changeTodo(id, changes);
  if (changes.progress === 100) offerUndo(completedText(edit), edit.undo);
}
