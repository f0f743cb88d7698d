export const SPEECH_RATE = 16_000;

export interface Recording {
  /** The loudness just now, in decibels below full scale. */
  decibels(): number;
  /** Releases the microphone and gives the clip as WAV. */
  stop(): Promise<ArrayBuffer>;
}

/** Starts recording. Undefined when the user has refused the microphone. */
export type Microphone = () => Promise<Recording | undefined>;
