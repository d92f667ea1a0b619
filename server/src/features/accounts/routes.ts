import { createRoute, z } from '@hono/zod-openapi';
import { queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { LanguageSchema, RoleSchema } from '../../enums.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, EMPTY_RESPONSE } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { getUser, UserSchema } from './currentUser.ts';

export function registerAccountRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in user',
      ...allowRoles(dependencies, RoleSchema.options),
      responses: describeJsonResponse(UserSchema),
    }),
    async (context) => context.json(await getUser(dependencies.pool, context.var.user.id), 200),
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/me/language',
      summary: 'Set the language of pushes and mail',
      ...allowRoles(dependencies, RoleSchema.options),
      request: { body: describeJsonBody(z.object({ language: LanguageSchema })) },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      await queryRows(dependencies.pool, 'UPDATE users SET language = $2 WHERE id = $1', [
        context.var.user.id,
        context.req.valid('json').language,
      ]);
      return context.body(null, 204);
    },
  );
}
