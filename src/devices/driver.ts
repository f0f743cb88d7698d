import type { DeviceType } from '@/core/devices/models';
import type { Command, DeviceReport, SensorData, Trouble } from '@/core/devices/report';
import type { DeviceSettings } from '@/core/devices/rules';
import type { Channel } from './channel';
import type { Advert, Link } from './transport';

export interface Sample extends SensorData {
  /** From the sensor's own clock. */
  takenAt?: number;
}

export interface DriverContext {
  channel: Channel;
  settings(): DeviceSettings;
  current(): DeviceReport;
  report(changes: DeviceReport): void;
  measure(sample: Sample): void;
}

/** One command's right to act. A stop, a newer command or a dropped link ends it. */
export interface Errand {
  /** Throws `Cancelled` once the errand has ended, as `write` does. */
  check(): void;
  write(characteristic: string, bytes: Uint8Array): Promise<void>;
}

export class DeviceTrouble extends Error {
  constructor(readonly trouble: Trouble) {
    super(trouble);
  }
}

export interface Controller {
  /** Resolves once the device's data confirms the command. Throws `DeviceTrouble`. */
  run?(command: Command, errand: Errand): Promise<void>;
  stop?(): Promise<void>;
}

export interface Driver {
  id: string;
  /** Every service it uses. A browser hides the others. */
  services: string[];
  /** A guess before connecting, to group the scan's list. */
  guess(advert: Advert): DeviceType | undefined;
  /** What the connected device can be. Empty if it is not this driver's. */
  types(link: Link): DeviceType[];
  /** Subscribes and reads. It must never cause motion. */
  attach(context: DriverContext): Promise<Controller>;
}
