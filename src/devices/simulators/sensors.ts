import { littleEndian } from '@/core/devices/bytes';
import { SENSORS } from '@/core/devices/codecs/sensors';
import { Simulator } from './simulator';

const SECOND_TICKS = 10;
/** It repeats its reading of the day, as a real one replays what it has stored. */
const REPLAY_TICKS = 600;

function startOfToday(): number[] {
  const now = new Date();
  return [...littleEndian(now.getFullYear(), 2), now.getMonth() + 1, now.getDate(), 0, 0, 0];
}

export class SensorSimulator extends Simulator {
  protected readonly characteristics: string[];
  /** Whose weighing a shared scale says it is. */
  user?: number;

  constructor(private readonly kind: 'heartRate' | 'temperature' | 'weight') {
    super();
    this.characteristics = kind === 'weight' ? [SENSORS.weight, SENSORS.composition] : [SENSORS[kind]];
  }

  protected tick(): void {
    if (this.kind === 'heartRate' && this.ticks % SECOND_TICKS === 0) {
      this.notify(SENSORS.heartRate, [0x06, Math.round(72 + 4 * Math.sin(this.ticks / 70))]);
    }
    if (this.ticks % REPLAY_TICKS !== SECOND_TICKS) return;
    if (this.kind === 'temperature')
      this.notify(SENSORS.temperature, [0x02, ...littleEndian(366, 3), 0xff, ...startOfToday()]);
    if (this.kind !== 'weight') return;
    const user = this.user === undefined ? [] : [this.user];
    this.notify(SENSORS.weight, [
      user.length ? 0x06 : 0x02,
      ...littleEndian(72.4 * 200, 2),
      ...startOfToday(),
      ...user,
    ]);
    this.notify(SENSORS.composition, [0, 0, ...littleEndian(215, 2)]);
  }
}
