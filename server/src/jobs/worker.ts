import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { createJobLogger } from './jobLogger.ts';
import { createTaskList, CRONTAB } from './tasks.ts';

export function createWorkerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    taskList: createTaskList(dependencies),
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  return run({ ...createWorkerOptions(dependencies), crontab: CRONTAB, concurrency: 2 });
}
