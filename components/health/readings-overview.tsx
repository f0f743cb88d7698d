import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReadingKind } from '@/core/health/kinds';
import { bmiOf, type Trend } from '@/src/store/health/trends';
import { formatNumber } from '@/src/utils/format';
import { Card, ListRow, Section, Text } from '../ui';
import { RangeChoice } from './range-choice';
import { TrendCard } from './trend-card';

const BODY: ReadingKind[] = ['height', 'waist', 'hip', 'chest', 'bodyFat'];

interface Props {
  trends: Trend[];
  days: number;
  onDays(days: number): void;
}

export function ReadingsOverview({ trends, days, onDays }: Props): ReactElement {
  const { t } = useTranslation();
  const bmi = bmiOf(trends);
  const cards = (isBody: boolean): ReactElement[] =>
    trends
      .filter(({ kind }) => BODY.includes(kind) === isBody)
      .map((trend) => <TrendCard key={trend.kind} trend={trend} />);
  return (
    <>
      <Section title={t('health.readings')} icon="pulse">
        <RangeChoice value={days} onChange={onDays} />
        {cards(false)}
      </Section>
      <Section title={t('health.body')} icon="body">
        {cards(true)}
        <Card list>
          <ListRow
            icon="calculator"
            title={t('health.bmi')}
            subtitle={t(bmi ? 'health.bmiHint' : 'health.bmiMissing')}
            trailing={bmi ? <Text variant="heading">{formatNumber(bmi)}</Text> : undefined}
          />
        </Card>
      </Section>
    </>
  );
}
