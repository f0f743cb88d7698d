import { create } from 'zustand';
import type { ConfirmChip, Outcome } from './action';

/** One thing to confirm. Its chips are alternatives. */
export interface Offer {
  id: number;
  chips: ConfirmChip[];
  offeredAt: number;
  outcome?: Outcome;
}

export interface Voice {
  isOpen: boolean;
  phase: 'idle' | 'starting' | 'listening' | 'transcribing' | 'thinking';
  isSpeaking: boolean;
  micRefused: boolean;
  /** From 0 to 1. */
  level: number;
  seconds: number;
  transcript: string;
  reply: string;
  failure: string;
  offers: Offer[];
}

export const useVoice = create<Voice>(() => ({
  isOpen: false,
  phase: 'idle',
  isSpeaking: false,
  micRefused: false,
  level: 0,
  seconds: 0,
  transcript: '',
  reply: '',
  failure: '',
  offers: [],
}));

/** While this holds, other audio should be silent. */
export function needsQuiet({ phase, isSpeaking }: Voice): boolean {
  return phase !== 'idle' || isSpeaking;
}

let turn = 0;

/** Clears the last exchange. The function it returns says whether this turn is still the latest. */
export function beginTurn(changes: Partial<Voice>): () => boolean {
  const mine = ++turn;
  useVoice.setState({
    isOpen: true,
    phase: 'idle',
    transcript: '',
    reply: '',
    failure: '',
    offers: [],
    level: 0,
    seconds: 0,
    ...changes,
  });
  return () => mine === turn;
}
