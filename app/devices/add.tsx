import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { IdentifyStep } from '@/components/devices/identify-step';
import { ScanList } from '@/components/devices/scan-list';
import { SimulatorList } from '@/components/devices/simulator-list';
import { Screen } from '@/components/ui';
import { bluetooth } from '@/src/platform/bluetooth';
import { checkRadio, endDiscovery, startScan, useDiscovery } from '@/src/store/devices/discovery';
import { useDevice } from '@/src/store/devices/state';
import { attempt } from '@/src/store/feedback';

export function AddDeviceScreen({ route }: StaticScreenProps<{ deviceId?: string } | undefined>): ReactElement {
  const deviceId = route.params?.deviceId;
  const repairing = useDevice(deviceId ?? '').data;
  const candidate = useDiscovery((discovery) => discovery.candidate);

  useEffect(() => {
    // A browser opens its chooser only from a tap.
    void attempt(() => (bluetooth.usesChooser ? checkRadio(true) : startScan(deviceId)));
    const fromSettings = AppState.addEventListener(
      'change',
      (state) => state === 'active' && attempt(() => checkRadio(false)),
    );
    return () => {
      fromSettings.remove();
      endDiscovery();
    };
  }, [deviceId]);

  return (
    <Screen>
      {candidate ? (
        <IdentifyStep name={candidate.name} status={candidate.status} repairing={repairing} />
      ) : (
        <ScanList repairing={deviceId} />
      )}
      {!candidate && !deviceId && <SimulatorList />}
    </Screen>
  );
}
