import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '@/components/tools/rows-card';
import { Button, Chip, EmptyState, ListRow, Loaded, Row, Screen, Section, Switch, Text } from '@/components/ui';
import { nextRing } from '@/core/tools/alarms';
import type { Alarm } from '@/core/tools/models';
import { useNow } from '@/hooks/use-now';
import { phoneZone } from '@/src/platform/locale';
import { switchAlarm, useAlarms } from '@/src/store/tools/alarms';
import { startTimer } from '@/src/store/tools/timers';
import { describeDays } from '@/src/store/tools/wording';
import { formatClock, formatDay } from '@/src/utils/format';

const TIMER_MINUTES = [5, 10, 25, 60];

function AlarmRow({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ring = nextRing(alarm, useNow(), phoneZone());
  const time = formatClock(alarm.time);
  const once = ring ? formatDay(ring) : t('tools.days.once');
  return (
    <ListRow
      title={time}
      tone={ring ? 'text' : 'muted'}
      subtitle={[alarm.label, describeDays(alarm.repeatDays) || once].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('AlarmForm', { id: alarm.id })}
      trailing={
        <Switch label={t('tools.alarms.named', { time })} value={!!ring} onChange={(on) => switchAlarm(alarm.id, on)} />
      }
    />
  );
}

export function AlarmsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAlarms();
  const add = { title: t('tools.alarms.add'), icon: 'add', onPress: () => navigation.navigate('AlarmForm') } as const;
  return (
    <Screen>
      <Loaded query={query}>
        {(alarms) =>
          alarms.length ? (
            <>
              <RowsCard items={alarms} keyOf={(alarm) => alarm.id}>
                {(alarm) => <AlarmRow alarm={alarm} />}
              </RowsCard>
              <Button kind="primary" {...add} />
            </>
          ) : (
            <EmptyState
              icon="alarm-outline"
              title={t('tools.alarms.empty')}
              message={t('tools.alarms.emptyHint')}
              action={add}
            />
          )
        }
      </Loaded>
      <Text variant="caption" tone="muted">
        {t('tools.alarms.limits')}
      </Text>
      <Section icon="timer-outline" title={t('tools.timer.start')}>
        <Row>
          {TIMER_MINUTES.map((minutes) => (
            <Chip
              key={minutes}
              title={t('tools.timer.short', { minutes })}
              label={t('tools.timer.startOf', { minutes })}
              onPress={() => startTimer(minutes * 60)}
            />
          ))}
        </Row>
      </Section>
    </Screen>
  );
}
