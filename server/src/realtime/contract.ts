import { z } from '@hono/zod-openapi';
import { RoleSchema } from '../enums.ts';
import {
  MessageReadEventSchema,
  MessageSchema,
  MessageSendEventSchema,
} from '../features/chat/schemas.ts';
import { ERROR_RESPONSES } from '../http/contract.ts';
import { ErrorCodeSchema } from '../http/errors.ts';
import type { HttpApp } from '../http/httpApp.ts';
import { ChangeEventSchema } from './events.ts';

export const SOCKET_PATH = '/ws';

export const SocketProtocolSchema = z.enum(['meguri']).openapi('SocketProtocol');

export const CLOSE_CODES = { goingAway: 1001, policyViolation: 1008, sessionEnded: 4401 };

export const ClientEventSchema = z.discriminatedUnion('type', [
  MessageSendEventSchema,
  // React Native does not expose ping frames, so the app has a heartbeat of its own.
  z.object({ type: z.literal('ping') }),
]);

const refusal = { code: ErrorCodeSchema, message: z.string() };

const ServerEventSchema = z.union([
  ChangeEventSchema,
  z.object({ type: z.literal('message.new'), message: MessageSchema }),
  z.object({ type: z.literal('message.ack'), clientId: z.uuid(), message: MessageSchema }),
  z.object({ type: z.literal('message.refused'), clientId: z.string(), ...refusal }),
  MessageReadEventSchema,
  z
    .object({ type: z.literal('frame.refused'), ...refusal })
    .describe('Refuses a frame that has no clientId'),
  z
    .object({ type: z.literal('events.missed') })
    .describe('Events may have been lost, so the client must refetch its live data'),
  z.object({ type: z.literal('pong') }),
]);
export type ServerEvent = z.infer<typeof ServerEventSchema>;

/** Adds the socket and its events to the OpenAPI document, which generates the app's types. */
export function registerSocketContract({ openAPIRegistry: registry }: HttpApp): void {
  registry.registerPath({
    method: 'get',
    path: SOCKET_PATH,
    summary: 'Open the WebSocket',
    description:
      'The handshake offers two subprotocols: SocketProtocol, then the session token. ' +
      'The client then sends ClientEvent frames and receives ServerEvent frames.',
    'x-roles': RoleSchema.options,
    responses: { 101: { description: 'Switching protocols' }, ...ERROR_RESPONSES },
  });
  registry.register('SocketProtocol', SocketProtocolSchema);
  registry.register('ChangeEvent', ChangeEventSchema);
  registry.register('ClientEvent', ClientEventSchema);
  registry.register('ServerEvent', ServerEventSchema);
}
