// Starts the dev server and, once it listens, Expo. Extra arguments go to `expo start`.
import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Install them with: npm ci --prefix server");
  process.exit(1);
}

const children = [];

function addChild(child) {
  children.push(child);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  return child;
}

process.on('exit', () => children.forEach((child) => child.kill()));
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

const server = addChild(
  fork('dev/main.ts', {
    cwd: 'server',
    execArgv: ['--import', 'tsx', ...(existsSync('server/.env') ? ['--env-file=.env'] : [])],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  }),
);
const [apiPort] = await once(server, 'message');

// Expo keeps the terminal, so that it can print the phone's QR code and take key presses.
const expoCli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
addChild(
  spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
    cwd: 'dev',
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_DEV_API_PORT: String(apiPort) },
  }),
);
