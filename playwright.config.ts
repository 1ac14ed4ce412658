import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { testChromiumOptions } from './e2e/support/chromium';

const cores = availableParallelism();
/** Files named `*.audio.spec.ts`, and single tests tagged `@audio`. */
const WITH_AUDIO = /\.audio\.spec\.ts|@audio/;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.ts',
  // A test spends much of its time waiting for the browser, so there is a worker for each core.
  workers: cores,
  projects: [
    // A call with sound runs two browsers of its own, in real time.
    { name: 'audio', grep: WITH_AUDIO, workers: Math.ceil(cores / 2) },
    { name: 'screens', grepInvert: WITH_AUDIO },
    // `npm test -- package` runs the command's test again, on an installed package.
    ...(process.env.VOICEMATCH_COMMAND
      ? [{ name: 'package', testMatch: 'command.audio.spec.ts', outputDir: 'test-results/package' }]
      : []),
  ],
  outputDir: 'test-results/checkout',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: testChromiumOptions(),
    viewport: { width: 390, height: 844 },
    // Without a GPU, the searching and call animations cost a core each. Check 4 keeps them on.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
