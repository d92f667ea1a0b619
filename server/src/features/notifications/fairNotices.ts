import { queryRows } from '../../db/query.ts';
import type { Dependencies } from '../../dependencies.ts';

async function enqueueJob({ pool }: Dependencies, task: string, payload: object): Promise<void> {
  await queryRows(pool, 'SELECT graphile_worker.add_job($1, $2)', [task, JSON.stringify(payload)]);
}

/** Announces a new fair to every seeker. Call it after the commit. */
export function notifyFairAnnounced(dependencies: Dependencies, fairId: string): Promise<void> {
  return enqueueJob(dependencies, 'announce_fair', { fairId });
}

/** Tells `userIds`, who had reserved, that the fair is cancelled. Call it after the commit. */
export function notifyFairCancelled(
  dependencies: Dependencies,
  fairId: string,
  userIds: string[],
): Promise<void> {
  return enqueueJob(dependencies, 'announce_cancellation', { fairId, userIds });
}
