import type { User } from '@/core/account/user';
import type { Device } from '@/core/devices/models';
import type { ActingIntent, Intent, ProposedRecords } from '@/core/voice/intents';
import type { VoiceReply, VoiceRequest } from '@/core/voice/protocol';
import type { Services } from '../services';

export interface Turn {
  request: VoiceRequest;
  user: User;
  services: Services;
}

export type Assistant = (turn: Turn) => Promise<VoiceReply>;

/** What a skill can ask for. `change` is a correction that nobody asked for. */
export const SLOTS = ['title', 'when', 'newTime', 'amount', 'which', 'person', 'change'] as const;
export type Slot = (typeof SLOTS)[number];

export interface Answer {
  slot: Slot;
  text: string;
}

/** One request, with whatever later turns added to it. */
export interface Heard extends Turn {
  /** As it was said. */
  said: string;
  /** Without fillers and courtesies, in its own case. */
  text: string;
  /** The same in lower case, with numbers as digits. */
  words: string;
  answers: Answer[];
  devices: Device[];
  /** The request before this one, which "it" may point to. */
  earlier?: string;
  now: number;
  timeZone: string;
  today: string;
}

export interface Outcome<I extends Intent = Intent> {
  reply: string;
  record?: I extends ActingIntent ? ProposedRecords[I] : never;
  /** The reply is a question, and the next turn answers it. */
  asks?: Slot;
}

export interface Skill<I extends Intent = Intent> {
  intent: I;
  /** The grammar: true when the words are certainly this request. */
  claims?(heard: Heard): boolean;
  /** Words without which the classifier's guess is not taken. Every acting intent that it is trained on needs them. */
  cue?: RegExp;
  respond(heard: Heard): Outcome<I> | Promise<Outcome<I>>;
}

/** The latest answer for any of these slots. */
export function answerFor({ answers }: Heard, ...slots: Slot[]): string | undefined {
  return answers.findLast(({ slot }) => slots.includes(slot))?.text;
}
