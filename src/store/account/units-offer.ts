import { DAY_MS } from '@/core/time';
import type { UnitSystem } from '@/core/units';
import { readValue, writeValue } from '../../db/local-values';
import { announceChange } from '../changes';
import { liveQuery } from '../live';
import { records, useSession } from './current';
import { updateProfile } from './profile';

const ANSWERED = 'unitsAnswered';
const NEW_FOR_MS = 7 * DAY_MS;

/** Asked once, and only of a new account that still has the default. */
export const useUnitsUnasked = liveQuery([ANSWERED], async () => {
  const { user } = useSession.getState();
  const isNew = user?.units === 'metric' && Date.now() - Date.parse(user.createdAt) < NEW_FOR_MS;
  return isNew && !(await readValue(records().db, ANSWERED));
});

export async function chooseUnits(units: UnitSystem): Promise<void> {
  await updateProfile({ units });
  await writeValue(records().db, ANSWERED, true);
  announceChange(ANSWERED);
}
