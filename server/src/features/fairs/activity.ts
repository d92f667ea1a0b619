import type { FairStatus } from '../../enums.ts';
import { getJapanDate, getJapanInstant } from '../../time/japanTime.ts';

/** Tells whether check-ins and interviews are possible at `fair` at the instant `now`. */
export function isFairActive(fair: { date: string; status: FairStatus }, now: Date): boolean {
  return fair.date === getJapanDate(now) && (fair.status === 'scheduled' || fair.status === 'open');
}

export function isFairReservable(
  fair: { date: string; closeAt: string; status: FairStatus },
  now: Date,
): boolean {
  return fair.status === 'scheduled' && now <= getJapanInstant(fair.date, fair.closeAt);
}
