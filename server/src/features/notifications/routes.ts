import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { RoleSchema } from '../../enums.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, EMPTY_RESPONSE } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { createPageSchema, TimeCursorQuerySchema } from '../../http/pagination.ts';
import { listNotifications, markNotificationsRead } from './inbox.ts';
import { getPreferences, registerPushToken, updatePreferences } from './preferences.ts';
import {
  NotificationPrefSchema,
  NotificationSchema,
  PushCategorySchema,
  PushDataSchema,
  PushTokenSchema,
} from './schemas.ts';

export function registerNotificationRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { pool } = dependencies;
  app.openAPIRegistry.register('PushCategory', PushCategorySchema);
  app.openAPIRegistry.register('PushData', PushDataSchema);

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/notifications',
      summary: 'List announcements, publishing digests and reminders, newest first',
      ...allowRoles(dependencies, ['seeker']),
      request: { query: TimeCursorQuerySchema },
      responses: describeJsonResponse(
        createPageSchema(NotificationSchema).extend({ unreadCount: z.int() }),
      ),
    }),
    async (context) => {
      const { cursor } = context.req.valid('query');
      return context.json(await listNotifications(pool, context.var.user.id, cursor), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/me/notifications/read',
      summary: 'Mark a notification and every older one as read',
      ...allowRoles(dependencies, ['seeker']),
      request: { body: describeJsonBody(z.object({ lastId: z.uuid() })) },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const { lastId } = context.req.valid('json');
      await markNotificationsRead(dependencies, context.var.user.id, lastId);
      return context.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/notification-preferences',
      summary: 'Get the push category switches',
      ...allowRoles(dependencies, RoleSchema.options),
      responses: describeJsonResponse(NotificationPrefSchema),
    }),
    async (context) => context.json(await getPreferences(pool, context.var.user.id), 200),
  );

  app.openapi(
    createRoute({
      method: 'patch',
      path: '/me/notification-preferences',
      summary: 'Change push category switches',
      ...allowRoles(dependencies, RoleSchema.options),
      request: { body: describeJsonBody(NotificationPrefSchema.partial()) },
      responses: describeJsonResponse(NotificationPrefSchema),
    }),
    async (context) => {
      const changes = context.req.valid('json');
      return context.json(await updatePreferences(pool, context.var.user.id, changes), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/me/push-token',
      summary: "Register the phone's native push token until this session ends",
      ...allowRoles(dependencies, RoleSchema.options),
      request: { body: describeJsonBody(PushTokenSchema) },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      await registerPushToken(dependencies, context.var.user, context.req.valid('json'));
      return context.body(null, 204);
    },
  );
}
