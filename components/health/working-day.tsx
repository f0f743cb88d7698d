import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, ListRow, Loaded, Section, Text } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { useNudgeSettings } from '@/src/store/health/nudge-settings';
import { useNextNudges } from '@/src/store/health/nudges';
import { usePostureToday } from '@/src/store/health/posture';
import { formatDayAndTime, formatTime, localDate } from '@/src/utils/format';
import { PostureControls } from './posture-controls';
import { PostureStrip } from './posture-strip';

function useNudgeSummary(now: number): string | undefined {
  const { t } = useTranslation();
  const settings = useNudgeSettings().data;
  const next = useNextNudges(now).data;
  if (!settings || !next) return undefined;
  const { sitOn, waterOn, pausedUntil } = settings;
  const when = (at: number): string => (localDate(at) === localDate(now) ? formatTime(at) : formatDayAndTime(at));
  if (!sitOn && !waterOn) return t('reminders.day.off');
  if (pausedUntil && Date.parse(pausedUntil) > now)
    return t('reminders.settings.paused', { time: when(Date.parse(pausedUntil)) });
  const parts = [
    next.sitting && t('reminders.day.nextSit', { time: when(next.sitting) }),
    next.water && t('reminders.day.nextWater', { time: when(next.water) }),
  ];
  return parts.filter(Boolean).join(' · ') || t('reminders.day.noneSoon');
}

export function WorkingDay(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minute = useNow();
  const today = usePostureToday(minute);
  const summary = useNudgeSummary(minute);
  return (
    <Section icon="briefcase-outline" title={t('reminders.day.title')}>
      <Card>
        <Loaded query={today}>
          {({ current, ...strip }) => (
            <>
              <Column gap="none">
                <Text variant="strong">
                  {current
                    ? t('reminders.day.since', {
                        posture: t(`reminders.posture.${current.posture}`),
                        time: formatTime(current.start),
                      })
                    : t('reminders.day.unknown')}
                </Text>
                {!current && (
                  <Text variant="caption" tone="muted">
                    {t('reminders.day.unknownHint')}
                  </Text>
                )}
              </Column>
              <PostureStrip {...strip} />
              <PostureControls current={current?.posture} />
            </>
          )}
        </Loaded>
        <Divider />
        <ListRow
          icon="notifications-outline"
          title={t('reminders.settings.title')}
          subtitle={summary}
          onPress={() => navigation.navigate('HealthReminders')}
        />
      </Card>
    </Section>
  );
}
