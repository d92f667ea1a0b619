import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, FairParamsSchema } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { createPageSchema, TimeCursorQuerySchema } from '../../http/pagination.ts';
import { confirmExit, previewExit } from './exitScan.ts';
import { fulfillRedemption } from './fulfillment.ts';
import { confirmManualExit, previewManualExit } from './manualExit.ts';
import {
  ExitConfirmationSchema,
  ExitPreviewRequestSchema,
  ExitResultSchema,
  GiftTotalsSchema,
  ManualExitConfirmationSchema,
  ManualExitPreviewSchema,
  StaffExitSchema,
} from './schemas.ts';
import { countPendingRedemptions, getGiftTotals, listPendingRedemptions } from './staffQueries.ts';

const ReservationParamsSchema = z.object({ reservationId: z.uuid() });

export function registerStaffGiftRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { pool } = dependencies;
  const staffAccess = allowRoles(dependencies, ['staff']);

  app.openapi(
    createRoute({
      method: 'post',
      path: '/exits/preview',
      summary: 'Show what confirming a scanned exit token would issue',
      ...staffAccess,
      request: { body: describeJsonBody(ExitPreviewRequestSchema) },
      responses: describeJsonResponse(ExitResultSchema),
    }),
    async (context) =>
      context.json(await previewExit(dependencies, context.req.valid('json').token), 200),
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/exits',
      summary: 'Record the exit of a scanned exit token and issue its gifts',
      ...staffAccess,
      request: { body: describeJsonBody(ExitConfirmationSchema) },
      responses: describeJsonResponse(ExitResultSchema),
    }),
    async (context) => {
      const { token, idempotencyKey } = context.req.valid('json');
      const confirmation = { staffId: context.var.user.id, idempotencyKey };
      return context.json(await confirmExit(dependencies, token, confirmation), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/reservations/{reservationId}/exit-preview',
      summary: "Get an attendee's gift units and the active gift brands",
      ...staffAccess,
      request: { params: ReservationParamsSchema },
      responses: describeJsonResponse(ManualExitPreviewSchema),
    }),
    async (context) => {
      const { reservationId } = context.req.valid('param');
      return context.json(await previewManualExit(dependencies, reservationId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/reservations/{reservationId}/exits',
      summary: "Record an exit and issue its gifts without the seeker's phone",
      ...staffAccess,
      request: {
        params: ReservationParamsSchema,
        body: describeJsonBody(ManualExitConfirmationSchema),
      },
      responses: describeJsonResponse(ExitResultSchema),
    }),
    async (context) => {
      const { reservationId } = context.req.valid('param');
      const { brands, idempotencyKey } = context.req.valid('json');
      const confirmation = { staffId: context.var.user.id, idempotencyKey };
      const result = await confirmManualExit(dependencies, reservationId, brands, confirmation);
      return context.json(result, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/redemptions/pending',
      summary: 'List the exits of all fairs whose redemption is pending, oldest first',
      ...staffAccess,
      request: { query: TimeCursorQuerySchema },
      responses: describeJsonResponse(
        createPageSchema(StaffExitSchema).extend({ totalCount: z.int() }),
      ),
    }),
    async (context) => {
      const page = await listPendingRedemptions(pool, context.req.valid('query').cursor);
      return context.json({ ...page, totalCount: await countPendingRedemptions(pool) }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/redemptions/{redemptionId}/retry',
      summary: 'Call the gift provider again if the redemption is pending',
      ...staffAccess,
      request: { params: z.object({ redemptionId: z.uuid() }) },
      responses: describeJsonResponse(StaffExitSchema),
    }),
    async (context) => {
      const { redemptionId } = context.req.valid('param');
      return context.json(await fulfillRedemption(dependencies, redemptionId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/gift-totals',
      summary: 'Count the exits of a fair and its issued gifts by brand',
      ...staffAccess,
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(GiftTotalsSchema),
    }),
    async (context) =>
      context.json(await getGiftTotals(pool, context.req.valid('param').fairId), 200),
  );
}
