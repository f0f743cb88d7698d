import * as Speech from 'expo-speech';
import { Vibration } from 'react-native';
import type { Device } from '@/core/devices/models';
import { heightOf } from '@/core/devices/rules';
import { Connection, type DeviceStatus } from '../../devices/connection';
import { isSimulatorKind, SIMULATORS } from '../../devices/simulators';
import type { Link } from '../../devices/transport';
import { t } from '../../i18n';
import { bluetooth } from '../../platform/bluetooth';
import { records } from '../account/current';
import { showError, showToast } from '../feedback';
import { reportDeskHeight, reportExercise } from '../health/posture';
import { Recorder } from './recorder';
import { connections, usePaired } from './state';

const ALARM_BUZZ = [0, 600, 200, 600, 200, 600];

export interface RunningDevice {
  update(device: Device): void;
  close(): Promise<void>;
}

export async function openBluetooth(bleId: string, onDrop: () => void): Promise<Link> {
  if ((await bluetooth.state(false)) !== 'ready') throw new Error('Bluetooth is not ready.');
  return bluetooth.connect(bleId, onDrop);
}

function soundAlarm(words: string): void {
  Vibration.vibrate(ALARM_BUZZ);
  Speech.speak(words);
}

function warn({ name }: Device, { lostInMotion, report: { trouble } }: DeviceStatus, before: DeviceStatus): void {
  if (lostInMotion && !before.lostInMotion)
    soundAlarm(`${t('devices.bar.lost', { name })}. ${t('devices.bar.lostHint')}`);
  if (!trouble || trouble === before.report.trouble || trouble === 'whoseReading') return;
  const message = `${name}: ${t(`devices.troubles.${trouble}`)}`;
  if (trouble === 'stopUnconfirmed') soundAlarm(message);
  else showToast({ message, isError: true });
}

/** From a worn monitor, for a machine with none of its own. A simulated one never feeds a real session. */
function wornHeartRate(machine: Device): number | undefined {
  return Object.values(usePaired.getState()).find(
    ({ device, status }) =>
      device.type === 'sensor' && !device.simulator === !machine.simulator && status.report.heartRate,
  )?.status.report.heartRate;
}

/** Keeps one device connected, and passes what it reports to the screens, the records and Health. */
export function runDevice(first: Device, bleId = ''): RunningDevice {
  const { id } = first;
  const simulator = isSimulatorKind(first.simulator) ? SIMULATORS[first.simulator].make() : undefined;
  const recorder = new Recorder(records(), id, showError);
  let device = first;
  let status: DeviceStatus = { state: 'offline', report: {} };
  let told: Promise<unknown> | undefined;

  const publish = (): void => usePaired.setState({ [id]: { device, status, workout: recorder.workout } });

  function onStatus(next: DeviceStatus): void {
    const before = status;
    status = next;
    const { report } = next;
    const wasExercising = !!recorder.workout;
    if ((next.state === 'connected') !== (before.state === 'connected')) recorder.markSeen();
    recorder.follow({ ...report, heartRate: report.heartRate ?? wornHeartRate(device) });
    publish();
    warn(device, next, before);
    if (wasExercising !== !!recorder.workout) told = reportExercise(id, device.type, !wasExercising);
    const height = device.type === 'desk' && report.heightCm !== before.report.heightCm && heightOf(device, report);
    if (height) told = reportDeskHeight(id, height);
  }

  const connection = new Connection({
    settings: () => device,
    open: (onDrop) => (simulator ? simulator.connect(onDrop) : openBluetooth(bleId, onDrop)),
    onStatus,
    onSample: (sample) => recorder.measure(sample),
  });
  connections.set(id, connection);
  void connection.connect();

  return {
    update(changed) {
      device = changed;
      publish();
    },
    async close() {
      await connection.close();
      simulator?.switchOff();
      connections.delete(id);
      usePaired.setState(({ [id]: _gone, ...rest }) => rest, true);
      await Promise.all([recorder.settled(), told]);
    },
  };
}
