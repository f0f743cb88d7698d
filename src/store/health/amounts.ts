import { unitFor, type ReadingKind } from '@/core/health/kinds';
import type { Measurement } from '@/core/health/reading';
import { fromMetric, roundTo, toMetric, unitSymbol, type Unit, type UnitSystem } from '@/core/units';
import { t } from '../../i18n';
import { formatNumber } from '../../utils/format';

/** How readings are written for the user. */

export const decimalsFor = (unit: Unit): number => (['bpm', 'ml', 'min'].includes(unit) ? 0 : 1);

export function kindName(kind: ReadingKind): string {
  return t(`health.kinds.${kind}`);
}

/** As it was entered. */
export function formatMeasurement({ value, unit }: Pick<Measurement, 'value' | 'unit'>, decimals = 2): string {
  return `${formatNumber(value, decimals)} ${unitSymbol(unit)}`;
}

export function formatMetric(kind: ReadingKind, metric: number, system: UnitSystem): string {
  const unit = unitFor(kind, system);
  return formatMeasurement({ value: fromMetric(metric, unit), unit }, decimalsFor(unit));
}

export function formatReading(reading: Measurement, system: UnitSystem): string {
  return reading.unit === unitFor(reading.kind, system)
    ? formatMeasurement(reading)
    : formatMetric(reading.kind, toMetric(reading.value, reading.unit), system);
}

/** Between two metric values. */
export function formatChange(kind: ReadingKind, from: number, to: number, system: UnitSystem): string {
  const unit = unitFor(kind, system);
  const change = roundTo(fromMetric(to, unit) - fromMetric(from, unit), decimalsFor(unit));
  if (change === 0) return t('health.noChange');
  return `${change > 0 ? '+' : '−'}${formatMeasurement({ value: Math.abs(change), unit })}`;
}
