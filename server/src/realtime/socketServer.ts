import type { Server } from 'node:http';
import type { Dependencies } from '../dependencies.ts';

export interface SocketServer {
  close(): Promise<void>;
}

export async function startSocketServer(
  { logger }: Dependencies,
  httpServer: Server,
): Promise<SocketServer> {
  httpServer.on('upgrade', (_request, socket) => socket.destroy());
  return { close: async () => logger.debug('Socket server closed') };
}
