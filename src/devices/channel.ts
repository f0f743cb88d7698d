import type { Link } from './transport';
import { withTimeout } from './waiting';

const WRITE_LIMIT_MS = 3000;
/** The first read or subscription can wait on the system's pairing prompt. */
const SETUP_LIMIT_MS = 30_000;

export class Cancelled extends Error {}

interface Job {
  run(): Promise<unknown>;
  cancel(): void;
}

/** A link with one operation in flight at a time, each with a time limit. */
export class Channel implements Link {
  isOpen = true;
  private waiting: Job[] = [];
  private busy = false;

  constructor(private readonly link: Link) {}

  has(characteristic: string): boolean {
    return this.link.has(characteristic);
  }

  read(characteristic: string): Promise<Uint8Array> {
    return this.enqueue(() => this.link.read(characteristic), SETUP_LIMIT_MS);
  }

  write(characteristic: string, bytes: Uint8Array): Promise<void> {
    return this.enqueue(() => this.link.write(characteristic, bytes), WRITE_LIMIT_MS);
  }

  subscribe(characteristic: string, listener: (bytes: Uint8Array) => void): Promise<void> {
    const whileOpen = (bytes: Uint8Array): void => void (this.isOpen && listener(bytes));
    return this.enqueue(() => this.link.subscribe(characteristic, whileOpen), SETUP_LIMIT_MS);
  }

  /** Drops whatever has not been sent, so that the next write goes first. */
  clear(): void {
    for (const job of this.waiting.splice(0)) job.cancel();
  }

  async close(): Promise<void> {
    this.isOpen = false;
    this.clear();
    await this.link.close().catch(() => undefined);
  }

  private enqueue<Result>(operation: () => Promise<Result>, limitMs: number): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (!this.isOpen) return reject(new Cancelled());
      this.waiting.push({
        run: () => withTimeout((async () => operation())(), limitMs).then(resolve, reject),
        cancel: () => reject(new Cancelled()),
      });
      void this.drain();
    });
  }

  private async drain(): Promise<void> {
    if (this.busy) return;
    this.busy = true;
    for (let job = this.waiting.shift(); job; job = this.waiting.shift()) await job.run();
    this.busy = false;
  }
}
