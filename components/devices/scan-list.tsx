import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFICE_DEVICE_TYPES } from '@/core/devices/models';
import { useNow } from '@/hooks/use-now';
import { bluetooth } from '@/src/platform/bluetooth';
import { SCAN_MS, startScan, tryDevice, useDiscovery } from '@/src/store/devices/discovery';
import { DEVICE_ICONS } from '@/src/store/devices/wording';
import { Banner, Button, Card, Column, ListRow, ProgressBar, Section, Text } from '../ui';
import { RadioBanner } from './radio-banner';

const GROUPS = [...OFFICE_DEVICE_TYPES, 'sensor', undefined] as const;

function ScanProgress({ since }: { since: number }): ReactElement {
  const { t } = useTranslation();
  const elapsed = Math.min(SCAN_MS, Math.max(0, useNow(250) - since));
  return (
    <>
      <ProgressBar label={t('devices.scan.progress')} fraction={elapsed / SCAN_MS} />
      <Text tone="muted">{t('devices.scan.left', { seconds: Math.ceil((SCAN_MS - elapsed) / 1000) })}</Text>
    </>
  );
}

export function ScanList({ repairing }: { repairing?: string }): ReactElement {
  const { t } = useTranslation();
  const { radio, scanningSince, nearby, failed } = useDiscovery();
  const { usesChooser } = bluetooth;
  const isIdle = scanningSince === undefined;
  const groups = GROUPS.map((type) => ({ type, found: nearby.filter((entry) => entry.type === type) }));
  return (
    <Section title={t('devices.scan.title')} icon="bluetooth">
      <RadioBanner radio={radio} />
      {failed && radio === 'ready' && <Banner tone="danger" message={t('devices.scan.failed')} />}
      {!isIdle && <ScanProgress since={scanningSince} />}
      {groups
        .filter(({ found }) => found.length)
        .map(({ type, found }) => (
          <Column key={type ?? 'other'} gap="xs">
            <Text variant="label" tone="muted" role="heading">
              {t(`devices.types.${type ?? 'other'}`)}
            </Text>
            <Card list>
              {found.map((entry) => (
                <ListRow
                  key={entry.bleId}
                  icon={type ? DEVICE_ICONS[type] : 'bluetooth'}
                  title={entry.name ?? t('devices.scan.unnamed')}
                  onPress={() => tryDevice(entry)}
                />
              ))}
            </Card>
          </Column>
        ))}
      {isIdle && failed === false && !usesChooser && !nearby.length && <Text>{t('devices.scan.none')}</Text>}
      {isIdle && radio && radio !== 'unsupported' && (
        <Button
          icon="search"
          title={t(usesChooser ? 'devices.scan.choose' : 'devices.scan.again')}
          onPress={() => startScan(repairing)}
        />
      )}
      <Text variant="caption" tone="muted">
        {t('devices.scan.supported')}
      </Text>
    </Section>
  );
}
