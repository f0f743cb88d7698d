import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PlanRecordGone } from '@/components/plan/record-gone';
import { TodoForm } from '@/components/plan/todo-form';
import { Loaded } from '@/components/ui';
import { draftFromLink } from '@/core/plan/todo-form';
import { useTodoToEdit } from '@/src/store/plan/todo-queries';

function SavedTodo({ id }: { id: string }): ReactElement {
  const query = useTodoToEdit(id);
  return <Loaded query={query}>{(todo) => (todo ? <TodoForm id={id} todo={todo} /> : <PlanRecordGone />)}</Loaded>;
}

export function TodoScreen({ route }: StaticScreenProps<{ id?: string; draft?: string } | undefined>): ReactElement {
  const { id, draft } = route.params ?? {};
  return id ? <SavedTodo key={id} id={id} /> : <TodoForm key={draft} todo={draftFromLink(draft)} />;
}
