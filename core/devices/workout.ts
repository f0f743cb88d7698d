import { KIND_RULES } from '../health/kinds';
import type { WorkoutData } from './report';

const COUNTERS = ['distanceM', 'calories', 'steps'] as const;
type Counters = Record<(typeof COUNTERS)[number], number>;

export interface Workout extends Counters {
  startedAt: number;
  seenAt: number;
  /** The machine's own totals, which carry on across runs and reset without notice. */
  marks: Partial<Counters>;
  beats: { sum: number; count: number };
}

export function isHeartRate(bpm: number | undefined): bpm is number {
  return bpm !== undefined && bpm >= KIND_RULES.heartRate.min && bpm <= KIND_RULES.heartRate.max;
}

export function beginWorkout({ distanceM, calories, steps }: WorkoutData, now: number): Workout {
  const marks = { distanceM, calories, steps };
  return { startedAt: now, seenAt: now, distanceM: 0, calories: 0, steps: 0, marks, beats: { sum: 0, count: 0 } };
}

/** Totals are built from increases. A drop is a reset, and a zero may be only a waking machine's noise. */
export function advanceWorkout(before: Workout, data: WorkoutData, now: number): Workout {
  const workout = { ...before, seenAt: now, marks: { ...before.marks } };
  for (const counter of COUNTERS) {
    const [value, mark] = [data[counter], before.marks[counter]];
    if (!value) continue;
    if (mark !== undefined) workout[counter] += value >= mark ? value - mark : value;
    workout.marks[counter] = value;
  }
  if (data.distanceM === undefined) workout.distanceM += ((data.speedKmh ?? 0) / 3600) * (now - before.seenAt);
  if (isHeartRate(data.heartRate))
    workout.beats = { sum: before.beats.sum + data.heartRate, count: before.beats.count + 1 };
  return workout;
}

export function meanHeartRate({ beats }: Pick<Workout, 'beats'>): number | null {
  return beats.count ? Math.round(beats.sum / beats.count) : null;
}
