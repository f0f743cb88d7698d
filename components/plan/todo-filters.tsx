import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PRIORITIES } from '@/core/plan/todo';
import { ask } from '@/src/store/feedback';
import { PERIODS, type TodoFilter } from '@/src/store/plan/todo-sections';
import { Chip, ChipChoice, Row } from '../ui';

export function TodoFilters({
  value,
  onChange,
}: {
  value: TodoFilter;
  onChange(filter: TodoFilter): void;
}): ReactElement {
  const { t } = useTranslation();

  async function choosePriority(): Promise<void> {
    const filter = await ask<TodoFilter>({
      title: t('todos.priority'),
      choices: [...PRIORITIES, undefined].reverse().map((priority) => ({
        label: t(priority ? `todos.priorityLine.${priority}` : 'todos.anyPriority'),
        value: { ...value, priority },
      })),
    });
    if (filter) onChange(filter);
  }

  return (
    <Row wrap style={styles.filters}>
      <ChipChoice
        label={t('todos.period')}
        options={PERIODS.map((period) => ({ value: period, title: t(`todos.periods.${period}`) }))}
        value={value.period}
        onChange={(period) => onChange({ ...value, period })}
      />
      <Chip
        icon="flag-outline"
        title={t(value.priority ? `todos.priorities.${value.priority}` : 'todos.priority')}
        selected={!!value.priority}
        onPress={choosePriority}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  filters: { rowGap: 0 },
});
