import {
  queryOptionalRow,
  queryRow,
  queryRows,
  type Database,
  type Transaction,
} from '../../db/query.ts';
import { EXITED_AT, type ReservationKey } from '../reservations/queries.ts';
import type { ManualExitPreview } from './schemas.ts';
import { GIFT_FAIR_JSON } from './sqlFragments.ts';

export interface ExitRequestRow extends ReservationKey {
  id: string;
  brands: string[];
  confirmedAt: Date | null;
  idempotencyKey: string | null;
}

const EXIT_REQUEST_COLUMNS = `id, user_id AS "userId", fair_id AS "fairId", brands,
  confirmed_at AS "confirmedAt", idempotency_key AS "idempotencyKey"`;

export function findExitRequest(database: Database, exitRequestId: string) {
  return queryOptionalRow<ExitRequestRow>(
    database,
    `SELECT ${EXIT_REQUEST_COLUMNS} FROM exit_requests WHERE id = $1`,
    [exitRequestId],
  );
}

/** Returns the unconfirmed request if there is one, and otherwise the latest exit. */
export function findLatestExitRequest(database: Database, { userId, fairId }: ReservationKey) {
  return queryOptionalRow<ExitRequestRow>(
    database,
    `SELECT ${EXIT_REQUEST_COLUMNS} FROM exit_requests WHERE user_id = $1 AND fair_id = $2
     ORDER BY confirmed_at DESC NULLS FIRST LIMIT 1`,
    [userId, fairId],
  );
}

export function findExitByIdempotencyKey(
  database: Database,
  { userId, fairId }: ReservationKey,
  idempotencyKey: string,
) {
  return queryOptionalRow<ExitRequestRow>(
    database,
    `SELECT ${EXIT_REQUEST_COLUMNS} FROM exit_requests
     WHERE user_id = $1 AND fair_id = $2 AND idempotency_key = $3`,
    [userId, fairId, idempotencyKey],
  );
}

/**
 * Returns the unconfirmed request for `brandIds`. A request with other brands is replaced, not
 * updated, so that staff cannot confirm gifts that differ from the ones that they previewed.
 */
export async function saveExitRequest(
  transaction: Transaction,
  { userId, fairId }: ReservationKey,
  brandIds: string[],
  now: Date,
): Promise<ExitRequestRow> {
  await queryRows(
    transaction,
    `DELETE FROM exit_requests
     WHERE user_id = $1 AND fair_id = $2 AND confirmed_at IS NULL AND brands <> $3`,
    [userId, fairId, brandIds],
  );
  return queryRow<ExitRequestRow>(
    transaction,
    `INSERT INTO exit_requests (user_id, fair_id, brands, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (fair_id, user_id) WHERE confirmed_at IS NULL DO UPDATE SET created_at = $4
     RETURNING ${EXIT_REQUEST_COLUMNS}`,
    [userId, fairId, brandIds, now],
  );
}

type AttendeeRow = ReservationKey &
  Pick<ManualExitPreview, 'name' | 'nameKana' | 'reservationNumber' | 'fair' | 'exitedAt'>;

export function findAttendee(database: Database, reservationId: string) {
  return queryOptionalRow<AttendeeRow>(
    database,
    `SELECT user_id AS "userId", fair_id AS "fairId", name, name_kana AS "nameKana",
       number AS "reservationNumber", ${GIFT_FAIR_JSON} AS fair,
       to_json(${EXITED_AT}) AS "exitedAt"
     FROM reservations JOIN fairs ON fairs.id = fair_id JOIN profiles USING (user_id)
     WHERE reservations.id = $1`,
    [reservationId],
  );
}
