import { queryOptionalRow, type Database } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../enums.ts';
import { getPreferences } from './preferences.ts';
import type { PushRequest } from './pushSender.ts';
import { PUSH_TEXTS } from './pushTexts.ts';

export function findRecipient(database: Database, userId: string) {
  return queryOptionalRow<{ email: string; language: Language }>(
    database,
    `SELECT email, language FROM users
     WHERE id = $1 AND deleted_at IS NULL AND deactivated_at IS NULL`,
    [userId],
  );
}

/** The only caller of `PushSender`, and so the only check of the category switch. */
export async function sendPush(
  { pool, pushSender, logger }: Dependencies,
  { userId, ...data }: PushRequest,
): Promise<void> {
  const text = PUSH_TEXTS[data.kind];
  const recipient = await findRecipient(pool, userId);
  const preferences = await getPreferences(pool, userId);
  if (!recipient || !preferences[text.category]) return;

  try {
    await pushSender.send(userId, text.category, { ...text[recipient.language], data });
  } catch (err) {
    logger.error({ err, category: text.category }, 'Failed to send a push');
  }
}
