import { HOUR_MS, MINUTE_MS } from '@/core/time';
import type { Notice, Notifier } from '../platform/notifier-type';
import { serially } from '../utils/serially';
import { nextFiring, rungBetween, stillUnanswered, type Planned, type Rung } from './firings';
import { stillWanted, upcomingOf } from './gather';
import { planNotices } from './planner';
import { reconcile } from './reconcile';
import type { Reminder, ReminderAction, ReminderSource } from './source';

export const SNOOZE_MS = 10 * MINUTE_MS;

/** Kept on the phone, so that the next launch knows what came due while the app was closed. */
export interface Ledger {
  plannedAt: number;
  expected: Planned[];
  snoozed: Planned[];
  unanswered: Rung[];
}

export interface Overview {
  unanswered: Rung[];
  /** Whether the user has set any reminder. The daily tip is not of their making. */
  anySet: boolean;
  /** False if a source could not be read or the system refused a notification. */
  complete: boolean;
  /** When to plan again, at the latest. */
  nextAt: number;
}

export interface Surroundings {
  notifier: Notifier;
  sources: ReminderSource[];
  refill: Pick<Notice, 'title' | 'body'>;
  now(): number;
  timeZone(): string;
  load(): Promise<Ledger | undefined>;
  save(ledger: Ledger): Promise<void>;
  report(error: unknown): void;
}

/** Keeps the system's pending notifications, and the list of unanswered ones, in step with the records. */
export class Scheduler {
  private readonly inTurn = serially();
  private readonly upcoming = new Map<ReminderSource, Reminder[]>();
  private ledger?: Ledger;
  private plannedIn?: string;
  private nextAt = 0;

  constructor(private readonly around: Surroundings) {}

  /** `changed` sources are read again; the rest only when a reminder has come due or the zone differs. */
  plan(changed: ReminderSource[] = this.around.sources, afresh = false): Promise<Overview> {
    return this.inTurn(async () => {
      const { notifier, sources, refill } = this.around;
      const [now, timeZone] = [this.around.now(), this.around.timeZone()];
      const before = await this.read();
      const isStale = now >= this.nextAt || timeZone !== this.plannedIn;
      const unread = await this.refresh(isStale ? sources : changed, now, timeZone);

      const rung = rungBetween(before.expected, before.plannedAt, now, timeZone);
      const unanswered = await stillWanted(stillUnanswered([...rung, ...before.unanswered], now), sources, timeZone);
      const snoozes = before.snoozed.filter(({ when }) => nextFiring(when, now, timeZone));
      const snoozed = await stillWanted(snoozes, sources, timeZone);
      const expected = [...[...this.upcoming.values()].flat(), ...snoozed];
      await this.write({ plannedAt: now, expected, snoozed, unanswered });

      const unknown = unread.flatMap(({ kinds }) => kinds);
      const notices = planNotices(expected, now, timeZone, refill);
      const accepted = await reconcile(notifier, notices, { now, afresh, unknown });
      this.plannedIn = timeZone;
      this.nextAt = Math.min(now + HOUR_MS, ...expected.map(({ when }) => nextFiring(when, now, timeZone) ?? Infinity));
      const anySet = [...expected, ...unanswered].some(({ kind }) => kind !== 'tip');
      return { unanswered, anySet, complete: accepted && !unread.length, nextAt: this.nextAt };
    });
  }

  /** Takes effect in the system at the next `plan`. A failed action leaves the reminder unanswered. */
  async answer(reminder: Planned, action: ReminderAction): Promise<void> {
    const { id, kind, ref, title, body, when } = reminder;
    if (action !== 'snooze')
      await this.around.sources.find(({ kinds }) => kinds.includes(kind))?.respond(action, ref, kind);
    const now = this.around.now();
    const firstAt = reminder.firstAt ?? ('at' in when ? when.at : now);
    const again = { id, kind, ref, title, body, firstAt, when: { at: now + SNOOZE_MS } };
    await this.dismiss([id], action === 'snooze' ? [again] : []);
  }

  dismiss(ids: string[], snoozes: Planned[] = []): Promise<void> {
    return this.inTurn(async () => {
      const ledger = await this.read();
      const others = <One extends Planned>(list: One[]): One[] => list.filter(({ id }) => !ids.includes(id));
      await this.write({
        ...ledger,
        // Otherwise one answered from the lock screen would be found due at launch.
        expected: [...others(ledger.expected), ...snoozes],
        snoozed: [...others(ledger.snoozed), ...snoozes],
        unanswered: others(ledger.unanswered),
      });
    });
  }

  /** Cancels every notification, after any plan that is under way. */
  clear(): Promise<void> {
    return this.inTurn(() => this.around.notifier.clear());
  }

  /** Returns the sources that failed. */
  private async refresh(changed: ReminderSource[], now: number, timeZone: string): Promise<ReminderSource[]> {
    const failed: ReminderSource[] = [];
    for (const source of this.around.sources) {
      if (this.upcoming.has(source) && !changed.includes(source)) continue;
      try {
        this.upcoming.set(source, await upcomingOf(source, now, timeZone));
      } catch (error) {
        this.around.report(error);
        failed.push(source);
      }
    }
    return failed;
  }

  private async read(): Promise<Ledger> {
    this.ledger ??= (await this.around.load()) ?? { plannedAt: 0, expected: [], snoozed: [], unanswered: [] };
    return this.ledger;
  }

  private async write(ledger: Ledger): Promise<void> {
    this.ledger = ledger;
    // A full disk must not keep reminders from being scheduled.
    await this.around.save(ledger).catch(this.around.report);
  }
}
