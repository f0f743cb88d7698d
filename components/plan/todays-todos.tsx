import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '@/hooks/use-now';
import { useTodaysTodos } from '@/src/store/plan/todo-queries';
import { toggleTodo } from '@/src/store/plan/todos';
import { space } from '@/src/theme';
import { Button, Card, Divider, ListRow, Loaded, Section } from '../ui';
import { TodoRow } from './todo-row';

export function TodaysTodos(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = useTodaysTodos(now);
  const seeAll = (): void => navigation.navigate('Tabs', { screen: 'Plan', params: { view: 'todos' } });
  return (
    <Section
      title={t('todos.home.title')}
      icon="checkbox-outline"
      action={{ title: t('common.seeAll'), label: t('todos.home.seeAll'), onPress: seeAll }}
    >
      <Loaded query={today}>
        {({ todos, more }) =>
          todos.length === 0 ? (
            <Card list>
              <ListRow
                title={t('todos.home.empty')}
                subtitle={t('todos.home.emptyHint')}
                onPress={() => navigation.navigate('Todo')}
              />
            </Card>
          ) : (
            <Card list style={styles.rows}>
              {todos.map((todo, index) => (
                <Fragment key={todo.id}>
                  {index > 0 && <Divider />}
                  <TodoRow
                    todo={todo}
                    now={now}
                    onPress={() => navigation.navigate('Todo', { id: todo.id })}
                    onToggle={() => toggleTodo(todo)}
                  />
                </Fragment>
              ))}
              {more > 0 && <Button kind="quiet" title={t('todos.home.more', { count: more })} onPress={seeAll} />}
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: space.xs },
});
