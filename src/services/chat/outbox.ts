import { randomUUID } from 'expo-crypto';
import type { Schemas } from '../../api/types';
import type { OutboxStore, UnsentMessage } from '../../device/outboxStore';
import type { ServerClock } from '../serverClock';
import { createStore } from '../store';

type ErrorCode = Schemas['ErrorCode'];

export const ACK_TIMEOUT_MS = 15_000;
// Together, the delays outlast one window of the server's rate limit.
export const RETRY_DELAYS_MS = [2000, 4000, 8000];
const TRANSIENT_CODES: ErrorCode[] = ['internal_error', 'service_unavailable', 'rate_limited'];

export type Outbox = ReturnType<typeof createOutbox>;

/**
 * The unsent messages of one user. A message is stored before it is sent, and stays until the
 * server acknowledges it. Each conversation has one send in flight, which keeps its order.
 */
export function createOutbox(store: OutboxStore, userId: string, serverClock: ServerClock) {
  const messages = createStore<UnsentMessage[]>([]);
  const timersByConversationId = new Map<string, ReturnType<typeof setTimeout>>();
  const retryCountsByClientId = new Map<string, number>();
  let sendEvent: ((event: Schemas['ClientEvent']) => void) | undefined;

  const loading = store.listMessages(userId).then((storedMessages) => {
    messages.setValue(storedMessages);
    sendNextMessages();
  });

  function findMessage(clientId: string): UnsentMessage | undefined {
    return messages.getValue().find((message) => message.clientId === clientId);
  }

  function pauseConversation(conversationId: string, durationMs: number): void {
    clearTimeout(timersByConversationId.get(conversationId));
    const timer = setTimeout(() => resumeConversation(conversationId), durationMs);
    timersByConversationId.set(conversationId, timer);
  }

  function resumeConversation(conversationId: string): void {
    clearTimeout(timersByConversationId.get(conversationId));
    timersByConversationId.delete(conversationId);
    sendNextMessages();
  }

  function sendNextMessages(): void {
    if (!sendEvent) return;
    for (const { conversationId, clientId, body, refusalCode } of messages.getValue()) {
      if (refusalCode !== null || timersByConversationId.has(conversationId)) continue;
      pauseConversation(conversationId, ACK_TIMEOUT_MS);
      sendEvent({ type: 'message.send', conversationId, clientId, body });
    }
  }

  function setRefusalCode(message: UnsentMessage, refusalCode: ErrorCode | null): void {
    const changedMessage = { ...message, refusalCode };
    retryCountsByClientId.delete(message.clientId);
    messages.setValue(
      messages.getValue().map((item) => (item === message ? changedMessage : item)),
    );
    void store.saveMessage(userId, changedMessage);
  }

  function deleteMessage(clientId: string): void {
    retryCountsByClientId.delete(clientId);
    messages.setValue(messages.getValue().filter((message) => message.clientId !== clientId));
    void store.deleteMessage(userId, clientId);
  }

  return {
    messages,
    deleteMessage,

    /** Rejects if the phone cannot store the message. */
    async addMessage(conversationId: string, body: string): Promise<void> {
      const createdAt = serverClock.now().toISOString();
      const message = {
        clientId: randomUUID(),
        conversationId,
        body,
        createdAt,
        refusalCode: null,
      };
      await loading;
      await store.saveMessage(userId, message);
      messages.setValue([...messages.getValue(), message]);
      sendNextMessages();
    },

    retryMessage(clientId: string): void {
      const message = findMessage(clientId);
      if (message) setRefusalCode(message, null);
      sendNextMessages();
    },

    handleAcknowledgement(clientId: string): void {
      const message = findMessage(clientId);
      if (!message) return;
      deleteMessage(clientId);
      resumeConversation(message.conversationId);
    },

    handleRefusal(clientId: string, code: ErrorCode): void {
      const message = findMessage(clientId);
      if (!message) return;
      const retryCount = retryCountsByClientId.get(clientId) ?? 0;
      const delayMs = TRANSIENT_CODES.includes(code) ? RETRY_DELAYS_MS[retryCount] : undefined;
      if (delayMs === undefined) {
        setRefusalCode(message, code);
        resumeConversation(message.conversationId);
      } else {
        retryCountsByClientId.set(clientId, retryCount + 1);
        pauseConversation(message.conversationId, delayMs);
      }
    },

    startSending(send: NonNullable<typeof sendEvent>): void {
      sendEvent = send;
      sendNextMessages();
    },

    stopSending(): void {
      sendEvent = undefined;
      timersByConversationId.forEach((timer) => clearTimeout(timer));
      timersByConversationId.clear();
    },
  };
}
