import { queryRows, type Database } from '../../db/query.ts';
import type { ReservationStatus } from '../../enums.ts';

// In each statement, $1 is the fair's id.

export interface ReservationRow {
  number: string;
  /** Null after the seeker has deleted the account. */
  name: string | null;
  nameKana: string | null;
  status: ReservationStatus;
  note: string | null;
  createdAt: Date;
  checkedInAt: Date | null;
}

export function listReservations(database: Database, fairId: string) {
  return queryRows<ReservationRow>(
    database,
    `SELECT number, name, name_kana AS "nameKana", status, note, created_at AS "createdAt",
       checked_in_at AS "checkedInAt"
     FROM reservations LEFT JOIN profiles USING (user_id)
     WHERE fair_id = $1 ORDER BY created_at, number`,
    [fairId],
  );
}

export function countAttendanceByHour(database: Database, fairId: string) {
  return queryRows<{ hour: string; checkInCount: number; exitCount: number }>(
    database,
    `SELECT to_char(instant AT TIME ZONE 'Asia/Tokyo', 'YYYY-MM-DD HH24:00') AS hour,
       count(*) FILTER (WHERE NOT is_exit)::int AS "checkInCount",
       count(*) FILTER (WHERE is_exit)::int AS "exitCount"
     FROM (SELECT checked_in_at, false FROM reservations WHERE fair_id = $1
           UNION ALL
           SELECT confirmed_at, true FROM exit_requests WHERE fair_id = $1) AS passages (instant, is_exit)
     WHERE instant IS NOT NULL GROUP BY hour ORDER BY hour`,
    [fairId],
  );
}

export function countInterviewsByCompany(database: Database, fairId: string) {
  return queryRows<{ name: string; boothNo: string; interviewCount: number }>(
    database,
    `SELECT name, booth_no AS "boothNo", count(interviews.id)::int AS "interviewCount"
     FROM exhibits
     JOIN companies ON companies.id = company_id
     LEFT JOIN interviews ON interviews.exhibit_id = exhibits.id
     WHERE fair_id = $1 AND (NOT is_withdrawn OR interviews.id IS NOT NULL)
     GROUP BY exhibits.id, companies.id ORDER BY "interviewCount" DESC, booth_no`,
    [fairId],
  );
}

export function countGiftsByBrand(database: Database, fairId: string) {
  return queryRows<{
    name: string;
    issuedCount: number;
    pendingCount: number;
    failedCount: number;
  }>(
    database,
    `SELECT name, count(*) FILTER (WHERE status = 'issued')::int AS "issuedCount",
       count(*) FILTER (WHERE status = 'pending')::int AS "pendingCount",
       count(*) FILTER (WHERE status = 'failed')::int AS "failedCount"
     FROM gift_redemptions
     CROSS JOIN unnest(brands) AS unit (brand_id)
     JOIN gift_brands ON gift_brands.id = unit.brand_id
     WHERE fair_id = $1 GROUP BY gift_brands.id ORDER BY name`,
    [fairId],
  );
}
