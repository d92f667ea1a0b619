import { queryOptionalRow, queryRow, queryRows, type Database } from '../../db/query.ts';
import { createPage, formatTimeCursor, type Page, type TimeCursor } from '../../http/pagination.ts';
import {
  createNotFoundError,
  getScope,
  IS_LOCKED,
  SNAPSHOT_NAME,
  type Participant,
} from './participants.ts';
import type { BlockedCompany, Conversation, ConversationCounts } from './schemas.ts';

const PAGE_SIZE = 30;
const PREVIEW_LENGTH = 120;

// In these fragments, $2 is the caller's role.
const UNREAD_COUNT = `(
  SELECT count(*) FROM messages
  WHERE conversation_id = conversations.id AND sender_role <> $2 AND read_at IS NULL
)`;

const NEEDS_REPLY = `(coalesce(last_message.sender_role <> $2, false) AND NOT ${IS_LOCKED})`;

const CONVERSATION_TABLES = `conversations
  JOIN users AS seekers ON seekers.id = conversations.user_id
  LEFT JOIN messages AS last_message ON last_message.conversation_id = conversations.id
    AND last_message.sequence = conversations.last_sequence`;

const SELECT_CONVERSATIONS = `
  SELECT conversations.id, companies.id AS "companyId", companies.name AS "companyName",
    conversations.origin, conversations.alias, ${SNAPSHOT_NAME} AS "seekerName",
    ${IS_LOCKED} AS "isLocked",
    (SELECT coalesce(json_agg(json_build_object(
        'id', interviews.id, 'boothNo', exhibits.booth_no, 'fairDate', fairs.date,
        'createdAt', interviews.created_at) ORDER BY interviews.created_at), '[]')
     FROM interviews
     JOIN exhibits ON exhibits.id = interviews.exhibit_id
     JOIN fairs ON fairs.id = exhibits.fair_id
     WHERE interviews.user_id = seekers.id AND exhibits.company_id = companies.id) AS interviews,
    CASE WHEN last_message.id IS NOT NULL THEN json_build_object(
      'preview', left(last_message.body, ${PREVIEW_LENGTH}), 'senderRole', last_message.sender_role)
    END AS "lastMessage",
    ${UNREAD_COUNT}::int AS "unreadCount", ${NEEDS_REPLY} AS "needsReply",
    conversations.created_at AS "createdAt", conversations.last_message_at AS "lastMessageAt"
  FROM ${CONVERSATION_TABLES}
  JOIN companies ON companies.id = conversations.company_id`;

export async function getConversation(
  database: Database,
  participant: Participant,
  conversationId: string,
): Promise<Conversation> {
  const scope = getScope(participant);
  const conversation = await queryOptionalRow<Conversation>(
    database,
    `${SELECT_CONVERSATIONS} WHERE ${scope.condition} AND conversations.id = $3`,
    [scope.ownerId, participant.role, conversationId],
  );
  if (!conversation) throw createNotFoundError(conversationId);
  return conversation;
}

export async function listConversations(
  database: Database,
  participant: Participant,
  { filter, cursor }: { filter?: 'all' | 'needs_reply'; cursor?: TimeCursor },
): Promise<Page<Conversation>> {
  const scope = getScope(participant);
  const rows = await queryRows<Conversation>(
    database,
    `${SELECT_CONVERSATIONS}
     WHERE ${scope.condition} AND (NOT $3 OR ${NEEDS_REPLY})
       AND ($4::timestamptz IS NULL OR (conversations.last_message_at, conversations.id) < ($4, $5))
     ORDER BY conversations.last_message_at DESC, conversations.id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [scope.ownerId, participant.role, filter === 'needs_reply', cursor?.time, cursor?.id],
  );
  return createPage(rows, PAGE_SIZE, ({ lastMessageAt, id }) =>
    formatTimeCursor(lastMessageAt, id),
  );
}

export function countConversations(
  database: Database,
  participant: Participant,
): Promise<ConversationCounts> {
  const scope = getScope(participant);
  return queryRow<ConversationCounts>(
    database,
    `SELECT coalesce(sum(${UNREAD_COUNT}), 0)::int AS "unreadCount",
       count(*) FILTER (WHERE ${NEEDS_REPLY})::int AS "needsReplyCount"
     FROM ${CONVERSATION_TABLES} WHERE ${scope.condition}`,
    [scope.ownerId, participant.role],
  );
}

export function listBlockedCompanies(
  database: Database,
  userId: string,
): Promise<BlockedCompany[]> {
  return queryRows<BlockedCompany>(
    database,
    `SELECT conversations.id AS "conversationId", companies.name AS "companyName",
       conversations.blocked_at AS "blockedAt"
     FROM conversations JOIN companies ON companies.id = conversations.company_id
     WHERE conversations.user_id = $1 AND conversations.blocked_at IS NOT NULL
     ORDER BY conversations.blocked_at DESC, conversations.id`,
    [userId],
  );
}
