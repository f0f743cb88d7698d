import { clamp } from '@/core/devices/rules';
import { Simulator, TICK_MS } from './simulator';

const CM_PER_TICK = (3.8 * TICK_MS) / 1000;
const BACK_OFF_CM = 3;

/** A motor column that travels at a real desk's speed and backs off from an obstacle. */
export abstract class LiftSimulator extends Simulator {
  heightCm = 90;
  obstacleCm?: number;
  protected range = { min: 62, max: 127 };
  protected targetCm?: number;
  /** After a collision it takes no target until it is stopped. */
  protected collided = false;

  protected abstract announce(direction: number): void;

  protected aim(cm: number): void {
    if (!this.collided && !this.faults.ignoresCommands) this.targetCm = clamp(cm, this.range);
  }

  protected halt(): void {
    this.targetCm = undefined;
    this.collided = false;
  }

  protected tick(): void {
    if (this.targetCm === undefined) return;
    const step = clamp(this.targetCm - this.heightCm, { min: -CM_PER_TICK, max: CM_PER_TICK });
    const gap = (this.obstacleCm ?? Infinity) - this.heightCm;
    if (!this.collided && gap * step > 0 && Math.abs(gap) <= Math.abs(step)) {
      this.collided = true;
      this.targetCm = clamp(this.heightCm - Math.sign(step) * BACK_OFF_CM, this.range);
      return;
    }
    this.heightCm += step;
    if (Math.abs(this.targetCm - this.heightCm) < 0.001) this.targetCm = undefined;
    this.announce(this.targetCm === undefined ? 0 : Math.sign(step));
  }
}
