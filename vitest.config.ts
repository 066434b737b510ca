import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/domain/src/**/*.test.ts', 'apps/server/src/**/*.test.ts', 'dev/*/*.test.ts'],
    globalSetup: 'apps/server/test/vitest-global-setup.ts',
    // The server keeps no data in module-level variables, so test files can share a process and load its modules once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
