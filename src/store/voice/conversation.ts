import { toIso } from '@/core/time';
import type { Proposal } from '@/core/voice/intents';
import type { VoiceReply, VoiceRequest } from '@/core/voice/protocol';
import { isStopRequest } from '@/core/voice/stop';
import { voiceTurnModel } from '@/core/voice/turn';
import { phoneLocale, phoneZone } from '../../platform/locale';
import { describeError } from '../../utils/errors';
import { account, records } from '../account/current';
import { liveQuery } from '../live';
import { knownPlace } from '../tools/place';
import { present } from './proposals';
import { hush } from './speech';
import { beginTurn, useVoice } from './state';

const RECENT_TURNS = 5;
const STOP_EVERYTHING: Proposal = { intent: 'deviceControl', record: { action: 'stop' } };

/** What the server needs to take the next words as an answer or a correction. */
let context: string | undefined;
let previousContext: string | undefined;

export function forgetContext(): void {
  context = previousContext = undefined;
}

async function fetchAnswer(transcript: string): Promise<VoiceReply> {
  const { api, engine } = account();
  // So that the answer sees what was just edited. If this fails, the question is still worth asking.
  await engine.push().catch(() => undefined);
  const request: VoiceRequest = {
    transcript,
    now: toIso(Date.now()),
    timeZone: phoneZone(),
    locale: phoneLocale(),
    location: await knownPlace(),
    context,
  };
  return (await api.post<VoiceReply>('/voice', request)).data;
}

export async function askAssistant(words: string): Promise<void> {
  const transcript = words.trim();
  if (!transcript) return;
  // Once something is confirmed or dismissed, the next words are a new request.
  if (useVoice.getState().offers.some((offer) => offer.outcome)) forgetContext();
  hush();
  const isCurrent = beginTurn({ phase: 'thinking', transcript });
  try {
    if (isStopRequest(transcript)) return await present('', [STOP_EVERYTHING], isCurrent);
    const answer = await fetchAnswer(transcript);
    if (!isCurrent()) return;
    [previousContext, context] = [context, answer.context];
    await present(answer.reply, [...(answer.record ? [answer as Proposal] : []), ...(answer.also ?? [])], isCurrent);
  } catch (error) {
    if (isCurrent()) useVoice.setState({ phase: 'idle', failure: describeError(error) });
  }
}

/** An edited transcript replaces the last turn; it does not follow it. */
export function askAgain(words: string): Promise<void> {
  if (!useVoice.getState().failure) context = previousContext;
  return askAssistant(words);
}

export const useRecentTurns = liveQuery([voiceTurnModel], () =>
  records().find(voiceTurnModel, { group: '', descending: true, limit: RECENT_TURNS }),
);
