import type { Link, Transport } from '../devices/transport';
import { withTimeout } from '../devices/waiting';

// The parts of Web Bluetooth that are used here. TypeScript's DOM types have none of it.
interface WebCharacteristic extends EventTarget {
  uuid: string;
  value?: DataView;
  properties: { write: boolean };
  readValue(): Promise<DataView>;
  writeValueWithResponse(bytes: Uint8Array): Promise<void>;
  writeValueWithoutResponse(bytes: Uint8Array): Promise<void>;
  startNotifications(): Promise<unknown>;
}

interface WebDevice extends EventTarget {
  id: string;
  name?: string;
  gatt: {
    connect(): Promise<unknown>;
    disconnect(): void;
    getPrimaryServices(): Promise<{ getCharacteristics(): Promise<WebCharacteristic[]> }[]>;
  };
}

interface WebBluetooth {
  getAvailability(): Promise<boolean>;
  getDevices?(): Promise<WebDevice[]>;
  requestDevice(options: { acceptAllDevices: true; optionalServices: string[] }): Promise<WebDevice>;
}

const CONNECT_MS = 20_000;
const radio = (): WebBluetooth | undefined => (navigator as { bluetooth?: WebBluetooth }).bluetooth;
/** Most browsers forget these on reload, and then need the chooser again. */
const chosen = new Map<string, WebDevice>();

function toBytes(view: DataView | undefined): Uint8Array {
  return view ? new Uint8Array(view.buffer, view.byteOffset, view.byteLength).slice() : new Uint8Array();
}

async function discover({ gatt }: WebDevice): Promise<Map<string, WebCharacteristic>> {
  await gatt.connect();
  const found = new Map<string, WebCharacteristic>();
  for (const service of await gatt.getPrimaryServices()) {
    for (const characteristic of await service.getCharacteristics()) found.set(characteristic.uuid, characteristic);
  }
  return found;
}

async function openLink(device: WebDevice, onDrop: () => void): Promise<Link> {
  const listening = new AbortController();
  const { signal } = listening;
  async function close(): Promise<void> {
    listening.abort();
    device.gatt.disconnect();
  }
  device.addEventListener('gattserverdisconnected', onDrop, { signal });
  const characteristics = await withTimeout(discover(device), CONNECT_MS).catch(async (error: unknown) => {
    await close();
    throw error;
  });

  function get(uuid: string): WebCharacteristic {
    const characteristic = characteristics.get(uuid);
    if (!characteristic) throw new Error('The device has no such characteristic.');
    return characteristic;
  }

  return {
    has: (uuid) => characteristics.has(uuid),
    read: async (uuid) => toBytes(await get(uuid).readValue()),
    write: (uuid, bytes) =>
      get(uuid).properties.write ? get(uuid).writeValueWithResponse(bytes) : get(uuid).writeValueWithoutResponse(bytes),
    async subscribe(uuid, listener) {
      const characteristic = get(uuid);
      characteristic.addEventListener('characteristicvaluechanged', () => listener(toBytes(characteristic.value)), {
        signal,
      });
      await characteristic.startNotifications();
    },
    close,
  };
}

export const bluetooth: Transport = {
  usesChooser: true,

  async state() {
    if (!radio()) return 'unsupported';
    return (await radio()?.getAvailability()) ? 'ready' : 'off';
  },

  async scan(optionalServices, onFound) {
    const device = await radio()
      ?.requestDevice({ acceptAllDevices: true, optionalServices })
      .catch((error: Error) => {
        // The user closed the chooser.
        if (error.name === 'NotFoundError') return undefined;
        throw error;
      });
    if (!device) return;
    chosen.set(device.id, device);
    onFound({ id: device.id, name: device.name ?? null, services: [], serviceData: {} });
  },

  async connect(id, onDrop) {
    const device = chosen.get(id) ?? (await radio()?.getDevices?.())?.find((known) => known.id === id);
    if (!device) throw new Error('The browser no longer has this device.');
    return openLink(device, onDrop);
  },
};
