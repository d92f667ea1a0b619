import { z } from '@hono/zod-openapi';
import type { MessageReadEvent } from '../features/chat/schemas.ts';

const fairId = z.uuid();
const conversationId = z.uuid();

/** Events that tell a client which of its queries are outdated. */
export const ChangeEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('fairs.changed') }),
  z.object({ type: z.literal('exhibits.changed') }),
  z.object({ type: z.literal('notifications.changed') }),
  z.object({ type: z.literal('checkIn.changed'), fairId }),
  z.object({ type: z.literal('points.changed'), fairId }),
  z.object({ type: z.literal('exit.changed'), fairId }),
  z.object({ type: z.literal('candidates.changed'), fairId }),
  z.object({ type: z.literal('conversation.changed'), conversationId }),
  z.object({ type: z.literal('conversation.unlocked'), conversationId }),
]);

/** What travels between processes. It holds ids only, because NOTIFY fails at 8,000 bytes. */
export type BusEvent =
  | z.infer<typeof ChangeEventSchema>
  | MessageReadEvent
  // Makes each process load the message and send it to its sockets as `message.new`.
  | { type: 'message.stored'; conversationId: string; messageId: string }
  // Makes each process verify the sessions of the audience's sockets and close the invalid ones.
  | { type: 'session.revoked' };

export type Audience = 'everyone' | 'staff' | `user:${string}` | `company:${string}`;

export interface AddressedEvent {
  audiences: Audience[];
  event: BusEvent;
}

export const EVENT_CHANNEL = 'meguri_events';
