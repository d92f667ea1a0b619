import { queryRow, queryRows, type Database } from '../../db/query.ts';
import { countGiftUnits, getBalance } from '../points/ledger.ts';
import type { ReservationKey } from '../reservations/queries.ts';
import type { GiftBrand, GiftOptions } from './schemas.ts';

function listActiveBrands(database: Database): Promise<GiftBrand[]> {
  return queryRows<GiftBrand>(
    database,
    'SELECT id, name FROM gift_brands WHERE active ORDER BY name, id',
  );
}

export async function getGiftOptions(
  database: Database,
  { userId, fairId }: ReservationKey,
): Promise<GiftOptions> {
  // The test is checked_in_at, not status: cancelling a fair cancels its checked-in reservations,
  // whose whole units stay redeemable.
  const { isCheckedIn } = await queryRow<{ isCheckedIn: boolean }>(
    database,
    `SELECT EXISTS (
       SELECT FROM reservations JOIN users ON users.id = user_id
       WHERE user_id = $1 AND fair_id = $2 AND checked_in_at IS NOT NULL AND deleted_at IS NULL
     ) AS "isCheckedIn"`,
    [userId, fairId],
  );
  const balance = await getBalance(database, userId, fairId);
  const activeBrands = await listActiveBrands(database);
  return { isCheckedIn, balance, giftUnitCount: countGiftUnits(balance), activeBrands };
}

/** Returns why `brandIds` cannot be redeemed, or undefined if they can. */
export function findSelectionRefusal(
  { isCheckedIn, giftUnitCount, activeBrands }: GiftOptions,
  brandIds: string[],
): 'not_checked_in' | 'selection_outdated' | undefined {
  if (!isCheckedIn) return 'not_checked_in';
  const areActive = brandIds.every((brandId) => activeBrands.some(({ id }) => id === brandId));
  return areActive && brandIds.length === giftUnitCount ? undefined : 'selection_outdated';
}
