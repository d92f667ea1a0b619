import { Console } from 'node:console';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { runAdminCommand } from '../src/admin/program.ts';
import { test as serverTest } from './test.ts';

export interface BackOffice {
  /** The working directory of the commands. */
  directory: string;
  /** Runs a command with `input` as its standard input. `output` joins stdout and stderr. */
  run(args: string[], input?: string): Promise<{ exitCode: number; output: string }>;
}

/** `test` with an `admin` fixture: the back office on the database of `server`. */
export const test = serverTest.extend<{ admin: BackOffice }>({
  admin: async ({ server }, use) => {
    const directory = await mkdtemp(join(tmpdir(), 'meguri-admin-'));
    await use({
      directory,
      async run(args, input = '') {
        const stream = new PassThrough();
        const exitCode = await runAdminCommand(args, {
          input: Readable.from(input),
          output: new Console(stream),
          workingDirectory: directory,
          runWithDependencies: (action) => action(server),
        });
        return { exitCode, output: await text(stream.end()) };
      },
    });
    await rm(directory, { recursive: true });
  },
});
