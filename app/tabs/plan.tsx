import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalendarView } from '@/components/plan/calendar-view';
import { MemoView } from '@/components/plan/memo-view';
import { TodoView } from '@/components/plan/todo-view';
import { TabScreen } from '@/components/shell/tab-screen';
import { IconButton, Segmented } from '@/components/ui';
import { space } from '@/src/theme';

const VIEWS = ['calendar', 'todos', 'memos'] as const;

export function PlanTab({ route }: StaticScreenProps<{ view?: (typeof VIEWS)[number] } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = VIEWS.find((name) => name === route.params?.view) ?? 'calendar';
  return (
    <TabScreen
      fixed
      title={t('common.tabs.plan')}
      subtitle={t('plan.subtitle')}
      actions={
        <>
          {/* The calendar has this button in its own toolbar, and memos are not part of an .ics file. */}
          {view === 'todos' && (
            <IconButton
              icon="swap-vertical"
              label={t('calendar.files.title')}
              onPress={() => navigation.navigate('CalendarFiles')}
            />
          )}
          <IconButton icon="search" label={t('plan.search.title')} onPress={() => navigation.navigate('PlanSearch')} />
        </>
      }
    >
      <View style={styles.switcher}>
        <Segmented
          label={t('plan.views')}
          options={VIEWS.map((value) => ({ value, title: t(`plan.${value}`) }))}
          value={view}
          onChange={(next) => navigation.navigate('Tabs', { screen: 'Plan', params: { view: next } })}
        />
      </View>
      {view === 'calendar' && <CalendarView />}
      {view === 'todos' && <TodoView />}
      {view === 'memos' && <MemoView />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  switcher: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
