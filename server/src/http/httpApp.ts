import { randomUUID } from 'node:crypto';
import type { HttpBindings } from '@hono/node-server';
import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, toApiError } from './errors.ts';

const MAX_BODY_BYTES = 64 * 1024;

interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { requestId: string };
}
export type HttpApp = OpenAPIHono<HttpEnvironment>;

function sendError(context: Context<HttpEnvironment>, error: ApiError) {
  const { code, message, fieldErrors, status } = error;
  return context.json({ code, message, requestId: context.var.requestId, fieldErrors }, status);
}

function rejectLargeBody(): never {
  throw new ApiError('payload_too_large', `Request body exceeds ${MAX_BODY_BYTES} bytes`);
}

const limitChunkedBodySize = bodyLimit({ maxSize: MAX_BODY_BYTES, onError: rejectLargeBody });

// bodyLimit makes the Node adapter build a web Request and stream, which a declared length avoids.
const limitBodySize: MiddlewareHandler = (context, next) => {
  if (context.req.header('Transfer-Encoding')) return limitChunkedBodySize(context, next);
  if (Number(context.req.header('Content-Length')) > MAX_BODY_BYTES) rejectLargeBody();
  return next();
};

/** Creates the Hono app with the middleware and error handling that every route shares. */
export function createHttpApp({ clock, logger }: Dependencies): HttpApp {
  const app = new OpenAPIHono<HttpEnvironment>({
    defaultHook(result) {
      if (result.success) return;
      const fieldErrors = result.error.issues.map(({ path, message }) => ({
        field: path.join('.'),
        message,
      }));
      throw new ApiError('validation_failed', `Invalid request ${result.target}`, fieldErrors);
    },
  });

  app.use(async (context, next) => {
    const startedAt = performance.now();
    const requestId = randomUUID();
    context.set('requestId', requestId);
    context.header('X-Request-Id', requestId);
    context.header('X-Server-Time', clock.now().toISOString());
    context.header('Cache-Control', 'no-store');
    await next();
    // The route pattern is logged instead of the URL, whose query can hold a name or an address.
    logger.info({
      requestId,
      method: context.req.method,
      route: routePath(context, -1),
      status: context.res.status,
      durationMs: Math.round(performance.now() - startedAt),
    });
  });

  app.use(limitBodySize);

  app.notFound((context) => sendError(context, new ApiError('not_found', 'No such route')));

  app.onError((err, context) => {
    if (err instanceof HTTPException && err.status < 500) {
      return sendError(context, new ApiError('validation_failed', err.message));
    }
    if (err === context.env.incoming.errored) {
      return sendError(context, new ApiError('validation_failed', 'Request body was aborted'));
    }
    return sendError(context, toApiError(err, logger.child({ requestId: context.var.requestId })));
  });

  return app;
}
