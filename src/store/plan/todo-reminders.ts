import { todoModel, type Todo } from '@/core/plan/todo';
import { toIso } from '@/core/time';
import { findRemindedTodos } from '../../db/todos';
import { t } from '../../i18n';
import type { ReminderSource } from '../../reminders/source';
import { formatDate, formatTime } from '../../utils/format';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import { completeTodo } from './todos';

/** Never "Tomorrow": the text is written days before it is shown. */
function bodyOf({ dueAt, dueOn }: Todo): string {
  const due = dueAt ?? dueOn;
  if (!due) return t('todos.todo');
  const day = formatDate(due, { weekday: 'short', day: 'numeric', month: 'short' });
  return t('todos.dueLine', { when: dueAt ? t('common.dayAndTime', { day, time: formatTime(dueAt) }) : day });
}

export const todoReminders: ReminderSource[] = [
  {
    kinds: ['todo'],
    topics: [todoModel],
    async between(from, to) {
      const todos = await findRemindedTodos(records().db, toIso(from), toIso(to));
      return todos.map((todo) => ({
        id: `todo/${todo.id}/${todo.reminderAt}`,
        kind: 'todo',
        title: todo.title,
        body: bodyOf(todo),
        when: { at: Date.parse(todo.reminderAt ?? '') },
        ref: todo.id,
      }));
    },
    async respond(action, id) {
      if (action !== 'done') return navigation.navigate('Todo', { id });
      const todo = await records().get(todoModel, id);
      if (todo && todo.status !== 'done') await completeTodo(id);
    },
  },
];
