import { create } from 'zustand';

export interface Voice {
  isOpen: boolean;
  phase: 'idle' | 'starting' | 'listening' | 'transcribing' | 'thinking';
  isSpeaking: boolean;
}

export const useVoice = create<Voice>(() => ({ isOpen: false, phase: 'idle', isSpeaking: false }));

/** While this holds, other audio should be silent. */
export function needsQuiet({ phase, isSpeaking }: Voice): boolean {
  return phase !== 'idle' || isSpeaking;
}
