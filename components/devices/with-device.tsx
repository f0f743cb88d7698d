import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import { useDevice } from '@/src/store/devices/state';
import { EmptyState, Loaded, Screen } from '../ui';

export function WithDevice({ id, children }: { id: string; children(device: Device): ReactNode }): ReactElement {
  const { t } = useTranslation();
  const query = useDevice(id);
  if (query.data) return <>{children(query.data)}</>;
  return (
    <Screen>
      <Loaded query={query}>
        {() => (
          <EmptyState icon="hardware-chip-outline" title={t('devices.goneTitle')} message={t('devices.goneMessage')} />
        )}
      </Loaded>
    </Screen>
  );
}
