import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, EMPTY_RESPONSE } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { createPageSchema, TimeCursorSchema } from '../../http/pagination.ts';
import { countConversations, getConversation, listConversations } from './conversationQueries.ts';
import { openConversation } from './conversations.ts';
import { listMessages } from './messageQueries.ts';
import { markMessagesRead } from './messages.ts';
import { registerModerationRoutes } from './moderationRoutes.ts';
import {
  ChatRoleSchema,
  ConversationCountsSchema,
  ConversationParamsSchema,
  ConversationSchema,
  MessagePageSchema,
  SequenceSchema,
} from './schemas.ts';

const ConversationQuerySchema = z.object({
  filter: z.enum(['all', 'needs_reply']).openapi('ConversationFilter').optional(),
  cursor: TimeCursorSchema.optional(),
});

const SequenceParameterSchema = z.coerce.number().pipe(SequenceSchema).optional();
const MessageQuerySchema = z.object({
  before: SequenceParameterSchema,
  after: SequenceParameterSchema,
});

export function registerChatRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { pool } = dependencies;
  const participantAccess = allowRoles(dependencies, ChatRoleSchema.options);

  app.openapi(
    createRoute({
      method: 'get',
      path: '/conversations',
      summary: 'List conversations, latest activity first',
      ...participantAccess,
      request: { query: ConversationQuerySchema },
      responses: describeJsonResponse(createPageSchema(ConversationSchema)),
    }),
    async (context) => {
      const page = await listConversations(pool, context.var.user, context.req.valid('query'));
      return context.json(page, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/conversations',
      summary: 'Open or create the conversation with a company',
      ...allowRoles(dependencies, ['seeker']),
      request: { body: describeJsonBody(z.object({ companyId: z.uuid() })) },
      responses: describeJsonResponse(ConversationSchema),
    }),
    async (context) => {
      const { companyId } = context.req.valid('json');
      return context.json(await openConversation(dependencies, context.var.user, companyId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/conversation-counts',
      summary: 'Count unread messages and conversations that need a reply',
      ...participantAccess,
      responses: describeJsonResponse(ConversationCountsSchema),
    }),
    async (context) => context.json(await countConversations(pool, context.var.user), 200),
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/conversations/{conversationId}',
      summary: 'Get a conversation',
      ...participantAccess,
      request: { params: ConversationParamsSchema },
      responses: describeJsonResponse(ConversationSchema),
    }),
    async (context) => {
      const { conversationId } = context.req.valid('param');
      return context.json(await getConversation(pool, context.var.user, conversationId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/conversations/{conversationId}/messages',
      summary: 'List the latest messages, or those before or after a sequence number',
      ...participantAccess,
      request: { params: ConversationParamsSchema, query: MessageQuerySchema },
      responses: describeJsonResponse(MessagePageSchema),
    }),
    async (context) => {
      const { conversationId } = context.req.valid('param');
      const range = context.req.valid('query');
      return context.json(await listMessages(pool, context.var.user, conversationId, range), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/conversations/{conversationId}/read',
      summary: "Mark the other side's messages up to a sequence number as read",
      ...participantAccess,
      request: {
        params: ConversationParamsSchema,
        body: describeJsonBody(z.object({ sequence: SequenceSchema })),
      },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const { conversationId } = context.req.valid('param');
      const { sequence } = context.req.valid('json');
      await markMessagesRead(dependencies, context.var.user, conversationId, sequence);
      return context.body(null, 204);
    },
  );

  registerModerationRoutes(app, dependencies);
}
