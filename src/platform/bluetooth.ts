import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { openBlePlxLink, toAdvert } from '../devices/ble-plx';
import type { RadioState, Transport } from '../devices/transport';
import { sleep } from '../devices/waiting';

const STATES: Record<string, RadioState> = {
  PoweredOn: 'ready',
  PoweredOff: 'off',
  Unauthorized: 'refused',
  Unsupported: 'unsupported',
};
const ANDROID_12 = 31;
/** iOS reports no state until its permission prompt is answered. */
const STATE_WAIT_MS = 30_000;

let shared: BleManager | undefined;

/** Made on first use, because that is when iOS asks for permission. Expo Go has no native module, and throws. */
function manager(): BleManager {
  return (shared ??= new BleManager());
}

async function isPermitted(prompt: boolean): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed = Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  if (!prompt) return (await Promise.all(needed.map((name) => PermissionsAndroid.check(name)))).every(Boolean);
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every((name) => answers[name] === PermissionsAndroid.RESULTS.GRANTED);
}

export const bluetooth: Transport = {
  usesChooser: false,

  async state(prompt) {
    try {
      manager();
    } catch {
      return 'unsupported';
    }
    if (!(await isPermitted(prompt))) return 'refused';
    for (const deadline = Date.now() + STATE_WAIT_MS; Date.now() < deadline; await sleep(250)) {
      const state = STATES[await manager().state()];
      if (state) return state;
    }
    return 'off';
  },

  // iOS lets an app open only its own page.
  openSettings: (state) =>
    Platform.OS === 'android' && state === 'off'
      ? Linking.sendIntent('android.settings.BLUETOOTH_SETTINGS')
      : Linking.openSettings(),

  // Unfiltered, since many machines advertise no service.
  scan: (_services, onFound, signal) =>
    new Promise<void>((resolve, reject) => {
      if (signal.aborted) return resolve();
      signal.addEventListener('abort', () => {
        manager()
          .stopDeviceScan()
          .catch(() => undefined);
        resolve();
      });
      manager()
        .startDeviceScan(null, null, (error, device) => (device ? onFound(toAdvert(device)) : reject(error)))
        .catch(reject);
    }),

  connect: async (id, onDrop) => openBlePlxLink(manager(), id, onDrop),
};
