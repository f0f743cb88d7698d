import type { ReactElement } from 'react';
import { SimulatorList } from '@/components/devices/simulator-list';
import { Screen } from '@/components/ui';

export function AddDeviceScreen(): ReactElement {
  return (
    <Screen>
      <SimulatorList />
    </Screen>
  );
}
