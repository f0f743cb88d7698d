import { t } from '@/src/i18n';
import { AddDeviceScreen } from '../devices/add';
import { DeviceScreen } from '../devices/device';
import { DeviceSettingsScreen } from '../devices/settings';
import { formOptions } from './options';

export const deviceRoutes = {
  AddDevice: { screen: AddDeviceScreen, linking: 'devices/add', options: { title: t('devices.add') } },
  Device: { screen: DeviceScreen, linking: 'device/:id', options: { title: t('devices.device') } },
  DeviceSettings: {
    screen: DeviceSettingsScreen,
    linking: 'device/:id/settings',
    options: formOptions(t('devices.settings')),
  },
};
