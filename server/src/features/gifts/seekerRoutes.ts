import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import {
  createListSchema,
  describeJsonBody,
  describeJsonResponse,
  FairParamsSchema,
} from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { QrTokenSchema } from '../../tokens/qrToken.ts';
import {
  getExitState,
  getExitStateWithToken,
  issueExitToken,
  requestExit,
  startExit,
} from './exitRequests.ts';
import {
  ExitStateSchema,
  ExitStateWithTokenSchema,
  GiftRedemptionSchema,
  GiftSelectionSchema,
} from './schemas.ts';
import { listRedemptions } from './seekerQueries.ts';

export function registerSeekerGiftRoutes(app: HttpApp, dependencies: Dependencies): void {
  const seekerAccess = allowRoles(dependencies, ['seeker']);

  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/exit',
      summary: "Get the seeker's gift units, the active gift brands and the latest exit request",
      ...seekerAccess,
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(ExitStateSchema),
    }),
    async (context) => {
      const key = { userId: context.var.user.id, fairId: context.req.valid('param').fairId };
      return context.json(await getExitState(dependencies, key), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/fairs/{fairId}/exit',
      summary: 'Start the exit: with no gift to choose and no earlier request, this requests it',
      ...seekerAccess,
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(ExitStateWithTokenSchema),
    }),
    async (context) => {
      const key = { userId: context.var.user.id, fairId: context.req.valid('param').fairId };
      await startExit(dependencies, key);
      return context.json(await getExitStateWithToken(dependencies, key), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/fairs/{fairId}/exit-request',
      summary: 'Choose one gift brand per unit, replacing an unconfirmed choice',
      ...seekerAccess,
      request: { params: FairParamsSchema, body: describeJsonBody(GiftSelectionSchema) },
      responses: describeJsonResponse(ExitStateWithTokenSchema),
    }),
    async (context) => {
      const key = { userId: context.var.user.id, fairId: context.req.valid('param').fairId };
      await requestExit(dependencies, key, context.req.valid('json').brands);
      return context.json(await getExitStateWithToken(dependencies, key), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/exit-requests/{exitRequestId}/token',
      summary: 'Sign an exit token, valid for 10 minutes',
      ...seekerAccess,
      request: { params: z.object({ exitRequestId: z.uuid() }) },
      responses: describeJsonResponse(QrTokenSchema),
    }),
    async (context) => {
      const { exitRequestId } = context.req.valid('param');
      const qrToken = await issueExitToken(dependencies, context.var.user.id, exitRequestId);
      return context.json(qrToken, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/redemptions',
      summary: "List the seeker's redemptions with their codes, newest first",
      ...seekerAccess,
      responses: describeJsonResponse(createListSchema(GiftRedemptionSchema)),
    }),
    async (context) =>
      context.json({ items: await listRedemptions(dependencies.pool, context.var.user.id) }, 200),
  );
}
