import { foldText } from '../models/lookup';
import type { Colleague, Conversation, Message } from './models';

export type MessageState = 'sending' | 'sent' | 'failed' | 'read';

export function othersIn({ members }: Conversation, userId: string): Colleague[] {
  return members.filter(({ id }) => id !== userId);
}

/** Read once every other member has read it. */
export function deliveryState({ memberIds, readUpTo }: Conversation, { senderId, sentAt }: Message): MessageState {
  const readers = memberIds.filter((id) => id !== senderId);
  return readers.length && readers.every((id) => (readUpTo[id] ?? '') >= sentAt) ? 'read' : 'sent';
}

export function hasExactly({ memberIds }: Conversation, ids: string[]): boolean {
  return memberIds.length === ids.length && ids.every((id) => memberIds.includes(id));
}

const wordsOf = (name: string): string[] =>
  foldText(name)
    .split(/[\s._@+-]+/)
    .filter(Boolean);

/** Those whose name or address has every spoken word. */
export function colleaguesNamed(said: string, colleagues: Colleague[]): Colleague[] {
  const spoken = wordsOf(said);
  return colleagues.filter(({ displayName, email }) => {
    const known = wordsOf(`${displayName} ${email.split('@')[0]}`);
    return email === said.toLowerCase() || (spoken.length > 0 && spoken.every((word) => known.includes(word)));
  });
}
