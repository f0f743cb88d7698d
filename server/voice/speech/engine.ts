import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Vad } from 'sherpa-onnx-node';
import { MAX_CLIP_SECONDS } from '@/core/voice/protocol';
import { modelFile } from './model-files';
import { recognizerModel } from './recognizer-model';
import type { Clip } from './wav';

const SAMPLE_RATE = 16_000;
const VAD_WINDOW = 512;
const WINDOWS_PER_TURN = 16;
const PADDING = SAMPLE_RATE / 4;

/** Takes one clip at a time. */
export type Engine = (clip: Clip) => Promise<string>;

/** The model returns nothing for many clips that begin or end in silence. */
async function trimSilence(vad: Vad, samples: Float32Array): Promise<Float32Array | undefined> {
  vad.reset();
  for (let at = 0; at < samples.length; at += VAD_WINDOW) {
    vad.acceptWaveform(samples.subarray(at, at + VAD_WINDOW));
    // The detector runs on the event loop, so other requests get a turn.
    if (at % (VAD_WINDOW * WINDOWS_PER_TURN) === 0) await nextTurn();
  }
  vad.flush();
  let [start, end] = [Infinity, 0];
  for (; !vad.isEmpty(); vad.pop()) {
    const speech = vad.front();
    start = Math.min(start, speech.start);
    end = speech.start + speech.samples.length;
  }
  return end ? samples.slice(Math.max(0, start - PADDING), end + PADDING) : undefined;
}

export async function loadEngine(modelFolder: string | undefined): Promise<Engine> {
  const { default: sherpa } = await import('sherpa-onnx-node');
  const modelConfig = { ...(await recognizerModel(modelFolder)), numThreads: 1 };
  const sileroVad = {
    model: await modelFile('silero_vad.onnx'),
    threshold: 0.5,
    minSpeechDuration: 0.1,
    maxSpeechDuration: MAX_CLIP_SECONDS + 1,
    windowSize: VAD_WINDOW,
  };
  const vad = new sherpa.Vad({ sileroVad, sampleRate: SAMPLE_RATE, numThreads: 1 }, MAX_CLIP_SECONDS + 2);
  const recognizer = await sherpa.OfflineRecognizer.createAsync({ modelConfig });

  return async ({ samples, sampleRate }) => {
    if (!samples.length) return '';
    const resampled =
      sampleRate === SAMPLE_RATE ? samples : new sherpa.LinearResampler(sampleRate, SAMPLE_RATE).flush(samples);
    const speech = await trimSilence(vad, resampled);
    if (!speech) return '';
    const stream = recognizer.createStream();
    stream.acceptWaveform({ samples: speech, sampleRate: SAMPLE_RATE });
    return (await recognizer.decodeAsync(stream)).text.trim();
  };
}
