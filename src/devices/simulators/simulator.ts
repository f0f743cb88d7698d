import type { Link } from '../transport';

export const TICK_MS = 100;

/** Stands in for hardware: it takes and sends a protocol's real bytes, in real time. */
export abstract class Simulator {
  readonly faults = { unreachable: false, ignoresCommands: false, refusesControl: false };
  /** Sees every write that arrives. */
  onWrite?: (characteristic: string, bytes: Uint8Array) => void;
  protected ticks = 0;
  private listeners = new Map<string, (bytes: Uint8Array) => void>();
  private onDrop?: () => void;
  private clock?: ReturnType<typeof setInterval>;

  protected abstract readonly characteristics: string[];
  protected receive?(characteristic: string, bytes: Uint8Array): void;
  protected answerRead?(characteristic: string): Iterable<number>;
  protected tick?(): void;

  async connect(onDrop: () => void): Promise<Link> {
    if (this.faults.unreachable) throw new Error('Out of reach.');
    const listeners = (this.listeners = new Map());
    this.onDrop = onDrop;
    this.clock ??= setInterval(() => {
      this.ticks++;
      this.tick?.();
    }, TICK_MS);
    const demand = (characteristic: string): void => {
      if (listeners !== this.listeners) throw new Error('Not connected.');
      if (!this.characteristics.includes(characteristic)) throw new Error('No such characteristic.');
    };
    return {
      has: (characteristic) => this.characteristics.includes(characteristic),
      read: async (characteristic) => {
        demand(characteristic);
        return Uint8Array.from(this.answerRead?.(characteristic) ?? []);
      },
      write: async (characteristic, bytes) => {
        demand(characteristic);
        this.onWrite?.(characteristic, bytes);
        this.receive?.(characteristic, bytes);
      },
      subscribe: async (characteristic, listener) => {
        demand(characteristic);
        listeners.set(characteristic, listener);
      },
      close: async () => {
        if (listeners === this.listeners) this.unlink();
      },
    };
  }

  /** The link breaks, and the machine carries on as the real one would. */
  dropLink(): void {
    const { onDrop } = this;
    this.unlink();
    onDrop?.();
  }

  switchOff(): void {
    clearInterval(this.clock);
    this.clock = undefined;
  }

  protected notify(characteristic: string, bytes: Iterable<number>): void {
    this.listeners.get(characteristic)?.(Uint8Array.from(bytes));
  }

  private unlink(): void {
    this.listeners = new Map();
    this.onDrop = undefined;
  }
}
