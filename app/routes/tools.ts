import { t } from '@/src/i18n';
import { ToolsScreen } from '../tools/tools';

export const toolRoutes = {
  Tools: { screen: ToolsScreen, linking: 'tools', options: { title: t('common.home.tools') } },
};
