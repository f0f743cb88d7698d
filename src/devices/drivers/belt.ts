import type { WorkoutData } from '@/core/devices/report';
import { MAX_SPEED_KMH, SPEED_STEP_KMH } from '@/core/devices/rules';
import { roundTo } from '@/core/units';
import { DeviceTrouble, type Controller, type DriverContext, type Errand } from '../driver';
import { sleep, until } from '../waiting';

const FRESH_MS = 2500;
const SPIN_UP_MS = 10_000;
const STEADY_MS = 1500;
const REACH_MS = 20_000;
const STOP_CHECK_MS = 3000;
const CLOSE_KMH = 0.2;
const OVERSHOOT_KMH = 0.4;

export interface BeltProtocol {
  /** Whatever must come before a start. It moves nothing. */
  prepare(errand: Errand): Promise<void>;
  /** A toggle on some belts. */
  start(errand: Errand): Promise<void>;
  setSpeed(kmh: number, errand: Errand): Promise<void>;
  halt(): Promise<void>;
}

/** The starting, speeding up and stopping that all treadmills share. */
export class Belt implements Controller {
  private heardAt = -Infinity;
  /** A belt that was told to start may still do so until then, whatever speed it shows. */
  private mayStartUntil = 0;
  private watchingStop = false;

  constructor(
    private readonly context: DriverContext,
    private readonly protocol: BeltProtocol,
  ) {}

  private get speed(): number {
    return this.context.current().speedKmh ?? 0;
  }

  private get isUnderWay(): boolean {
    const { running, stopping } = this.context.current();
    return !!running && !stopping;
  }

  observe(data: WorkoutData, countingDown = false): void {
    const { current, report } = this.context;
    if (data.speedKmh === undefined) return report(data);
    this.heardAt = Date.now();
    const running = data.speedKmh > 0;
    if (running) this.mayStartUntil = 0;
    const moving = running || countingDown || Date.now() < this.mayStartUntil;
    const { stopping, trouble } = current();
    const settled = !moving && trouble === 'stopUnconfirmed';
    report({ ...data, running, moving, stopping: stopping && moving, trouble: settled ? undefined : trouble });
  }

  run: Controller['run'] = async (command, errand) => {
    if (command.kind === 'start') await this.start(errand);
    if (command.kind === 'speed') await this.reach(command.kmh, errand);
  };

  async stop(): Promise<void> {
    const { current, report } = this.context;
    this.mayStartUntil = Math.min(this.mayStartUntil, Date.now() + STOP_CHECK_MS * 2);
    report({ stopping: current().moving });
    void this.watchStop();
    await this.protocol.halt();
  }

  private async start(errand: Errand): Promise<void> {
    const { current, report } = this.context;
    await this.protocol.prepare(errand);
    if (!(await until(() => Date.now() - this.heardAt < FRESH_MS, FRESH_MS))) throw new DeviceTrouble('noAnswer');
    errand.check();
    if (current().moving) return;
    this.mayStartUntil = Date.now() + SPIN_UP_MS;
    report({ moving: true });
    await this.protocol.start(errand);
    if (!(await until(() => this.speed > 0, SPIN_UP_MS))) throw new DeviceTrouble('ignored');
    // A speed sent during spin-up can drop the link, but a belt that resumes its last speed cannot wait.
    const lowest = Math.max(current().speedRange?.min ?? 0, SPEED_STEP_KMH);
    await until(() => this.speed > lowest + CLOSE_KMH, STEADY_MS);
    await this.reach(lowest, errand);
  }

  /** The nearest speed that the belt has, never above the cap. */
  private attainable(kmh: number): number {
    const { min = 0, max = MAX_SPEED_KMH, step = 0.1 } = this.context.current().speedRange ?? {};
    const nearest = roundTo(min + Math.round((kmh - min) / step) * step, 2);
    return nearest > Math.min(max, MAX_SPEED_KMH) ? roundTo(nearest - step, 2) : nearest;
  }

  private async reach(kmh: number, errand: Errand): Promise<void> {
    const target = this.attainable(kmh);
    if (!this.isUnderWay) return;
    const ceiling = Math.max(target, this.speed) + OVERSHOOT_KMH;
    const deadline = Date.now() + REACH_MS;
    await this.protocol.setSpeed(target, errand);
    // It has to stay there for a while: a belt that counts in miles passes through the target.
    for (let awayAt = Date.now(); Date.now() - awayAt < FRESH_MS;) {
      await sleep(100);
      errand.check();
      if (!this.isUnderWay) return;
      if (this.speed > ceiling) throw new DeviceTrouble('overshoot');
      if (Math.abs(this.speed - target) <= CLOSE_KMH) continue;
      awayAt = Date.now();
      if (awayAt > deadline) throw new DeviceTrouble(this.speed > target ? 'overshoot' : 'ignored');
    }
  }

  /** A stop is never a toggle, so it is repeated until the speed falls. */
  private async watchStop(): Promise<void> {
    const { channel, current, report } = this.context;
    if (this.watchingStop) return;
    this.watchingStop = true;
    while (channel.isOpen && current().stopping) {
      const before = this.speed;
      await sleep(STOP_CHECK_MS);
      if (!channel.isOpen || !current().stopping || this.speed < before) continue;
      if (before > 0) report({ trouble: 'stopUnconfirmed' });
      await this.protocol.halt().catch(() => undefined);
    }
    this.watchingStop = false;
  }
}
