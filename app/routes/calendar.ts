import { t } from '@/src/i18n';
import { CalendarFilesScreen } from '../plan/calendar-files';
import { EventScreen } from '../plan/event';
import { formOptions } from './options';

export const calendarRoutes = {
  Event: { screen: EventScreen, linking: 'event', options: formOptions(t('calendar.event')) },
  CalendarFiles: { screen: CalendarFilesScreen, linking: 'calendar/files', options: { title: t('calendar.files.title') } },
};
