import { create } from 'zustand';
import { deviceModel, type DeviceType } from '@/core/devices/models';
import type { DeviceSettings } from '@/core/devices/rules';
import { Connection, type DeviceStatus } from '../../devices/connection';
import { DRIVERS } from '../../devices/drivers';
import type { Advert, RadioState } from '../../devices/transport';
import { t } from '../../i18n';
import { bluetooth } from '../../platform/bluetooth';
import { records } from '../account/current';
import { unusedName } from './manage';
import { readPairings, savePairing } from './pairings';
import { openBluetooth } from './running-device';
import { allDevices } from './state';

export const SCAN_MS = 15_000;
const SERVICES = [...new Set(DRIVERS.flatMap((driver) => driver.services))];

export interface Nearby {
  bleId: string;
  name: string | null;
  /** A guess from its advertisement. */
  type?: DeviceType;
}

interface Discovery {
  radio?: RadioState;
  /** Set while a scan runs. */
  scanningSince?: number;
  failed?: boolean;
  nearby: Nearby[];
  /** Connected only so that the user can tell whether it is theirs. It takes no commands. */
  candidate?: Nearby & { status: DeviceStatus };
}

export const useDiscovery = create<Discovery>(() => ({ nearby: [] }));

let scan: AbortController | undefined;
let trial: Connection | undefined;

export function bareSettings(type: DeviceType = 'desk'): DeviceSettings {
  return { type, presets: null, minCm: null, maxCm: null, correctionCm: 0 };
}

function list(advert: Advert): void {
  const type = DRIVERS.map((driver) => driver.guess(advert)).find(Boolean);
  const { nearby } = useDiscovery.getState();
  const known = nearby.find(({ bleId }) => bleId === advert.id);
  if ((!type && !advert.name) || known?.type || (known && !type)) return;
  const entry = { bleId: advert.id, name: advert.name ?? known?.name ?? null, type };
  useDiscovery.setState({ nearby: [...nearby.filter((other) => other !== known), entry] });
}

export async function checkRadio(prompt: boolean): Promise<boolean> {
  const radio = await bluetooth.state(prompt);
  useDiscovery.setState({ radio });
  return radio === 'ready';
}

/** Nothing is scanned unless Bluetooth is on and permitted. `repairing` is a device that may be found again. */
export async function startScan(repairing?: string): Promise<void> {
  scan?.abort();
  const mine = (scan = new AbortController());
  if (!(await checkRadio(true)) || mine.signal.aborted) return;
  const pairings = await readPairings();
  const taken = (await allDevices()).filter(({ id }) => id !== repairing).map(({ id }) => pairings[id]);
  const timer = setTimeout(() => mine.abort(), SCAN_MS);
  useDiscovery.setState({ nearby: [], failed: false, scanningSince: bluetooth.usesChooser ? undefined : Date.now() });

  function onFound(advert: Advert): void {
    if (taken.includes(advert.id)) return;
    if (bluetooth.usesChooser) tryDevice({ bleId: advert.id, name: advert.name });
    else list(advert);
  }

  const failed = await bluetooth.scan(SERVICES, onFound, mine.signal).then(
    () => false,
    () => true,
  );
  clearTimeout(timer);
  mine.abort();
  if (scan === mine) useDiscovery.setState({ scanningSince: undefined, failed });
  if (failed) await checkRadio(false);
}

export function tryDevice(nearby: Nearby): void {
  scan?.abort();
  void dropCandidate();
  const connection: Connection = new Connection({
    settings: () => bareSettings(nearby.type),
    open: (onDrop) => openBluetooth(nearby.bleId, onDrop),
    onStatus: (status) => trial === connection && useDiscovery.setState({ candidate: { ...nearby, status } }),
  });
  trial = connection;
  void connection.connect();
}

export async function dropCandidate(): Promise<void> {
  const connection = trial;
  trial = undefined;
  useDiscovery.setState({ candidate: undefined });
  await connection?.close({ leaveRunning: true });
}

/** Saves the candidate as a new device, or as the hardware of `deviceId`. */
export async function keepCandidate(type: DeviceType, deviceId?: string): Promise<void> {
  const { candidate } = useDiscovery.getState();
  if (!candidate?.status.found) return;
  const { driver } = candidate.status.found;
  // Most devices take one connection at a time.
  await dropCandidate();
  const id =
    deviceId ??
    (await records().save(deviceModel, { type, driver, name: await unusedName(t(`devices.types.${type}`)) })).id;
  await savePairing(id, candidate.bleId);
}

export function endDiscovery(): void {
  scan?.abort();
  void dropCandidate();
  useDiscovery.setState({ nearby: [] }, true);
}
