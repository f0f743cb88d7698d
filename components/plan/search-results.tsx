import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CalendarEvent } from '@/core/plan/event';
import { useNow } from '@/hooks/use-now';
import { matchingItem, SEARCH_PAGE, usePlanSearch, type Found, type SearchSizes } from '@/src/store/plan/search';
import { toggleTodo } from '@/src/store/plan/todos';
import { space } from '@/src/theme';
import { formatDay, formatDayAndTime } from '@/src/utils/format';
import { Button, Card, Divider, EmptyState, ListRow, Loaded, Section } from '../ui';
import { TodoRow } from './todo-row';

const NEXT_PAGE = 25;

interface GroupProps<Item> {
  name: keyof SearchSizes;
  found: Found<Item>;
  onMore(name: keyof SearchSizes): void;
  children(item: Item): ReactNode;
}

function Group<Item extends { id: string }>({ name, found, onMore, children }: GroupProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const section = t(`plan.search.${name}`);
  if (found.items.length === 0) return null;
  return (
    <Section title={section}>
      <Card list style={name === 'todos' && styles.todos}>
        {found.items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            {children(item)}
          </Fragment>
        ))}
        {found.hasMore && (
          <Button
            kind="quiet"
            title={t('plan.search.more')}
            label={t('plan.search.moreOf', { section })}
            onPress={() => onMore(name)}
          />
        )}
      </Card>
    </Section>
  );
}

export function SearchResults({ search }: { search: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [sizes, setSizes] = useState<SearchSizes>({ todos: SEARCH_PAGE, events: SEARCH_PAGE, memos: SEARCH_PAGE });
  const results = usePlanSearch(search, sizes);
  const more = (name: keyof SearchSizes): void => setSizes({ ...sizes, [name]: sizes[name] + NEXT_PAGE });

  function describe({ start, allDay, rrule, place }: CalendarEvent): string {
    const when = allDay ? formatDay(start.slice(0, 10)) : formatDayAndTime(start);
    return [rrule ? t('plan.search.repeatsFrom', { when }) : when, place].filter(Boolean).join(' · ');
  }

  return (
    <Loaded query={results}>
      {(found) => {
        if (!found)
          return <EmptyState icon="search" title={t('plan.search.startTitle')} message={t('plan.search.startHint')} />;
        if (Object.values(found).every(({ items }) => items.length === 0))
          return <EmptyState icon="search" title={t('plan.search.noneTitle')} message={t('plan.search.noneHint')} />;
        return (
          <>
            <Group name="todos" found={found.todos} onMore={more}>
              {(todo) => (
                <TodoRow
                  todo={todo}
                  now={now}
                  onPress={() => navigation.navigate('Todo', { id: todo.id })}
                  onToggle={() => toggleTodo(todo)}
                />
              )}
            </Group>
            <Group name="events" found={found.events} onMore={more}>
              {(event) => (
                <ListRow
                  icon="calendar-outline"
                  title={event.title}
                  subtitle={describe(event)}
                  onPress={() => navigation.navigate('Event', { id: event.id })}
                />
              )}
            </Group>
            <Group name="memos" found={found.memos} onMore={more}>
              {(memo) => (
                <ListRow
                  icon="list-outline"
                  title={memo.title}
                  subtitle={matchingItem(memo, search)}
                  onPress={() => navigation.navigate('Memo', { id: memo.id })}
                />
              )}
            </Group>
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  todos: { paddingHorizontal: space.xs },
});
