import type { VoiceActions } from '../voice/action';

export const todoActions: VoiceActions<'createTodo' | 'completeTodo' | 'updateTodo'> = {};
