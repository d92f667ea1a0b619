import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { RoleSchema } from '../../enums.ts';
import { allowRoles } from '../../http/access.ts';
import { createListSchema, describeJsonResponse } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { listAttendedPastFairs, listUpcomingFairs } from './fairList.ts';
import { FairSchema } from './schemas.ts';

export function registerFairRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs',
      summary: 'List the fairs of today and later, nearest first',
      ...allowRoles(dependencies, RoleSchema.options),
      responses: describeJsonResponse(createListSchema(FairSchema)),
    }),
    async (context) =>
      context.json({ items: await listUpcomingFairs(dependencies, context.var.user.id) }, 200),
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/past-fairs',
      summary: 'List the past fairs that the seeker attended, newest first',
      ...allowRoles(dependencies, ['seeker']),
      responses: describeJsonResponse(createListSchema(FairSchema)),
    }),
    async (context) =>
      context.json({ items: await listAttendedPastFairs(dependencies, context.var.user.id) }, 200),
  );
}
