import { AppState, type AppStateStatus } from 'react-native';
import { deviceModel, type Device } from '@/core/devices/models';
import { isSimulatorKind } from '../../devices/simulators';
import { reportCrash } from '../../platform/crash-reports';
import { serially } from '../../utils/serially';
import { onChange } from '../changes';
import type { Service } from '../service';
import { PAIRINGS, readPairings } from './pairings';
import { runDevice, type RunningDevice } from './running-device';
import { allDevices, connections } from './state';

const inTurn = serially();
const running = new Map<string, RunningDevice & { setup: string }>();
let started = false;

async function follow(devices: Device[], pairings: Record<string, string>): Promise<void> {
  const reachable = devices.filter((device) => isSimulatorKind(device.simulator) || pairings[device.id]);
  // A change to any of these takes a new connection.
  const setupOf = ({ id, type, scaleUser, scalePin, keypadUnit }: Device): string =>
    [pairings[id], type, scaleUser, scalePin, keypadUnit].join();
  for (const [id, { setup, close }] of running) {
    if (reachable.some((device) => device.id === id && setupOf(device) === setup)) continue;
    running.delete(id);
    await close();
  }
  for (const device of reachable) {
    const known = running.get(device.id);
    if (known) known.update(device);
    else running.set(device.id, { ...runDevice(device, pairings[device.id]), setup: setupOf(device) });
  }
}

/** Resolves once the connections match the saved devices. */
export function followDevices(): Promise<void> {
  return inTurn(async () => (started ? follow(await allDevices(), await readPairings()) : follow([], {})));
}

/** Timers are unreliable in the background, so a lift stops. A belt keeps going under its walker. */
function onAppState(state: AppStateStatus): void {
  for (const connection of connections.values()) {
    const { moving, running: isExercising } = connection.status.report;
    if (state === 'active') void connection.connect();
    else if (moving && !isExercising) void connection.stop();
    else if (!isExercising) connection.withdraw();
  }
}

export const startDevices: Service = () => {
  started = true;
  const refresh = (): void => void followDevices().catch(reportCrash);
  const stopWatching = onChange([deviceModel, PAIRINGS], refresh);
  const foreground = AppState.addEventListener('change', onAppState);
  refresh();
  return () => {
    started = false;
    stopWatching();
    foreground.remove();
    return followDevices();
  };
};
