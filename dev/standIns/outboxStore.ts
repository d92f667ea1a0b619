import type { Draft, OutboxStore, UnsentMessage } from '../../src/device/outboxStore';
import type { KeyValueStore } from '../../src/device/storage';

interface UserData {
  messages: Record<string, UnsentMessage>;
  drafts: Record<string, Draft>;
}

const STORAGE_KEY = 'outbox';

/** Keeps all users' data as one JSON value, whose key order is the order of the messages. */
export function createOutboxStoreStandIn(storage: KeyValueStore): OutboxStore {
  let lastAccess: Promise<unknown> = Promise.resolve();

  function accessUsers<Result>(access: (users: Record<string, UserData>) => Result) {
    const result = lastAccess.then(async () => {
      const users = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? '{}');
      const value = access(users);
      await storage.setItem(STORAGE_KEY, JSON.stringify(users));
      return value;
    });
    lastAccess = result;
    return result;
  }

  function accessData<Result>(userId: string, access: (data: UserData) => Result) {
    return accessUsers((users) => access((users[userId] ??= { messages: {}, drafts: {} })));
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
    deleteUserData: (userId) => accessUsers((users) => void delete users[userId]),
    listUserIds: () => accessUsers(Object.keys),
  };
}
