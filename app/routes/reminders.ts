import { t } from '@/src/i18n';
import { HealthRemindersScreen } from '../reminders/health-reminders';

export const reminderRoutes = {
  HealthReminders: {
    screen: HealthRemindersScreen,
    linking: 'reminders',
    options: { title: t('reminders.settings.title') },
  },
};
