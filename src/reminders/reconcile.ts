import { MINUTE_MS } from '@/core/time';
import type { Notice, Notifier } from '../platform/notifier-type';
import { RINGS_FOR_MS } from './firings';
import { MAX_PENDING } from './planner';

interface Options {
  now: number;
  /** Schedules even what is listed as pending: after a force stop, Android lists alarms that it no longer holds. */
  afresh?: boolean;
  /** Kinds whose source could not be read. What they have pending is left alone. */
  unknown?: Notice['subject']['kind'][];
}

function describe({ at, title, body, subject }: Notice): string {
  return JSON.stringify([at, title, body, subject]);
}

/** Makes the pending list match the plan, cancelling first so that it never overflows. False if any was refused. */
export async function reconcile(notifier: Notifier, plan: Notice[], options: Options): Promise<boolean> {
  const { now, afresh, unknown = [] } = options;
  const pending = new Map((await notifier.pending()).map((notice) => [notice.id, notice]));
  const planned = new Set(plan.map(({ id }) => id));
  let room = MAX_PENDING - plan.length;
  for (const { id, at, subject } of pending.values()) {
    // One that has just come due is on its way, and cancelling it would lose it.
    const isArriving = typeof at === 'number' && at <= now && now - at < RINGS_FOR_MS;
    if (planned.has(id) || isArriving || (unknown.includes(subject.kind) && room-- > 0)) continue;
    await notifier.cancel(id);
  }

  let complete = true;
  for (const notice of plan) {
    const { id, at, title, body, subject } = notice;
    const held = pending.get(id);
    if (held && !afresh && describe(held) === describe(notice)) continue;
    await notifier.schedule(id, at, title, body, subject).catch(() => {
      // iOS refuses a moment that passed while the plan was being made. The bar shows that one.
      if (typeof at !== 'number' || at > now + MINUTE_MS) complete = false;
    });
  }
  return complete;
}
