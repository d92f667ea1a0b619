import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import type { Audience } from '../../realtime/events.ts';
import { generateShortCode } from '../../tokens/shortCode.ts';
import { buildVisibleExhibitCondition } from '../exhibits/visibility.ts';
import { getConversation } from './conversationQueries.ts';
import { getAudiences, getConversationState, type Participant } from './participants.ts';
import type { Conversation } from './schemas.ts';

type Seeker = Participant & { role: 'seeker' };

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

function publishChange(dependencies: Dependencies, conversationId: string, audiences: Audience[]) {
  return dispatchUpdates(dependencies, {
    events: [{ audiences, event: { type: 'conversation.changed', conversationId } }],
  });
}

/** Opens the conversation for "Want to hear more". A new one requires a visible exhibit. */
export async function openConversation(
  dependencies: Dependencies,
  seeker: Seeker,
  companyId: string,
): Promise<Conversation> {
  const { pool, clock } = dependencies;
  const now = clock.now();
  const { isAllowed } = await queryRow<{ isAllowed: boolean }>(
    pool,
    `SELECT EXISTS (SELECT FROM conversations WHERE user_id = $1 AND company_id = $2)
       OR EXISTS (
         SELECT FROM exhibits JOIN fairs ON fairs.id = exhibits.fair_id
         WHERE exhibits.company_id = $2 AND ${buildVisibleExhibitCondition('$3')}
       ) AS "isAllowed"`,
    [seeker.id, companyId, now],
  );
  if (!isAllowed) throw new ApiError('not_found', `Company ${companyId} has no visible exhibit`);

  const conversationId = await ensureConversation(pool, { userId: seeker.id, companyId, now });
  await publishChange(dependencies, conversationId, [`user:${seeker.id}`]);
  return getConversation(pool, seeker, conversationId);
}

export async function setConversationBlocked(
  dependencies: Dependencies,
  seeker: Seeker,
  conversationId: string,
  isBlocked: boolean,
): Promise<void> {
  const { pool, clock } = dependencies;
  const conversation = await getConversationState(pool, seeker, conversationId);
  await queryRows(
    pool,
    'UPDATE conversations SET blocked_at = CASE WHEN $2 THEN coalesce(blocked_at, $3) END WHERE id = $1',
    [conversationId, isBlocked, clock.now()],
  );
  await publishChange(dependencies, conversationId, getAudiences(conversation));
}
