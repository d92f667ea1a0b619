import { createRoute } from '@hono/zod-openapi';
import { compress } from 'hono/compress';
import type { Dependencies } from '../../dependencies.ts';
import { allowRoles } from '../../http/access.ts';
import {
  createListSchema,
  describeJsonBody,
  describeJsonResponse,
  EMPTY_RESPONSE,
  FairParamsSchema,
} from '../../http/contract.ts';
import type { HttpApp } from '../../http/httpApp.ts';
import { getCompanyDetail, listExhibits } from './exhibits.ts';
import { deleteSavedCompany, listSavedCompanies, saveCompany } from './savedCompanies.ts';
import {
  CompanyDetailSchema,
  CompanyParamsSchema,
  ExhibitSchema,
  SavedCompanyInputSchema,
  SavedCompanySchema,
} from './schemas.ts';

export function registerExhibitRoutes(app: HttpApp, dependencies: Dependencies): void {
  const { pool, clock } = dependencies;
  const seekerAccess = allowRoles(dependencies, ['seeker']);

  // This is the API's largest response, and it is often loaded over a venue's crowded network.
  app.use('/fairs/:fairId/exhibits', compress());
  app.openapi(
    createRoute({
      method: 'get',
      path: '/fairs/{fairId}/exhibits',
      summary: 'List every visible exhibit of a fair, with its company and job postings',
      ...seekerAccess,
      request: { params: FairParamsSchema },
      responses: describeJsonResponse(createListSchema(ExhibitSchema)),
    }),
    async (context) => {
      const { fairId } = context.req.valid('param');
      const items = await listExhibits(dependencies, context.var.user.id, fairId);
      return context.json({ items }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/companies/{companyId}',
      summary: 'Get a company that has a visible exhibit or that the seeker has met',
      ...seekerAccess,
      request: { params: CompanyParamsSchema },
      responses: describeJsonResponse(CompanyDetailSchema),
    }),
    async (context) => {
      const { companyId } = context.req.valid('param');
      const detail = await getCompanyDetail(dependencies, context.var.user.id, companyId);
      return context.json(detail, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'get',
      path: '/me/saved-companies',
      summary: "List the seeker's saved companies with their private notes",
      ...seekerAccess,
      responses: describeJsonResponse(createListSchema(SavedCompanySchema)),
    }),
    async (context) => {
      const items = await listSavedCompanies(pool, context.var.user.id, clock.now());
      return context.json({ items }, 200);
    },
  );

  app.openapi(
    createRoute({
      method: 'put',
      path: '/me/saved-companies/{companyId}',
      summary: 'Save a company, or change its private note',
      ...seekerAccess,
      request: { params: CompanyParamsSchema, body: describeJsonBody(SavedCompanyInputSchema) },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      const { companyId } = context.req.valid('param');
      const { note } = context.req.valid('json');
      await saveCompany(dependencies, { userId: context.var.user.id, companyId, note });
      return context.body(null, 204);
    },
  );

  app.openapi(
    createRoute({
      method: 'delete',
      path: '/me/saved-companies/{companyId}',
      summary: 'Remove a saved company and its note',
      ...seekerAccess,
      request: { params: CompanyParamsSchema },
      responses: EMPTY_RESPONSE,
    }),
    async (context) => {
      await deleteSavedCompany(pool, context.var.user.id, context.req.valid('param').companyId);
      return context.body(null, 204);
    },
  );
}
