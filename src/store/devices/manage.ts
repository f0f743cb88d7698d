import { deviceModel, type Device, type DeviceDraft } from '@/core/devices/models';
import { SIMULATORS, type SimulatorKind } from '../../devices/simulators';
import { t } from '../../i18n';
import { records } from '../account/current';
import { allDevices } from './state';

/** Voice tells devices apart by name, so a second "Desk" becomes "Desk 2". */
export async function unusedName(wanted: string): Promise<string> {
  const taken = new Set((await allDevices()).map((device) => device.name));
  let name = wanted;
  for (let number = 2; taken.has(name); number++) name = `${wanted} ${number}`;
  return name;
}

export async function addSimulated(kind: SimulatorKind): Promise<Device> {
  const name = await unusedName(t(`devices.simulators.${kind}.name`));
  return records().save(deviceModel, { type: SIMULATORS[kind].type, name, simulator: kind });
}

export function changeDevice(id: string, changes: Partial<DeviceDraft>): Promise<Device> {
  return records().update(deviceModel, id, () => changes);
}
