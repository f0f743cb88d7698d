import { z } from 'zod';
import { instant, recordId, timeZone } from '../models/fields';
import { defineModel, type DraftOf, type RecordOf } from '../models/model';
import { DAY_MS, HOUR_MS } from '../time';
import { activeWindows, type ActiveHours } from './nudge-hours';

export const POSTURES = ['sitting', 'standing', 'walking', 'away'] as const;
export type Posture = (typeof POSTURES)[number];

/** A change of posture. Marks are only ever added, so two phones merge into one timeline. */
export const postureMarkModel = defineModel({
  resource: 'posture-marks',
  scope: 'own',
  fields: z.object({
    posture: z.enum(POSTURES),
    at: instant,
    /** When it lapses if no other mark follows. Equal to `at`, it only ends what came before. */
    until: instant,
    /** Decides where midnight falls, so that phones in two zones count the same days. */
    timeZone,
    deviceId: recordId.nullable().default(null),
  }),
  check: ({ at, until }) =>
    until >= at && Date.parse(until) - Date.parse(at) <= DAY_MS
      ? undefined
      : { until: 'A posture lasts from no time to one day.' },
  lookup: (mark) => ({ from: mark.at }),
});

export type PostureMark = RecordOf<typeof postureMarkModel>;
export type PostureDraft = DraftOf<typeof postureMarkModel>;

const LONGEST_MS: Record<Posture, { byHand: number; byDevice: number }> = {
  sitting: { byHand: 4 * HOUR_MS, byDevice: 4 * HOUR_MS },
  standing: { byHand: HOUR_MS, byDevice: 4 * HOUR_MS },
  walking: { byHand: HOUR_MS, byDevice: 3 * HOUR_MS },
  away: { byHand: DAY_MS, byDevice: DAY_MS },
};

/** Nobody says that they went home, so a posture ends with the active hours, or after an hour outside them. */
export function lapseOf(posture: Posture, at: number, byDevice: boolean, hours: ActiveHours, zone: string): number {
  const longest = at + LONGEST_MS[posture][byDevice ? 'byDevice' : 'byHand'];
  if (posture === 'walking') return longest;
  const [window] = activeWindows(hours, at, at + HOUR_MS, zone);
  return Math.min(longest, window?.end ?? at + HOUR_MS);
}
