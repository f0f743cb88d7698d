import type { User } from '@/core/account/user';
import type { VoiceReply, VoiceRequest } from '@/core/voice/protocol';
import type { Services } from '../services';

export interface Turn {
  request: VoiceRequest;
  user: User;
  services: Services;
}

export type Assistant = (turn: Turn) => Promise<VoiceReply>;
