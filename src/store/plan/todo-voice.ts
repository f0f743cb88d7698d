import { t } from '../../i18n';
import { navigation } from '../../utils/navigation';
import { records } from '../account/current';
import type { ConfirmChip, VoiceActions } from '../voice/action';
import { eraseTodo } from './todo-edits';
import { completedText, todoDetails } from './todo-text';
import { changeTodo, createTodo } from './todos';

function deleteChip(id: string, title: string): ConfirmChip {
  return {
    icon: 'trash-outline',
    label: t('todos.voice.delete', { title }),
    confirm: async () => ({ said: t('todos.deleted', { title }), undo: (await eraseTodo(records(), id)).undo }),
  };
}

export const todoActions: VoiceActions<'createTodo' | 'completeTodo' | 'updateTodo'> = {
  async createTodo(draft) {
    const { title, priority } = draft;
    const chip: ConfirmChip = {
      icon: 'checkbox-outline',
      label: t('todos.voice.add', { title }),
      details: todoDetails({ ...draft, priority: priority === 'med' ? undefined : priority }),
      confirm: async () => ({ said: t('todos.added', { title }), undo: (await createTodo(draft)).undo }),
      edit: () => navigation.navigate('Todo', { draft: JSON.stringify(draft) }),
    };
    return { chips: [chip] };
  },

  async completeTodo({ id, title }) {
    const chip: ConfirmChip = {
      icon: 'checkmark-circle-outline',
      label: t('todos.voice.complete', { title }),
      async confirm() {
        const edit = await changeTodo(id, { progress: 100 });
        return { said: completedText(edit), undo: edit.undo };
      },
    };
    return { chips: [chip] };
  },

  async updateTodo({ id, title, changes, remove }) {
    if (remove) return { chips: [deleteChip(id, title)] };
    const chip: ConfirmChip = {
      icon: 'create-outline',
      label: t('todos.voice.change', { title }),
      details: [
        ...(changes.title ? [t('todos.voice.rename', { title: changes.title })] : []),
        ...(changes.progress === 0 || changes.status === 'open' ? [t('todos.reopen')] : []),
        ...todoDetails(changes),
      ],
      confirm: async () => ({ said: t('todos.changed', { title }), undo: (await changeTodo(id, changes)).undo }),
      edit: () => navigation.navigate('Todo', { id }),
    };
    return { chips: [chip] };
  },
};
