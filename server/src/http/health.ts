import { createRoute, z } from '@hono/zod-openapi';
import { queryRow } from '../db/query.ts';
import type { Dependencies } from '../dependencies.ts';
import { PUBLIC_ACCESS } from './access.ts';
import { describeJsonResponse } from './contract.ts';
import type { HttpApp } from './httpApp.ts';

export function registerHealthRoute(app: HttpApp, { pool }: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/health',
      summary: 'Check that the server reaches its database',
      ...PUBLIC_ACCESS,
      responses: describeJsonResponse(z.object({ status: z.literal('ok') })),
    }),
    async (context) => {
      await queryRow(pool, 'SELECT 1');
      return context.json({ status: 'ok' as const }, 200);
    },
  );
}
