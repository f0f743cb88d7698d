import { z } from 'zod';
import { recordId, text } from '../models/fields';
import { defineModel, type RecordOf } from '../models/model';

const MEMBERS_MESSAGE = 'A conversation has 2 to 20 members.';

export const conversationModel = defineModel({
  resource: 'conversations',
  scope: 'members',
  fields: z.object({ memberIds: z.array(recordId).min(2, MEMBERS_MESSAGE).max(20, MEMBERS_MESSAGE) }),
});

export const messageModel = defineModel({
  resource: 'messages',
  scope: 'members',
  fields: z.object({ conversationId: recordId, text: text(2000) }),
  lookup: (message) => ({ group: message.conversationId, from: message.updatedAt }),
});

export type Conversation = RecordOf<typeof conversationModel>;
export type Message = RecordOf<typeof messageModel>;
