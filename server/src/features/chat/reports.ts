import { queryOptionalRow, queryRows, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { consumeRateLimit } from '../../http/rateLimit.ts';
import { getConversationState, type Participant } from './participants.ts';
import type { ChatRole } from './schemas.ts';

const REPORT_LIMIT = { name: 'chat_report', maxCount: 10, windowSeconds: 60 * 60 };

export interface ChatReport {
  id: string;
  conversationId: string;
  companyName: string;
  alias: string;
  reporterRole: ChatRole;
  /** Null after the reporter has deleted the account. */
  reporterEmail: string | null;
  reason: string | null;
  createdAt: Date;
  /** The conversation's last 50 messages at the time of the report, oldest first. */
  messages: { senderRole: ChatRole; body: string; sentAt: string }[];
}

export async function createChatReport(
  dependencies: Dependencies,
  reporter: Participant,
  conversationId: string,
  reason: string | undefined,
): Promise<void> {
  const { pool, clock } = dependencies;
  await getConversationState(pool, reporter, conversationId);
  await consumeRateLimit(dependencies, REPORT_LIMIT, reporter.id);
  await queryRows(
    pool,
    `INSERT INTO chat_reports (conversation_id, reporter_id, reporter_role, reason, created_at)
     VALUES ($1, $2, $3, nullif($4, ''), $5)`,
    [conversationId, reporter.id, reporter.role, reason, clock.now()],
  );
}

/** Returns the unresolved reports, oldest first, for the back office. */
export function listChatReports(database: Database): Promise<ChatReport[]> {
  return queryRows<ChatReport>(
    database,
    `SELECT chat_reports.id, conversations.id AS "conversationId", companies.name AS "companyName",
       conversations.alias, chat_reports.reporter_role AS "reporterRole",
       users.email AS "reporterEmail", chat_reports.reason, chat_reports.created_at AS "createdAt",
       (SELECT coalesce(json_agg(
           json_build_object('senderRole', sender_role, 'body', body, 'sentAt', sent_at)
           ORDER BY sequence), '[]')
        FROM (SELECT sender_role, body, sent_at, sequence FROM messages
              WHERE conversation_id = conversations.id AND sent_at <= chat_reports.created_at
              ORDER BY sequence DESC LIMIT 50) AS latest_messages) AS messages
     FROM chat_reports
     JOIN conversations ON conversations.id = chat_reports.conversation_id
     JOIN companies ON companies.id = conversations.company_id
     LEFT JOIN users ON users.id = chat_reports.reporter_id
     WHERE chat_reports.resolved_at IS NULL
     ORDER BY chat_reports.created_at, chat_reports.id`,
  );
}

export async function resolveChatReport(
  { pool, clock }: Dependencies,
  reportId: string,
): Promise<void> {
  const report = await queryOptionalRow(
    pool,
    'UPDATE chat_reports SET resolved_at = coalesce(resolved_at, $2) WHERE id = $1 RETURNING id',
    [reportId, clock.now()],
  );
  if (!report) throw new ApiError('not_found', `Chat report ${reportId} does not exist`);
}
