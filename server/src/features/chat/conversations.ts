import { queryOptionalRow, queryRows, type Database, type Transaction } from '../../db/query.ts';
import { generateShortCode } from '../../tokens/shortCode.ts';

interface NewConversation {
  userId: string;
  companyId: string;
  now: Date;
}

/** Returns the id of the seeker's conversation with the company, which it creates if necessary. */
async function ensureConversation(
  database: Database,
  { userId, companyId, now }: NewConversation,
): Promise<string> {
  await queryRows(
    database,
    `INSERT INTO conversations (user_id, company_id, origin, alias, created_at, last_message_at)
     VALUES ($1, $2, 'interest', $3, $4, $4)
     ON CONFLICT DO NOTHING`,
    [userId, companyId, generateShortCode(), now],
  );
  const conversation = await queryOptionalRow<{ id: string }>(
    database,
    'SELECT id FROM conversations WHERE user_id = $1 AND company_id = $2',
    [userId, companyId],
  );
  // No row means that the alias collided with another conversation of the company.
  return conversation?.id ?? ensureConversation(database, { userId, companyId, now });
}

/**
 * Creates or upgrades the conversation of an interview, unblocks it and returns its id.
 * The caller publishes `conversation.unlocked` to the seeker and the company after the commit.
 */
export async function unlockConversation(
  transaction: Transaction,
  conversation: NewConversation,
): Promise<string> {
  const conversationId = await ensureConversation(transaction, conversation);
  await queryRows(
    transaction,
    `UPDATE conversations SET origin = 'interview', blocked_at = NULL, last_message_at = $2
     WHERE id = $1`,
    [conversationId, conversation.now],
  );
  return conversationId;
}
