import { t } from '@/src/i18n';
import { HealthDataScreen } from '../health/data';
import { GoalsScreen } from '../health/goals';
import { ReadingScreen } from '../health/reading';
import { TrendScreen } from '../health/trend';
import { HealthWeekScreen } from '../health/week';
import { formOptions } from './options';

export const healthRoutes = {
  Trend: { screen: TrendScreen, linking: 'health/trend/:kind', options: { title: t('health.readings') } },
  Reading: { screen: ReadingScreen, linking: 'health/reading', options: formOptions(t('health.form.title')) },
  Goals: { screen: GoalsScreen, linking: 'health/goals', options: formOptions(t('health.goals.form')) },
  HealthWeek: { screen: HealthWeekScreen, linking: 'health/week', options: { title: t('health.week.title') } },
  HealthData: { screen: HealthDataScreen, linking: 'health/data', options: { title: t('health.data.title') } },
};
