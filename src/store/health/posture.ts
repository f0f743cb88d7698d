import type { Device } from '@/core/devices/models';
import { lapseOf, postureMarkModel, type Posture, type PostureMark } from '@/core/health/posture';
import { followDesk, type DeskTrack } from '@/core/health/posture-desk';
import { clipSpans, spanAt, spansOf, type PostureSpan } from '@/core/health/posture-timeline';
import { healthReminderModel } from '@/core/health/reminder-settings';
import { DAY_MS, shiftDate, toInstant, toIso, toLocal } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import { reportCrash } from '../../platform/crash-reports';
import { phoneZone } from '../../platform/locale';
import { isExpected } from '../../utils/errors';
import { serially } from '../../utils/serially';
import { account, records } from '../account/current';
import { liveQuery } from '../live';
import { loadNudgeSettings } from './nudge-settings';

const inTurn = serially();

/** Where the user goes back to when the equipment stops: a desk that is up, or nothing known. */
let afterExercise: Pick<PostureSpan, 'posture' | 'deviceId'> | undefined;

/** Every span that reaches `since` or later. */
export async function loadSpans(since: number): Promise<PostureSpan[]> {
  return spansOf(await records().find(postureMarkModel, { group: '', since: toIso(since - DAY_MS) }));
}

async function currentSpan(): Promise<PostureSpan | undefined> {
  const now = account().now();
  // A mark may sit a millisecond ahead of the clock: see `addMark`.
  const spans = await loadSpans(now);
  return spanAt(spans, Math.max(now, spans.at(-1)?.start ?? now));
}

/** The argument only renews the query as the minutes pass. */
export const usePostureToday = liveQuery([postureMarkModel, healthReminderModel], async (_minute: number) => {
  const [now, zone] = [account().now(), phoneZone()];
  const { date } = toLocal(now, zone);
  const { activeFrom, activeTo } = await loadNudgeSettings();
  const midnight = toInstant(date, '00:00', zone);
  const hours =
    activeTo > activeFrom
      ? { start: toInstant(date, activeFrom, zone), end: toInstant(date, activeTo, zone) }
      : { start: midnight, end: toInstant(shiftDate(date, 1), '00:00', zone) };
  return { now, hours, spans: clipSpans(await loadSpans(midnight), midnight, now), current: await currentSpan() };
});

async function addMark(posture: Posture, deviceId: string | null, lasts = true): Promise<PostureMark> {
  const now = account().now();
  const timeZone = phoneZone();
  const [latest] = await records().find(postureMarkModel, {
    group: '',
    before: toIso(now + 1000),
    descending: true,
    limit: 1,
  });
  // Two marks in one millisecond must keep their order.
  const at = Math.max(now, latest ? Date.parse(latest.at) + 1 : now);
  const until = lasts ? lapseOf(posture, at, !!deviceId, await loadNudgeSettings(), timeZone) : at;
  return records().save(postureMarkModel, { posture, deviceId, timeZone, at: toIso(at), until: toIso(until) });
}

/** Returns how to take it back. */
export async function setPosture(posture: Posture): Promise<() => Promise<void>> {
  const { id } = await inTurn(() => addMark(posture, null));
  return () => records().remove(postureMarkModel, id);
}

/** Restarts the sitting count without claiming any standing minutes. */
export function noteStand(): Promise<void> {
  return inTurn(async () => {
    const current = await currentSpan();
    if (!current || current.posture === 'sitting') await addMark('standing', null, false);
  });
}

/** A device's report has nobody waiting on it, and may arrive while the account closes. */
function fromDevice(job: () => Promise<unknown>): Promise<void> {
  return inTurn(job).then(
    () => undefined,
    (error: unknown) => void (isExpected(error) || reportCrash(error)),
  );
}

/** Call with every height that a desk reports. Never rejects. */
export function reportDeskHeight(deviceId: string, cm: number): Promise<void> {
  return fromDevice(async () => {
    if (!Number.isFinite(cm)) return;
    const name = `desk-track:${deviceId}`;
    const before = await readValue<DeskTrack>(records().db, name);
    const { track, posture } = followDesk(before, cm);
    if (JSON.stringify(track) !== JSON.stringify(before)) await writeValue(records().db, name, track);
    if (!posture) return;
    const current = await currentSpan();
    if (current?.posture === 'walking' && current.deviceId) afterExercise = { posture, deviceId };
    else if (current?.posture !== posture || current.deviceId !== deviceId) await addMark(posture, deviceId);
  });
}

/** Call when a treadmill, bike or elliptical starts or stops. Repeats are harmless. Never rejects. */
export function reportExercise(deviceId: string, type: Device['type'], running: boolean): Promise<void> {
  return fromDevice(async () => {
    if (type !== 'treadmill' && type !== 'bike' && type !== 'elliptical') return;
    const current = await currentSpan();
    if (running === (current?.posture === 'walking' && current.deviceId === deviceId)) return;
    if (running) {
      if (current?.posture !== 'walking') afterExercise = current?.posture === 'standing' ? current : undefined;
      return addMark('walking', deviceId);
    }
    const resumed = afterExercise;
    afterExercise = undefined;
    return resumed ? addMark(resumed.posture, resumed.deviceId) : addMark('standing', deviceId, false);
  });
}

/** Resolves once every report so far is saved. */
export function finishPostureReports(): Promise<void> {
  return inTurn(async () => void (afterExercise = undefined));
}
