import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { useTodoList } from '@/src/store/plan/todo-queries';
import type { PageSizes, TodoFilter, WeekProgress } from '@/src/store/plan/todo-sections';
import { space } from '@/src/theme';
import { formatNumber } from '@/src/utils/format';
import { Button, Column, EmptyState, Loaded, ProgressBar, Row, Text } from '../ui';
import { QuickAdd } from './quick-add';
import { TodoFilters } from './todo-filters';
import { TodoSwipeRow } from './todo-swipe-row';

const NEXT_PAGE = 50;
const UNFILTERED: TodoFilter = { period: 'all' };

function Week({ done, total }: WeekProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <Row style={styles.week}>
      <Text variant="label">{t('todos.week')}</Text>
      <Column grow>
        <ProgressBar label={t('todos.week')} fraction={done / total} tone="success" />
      </Column>
      <Text variant="caption" tone="muted">
        {t('todos.weekDone', { done: formatNumber(done), total: formatNumber(total) })}
      </Text>
    </Row>
  );
}

export function TodoView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [filter, setFilter] = useState(UNFILTERED);
  const [sizes, setSizes] = useState<PageSizes>({});
  const [scrollEnabled, setScrollEnabled] = useState(true);
  const list = useTodoList(filter, sizes, now);

  const empty =
    filter.period !== 'all' || filter.priority ? (
      <EmptyState
        icon="filter-outline"
        title={t('todos.noMatchTitle')}
        message={t('todos.noMatchHint')}
        action={{ title: t('todos.showAll'), onPress: () => setFilter(UNFILTERED) }}
      />
    ) : (
      <EmptyState
        icon="checkbox-outline"
        title={t('todos.emptyTitle')}
        message={t('todos.emptyHint')}
        action={{ title: t('todos.new'), icon: 'add-circle-outline', onPress: () => navigation.navigate('Todo') }}
      />
    );

  return (
    <>
      <Column gap="xs" style={styles.top}>
        <QuickAdd />
        <TodoFilters value={filter} onChange={setFilter} />
      </Column>
      <Loaded query={list}>
        {({ sections, week }) => (
          <SectionList
            sections={sections}
            keyExtractor={(todo) => todo.id}
            scrollEnabled={scrollEnabled}
            stickySectionHeadersEnabled={false}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
            ListHeaderComponent={week.total > 0 ? <Week {...week} /> : null}
            ListEmptyComponent={empty}
            renderSectionHeader={({ section: { key, total } }) => (
              <Row style={styles.heading}>
                <Text variant="strong" role="heading" tone={key === 'overdue' ? 'danger' : 'text'}>
                  {t(`todos.sections.${key}`)}
                </Text>
                <Text variant="caption" tone="muted">
                  {formatNumber(total)}
                </Text>
              </Row>
            )}
            renderItem={({ item }) => <TodoSwipeRow todo={item} now={now} setScrollEnabled={setScrollEnabled} />}
            renderSectionFooter={({ section: { key, data, total } }) =>
              total > data.length ? (
                <Button
                  kind="quiet"
                  title={t('todos.showMore')}
                  label={t('todos.showMoreOf', { section: t(`todos.sections.${key}`) })}
                  onPress={() => setSizes({ ...sizes, [key]: data.length + NEXT_PAGE })}
                />
              ) : null
            }
          />
        )}
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.md, paddingTop: space.sm },
  list: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  week: { paddingBottom: space.sm },
  heading: { paddingVertical: space.sm },
});
