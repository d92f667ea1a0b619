import type {
  PushCategory,
  PushPayload,
  PushSender,
} from '../src/features/notifications/pushSender.ts';

export class FakePushSender implements PushSender {
  readonly sent: { userId: string; category: PushCategory; payload: PushPayload }[] = [];

  async send(userId: string, category: PushCategory, payload: PushPayload): Promise<void> {
    this.sent.push({ userId, category, payload });
  }
}
