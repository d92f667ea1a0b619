import type { z } from '@hono/zod-openapi';
import type { PushCategorySchema, PushData } from './schemas.ts';

export type PushCategory = z.infer<typeof PushCategorySchema>;

/** The payload of a `send_push` job. */
export type PushRequest = PushData & { userId: string };

export interface PushPayload {
  title: string;
  body: string;
  data: PushData;
}

export interface PushSender {
  send(userId: string, category: PushCategory, payload: PushPayload): Promise<void>;
}
