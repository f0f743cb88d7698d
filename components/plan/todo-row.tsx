import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Todo } from '@/core/plan/todo';
import { isOverdue } from '@/core/plan/todo-schedule';
import { dueText, todoDetails } from '@/src/store/plan/todo-text';
import { colors, space } from '@/src/theme';
import { formatDayAndTime, localDate } from '@/src/utils/format';
import { Column, Icon, IconButton, Press, ProgressBar, Row, Text } from '../ui';

const RING = { high: 'warning', med: 'accent', low: 'muted' } as const;

interface Props {
  todo: Todo;
  now: number;
  onPress(): unknown;
  onToggle(): unknown;
  onMenu?(): unknown;
}

export function TodoRow({ todo, now, onPress, onToggle, onMenu }: Props): ReactElement {
  const { t } = useTranslation();
  const { title, priority, progress } = todo;
  const isDone = todo.status === 'done';
  const late = isOverdue(todo, now, localDate(now));
  const when = isDone
    ? t('todos.doneLine', { when: formatDayAndTime(todo.completedAt ?? todo.updatedAt) })
    : dueText(todo);
  const spoken = [title, t(`todos.sections.${late ? 'overdue' : todo.status}`), ...(isDone ? [] : todoDetails(todo))];
  return (
    <Row gap="none" style={styles.row}>
      <Press role="checkbox" label={title} aria-checked={isDone} onPress={onToggle} style={styles.tick}>
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          tone={isDone ? 'success' : RING[priority]}
        />
      </Press>
      <Press label={spoken.join(', ')} onPress={onPress} style={styles.body}>
        <Text variant="strong" tone={isDone ? 'muted' : 'text'} numberOfLines={2} style={isDone && styles.struck}>
          {title}
        </Text>
        <Row wrap style={styles.facts}>
          {!!when && (
            <Text variant="caption" tone={late ? 'danger' : 'muted'}>
              {when}
            </Text>
          )}
          {!isDone && priority !== 'med' && (
            <Text variant="caption" tone={RING[priority]}>
              {t(`todos.priorityLine.${priority}`)}
            </Text>
          )}
          {!!todo.rrule && <Icon name="repeat" size={15} tone="muted" />}
          {!isDone && !!todo.reminderAt && <Icon name="notifications-outline" size={14} tone="muted" />}
          {!!todo.notes && <Icon name="document-text-outline" size={14} tone="muted" />}
        </Row>
        {todo.status === 'doing' && (
          <Row>
            <Column grow>
              <ProgressBar label={t('todos.form.progress')} fraction={progress / 100} />
            </Column>
            <Text variant="caption" tone="muted">
              {t('todos.progressLine', { percent: progress })}
            </Text>
          </Row>
        )}
      </Press>
      {onMenu && (
        <IconButton icon="ellipsis-vertical" tone="muted" label={t('todos.actionsFor', { title })} onPress={onMenu} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Without `userSelect`, a mouse selects the text and the swipe never starts.
  row: { backgroundColor: colors.card, userSelect: 'none' },
  tick: { width: 52, alignItems: 'center', alignSelf: 'stretch' },
  body: { flex: 1, minHeight: 56, paddingVertical: space.sm, paddingRight: space.sm },
  facts: { rowGap: 0 },
  struck: { textDecorationLine: 'line-through' },
});
