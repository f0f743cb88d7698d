import { readValue, writeValue } from '../../db/local-values';
import { records } from '../account/current';
import { announceChange } from '../changes';

/** Bluetooth ids by device id. They differ from phone to phone, so they never sync. */
export const PAIRINGS = 'device-pairings';

export async function readPairings(): Promise<Record<string, string>> {
  return (await readValue<Record<string, string>>(records().db, PAIRINGS)) ?? {};
}

export async function savePairing(deviceId: string, bleId: string): Promise<void> {
  const others = Object.entries(await readPairings()).filter(([, id]) => id !== bleId);
  await writeValue(records().db, PAIRINGS, { ...Object.fromEntries(others), [deviceId]: bleId });
  announceChange(PAIRINGS);
}
