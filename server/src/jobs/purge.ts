import { queryRows } from '../db/query.ts';
import type { Dependencies } from '../dependencies.ts';

export async function purgeExpiredRows({ pool, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await queryRows(pool, 'DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await queryRows(pool, 'DELETE FROM passkey_challenges WHERE expires_at <= $1', [now]);
  await queryRows(pool, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
  await queryRows(pool, 'DELETE FROM rate_limits WHERE expire <= $1', [now.getTime()]);
}
