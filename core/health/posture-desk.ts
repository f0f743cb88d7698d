export const STAND_RISE_CM = 20;

/** The extremes that a desk has reached since it last changed the posture. */
export interface DeskTrack {
  lowest: number;
  highest: number;
  /** The height that it rose from, while it is up. */
  seatedAt?: number;
}

/** The rise is cumulative: four steps of 5 cm are a stand. A first report only sets the baseline. */
export function followDesk(
  track: DeskTrack | undefined,
  cm: number,
): { track: DeskTrack; posture?: 'sitting' | 'standing' } {
  const here = { lowest: cm, highest: cm };
  if (!track) return { track: here };
  const { lowest, highest, seatedAt } = track;
  const isBackDown = seatedAt !== undefined && cm - seatedAt <= STAND_RISE_CM / 2;
  if (isBackDown || reaches(highest - cm)) {
    // A desk that came down from high up may still be at standing height.
    if (isBackDown || seatedAt === undefined || cm < MIN_STANDING_CM) return { track: here, posture: 'sitting' };
  }
  if (reaches(cm - lowest)) return { track: { ...here, seatedAt: seatedAt ?? lowest }, posture: 'standing' };
  return { track: { lowest: Math.min(lowest, cm), highest: Math.max(highest, cm), seatedAt } };
}

const MIN_STANDING_CM = 90;

// 92.1 - 72.1 is a hair under 20 in floating point.
function reaches(distance: number): boolean {
  return distance >= STAND_RISE_CM - 1e-6;
}
