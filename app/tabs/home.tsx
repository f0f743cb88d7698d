import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { UnitsOffer } from '@/components/account/units-offer';
import { TipCard } from '@/components/discover/tip-card';
import { GoalsCard } from '@/components/health/goals-card';
import { MessagesButton } from '@/components/messages/messages-button';
import { NextEvents } from '@/components/plan/next-events';
import { TodaysTodos } from '@/components/plan/todays-todos';
import { ReminderNotices } from '@/components/reminders/reminder-notices';
import { SyncBadge } from '@/components/shell/sync-badge';
import { WeatherCard } from '@/components/tools/weather-card';
import { Column, IconButton, Row, Screen, Text } from '@/components/ui';
import { MicButton } from '@/components/voice/mic-button';
import { useNow } from '@/hooks/use-now';
import { useUser } from '@/src/store/account/current';
import { colors, space } from '@/src/theme';
import { formatDate } from '@/src/utils/format';

function partOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 18 ? 'afternoon' : 'evening';
}

export function HomeTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const now = useNow();
  return (
    <>
      <Row gap="none" style={styles.header}>
        <Text variant="strong" numberOfLines={1} style={styles.name}>
          {t('common.appName')}
        </Text>
        <SyncBadge />
        <MessagesButton />
        <IconButton icon="apps-outline" label={t('common.home.tools')} onPress={() => navigation.navigate('Tools')} />
        <IconButton
          icon="person-circle-outline"
          label={t('common.home.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      </Row>
      <Screen>
        <Column gap="xs">
          <Text variant="title" role="heading" numberOfLines={2}>
            {t(`common.home.${partOfDay(now)}`, { name: user?.displayName })}
          </Text>
          <Text tone="muted">{formatDate(now, { weekday: 'long', day: 'numeric', month: 'long' })}</Text>
        </Column>
        <MicButton size="large" />
        <ReminderNotices />
        <UnitsOffer />
        <WeatherCard />
        <NextEvents />
        <TodaysTodos />
        <GoalsCard />
        <TipCard />
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
});
