import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DeviceForm } from '@/components/devices/device-form';
import { WithDevice } from '@/components/devices/with-device';

export function DeviceSettingsScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  return <WithDevice id={route.params.id}>{(device) => <DeviceForm device={device} />}</WithDevice>;
}
