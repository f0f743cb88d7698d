import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceControl } from '@/components/devices/device-control';
import { EmptyState, Loaded, Screen } from '@/components/ui';
import { useDevice } from '@/src/store/devices/state';

export function DeviceScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useDevice(route.params.id);
  return (
    <Screen>
      <Loaded query={query}>
        {(device) =>
          device ? (
            <DeviceControl device={device} />
          ) : (
            <EmptyState
              icon="hardware-chip-outline"
              title={t('devices.goneTitle')}
              message={t('devices.goneMessage')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
