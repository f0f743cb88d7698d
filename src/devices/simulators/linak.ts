import { littleEndian, toHex, uint } from '@/core/devices/bytes';
import { LINAK } from '@/core/devices/codecs/linak';
import { LiftSimulator } from './lift';

const HOLD_TICKS = 10;
const CLIENT_ID = Array.from({ length: 16 }, (_, index) => index + 1);

/** A DPG1 panel: it moves only for a known client, and only while targets keep coming. */
export class LinakSimulator extends LiftSimulator {
  protected readonly characteristics = [LINAK.control, LINAK.fault, LINAK.settings, LINAK.position, LINAK.target];
  private knowsClient = false;
  private heldAt = 0;

  protected answerRead(): number[] {
    return this.position(0);
  }

  protected receive(characteristic: string, bytes: Uint8Array): void {
    const hex = toHex(bytes);
    if (characteristic === LINAK.settings) this.notify(LINAK.settings, this.setting(hex));
    if (characteristic === LINAK.control && hex === 'ff00') this.halt();
    if (characteristic === LINAK.target && this.knowsClient) {
      this.heldAt = this.ticks;
      this.aim(this.range.min + (uint(bytes, 0, 2) ?? 0) / 100);
    }
  }

  protected tick(): void {
    if (!this.collided && this.ticks - this.heldAt > HOLD_TICKS) this.targetCm = undefined;
    super.tick();
  }

  protected announce(direction: number): void {
    this.notify(LINAK.position, this.position(direction));
  }

  private position(direction: number): number[] {
    return [...littleEndian((this.heightCm - this.range.min) * 100, 2), ...littleEndian(direction * 6200, 2)];
  }

  private setting(hex: string): number[] {
    if (hex === '7f8100') return [1, 3, 1, ...littleEndian(this.range.min * 100, 2)];
    if (hex === '7f8600') return [1, 17, Number(this.knowsClient), ...CLIENT_ID];
    if (hex !== `7f868001${toHex(Uint8Array.from(CLIENT_ID))}` || this.faults.refusesControl) return [0x0b, 0];
    this.knowsClient = true;
    return [1, 0];
  }
}
