import { MINUTE_MS } from '@/core/time';
import { skyOf, wholeDegrees, type Sky } from '@/core/tools/weather';
import type { UnitSystem } from '@/core/units';
import { t } from '@/src/i18n';
import type { IconName } from '../ui';

export const FORECAST_REFRESH_MS = 15 * MINUTE_MS;
export const NO_VALUE = '–';

const ICONS: Record<Sky, IconName> = {
  clear: 'sunny',
  mainlyClear: 'sunny',
  partlyCloudy: 'partly-sunny',
  overcast: 'cloudy',
  fog: 'cloud-outline',
  drizzle: 'rainy',
  freezingRain: 'rainy',
  lightRain: 'rainy',
  rain: 'rainy',
  heavyRain: 'rainy',
  snow: 'snow',
  showers: 'rainy',
  snowShowers: 'snow',
  thunderstorms: 'thunderstorm',
};
const AT_NIGHT: Partial<Record<IconName, IconName>> = { sunny: 'moon', 'partly-sunny': 'cloudy-night' };

export function skyLook(code: number | null, isDay = true): { icon: IconName; name: string } {
  const sky = skyOf(code);
  const icon = sky ? ICONS[sky] : 'thermometer-outline';
  return { icon: isDay ? icon : (AT_NIGHT[icon] ?? icon), name: t(`tools.sky.${sky ?? 'unknown'}`) };
}

export function formatDegrees(celsius: number | null, units: UnitSystem): string {
  return celsius === null ? NO_VALUE : `${wholeDegrees(celsius, units)}°`;
}
