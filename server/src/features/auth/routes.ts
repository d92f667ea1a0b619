import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { LanguageSchema, RoleSchema } from '../../enums.ts';
import { allowRoles, PUBLIC_ACCESS } from '../../http/access.ts';
import { getClientAddress } from '../../http/clientAddress.ts';
import { describeJsonBody, describeJsonResponse, EMPTY_RESPONSE } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { normalizeWidth } from '../../text/normalize.ts';
import { EmailSchema } from '../../text/schemas.ts';
import { sendSignInCode, SignInSchema, verifySignInCode } from './service.ts';
import { revokeSession } from './sessions.ts';

const CodeRequestSchema = z
  .object({ email: EmailSchema, language: LanguageSchema.optional() })
  .openapi('CodeRequest');

const CodeVerificationSchema = z
  .object({
    email: EmailSchema,
    code: z
      .string()
      .overwrite((code) => normalizeWidth(code).replace(/\s/g, ''))
      .regex(/^[0-9]{6}$/, 'Must be 6 digits'),
  })
  .openapi('CodeVerification');

export function registerAuthRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/code/request',
      summary: 'Send a sign-in code by e-mail',
      ...PUBLIC_ACCESS,
      request: { body: describeJsonBody(CodeRequestSchema) },
      responses: describeJsonResponse(z.object({ email: z.string() })),
    }),
    async (context) => {
      const { email, language = 'ja' } = context.req.valid('json');
      const clientAddress = getClientAddress(context.env.incoming, dependencies.config);
      await sendSignInCode(dependencies, { email, language, clientAddress });
      return context.json({ email }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'post',
      path: '/auth/code/verify',
      summary: 'Exchange a sign-in code for a session',
      ...PUBLIC_ACCESS,
      request: { body: describeJsonBody(CodeVerificationSchema) },
      responses: describeJsonResponse(SignInSchema),
    }),
    async (context) => {
      const clientAddress = getClientAddress(context.env.incoming, dependencies.config);
      const attempt = { ...context.req.valid('json'), clientAddress };
      return context.json(await verifySignInCode(dependencies, attempt), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/auth/session',
      summary: 'Sign out',
      ...allowRoles(dependencies, RoleSchema.options),
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      await revokeSession(dependencies, context.var.user);
      return context.body(null, 204);
    },
  );
}
