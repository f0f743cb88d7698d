import { deviceModel, deviceSessionModel, type Device } from '@/core/devices/models';
import { postureMarkModel } from '@/core/health/posture';
import { healthReadingModel } from '@/core/health/reading';
import type { Model } from '@/core/models/model';
import type { Edit } from '../../db/records';
import { t } from '../../i18n';
import { records } from '../account/current';
import { offerUndo } from '../feedback';
import { followDevices } from './service';

const SENSED_KINDS = ['heartRate', 'temperature', 'weight', 'bodyFat'];

async function madeBy({ id }: Device): Promise<Edit[]> {
  async function among(model: Model<{ deviceId: string | null }>, group: string): Promise<Edit[]> {
    const found = await records().find(model, { group });
    return found.filter(({ deviceId }) => deviceId === id).map((draft) => ({ model, id: draft.id, draft }));
  }
  const readings = SENSED_KINDS.map((kind) => among(healthReadingModel, kind));
  return (await Promise.all([among(deviceSessionModel, id), among(postureMarkModel, ''), ...readings])).flat();
}

/** A real device's readings stay in Health. A simulated one's go with it. */
export async function forgetDevice(device: Device): Promise<void> {
  await records().remove(deviceModel, device.id);
  // Closing it stores its last session, which has to go too.
  await followDevices();
  const made = device.simulator ? await madeBy(device) : [];
  await records().apply(made.map((edit) => ({ ...edit, draft: null })));
  offerUndo(t('devices.forgotten', { name: device.name }), () =>
    records().apply([{ model: deviceModel, id: device.id, draft: device }, ...made]),
  );
}
