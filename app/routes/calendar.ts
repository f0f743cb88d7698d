import { t } from '@/src/i18n';
import { EventScreen } from '../plan/event';
import { formOptions } from './options';

export const calendarRoutes = {
  Event: { screen: EventScreen, linking: 'event', options: formOptions(t('calendar.event')) },
};
