import { queryRows, runTransaction, type Transaction } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { dispatchUpdates } from '../../realtime/dispatch.ts';
import type { AddressedEvent } from '../../realtime/events.ts';
import { getJapanDate } from '../../time/japanTime.ts';
import { createRevocationEvent } from '../auth/sessions.ts';
import { IS_LISTED_FOR_COMPANY } from '../chat/participants.ts';
import { voidPoints } from '../points/settlement.ts';

// $1 is the user's id.
const ERASURE_STATEMENTS = [
  'DELETE FROM profiles WHERE user_id = $1',
  'DELETE FROM saved_companies WHERE user_id = $1',
  'DELETE FROM notifications WHERE user_id = $1',
  'DELETE FROM notification_prefs WHERE user_id = $1',
  'DELETE FROM passkey_challenges WHERE user_id = $1',
  'DELETE FROM passkeys WHERE user_id = $1',
  'DELETE FROM sessions WHERE user_id = $1',
  'UPDATE reservations SET note = NULL WHERE user_id = $1',
  `UPDATE interviews SET profile_snapshot = NULL, search_key = NULL, recruiter_note = NULL
   WHERE user_id = $1`,
  'UPDATE messages SET sender_id = NULL WHERE sender_id = $1',
  // A recruiter's reason can name the seeker too.
  `UPDATE chat_reports SET reason = NULL, reporter_id = nullif(reporter_id, $1)
   WHERE conversation_id IN (SELECT id FROM conversations WHERE user_id = $1)`,
];

/** Removes the address and keeps the row, to which the ledger and the conversations refer. */
async function markUserDeleted(transaction: Transaction, userId: string, now: Date): Promise<void> {
  await queryRows(
    transaction,
    'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
    [userId],
  );
  await queryRows(
    transaction,
    'UPDATE users SET email = NULL, auth_id = gen_random_uuid(), deleted_at = $2 WHERE id = $1',
    [userId, now],
  );
}

async function cancelUpcomingReservations(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  await queryRows(
    transaction,
    `UPDATE reservations SET status = 'cancelled'
     WHERE user_id = $1 AND status = 'reserved'
       AND fair_id IN (SELECT id FROM fairs WHERE date >= $2)`,
    [userId, getJapanDate(now)],
  );
}

/** Returns the events that make companies and staff reload the lists that showed the seeker. */
async function listDeletionEvents(
  transaction: Transaction,
  userId: string,
): Promise<AddressedEvent[]> {
  const conversations = await queryRows<{ conversationId: string; companyId: string }>(
    transaction,
    `SELECT id AS "conversationId", company_id AS "companyId" FROM conversations
     WHERE user_id = $1 AND ${IS_LISTED_FOR_COMPANY}`,
    [userId],
  );
  const exhibits = await queryRows<{ fairId: string; companyId: string }>(
    transaction,
    `SELECT fair_id AS "fairId", company_id AS "companyId"
     FROM interviews JOIN exhibits ON exhibits.id = exhibit_id WHERE user_id = $1`,
    [userId],
  );
  const reservations = await queryRows<{ fairId: string }>(
    transaction,
    'SELECT fair_id AS "fairId" FROM reservations WHERE user_id = $1',
    [userId],
  );

  return [
    createRevocationEvent(userId),
    ...conversations.map<AddressedEvent>(({ conversationId, companyId }) => ({
      audiences: [`company:${companyId}`],
      event: { type: 'conversation.changed', conversationId },
    })),
    ...exhibits.map<AddressedEvent>(({ fairId, companyId }) => ({
      audiences: [`company:${companyId}`],
      event: { type: 'candidates.changed', fairId },
    })),
    ...reservations.map<AddressedEvent>(({ fairId }) => ({
      audiences: ['staff'],
      event: { type: 'checkIn.changed', fairId },
    })),
  ];
}

export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const now = dependencies.clock.now();
  const events = await runTransaction(dependencies.pool, async (transaction) => {
    // This comes first because it locks the reservations, which precede the user in the lock order.
    await voidPoints(transaction, userId, now);
    await markUserDeleted(transaction, userId, now);
    await cancelUpcomingReservations(transaction, userId, now);
    for (const statement of ERASURE_STATEMENTS) await queryRows(transaction, statement, [userId]);
    return listDeletionEvents(transaction, userId);
  });
  await dispatchUpdates(dependencies, { events });
}
