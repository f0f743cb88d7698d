import { fromHex, littleEndian, uint } from '@/core/devices/bytes';
import { FTMS, FTMS_OPS, FTMS_RESULTS, type ResistanceForm } from '@/core/devices/codecs/ftms';
import type { Machine } from '@/core/devices/codecs/ftms-data';
import { MachineSimulator } from './machine';

const RECORD_TICKS = 5;
const STARTING_KMH = { treadmill: 1, bike: 18, elliptical: 7 };

/** As on the worst real pads, Start is a toggle and a speed restarts a belt that is slowing down. */
export class FtmsSimulator extends MachineSimulator {
  protected readonly characteristics: string[];
  resistance = 3;
  resistanceForm: ResistanceForm = 'wideTenths';
  /** 1.609 makes it read every target as miles an hour. */
  speedFactor = 1;
  private granted = false;

  constructor(private readonly machine: Machine) {
    super();
    this.characteristics = [
      FTMS.feature,
      FTMS.speedRange,
      FTMS.resistanceRange,
      FTMS.control,
      FTMS.status,
      FTMS[machine],
    ];
    if (machine !== 'treadmill') this.kmhPerSecond = 10;
  }

  dropLink(): void {
    this.granted = false;
    super.dropLink();
  }

  protected answerRead(characteristic: string): Uint8Array {
    if (characteristic === FTMS.speedRange) return fromHex('6400 b004 0a00');
    if (characteristic === FTMS.resistanceRange) return fromHex('0a00 a000 0a00');
    return fromHex(this.machine === 'treadmill' ? '04160000 01000000' : '86560000 04000000');
  }

  protected receive(_characteristic: string, bytes: Uint8Array): void {
    this.notify(FTMS.control, [0x80, bytes[0] ?? 0, this.obey(bytes)]);
  }

  protected tick(): void {
    super.tick();
    if (this.ticks % RECORD_TICKS === 0) this.notify(FTMS[this.machine], this.record());
  }

  private obey(bytes: Uint8Array): number {
    const [op] = bytes;
    if (op === FTMS_OPS.requestControl) this.granted = !this.faults.refusesControl;
    if (!this.granted) return FTMS_RESULTS.notPermitted;
    if (this.faults.ignoresCommands) return FTMS_RESULTS.success;
    if (op === FTMS_OPS.setSpeed) this.targetKmh = ((uint(bytes, 1, 2) ?? 0) / 100) * this.speedFactor;
    if (op === FTMS_OPS.start || op === FTMS_OPS.stop) {
      const starts = op === FTMS_OPS.start && !(this.machine === 'treadmill' && this.targetKmh);
      this.targetKmh = starts ? STARTING_KMH[this.machine] : 0;
      this.notify(FTMS.status, starts ? [4] : [2, 1]);
    }
    if (op === FTMS_OPS.setResistance) {
      const size = this.resistanceForm === 'wideTenths' ? 2 : 1;
      if (bytes.length !== size + 1) return FTMS_RESULTS.badParameter;
      this.resistance = (uint(bytes, 1, size) ?? 0) / (this.resistanceForm === 'whole' ? 1 : 10);
    }
    return FTMS_RESULTS.success;
  }

  private record(): number[] {
    const speed = littleEndian(this.speedKmh * 100, 2);
    const distance = littleEndian(this.distanceM, 3);
    const power = littleEndian(this.speedKmh * (2 + this.resistance), 2);
    const heartRate = this.speedKmh ? Math.round(92 + this.speedKmh + this.resistance) : 0;
    const end = [...littleEndian(this.calories, 2), 0xff, 0xff, 0xff, heartRate, ...littleEndian(this.elapsedSec, 2)];
    if (this.machine === 'treadmill')
      return [0x84, 0x25, ...speed, ...distance, ...end, ...littleEndian(this.steps, 3)];
    if (this.machine === 'elliptical') {
      return [0x84, 0x2d, 0, ...speed, ...distance, ...littleEndian(this.resistance * 10, 2), ...power, ...end];
    }
    const cadence = littleEndian(this.speedKmh * 8, 2);
    return [0x74, 0x0b, ...speed, ...cadence, ...distance, ...littleEndian(this.resistance, 2), ...power, ...end];
  }
}
