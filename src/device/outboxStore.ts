import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Schemas } from '../api/types';

export interface UnsentMessage {
  clientId: string;
  conversationId: string;
  body: string;
  createdAt: string;
  /** Why the server refused the message, or null while it waits to be sent. */
  refusalCode: Schemas['ErrorCode'] | null;
}

export interface Draft {
  conversationId: string;
  text: string;
}

/** Each user's unsent messages and drafts. Operations take effect in the order of their calls. */
export interface OutboxStore {
  /** Returns the messages in the order in which they were first saved. */
  listMessages(userId: string): Promise<UnsentMessage[]>;
  saveMessage(userId: string, message: UnsentMessage): Promise<void>;
  deleteMessage(userId: string, clientId: string): Promise<void>;
  listDrafts(userId: string): Promise<Draft[]>;
  /** An empty `draft.text` deletes the draft. */
  saveDraft(userId: string, draft: Draft): Promise<void>;
  deleteUserData(userId: string): Promise<void>;
  /** Returns the ids of the users who have stored data. */
  listUserIds(): Promise<string[]>;
}

// Append only: PRAGMA user_version counts the entries that a phone has applied.
const MIGRATIONS = [
  `CREATE TABLE unsent_messages (
     position INTEGER PRIMARY KEY AUTOINCREMENT,
     user_id TEXT NOT NULL,
     client_id TEXT NOT NULL UNIQUE,
     conversation_id TEXT NOT NULL,
     body TEXT NOT NULL,
     created_at TEXT NOT NULL,
     refusal_code TEXT
   );
   CREATE TABLE drafts (
     user_id TEXT NOT NULL,
     conversation_id TEXT NOT NULL,
     text TEXT NOT NULL,
     PRIMARY KEY (user_id, conversation_id)
   );`,
];

async function openMigratedDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('outbox.db');
  await database.execAsync('PRAGMA journal_mode = WAL');
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await database.execAsync(`BEGIN; ${sql} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
  return database;
}

export function createNativeOutboxStore(): OutboxStore {
  let database: SQLiteDatabase | undefined;
  let lastQuery: Promise<unknown> = Promise.resolve();

  // expo-sqlite runs concurrent statements in any order, so each one waits for the previous one.
  function queryRows<Row>(sql: string, values: (string | null)[]): Promise<Row[]> {
    const query = Promise.allSettled([lastQuery]).then(async () => {
      database ??= await openMigratedDatabase();
      return database.getAllAsync<Row>(sql, values);
    });
    lastQuery = query;
    return query;
  }

  async function runStatement(sql: string, values: (string | null)[]): Promise<void> {
    await queryRows(sql, values);
  }

  return {
    listMessages: (userId) =>
      queryRows(
        `SELECT client_id AS clientId, conversation_id AS conversationId, body,
           created_at AS createdAt, refusal_code AS refusalCode
         FROM unsent_messages WHERE user_id = ? ORDER BY position`,
        [userId],
      ),
    saveMessage: (userId, { clientId, conversationId, body, createdAt, refusalCode }) =>
      runStatement(
        `INSERT INTO unsent_messages
           (user_id, client_id, conversation_id, body, created_at, refusal_code)
         VALUES (?, ?, ?, ?, ?, ?)
         ON CONFLICT (client_id) DO UPDATE SET refusal_code = excluded.refusal_code`,
        [userId, clientId, conversationId, body, createdAt, refusalCode],
      ),
    deleteMessage: (userId, clientId) =>
      runStatement('DELETE FROM unsent_messages WHERE user_id = ? AND client_id = ?', [
        userId,
        clientId,
      ]),
    listDrafts: (userId) =>
      queryRows('SELECT conversation_id AS conversationId, text FROM drafts WHERE user_id = ?', [
        userId,
      ]),
    saveDraft: (userId, { conversationId, text }) =>
      text === ''
        ? runStatement('DELETE FROM drafts WHERE user_id = ? AND conversation_id = ?', [
            userId,
            conversationId,
          ])
        : runStatement('REPLACE INTO drafts (user_id, conversation_id, text) VALUES (?, ?, ?)', [
            userId,
            conversationId,
            text,
          ]),
    async listUserIds() {
      const rows = await queryRows<{ userId: string }>(
        'SELECT user_id AS userId FROM unsent_messages UNION SELECT user_id FROM drafts',
        [],
      );
      return rows.map(({ userId }) => userId);
    },
    async deleteUserData(userId) {
      await Promise.all([
        runStatement('DELETE FROM unsent_messages WHERE user_id = ?', [userId]),
        runStatement('DELETE FROM drafts WHERE user_id = ?', [userId]),
      ]);
    },
  };
}
