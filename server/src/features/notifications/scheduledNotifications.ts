import { queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addDays, getJapanDate, getJapanTime } from '../../time/japanTime.ts';
import { buildVisibleExhibitCondition, VISIBLE_SINCE } from '../exhibits/visibility.ts';
import { deliverNotifications, type Recipient } from './inbox.ts';

// Windows in Japan time. A run that a restart missed is made up for within the window only.
const MORNING_WINDOW = { start: '08:00', end: '11:00' };
const DIGEST_WINDOW = { start: '12:00', end: '21:00' };
const EVENING_WINDOW = { start: '18:00', end: '21:00' };

function listReminderRecipients({ pool }: Dependencies, fairDate: string) {
  return queryRows<Recipient>(
    pool,
    `SELECT user_id AS "userId", fair_id AS "fairId", fair_id || ':' || date AS "deduplicationKey"
     FROM reservations JOIN fairs ON fairs.id = fair_id
     WHERE date = $1 AND reservations.status = 'reserved' AND fairs.status IN ('scheduled', 'open')`,
    [fairDate],
  );
}

/** Finds, per user, the nearest reserved fair with an exhibit that the user has not been told of. */
function listDigestRecipients({ pool }: Dependencies, now: Date) {
  return queryRows<Recipient>(
    pool,
    `WITH publications AS (
       SELECT fair_id, date, max(${VISIBLE_SINCE}) AS visible_since
       FROM exhibits JOIN fairs ON fairs.id = fair_id
       WHERE date >= $2 AND status IN ('scheduled', 'open') AND ${buildVisibleExhibitCondition('$1')}
       GROUP BY fair_id, date
     )
     SELECT DISTINCT ON (user_id)
       user_id AS "userId", fair_id AS "fairId", $2::date::text AS "deduplicationKey"
     FROM reservations JOIN publications USING (fair_id)
     WHERE status = 'reserved' AND visible_since > reservations.created_at
       AND NOT EXISTS (
         SELECT FROM notifications
         WHERE user_id = reservations.user_id AND fair_id = reservations.fair_id
           AND kind = 'exhibitors_published' AND created_at >= visible_since
       )
     ORDER BY user_id, date`,
    [now, getJapanDate(now)],
  );
}

export async function sendScheduledNotifications(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const today = getJapanDate(now);
  const time = getJapanTime(now);
  const isWithin = ({ start, end }: typeof MORNING_WINDOW) => start <= time && time < end;

  if (isWithin(MORNING_WINDOW)) {
    const recipients = await listReminderRecipients(dependencies, today);
    await deliverNotifications(dependencies, 'fair_today', recipients);
  }
  if (isWithin(EVENING_WINDOW)) {
    const recipients = await listReminderRecipients(dependencies, addDays(today, 1));
    await deliverNotifications(dependencies, 'fair_tomorrow', recipients);
  }
  if (isWithin(DIGEST_WINDOW)) {
    const recipients = await listDigestRecipients(dependencies, now);
    await deliverNotifications(dependencies, 'exhibitors_published', recipients);
  }
}
