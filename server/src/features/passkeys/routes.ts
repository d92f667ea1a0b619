import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { RoleSchema } from '../../enums.ts';
import { allowRoles, PUBLIC_ACCESS } from '../../http/access.ts';
import { getClientAddress } from '../../http/clientAddress.ts';
import {
  createListSchema,
  describeJsonBody,
  describeJsonResponse,
  EMPTY_RESPONSE,
} from '../../http/contract.ts';
import { ApiError } from '../../http/errors.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { SignInSchema } from '../auth/service.ts';
import { finishAssertion, startAssertion } from './assertion.ts';
import { registerAssociationRoutes } from './associationRoutes.ts';
import { deletePasskey, listPasskeys } from './queries.ts';
import { finishRegistration, startRegistration } from './registration.ts';
import {
  AssertionSchema,
  CreationOptionsSchema,
  PasskeySchema,
  RegistrationSchema,
  RequestOptionsSchema,
} from './schemas.ts';

export function registerPasskeyRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { config, pool } = dependencies;
  registerAssociationRoutes(app, config);

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/passkey/register/options',
      summary: 'Start the registration of a passkey',
      ...allowRoles(dependencies, RoleSchema.options),
      responses: describeJsonResponse(CreationOptionsSchema),
    }),
    async (context) =>
      context.json(await startRegistration(dependencies, context.var.user.id), 200),
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/passkey/register/verify',
      summary: 'Verify and store a new passkey',
      ...allowRoles(dependencies, RoleSchema.options),
      request: { body: describeJsonBody(RegistrationSchema) },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      await finishRegistration(dependencies, context.var.user.id, context.req.valid('json'));
      return context.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/passkey/assert/options',
      summary: 'Start a sign-in with a passkey',
      ...PUBLIC_ACCESS,
      responses: describeJsonResponse(RequestOptionsSchema),
    }),
    async (context) => {
      const clientAddress = getClientAddress(context.env.incoming, config);
      return context.json(await startAssertion(dependencies, clientAddress), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/passkey/assert/verify',
      summary: 'Exchange a passkey assertion for a session',
      ...PUBLIC_ACCESS,
      request: { body: describeJsonBody(AssertionSchema) },
      responses: describeJsonResponse(SignInSchema),
    }),
    async (context) => {
      const clientAddress = getClientAddress(context.env.incoming, config);
      const assertion = context.req.valid('json');
      return context.json(await finishAssertion(dependencies, clientAddress, assertion), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/passkeys',
      summary: "List the user's passkeys, newest first",
      ...allowRoles(dependencies, RoleSchema.options),
      responses: describeJsonResponse(createListSchema(PasskeySchema)),
    }),
    async (context) => context.json({ items: await listPasskeys(pool, context.var.user.id) }, 200),
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/me/passkeys/{passkeyId}',
      summary: 'Remove a passkey',
      ...allowRoles(dependencies, RoleSchema.options),
      request: { params: z.object({ passkeyId: z.uuid() }) },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const { passkeyId } = context.req.valid('param');
      if (!(await deletePasskey(pool, context.var.user.id, passkeyId))) {
        throw new ApiError('not_found', `The user has no passkey ${passkeyId}`);
      }
      return context.body(null, 204);
    },
  );
}
