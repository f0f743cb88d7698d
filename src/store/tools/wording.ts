import { t } from '../../i18n';
import { formatWeekday } from '../../utils/format';

export function describeDays(days: number[]): string {
  const key = [...days].sort().join('');
  if (key === '0123456') return t('tools.days.every');
  if (key === '12345') return t('tools.days.weekdays');
  if (key === '06') return t('tools.days.weekends');
  return days.map((day) => formatWeekday(day)).join(', ');
}

export function describeDuration(seconds: number): string {
  const parts = [
    ['hours', Math.floor(seconds / 3600)],
    ['minutes', Math.floor(seconds / 60) % 60],
    ['seconds', Math.round(seconds % 60)],
  ] as const;
  return parts.flatMap(([unit, count]) => (count ? t(`tools.duration.${unit}`, { count }) : [])).join(' ');
}
