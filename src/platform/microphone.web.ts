import { RecordingPresets, useAudioRecorder } from 'expo-audio';
import { MAX_CLIP_SECONDS } from '@/core/voice/protocol';
import { encodeWav } from '../utils/wav';
import { SPEECH_RATE, type Microphone } from './microphone-type';

const OPTIONS = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, isMeteringEnabled: true };

async function decode(uri: string): Promise<Float32Array[]> {
  const compressed = await (await fetch(uri)).arrayBuffer();
  URL.revokeObjectURL(uri);
  // A clip stopped at once holds no audio frame, which decodes as an error.
  const audio = await new OfflineAudioContext(1, 1, SPEECH_RATE).decodeAudioData(compressed).catch(() => undefined);
  return audio ? [audio.getChannelData(0)] : [];
}

export function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(OPTIONS);
  return async () => {
    // This is also where the browser asks for permission.
    const allowed = await recorder.prepareToRecordAsync().then(
      () => true,
      () => false,
    );
    if (!allowed) return undefined;
    recorder.record();
    return {
      decibels: () => recorder.getStatus().metering ?? -Infinity,
      async stop() {
        await recorder.stop();
        return encodeWav(recorder.uri ? await decode(recorder.uri) : [], SPEECH_RATE, MAX_CLIP_SECONDS);
      },
    };
  };
}
