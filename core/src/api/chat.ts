import * as z from 'zod';
import { cursorQuery } from './envelope';
import { idField, instantField, requiredTextField } from './fields';
import { TEXT_LIMITS } from './limits';

export const messageSchema = z.object({
  id: idField,
  conversationId: idField,
  senderId: idField,
  /** The message's place in its conversation: 1, 2, 3 and so on, with no gaps. */
  seq: z.int(),
  text: z.string(),
  createdAt: instantField,
});
export type Message = z.infer<typeof messageSchema>;

export const conversationSchema = z.object({
  id: idField,
  memberIds: z.array(idField),
  /** The other member. A deleted account has no handle and is named "Deleted user". */
  other: z.object({
    id: idField,
    handle: z.string().nullable(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
    isDeleted: z.boolean(),
  }),
  lastMessage: messageSchema.nullable(),
  lastMessageAt: instantField.nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** How many of all the athlete's conversations have unread messages. */
export const unreadTallySchema = z.object({ conversations: z.int() });
export type UnreadTally = z.infer<typeof unreadTallySchema>;

export const newConversation = z.object({ userId: idField });

/**
 * A page is always oldest first. With `after`, a message's id, it starts past that message and its cursor
 * leads to newer ones. Without, it holds the latest messages and its cursor leads to older ones.
 */
export const messagesQuery = cursorQuery.extend({
  after: z
    .union([idField, instantField, z.literal('')], 'Give the id of a message, or an instant.')
    .optional(),
});

export const clientFrame = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('message.send'),
    id: idField,
    conversationId: idField,
    text: requiredTextField(TEXT_LIMITS.message, 'Write a message.'),
  }),
  z.object({ type: z.literal('message.read'), conversationId: idField, messageId: idField }),
]);
export type ClientFrame = z.infer<typeof clientFrame>;

export type ServerFrame =
  /** Goes to both members. For the sender, it confirms that the message is stored. */
  | { type: 'message.new'; message: Message }
  | { type: 'message.read'; conversationId: string; messageId: string; userId: string }
  /** `id` names the refused message, where there is one. */
  | { type: 'error'; code: string; message: string; id?: string };
