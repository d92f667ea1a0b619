import { parseConfig } from '../config.ts';
import { runAdminProcess } from './program.ts';

await runAdminProcess(parseConfig);
