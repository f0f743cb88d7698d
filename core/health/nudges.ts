import { DAY_MS, MINUTE_MS } from '../time';
import { activeWindows, type Interval } from './nudge-hours';
import { spanAt, type PostureSpan } from './posture-timeline';
import type { NudgeSettings } from './reminder-settings';

export interface Nudge {
  kind: 'sitting' | 'water';
  at: number;
  /** Set where the timeline confirms that the user sat all this time. */
  satMinutes?: number;
}

export interface NudgeFacts {
  settings: NudgeSettings;
  spans: PostureSpan[];
  /** Timed events. */
  busy: Interval[];
  timeZone: string;
}

function continues(earlier: PostureSpan | undefined, later: PostureSpan | undefined): boolean {
  return earlier?.posture === 'sitting' && earlier.end === later?.start;
}

/** When the present stretch of sitting began, or when the last other posture ends. */
function lastStand(spans: PostureSpan[]): number {
  let index = spans.length - 1;
  const last = spans[index];
  if (last?.posture !== 'sitting') return last?.end ?? -Infinity;
  while (continues(spans[index - 1], spans[index])) index--;
  return spans[index]?.start ?? last.start;
}

/** Back-to-back events hold a nudge until the last one ends. `busy` is ordered by start. */
function heldUntil(at: number, busy: Interval[]): number {
  return busy.reduce((moment, { start, end }) => (start <= moment && moment < end ? end : moment), at);
}

/** The count starts again from a held nudge for sitting, and stays on its grid for water. */
function ticks(start: number, end: number, everyMin: number, busy: Interval[], restarts: boolean): number[] {
  const moments = new Set<number>();
  for (let at = start + everyMin * MINUTE_MS; at < end; at += everyMin * MINUTE_MS) {
    const held = heldUntil(at, busy);
    if (held < end) moments.add(held);
    if (restarts) at = held;
  }
  return [...moments];
}

/** Sitting and water nudges from `from` to `to`, supposing that the posture does not change again. */
export function nudgesBetween({ settings, spans, busy, timeZone }: NudgeFacts, from: number, to: number): Nudge[] {
  const { sitOn, sitEvery, waterOn, waterEvery, pausedUntil, holdInEvents } = settings;
  // An event of a day or more is a trip or a holiday, not a meeting.
  const meetings = holdInEvents
    ? busy.filter(({ start, end }) => end - start < DAY_MS).sort((one, other) => one.start - other.start)
    : [];
  const stoodAt = lastStand(spans);
  const earliest = Math.max(from, pausedUntil ? Date.parse(pausedUntil) : from);
  const nudges: Nudge[] = [];
  for (const { start, end } of activeWindows(settings, from, to, timeZone)) {
    const countFrom = Math.max(start, stoodAt);
    for (const at of sitOn ? ticks(countFrom, end, sitEvery, meetings, true) : []) {
      const isConfirmed = spanAt(spans, countFrom)?.posture === 'sitting' && !!spanAt(spans, at);
      nudges.push({
        kind: 'sitting',
        at,
        satMinutes: isConfirmed ? Math.round((at - countFrom) / MINUTE_MS) : undefined,
      });
    }
    for (const at of waterOn ? ticks(start, end, waterEvery, meetings, false) : []) nudges.push({ kind: 'water', at });
  }
  return nudges.filter(({ at }) => at >= earliest && at <= to).sort((one, other) => one.at - other.at);
}
