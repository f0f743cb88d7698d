import { t } from '@/src/i18n';

export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (!hours) return t('reminders.day.minutes', { count: minutes });
  return minutes ? t('reminders.day.hours', { hours, minutes }) : t('reminders.day.wholeHours', { hours });
}
