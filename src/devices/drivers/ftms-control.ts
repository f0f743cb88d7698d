import { decodeReply, FTMS, FTMS_RESULTS, REQUEST_CONTROL, STOP } from '@/core/devices/codecs/ftms';
import type { Channel } from '../channel';
import { DeviceTrouble, type Errand } from '../driver';
import { until } from '../waiting';

const REPLY_MS = 2000;

/** A fitness machine's Control Point: control is requested first, and each command awaits its reply. */
export class ControlPoint {
  inControl = false;
  private readonly results = new Map<number | undefined, number>();
  private awaited = 0;

  constructor(private readonly channel: Channel) {}

  listen(): Promise<void> {
    return this.channel.subscribe(FTMS.control, (bytes) => {
      const reply = decodeReply(bytes);
      if (reply) this.results.set(reply.op, reply.result);
      if (reply?.result === FTMS_RESULTS.notPermitted) this.inControl = false;
    });
  }

  async claim(errand: Errand): Promise<void> {
    await until(() => !this.awaited, REPLY_MS);
    this.inControl ||= (await this.exchange(REQUEST_CONTROL, errand)) === FTMS_RESULTS.success;
    if (!this.inControl) throw new DeviceTrouble('refused');
  }

  /** Resolves with whether the machine accepted it, which does not prove that it obeyed. */
  async offer(command: Uint8Array, errand: Errand): Promise<boolean> {
    await this.claim(errand);
    return (await this.exchange(command, errand)) === FTMS_RESULTS.success;
  }

  async demand(command: Uint8Array, errand: Errand): Promise<void> {
    if (!(await this.offer(command, errand))) throw new DeviceTrouble('refused');
  }

  /** It waits for no earlier reply, and asks for control only if the machine insists. */
  async stop(): Promise<void> {
    if ((await this.exchange(STOP, this.channel)) !== FTMS_RESULTS.notPermitted) return;
    this.inControl = (await this.exchange(REQUEST_CONTROL, this.channel)) === FTMS_RESULTS.success;
    if ((await this.exchange(STOP, this.channel)) === FTMS_RESULTS.notPermitted) throw new DeviceTrouble('refused');
  }

  private async exchange(command: Uint8Array, writer: Pick<Errand, 'write'>): Promise<number | undefined> {
    const [op] = command;
    this.results.delete(op);
    this.awaited++;
    try {
      await writer.write(FTMS.control, command);
      await until(() => this.results.has(op), REPLY_MS);
      return this.results.get(op);
    } finally {
      this.awaited--;
    }
  }
}
