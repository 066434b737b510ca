import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/operations/*.test.ts'],
    globalSetup: 'apps/server/test/vitest-global-setup.ts',
    // Each file starts several processes and puts them under load.
    fileParallelism: false,
    testTimeout: 360_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
