export type PushCategory = 'announcements' | 'publishing' | 'reminders' | 'messages' | 'points';

/** The payload of a `send_push` job. The job resolves its category and its text. */
export type PushRequest =
  | { kind: 'message_received'; userId: string; conversationId: string }
  | { kind: 'points_changed'; userId: string; fairId: string };

export interface PushPayload {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushSender {
  send(userId: string, category: PushCategory, payload: PushPayload): Promise<void>;
}
