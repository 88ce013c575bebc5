import { defineConfig } from 'vitest/config';
import maxWorkers from './tests/harness/workers.cjs';

// Far from Lagos, so that code which leans on the machine's zone fails.
process.env.TZ = 'America/Los_Angeles';

export default defineConfig({
  test: {
    maxWorkers,
    projects: [
      {
        test: {
          name: 'rules',
          include: ['{contract,mobile}/src/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'api',
          include: ['backend/src/**/*.test.ts', 'tests/api/*.test.ts'],
          globalSetup: 'tests/harness/databases.ts',
          setupFiles: 'tests/harness/vitest-setup.ts',
          isolate: false,
          // Each test builds a server and throws it away, which a larger nursery makes cheaper.
          execArgv: ['--max-semi-space-size=64'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
