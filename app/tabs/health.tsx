import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoalsCard } from '@/components/health/goals-card';
import { ReadingsOverview } from '@/components/health/readings-overview';
import { WorkingDay } from '@/components/health/working-day';
import { TabScreen } from '@/components/shell/tab-screen';
import { Card, Divider, EmptyState, IconButton, ListRow, Loaded, Text } from '@/components/ui';
import { READING_KINDS } from '@/core/health/kinds';
import { useToday } from '@/hooks/use-now';
import { useTrends } from '@/src/store/health/trends';

export function HealthTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [days, setDays] = useState(7);
  const trends = useTrends(READING_KINDS, useToday(), days);
  const add = (): void => navigation.navigate('Reading');
  return (
    <TabScreen
      title={t('common.tabs.health')}
      subtitle={t('health.subtitle')}
      actions={<IconButton filled icon="add" label={t('health.add')} onPress={add} />}
    >
      {trends.data?.every(({ last }) => !last) && (
        <EmptyState
          icon="heart-outline"
          title={t('health.empty')}
          message={t('health.emptyHint')}
          action={{ title: t('health.addFirst'), icon: 'add', onPress: add }}
        />
      )}
      <WorkingDay />
      <GoalsCard />
      <Loaded query={trends}>{(data) => <ReadingsOverview trends={data} days={days} onDays={setDays} />}</Loaded>
      <Card list>
        <ListRow
          icon="stats-chart"
          title={t('health.week.title')}
          subtitle={t('health.week.hint')}
          onPress={() => navigation.navigate('HealthWeek')}
        />
        <Divider />
        <ListRow
          icon="swap-vertical"
          title={t('health.data.title')}
          subtitle={t('health.data.hint')}
          onPress={() => navigation.navigate('HealthData')}
        />
      </Card>
      <Text variant="caption" tone="muted" center>
        {t('health.notAdvice')}
      </Text>
    </TabScreen>
  );
}
