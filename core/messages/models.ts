import { z } from 'zod';
import { recordId, text } from '../models/fields';
import { defineModel, type RecordOf } from '../models/model';

export const MAX_MEMBERS = 20;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_LOOKUP_EMAILS = 500;

const MEMBERS_MESSAGE = `A conversation has 2 to ${MAX_MEMBERS} members.`;

export const conversationModel = defineModel({
  resource: 'conversations',
  scope: 'members',
  fields: z.object({
    memberIds: z
      .array(recordId)
      .overwrite((ids) => [...new Set(ids)].sort())
      .min(2, MEMBERS_MESSAGE)
      .max(MAX_MEMBERS, MEMBERS_MESSAGE),
  }),
});

export const messageModel = defineModel({
  resource: 'messages',
  scope: 'members',
  fields: z.object({ conversationId: recordId, text: text(MAX_MESSAGE_LENGTH) }),
  lookup: (message) => ({ group: message.conversationId, from: message.updatedAt }),
});

/** What one member may know of another. */
export interface Colleague {
  id: string;
  displayName: string;
  email: string;
}

/** The server alone writes everything but `memberIds`. */
export type Conversation = RecordOf<typeof conversationModel> & {
  members: Colleague[];
  lastMessageAt: string | null;
  /** By member: the `sentAt` of the last message that they read or sent. */
  readUpTo: Record<string, string>;
};

/** `sentAt` is the server's, equals `updatedAt`, and rises strictly within a conversation. */
export type Message = RecordOf<typeof messageModel> & { senderId: string; sentAt: string };
