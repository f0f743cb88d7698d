import type { VoiceActions } from '../voice/action';

export const toolActions: VoiceActions<'createAlarm' | 'cancelAlarm' | 'setTimer'> = {};
