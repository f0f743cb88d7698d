import type { VoiceActions } from '../voice/action';

export const deviceActions: VoiceActions<'deviceControl'> = {};
