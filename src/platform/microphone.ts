import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioStream } from 'expo-audio';
import { MAX_CLIP_SECONDS } from '@/core/voice/protocol';
import { encodeWav } from '../utils/wav';
import { SPEECH_RATE, type Microphone } from './microphone-type';

function decibelsOf(samples: Float32Array | undefined): number {
  if (!samples?.length) return -Infinity;
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function useMicrophone(): Microphone {
  const { stream } = useAudioStream({ sampleRate: SPEECH_RATE, channels: 1, encoding: 'float32' });
  return async () => {
    if (!(await requestRecordingPermissionsAsync()).granted) return undefined;
    await stream.start();
    const chunks: Float32Array[] = [];
    // The hardware may not give the rate that was asked for.
    let rate = SPEECH_RATE;
    const buffers = stream.addListener('audioStreamBuffer', ({ data, sampleRate, channels }) => {
      rate = sampleRate;
      const samples = new Float32Array(data);
      chunks.push(channels === 1 ? samples.slice() : samples.filter((_, index) => index % channels === 0));
    });
    return {
      decibels: () => decibelsOf(chunks.at(-1)),
      async stop() {
        stream.stop();
        buffers.remove();
        // iOS stays in its record-only mode otherwise, and the reply would be silent.
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        return encodeWav(chunks, rate, MAX_CLIP_SECONDS);
      },
    };
  };
}
