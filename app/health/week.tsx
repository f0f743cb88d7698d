import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, EmptyState, Loaded, Row, Screen, Stat, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-now';
import { useUnits } from '@/src/store/account/current';
import { copyText } from '@/src/store/clipboard';
import { useWeeks } from '@/src/store/health/trends';
import { weekCells, weekMarkdown, weekRange } from '@/src/store/health/week-text';

export function HealthWeekScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const system = useUnits();
  return (
    <Screen>
      <Loaded query={useWeeks(today)}>
        {(rows) =>
          rows.length ? (
            <>
              <Column gap="xs">
                <Text variant="heading">{weekRange(today)}</Text>
                <Text variant="caption" tone="muted">
                  {t('health.week.note')}
                </Text>
              </Column>
              <Button
                icon="copy-outline"
                title={t('health.week.copy')}
                onPress={() => copyText(weekMarkdown(rows, today, system))}
              />
              {rows.map((row) => {
                const [name, current, previous, change] = weekCells(row, system);
                return (
                  <Card key={row.kind}>
                    <Row>
                      <Column grow>
                        <Text variant="strong">{name}</Text>
                      </Column>
                      <Text variant="label" tone="accent">
                        {change}
                      </Text>
                    </Row>
                    <Row>
                      <Stat label={t('health.week.current')} value={current} />
                      <Stat label={t('health.week.previous')} value={previous} tone="muted" />
                    </Row>
                  </Card>
                );
              })}
            </>
          ) : (
            <EmptyState icon="stats-chart-outline" title={t('health.week.empty')} message={t('health.emptyHint')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
