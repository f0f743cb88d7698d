import { EventEmitter } from 'node:events';

/** What changed for a user. A hint never carries the data. */
export type Hint = 'records' | 'profile' | 'sessions';

export class Hints {
  private readonly listeners = new EventEmitter().setMaxListeners(0);

  publish(userId: string, hint: Hint): void {
    this.listeners.emit(userId, hint);
  }

  subscribe(userId: string, listener: (hint: Hint) => void): () => void {
    this.listeners.on(userId, listener);
    return () => this.listeners.off(userId, listener);
  }
}
