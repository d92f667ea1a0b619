import { z } from '@hono/zod-openapi';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.ts';
import { sendMessage } from '../features/chat/messages.ts';
import { ApiError, toApiError } from '../http/errors.ts';
import { sendEvent, type Connection } from './connections.ts';
import { ClientEventSchema, CLOSE_CODES, type ServerEvent } from './contract.ts';
import { SerialQueue } from './serialQueue.ts';

/** A socket's frames past `maxCount` are refused, and past `closeCount` the socket is closed. */
export const FRAME_LIMIT = { maxCount: 100, closeCount: 200, windowSeconds: 10 };

const IdentifiedFrameSchema = z.object({ clientId: z.string().max(64) });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createRefusal(frame: unknown, { code, message }: ApiError): ServerEvent {
  const clientId = IdentifiedFrameSchema.safeParse(frame).data?.clientId;
  return clientId === undefined
    ? { type: 'frame.refused', code, message }
    : { type: 'message.refused', clientId, code, message };
}

async function answerFrame(
  dependencies: Dependencies,
  { user }: Connection,
  frame: unknown,
): Promise<ServerEvent> {
  const { data: event, error } = ClientEventSchema.safeParse(frame);
  if (error) return createRefusal(frame, new ApiError('validation_failed', z.prettifyError(error)));
  if (event.type === 'ping') return { type: 'pong' };
  if (user.role === 'staff') {
    return createRefusal(frame, new ApiError('forbidden', 'Role staff cannot send messages'));
  }
  try {
    const message = await sendMessage(dependencies, user, event);
    return { type: 'message.ack', clientId: event.clientId, message };
  } catch (error) {
    return createRefusal(frame, toApiError(error, dependencies.logger));
  }
}

/** Answers each socket's frames one at a time, so that messages keep the order of sending. */
export function createFrameHandler(dependencies: Dependencies) {
  const { maxCount, closeCount, windowSeconds } = FRAME_LIMIT;
  const limiter = new RateLimiterMemory({ points: maxCount, duration: windowSeconds });
  const queue = new SerialQueue<Connection>((err) =>
    dependencies.logger.error({ err }, 'Failed to answer a frame'),
  );

  async function handleFrame(connection: Connection, text: string): Promise<void> {
    const { socket } = connection;
    const { consumedPoints: frameCount } = await limiter.penalty(connection.id);
    const frame = parseJson(text);

    if (frameCount > closeCount) {
      socket.close(CLOSE_CODES.policyViolation, 'Too many frames');
    } else if (frameCount > maxCount) {
      const message = `A socket may send ${maxCount} frames in ${windowSeconds} seconds`;
      sendEvent([connection], createRefusal(frame, new ApiError('rate_limited', message)));
    } else {
      queue.enqueue(connection, async () => {
        // The socket can close while the frame waits, for example because its session ended.
        if (socket.readyState !== socket.OPEN) return;
        sendEvent([connection], await answerFrame(dependencies, connection, frame));
      });
    }
  }

  return { handleFrame, waitUntilIdle: () => queue.waitUntilIdle() };
}
