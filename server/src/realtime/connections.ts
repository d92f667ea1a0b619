import type { WebSocket } from 'ws';
import type { Dependencies } from '../dependencies.ts';
import { filterActiveSessionIds, type SessionUser } from '../features/auth/sessions.ts';
import { CLOSE_CODES, type ServerEvent } from './contract.ts';
import type { Audience } from './events.ts';

const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface Connection {
  id: string;
  socket: WebSocket;
  user: SessionUser;
  isAwaitingPong: boolean;
}

function getUserAudiences(user: SessionUser): Audience[] {
  const audiences: Audience[] = ['everyone', `user:${user.id}`];
  if (user.role === 'staff') audiences.push('staff');
  if (user.role === 'recruiter') audiences.push(`company:${user.companyId}`);
  return audiences;
}

/** The open connections of this process, indexed by audience. */
export class ConnectionRegistry {
  private readonly connectionsByAudience = new Map<Audience, Set<Connection>>();

  add(connection: Connection): void {
    for (const audience of getUserAudiences(connection.user)) {
      const connections = this.connectionsByAudience.get(audience) ?? new Set();
      this.connectionsByAudience.set(audience, connections.add(connection));
    }
  }

  remove(connection: Connection): void {
    for (const audience of getUserAudiences(connection.user)) {
      const connections = this.connectionsByAudience.get(audience);
      connections?.delete(connection);
      if (connections?.size === 0) this.connectionsByAudience.delete(audience);
    }
  }

  /** Returns each connection that belongs to one of `audiences`, once. */
  find(audiences: Audience[]): Connection[] {
    const matches = audiences.flatMap((audience) => [
      ...(this.connectionsByAudience.get(audience) ?? []),
    ]);
    return [...new Set(matches)];
  }
}

export function sendEvent(connections: Connection[], event: ServerEvent): void {
  const frame = JSON.stringify(event);
  for (const { socket } of connections) {
    // A client that does not read its frames catches up after it reconnects.
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else if (socket.readyState === socket.OPEN) socket.send(frame);
  }
}

/** Terminates the connections that have not answered the previous ping, and pings the others. */
export function pingConnections(connections: Connection[]): void {
  for (const connection of connections) {
    if (connection.isAwaitingPong) connection.socket.terminate();
    else connection.socket.ping();
    connection.isAwaitingPong = true;
  }
}

/** Closes the connections whose session has expired or been revoked, or whose user is inactive. */
export async function closeEndedSessions(
  dependencies: Dependencies,
  connections: Connection[],
): Promise<void> {
  if (connections.length === 0) return;
  const sessionIds = connections.map(({ user }) => user.sessionId);
  const activeIds = await filterActiveSessionIds(dependencies, sessionIds);
  for (const { socket, user } of connections) {
    if (!activeIds.has(user.sessionId)) socket.close(CLOSE_CODES.sessionEnded, 'Session ended');
  }
}
