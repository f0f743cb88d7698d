import { deviceModel } from '@/core/devices/models';
import { toLocal } from '@/core/time';
import type { Proposal } from '@/core/voice/intents';
import type { VoiceReply } from '@/core/voice/protocol';
import { correctionIn } from './language/corrections';
import { isQuestion, isWithdrawn } from './language/tidy';
import { mentionsIn } from './language/when';
import { recall, remember, type Memory } from './memory';
import { guess, parse, rehear, skillFor, type Request } from './route';
import type { Assistant, Heard, Slot, Turn } from './skill';

const MAX_DEVICES = 100;

async function hear(turn: Turn): Promise<Heard> {
  const { request, services, user } = turn;
  const now = Date.parse(request.now);
  const { timeZone } = request;
  const devices = await services.records.find(user.id, deviceModel, { limit: MAX_DEVICES });
  const blank = { ...turn, said: '', text: '', words: '', answers: [], devices, now, timeZone };
  return rehear({ ...blank, today: toLocal(now, timeZone).date }, request.transcript);
}

function fits(slot: Slot, heard: Heard): boolean {
  if (isQuestion(heard.words)) return false;
  if (slot === 'when' || slot === 'newTime') return mentionsIn(heard, heard.text, true).length > 0;
  return slot !== 'amount' || /\d|hour|minute|standing|sitting|walking/.test(heard.words);
}

/** The earlier request, if these words answer its question or correct it. */
function continued(heard: Heard, memory: Memory | undefined, isRequest: boolean): Request | undefined {
  const skill = memory && skillFor(memory.intent);
  if (!memory || !skill) return undefined;
  const change = correctionIn(heard.text);
  const isValue = change !== undefined && /^(?:make|change|set|move) (?:it|that)\b/.test(heard.words);
  if (isRequest && !isValue) return undefined;
  const slot = memory.asks && fits(memory.asks, heard) ? memory.asks : change && 'change';
  if (!slot) return undefined;
  const isFreeText = slot === 'title' || slot === 'person';
  const text = isFreeText ? heard.text : (change ?? heard.text);
  const answers = [...memory.answers, { slot, text: slot === 'which' ? text.replace(/ one$/i, '') : text }];
  return { skill, heard: { ...rehear(heard, memory.said), earlier: memory.earlier, answers } };
}

async function respond(requests: Request[]): Promise<VoiceReply> {
  const results = await Promise.all(
    requests.map(async ({ skill, heard }) => ({ intent: skill.intent, heard, ...(await skill.respond(heard)) })),
  );
  const proposals = results.flatMap(({ intent, record }) => (record ? ({ intent, record } as Proposal) : []));
  const [first, ...also] = proposals;
  const open = results.find(({ asks }) => asks) ?? results.at(-1);
  const context =
    open &&
    open.intent !== 'other' &&
    remember({ ...pick(open.heard), intent: open.intent, asks: open.asks, at: open.heard.now });
  return {
    ...(first ?? { intent: results[0]?.intent ?? 'other', record: null }),
    reply: results.map(({ reply }) => reply).join(' '),
    ...(also.length > 0 && { also }),
    ...(context && { context }),
  };
}

const pick = ({ said, earlier, answers }: Heard): Pick<Memory, 'said' | 'earlier' | 'answers'> => ({
  said,
  earlier,
  answers,
});

/** `nearMisses` is off only to measure what it gains. */
export function createAssistant({ nearMisses }: { nearMisses: boolean }): Assistant {
  return async (turn) => {
    const fresh = await hear(turn);
    if (isWithdrawn(fresh.words)) return { intent: 'other', record: null, reply: 'Okay, never mind.' };
    const memory = recall(turn.request.context, fresh.now);
    const heard = { ...fresh, earlier: memory && [memory.said, memory.earlier].join(' ').slice(0, 200) };
    const requests = parse(heard, nearMisses);
    const followUp = continued(heard, memory, requests !== undefined);
    return respond(followUp ? [followUp] : (requests ?? [guess(heard)]));
  };
}

export const answer = createAssistant({ nearMisses: true });
