import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnits } from '@/src/store/account/current';
import { dismissWarning, stopDevice } from '@/src/store/devices/control';
import { usePaired, type PairedDevice } from '@/src/store/devices/state';
import { mainReading } from '@/src/store/devices/wording';
import { navigation } from '@/src/utils/navigation';
import { BarButton, FloatingBar } from '../ui';

function DeviceBar({ device, status }: PairedDevice): ReactElement | null {
  const { t } = useTranslation();
  const units = useUnits();
  const { id, name } = device;
  const { report } = status;
  const open = (): void => navigation.navigate('Device', { id });

  if (status.lostInMotion) {
    return (
      <FloatingBar alarming caption={t('devices.bar.lost', { name })} value={t('devices.bar.lostHint')} onPress={open}>
        <BarButton
          icon="checkmark"
          title={t('devices.bar.ok')}
          label={t('devices.bar.dismiss')}
          onPress={() => dismissWarning(id)}
        />
      </FloatingBar>
    );
  }
  if (!report.moving && !report.running) return null;
  const alarming = report.trouble === 'stopUnconfirmed';
  return (
    <FloatingBar
      alarming={alarming}
      caption={alarming ? t('devices.bar.unconfirmed', { name }) : name}
      value={mainReading(device, report, units) ?? t('devices.lift.moving')}
      onPress={open}
    >
      <BarButton
        icon="stop"
        title={t('devices.stop')}
        label={t('devices.stopNamed', { name })}
        onPress={() => stopDevice(id)}
      />
    </FloatingBar>
  );
}

/** A Stop that needs no network, on every screen, for each device that is moving. */
export function MotionBar(): ReactElement {
  const paired = usePaired();
  return (
    <>
      {Object.values(paired).map((entry) => (
        <DeviceBar key={entry.device.id} {...entry} />
      ))}
    </>
  );
}
