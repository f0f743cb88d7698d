import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/core/devices/models';
import type { Wish } from '@/core/devices/rules';
import { useUnits } from '@/src/store/account/current';
import { reconnect, touchControl } from '@/src/store/devices/control';
import { useDeviceStatus } from '@/src/store/devices/state';
import { mainReading } from '@/src/store/devices/wording';
import { attempt } from '@/src/store/feedback';
import { Banner, Column, Text } from '../ui';
import { LiftPanel } from './lift-panel';

export function DeviceControl({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const status = useDeviceStatus(device.id);
  const [note, setNote] = useState<string>();
  const onWish = (wish: Wish): void => void attempt(() => setNote(touchControl(device, wish)));

  if (status?.state !== 'connected') {
    return (
      <Banner
        message={t('devices.offlineHint')}
        action={{ title: t('devices.reconnect'), onPress: () => reconnect(device.id) }}
      />
    );
  }
  const { report } = status;
  return (
    <>
      <Column gap="none">
        <Text variant="display" center>
          {mainReading(device, report, units) ?? '–'}
        </Text>
      </Column>
      <LiftPanel device={device} report={report} onWish={onWish} />
      {report.trouble && <Banner tone="danger" message={t(`devices.troubles.${report.trouble}`)} />}
      {!!note && <Banner tone="accent" message={note} />}
    </>
  );
}
