import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITIES, statusFor, type TodoDraft } from '@/core/plan/todo';
import { todoChanges, todoDraft, todoValues } from '@/core/plan/todo-form';
import { useForm } from '@/hooks/use-form';
import { phoneZone } from '@/src/platform/locale';
import { addTodo, deleteTodo, saveTodoChanges } from '@/src/store/plan/todos';
import { Button, ChipChoice, Field, FormScreen, Slider, TextField } from '../ui';
import { TodoTimingFields } from './todo-timing-fields';

/** Edits the to-do with this id, or without one makes a new to-do. */
export function TodoForm({ id, todo }: { id?: string; todo: Partial<TodoDraft> }): ReactElement {
  const { t } = useTranslation();
  const [zone] = useState(phoneZone);
  const [initial] = useState(() => todoValues(todo, zone));
  const form = useForm(initial, (values) =>
    id ? saveTodoChanges(id, todoChanges(initial, values, zone)) : addTodo(todoDraft(values, zone)),
  );
  const { progress } = form.values;
  const status = t('todos.form.status', { percent: progress, status: t(`todos.sections.${statusFor(progress)}`) });
  return (
    <FormScreen form={form}>
      <TextField {...form.field('title')} label={t('todos.form.title')} autoFocus={!id} onSubmitEditing={form.submit} />
      <Field label={t('todos.priority')}>
        <ChipChoice
          {...form.field('priority')}
          label={t('todos.priority')}
          options={PRIORITIES.map((value) => ({ value, title: t(`todos.priorities.${value}`) }))}
        />
      </Field>
      <Field label={t('todos.form.progressOf', { status })}>
        <Slider
          label={t('todos.form.progress')}
          value={progress}
          valueText={status}
          min={0}
          max={100}
          step={1}
          onChange={(value) => form.set({ progress: value })}
        />
      </Field>
      <TodoTimingFields form={form} />
      <TextField {...form.field('notes')} label={t('todos.form.notes')} multiline />
      {!!id && (
        <Button
          kind="danger"
          icon="trash-outline"
          title={t('todos.form.delete')}
          onPress={() => deleteTodo(id).then(form.finish)}
        />
      )}
    </FormScreen>
  );
}
