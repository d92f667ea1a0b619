import { queryOptionalRow, queryRow, queryRows, runTransaction } from '../../db/query.ts';
import type { Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { SessionUser } from '../auth/sessions.ts';
import type { NotificationPref, PushToken } from './schemas.ts';

const DEFAULT_PREFERENCES: NotificationPref = {
  announcements: true,
  publishing: true,
  reminders: true,
  messages: true,
  points: true,
};

export async function getPreferences(database: Database, userId: string) {
  const stored = await queryOptionalRow<NotificationPref>(
    database,
    `SELECT announcements, publishing, reminders, messages, points
     FROM notification_prefs WHERE user_id = $1`,
    [userId],
  );
  return stored ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(
  database: Database,
  userId: string,
  { announcements, publishing, reminders, messages, points }: Partial<NotificationPref>,
): Promise<NotificationPref> {
  await queryRows(
    database,
    'INSERT INTO notification_prefs (user_id) VALUES ($1) ON CONFLICT DO NOTHING',
    [userId],
  );
  return queryRow<NotificationPref>(
    database,
    `UPDATE notification_prefs SET announcements = coalesce($2, announcements),
       publishing = coalesce($3, publishing), reminders = coalesce($4, reminders),
       messages = coalesce($5, messages), points = coalesce($6, points)
     WHERE user_id = $1
     RETURNING announcements, publishing, reminders, messages, points`,
    [userId, announcements, publishing, reminders, messages, points],
  );
}

/** Assigns the token to `user`, and takes it from the account that used this phone before. */
export function registerPushToken(
  { pool }: Dependencies,
  user: SessionUser,
  { pushToken, platform }: PushToken,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    await queryRows(transaction, 'SELECT pg_advisory_xact_lock(hashtext($1))', [pushToken]);
    await queryRows(
      transaction,
      `UPDATE notification_prefs SET push_token = NULL, push_platform = NULL, push_session_id = NULL
       WHERE push_token = $1`,
      [pushToken],
    );
    await queryRows(
      transaction,
      `INSERT INTO notification_prefs (user_id, push_token, push_platform, push_session_id)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (user_id) DO UPDATE SET push_token = $2, push_platform = $3, push_session_id = $4`,
      [user.id, pushToken, platform, user.sessionId],
    );
  });
}
