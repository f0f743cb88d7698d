import { MINUTE_MS, shiftDate, toInstant, toLocal } from '../time';
import type { Interval } from './nudge-hours';
import type { Posture, PostureMark } from './posture';

export interface PostureSpan extends Interval {
  posture: Posture;
  timeZone: string;
  deviceId: string | null;
}

/** Each mark lasts until the next one or its lapse, so spans never overlap. The last may reach into the future. */
export function spansOf(marks: Omit<PostureMark, 'userId' | 'updatedAt'>[]): PostureSpan[] {
  const ordered = [...marks].sort((one, other) => (one.at + one.id < other.at + other.id ? -1 : 1));
  return ordered.map(({ posture, at, until, timeZone, deviceId }, index) => {
    const next = ordered[index + 1]?.at;
    return { posture, timeZone, deviceId, start: Date.parse(at), end: Date.parse(next && next < until ? next : until) };
  });
}

export function spanAt(spans: PostureSpan[], instant: number): PostureSpan | undefined {
  return spans.find(({ start, end }) => start <= instant && instant < end);
}

export function clipSpans(spans: PostureSpan[], from: number, to: number): PostureSpan[] {
  return spans
    .map((span) => ({ ...span, start: Math.max(span.start, from), end: Math.min(span.end, to) }))
    .filter(({ start, end }) => end > start);
}

const KIND_OF = { sitting: 'sittingMin', standing: 'standingMin', walking: 'activeMin' } as const;

/** One local day's minutes of one kind from one source. */
export interface Tally extends Interval {
  /** The same on every phone. */
  key: string;
  date: string;
  kind: (typeof KIND_OF)[keyof typeof KIND_OF];
  deviceId: string | null;
  minutes: number;
}

export function tallyMinutes(spans: PostureSpan[], now: number): Tally[] {
  const tallies = new Map<string, Tally>();
  for (const { posture, timeZone, deviceId, ...span } of clipSpans(spans, -Infinity, now)) {
    if (posture === 'away') continue;
    const kind = KIND_OF[posture];
    let { start } = span;
    for (let { date } = toLocal(start, timeZone); start < span.end; date = shiftDate(date, 1)) {
      const end = Math.min(span.end, toInstant(shiftDate(date, 1), '00:00', timeZone));
      const key = `${date}/${kind}/${deviceId ?? ''}`;
      const tally = tallies.get(key) ?? { key, date, kind, deviceId, start, end, minutes: 0 };
      tallies.set(key, { ...tally, end, minutes: tally.minutes + (end - start) / MINUTE_MS });
      start = end;
    }
  }
  return [...tallies.values()].map((tally) => ({ ...tally, minutes: Math.min(1440, Math.round(tally.minutes)) }));
}
