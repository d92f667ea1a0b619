import { queryRow, queryRows, runTransaction, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import { findMessageByClientId, insertMessage } from './messageQueries.ts';
import {
  getAudiences,
  getConversationState,
  type ConversationState,
  type Participant,
} from './participants.ts';
import type { Message, MessageSendEvent } from './schemas.ts';

async function listRecipientIds(
  database: Database,
  sender: Participant,
  conversation: ConversationState,
): Promise<string[]> {
  if (sender.role === 'recruiter') return [conversation.userId];
  const recruiters = await queryRows<{ id: string }>(
    database,
    'SELECT id FROM users WHERE company_id = $1 AND deactivated_at IS NULL',
    [conversation.companyId],
  );
  return recruiters.map(({ id }) => id);
}

function storeMessage({ pool, clock }: Dependencies, sender: Participant, send: MessageSendEvent) {
  return runTransaction(pool, async (transaction) => {
    const conversation = await getConversationState(transaction, sender, send.conversationId, {
      locksRow: true,
    });
    const isNew =
      !conversation.isLocked && (await insertMessage(transaction, sender, send, clock.now()));
    // A repeated send finds its message even if the conversation was locked in between.
    const message = await findMessageByClientId(transaction, sender.id, send.clientId);
    if (!message) {
      throw new ApiError('conversation_locked', `Conversation ${conversation.id} is locked`);
    }
    if (message.conversationId !== conversation.id) {
      throw new ApiError('conflict', `clientId ${send.clientId} belongs to another conversation`);
    }
    const recipientIds = isNew ? await listRecipientIds(transaction, sender, conversation) : [];
    return { conversation, message, recipientIds };
  });
}

/** Stores and publishes a message. Repeating a `clientId` returns the message stored for it. */
export async function sendMessage(
  dependencies: Dependencies,
  sender: Participant,
  send: MessageSendEvent,
): Promise<Message> {
  const { conversation, message, recipientIds } = await storeMessage(dependencies, sender, send);
  const conversationId = conversation.id;
  // A repeated send is published again: the first process may have stopped right after its commit.
  await dispatchUpdates(dependencies, {
    events: [
      {
        audiences: getAudiences({ ...conversation, isListedForCompany: true }),
        event: { type: 'message.stored', conversationId, messageId: message.id },
      },
    ],
    pushes: recipientIds.map((userId) => ({ kind: 'message_received', userId, conversationId })),
  });
  return message;
}

/** Marks the other side's messages up to `maxSequence` as read, keeping earlier read times. */
export async function markMessagesRead(
  dependencies: Dependencies,
  reader: Participant,
  conversationId: string,
  maxSequence: number,
): Promise<void> {
  const { pool, clock } = dependencies;
  const conversation = await getConversationState(pool, reader, conversationId);
  const { sequence } = await queryRow<{ sequence: number | null }>(
    pool,
    `WITH read_messages AS (
       UPDATE messages SET read_at = $4
       WHERE conversation_id = $1 AND sender_role <> $2 AND sequence <= $3 AND read_at IS NULL
       RETURNING sequence
     )
     SELECT max(sequence) AS sequence FROM read_messages`,
    [conversationId, reader.role, maxSequence, clock.now()],
  );
  if (sequence === null) return;
  await dispatchUpdates(dependencies, {
    events: [
      {
        audiences: getAudiences(conversation),
        event: { type: 'message.read', conversationId, readerRole: reader.role, sequence },
      },
    ],
  });
}
