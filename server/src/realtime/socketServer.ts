import { randomUUID } from 'node:crypto';
import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Dependencies } from '../dependencies.ts';
import type { SessionUser } from '../features/auth/sessions.ts';
import { ConnectionRegistry, pingConnections, sendEvent } from './connections.ts';
import { CLOSE_CODES } from './contract.ts';
import { startEventListener } from './eventListener.ts';
import { createEventRouter } from './eventRouter.ts';
import { createFrameHandler } from './frameHandler.ts';
import { authenticateHandshake, refuseHandshake, SOCKET_PROTOCOL } from './handshake.ts';

export const HEARTBEAT_INTERVAL_MS = 30_000;
// A message of 2,000 emoji takes 24,000 bytes if its JSON escapes every surrogate.
export const MAX_FRAME_BYTES = 32 * 1024;
const CLOSE_TIMEOUT_MS = 2_000;

interface SocketServer {
  close(): Promise<void>;
}

async function closeSockets(webSocketServer: WebSocketServer): Promise<void> {
  const { clients } = webSocketServer;
  const timer = setTimeout(() => clients.forEach((socket) => socket.terminate()), CLOSE_TIMEOUT_MS);
  clients.forEach((socket) => socket.close(CLOSE_CODES.goingAway, 'Server is stopping'));
  await new Promise((resolve) => webSocketServer.close(resolve));
  clearTimeout(timer);
}

/** Serves `GET /ws` on `httpServer`. */
export async function startSocketServer(
  dependencies: Dependencies,
  httpServer: Server,
): Promise<SocketServer> {
  const { logger } = dependencies;
  const registry = new ConnectionRegistry();
  const router = createEventRouter(dependencies, registry);
  const frameHandler = createFrameHandler(dependencies);
  const webSocketServer = new WebSocketServer({
    noServer: true,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: () => SOCKET_PROTOCOL,
  });

  function acceptSocket(socket: WebSocket, user: SessionUser): void {
    const connection = { id: randomUUID(), socket, user, isAwaitingPong: false };
    registry.add(connection);
    socket.on('close', () => registry.remove(connection));
    socket.on('error', (err) => logger.info({ err }, 'Socket closed by a protocol error'));
    socket.on('pong', () => (connection.isAwaitingPong = false));
    socket.on('message', (data) => void frameHandler.handleFrame(connection, data.toString()));
  }

  async function upgradeRequest(request: IncomingMessage, stream: Duplex, head: Buffer) {
    // Without a listener, a connection reset during the session lookup would end the process.
    stream.on('error', () => stream.destroy());
    try {
      const user = await authenticateHandshake(dependencies, request);
      webSocketServer.handleUpgrade(request, stream, head, (socket) => acceptSocket(socket, user));
    } catch (error) {
      refuseHandshake(dependencies, stream, error);
    }
  }

  const stopListener = await startEventListener(dependencies, {
    onEvent: router.routeEvent,
    onListening() {
      router.verifySessions();
      sendEvent(registry.find(['everyone']), { type: 'events.missed' });
    },
  });
  const heartbeat = setInterval(() => {
    pingConnections(registry.find(['everyone']));
    router.verifySessions();
  }, HEARTBEAT_INTERVAL_MS);
  httpServer.on('upgrade', (request, stream, head) => void upgradeRequest(request, stream, head));

  return {
    async close() {
      clearInterval(heartbeat);
      await closeSockets(webSocketServer);
      await stopListener();
      await Promise.all([frameHandler.waitUntilIdle(), router.waitUntilIdle()]);
    },
  };
}
