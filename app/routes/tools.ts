import { t } from '@/src/i18n';
import { AddClockScreen } from '../tools/add-clock';
import { AlarmFormScreen } from '../tools/alarm-form';
import { AlarmsScreen } from '../tools/alarms';
import { CommuteFormScreen } from '../tools/commute-form';
import { CommutesScreen } from '../tools/commutes';
import { StockFormScreen } from '../tools/stock-form';
import { StocksScreen } from '../tools/stocks';
import { ToolsScreen } from '../tools/tools';
import { WeatherScreen } from '../tools/weather';
import { WorldClockScreen } from '../tools/world-clock';
import { formOptions } from './options';

export const toolRoutes = {
  Tools: { screen: ToolsScreen, linking: 'tools', options: { title: t('common.home.tools') } },
  Weather: { screen: WeatherScreen, linking: 'tools/weather', options: { title: t('tools.weather.title') } },
  Stocks: { screen: StocksScreen, linking: 'tools/stocks', options: { title: t('tools.stocks.title') } },
  StockForm: { screen: StockFormScreen, linking: 'tools/stocks/add', options: formOptions(t('tools.stocks.add')) },
  WorldClock: { screen: WorldClockScreen, linking: 'tools/clocks', options: { title: t('tools.clock.title') } },
  AddClock: { screen: AddClockScreen, linking: 'tools/clocks/add', options: formOptions(t('tools.clock.add')) },
  Alarms: { screen: AlarmsScreen, linking: 'tools/alarms', options: { title: t('tools.alarms.title') } },
  AlarmForm: { screen: AlarmFormScreen, linking: 'tools/alarm', options: formOptions(t('tools.alarms.one')) },
  Commutes: { screen: CommutesScreen, linking: 'tools/commutes', options: { title: t('tools.commute.title') } },
  CommuteForm: { screen: CommuteFormScreen, linking: 'tools/commute', options: formOptions(t('tools.commute.one')) },
};
