import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, FairParamsSchema } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { QrTokenSchema } from '../../tokens/qrToken.ts';
import { registerAttendeeRoutes } from './attendeeRoutes.ts';
import { checkInByScan, checkInManually, issueCheckInToken } from './checkIn.ts';
import { CheckInOutcomeSchema, CheckInScanSchema, ManualCheckInSchema } from './schemas.ts';

export function registerCheckInRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/check-in-token',
      summary: "Issue the token of the seeker's check-in code",
      ...allowRoles(dependencies, ['seeker']),
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(QrTokenSchema),
    }),
    async (context) => {
      const { fairId } = context.req.valid('param');
      return context.json(await issueCheckInToken(dependencies, context.var.user.id, fairId), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/fairs/{fairId}/check-ins',
      summary: 'Check in the holder of a scanned code',
      ...allowRoles(dependencies, ['staff']),
      request: { params: FairParamsSchema, body: describeJsonBody(CheckInScanSchema) },
      responses: describeJsonResponse(CheckInOutcomeSchema),
    }),
    async (context) => {
      const outcome = await checkInByScan(dependencies, {
        ...context.req.valid('param'),
        ...context.req.valid('json'),
        staffId: context.var.user.id,
      });
      return context.json(outcome, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/fairs/{fairId}/manual-check-ins',
      summary: 'Check in an attendee without a code',
      ...allowRoles(dependencies, ['staff']),
      request: { params: FairParamsSchema, body: describeJsonBody(ManualCheckInSchema) },
      responses: describeJsonResponse(CheckInOutcomeSchema),
    }),
    async (context) => {
      const outcome = await checkInManually(dependencies, {
        ...context.req.valid('param'),
        ...context.req.valid('json'),
        staffId: context.var.user.id,
      });
      return context.json(outcome, 200);
    },
  );

  registerAttendeeRoutes(app, dependencies);
}
