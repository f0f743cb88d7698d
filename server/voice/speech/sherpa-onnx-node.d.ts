/** The parts that we call. The package ships no types. */
declare module 'sherpa-onnx-node' {
  export interface OfflineStream {
    acceptWaveform(wave: { samples: Float32Array; sampleRate: number }): void;
  }
  export interface OfflineRecognizer {
    createStream(): OfflineStream;
    decodeAsync(stream: OfflineStream): Promise<{ text: string }>;
  }
  export interface Vad {
    acceptWaveform(samples: Float32Array): void;
    flush(): void;
    reset(): void;
    isEmpty(): boolean;
    front(): { start: number; samples: Float32Array };
    pop(): void;
  }
  const sherpa: {
    OfflineRecognizer: { createAsync(config: object): Promise<OfflineRecognizer> };
    Vad: new (config: object, bufferSeconds: number) => Vad;
    LinearResampler: new (from: number, to: number) => { flush(samples: Float32Array): Float32Array };
  };
  export default sherpa;
}
