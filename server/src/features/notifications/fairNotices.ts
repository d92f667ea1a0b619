import { queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { deliverNotifications, type Recipient } from './inbox.ts';

export interface Cancellation {
  fairId: string;
  /** The seekers whose reservations were cancelled with the fair. */
  userIds: string[];
}

async function enqueueJobs({ pool }: Dependencies, task: string, payloads: object[]) {
  await queryRows(
    pool,
    'SELECT count(graphile_worker.add_job($1, payload)) FROM json_array_elements($2) AS payload',
    [task, JSON.stringify(payloads)],
  );
}

/** Enqueues the announcement of a new fair. Call it after the commit. */
export function notifyFairAnnounced(dependencies: Dependencies, fairId: string): Promise<void> {
  return enqueueJobs(dependencies, 'announce_fair', [{ fairId }]);
}

/** Enqueues the notifications and the mail of a cancellation. Call it after the commit. */
export async function notifyFairCancelled(
  dependencies: Dependencies,
  fairId: string,
  userIds: string[],
): Promise<void> {
  await enqueueJobs(dependencies, 'announce_cancellation', [{ fairId, userIds }]);
  const mailRequests = userIds.map((userId) => ({ fairId, userId }));
  await enqueueJobs(dependencies, 'send_cancellation_mail', mailRequests);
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
