import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { purgeExpiredRows } from './purge.ts';

/** Schedules are in UTC. */
export const CRONTAB = `
0 * * * * purge_expired_rows
`;

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    purge_expired_rows: () => purgeExpiredRows(dependencies),
  };
}
