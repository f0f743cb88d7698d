import { deviceModel } from '@/core/devices/models';
import { postureMarkModel } from '@/core/health/posture';
import { spansOf, tallyMinutes } from '@/core/health/posture-timeline';
import { healthReadingModel } from '@/core/health/reading';
import { isTombstone } from '@/core/models/model';
import { DAY_MS, toIso } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import type { Edit, LocalRecords } from '../../db/records';
import { readRows, rowKey } from '../../db/rows';

const WRITTEN = 'posture-minutes';
/** How late another phone's marks may arrive and still correct a day. */
const OPEN_DAYS = 14;

/** The minutes that this phone last counted, by tally key. */
type Written = Record<string, number>;

/**
 * Turns the timeline into one reading for each day, kind and source. A reading is written only when its count
 * changes, so that one which the user corrected or deleted stays that way.
 */
export async function recordPostureMinutes(records: LocalRecords, idFor: (name: string) => string): Promise<void> {
  const now = records.context.now();
  const firstDate = toIso(now - OPEN_DAYS * DAY_MS).slice(0, 10);
  const marks = await records.find(postureMarkModel, { group: '', since: toIso(Date.parse(firstDate) - 2 * DAY_MS) });
  const tallies = tallyMinutes(spansOf(marks), now).filter(({ date, minutes }) => date >= firstDate && minutes > 0);
  const counted: Written = Object.fromEntries(tallies.map(({ key, minutes }) => [key, minutes]));
  const written = (await readValue<Written>(records.db, WRITTEN)) ?? {};
  if (JSON.stringify(counted) === JSON.stringify(written)) return;

  const target = (key: string): Omit<Edit, 'draft'> => ({ model: healthReadingModel, id: idFor(`posture/${key}`) });
  await records.apply(async (tx) => {
    const changed = tallies.filter(({ key, minutes }) => written[key] !== minutes);
    const rows = await readRows(tx, [
      ...changed.map(({ key }) => target(key)),
      ...changed.flatMap(({ deviceId }) => (deviceId ? [{ model: deviceModel, id: deviceId }] : [])),
    ]);
    const edits = changed.flatMap(({ key, kind, minutes, start, end, deviceId }): Edit[] => {
      const device = deviceId ? rows.get(rowKey(deviceModel, deviceId)) : undefined;
      const stored = rows.get(rowKey(healthReadingModel, target(key).id));
      const isSettledElsewhere = !(key in written) && !!stored && stored.version.updatedAt >= toIso(end);
      // Removing a device may have removed its readings, which must not come back.
      if (isSettledElsewhere || (device && isTombstone(device.version))) return [];
      const source = deviceId ? 'device' : 'manual';
      return [
        { ...target(key), draft: { kind, value: minutes, unit: 'min', takenAt: toIso(start), source, deviceId } },
      ];
    });
    const emptied = Object.keys(written).filter((key) => key >= firstDate && !(key in counted));
    await writeValue(tx, WRITTEN, counted);
    return [...edits, ...emptied.map((key) => ({ ...target(key), draft: null }))];
  });
}
