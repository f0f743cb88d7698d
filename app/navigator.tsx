import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import {
  createStaticNavigation,
  DarkTheme,
  type NavigationContainerRef,
  type ParamListBase,
  type StaticParamList,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, Ref } from 'react';
import { Frame } from '@/components/shell/frame';
import { StackHeader } from '@/components/shell/stack-header';
import { Icon, type IconName } from '@/components/ui';
import { t } from '@/src/i18n';
import { linking } from '@/src/platform/linking';
import { colors, fonts } from '@/src/theme';
import { navigation } from '@/src/utils/navigation';
import { accountRoutes } from './routes/account';
import { calendarRoutes } from './routes/calendar';
import { deviceRoutes } from './routes/devices';
import { discoverRoutes } from './routes/discover';
import { healthRoutes } from './routes/health';
import { messageRoutes } from './routes/messages';
import { reminderRoutes } from './routes/reminders';
import { todoRoutes } from './routes/todos';
import { toolRoutes } from './routes/tools';
import { DevicesTab } from './tabs/devices';
import { DiscoverTab } from './tabs/discover';
import { HealthTab } from './tabs/health';
import { HomeTab } from './tabs/home';
import { PlanTab } from './tabs/plan';

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <Icon name={icon} size={24} tone={focused ? 'accent' : 'muted'} />,
  };
}

const Tabs = createBottomTabNavigator({
  screenOptions: {
    headerShown: false,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: { minHeight: 56 },
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 13, flexShrink: 0 },
  },
  screenLayout: ({ children }) => <Frame inTabs>{children}</Frame>,
  screens: {
    Home: { screen: HomeTab, linking: '', options: tab(t('common.tabs.home'), 'home') },
    Plan: { screen: PlanTab, linking: 'plan', options: tab(t('common.tabs.plan'), 'calendar') },
    Devices: { screen: DevicesTab, linking: 'devices', options: tab(t('common.tabs.devices'), 'hardware-chip') },
    Health: { screen: HealthTab, linking: 'health', options: tab(t('common.tabs.health'), 'heart') },
    Discover: { screen: DiscoverTab, linking: 'discover', options: tab(t('common.tabs.discover'), 'compass') },
  },
});

const Stack = createNativeStackNavigator({
  screenOptions: { header: (props) => <StackHeader {...props} /> },
  screenLayout: ({ route, children }) => (route.name === 'Tabs' ? children : <Frame>{children}</Frame>),
  screens: {
    Tabs: { screen: Tabs, options: { headerShown: false } },
    ...accountRoutes,
    ...calendarRoutes,
    ...todoRoutes,
    ...reminderRoutes,
    ...healthRoutes,
    ...deviceRoutes,
    ...messageRoutes,
    ...discoverRoutes,
    ...toolRoutes,
  },
});

type Routes = StaticParamList<typeof Stack>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface merges
    interface RootParamList extends Routes {}
  }
}

const Navigation = createStaticNavigation(Stack);

const theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
    border: colors.border,
  },
};

export function Navigator(): ReactElement {
  return (
    <Navigation
      ref={navigation as Ref<NavigationContainerRef<ParamListBase>>}
      theme={theme}
      linking={{
        enabled: true,
        prefixes: linking.prefixes,
        config: { path: linking.basePath, initialRouteName: 'Tabs' },
      }}
      documentTitle={{ formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ') }}
    />
  );
}
