import type { VoiceActions } from '../voice/action';

export const messageActions: VoiceActions<'sendMessage'> = {};
