import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { trendLine, YEAR_DAYS } from '@/core/health/trend';
import { useUnits } from '@/src/store/account/current';
import { formatMetric } from '@/src/store/health/amounts';
import type { Trend } from '@/src/store/health/trends';
import { Card, Column, Row, Stat, Text } from '../ui';
import { headline } from './trend-card';
import { TrendChart } from './trend-chart';

export function TrendDetail({ trend }: { trend: Trend }): ReactElement {
  const { t } = useTranslation();
  const system = useUnits();
  const { kind, stats, goal, days, points } = trend;
  const { amount, note } = headline(trend, system);
  const key = [
    days === YEAR_DAYS && t('health.chart.weekly'),
    kind === 'weight' && trendLine(points) && t('health.chart.trendKey'),
    goal !== null && t('health.chart.goalKey', { amount: formatMetric(kind, goal, system) }),
    t('health.chart.touch'),
  ];
  return (
    <Card>
      <Column gap="none">
        {!!amount && <Text variant="title">{amount}</Text>}
        <Text tone="muted">{note}</Text>
      </Column>
      {!!amount && <TrendChart trend={trend} detailed />}
      {stats && (
        <>
          <Text variant="caption" tone="muted">
            {key.filter(Boolean).join(' ')}
          </Text>
          <Row>
            {(['low', 'mean', 'high'] as const).map((name) => (
              <Stat key={name} label={t(`health.stats.${name}`)} value={formatMetric(kind, stats[name], system)} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
