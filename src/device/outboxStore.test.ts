import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js';
import { createNativeOutboxStore } from './outboxStore';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

// sql.js is SQLite compiled to WebAssembly, so these tests run the store's real statements.
beforeEach(async () => {
  const { Database } = await initSqlJs();
  const database = new Database();
  jest.mocked(openDatabaseAsync).mockResolvedValue({
    execAsync: async (sql) => void database.exec(sql),
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
  });
});

function createUnsentMessage(clientId, values = {}) {
  const createdAt = '2027-01-23T02:00:00.000Z';
  const body = "It's 😀; DROP TABLE drafts";
  return {
    clientId,
    conversationId: 'conversation-1',
    body,
    createdAt,
    refusalCode: null,
    ...values,
  };
}

test('keeps messages in their order across a restart', async () => {
  const store = createNativeOutboxStore();
  const messages = ['c', 'a', 'b'].map((clientId) => createUnsentMessage(clientId));

  await Promise.all(messages.map((message) => store.saveMessage('user-1', message)));

  expect(await createNativeOutboxStore().listMessages('user-1')).toEqual(messages);
});

test('records a refusal without moving the message', async () => {
  const store = createNativeOutboxStore();
  const refusedMessage = createUnsentMessage('a', { refusalCode: 'conversation_locked' });
  await store.saveMessage('user-1', createUnsentMessage('a'));
  await store.saveMessage('user-1', createUnsentMessage('b'));

  await store.saveMessage('user-1', refusedMessage);

  expect(await store.listMessages('user-1')).toEqual([refusedMessage, createUnsentMessage('b')]);
});

test('deletes one message', async () => {
  const store = createNativeOutboxStore();
  await store.saveMessage('user-1', createUnsentMessage('a'));
  await store.saveMessage('user-1', createUnsentMessage('b'));

  await store.deleteMessage('user-1', 'a');

  expect(await store.listMessages('user-1')).toMatchObject([{ clientId: 'b' }]);
});

test.each([
  ['Hello', [{ conversationId: 'conversation-1', text: 'Hello' }]],
  ['', []],
])('replaces a draft with "%s"', async (text, expectedDrafts) => {
  const store = createNativeOutboxStore();
  await store.saveDraft('user-1', { conversationId: 'conversation-1', text: 'Hel' });

  await store.saveDraft('user-1', { conversationId: 'conversation-1', text });

  expect(await store.listDrafts('user-1')).toEqual(expectedDrafts);
});

test("deletes one user's data and keeps another's", async () => {
  const store = createNativeOutboxStore();
  const countRows = async (userId) =>
    [...(await store.listMessages(userId)), ...(await store.listDrafts(userId))].length;
  for (const userId of ['user-1', 'user-2']) {
    await store.saveMessage(userId, createUnsentMessage(userId));
    await store.saveDraft(userId, { conversationId: 'conversation-1', text: 'Hello' });
  }

  await store.deleteUserData('user-1');

  expect([await countRows('user-1'), await countRows('user-2')]).toEqual([0, 2]);
});

test('lists each user who has a message or a draft once', async () => {
  const store = createNativeOutboxStore();
  await store.saveMessage('user-1', createUnsentMessage('a'));
  await store.saveMessage('user-1', createUnsentMessage('b'));
  await store.saveDraft('user-2', { conversationId: 'conversation-1', text: 'Hello' });

  expect(await store.listUserIds()).toEqual(['user-1', 'user-2']);
});

test('opens the database again after a failure', async () => {
  jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('The disk is full'));
  const store = createNativeOutboxStore();

  await expect(store.listMessages('user-1')).rejects.toThrow('The disk is full');

  expect(await store.listMessages('user-1')).toEqual([]);
});
