import { InvalidInput } from '@/core/errors';
import { commuteReminderModel, type CommuteReminder } from '@/core/tools/models';
import type { Place } from '@/core/tools/weather';
import { t } from '../../i18n';
import { records } from '../account/current';
import { liveQuery } from '../live';
import { removeWithUndo } from './remove';

export interface CommuteValues extends Pick<CommuteReminder, 'label' | 'leaveBy' | 'days'> {
  place: Place | null;
}

export const useCommutes = liveQuery([commuteReminderModel], () => records().find(commuteReminderModel));
export const useCommute = liveQuery([], async (id: string | null) =>
  id ? records().get(commuteReminderModel, id) : undefined,
);

export async function saveCommute({ place, ...fields }: CommuteValues, id?: string): Promise<void> {
  if (!place) throw new InvalidInput({ place: t('tools.commute.needsCity') });
  if (!fields.days.length) throw new InvalidInput({ days: t('tools.commute.needsDay') });
  await records().save(commuteReminderModel, { ...fields, lat: place.lat, lon: place.lon }, id);
}

export function removeCommute(commute: CommuteReminder): Promise<void> {
  return removeWithUndo(commuteReminderModel, commute, commute.label);
}
