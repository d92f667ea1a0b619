import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import { getConversationState, SNAPSHOT_NAME, type Participant } from './participants.ts';
import type { Message, MessagePage, MessageSendEvent } from './schemas.ts';

const PAGE_SIZE = 50;

const SELECT_MESSAGES = `
  SELECT messages.id, messages.conversation_id AS "conversationId", messages.sequence,
    messages.client_id AS "clientId", messages.sender_role AS "senderRole",
    CASE senders.role
      WHEN 'seeker' THEN coalesce(${SNAPSHOT_NAME}, conversations.alias)
      ELSE senders.display_name
    END AS "senderName",
    messages.body, messages.sent_at AS "sentAt", messages.read_at AS "readAt"
  FROM messages
  JOIN conversations ON conversations.id = messages.conversation_id
  LEFT JOIN users AS senders ON senders.id = messages.sender_id`;

export function getMessage(database: Database, messageId: string): Promise<Message> {
  return queryRow<Message>(database, `${SELECT_MESSAGES} WHERE messages.id = $1`, [messageId]);
}

export function findMessageByClientId(
  database: Database,
  senderId: string,
  clientId: string,
): Promise<Message | undefined> {
  return queryOptionalRow<Message>(
    database,
    `${SELECT_MESSAGES} WHERE messages.sender_id = $1 AND messages.client_id = $2`,
    [senderId, clientId],
  );
}

/**
 * Appends the message, unless the sender has used its client id before, and tells whether it did.
 * The caller must hold the conversation's row lock.
 */
export async function insertMessage(
  transaction: Transaction,
  sender: Participant,
  { conversationId, clientId, body }: MessageSendEvent,
  now: Date,
): Promise<boolean> {
  const rows = await queryRows(
    transaction,
    `WITH message AS (
       INSERT INTO messages (conversation_id, sequence, sender_id, sender_role, client_id, body, sent_at)
       SELECT id, last_sequence + 1, $2, $3, $4, $5, $6 FROM conversations WHERE id = $1
       ON CONFLICT (sender_id, client_id) DO NOTHING
       RETURNING sequence
     )
     UPDATE conversations SET last_sequence = message.sequence, last_message_at = $6
     FROM message WHERE id = $1 RETURNING id`,
    [conversationId, sender.id, sender.role, clientId, body, now],
  );
  return rows.length > 0;
}

/** Returns the page that follows `after`, or the page that precedes `before`, or the latest page. */
export async function listMessages(
  database: Database,
  participant: Participant,
  conversationId: string,
  { before, after }: { before?: number; after?: number },
): Promise<MessagePage> {
  await getConversationState(database, participant, conversationId);
  const rows = await queryRows<Message>(
    database,
    `${SELECT_MESSAGES}
     WHERE messages.conversation_id = $1
       AND messages.sequence > $2 AND messages.sequence < coalesce($3, 2147483647)
     ORDER BY messages.sequence ${after === undefined ? 'DESC' : 'ASC'} LIMIT ${PAGE_SIZE + 1}`,
    [conversationId, after ?? 0, before],
  );
  const { readSequence } = await queryRow<{ readSequence: number }>(
    database,
    `SELECT coalesce(max(sequence), 0) AS "readSequence" FROM messages
     WHERE conversation_id = $1 AND sender_role = $2 AND read_at IS NOT NULL`,
    [conversationId, participant.role],
  );
  return {
    items: rows.slice(0, PAGE_SIZE).sort((first, second) => first.sequence - second.sequence),
    hasMore: rows.length > PAGE_SIZE,
    readSequence,
  };
}
