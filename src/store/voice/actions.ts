import type { ActingIntent, ProposedRecords } from '@/core/voice/intents';
import { t } from '../../i18n';
import { deviceActions } from '../devices/voice';
import { discoverActions } from '../discover/voice';
import { healthActions } from '../health/voice';
import { messageActions } from '../messages/voice';
import { eventActions } from '../plan/event-voice';
import { memoActions } from '../plan/memo-voice';
import { todoActions } from '../plan/todo-voice';
import { toolActions } from '../tools/voice';
import type { Resolution, VoiceActions } from './action';

const ACTIONS: VoiceActions = {
  ...todoActions,
  ...memoActions,
  ...eventActions,
  ...healthActions,
  ...deviceActions,
  ...toolActions,
  ...messageActions,
  ...discoverActions,
};

export async function resolveProposal<Intent extends ActingIntent>(proposal: {
  intent: Intent;
  record: ProposedRecords[Intent];
}): Promise<Resolution> {
  const action: VoiceActions[Intent] = ACTIONS[proposal.intent];
  return action ? action(proposal.record) : { chips: [], say: t('voice.needsNewerApp') };
}
