import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import { describeJsonResponse, FairParamsSchema } from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { getPointSummary, PointSummarySchema } from './summary.ts';

export function registerPointRoutes(app: HttpApp, dependencies: Dependencies): void {
  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/points',
      summary: "Get the seeker's balance at a fair and its entries, newest first",
      ...allowRoles(dependencies, ['seeker']),
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(PointSummarySchema),
    }),
    async (context) => {
      const { fairId } = context.req.valid('param');
      const summary = await getPointSummary(dependencies.pool, context.var.user.id, fairId);
      return context.json(summary, 200);
    },
  );
}
