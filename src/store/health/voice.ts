import type { VoiceActions } from '../voice/action';

export const healthActions: VoiceActions<'logHealth' | 'setPosture' | 'pauseReminders'> = {};
