import { AppState } from 'react-native';
import { deviceModel, type Device } from '@/core/devices/models';
import { Connection } from '../../devices/connection';
import { isSimulatorKind, SIMULATORS } from '../../devices/simulators';
import { reportCrash } from '../../platform/crash-reports';
import { serially } from '../../utils/serially';
import { onChange } from '../changes';
import type { Service } from '../service';
import { allDevices, connections, usePaired } from './state';

export const startDevices: Service = () => {
  const inTurn = serially();
  const closers = new Map<string, () => Promise<void>>();

  function open(device: Device): void {
    if (!isSimulatorKind(device.simulator)) return;
    const { id } = device;
    const simulator = SIMULATORS[device.simulator].make();
    const settings = (): Device => usePaired.getState()[id]?.device ?? device;
    const connection = new Connection({
      settings,
      open: (onDrop) => simulator.connect(onDrop),
      onStatus: (status) => usePaired.setState({ [id]: { device: settings(), status } }),
    });
    connections.set(id, connection);
    closers.set(id, async () => {
      await connection.close();
      simulator.switchOff();
      connections.delete(id);
      closers.delete(id);
      usePaired.setState(({ [id]: _gone, ...rest }) => rest, true);
    });
    void connection.connect();
  }

  async function follow(devices: Device[]): Promise<void> {
    for (const [id, close] of closers) if (!devices.some((device) => device.id === id)) await close();
    for (const device of devices) {
      const connection = connections.get(device.id);
      if (connection) usePaired.setState({ [device.id]: { device, status: connection.status } });
      else open(device);
    }
  }

  const refresh = (): void => void inTurn(async () => follow(await allDevices())).catch(reportCrash);
  const stopWatching = onChange([deviceModel], refresh);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') for (const connection of connections.values()) void connection.stop();
  });
  refresh();

  return () => {
    stopWatching();
    foreground.remove();
    return inTurn(() => follow([]));
  };
};
