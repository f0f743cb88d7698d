import { create } from 'zustand';
import { messageModel, type Message } from '@/core/messages/models';
import { parseFields } from '@/core/models/model';
import { toIso } from '@/core/time';
import { readValue, writeValue } from '../../db/local-values';
import { t } from '../../i18n';
import { newId } from '../../utils/id';
import { serially } from '../../utils/serially';
import { account, records } from '../account/current';
import { announceChange } from '../changes';
import { offerUndo } from '../feedback';

/** Messages stay out of sync's outbox: one that failed waits for Retry. */

export const UNSENT = 'unsent-messages';

export type Unsent = Pick<Message, 'id' | 'updatedAt' | 'conversationId' | 'text'>;

/** In memory only, so that after a restart every unsent message counts as failed. */
export const useSending = create<{ ids: string[] }>(() => ({ ids: [] }));

// One at a time, so that messages arrive in the order they were written.
const inTurn = serially();

export async function unsentMessages(): Promise<Unsent[]> {
  return (await readValue<Unsent[]>(records().db, UNSENT)) ?? [];
}

async function revise(change: (unsent: Unsent[]) => Unsent[]): Promise<void> {
  await records().db.transaction(async (tx) => writeValue(tx, UNSENT, change((await readValue(tx, UNSENT)) ?? [])));
  announceChange(UNSENT);
}

const keep = (message: Unsent): Promise<void> => revise((unsent) => [...unsent, message]);
const forget = (id: string): Promise<void> => revise((unsent) => unsent.filter((message) => message.id !== id));

function setSending(id: string, sending: boolean): void {
  useSending.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id).concat(sending ? id : []) }));
}

/** Resolves with whether it arrived. The id never changes, so the server keeps one copy however often it is sent. */
export async function deliver(message: Unsent): Promise<boolean> {
  const { api, replica } = account();
  setSending(message.id, true);
  try {
    const { data } = await inTurn(() => api.post<Message>('/messages', message));
    await replica.saveRemote([{ resource: messageModel.resource, record: data }]);
    await forget(message.id);
    return true;
  } catch {
    return false;
  } finally {
    setSending(message.id, false);
  }
}

/** Resolves once the message is safe on this phone. Throws `InvalidInput`. */
export async function sendMessage(conversationId: string, text: string): Promise<{ delivered: Promise<boolean> }> {
  const now = account().now();
  const message = { id: newId(), updatedAt: toIso(now), ...parseFields(messageModel, { conversationId, text }, now) };
  setSending(message.id, true);
  await keep(message);
  return { delivered: deliver(message) };
}

export async function discardUnsent(message: Unsent): Promise<void> {
  await forget(message.id);
  offerUndo(t('messages.discarded'), () => keep(message));
}

/** A message whose reply was lost arrives by the pull all the same. */
export async function forgetArrived(): Promise<void> {
  for (const { id } of await unsentMessages()) if (await records().get(messageModel, id)) await forget(id);
}
