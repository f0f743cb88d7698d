import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { READING_KINDS } from '@/core/health/kinds';
import { unitSymbol } from '@/core/units';
import { formatMeasurement, kindName } from '@/src/store/health/amounts';
import type { ImportPreview } from '@/src/store/health/transfer';
import { formatDayAndTime } from '@/src/utils/format';
import { Banner, Button, Card, ListRow, Text } from '../ui';
import { KIND_LOOK } from './kind-look';

const SKIPS_SHOWN = 10;

export function ImportPreviewCard({
  preview,
  onConfirm,
}: {
  preview: ImportPreview;
  onConfirm(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { fileName, fresh, held, skipped, assumedUnits } = preview;
  return (
    <Card>
      <Text variant="heading">{fileName}</Text>
      {!!assumedUnits.length && !!fresh.length && (
        <Banner message={t('health.data.assumed', { units: assumedUnits.map(unitSymbol).join(', ') })} />
      )}
      {READING_KINDS.map((kind) => {
        const readings = fresh.filter((reading) => reading.kind === kind);
        const [newest] = readings;
        return (
          newest && (
            <ListRow
              key={kind}
              icon={KIND_LOOK[kind].icon}
              title={`${kindName(kind)}: ${t('health.data.count', { count: readings.length })}`}
              subtitle={t('health.data.newest', {
                amount: formatMeasurement(newest),
                when: formatDayAndTime(newest.takenAt),
              })}
            />
          )
        );
      })}
      {held > 0 && <Text tone="muted">{t('health.data.held', { count: held })}</Text>}
      {!!skipped.length && (
        <Text variant="strong" tone="warning">
          {t('health.data.skipped', { count: skipped.length })}
        </Text>
      )}
      {skipped.slice(0, SKIPS_SHOWN).map(({ what, why }, index) => (
        <Text key={index} variant="caption" tone="muted">{`${what}: ${why}`}</Text>
      ))}
      {skipped.length > SKIPS_SHOWN && (
        <Text variant="caption" tone="muted">
          {t('health.data.moreSkipped', { count: skipped.length - SKIPS_SHOWN })}
        </Text>
      )}
      {fresh.length ? (
        <Button kind="primary" title={t('health.data.confirm', { count: fresh.length })} onPress={onConfirm} />
      ) : (
        <Text>{t('health.data.nothingNew')}</Text>
      )}
    </Card>
  );
}
