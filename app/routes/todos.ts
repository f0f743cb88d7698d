import { t } from '@/src/i18n';
import { MemoScreen } from '../plan/memo';
import { NewMemoScreen } from '../plan/new-memo';
import { PlanSearchScreen } from '../plan/search';
import { TodoScreen } from '../plan/todo';
import { formOptions } from './options';

export const todoRoutes = {
  Todo: { screen: TodoScreen, linking: 'todo/:id?', options: formOptions(t('todos.todo')) },
  NewMemo: { screen: NewMemoScreen, linking: 'new-memo', options: formOptions(t('memos.new')) },
  Memo: { screen: MemoScreen, linking: 'memo/:id', options: { title: t('memos.memo') } },
  PlanSearch: { screen: PlanSearchScreen, linking: 'search', options: { title: t('plan.search.title') } },
};
