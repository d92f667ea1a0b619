import { createRoute, z } from '@hono/zod-openapi';
import { queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { LanguageSchema, RoleSchema } from '../../enums.ts';
import { allowRoles, PUBLIC_ACCESS } from '../../http/access.ts';
import { describeJsonBody, describeJsonResponse, EMPTY_RESPONSE } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { getUser, UserSchema } from './currentUser.ts';
import { deleteAccount } from './deletion.ts';
import { DeletionSummarySchema, getDeletionSummary } from './deletionSummary.ts';

const OrganizerSchema = z
  .object({ name: z.string(), email: z.string(), termsUrl: z.string(), privacyUrl: z.string() })
  .openapi('Organizer');

export function registerAccountRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/me',
      summary: 'Get the signed-in user',
      ...allowRoles(dependencies, RoleSchema.options),
      responses: describeJsonResponse(UserSchema),
    }),
    async (context) => context.json(await getUser(dependencies, context.var.user.id), 200),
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

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/deletion-summary',
      summary: 'Get the points and gifts that a deletion would forfeit',
      ...allowRoles(dependencies, ['seeker']),
      responses: describeJsonResponse(DeletionSummarySchema),
    }),
    async (context) =>
      context.json(await getDeletionSummary(dependencies.pool, context.var.user.id), 200),
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/me',
      summary: 'Delete the account',
      ...allowRoles(dependencies, ['seeker']),
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      await deleteAccount(dependencies, context.var.user.id);
      return context.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/organizer',
      summary: "Get the organizer's contact, terms and privacy policy",
      ...PUBLIC_ACCESS,
      responses: describeJsonResponse(OrganizerSchema),
    }),
    (context) => {
      const { config } = dependencies;
      const organizer = {
        name: config.ORGANIZER_NAME,
        email: config.ORGANIZER_EMAIL,
        termsUrl: config.TERMS_URL,
        privacyUrl: config.PRIVACY_URL,
      };
      return context.json(organizer, 200);
    },
  );
}
