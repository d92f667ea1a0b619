import { randomBytes } from 'node:crypto';
import { queryOptionalRow, queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/errors.ts';
import { addSeconds } from '../../time/clock.ts';

export const CHALLENGE_LIFETIME_SECONDS = 5 * 60;

/** `userId` is the user of a registration, or null for an assertion. */
export async function createChallenge(
  { pool, clock }: Dependencies,
  userId: string | null,
): Promise<string> {
  const challenge = randomBytes(32).toString('base64url');
  await queryRows(
    pool,
    'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)',
    [challenge, userId, addSeconds(clock.now(), CHALLENGE_LIFETIME_SECONDS)],
  );
  return challenge;
}

/** Deletes `challenge`, and throws unless it was unexpired and created for the same `userId`. */
export async function consumeChallenge(
  { pool, clock }: Dependencies,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const deletedRow = await queryOptionalRow(
    pool,
    `DELETE FROM passkey_challenges
     WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3
     RETURNING challenge`,
    [challenge, userId, clock.now()],
  );
  if (!deletedRow) {
    throw new ApiError('passkey_rejected', 'The challenge is unknown, used or expired');
  }
}
