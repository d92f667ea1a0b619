import type { FairStatus } from '../../enums.ts';
import { getJapanDate, getJapanInstant } from '../../time/japanTime.ts';

/** Tells whether `status` is one of the two final statuses. */
export function hasFairEnded(status: FairStatus): boolean {
  return status === 'closed' || status === 'cancelled';
}

/** Tells whether check-ins and interviews are possible at `fair` at the instant `now`. */
export function isFairActive(fair: { date: string; status: FairStatus }, now: Date): boolean {
  return fair.date === getJapanDate(now) && !hasFairEnded(fair.status);
}

export function isFairReservable(
  fair: { date: string; closeAt: string; status: FairStatus },
  now: Date,
): boolean {
  return fair.status === 'scheduled' && now <= getJapanInstant(fair.date, fair.closeAt);
}
