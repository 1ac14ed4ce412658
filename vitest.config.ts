import { defineConfig } from 'vitest/config';

const shared = {
  // Files share their imports, which otherwise take longer to load than the tests take to run.
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000 } },
};

// Files named *.unit.test.ts touch no database, so they run once.
const postgres = {
  name: 'postgres',
  include: ['server/**/*.test.ts'],
  exclude: ['**/*.unit.test.ts', '**/node_modules/**'],
  env: { TEST_DATABASE: 'postgres' },
};

export default defineConfig({
  test: {
    globalSetup: 'scripts/bundleForTests.ts',
    projects: [
      {
        test: { ...shared, name: 'sqlite', include: ['{protocol,scripts,server}/**/*.test.ts'] },
      },
      ...(process.env.TEST_POSTGRES_URL ? [{ test: { ...shared, ...postgres } }] : []),
    ],
  },
});
