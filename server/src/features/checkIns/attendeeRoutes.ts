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
import { createPageSchema } from '../../http/pagination.ts';
import { countAttendees, getAttendance, listCheckInActions } from './attendeeQueries.ts';
import { searchAttendees } from './attendeeSearch.ts';
import {
  AttendeeCountsSchema,
  AttendeeDetailSchema,
  AttendeeSearchSchema,
  ListedAttendeeSchema,
} from './schemas.ts';
import { getUndoDeadline, undoCheckIn } from './undo.ts';

const AttendeeParamsSchema = FairParamsSchema.extend({ reservationId: z.uuid() });

export function registerAttendeeRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;

  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/attendee-counts',
      summary: "Count the fair's reservations, check-ins and exits",
      ...allowRoles(dependencies, ['staff']),
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(AttendeeCountsSchema),
    }),
    async (context) =>
      context.json(await countAttendees(pool, context.req.valid('param').fairId), 200),
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/fairs/{fairId}/attendees/search',
      summary: 'Look up attendees by name, kana, e-mail address or reservation number',
      description: 'This is a POST so that names and addresses stay out of proxy logs.',
      ...allowRoles(dependencies, ['staff']),
      request: { params: FairParamsSchema, body: describeJsonBody(AttendeeSearchSchema) },
      responses: describeJsonResponse(createPageSchema(ListedAttendeeSchema)),
    }),
    async (context) => {
      const { fairId } = context.req.valid('param');
      return context.json(await searchAttendees(pool, fairId, context.req.valid('json')), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/attendees/{reservationId}',
      summary: 'Get an attendee with the history of their check-in',
      ...allowRoles(dependencies, ['staff']),
      request: { params: AttendeeParamsSchema },
      responses: describeJsonResponse(AttendeeDetailSchema),
    }),
    async (context) => {
      const { fairId, reservationId } = context.req.valid('param');
      const attendance = await getAttendance(pool, fairId, reservationId);
      const undoableUntil = getUndoDeadline(attendance, clock.now());
      const actions = await listCheckInActions(pool, reservationId);
      return context.json({ ...attendance.attendee, undoableUntil, actions }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/fairs/{fairId}/attendees/{reservationId}/check-in',
      summary: 'Undo a check-in and take its points back',
      ...allowRoles(dependencies, ['staff']),
      request: { params: AttendeeParamsSchema },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const staffId = context.var.user.id;
      await undoCheckIn(dependencies, { ...context.req.valid('param'), staffId });
      return context.body(null, 204);
    },
  );
}
