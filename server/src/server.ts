import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Dependencies } from './dependencies.ts';
import { startSocketServer } from './realtime/socketServer.ts';

const SHUTDOWN_TIMEOUT_MS = 15_000;

const HTTP_TIMEOUTS = {
  headersTimeout: 10_000,
  requestTimeout: 15_000,
  connectionsCheckingInterval: 5_000,
  // Longer than the usual 60 seconds of a proxy, so that the proxy closes an idle connection first.
  keepAliveTimeout: 75_000,
};

type FetchHandler = Parameters<typeof getRequestListener>[0];

interface RunningServer {
  port: number;
  /** Stops listening, closes the sockets and waits for the requests in flight. */
  close(): Promise<void>;
}

/** Serves `app` and the WebSocket endpoint on `config.PORT`, on all interfaces or on `host`. */
export async function startServer(
  dependencies: Dependencies,
  app: { fetch: FetchHandler },
  host?: string,
): Promise<RunningServer> {
  const handleRequest = getRequestListener(app.fetch);
  const openResponses = new Set<ServerResponse>();
  const httpServer = createServer(HTTP_TIMEOUTS, (request, response) => {
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
    void handleRequest(request, response);
  });
  const socketServer = await startSocketServer(dependencies, httpServer);
  httpServer.listen({ port: dependencies.config.PORT, host });
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      httpServer.close();
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await socketServer.close();
      for (const response of openResponses) await once(response, 'close');
      clearTimeout(timeout);
      httpServer.closeAllConnections();
    },
  };
}
