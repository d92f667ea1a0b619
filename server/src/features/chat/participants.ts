import { queryOptionalRow, type Database } from '../../db/query.ts';
import { ApiError } from '../../http/errors.ts';
import type { Audience } from '../../realtime/events.ts';
import type { SessionUser } from '../auth/sessions.ts';
import type { ChatRole } from './schemas.ts';

export type Participant = SessionUser & { role: ChatRole };

/** A SQL condition on `conversations`. */
export const IS_LISTED_FOR_COMPANY = `(conversations.origin = 'interview' OR conversations.last_sequence > 0)`;

/** A SQL condition on `conversations` and on the seeker's row of `users`, named `seekers`. */
export const IS_LOCKED = '(conversations.blocked_at IS NOT NULL OR seekers.deleted_at IS NOT NULL)';

/** A SQL expression on `conversations`: the name in the latest snapshot sent to the company. */
export const SNAPSHOT_NAME = `(
  SELECT interviews.profile_snapshot ->> 'name'
  FROM interviews JOIN exhibits ON exhibits.id = interviews.exhibit_id
  WHERE interviews.user_id = conversations.user_id AND exhibits.company_id = conversations.company_id
  ORDER BY interviews.created_at DESC LIMIT 1
)`;

/** Returns the SQL condition for the conversations of `participant`, and the value of its `$1`. */
export function getScope(participant: Participant): { condition: string; ownerId: string } {
  return participant.role === 'seeker'
    ? { condition: 'conversations.user_id = $1', ownerId: participant.id }
    : {
        condition: `conversations.company_id = $1 AND ${IS_LISTED_FOR_COMPANY}`,
        ownerId: participant.companyId,
      };
}

export interface ConversationState {
  id: string;
  userId: string;
  companyId: string;
  isListedForCompany: boolean;
  isLocked: boolean;
}

export function createNotFoundError(conversationId: string): ApiError {
  return new ApiError('not_found', `Conversation ${conversationId} does not exist`);
}

/** Throws `not_found` unless the conversation belongs to `participant`. */
export async function getConversationState(
  database: Database,
  participant: Participant,
  conversationId: string,
  { locksRow = false } = {},
): Promise<ConversationState> {
  const scope = getScope(participant);
  const state = await queryOptionalRow<ConversationState>(
    database,
    `SELECT conversations.id, conversations.user_id AS "userId",
       conversations.company_id AS "companyId", ${IS_LISTED_FOR_COMPANY} AS "isListedForCompany",
       ${IS_LOCKED} AS "isLocked"
     FROM conversations JOIN users AS seekers ON seekers.id = conversations.user_id
     WHERE ${scope.condition} AND conversations.id = $2
     ${locksRow ? 'FOR NO KEY UPDATE OF conversations' : ''}`,
    [scope.ownerId, conversationId],
  );
  if (!state) throw createNotFoundError(conversationId);
  return state;
}

export function getAudiences(conversation: ConversationState): Audience[] {
  const seeker: Audience = `user:${conversation.userId}`;
  return conversation.isListedForCompany ? [seeker, `company:${conversation.companyId}`] : [seeker];
}
