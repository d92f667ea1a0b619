import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import {
  describeJsonBody,
  describeJsonResponse,
  EMPTY_RESPONSE,
  FairParamsSchema,
} from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { createTextSchema } from '../../text/schemas.ts';
import { ReservationSchema } from '../fairs/schemas.ts';
import { cancelReservation, reserveFair } from './service.ts';

const ReservationInputSchema = z
  .object({ note: createTextSchema({ maxLength: 500 }).nullish() })
  .openapi('ReservationInput');

export function registerReservationRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'put',
      path: '/fairs/{fairId}/reservation',
      summary: 'Reserve a fair, with an optional question to staff',
      ...allowRoles(dependencies, ['seeker']),
      request: { params: FairParamsSchema, body: describeJsonBody(ReservationInputSchema) },
      responses: describeJsonResponse(ReservationSchema),
    }),
    async (context) => {
      const key = { userId: context.var.user.id, fairId: context.req.valid('param').fairId };
      const note = context.req.valid('json').note || null;
      return context.json(await reserveFair(dependencies, key, note), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/fairs/{fairId}/reservation',
      summary: 'Cancel a reservation before check-in',
      ...allowRoles(dependencies, ['seeker']),
      request: { params: FairParamsSchema },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const key = { userId: context.var.user.id, fairId: context.req.valid('param').fairId };
      await cancelReservation(dependencies, key);
      return context.body(null, 204);
    },
  );
}
