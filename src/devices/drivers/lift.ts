import type { DeviceType } from '@/core/devices/models';
import { DeviceTrouble, type Controller, type DriverContext, type Errand } from '../driver';
import { sleep } from '../waiting';

export const LIFT_TYPES: DeviceType[] = ['desk', 'stand', 'mediaWall'];

const BEAT_MS = 200;
const AFTER_STOP_MS = 500;
const STALL_MS = 1000;
const GIVE_UP_MS = 60_000;
const ARRIVED_CM = 0.5;
const REVERSAL_CM = 0.3;

export interface LiftProtocol {
  /** How long the motor may take to get going. */
  startMs: number;
  /** Wakes the lift and stops it. */
  prepare(errand: Errand): Promise<void>;
  sendTarget(cm: number, errand: Errand): Promise<void>;
  halt(): Promise<void>;
  /** Reads the height again, where the last notification can lag. */
  refresh?(): Promise<void>;
}

/** The move that all lifts share. It ends on arrival, reversal, stall or fault, and never resumes. */
export function liftController({ current, report }: DriverContext, lift: LiftProtocol): Controller {
  const height = (): number => current().heightCm ?? NaN;
  let moves = 0;

  async function travel(cm: number, errand: Errand): Promise<void> {
    const began = Date.now();
    const direction = Math.sign(cm - height());
    const remaining = (): number => (cm - height()) * direction;
    let nearest = remaining();
    let progressAt: number | undefined;

    while (remaining() > 0.05) {
      await lift.sendTarget(cm, errand);
      await sleep(BEAT_MS);
      errand.check();
      const { trouble } = current();
      if (trouble) throw new DeviceTrouble(trouble);
      if (remaining() > nearest + REVERSAL_CM) throw new DeviceTrouble('blocked');
      if (remaining() < nearest) [nearest, progressAt] = [remaining(), Date.now()];
      const stalled = progressAt ? Date.now() - progressAt > STALL_MS : Date.now() - began > lift.startMs;
      if (!stalled && Date.now() - began < GIVE_UP_MS) continue;
      await lift.refresh?.();
      if (remaining() <= ARRIVED_CM) return;
      throw new DeviceTrouble(progressAt ? 'blocked' : 'ignored');
    }
  }

  return {
    async run(command, errand) {
      if (command.kind !== 'move') return;
      moves++;
      report({ moving: true });
      await lift.prepare(errand);
      await sleep(AFTER_STOP_MS);
      if (Math.abs(command.cm - height()) > ARRIVED_CM) await travel(command.cm, errand);
      errand.check();
      await lift.halt();
      await lift.refresh?.();
      errand.check();
      report({ moving: false });
    },
    async stop() {
      const stopped = moves;
      await lift.halt();
      if (stopped === moves) report({ moving: false });
    },
  };
}
