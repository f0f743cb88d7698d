import { MAX_IMPORT_BYTES, readingsToCsv, type HealthImport } from '@/core/health/csv';
import { healthReadingModel, type HealthReading } from '@/core/health/reading';
import { upload } from '../../api/client';
import { heldReadingIds } from '../../db/health';
import { t } from '../../i18n';
import { files } from '../../platform/files';
import { phoneZone } from '../../platform/locale';
import { Problem } from '../../utils/errors';
import { localDate } from '../../utils/format';
import { account, records } from '../account/current';
import { offerUndo } from '../feedback';

export interface ImportPreview extends Omit<HealthImport, 'changes'> {
  fileName: string;
  /** Newest first, without those that are already here. */
  fresh: HealthReading[];
  held: number;
}

/** Undefined if the user backs out. */
export async function previewImport(): Promise<ImportPreview | undefined> {
  const file = await files.pick();
  if (!file) return undefined;
  if (file.size > MAX_IMPORT_BYTES) throw new Problem(t('health.data.tooLarge'));
  const options = { ...upload(), params: { timeZone: phoneZone() } };
  const { changes, ...notes } = (await account().api.post<HealthImport>('/import/health', await file.read(), options))
    .data;
  const readings = changes.map(({ record }) => record);
  const held = await heldReadingIds(
    records().db,
    readings.map(({ id }) => id),
  );
  const fresh = readings
    .filter(({ id }) => !held.has(id))
    .sort((a, b) => Number(a.takenAt < b.takenAt) - Number(a.takenAt > b.takenAt));
  return { ...notes, fileName: file.name, fresh, held: held.size };
}

export async function confirmImport({ fresh }: ImportPreview): Promise<void> {
  const model = healthReadingModel;
  await records().apply(fresh.map((draft) => ({ model, id: draft.id, draft })));
  offerUndo(t('health.data.imported', { count: fresh.length }), () =>
    records().apply(fresh.map(({ id }) => ({ model, id, draft: null }))),
  );
}

export async function exportReadings(): Promise<void> {
  const readings = await records().find(healthReadingModel);
  if (!readings.length) throw new Problem(t('health.data.nothingToExport'));
  await files.share(`health-${localDate()}.csv`, 'text/csv', readingsToCsv(readings));
}
