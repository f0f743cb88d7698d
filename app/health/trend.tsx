import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { HistoryRow } from '@/components/health/history-row';
import { RangeChoice } from '@/components/health/range-choice';
import { TrendDetail } from '@/components/health/trend-detail';
import { Button, Column, ErrorState, Loaded, screenPadding, Section } from '@/components/ui';
import { isReadingKind, type ReadingKind } from '@/core/health/kinds';
import { useToday } from '@/hooks/use-now';
import { kindName } from '@/src/store/health/amounts';
import { useHistory } from '@/src/store/health/readings';
import { useTrends } from '@/src/store/health/trends';
import { space } from '@/src/theme';

const PAGE = 30;

export function TrendScreen({ route }: StaticScreenProps<{ kind: ReadingKind }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = isReadingKind(route.params?.kind) ? route.params.kind : 'heartRate';
  const [days, setDays] = useState(30);
  const [limit, setLimit] = useState(PAGE);
  const trends = useTrends([kind], useToday(), days);
  const history = useHistory(kind, limit);
  useLayoutEffect(() => navigation.setOptions({ title: kindName(kind) }), [navigation, kind]);
  return (
    <FlatList
      data={history.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryRow reading={item} />}
      onEndReached={() => history.data?.length === limit && setLimit(limit + PAGE)}
      contentContainerStyle={[screenPadding, { gap: space.sm }]}
      ListHeaderComponent={
        <Column gap="md">
          <RangeChoice withYear value={days} onChange={setDays} />
          <Loaded query={trends}>{([trend]) => trend && <TrendDetail trend={trend} />}</Loaded>
          <Button
            kind="primary"
            icon="add"
            title={t('health.add')}
            onPress={() => navigation.navigate('Reading', { kind })}
          />
          {!!history.data?.length && <Section title={t('health.history.title')} icon="time" />}
          {history.status === 'error' && <ErrorState error={history.error} onRetry={history.retry} />}
        </Column>
      }
    />
  );
}
