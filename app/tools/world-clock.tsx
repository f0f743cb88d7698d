import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '@/components/tools/rows-card';
import { Button, EmptyState, IconButton, ListRow, Loaded, Row, Screen, Text } from '@/components/ui';
import { HOUR_MS, toLocal, zoneOffset } from '@/core/time';
import type { ClockZone } from '@/core/tools/models';
import { useNow } from '@/hooks/use-now';
import { phoneZone } from '@/src/platform/locale';
import { clockName, removeClock, useClocks } from '@/src/store/tools/clocks';
import { describeDuration } from '@/src/store/tools/wording';
import { formatClock, formatDay } from '@/src/utils/format';

function ClockRow({ clock, now }: { clock: ClockZone; now: number }): ReactElement {
  const { t } = useTranslation();
  const name = clockName(clock);
  const { date, time } = toLocal(now, clock.tz);
  const hours = (zoneOffset(now, clock.tz) - zoneOffset(now, phoneZone())) / HOUR_MS;
  const gap = { day: formatDay(date), length: describeDuration(Math.abs(hours) * 3600) };
  return (
    <ListRow
      title={name}
      subtitle={hours ? t(hours > 0 ? 'tools.clock.ahead' : 'tools.clock.behind', gap) : t('tools.clock.same')}
      trailing={
        <Row gap="none">
          <Text variant="heading">{formatClock(time)}</Text>
          <IconButton
            icon="close"
            tone="muted"
            label={t('tools.remove', { name })}
            onPress={() => removeClock(clock)}
          />
        </Row>
      }
    />
  );
}

export function WorldClockScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useClocks();
  const now = useNow();
  const add = { title: t('tools.clock.add'), icon: 'add', onPress: () => navigation.navigate('AddClock') } as const;
  const westToEast = (a: ClockZone, b: ClockZone): number => zoneOffset(now, a.tz) - zoneOffset(now, b.tz);
  return (
    <Screen>
      <Loaded query={query}>
        {(clocks) =>
          clocks.length ? (
            <>
              <RowsCard items={[...clocks].sort(westToEast)} keyOf={(clock) => clock.id}>
                {(clock) => <ClockRow clock={clock} now={now} />}
              </RowsCard>
              <Button kind="primary" {...add} />
            </>
          ) : (
            <EmptyState
              icon="globe-outline"
              title={t('tools.clock.empty')}
              message={t('tools.clock.emptyHint')}
              action={add}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
