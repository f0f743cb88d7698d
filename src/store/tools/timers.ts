import { DAY_MS } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import { newId } from '../../utils/id';
import { records } from '../account/current';
import { announceChange } from '../changes';
import { liveQuery } from '../live';

export const TIMERS = 'timers';

/** A timer rings only on the phone that set it, so it does not sync. */
export interface Timer {
  id: string;
  label: string;
  seconds: number;
  endsAt: number;
}

export async function listTimers(): Promise<Timer[]> {
  return (await readValue<Timer[]>(records().db, TIMERS)) ?? [];
}

async function changeTimers(change: (timers: Timer[]) => Timer[]): Promise<void> {
  await records().db.transaction(async (tx) => {
    const timers = change((await readValue<Timer[]>(tx, TIMERS)) ?? []);
    // One that has ended stays for a day, so that a missed one can be reported.
    const kept = timers.filter(({ endsAt }) => endsAt > Date.now() - DAY_MS);
    await writeValue(
      tx,
      TIMERS,
      kept.sort((a, b) => a.endsAt - b.endsAt),
    );
  });
  announceChange(TIMERS);
}

export const useTimers = liveQuery([TIMERS], listTimers);

export function keepTimer(timer: Timer): Promise<void> {
  return changeTimers((timers) => [...timers.filter(({ id }) => id !== timer.id), timer]);
}

export async function startTimer(seconds: number, label = ''): Promise<Timer> {
  const timer = { id: newId(), label, seconds, endsAt: Date.now() + seconds * 1000 };
  await keepTimer(timer);
  return timer;
}

export function removeTimer(id: string): Promise<void> {
  return changeTimers((timers) => timers.filter((timer) => timer.id !== id));
}
