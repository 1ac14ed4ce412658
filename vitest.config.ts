import { defaultExclude, defineConfig } from 'vitest/config';

const common = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 15_000 } },
  restoreMocks: true,
};

const unit = {
  ...common,
  include: ['protocol/**/*.test.ts', '{scripts,server}/**/*.unit.test.ts'],
};

const onEachDatabase = {
  ...common,
  include: ['server/**/*.test.ts'],
  exclude: ['**/*.unit.test.ts', ...defaultExclude],
  // The server takes longer to import than a file's tests take to run, so these files share their
  // modules. A test that mocks one must be a unit test.
  isolate: false,
};

const postgres = { ...onEachDatabase, name: 'postgres', env: { TEST_DATABASE: 'postgres' } };

export default defineConfig({
  test: {
    globalSetup: 'scripts/bundleForTests.ts',
    projects: [
      { test: { ...unit, name: 'unit' } },
      { test: { ...onEachDatabase, name: 'sqlite' } },
      ...(process.env.TEST_POSTGRES_URL ? [{ test: postgres }] : []),
    ],
  },
});
