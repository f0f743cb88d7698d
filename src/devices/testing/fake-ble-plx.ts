import type { BleManager } from 'react-native-ble-plx';
import type { Simulator } from '../simulators/simulator';

/** The calls that the app makes on react-native-ble-plx, in its base64, answered by a simulator. */
export function fakeConnect(simulator: Simulator): BleManager['connectToDevice'] {
  const encode = (bytes: Uint8Array) => ({ value: Buffer.from(bytes).toString('base64') });
  return (async () => {
    const watchers = new Set<() => void>();
    const link = await simulator.connect(() => watchers.forEach((watcher) => watcher()));
    const characteristics = simulator['characteristics'].map((uuid, index) => {
      const write = (value: string) => link.write(uuid, new Uint8Array(Buffer.from(value, 'base64')));
      const withResponse = index % 2 === 0;
      return {
        uuid: uuid.toUpperCase(),
        isWritableWithResponse: withResponse,
        [withResponse ? 'writeWithResponse' : 'writeWithoutResponse']: write,
        read: async () => encode(await link.read(uuid)),
        monitor(listener: (error: null, update: { value: string }) => void) {
          void link.subscribe(uuid, (bytes) => listener(null, encode(bytes)));
          return { remove() {} };
        },
      };
    });
    let discovered = false;
    return {
      discoverAllServicesAndCharacteristics: async () => void (discovered = true),
      services: async () => (discovered ? [{ characteristics: async () => characteristics }] : []),
      cancelConnection: link.close,
      onDisconnected(watcher: () => void) {
        watchers.add(watcher);
        return { remove: () => watchers.delete(watcher) };
      },
    };
  }) as never;
}
