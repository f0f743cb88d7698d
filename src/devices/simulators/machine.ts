import { clamp } from '@/core/devices/rules';
import { Simulator, TICK_MS } from './simulator';

const SECONDS_PER_TICK = TICK_MS / 1000;
const METRES_PER_STEP = 0.65;
const METRES_PER_KCAL = 20;

/** A belt or a flywheel that takes time to change speed. */
export abstract class MachineSimulator extends Simulator {
  speedKmh = 0;
  targetKmh = 0;
  kmhPerSecond = 1.5;
  protected distanceM = 0;
  protected elapsedSec = 0;

  protected get steps(): number {
    return this.distanceM / METRES_PER_STEP;
  }

  protected get calories(): number {
    return this.distanceM / METRES_PER_KCAL;
  }

  protected tick(): void {
    const most = this.kmhPerSecond * SECONDS_PER_TICK;
    this.speedKmh = clamp(this.targetKmh, { min: this.speedKmh - most, max: this.speedKmh + most });
    this.distanceM += (this.speedKmh / 3.6) * SECONDS_PER_TICK;
    if (this.speedKmh) this.elapsedSec += SECONDS_PER_TICK;
  }
}
