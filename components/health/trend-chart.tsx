import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UnitSystem } from '@/core/units';
import { t } from '@/src/i18n';
import { useUnits } from '@/src/store/account/current';
import { formatMetric, kindName } from '@/src/store/health/amounts';
import type { Trend } from '@/src/store/health/trends';
import { Text } from '../ui';
import { TrendPlot } from './trend-plot';

/** What a screen reader gets in place of the drawing. */
export function describeTrend({ kind, stats, days }: Trend, system: UnitSystem): string {
  if (!stats) return t('health.chart.gap');
  const [low, mean, high] = [stats.low, stats.mean, stats.high].map((value) => formatMetric(kind, value, system));
  return t('health.chart.summary', { kind: kindName(kind), count: stats.days, days, low, mean, high });
}

export function TrendChart({ trend, detailed = false }: { trend: Trend; detailed?: boolean }): ReactElement {
  const system = useUnits();
  const [width, setWidth] = useState(0);
  const height = detailed ? 230 : 150;
  if (!trend.stats) return <Text tone="muted">{t('health.chart.gap')}</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend, system)}
      // A hidden screen measures zero in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
      style={[{ height }, !detailed && styles.inert]}
    >
      {width > 0 && <TrendPlot key={trend.days} trend={trend} width={width} height={height} detailed={detailed} />}
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
