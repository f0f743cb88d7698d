import { recordId } from '@/core/models/fields';
import { parseFields } from '@/core/models/model';
import { todoModel, type Todo, type TodoDraft } from '@/core/plan/todo';
import { nextRepeat } from '@/core/plan/todo-schedule';
import { toIso } from '@/core/time';
import type { Sql } from '../../db/database';
import { RecordGone, type Edit, type LocalRecords } from '../../db/records';
import { readTodo } from '../../db/todos';

export interface TodoEdit {
  todo: Todo;
  /** The repeat that completing it made. */
  next?: Todo;
  undo(): Promise<unknown>;
}

const edit = (id: string, draft: unknown): Edit => ({ model: todoModel, id, draft });

/** Counts up from the completed one's id, so that two phones completing it make one next repeat between them. */
async function idAfter(tx: Sql, id: string): Promise<string | undefined> {
  const [suffix = '', count = 0] = /~(\d{1,9})$/.exec(id) ?? [];
  const next = `${id.slice(0, id.length - suffix.length)}~${Number(count) + 1}`;
  return recordId.safeParse(next).success && !(await readTodo(tx, next)) ? next : undefined;
}

/**
 * Every write to a to-do passes through here, so that however it reaches 100 it gets its completion time and its
 * next repeat. The completed one stays as history, and hands its rule on.
 */
async function write(
  store: LocalRecords,
  id: string,
  zone: string,
  draftFrom: (current: Todo | undefined) => unknown,
): Promise<TodoEdit> {
  let reverse: Edit[] = [];
  const saved = await store.apply(async (tx) => {
    const now = store.context.now();
    const current = await readTodo(tx, id);
    const fields = parseFields(todoModel, draftFrom(current), now);
    reverse = [edit(id, current ?? null)];
    if (fields.status !== 'done' || current?.status === 'done') return [edit(id, fields)];

    const done = edit(id, { ...fields, completedAt: toIso(now), rrule: null, snoozedFrom: null });
    const next = nextRepeat(fields, now, zone);
    if (!next) return [done];
    const nextId = (await idAfter(tx, id)) ?? store.context.newId();
    reverse.push(edit(nextId, null));
    return [done, edit(nextId, next)];
  });
  const [todo, next] = saved as [Todo, Todo?];
  return { todo, next, undo: () => store.apply(reverse) };
}

export function insertTodo(store: LocalRecords, draft: TodoDraft, zone: string): Promise<TodoEdit> {
  return write(store, store.context.newId(), zone, () => draft);
}

export function reviseTodo(
  store: LocalRecords,
  id: string,
  zone: string,
  change: (current: Todo) => Partial<TodoDraft>,
): Promise<TodoEdit> {
  return write(store, id, zone, (current) => {
    if (!current) throw new RecordGone();
    const changes = change(current);
    return {
      ...current,
      // A new due date replaces a due time and the other way round; a status given alone sets the progress.
      ...((changes.dueAt ?? changes.dueOn) && { dueAt: null, dueOn: null }),
      ...(changes.status && changes.status !== current.status && { progress: undefined }),
      ...changes,
    };
  });
}

export async function eraseTodo(store: LocalRecords, id: string): Promise<TodoEdit> {
  const todo = await store.get(todoModel, id);
  if (!todo) throw new RecordGone();
  await store.remove(todoModel, id);
  return { todo, undo: () => store.save(todoModel, todo, id) };
}
