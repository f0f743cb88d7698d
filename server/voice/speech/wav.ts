import { InvalidInput } from '@/core/errors';
import { MAX_CLIP_SECONDS } from '@/core/voice/protocol';

const PCM = 1;
const EXTENSIBLE = 0xfffe;
const MAX_CHUNKS = 64;
// A recorder that is stopped at 30 s delivers its last buffer just after.
const OVERRUN_SECONDS = 0.25;

export interface Clip {
  samples: Float32Array;
  sampleRate: number;
}

function refuse(message: string): never {
  throw new InvalidInput({ audio: message });
}

function findChunk(wav: Buffer, name: string): Buffer {
  for (let at = 12, seen = 0; at + 8 <= wav.length && seen < MAX_CHUNKS; seen++) {
    const size = wav.readUInt32LE(at + 4);
    // A streaming recorder writes a size that runs past the end, which `subarray` trims.
    if (wav.toString('latin1', at, at + 4) === name) return wav.subarray(at + 8, at + 8 + size);
    at += 8 + size + (size % 2);
  }
  return refuse('This WAV file is incomplete.');
}

/** Mixes 16-bit PCM down to one channel, or throws `InvalidInput`. */
export function readWav(wav: Buffer): Clip {
  if (wav.toString('latin1', 0, 4) + wav.toString('latin1', 8, 12) !== 'RIFFWAVE') refuse('This is not a WAV file.');
  const format = findChunk(wav, 'fmt ');
  if (format.length < 16) refuse('This WAV file is incomplete.');
  const tag = format.readUInt16LE(0);
  const encoding = tag === EXTENSIBLE && format.length >= 26 ? format.readUInt16LE(24) : tag;
  const channels = format.readUInt16LE(2);
  const sampleRate = format.readUInt32LE(4);
  if (encoding !== PCM || format.readUInt16LE(14) !== 16) refuse('The audio must be 16-bit PCM.');
  if (channels !== 1 && channels !== 2) refuse('The audio must be mono or stereo.');
  if (sampleRate < 8000 || sampleRate > 48_000) refuse('The sample rate must be from 8 to 48 kHz.');

  const data = findChunk(wav, 'data');
  const frames = Math.floor(data.length / 2 / channels);
  if (frames / sampleRate > MAX_CLIP_SECONDS + OVERRUN_SECONDS) refuse(`A clip lasts ${MAX_CLIP_SECONDS} s at most.`);
  const samples = new Float32Array(frames);
  const lastChannel = 2 * (channels - 1);
  for (let frame = 0, at = 0; frame < frames; frame++, at += 2 * channels) {
    samples[frame] = (data.readInt16LE(at) + data.readInt16LE(at + lastChannel)) / 65_536;
  }
  return { samples, sampleRate };
}
