import { bigEndian } from '@/core/devices/bytes';
import { encodePadFrame, FROM_PAD, isPadFrame, STATUS, TO_PAD, WALKINGPAD } from '@/core/devices/codecs/walkingpad';
import { MachineSimulator } from './machine';

const COUNTDOWN_TICKS = 30;
const STARTING_KMH = 1;
const [MANUAL, STANDBY] = [1, 2];

/** It answers only when asked, and counts down for three seconds before the belt starts. */
export class WalkingPadSimulator extends MachineSimulator {
  protected readonly characteristics = [WALKINGPAD.notify, WALKINGPAD.write];
  private mode = STANDBY;
  private countdown = 0;

  protected receive(_characteristic: string, bytes: Uint8Array): void {
    const [, type, key, value = 0] = bytes;
    if (!isPadFrame(bytes, TO_PAD) || type !== STATUS) return;
    if (key === 0) return this.notify(WALKINGPAD.notify, this.status());
    if (this.faults.ignoresCommands || this.faults.refusesControl) return;
    if (key === 2) this.mode = value;
    if (key === 1 && this.speedKmh) this.targetKmh = value / 10;
    if (key !== 4 || this.mode !== MANUAL) return;
    this.countdown = this.targetKmh || this.countdown ? 0 : COUNTDOWN_TICKS;
    this.targetKmh = 0;
  }

  protected tick(): void {
    if (this.countdown && --this.countdown === 0) this.targetKmh = STARTING_KMH;
    super.tick();
  }

  private status(): Uint8Array {
    const state = this.countdown ? 6 + Math.ceil(this.countdown / 10) : Number(this.speedKmh > 0);
    const totals = [this.elapsedSec, this.distanceM / 10, this.steps].flatMap((total) =>
      bigEndian(Math.floor(total), 3),
    );
    return encodePadFrame(FROM_PAD, [STATUS, state, Math.round(this.speedKmh * 10), this.mode, ...totals, 0, 0, 0, 0]);
  }
}
