import { randomUUID } from 'node:crypto';
import { queryRows, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deliverNotifications, type Recipient } from './inbox.ts';

export interface Cancellation {
  fairId: string;
  /** The seekers whose reservations were cancelled with the fair. */
  userIds: string[];
}

export interface DateChange {
  fairId: string;
  /** Distinguishes a retried job from a later change of the same fair. */
  changeId: string;
}

/** Inside the transaction of a change, the jobs commit with it, so that no notice is lost. */
async function enqueueJobs(
  database: Database,
  task: keyof GraphileWorker.Tasks,
  payloads: object[],
) {
  await queryRows(
    database,
    'SELECT count(graphile_worker.add_job($1, payload)) FROM json_array_elements($2) AS payload',
    [task, JSON.stringify(payloads)],
  );
}

export function enqueueFairAnnouncement(database: Database, fairId: string): Promise<void> {
  return enqueueJobs(database, 'announce_fair', [{ fairId }]);
}

export function enqueueDateChangeNotices(database: Database, fairId: string): Promise<void> {
  return enqueueJobs(database, 'announce_date_change', [{ fairId, changeId: randomUUID() }]);
}

/** Enqueues the notifications and the mail of a cancellation. */
export async function enqueueCancellationNotices(
  database: Database,
  { fairId, userIds }: Cancellation,
): Promise<void> {
  await enqueueJobs(database, 'announce_cancellation', [{ fairId, userIds }]);
  const mailRequests = userIds.map((userId) => ({ fairId, userId }));
  await enqueueJobs(database, 'send_cancellation_mail', mailRequests);
}

export async function announceFair(dependencies: Dependencies, fairId: string): Promise<void> {
  const recipients = await queryRows<Recipient>(
    dependencies.pool,
    `SELECT users.id AS "userId", fairs.id AS "fairId", fairs.id AS "deduplicationKey"
     FROM users, fairs WHERE fairs.id = $1 AND fairs.status = 'scheduled'`,
    [fairId],
  );
  await deliverNotifications(dependencies, 'fair_announced', recipients);
}

/** Announces the fair again, with its new date, to the seekers who have reserved it. */
export async function announceDateChange(
  dependencies: Dependencies,
  { fairId, changeId }: DateChange,
): Promise<void> {
  const recipients = await queryRows<Recipient>(
    dependencies.pool,
    `SELECT user_id AS "userId", fair_id AS "fairId", $2::text AS "deduplicationKey"
     FROM reservations WHERE fair_id = $1 AND status <> 'cancelled'`,
    [fairId, changeId],
  );
  await deliverNotifications(dependencies, 'fair_announced', recipients);
}

/** Notifies the seekers who had reserved, the venue staff and the exhibitors' recruiters. */
export async function announceCancellation(
  dependencies: Dependencies,
  { fairId, userIds }: Cancellation,
): Promise<void> {
  const recipients = await queryRows<Recipient>(
    dependencies.pool,
    `SELECT id AS "userId", $1::uuid AS "fairId", $1::uuid AS "deduplicationKey" FROM users
     WHERE id = ANY($2) OR role = 'staff'
       OR company_id IN (SELECT company_id FROM exhibits WHERE fair_id = $1 AND NOT is_withdrawn)`,
    [fairId, userIds],
  );
  await deliverNotifications(dependencies, 'fair_cancelled', recipients);
}
