import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const runFile = promisify(execFile);

type Environment = Record<string, string>;

/** Builds the server into a temporary directory that has no dev/ and no dev dependencies. */
export async function createProductionBuild(): Promise<string> {
  await runFile('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY });
  const directory = await mkdtemp(join(tmpdir(), 'meguri-production-'));
  for (const path of ['package.json', 'dist', 'migrations']) {
    await cp(join(SERVER_DIRECTORY, path), join(directory, path), { recursive: true });
  }

  const { dependencies } = JSON.parse(await readFile(join(directory, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const path = join(directory, 'node_modules', name);
    await mkdir(dirname(path), { recursive: true });
    await symlink(join(SERVER_DIRECTORY, 'node_modules', name), path, 'junction');
  }
  return directory;
}

/** Runs an npm script of the build from `workingDirectory`, and rejects if it fails. */
export function runScript(
  buildDirectory: string,
  args: string[],
  environment: Environment,
  workingDirectory = buildDirectory,
) {
  return runFile('npm', ['--silent', '--prefix', buildDirectory, 'run', ...args], {
    cwd: workingDirectory,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...environment },
  });
}

/** Starts the production entry and resolves when it listens. */
export async function startProductionServer(buildDirectory: string, environment: Environment) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: buildDirectory,
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'close');
  const logLines: string[] = [];
  const port = await new Promise<number>((resolve, reject) => {
    child.on('exit', (code) => reject(new Error(`The server exited with code ${code}`)));
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      if (line.includes('Server is listening')) resolve(JSON.parse(line).port);
    });
  });

  return {
    url: `http://127.0.0.1:${port}`,
    logLines,
    /** Sends SIGTERM and returns the exit code. */
    async stop(): Promise<number> {
      child.kill('SIGTERM');
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
