import type { Device } from '@/core/devices/models';
import type { DeviceReport } from '@/core/devices/report';
import { heightOf, percentOf, travelOf, type Allowed, type DeviceSettings } from '@/core/devices/rules';
import { fromMetric, KM_PER_MILE, type UnitSystem } from '@/core/units';
import { t } from '../../i18n';
import { formatNumber } from '../../utils/format';

type Amount = NonNullable<Allowed['amount']>;

export function formatHeight(cm: number, units: UnitSystem): string {
  return units === 'metric'
    ? t('devices.units.cm', { value: formatNumber(cm) })
    : t('devices.units.in', { value: formatNumber(fromMetric(cm, 'in')) });
}

export function formatDistance(metres: number, units: UnitSystem): string {
  const km = metres / 1000;
  return units === 'metric'
    ? t('devices.units.km', { value: formatNumber(km, 2) })
    : t('devices.units.mi', { value: formatNumber(km / KM_PER_MILE, 2) });
}

export function formatAmount(unit: Amount['unit'], value: number, units: UnitSystem): string {
  return unit === 'cm' ? formatHeight(value, units) : t(`devices.units.${unit}`, { value: formatNumber(value) });
}

/** Says how what is sent differs from what was asked. */
export function clampNote({ amount }: Allowed, units: UnitSystem): string | undefined {
  if (amount?.asked === undefined) return undefined;
  return t('devices.clamped', {
    asked: formatAmount(amount.unit, amount.asked, units),
    sent: formatAmount(amount.unit, amount.value, units),
  });
}

/** The one figure that says what a device is doing. */
export function mainReading(device: DeviceSettings, report: DeviceReport, units: UnitSystem): string | undefined {
  const height = heightOf(device, report);
  if (height !== undefined) {
    const travel = device.type === 'desk' ? undefined : travelOf(device, report);
    return travel ? formatAmount('percent', percentOf(height, travel), units) : formatHeight(height, units);
  }
  if (report.powered !== undefined) return t(report.powered ? 'devices.on' : 'devices.off');
  if (report.speedKmh !== undefined) return formatAmount('kmh', report.speedKmh, units);
  const { heartRate, temperatureC, weightKg } = report;
  const unit = units === 'metric' ? ({ heat: 'C', mass: 'kg' } as const) : ({ heat: 'F', mass: 'lb' } as const);
  if (heartRate) return t('devices.units.bpm', { value: heartRate });
  if (temperatureC)
    return t(`devices.units.${unit.heat}`, { value: formatNumber(fromMetric(temperatureC, unit.heat)) });
  if (weightKg) return t(`devices.units.${unit.mass}`, { value: formatNumber(fromMetric(weightKg, unit.mass)) });
  return undefined;
}

export const DEVICE_ICONS = {
  desk: 'swap-vertical',
  treadmill: 'walk',
  bike: 'bicycle',
  elliptical: 'fitness',
  stand: 'desktop-outline',
  mediaWall: 'tv-outline',
  sensor: 'pulse',
} as const satisfies Record<Device['type'], string>;
