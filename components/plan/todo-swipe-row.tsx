import { useNavigation } from '@react-navigation/native';
import {
  memo,
  useRef,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import type { Todo } from '@/core/plan/todo';
import { SNOOZE_HOURS } from '@/core/plan/todo-schedule';
import { ask, attempt } from '@/src/store/feedback';
import { deleteTodo, snoozeTodo, toggleTodo } from '@/src/store/plan/todos';
import { colors, radius, space } from '@/src/theme';
import { Icon, Row, Text } from '../ui';
import { TodoRow } from './todo-row';

const SWIPE_TO_ACT = 96;
const SWIPE_LIMIT = 150;
const CLICK_AFTER_DRAG_MS = 200;

// The library's types leave out `children`.
const Swipeable = SwipeRow as ComponentType<PropsWithChildren<ComponentProps<typeof SwipeRow>>>;

interface Props {
  todo: Todo;
  now: number;
  setScrollEnabled(enabled: boolean): void;
}

/** Right completes and left deletes. The ring and the menu do the same without a swipe. */
function SwipeableTodo({ todo, now, setScrollEnabled }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const justSwiped = useRef(false);
  const isDone = todo.status === 'done';
  const toggleTitle = t(isDone ? 'todos.reopen' : 'todos.complete');

  function finishSwipe(distance: number): void {
    // A browser ends a drag with a click on whatever was dragged.
    justSwiped.current = true;
    setTimeout(() => (justSwiped.current = false), CLICK_AFTER_DRAG_MS);
    if (distance >= SWIPE_TO_ACT) void attempt(() => toggleTodo(todo));
    if (distance <= -SWIPE_TO_ACT) void attempt(() => deleteTodo(todo.id));
  }

  async function openMenu(): Promise<void> {
    const snoozes = [
      { label: t('todos.snoozeLater', { hours: SNOOZE_HOURS }), value: () => snoozeTodo(todo.id, 'later') },
      { label: t('todos.snoozeTomorrow'), value: () => snoozeTodo(todo.id, 'tomorrow') },
    ];
    const chosen = await ask({
      title: todo.title,
      choices: [
        { label: toggleTitle, value: () => toggleTodo(todo) },
        ...(isDone ? [] : snoozes),
        { label: t('common.delete'), value: () => deleteTodo(todo.id), danger: true },
      ],
    });
    await chosen?.();
  }

  return (
    <View style={styles.frame}>
      <Swipeable
        closeOnRowPress={false}
        disableHiddenLayoutCalculation
        directionalDistanceChangeThreshold={8}
        stopLeftSwipe={SWIPE_LIMIT}
        stopRightSwipe={-SWIPE_LIMIT}
        setScrollEnabled={setScrollEnabled}
        swipeGestureEnded={(_key, { gestureState }) => finishSwipe(gestureState.dx)}
      >
        <View aria-hidden style={styles.behind}>
          <Row grow style={[styles.side, styles.completes]}>
            <Icon name={isDone ? 'arrow-undo' : 'checkmark'} tone="success" />
            <Text variant="label" tone="success">
              {toggleTitle}
            </Text>
          </Row>
          <Row grow style={[styles.side, styles.deletes]}>
            <Text variant="label" tone="danger">
              {t('common.delete')}
            </Text>
            <Icon name="trash-outline" tone="danger" />
          </Row>
        </View>
        <TodoRow
          todo={todo}
          now={now}
          onPress={() => justSwiped.current || navigation.navigate('Todo', { id: todo.id })}
          onToggle={() => justSwiped.current || toggleTodo(todo)}
          onMenu={() => justSwiped.current || openMenu()}
        />
      </Swipeable>
    </View>
  );
}

/** Each reload makes new objects, so rows are compared by their stamp and a tick redraws only what changed. */
export const TodoSwipeRow = memo(
  SwipeableTodo,
  (before, after) => before.todo.updatedAt === after.todo.updatedAt && before.now === after.now,
);

const styles = StyleSheet.create({
  frame: {
    marginBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  behind: { flex: 1, flexDirection: 'row' },
  side: { paddingHorizontal: space.md },
  completes: { backgroundColor: colors.successSoft },
  deletes: { justifyContent: 'flex-end', backgroundColor: colors.dangerSoft },
});
