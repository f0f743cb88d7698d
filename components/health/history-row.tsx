import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HealthReading } from '@/core/health/reading';
import { useUnits } from '@/src/store/account/current';
import { formatReading } from '@/src/store/health/amounts';
import { deleteReading, useIsSimulated } from '@/src/store/health/readings';
import { formatDayAndTime } from '@/src/utils/format';
import { Card, IconButton, ListRow } from '../ui';

export function HistoryRow({ reading }: { reading: HealthReading }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const amount = formatReading(reading, useUnits());
  const when = formatDayAndTime(reading.takenAt);
  const isSimulated = useIsSimulated(reading.deviceId).data;
  const source = reading.imported ? 'imported' : reading.source;
  return (
    <Card list>
      <ListRow
        title={amount}
        subtitle={`${when} · ${t(`health.history.${isSimulated ? 'simulated' : source}`)}`}
        onPress={() => navigation.navigate('Reading', { id: reading.id })}
        trailing={
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('health.history.delete', { amount, when })}
            onPress={() => deleteReading(reading)}
          />
        }
      />
    </Card>
  );
}
