import { isTimeZone } from '@/core/time';
import type { City } from '@/core/tools/cities';
import { clockZoneModel, type ClockZone } from '@/core/tools/models';
import { records } from '../account/current';
import { liveQuery } from '../live';
import { removeWithUndo } from './remove';

export function clockName({ tz, city }: ClockZone): string {
  return city || tz.slice(tz.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Another phone may know a zone that this one does not. */
export const useClocks = liveQuery([clockZoneModel], async () =>
  (await records().find(clockZoneModel)).filter(({ tz }) => isTimeZone(tz)),
);

/** A zone has one clock, named after the city that was picked last. */
export async function addClock({ timeZone, name }: City): Promise<void> {
  await records().save(clockZoneModel, { tz: timeZone, city: name });
}

export function removeClock(clock: ClockZone): Promise<void> {
  return removeWithUndo(clockZoneModel, clock, clockName(clock));
}
