import type { VoiceActions } from '../voice/action';

export const eventActions: VoiceActions<'createEvent' | 'changeEvent'> = {};
