import { defineConfig } from 'vitest/config';

const server = {
  include: ['server/**/*.test.ts'],
  isolate: false,
  setupFiles: 'server/test/freshModules.ts',
  testTimeout: 60_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    // No rule may depend on the machine's zone, so tests run far from the venues.
    env: { TZ: 'America/New_York' },
    maxWorkers: '100%',
    projects: [
      { extends: true, test: { name: 'core', include: ['core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          ...server,
          name: 'embedded',
          exclude: ['**/*.postgres.test.ts'],
          globalSetup: 'server/test/embeddedSetup.ts',
        },
      },
      {
        extends: true,
        test: {
          ...server,
          name: 'postgres',
          exclude: ['**/*.embedded.test.ts'],
          globalSetup: 'server/test/postgresSetup.ts',
        },
      },
    ],
  },
});
