import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import { reconnect } from '@/src/store/devices/control';
import { checkRadio, useDiscovery } from '@/src/store/devices/discovery';
import { Banner, Button } from '../ui';
import { RadioBanner } from './radio-banner';

export function Unreachable({ device, isPaired }: { device: Device; isPaired: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const radio = useDiscovery((discovery) => discovery.radio);
  const pair = (): void => navigation.navigate('AddDevice', { deviceId: device.id });

  async function retry(): Promise<void> {
    if (device.simulator || (await checkRadio(true))) await reconnect(device.id);
  }

  if (!isPaired) {
    return (
      <Banner
        tone="accent"
        message={t('devices.elsewhereHint')}
        action={{ title: t('devices.pairHere'), onPress: pair }}
      />
    );
  }
  return (
    <>
      <RadioBanner radio={radio} />
      <Banner message={t('devices.offlineHint')} action={{ title: t('devices.reconnect'), onPress: retry }} />
      {!device.simulator && <Button title={t('devices.pairAgain')} onPress={pair} />}
    </>
  );
}
