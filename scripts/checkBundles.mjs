// Exports the production entry for iOS and Android, and checks what the bundles contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdir, readFile, stat } from 'node:fs/promises';

const MAX_BYTECODE_BYTES = 8_500_000;
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server)\//;

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', '--source-maps', ...platformArguments], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
});

for (const platform of PLATFORMS) {
  const directory = `dist/_expo/static/js/${platform}`;
  const fileName = (await readdir(directory)).find((name) => name.endsWith('.hbc'));
  const path = `${directory}/${fileName}`;
  const { size } = await stat(path);
  const { sources } = JSON.parse(await readFile(`${path}.map`, 'utf8'));

  assert(sources.includes('/src/App.tsx'), `The source map of ${path} does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${path} contains development sources`,
  );
  assert(!(await readFile(path)).includes('@example.test'), `${path} contains a test login`);
  assert(size <= MAX_BYTECODE_BYTES, `${path} has ${size} bytes, over ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, nothing from dev/`);
}
