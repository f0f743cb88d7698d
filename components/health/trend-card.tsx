import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { addsUp } from '@/core/health/kinds';
import type { UnitSystem } from '@/core/units';
import { t } from '@/src/i18n';
import { useUnits } from '@/src/store/account/current';
import { formatChange, formatMetric, formatReading, kindName } from '@/src/store/health/amounts';
import type { Trend } from '@/src/store/health/trends';
import { formatDay } from '@/src/utils/format';
import { Card, Column, Icon, Row, Text } from '../ui';
import { KIND_LOOK } from './kind-look';
import { describeTrend, TrendChart } from './trend-chart';

/** The latest value, and a line with its day and its change. */
export function headline(
  { kind, last, latest, previous }: Trend,
  system: UnitSystem,
): { amount: string; note: string } {
  if (!last || latest === undefined) return { amount: '', note: t('health.none') };
  const change = previous === undefined ? [] : [formatChange(kind, previous, latest, system)];
  return {
    amount: addsUp(kind) ? formatMetric(kind, latest, system) : formatReading(last, system),
    note: [formatDay(last.takenAt), ...change].join(' · '),
  };
}

export function TrendCard({ trend }: { trend: Trend }): ReactElement {
  const navigation = useNavigation();
  const system = useUnits();
  const { kind, stats } = trend;
  const { amount, note } = headline(trend, system);
  const label = [kindName(kind), amount, note, stats && describeTrend(trend, system)].filter(Boolean).join(', ');
  return (
    <Card label={label} onPress={() => navigation.navigate('Trend', { kind })}>
      <Row>
        <Icon name={KIND_LOOK[kind].icon} tone={amount ? 'accent' : 'muted'} />
        <Column grow gap="none">
          <Text variant="strong">{kindName(kind)}</Text>
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        </Column>
        {!!amount && <Text variant="heading">{amount}</Text>}
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      {stats && <TrendChart trend={trend} />}
    </Card>
  );
}
