import { bigEndian, sigUuid, uintBE } from '@/core/devices/bytes';
import { cutFrames, encodeFrame, FROM_DESK, JIECANG_OPS, TO_DESK } from '@/core/devices/codecs/jiecang';
import { LiftSimulator } from './lift';

const [WRITE, NOTIFY] = [sigUuid('fe61'), sigUuid('fe62')];

/** One go-to runs to its end, with or without a link. Frames are sent in two pieces, as real ones can be. */
export class JiecangSimulator extends LiftSimulator {
  protected readonly characteristics = [WRITE, NOTIFY];

  constructor(range = { min: 60, max: 127 }, heightCm = 90) {
    super();
    this.range = range;
    this.heightCm = heightCm;
  }

  protected receive(_characteristic: string, bytes: Uint8Array): void {
    for (const { op, data } of cutFrames(bytes, TO_DESK).frames) {
      if (op === JIECANG_OPS.stop) this.halt();
      if (op === JIECANG_OPS.range)
        this.send(
          0x07,
          [this.range.max, this.range.min].flatMap((cm) => bigEndian(cm * 10, 2)),
        );
      if (op === JIECANG_OPS.status) {
        this.send(0x0e, [0]);
        this.announce();
      }
      if (op !== JIECANG_OPS.goTo) continue;
      if (this.faults.refusesControl) return this.send(0x02, [0x10]);
      this.send(op, [...data]);
      this.aim((uintBE(data, 0, 2) ?? 0) / 10);
    }
  }

  protected announce(): void {
    this.send(0x01, [...bigEndian(this.heightCm * 10, 2), 0x07]);
  }

  private send(op: number, data: number[]): void {
    const frame = encodeFrame(FROM_DESK, op, data);
    this.notify(NOTIFY, frame.subarray(0, 5));
    this.notify(NOTIFY, frame.subarray(5));
  }
}
