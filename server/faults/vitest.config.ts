import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['faults/*.test.ts'],
    globalSetup: 'testing/global-setup.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 600_000,
    // A killed worker's pushes are requeued after a minute.
    expect: { poll: { timeout: 150_000, interval: 500 } },
  },
});
