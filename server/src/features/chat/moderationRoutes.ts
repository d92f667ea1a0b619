import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import {
  createListSchema,
  describeJsonBody,
  describeJsonResponse,
  EMPTY_RESPONSE,
} from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { createTextSchema } from '../../text/schemas.ts';
import { listBlockedCompanies } from './conversationQueries.ts';
import { setConversationBlocked } from './conversations.ts';
import { createChatReport } from './reports.ts';
import { BlockedCompanySchema, ChatRoleSchema, ConversationParamsSchema } from './schemas.ts';

const ChatReportRequestSchema = z
  .object({ reason: createTextSchema({ maxLength: 500 }).optional() })
  .openapi('ChatReportRequest');

export function registerModerationRoutes(app: HttpApp, dependencies: Dependencies): void {
  const seekerAccess = allowRoles(dependencies, ['seeker']);

  for (const method of ['put', 'delete'] as const) {
    const isBlocked = method === 'put';
    app.openapi(
      createRoute({
        method,
        path: '/conversations/{conversationId}/block',
        summary: `${isBlocked ? 'Block' : 'Unblock'} the company of a conversation`,
        ...seekerAccess,
        request: { params: ConversationParamsSchema },
        responses: EMPTY_RESPONSE,
      }),
      async (context) => {
        const { conversationId } = context.req.valid('param');
        await setConversationBlocked(dependencies, context.var.user, conversationId, isBlocked);
        return context.body(null, 204);
      },
    );
  }

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/blocked-companies',
      summary: 'List the blocked companies',
      ...seekerAccess,
      responses: describeJsonResponse(createListSchema(BlockedCompanySchema)),
    }),
    async (context) => {
      const items = await listBlockedCompanies(dependencies.pool, context.var.user.id);
      return context.json({ items }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/conversations/{conversationId}/reports',
      summary: 'Report a conversation to the organizer',
      ...allowRoles(dependencies, ChatRoleSchema.options),
      request: {
        params: ConversationParamsSchema,
        body: describeJsonBody(ChatReportRequestSchema),
      },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const { conversationId } = context.req.valid('param');
      const { reason } = context.req.valid('json');
      await createChatReport(dependencies, context.var.user, conversationId, reason);
      return context.body(null, 204);
    },
  );
}
