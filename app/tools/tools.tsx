import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '@/components/tools/rows-card';
import { ListRow, Screen } from '@/components/ui';

const TOOLS = [
  { screen: 'Weather', name: 'weather', icon: 'partly-sunny-outline' },
  { screen: 'Stocks', name: 'stocks', icon: 'trending-up-outline' },
  { screen: 'WorldClock', name: 'clock', icon: 'globe-outline' },
  { screen: 'Alarms', name: 'alarms', icon: 'alarm-outline' },
  { screen: 'Commutes', name: 'commute', icon: 'car-outline' },
] as const;

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <RowsCard items={TOOLS} keyOf={(tool) => tool.name}>
        {({ screen, name, icon }) => (
          <ListRow
            icon={icon}
            title={t(`tools.${name}.title`)}
            subtitle={t(`tools.${name}.about`)}
            onPress={() => navigation.navigate(screen)}
          />
        )}
      </RowsCard>
    </Screen>
  );
}
