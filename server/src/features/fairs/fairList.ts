import type { Dependencies } from '../../dependencies.ts';
import { hasFairEnded, isFairReservable } from './activity.ts';
import { selectAttendedPastFairs, selectUpcomingFairs, type FairRow } from './queries.ts';
import type { Fair } from './schemas.ts';

function getCheckInTime({ reservation }: FairRow): number {
  return reservation?.checkedInAt ? Date.parse(reservation.checkedInAt) : 0;
}

/** `fairs` are today's or later, nearest first, so a check-in among them happened today. */
function findCurrentFair(fairs: FairRow[]): FairRow | undefined {
  const checkedInFairs = fairs.filter((fair) => getCheckInTime(fair) > 0);
  const remainingFairs = fairs.filter(({ status }) => !hasFairEnded(status));
  return (
    checkedInFairs.sort((first, second) => getCheckInTime(second) - getCheckInTime(first))[0] ??
    remainingFairs.find((fair) => fair.reservation?.status === 'reserved') ??
    remainingFairs[0]
  );
}

export async function listUpcomingFairs(
  { pool, clock }: Dependencies,
  userId: string,
): Promise<Fair[]> {
  const now = clock.now();
  const fairs = await selectUpcomingFairs(pool, userId, now);
  const currentFair = findCurrentFair(fairs);
  return fairs.map((fair) => ({
    ...fair,
    isReservable: isFairReservable(fair, now),
    isCurrent: fair === currentFair,
  }));
}

export async function listAttendedPastFairs(
  { pool, clock }: Dependencies,
  userId: string,
): Promise<Fair[]> {
  const fairs = await selectAttendedPastFairs(pool, userId, clock.now());
  return fairs.map((fair) => ({ ...fair, isReservable: false, isCurrent: false }));
}
