import { z } from '@hono/zod-openapi';
import {
  MessageReadEventSchema,
  MessageSchema,
  MessageSendEventSchema,
} from '../features/chat/schemas.ts';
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

/** Adds the socket's events to the OpenAPI document, from which the app's types are generated. */
export function registerSocketContract(app: HttpApp): void {
  app.openAPIRegistry.register('SocketProtocol', SocketProtocolSchema);
  app.openAPIRegistry.register('ChangeEvent', ChangeEventSchema);
  app.openAPIRegistry.register(
    'ClientEvent',
    ClientEventSchema.describe(
      `A JSON frame that a client sends on GET ${SOCKET_PATH}. The handshake offers two ` +
        'subprotocols: SocketProtocol, then the session token.',
    ),
  );
  app.openAPIRegistry.register(
    'ServerEvent',
    ServerEventSchema.describe(`A JSON frame that the server sends on GET ${SOCKET_PATH}.`),
  );
}
