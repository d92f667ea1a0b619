import { queryRow, queryRows, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createPage, formatTimeCursor, type TimeCursor } from '../../http/pagination.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import { buildFairJson } from '../fairs/fairSummary.ts';
import type { Notification, NotificationKind } from './schemas.ts';
import { sendPush } from './sendPush.ts';

const PAGE_SIZE = 30;

export interface Recipient {
  userId: string;
  fairId: string;
  /** A user receives one notification per key, however often it is delivered. */
  deduplicationKey: string;
}

/** Adds a notification to each recipient's list, and pushes it to those who did not have it yet. */
export async function deliverNotifications(
  dependencies: Dependencies,
  kind: NotificationKind,
  recipients: Recipient[],
): Promise<void> {
  const inserted = await queryRows<{ userId: string; fairId: string }>(
    dependencies.pool,
    `INSERT INTO notifications (user_id, fair_id, kind, deduplication_key, created_at)
     SELECT "userId", "fairId", $2, $2 || ':' || "deduplicationKey", $3
     FROM json_to_recordset($1) AS recipients ("userId" uuid, "fairId" uuid, "deduplicationKey" text)
     JOIN users ON users.id = "userId" AND users.deleted_at IS NULL
     ORDER BY "userId"
     ON CONFLICT DO NOTHING
     RETURNING user_id AS "userId", fair_id AS "fairId"`,
    [JSON.stringify(recipients), kind, dependencies.clock.now()],
  );

  for (const { userId, fairId } of inserted) {
    await dispatchUpdates(dependencies, {
      events: [{ audiences: [`user:${userId}`], event: { type: 'notifications.changed' } }],
    });
    await sendPush(dependencies, { kind, userId, fairId });
  }
}

export async function listNotifications(database: Database, userId: string, cursor?: TimeCursor) {
  const rows = await queryRows<Notification>(
    database,
    `SELECT notifications.id, kind, created_at AS "createdAt", read_at IS NULL AS "isUnread",
       ${buildFairJson(['id', 'format', 'date', 'venueName'])} AS fair
     FROM notifications JOIN fairs ON fairs.id = fair_id
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, notifications.id) < ($2, $3))
     ORDER BY created_at DESC, notifications.id DESC LIMIT $4`,
    [userId, cursor?.time, cursor?.id, PAGE_SIZE + 1],
  );
  const { unreadCount } = await queryRow<{ unreadCount: number }>(
    database,
    'SELECT count(*)::int AS "unreadCount" FROM notifications WHERE user_id = $1 AND read_at IS NULL',
    [userId],
  );
  const page = createPage(rows, PAGE_SIZE, ({ createdAt, id }) => formatTimeCursor(createdAt, id));
  return { ...page, unreadCount };
}

/** Marks the notification `lastId` and every older one as read. */
export async function markNotificationsRead(
  { pool, clock }: Dependencies,
  userId: string,
  lastId: string,
): Promise<void> {
  await queryRows(
    pool,
    `UPDATE notifications SET read_at = $3
     WHERE user_id = $1 AND read_at IS NULL
       AND created_at <= (SELECT created_at FROM notifications WHERE user_id = $1 AND id = $2)`,
    [userId, lastId, clock.now()],
  );
}
