import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceControl } from '@/components/devices/device-control';
import { WithDevice } from '@/components/devices/with-device';
import { Card, ListRow, Screen } from '@/components/ui';
import { useLeave } from '@/hooks/use-leave';
import { forgetDevice } from '@/src/store/devices/forget';
import { useDevice } from '@/src/store/devices/state';

export function DeviceScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeave();
  const { id } = route.params;
  const title = useDevice(id).data?.name;
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  return (
    <WithDevice id={id}>
      {(device) => (
        <Screen>
          <DeviceControl device={device} />
          <Card list>
            <ListRow
              icon="settings-outline"
              title={t('devices.settings')}
              onPress={() => navigation.navigate('DeviceSettings', { id })}
            />
            <ListRow
              icon="trash-outline"
              tone="danger"
              title={t('devices.forget')}
              trailing={null}
              onPress={() => forgetDevice(device).then(leave)}
            />
          </Card>
        </Screen>
      )}
    </WithDevice>
  );
}
