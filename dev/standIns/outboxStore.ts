import type { Draft, OutboxStore, UnsentMessage } from '../../src/device/outboxStore';
import type { KeyValueStore } from '../../src/device/storage';

interface UserData {
  messages: Record<string, UnsentMessage>;
  drafts: Record<string, Draft>;
}

/** Keeps each user's data as one JSON value, whose key order is the order of the messages. */
export function createOutboxStoreStandIn(storage: KeyValueStore): OutboxStore {
  let lastAccess: Promise<unknown> = Promise.resolve();

  function accessData<Result>(userId: string, access: (data: UserData) => Result): Promise<Result> {
    const key = `outbox.${userId}`;
    const result = lastAccess.then(async () => {
      const data = JSON.parse((await storage.getItem(key)) ?? '{"messages":{},"drafts":{}}');
      const value = access(data);
      await storage.setItem(key, JSON.stringify(data));
      return value;
    });
    lastAccess = result;
    return result;
  }

  return {
    listMessages: (userId) => accessData(userId, ({ messages }) => Object.values(messages)),
    saveMessage: (userId, message) =>
      accessData(userId, ({ messages }) => void (messages[message.clientId] = message)),
    deleteMessage: (userId, clientId) =>
      accessData(userId, ({ messages }) => void delete messages[clientId]),
    listDrafts: (userId) =>
      accessData(userId, ({ drafts }) => Object.values(drafts).filter(({ text }) => text !== '')),
    saveDraft: (userId, draft) =>
      accessData(userId, ({ drafts }) => void (drafts[draft.conversationId] = draft)),
    deleteUserData: (userId) =>
      accessData(userId, (data) => void Object.assign(data, { messages: {}, drafts: {} })),
  };
}
