import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { G, Line, Rect } from 'react-native-svg';
import { addsUp, unitFor } from '@/core/health/kinds';
import { trendLine } from '@/core/health/trend';
import { fromMetric, unitSymbol } from '@/core/units';
import { useUnits } from '@/src/store/account/current';
import { decimalsFor } from '@/src/store/health/amounts';
import type { Trend } from '@/src/store/health/trends';
import { colors, fonts } from '@/src/theme';
import { formatDate, formatNumber } from '@/src/utils/format';
import { KIND_LOOK } from './kind-look';

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.muted,
  typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
  tooltip: { background: colors.raised, border: colors.outline, text: colors.text, mutedText: colors.muted },
};
const DASHES = [5, 4];
const AXIS_WIDTH = 48;

interface Props {
  trend: Trend;
  width: number;
  height: number;
  /** Adds the goal, the trend and a value on touch. */
  detailed: boolean;
}

export function TrendPlot({ trend, width, height, detailed }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, points, days } = trend;
  const unit = unitFor(kind, useUnits());
  const shown = (metric: number | null = null): number | null => (metric === null ? null : fromMetric(metric, unit));
  const line = detailed && kind === 'weight' ? trendLine(points) : undefined;
  const data = points.map(({ date, value }, index) => ({
    day: formatDate(date, days > 7 ? { day: 'numeric', month: 'short' } : { weekday: 'short' }),
    value: shown(value),
    trend: shown(line?.[index]),
  }));
  const goal = detailed ? shown(trend.goal) : null;
  const values = [...data.flatMap((point) => [point.value, point.trend]), goal].filter((value) => value !== null);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const series = { yKey: 'value', label: unitSymbol(unit), color: KIND_LOOK[kind].color } as const;
  const shared = {
    data,
    width,
    height,
    xKey: 'day',
    theme: THEME,
    legend: false,
    showHorizontalGridLines: true,
    interaction: detailed ? 'tap' : 'none',
    tooltip: detailed && { fontFamily: fonts.regular, fontSize: 13, labelFontSize: 12 },
    formatYLabel: (value: number) => formatNumber(value, decimalsFor(unit)),
  } as const;

  if (addsUp(kind)) {
    const tallest = Math.max(...data.map(({ value }) => value ?? 0));
    const tallestAt = data.findIndex(({ value }) => value === tallest);
    return (
      <BarChart
        {...shared}
        series={[series]}
        yTickCount={3}
        yDomain={{ min: 0, max: Math.max(high, 5), nice: true }}
        renderBar={({ bar, fill }) => {
          // Bar charts have no reference lines, so the tallest bar lends its scale to the goal.
          const y =
            goal && tallest && bar.dataIndex === tallestAt ? bar.baselineY - (bar.height * goal) / tallest : null;
          return (
            <G key={bar.key}>
              <Rect
                x={bar.x}
                y={bar.y}
                width={bar.width}
                height={bar.height}
                rx={Math.min(4, bar.width / 3)}
                fill={fill}
              />
              {y !== null && (
                <Line x1={AXIS_WIDTH} x2={width - 14} y1={y} y2={y} stroke={colors.text} strokeDasharray={DASHES} />
              )}
            </G>
          );
        }}
      />
    );
  }
  const margin = Math.max((high - low) / 10, decimalsFor(unit) ? 0.3 : 3);
  const trendSeries = {
    yKey: 'trend',
    label: t('health.chart.trend'),
    color: colors.violet,
    strokeWidth: 1.5,
    dot: false,
  } as const;
  return (
    <LineChart
      {...shared}
      series={[
        { ...series, strokeWidth: 2, dot: { radius: days > 7 ? 2.5 : 4, fill: series.color, strokeWidth: 0 } },
        ...(line ? [trendSeries] : []),
      ]}
      connectNulls={false}
      labelStrategy="skip"
      yDomain={{ min: low - margin, max: high + margin, nice: true }}
      referenceLines={goal === null ? [] : [{ y: goal, color: colors.text, strokeDasharray: DASHES }]}
    />
  );
}
