import { randomUUID } from 'node:crypto';
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Dependencies } from '../dependencies.ts';
import { findSessionUser, type SessionUser } from '../features/auth/sessions.ts';
import { ApiError, toApiError } from '../http/errors.ts';
import { SOCKET_PATH, SocketProtocolSchema } from './contract.ts';

export const SOCKET_PROTOCOL = SocketProtocolSchema.enum.meguri;

/** Returns the user whose session token is the second subprotocol of `request`. */
export async function authenticateHandshake(
  dependencies: Dependencies,
  request: IncomingMessage,
): Promise<SessionUser> {
  if (request.url !== SOCKET_PATH) throw new ApiError('not_found', 'No such route');
  const [protocol, token] = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? [];
  const user =
    protocol === SOCKET_PROTOCOL && token && (await findSessionUser(dependencies, token));
  if (!user) {
    throw new ApiError(
      'unauthenticated',
      `Sec-WebSocket-Protocol must be "${SOCKET_PROTOCOL}, <valid session token>"`,
    );
  }
  return user;
}

export function refuseHandshake({ logger }: Dependencies, stream: Duplex, err: unknown): void {
  const requestId = randomUUID();
  const { status, code, message } = toApiError(err, logger.child({ requestId }));
  const body = JSON.stringify({ code, message, requestId });
  const lines = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
    '',
    body,
  ];
  stream.end(lines.join('\r\n'), () => stream.destroy());
}
