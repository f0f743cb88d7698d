import type { VoiceActions } from '../voice/action';

export const discoverActions: VoiceActions<'playAudio'> = {};
