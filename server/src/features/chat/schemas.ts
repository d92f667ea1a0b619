import { z } from '@hono/zod-openapi';
import { createTextSchema } from '../../text/schemas.ts';

export const SequenceSchema = z.int32().min(0);

export const ChatRoleSchema = z.enum(['seeker', 'recruiter']).openapi('ChatRole');
export type ChatRole = z.infer<typeof ChatRoleSchema>;

export const ConversationParamsSchema = z.object({ conversationId: z.uuid() });

export const MessageSchema = z
  .object({
    id: z.uuid(),
    conversationId: z.uuid(),
    sequence: SequenceSchema.describe('Starts at 1 in each conversation and has no gaps'),
    clientId: z.uuid(),
    senderRole: ChatRoleSchema,
    senderName: z.string().nullable().describe('Null after the sender has deleted the account'),
    body: z.string(),
    sentAt: z.date(),
    readAt: z.date().nullable(),
  })
  .openapi('Message');
export type Message = z.infer<typeof MessageSchema>;

export const MessagePageSchema = z
  .object({
    items: z.array(MessageSchema).describe('Oldest first'),
    hasMore: z.boolean().describe('Whether more messages follow in the requested direction'),
    readSequence: SequenceSchema.describe("The caller's side's last message that has been read"),
  })
  .openapi('MessagePage');
export type MessagePage = z.infer<typeof MessagePageSchema>;

export const ConversationSchema = z
  .object({
    id: z.uuid(),
    companyId: z.uuid(),
    companyName: z.string(),
    origin: z.enum(['interest', 'interview']),
    alias: z.string(),
    seekerName: z.string().nullable().describe("The latest snapshot's name, if one exists"),
    isLocked: z.boolean(),
    interviews: z
      .array(
        z.object({
          id: z.uuid(),
          boothNo: z.string(),
          fairDate: z.iso.date(),
          createdAt: z.iso.datetime({ offset: true }),
        }),
      )
      .describe('Oldest first'),
    lastMessage: z.object({ preview: z.string(), senderRole: ChatRoleSchema }).nullable(),
    unreadCount: z.int(),
    needsReply: z.boolean().describe('Whether it is open and the other side wrote last'),
    createdAt: z.date(),
    lastMessageAt: z.date(),
  })
  .openapi('Conversation');
export type Conversation = z.infer<typeof ConversationSchema>;

export const ConversationCountsSchema = z
  .object({ unreadCount: z.int(), needsReplyCount: z.int() })
  .openapi('ConversationCounts');
export type ConversationCounts = z.infer<typeof ConversationCountsSchema>;

export const BlockedCompanySchema = z
  .object({ conversationId: z.uuid(), companyName: z.string(), blockedAt: z.date() })
  .openapi('BlockedCompany');
export type BlockedCompany = z.infer<typeof BlockedCompanySchema>;

export const MessageSendEventSchema = z
  .object({
    type: z.literal('message.send'),
    conversationId: z.uuid(),
    clientId: z.uuid(),
    body: createTextSchema({ minLength: 1, maxLength: 2000 }),
  })
  .openapi('MessageSendEvent');
export type MessageSendEvent = z.infer<typeof MessageSendEventSchema>;

export const MessageReadEventSchema = z.object({
  type: z.literal('message.read'),
  conversationId: z.uuid(),
  readerRole: ChatRoleSchema,
  sequence: SequenceSchema.describe("The other side's messages up to this one have been read"),
});
export type MessageReadEvent = z.infer<typeof MessageReadEventSchema>;
