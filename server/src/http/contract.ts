import { z } from '@hono/zod-openapi';
import { ErrorBodySchema } from './errors.ts';

const errorResponse = {
  description: 'Error',
  content: { 'application/json': { schema: ErrorBodySchema } },
};

export const ERROR_RESPONSES = { '4XX': errorResponse, '5XX': errorResponse };

export function describeJsonBody<Schema extends z.ZodType>(schema: Schema) {
  // Without `required`, zod-openapi skips the validation of an absent body.
  return { required: true, content: { 'application/json': { schema } } } as const;
}

export function describeJsonResponse<Schema extends z.ZodType>(schema: Schema) {
  return {
    200: { description: 'Success', content: { 'application/json': { schema } } },
    ...ERROR_RESPONSES,
  };
}

export const EMPTY_RESPONSE = {
  204: { description: 'Success' },
  ...ERROR_RESPONSES,
};

export function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item) });
}

export const FairParamsSchema = z.object({ fairId: z.uuid().toLowerCase() });
