import type { DeviceType } from '@/core/devices/models';
import type { Command, DeviceReport } from '@/core/devices/report';
import { rule, type Allowed, type DeviceSettings, type Refusal, type Wish } from '@/core/devices/rules';
import { Cancelled, Channel } from './channel';
import { DeviceTrouble, type Controller, type Errand, type Sample } from './driver';
import { DRIVERS } from './drivers';
import type { Link } from './transport';

export const OFFER_LIFE_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
/** A scale or a thermometer is awake only briefly. */
const SENSOR_RETRY_MS = 8000;

export interface DeviceStatus {
  state: 'connecting' | 'connected' | 'offline';
  /** Empty unless connected. */
  report: DeviceReport;
  /** The link dropped while a motor ran, so it may be running still. */
  lostInMotion?: boolean;
  /** Set once a driver has recognised the device. */
  found?: { driver: string; types: DeviceType[] };
}

/** Nothing is sent until `confirm`, which works once. It returns why not, if it cannot. */
export type Offer = (Allowed & { confirm(): Refusal | undefined }) | { refusal: Refusal };

export interface ConnectionOptions {
  settings(): DeviceSettings;
  open(onDrop: () => void): Promise<Link>;
  onStatus(status: DeviceStatus): void;
  onSample?(sample: Sample): void;
}

/** One device's link, and the only gate to it: touch and voice both go through `offer`. */
export class Connection {
  status: DeviceStatus = { state: 'offline', report: {} };
  private channel?: Channel;
  private controller?: Controller;
  /** Raised by every command, stop and drop. Offers and errands of an earlier turn are dead. */
  private turn = 0;
  private failures = 0;
  private retry?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(private readonly options: ConnectionOptions) {}

  /** Never throws: a failure leaves the device offline, to be tried again later. */
  async connect(): Promise<void> {
    if (this.closed || this.status.state !== 'offline') return;
    clearTimeout(this.retry);
    this.publish({ state: 'connecting' });
    let channel: Channel | undefined;
    try {
      const link = await this.options.open(() => channel && this.lose(channel));
      this.channel = channel = new Channel(link);
      if (this.closed) throw new Cancelled();
      await this.attach(channel);
    } catch {
      this.lose(channel);
    }
  }

  offer(wish: Wish): Offer {
    const ruling = this.ruleOn(wish);
    if ('refusal' in ruling) return ruling;
    const { turn } = this;
    const expires = Date.now() + OFFER_LIFE_MS;
    const limits = this.limits();
    const confirm = (): Refusal | undefined => {
      const again = this.ruleOn(wish);
      if ('refusal' in again) return again.refusal;
      if (turn !== this.turn || Date.now() > expires || limits !== this.limits()) return 'stale';
      void this.run(ruling.command);
      return undefined;
    };
    return { ...ruling, confirm };
  }

  /** Skips every rule and empties the queue. Resolves with whether the device was told. */
  async stop(): Promise<boolean> {
    this.turn++;
    const { controller, channel } = this;
    if (!controller) return false;
    if (!controller.stop) return true;
    channel?.clear();
    try {
      await controller.stop();
      return true;
    } catch (error) {
      // A second stop took this one's place in the queue.
      if (error instanceof Cancelled) return !!channel?.isOpen;
      if (channel?.isOpen && this.status.report.moving) this.update({ trouble: 'stopUnconfirmed' });
      return false;
    }
  }

  dismissWarning(): void {
    this.publish({ lostInMotion: false, report: { ...this.status.report, trouble: undefined } });
  }

  /** Ends open offers, and any command that has not yet moved anything. */
  withdraw(): void {
    this.turn++;
  }

  /** Stops the device first, unless it may be someone else's. */
  async close({ leaveRunning = false } = {}): Promise<void> {
    this.closed = true;
    clearTimeout(this.retry);
    if (this.status.report.moving && !leaveRunning) await this.stop();
    if (this.channel) this.lose(this.channel);
  }

  private async attach(channel: Channel): Promise<void> {
    const driver = DRIVERS.find((candidate) => candidate.types(channel).length);
    if (!driver) throw new Error('No driver knows this device.');
    const controller = await driver.attach({
      channel,
      settings: this.options.settings,
      current: () => this.status.report,
      report: (changes) => void (channel.isOpen && this.update(changes)),
      measure: (sample) => this.options.onSample?.(sample),
    });
    if (!channel.isOpen) return;
    this.controller = controller;
    this.failures = 0;
    const found = { driver: driver.id, types: driver.types(channel) };
    this.publish({ state: 'connected', lostInMotion: false, found });
  }

  private ruleOn(wish: Wish): ReturnType<typeof rule> {
    return rule(this.options.settings(), this.controller && this.status.report, wish);
  }

  private limits(): string {
    const { minCm, maxCm, correctionCm, keypadUnit } = this.options.settings();
    return [minCm, maxCm, correctionCm, keypadUnit].join();
  }

  private async run(command: Command): Promise<void> {
    const { controller, channel } = this;
    const turn = ++this.turn;
    const errand: Errand = {
      check: () => {
        if (turn !== this.turn) throw new Cancelled();
      },
      write: async (characteristic, bytes) => {
        errand.check();
        await channel?.write(characteristic, bytes);
      },
    };
    this.update({ trouble: undefined });
    try {
      await controller?.run?.(command, errand);
    } catch (error) {
      if (turn !== this.turn) return;
      this.update({ trouble: error instanceof DeviceTrouble ? error.trouble : 'noAnswer' });
      // Motion that is not going as asked is ended, and never tried again.
      if (command.kind !== 'resistance' && this.status.report.moving) await this.stop();
    }
  }

  private lose(channel: Channel | undefined): void {
    if (channel !== this.channel || this.status.state === 'offline') return;
    this.turn++;
    this.channel = this.controller = undefined;
    void channel?.close();
    const lostInMotion = !this.closed && (this.status.lostInMotion || this.status.report.moving);
    this.publish({ state: 'offline', report: {}, lostInMotion });
    if (this.closed) return;
    const longest = this.options.settings().type === 'sensor' ? SENSOR_RETRY_MS : LONGEST_RETRY_MS;
    const delay = Math.min(longest, FIRST_RETRY_MS * 2 ** this.failures++);
    this.retry = setTimeout(() => void this.connect(), delay);
  }

  private update(changes: DeviceReport): void {
    this.publish({ report: { ...this.status.report, ...changes } });
  }

  private publish(changes: Partial<DeviceStatus>): void {
    this.status = { ...this.status, ...changes };
    this.options.onStatus(this.status);
  }
}
