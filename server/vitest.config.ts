import { defineConfig } from 'vitest/config';

// These call vi.mock, which needs a fresh module graph. All other files share one per worker,
// because loading the server takes longer than most files' tests.
const MOCKING_FILES = ['src/auth/auth.test.ts'];

export default defineConfig({
  test: {
    globalSetup: 'testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'shared',
          include: ['src/**/*.test.ts'],
          exclude: MOCKING_FILES,
          isolate: false,
        },
      },
      { extends: true, test: { name: 'isolated', include: MOCKING_FILES } },
    ],
  },
});
