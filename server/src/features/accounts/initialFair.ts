import type { Dependencies } from '../../dependencies.ts';
import { getJapanDate } from '../../time/japanTime.ts';
import { selectCompanyExhibits } from '../candidates/queries.ts';
import { listAttendedPastFairs, listUpcomingFairs } from '../fairs/fairList.ts';

async function findLatestExhibitedFair({ pool, clock }: Dependencies, companyId: string) {
  const now = clock.now();
  const fairs = (await selectCompanyExhibits(pool, companyId, now)).map(({ fair }) => fair);
  const latestDate = fairs.findLast(({ date }) => date <= getJapanDate(now))?.date;
  return fairs.find(({ date }) => date === latestDate);
}

async function findCurrentOrLastFair(dependencies: Dependencies, userId: string) {
  const upcomingFairs = await listUpcomingFairs(dependencies, userId);
  return (
    upcomingFairs.find(({ isCurrent }) => isCurrent) ??
    upcomingFairs[0] ??
    (await listAttendedPastFairs(dependencies, userId))[0]
  );
}

/** Returns the id of the fair that the user's screens show first, or null if there is none. */
export async function findInitialFairId(
  dependencies: Dependencies,
  { id, companyId }: { id: string; companyId: string | null },
): Promise<string | null> {
  const fair = companyId
    ? await findLatestExhibitedFair(dependencies, companyId)
    : await findCurrentOrLastFair(dependencies, id);
  return fair?.id ?? null;
}
