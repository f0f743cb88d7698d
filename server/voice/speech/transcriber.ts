import { setTimeout as sleep } from 'node:timers/promises';
import PQueue from 'p-queue';
import { MINUTE_MS } from '@/core/time';
import { Refusal } from '../../http/errors';
import { loadEngine, type Engine } from './engine';
import type { Clip } from './wav';

export const MAX_WAITING_CLIPS = 16;
const LOAD_PATIENCE_MS = 20_000;

export class Transcriber {
  private readonly queue = new PQueue({ concurrency: 1 });
  private engine?: Promise<Engine>;

  constructor(private readonly modelFolder: string | undefined) {}

  /** Fetches and loads the model. After a failure, a later clip tries again. */
  prepare(): Promise<Engine> {
    this.engine ??= loadEngine(this.modelFolder).catch((error: Error) => {
      setTimeout(() => (this.engine = undefined), MINUTE_MS).unref();
      throw new Refusal(503, 'speech_unavailable', `Speech recognition is not available: ${error.message}.`);
    });
    return this.engine;
  }

  async transcribe(clip: Clip): Promise<string> {
    const engine = await Promise.race([this.prepare(), sleep(LOAD_PATIENCE_MS, undefined, { ref: false })]);
    if (!engine) throw new Refusal(503, 'speech_unavailable', 'The speech model is still downloading.');
    if (this.queue.size >= MAX_WAITING_CLIPS) {
      throw new Refusal(503, 'speech_busy', 'Many people are speaking just now. Try again in a moment.');
    }
    return this.queue.add(() => engine(clip));
  }
}
