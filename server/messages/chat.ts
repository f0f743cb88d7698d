import { InvalidInput } from '@/core/errors';
import { messageModel, type Conversation, type Message } from '@/core/messages/models';
import { nextStamp } from '@/core/sync/merge';
import { toIso } from '@/core/time';
import type { Database } from '../db/schema';
import { notFound } from '../http/errors';
import type { Services } from '../services';
import { RecordReader } from '../sync/record-reader';
import { Copies, findColleagues, lockConversation } from './copies';

/** To an outsider, a conversation does not exist. */
async function lockAsMember(trx: Database, id: string, userId: string): Promise<Conversation> {
  const conversation = await lockConversation(trx, id);
  if (!conversation?.memberIds.includes(userId)) throw notFound();
  return conversation;
}

/** Every write to conversations and messages. */
export class Chat {
  constructor(private readonly services: Pick<Services, 'db' | 'hints' | 'now'>) {}

  /** The members are fixed at the start, so a later write gets the stored conversation back. */
  start(userId: string, id: string, memberIds: string[]): Promise<Conversation> {
    return this.change(async (trx, copies, now) => {
      if (await lockConversation(trx, id)) return lockAsMember(trx, id, userId);
      if (!memberIds.includes(userId)) throw new InvalidInput({ memberIds: 'You must be one of the members.' });
      const members = await findColleagues(trx, 'id', memberIds);
      if (members.length < memberIds.length) throw new InvalidInput({ memberIds: 'One of them is not a member.' });
      const created = { id, updatedAt: toIso(now), userId, memberIds, members, lastMessageAt: null, readUpTo: {} };
      const inserted = await trx
        .insertInto('conversations')
        .values({ id, body: JSON.stringify(created) })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
      return inserted ? copies.revise(created, now) : lockAsMember(trx, id, userId);
    });
  }

  /** The same id twice makes one message. */
  send(
    senderId: string,
    { id, conversationId, text }: Pick<Message, 'id' | 'conversationId' | 'text'>,
  ): Promise<Message> {
    return this.change(async (trx, copies, now) => {
      const conversation = await lockAsMember(trx, conversationId, senderId);
      const sentAt = nextStamp(now, conversation.lastMessageAt);
      const isNew = await trx
        .insertInto('sent_messages')
        .values({ id, conversation_id: conversationId, sender_id: senderId, sent_at: sentAt })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returning('id')
        .executeTakeFirst();
      if (!isNew) {
        const stored = (await new RecordReader(trx).get(senderId, messageModel, id)) as Message | undefined;
        if (stored?.senderId === senderId && stored.conversationId === conversationId) return stored;
        throw new InvalidInput({ id: 'Another message has this id.' });
      }
      const message = { id, updatedAt: sentAt, userId: senderId, conversationId, text, senderId, sentAt };
      copies.add(conversation.memberIds, [{ model: messageModel, version: message }]);
      const readUpTo = { ...conversation.readUpTo, [senderId]: sentAt };
      await copies.revise({ ...conversation, lastMessageAt: sentAt, readUpTo }, now);
      return message;
    });
  }

  /** A marker only moves forward, and never past the last message. */
  markRead(userId: string, id: string, upTo: string): Promise<Conversation> {
    return this.change(async (trx, copies, now) => {
      const conversation = await lockAsMember(trx, id, userId);
      const last = conversation.lastMessageAt ?? '';
      const marker = upTo < last ? upTo : last;
      if (marker <= (conversation.readUpTo[userId] ?? '')) return conversation;
      return copies.revise({ ...conversation, readUpTo: { ...conversation.readUpTo, [userId]: marker } }, now);
    });
  }

  private async change<Result>(work: (trx: Database, copies: Copies, now: number) => Promise<Result>): Promise<Result> {
    const { db, hints, now } = this.services;
    const { result, memberIds } = await db.transaction().execute(async (trx) => {
      const copies = new Copies(trx);
      return { result: await work(trx, copies, now()), memberIds: await copies.store() };
    });
    for (const id of memberIds) hints.publish(id, 'records');
    return result;
  }
}
