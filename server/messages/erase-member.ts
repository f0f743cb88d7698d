import { conversationModel, messageModel } from '@/core/messages/models';
import { nextStamp } from '@/core/sync/merge';
import type { Database } from '../db/schema';
import { Copies, lockConversation } from './copies';

/** Takes a user and their messages out of every conversation. Returns the members whose copies changed. */
export async function eraseMember(trx: Database, userId: string, now: number): Promise<string[]> {
  const joined = await trx
    .selectFrom('records')
    .select('id')
    .where('user_id', '=', userId)
    .where('resource', '=', conversationModel.resource)
    .orderBy('id')
    .execute();
  const copies = new Copies(trx);
  // Locks the leaver's row in its turn among the others.
  copies.add([userId], []);

  for (const { id } of joined) {
    const conversation = await lockConversation(trx, id);
    if (!conversation) continue;
    const memberIds = conversation.memberIds.filter((memberId) => memberId !== userId);
    const [heir] = memberIds;
    if (!heir) {
      await trx.deleteFrom('conversations').where('id', '=', id).execute();
      continue;
    }
    const sent = await trx
      .selectFrom('sent_messages')
      .select(['id', 'sent_at'])
      .where('sender_id', '=', userId)
      .where('conversation_id', '=', id)
      .execute();
    const tombstones = sent.map((row) => ({ id: row.id, updatedAt: nextStamp(now, row.sent_at), deleted: true }));
    copies.add(
      memberIds,
      tombstones.map((version) => ({ model: messageModel, version })),
    );
    const { [userId]: _marker, ...readUpTo } = conversation.readUpTo;
    const owner = conversation.userId === userId ? heir : conversation.userId;
    await copies.revise({ ...conversation, userId: owner, memberIds, readUpTo }, now);
  }
  return copies.store();
}
