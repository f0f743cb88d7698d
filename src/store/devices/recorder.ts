import { deviceModel, deviceSessionModel, type Device } from '@/core/devices/models';
import type { DeviceReport } from '@/core/devices/report';
import { advanceWorkout, beginWorkout, isHeartRate, meanHeartRate, type Workout } from '@/core/devices/workout';
import { checkMeasurement, healthReadingModel, type Measurement } from '@/core/health/reading';
import { isTombstone } from '@/core/models/model';
import { MINUTE_MS } from '@/core/time';
import { roundTo } from '@/core/units';
import { RecordGone, type LocalRecords } from '../../db/records';
import { readRows } from '../../db/rows';
import type { Sample } from '../../devices/driver';
import { serially } from '../../utils/serially';

const SAVE_EVERY_MS = 30_000;
const iso = (time: number): string => new Date(time).toISOString();
const minuteOf = (time: number): number => time - (time % MINUTE_MS);

/** Turns what one device reports into readings, sessions and its last-seen time. */
export class Recorder {
  workout?: Workout;
  private session = { id: '', savedAt: 0 };
  private pulse?: Pick<Workout, 'beats'> & { minute: number };
  private readonly inTurn = serially();

  constructor(
    private readonly records: LocalRecords,
    private readonly deviceId: Device['id'],
    private readonly onError: (error: unknown) => void,
  ) {}

  /** A session lasts while the machine itself reports running, so a slowing belt begins no new one. */
  follow(report: DeviceReport): void {
    const now = this.records.context.now();
    if (!this.workout && report.running && !report.stopping) {
      this.workout = beginWorkout(report, now);
      this.session = { id: this.records.context.newId(), savedAt: now };
    }
    if (!this.workout) return;
    this.workout = advanceWorkout(this.workout, report, now);
    // Saved along the way too, so that a killed app loses little.
    if (!report.running || now - this.session.savedAt > SAVE_EVERY_MS) this.saveSession(this.workout);
    if (!report.running) this.workout = undefined;
  }

  measure({ heartRate, temperatureC, weightKg, bodyFatPct, takenAt }: Sample): void {
    const now = this.records.context.now();
    const at = takenAt ?? minuteOf(now);
    if (temperatureC) this.saveReading({ kind: 'temperature', value: temperatureC, unit: 'C' }, at);
    if (weightKg) this.saveReading({ kind: 'weight', value: weightKg, unit: 'kg' }, at);
    if (bodyFatPct) this.saveReading({ kind: 'bodyFat', value: bodyFatPct, unit: '%' }, at);
    if (!isHeartRate(heartRate)) return;
    if (this.pulse?.minute !== at) this.savePulse();
    const { sum, count } = this.pulse?.minute === at ? this.pulse.beats : { sum: 0, count: 0 };
    this.pulse = { minute: at, beats: { sum: sum + heartRate, count: count + 1 } };
    // The minute's first beat shows at once, and its mean replaces it.
    if (!count) this.savePulse();
  }

  markSeen(): void {
    this.savePulse();
    this.save(async () => {
      const now = this.records.context.now();
      const device = await this.records.get(deviceModel, this.deviceId);
      if (!device || now - Date.parse(device.lastSeen ?? '') < MINUTE_MS) return;
      await this.records.update(deviceModel, this.deviceId, () => ({ lastSeen: iso(now) }));
    });
  }

  /** Resolves when everything so far is stored. */
  settled(): Promise<void> {
    return this.inTurn(async () => undefined);
  }

  private savePulse(): void {
    const value = this.pulse && meanHeartRate(this.pulse);
    if (this.pulse && value) this.saveReading({ kind: 'heartRate', value, unit: 'bpm' }, this.pulse.minute);
  }

  /** The id comes from the time, so a replayed reading is stored once, and a deleted one stays deleted. */
  private saveReading(measurement: Measurement, at: number): void {
    if (checkMeasurement(measurement)) return;
    const { deviceId, records } = this;
    const key = { model: healthReadingModel, id: `${deviceId.slice(0, 64)}:${measurement.kind}:${at}` };
    this.save(() =>
      records.apply(async (tx) => {
        const [row] = (await readRows(tx, [key])).values();
        const now = records.context.now();
        if (row && (isTombstone(row.version) || at > now)) return [];
        const value = roundTo(measurement.value, 2);
        return [
          { ...key, draft: { ...measurement, value, takenAt: iso(Math.min(at, now)), source: 'device', deviceId } },
        ];
      }),
    );
  }

  private saveSession(workout: Workout): void {
    const { id } = this.session;
    this.session.savedAt = workout.seenAt;
    const session = {
      deviceId: this.deviceId,
      startedAt: iso(workout.startedAt),
      endedAt: iso(Math.max(workout.startedAt, workout.seenAt)),
      distanceM: Math.round(workout.distanceM),
      calories: workout.calories,
      avgHeartRate: meanHeartRate(workout),
    };
    this.save(() => this.records.save(deviceSessionModel, session, id));
  }

  private save(job: () => Promise<unknown>): void {
    this.inTurn(job).catch((error: unknown) => error instanceof RecordGone || this.onError(error));
  }
}
