import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, FairParamsSchema } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { createPageSchema, TimeCursorQuerySchema } from '../../http/pagination.ts';
import { QrTokenSchema } from '../../tokens/qrToken.ts';
import {
  BoothScanSchema,
  InterviewPreviewSchema,
  InterviewResultSchema,
  InterviewSchema,
} from './schemas.ts';
import { confirmInterview, issueBoothToken, listInterviews, previewInterview } from './service.ts';

export function registerInterviewRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/booth-token',
      summary: "Issue a token for the company's booth at a fair of today",
      ...allowRoles(dependencies, ['recruiter']),
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(QrTokenSchema),
    }),
    async (context) => {
      const { fairId } = context.req.valid('param');
      const { companyId } = context.var.user;
      return context.json(await issueBoothToken(dependencies, companyId, fairId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/interviews/preview',
      summary: 'Check a booth token and return what confirming would send, without storing it',
      ...allowRoles(dependencies, ['seeker']),
      request: { body: describeJsonBody(BoothScanSchema) },
      responses: describeJsonResponse(InterviewPreviewSchema),
    }),
    async (context) => {
      const { token } = context.req.valid('json');
      return context.json(await previewInterview(dependencies, context.var.user.id, token), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/interviews',
      summary: "Send the profile to a booth token's company, add points and unlock the chat",
      ...allowRoles(dependencies, ['seeker']),
      request: { body: describeJsonBody(BoothScanSchema) },
      responses: describeJsonResponse(InterviewResultSchema),
    }),
    async (context) => {
      const { token } = context.req.valid('json');
      return context.json(await confirmInterview(dependencies, context.var.user.id, token), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/interviews',
      summary: "List the seeker's interviews with the snapshots that were sent, newest first",
      ...allowRoles(dependencies, ['seeker']),
      request: { query: TimeCursorQuerySchema },
      responses: describeJsonResponse(createPageSchema(InterviewSchema)),
    }),
    async (context) => {
      const { cursor } = context.req.valid('query');
      return context.json(await listInterviews(dependencies, context.var.user.id, cursor), 200);
    },
  );
}
