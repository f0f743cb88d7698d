import { parseOrThrow } from '@/core/errors';
import type { DraftOf } from '@/core/models/model';
import { ringDate } from '@/core/tools/alarms';
import { alarmModel, type Alarm } from '@/core/tools/models';
import { t } from '../../i18n';
import { phoneZone } from '../../platform/locale';
import { formatClock } from '../../utils/format';
import { records } from '../account/current';
import { liveQuery } from '../live';
import { removeWithUndo } from './remove';

export const useAlarms = liveQuery([alarmModel], () => records().find(alarmModel));
export const useAlarm = liveQuery([], async (id: string | null) => (id ? records().get(alarmModel, id) : undefined));

/** Saving an alarm also turns it on. */
export async function saveAlarm(draft: DraftOf<typeof alarmModel>, id?: string): Promise<Alarm> {
  const fields = parseOrThrow(alarmModel.fields, draft);
  return records().save(alarmModel, { ...fields, date: ringDate(fields, Date.now(), phoneZone()), enabled: true }, id);
}

export async function switchAlarm(id: string, enabled: boolean): Promise<void> {
  await records().update(alarmModel, id, (alarm) =>
    enabled ? { enabled, date: ringDate(alarm, Date.now(), phoneZone()) } : { enabled },
  );
}

export function removeAlarm(alarm: Alarm): Promise<void> {
  return removeWithUndo(alarmModel, alarm, t('tools.alarms.named', { time: formatClock(alarm.time) }));
}
