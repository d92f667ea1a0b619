import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Dependencies } from './dependencies.ts';
import { startSocketServer } from './realtime/socketServer.ts';

type FetchHandler = Parameters<typeof getRequestListener>[0];

export interface RunningServer {
  port: number;
  close(): Promise<void>;
}

/** Serves `app` and the WebSocket endpoint on `config.PORT`, on all interfaces or on `host`. */
export async function startServer(
  dependencies: Dependencies,
  app: { fetch: FetchHandler },
  host?: string,
): Promise<RunningServer> {
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer((request, response) => void handleRequest(request, response));
  const socketServer = await startSocketServer(dependencies, httpServer);
  httpServer.listen({ port: dependencies.config.PORT, host });
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      httpServer.close();
      httpServer.closeAllConnections();
      await socketServer.close();
    },
  };
}
