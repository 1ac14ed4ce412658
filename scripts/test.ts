// Runs every check, or those named as arguments, and goes on after a failure.
import { globSync } from 'node:fs';
import { provideChromium } from './provideChromium';
import { findProgram, root, secondsSince, succeeds } from './run';
import { startThrowawayPostgres } from './throwawayPostgres';

const skipped: string[] = [];

async function all(...commands: string[]): Promise<boolean> {
  let passed = true;
  for (const command of commands) passed = (await succeeds(command)) && passed;
  return passed;
}

const checks: Record<string, () => Promise<boolean>> = {
  lint: () => all('eslint . --max-warnings 0', 'prettier --check .'),
  unused: () => all('knip', 'knip --cycles'),
  types: () => all(...globSync('*/tsconfig.json', { cwd: root }).map((file) => `tsc -p ${file}`)),
  async server() {
    const given = process.env.TEST_POSTGRES_URL;
    await using postgres = given ? undefined : await startThrowawayPostgres();
    const url = given || postgres?.url;
    if (!url) {
      skipped.push(
        'the tests on PostgreSQL, several servers included. Install PostgreSQL, or set TEST_POSTGRES_URL.',
      );
    }
    return await succeeds('vitest run', { env: { TEST_POSTGRES_URL: url } });
  },
  app: () => succeeds('npm test --silent -w mobile'),
  phones: () => succeeds('npm run --silent build:phones -w mobile'),
  async browser() {
    if (!findProgram(['turnserver'])) skipped.push('the calls through coturn. Install coturn.');
    return (
      (await provideChromium()) &&
      (await succeeds('tsx scripts/build.ts')) &&
      succeeds('playwright test')
    );
  },
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(checks);
const unknown = names.find((name) => !(name in checks));
if (unknown) {
  console.error(
    `There is no check named ${unknown}. There are: ${Object.keys(checks).join(', ')}.`,
  );
  process.exit(1);
}

const results: string[] = [];
for (const name of names) {
  console.log(`\n=== ${name}`);
  const began = Date.now();
  const passed = await checks[name]?.().catch((error: Error) => console.error(error.message));
  if (!passed) process.exitCode = 1;
  results.push(`${passed ? 'ok     ' : 'FAILED '} ${name} (${secondsSince(began)})`);
}
console.log(['', ...results, ...skipped.map((what) => `SKIPPED ${what}`)].join('\n'));
