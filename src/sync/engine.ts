import type { Change, PullReply, PushReply } from '@/core/sync/protocol';
import { serially } from '../utils/serially';
import type { Replica } from './replica';
import type { ServerClock } from './server-clock';

export interface SyncServer {
  pull(cursor: string | undefined): Promise<PullReply>;
  push(changes: Change[]): Promise<PushReply>;
}

/** One exchange at a time, so that an older page never lands on a newer answer. */
export class SyncEngine {
  private readonly inTurn = serially();

  constructor(
    private readonly replica: Replica,
    private readonly server: SyncServer,
    private readonly clock: ServerClock,
  ) {}

  /** The first pull goes before any push, to learn the time and whether the server was restored. */
  async sync(onProgress?: (fraction: number) => void): Promise<void> {
    for (let more = true; more;) {
      const page = await this.inTurn(() => this.pullPage());
      more = page.more;
      onProgress?.(page.progress);
      await this.push();
    }
  }

  async push(): Promise<void> {
    while (await this.inTurn(() => this.pushBatch()));
  }

  private async pullPage(): Promise<PullReply> {
    const cursor = await this.replica.cursor();
    const page = await this.server.pull(cursor);
    await this.clock.correct(page.serverTime);
    if (page.cursor !== cursor) await this.replica.savePage(page);
    return page;
  }

  private async pushBatch(): Promise<boolean> {
    const changes = await this.replica.nextToPush();
    if (!changes.length) return false;
    const { results, serverTime } = await this.server.push(changes);
    await this.clock.correct(serverTime);
    await this.replica.saveResults(changes, results);
    return true;
  }
}
