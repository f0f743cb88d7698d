import type { BleManager, Characteristic, Device } from 'react-native-ble-plx';
import { uint } from '@/core/devices/bytes';
import type { Advert, Link } from './transport';

const CONNECT_MS = 15_000;
/** Android's default of 23 cuts a fitness machine's records short. */
const MTU = 64;

function fromBase64(text: string | null | undefined): Uint8Array {
  return Uint8Array.from(atob(text ?? ''), (character) => character.charCodeAt(0));
}

export function toAdvert({ id, name, localName, serviceUUIDs, serviceData, manufacturerData }: Device): Advert {
  return {
    id,
    name: localName ?? name,
    services: (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
    serviceData: Object.fromEntries(
      Object.entries(serviceData ?? {}).map(([uuid, data]) => [uuid.toLowerCase(), fromBase64(data)]),
    ),
    companyId: uint(fromBase64(manufacturerData), 0, 2),
  };
}

async function discover(device: Device): Promise<Map<string, Characteristic>> {
  await device.discoverAllServicesAndCharacteristics();
  const found = new Map<string, Characteristic>();
  for (const service of await device.services()) {
    for (const characteristic of await service.characteristics())
      found.set(characteristic.uuid.toLowerCase(), characteristic);
  }
  return found;
}

export async function openBlePlxLink(
  manager: Pick<BleManager, 'connectToDevice'>,
  id: string,
  onDrop: () => void,
): Promise<Link> {
  const device = await manager.connectToDevice(id, { requestMTU: MTU, timeout: CONNECT_MS });
  const subscriptions = [device.onDisconnected(onDrop)];

  async function close(): Promise<void> {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    // It rejects when the link is already gone.
    await device.cancelConnection().catch(() => undefined);
  }

  const characteristics = await discover(device).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  function get(uuid: string): Characteristic {
    const characteristic = characteristics.get(uuid);
    if (!characteristic) throw new Error('The device has no such characteristic.');
    return characteristic;
  }

  return {
    has: (uuid) => characteristics.has(uuid),
    read: async (uuid) => fromBase64((await get(uuid).read()).value),
    async write(uuid, bytes) {
      const characteristic = get(uuid);
      const value = btoa(String.fromCharCode(...bytes));
      if (characteristic.isWritableWithResponse) await characteristic.writeWithResponse(value);
      else await characteristic.writeWithoutResponse(value);
    },
    async subscribe(uuid, listener) {
      // Without its notifications a device would show old data as live, so a failed monitor counts as a drop.
      subscriptions.push(
        get(uuid).monitor((error, update) => (error ? onDrop() : listener(fromBase64(update?.value)))),
      );
    },
    close,
  };
}
