import { toInstant, toIso, toLocal } from '../time';
import { MAX_TODO_TITLE, todoModel, type Priority, type Todo, type TodoDraft } from './todo';
import { dueFor, MORNING } from './todo-schedule';

/** A to-do as its form holds it: dates and times on the phone's clock. */
export interface TodoValues extends Pick<Todo, 'title' | 'notes' | 'progress' | 'rrule' | 'repeatFrom'> {
  priority: Priority;
  dueOn: string | null;
  dueTime: string | null;
  remindOn: string | null;
  remindTime: string | null;
}

export function todoValues(todo: Partial<TodoDraft>, zone: string): TodoValues {
  const due = todo.dueAt ? toLocal(todo.dueAt, zone) : undefined;
  const reminder = todo.reminderAt ? toLocal(todo.reminderAt, zone) : undefined;
  return {
    title: todo.title ?? '',
    notes: todo.notes ?? '',
    priority: todo.priority ?? 'med',
    progress: todo.progress ?? 0,
    rrule: todo.rrule ?? null,
    repeatFrom: todo.repeatFrom ?? 'due',
    dueOn: due?.date ?? todo.dueOn ?? null,
    dueTime: due?.time ?? null,
    remindOn: reminder?.date ?? null,
    remindTime: reminder?.time ?? null,
  };
}

export function todoDraft({ dueOn, dueTime, remindOn, remindTime, ...rest }: TodoValues, zone: string): TodoDraft {
  const reminderAt = remindOn && toIso(toInstant(remindOn, remindTime ?? MORNING, zone));
  return { ...rest, ...dueFor(dueOn, dueTime, zone), reminderAt };
}

/** Only what the user changed, so that an edit which synced in meanwhile is kept. */
export function todoChanges(before: TodoValues, after: TodoValues, zone: string): Partial<TodoDraft> {
  const [old, edited] = [todoDraft(before, zone), todoDraft(after, zone)];
  const changes = Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== old[name as keyof TodoDraft]),
  );
  const { dueAt, dueOn } = edited;
  return dueAt === old.dueAt && dueOn === old.dueOn ? changes : { ...changes, dueAt, dueOn, snoozedFrom: null };
}

/** A draft travels in the route as JSON. Anything unreadable opens an empty form. */
export function draftFromLink(json: string | undefined): Partial<TodoDraft> {
  try {
    return todoModel.fields.parse(JSON.parse(json ?? ''));
  } catch {
    return {};
  }
}

/** Text too long for a title is shortened, and kept whole in the notes. */
export function todoFromText(text: string): TodoDraft {
  if (text.length <= MAX_TODO_TITLE) return { title: text };
  return { title: `${text.slice(0, MAX_TODO_TITLE - 1).replace(/[\ud800-\udbff]$/, '')}…`, notes: text };
}
