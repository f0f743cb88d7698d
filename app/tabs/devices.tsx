import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceRow } from '@/components/devices/device-row';
import { TabScreen } from '@/components/shell/tab-screen';
import { EmptyState, IconButton, Loaded } from '@/components/ui';
import { useDevices } from '@/src/store/devices/state';

export function DevicesTab(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDevices();
  const add = (): void => navigation.navigate('AddDevice');
  return (
    <TabScreen
      title={t('common.tabs.devices')}
      subtitle={t('devices.subtitle')}
      actions={!!query.data?.length && <IconButton filled icon="add" label={t('devices.add')} onPress={add} />}
    >
      <Loaded query={query}>
        {(devices) =>
          devices.length ? (
            devices.map((device) => <DeviceRow key={device.id} device={device} />)
          ) : (
            <EmptyState
              icon="hardware-chip-outline"
              title={t('devices.emptyTitle')}
              message={t('devices.emptyMessage')}
              action={{ title: t('devices.add'), icon: 'add', onPress: add }}
            />
          )
        }
      </Loaded>
    </TabScreen>
  );
}
