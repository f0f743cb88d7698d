import { conversationModel, messageModel, type Conversation, type Message } from '@/core/messages/models';
import { deliveryState, hasExactly, othersIn, type MessageState } from '@/core/messages/rules';
import { parseFields } from '@/core/models/model';
import { toIso } from '@/core/time';
import { t } from '../../i18n';
import { newId } from '../../utils/id';
import { account, records } from '../account/current';
import { liveQuery } from '../live';
import { UNSENT, unsentMessages, type Unsent } from './unsent';

const TOPICS = [conversationModel, messageModel, UNSENT];

export interface ConversationSummary {
  id: string;
  title: string;
  isGroup: boolean;
  last?: Message;
  unread: number;
  hasUnsent: boolean;
}

export interface ThreadMessage extends Unsent {
  isMine: boolean;
  /** Set for other people's messages in a group. */
  senderName?: string;
  /** An unsent one is `failed` unless `useSending` lists it. */
  state: MessageState;
}

export interface Thread {
  title: string;
  /** Everyone else has deleted their account. */
  isDeserted: boolean;
  /** Newest first. */
  messages: ThreadMessage[];
  hasOlder: boolean;
  /** The newest message's stamp, while the user's marker is behind it. */
  unreadUpTo?: string;
}

const me = (): string => records().context.userId;

function titleOf(conversation: Conversation): string {
  const names = othersIn(conversation, me()).map(({ displayName }) => displayName);
  return names.join(', ') || t('messages.deletedAccount');
}

async function latestMessages(conversationId: string, limit: number): Promise<Message[]> {
  return (await records().find(messageModel, { group: conversationId, descending: true, limit })) as Message[];
}

/** The most recently active first. */
export async function allConversations(): Promise<Conversation[]> {
  const activity = ({ lastMessageAt, updatedAt }: Conversation): string => lastMessageAt ?? updatedAt;
  const conversations = (await records().find(conversationModel)) as Conversation[];
  return conversations.sort((a, b) => (activity(a) < activity(b) ? 1 : -1));
}

async function unreadIn({ id, readUpTo, lastMessageAt }: Conversation, last?: Message): Promise<number> {
  const marker = readUpTo[me()];
  // The user's own message can be here before the marker that it moved.
  if (marker === lastMessageAt || last?.senderId === me()) return 0;
  return records().count(messageModel, { group: id, since: marker && toIso(Date.parse(marker) + 1) });
}

export const useConversations = liveQuery(TOPICS, async (): Promise<ConversationSummary[]> => {
  const unsent = await unsentMessages();
  return Promise.all(
    (await allConversations()).map(async (conversation) => {
      const { id, memberIds } = conversation;
      const [last] = await latestMessages(id, 1);
      return {
        id,
        title: titleOf(conversation),
        isGroup: memberIds.length > 2,
        last,
        unread: await unreadIn(conversation, last),
        hasUnsent: unsent.some(({ conversationId }) => conversationId === id),
      };
    }),
  );
});

export const useThread = liveQuery(TOPICS, async (id: string, limit: number): Promise<Thread | null> => {
  const conversation = (await records().get(conversationModel, id)) as Conversation | undefined;
  if (!conversation) return null;
  const { members, readUpTo } = conversation;
  // Read first: a message on its way from one list to the other is then in at least one.
  const unsent = await unsentMessages();
  const found = await latestMessages(id, limit + 1);
  const waiting = unsent
    .filter((message) => message.conversationId === id && !found.some((sent) => sent.id === message.id))
    .map((message): ThreadMessage => ({ ...message, isMine: true, state: 'failed' }));
  const sent = found.slice(0, limit).map((message): ThreadMessage => {
    const isMine = message.senderId === me();
    const sender = !isMine && members.length > 2 ? members.find((member) => member.id === message.senderId) : undefined;
    return { ...message, isMine, senderName: sender?.displayName, state: deliveryState(conversation, message) };
  });
  const [newest] = found;
  const isUnread = newest && newest.senderId !== me() && newest.sentAt > (readUpTo[me()] ?? '');
  return {
    title: titleOf(conversation),
    isDeserted: members.length < 2,
    messages: [...waiting.reverse(), ...sent],
    hasOlder: found.length > limit,
    unreadUpTo: isUnread ? newest.sentAt : undefined,
  };
});

/** Never rejects: the thread stays unread, and its next showing tries again. */
export async function markRead(id: string, upTo: string): Promise<void> {
  await account()
    .api.post(`/conversations/${id}/read`, { upTo })
    .catch(() => undefined);
}

/** The id of the conversation with exactly these colleagues, started if there is none. */
export async function conversationWith(colleagueIds: string[]): Promise<string> {
  const { api, replica, now } = account();
  const { memberIds } = parseFields(conversationModel, { memberIds: [me(), ...colleagueIds] }, now());
  const existing = (await allConversations()).find((conversation) => hasExactly(conversation, memberIds));
  if (existing) return existing.id;
  const id = newId();
  const { data } = await api.put<Conversation>(`/conversations/${id}`, { id, updatedAt: toIso(now()), memberIds });
  // What a pull has brought meanwhile may be newer than this reply.
  if (!(await records().get(conversationModel, id))) {
    await replica.saveRemote([{ resource: conversationModel.resource, record: data }]);
  }
  return id;
}
