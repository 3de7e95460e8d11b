import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The limits only catch hangs: speed is measured in bench/.
    testTimeout: 120_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,server,mobile}/tests/**/*.test.ts'],
          exclude: ['mobile/tests/phone/**'],
          setupFiles: ['domain/tests/seed.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          globalSetup: ['e2e/support/build.ts'],
        },
      },
    ],
  },
});
