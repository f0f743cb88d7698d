import type { VoiceActions } from '../voice/action';

export const memoActions: VoiceActions<'addMemoItem'> = {};
