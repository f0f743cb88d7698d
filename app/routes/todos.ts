import { t } from '@/src/i18n';
import { TodoScreen } from '../plan/todo';
import { formOptions } from './options';

export const todoRoutes = {
  Todo: { screen: TodoScreen, linking: 'todo/:id?', options: formOptions(t('todos.todo')) },
};
