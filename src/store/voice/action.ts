import type { Ionicons } from '@expo/vector-icons';
import type { ActingIntent, ProposedRecords } from '@/core/voice/intents';

export interface Outcome {
  /** Shown and spoken. */
  said: string;
  undo?(): Promise<unknown>;
}

/** Something that happens only when the user taps it. */
export interface ConfirmChip {
  icon: keyof typeof Ionicons.glyphMap;
  /** A short question, such as "Desk to 110 cm?". */
  label: string;
  /** The rest of the parsed record, a line for each part. */
  details?: string[];
  /** How this differs from what was asked, such as a clamped height. */
  note?: string;
  /** Set for motion, so that a forgotten chip moves nothing. */
  lifeMs?: number;
  /** Throws a `Problem` to say why it could not be done. */
  confirm(): Promise<Outcome>;
  /** Opens the record in its form. */
  edit?(): void;
}

/** Several chips are alternatives: confirming one withdraws the others. */
export interface Resolution {
  chips: ConfirmChip[];
  /** Replaces the server's reply where the app knows better: an offline device, or a stop already made. */
  say?: string;
}

/** Turns the server's proposal into chips. Only a stop or a playback request may act at once. */
export type VoiceActions<Intents extends ActingIntent = ActingIntent> = {
  [Intent in Intents]?: (record: ProposedRecords[Intent]) => Promise<Resolution>;
};
