import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { TestServer } from './testServer.ts';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Ends the process with SIGKILL, as a crash would. */
  kill(): Promise<void>;
}

/** Starts another process on the database of `server`, with its clock frozen at `server`'s time. */
export async function startServerProcess(
  server: TestServer,
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = fork(new URL('serverProcessMain.ts', import.meta.url), {
    cwd: new URL('..', import.meta.url),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      DATABASE_URL: server.config.DATABASE_URL,
      PORT: '0',
      FROZEN_INSTANT: server.clock.now().toISOString(),
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const [port] = await Promise.race([once(child, 'message'), exit]);
  if (!child.connected) throw new Error(`The server process exited with code ${child.exitCode}`);

  return {
    url: `http://127.0.0.1:${port}`,
    pid: Number(child.pid),
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
