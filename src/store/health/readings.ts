import { deviceModel } from '@/core/devices/models';
import type { ReadingKind } from '@/core/health/kinds';
import { GLASS, healthReadingModel, type HealthReading, type ReadingDraft } from '@/core/health/reading';
import { toIso } from '@/core/time';
import { t } from '../../i18n';
import { currentUnits, records } from '../account/current';
import { offerUndo } from '../feedback';
import { liveQuery } from '../live';
import { formatMeasurement } from './amounts';

/** Saves one glass of water, and offers to undo it. */
export async function logGlass(): Promise<HealthReading> {
  const glass = await records().save(healthReadingModel, { ...GLASS[currentUnits()], takenAt: takenNow() });
  offerUndo(t('health.glassLogged', { amount: formatMeasurement(glass) }), () =>
    records().remove(healthReadingModel, glass.id),
  );
  return glass;
}

export const useReading = liveQuery([healthReadingModel], (id: string) => records().get(healthReadingModel, id));

/** Newest first. */
export const useHistory = liveQuery([healthReadingModel], (kind: ReadingKind, limit: number) =>
  records().find(healthReadingModel, { group: kind, descending: true, limit }),
);

export function saveReading(draft: ReadingDraft, id?: string): Promise<HealthReading> {
  return records().save(healthReadingModel, draft, id);
}

export async function deleteReading(reading: HealthReading): Promise<void> {
  await records().remove(healthReadingModel, reading.id);
  offerUndo(t('health.deleted'), () => saveReading(reading, reading.id));
}

/** By the server-corrected clock: on a fast phone, its own time would be refused as the future. */
export function takenNow(): string {
  return toIso(records().context.now());
}

export const useIsSimulated = liveQuery([deviceModel], async (deviceId: string | null) =>
  Boolean(deviceId && (await records().get(deviceModel, deviceId))?.simulator),
);
