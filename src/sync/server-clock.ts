import type { Sql } from '../db/database';
import { readValue, writeValue } from '../db/local-values';

// Less than this is the reply's time in transit, not a wrong clock.
const TOLERANCE_MS = 2000;

/** The phone's clock corrected by the server's, so that a wrong one cannot win or lose edits. */
export class ServerClock {
  private offset = 0;

  constructor(
    private readonly sql: Sql,
    private readonly phoneNow: () => number = () => Date.now(),
  ) {}

  readonly now = (): number => this.phoneNow() + this.offset;

  async load(): Promise<void> {
    this.offset = (await readValue<number>(this.sql, 'clockOffset')) ?? 0;
  }

  async correct(serverTime: string): Promise<void> {
    const offset = Date.parse(serverTime) - this.phoneNow();
    if (Math.abs(offset - this.offset) < TOLERANCE_MS) return;
    this.offset = offset;
    await writeValue(this.sql, 'clockOffset', offset);
  }
}
