import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceSession } from '@/core/devices/models';
import { useUnits } from '@/src/store/account/current';
import { useDeviceSessions } from '@/src/store/devices/state';
import { formatDistance } from '@/src/store/devices/wording';
import { formatDayAndTime, formatNumber, formatStopwatch } from '@/src/utils/format';
import { Button, Card, ListRow, Loaded, Section, Text } from '../ui';

const PAGE = 10;

export function SessionHistory({ deviceId }: { deviceId: string }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const [limit, setLimit] = useState(PAGE);
  const query = useDeviceSessions(deviceId, limit + 1);

  const summary = ({ startedAt, endedAt, distanceM, calories, avgHeartRate }: DeviceSession): string =>
    [
      endedAt && formatStopwatch((Date.parse(endedAt) - Date.parse(startedAt)) / 1000),
      formatDistance(distanceM, units),
      calories && t('devices.units.kcal', { value: formatNumber(calories, 0) }),
      avgHeartRate && t('devices.workout.meanHeartRate', { value: avgHeartRate }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <Section title={t('devices.workout.history')} icon="time">
      <Loaded query={query}>
        {(sessions) =>
          sessions.length ? (
            <Card list>
              {sessions.slice(0, limit).map((session) => (
                <ListRow key={session.id} title={formatDayAndTime(session.startedAt)} subtitle={summary(session)} />
              ))}
              {sessions.length > limit && (
                <Button kind="quiet" title={t('devices.workout.more')} onPress={() => setLimit(limit + PAGE)} />
              )}
            </Card>
          ) : (
            <Text tone="muted">{t('devices.workout.noSessions')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}
