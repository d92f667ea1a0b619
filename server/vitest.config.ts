import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // A time zone other than Japan's exposes code that depends on the process's zone.
    env: { TZ: 'UTC' },
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
