import { encodeResistance, RESISTANCE_FORMS, START, type ResistanceForm } from '@/core/devices/codecs/ftms';
import type { WorkoutData } from '@/core/devices/report';
import { DeviceTrouble, type Controller, type DriverContext, type Errand } from '../driver';
import { until } from '../waiting';
import type { ControlPoint } from './ftms-control';

const FOLLOW_MS = 4000;
const IDLE_MS = 30_000;

/** A bike or an elliptical. The user is the motor, so a workout runs while the machine reports effort. */
export class Trainer implements Controller {
  private form?: ResistanceForm;
  private effortAt = 0;

  constructor(
    private readonly context: DriverContext,
    private readonly control?: ControlPoint,
  ) {}

  observe(data: WorkoutData): void {
    const before = this.context.current();
    const { speedKmh, cadenceRpm, powerW, distanceM = 0 } = { ...before, ...data };
    const inEffort = !!(speedKmh || cadenceRpm || powerW) || distanceM > (before.distanceM ?? Infinity);
    if (inEffort) this.effortAt = Date.now();
    // Pedalling on after Stop begins nothing until the pedals have been still.
    const stopping = before.stopping && inEffort;
    const running = !before.stopping && (inEffort || (!!before.running && Date.now() - this.effortAt < IDLE_MS));
    this.context.report({ ...data, running, stopping });
  }

  run: Controller['run'] = async (command, errand) => {
    if (command.kind === 'resistance') return this.setResistance(command.level, errand);
    if (command.kind !== 'start') return;
    this.context.report({ stopping: false });
    await this.control?.demand(START, errand);
  };

  async stop(): Promise<void> {
    const { running, stopping } = this.context.current();
    this.context.report({ running: false, stopping: running || stopping });
    await this.control?.stop();
  }

  private async setResistance(level: number, errand: Errand): Promise<void> {
    if (this.form && (await this.follows(level, this.form, errand))) return;
    const lowest = this.context.current().resistanceRange?.min ?? 1;
    for (const form of this.form ? [] : RESISTANCE_FORMS) {
      // Lowest first: a machine that counts whole levels would read ten times too much.
      if (!(await this.follows(lowest, form, errand)) || !(await this.follows(level, form, errand))) continue;
      if (level !== lowest) this.form = form;
      return;
    }
    throw new DeviceTrouble('ignored');
  }

  private async follows(level: number, form: ResistanceForm, errand: Errand): Promise<boolean> {
    const command = encodeResistance(level, form);
    if (!command || !(await this.control?.offer(command, errand))) return false;
    return until(() => Math.abs((this.context.current().resistance ?? level) - level) < 0.6, FOLLOW_MS);
  }
}
