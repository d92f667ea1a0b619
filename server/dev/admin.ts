// The back office on the dev database, with the dev entry's defaults.
import { runAdminProcess } from '../src/admin/program.ts';
import { createDevConfig } from './config.ts';

await runAdminProcess(createDevConfig);
