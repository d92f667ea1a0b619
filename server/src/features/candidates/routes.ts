import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import {
  createListSchema,
  describeJsonBody,
  describeJsonResponse,
  FairParamsSchema,
} from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { selectCompanyExhibits } from './queries.ts';
import {
  CandidateNoteInputSchema,
  CandidatePageSchema,
  CandidateParamsSchema,
  CandidateQuerySchema,
  CandidateSchema,
  CandidateStatusInputSchema,
  CompanyExhibitSchema,
} from './schemas.ts';
import { getCandidate, listCandidates, setCandidateNote, setCandidateStatus } from './service.ts';

export function registerCandidateRoutes(app: HttpApp, dependencies: Dependencies): void {
  const recruiterAccess = allowRoles(dependencies, ['recruiter']);

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/exhibits',
      summary: "List the company's exhibits at past and upcoming fairs, oldest first",
      ...recruiterAccess,
      responses: describeJsonResponse(createListSchema(CompanyExhibitSchema)),
    }),
    async (context) => {
      const { pool, clock } = dependencies;
      const items = await selectCompanyExhibits(pool, context.var.user.companyId, clock.now());
      return context.json({ items }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/candidates',
      summary: "List the company's candidates at a fair, newest first",
      ...recruiterAccess,
      request: { params: FairParamsSchema, query: CandidateQuerySchema },
      responses: describeJsonResponse(CandidatePageSchema),
    }),
    async (context) => {
      const { companyId } = context.var.user;
      const { fairId } = context.req.valid('param');
      const query = context.req.valid('query');
      return context.json(await listCandidates(dependencies, companyId, fairId, query), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/candidates/{interviewId}',
      summary: "Get one of the company's candidates",
      ...recruiterAccess,
      request: { params: CandidateParamsSchema },
      responses: describeJsonResponse(CandidateSchema),
    }),
    async (context) => {
      const key = { companyId: context.var.user.companyId, ...context.req.valid('param') };
      return context.json(await getCandidate(dependencies, key), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/candidates/{interviewId}/status',
      summary: "Set the status that the company's recruiters share",
      ...recruiterAccess,
      request: {
        params: CandidateParamsSchema,
        body: describeJsonBody(CandidateStatusInputSchema),
      },
      responses: describeJsonResponse(CandidateSchema),
    }),
    async (context) => {
      const key = { companyId: context.var.user.companyId, ...context.req.valid('param') };
      const { status } = context.req.valid('json');
      return context.json(await setCandidateStatus(dependencies, key, status), 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/candidates/{interviewId}/note',
      summary: "Set the note that the company's recruiters share, unless it changed meanwhile",
      ...recruiterAccess,
      request: { params: CandidateParamsSchema, body: describeJsonBody(CandidateNoteInputSchema) },
      responses: describeJsonResponse(CandidateSchema),
    }),
    async (context) => {
      const key = { companyId: context.var.user.companyId, ...context.req.valid('param') };
      const input = context.req.valid('json');
      return context.json(await setCandidateNote(dependencies, key, input), 200);
    },
  );
}
