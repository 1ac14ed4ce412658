import { globSync } from 'node:fs';
import { findProgram } from '../e2e/support/programs';
import { installPackage } from './installPackage';
import { provideChromium } from './provideChromium';
import { root, succeeds } from './run';
import { startThrowawayPostgres } from './throwawayPostgres';

interface CheckContext {
  /** Runs a command line, and resolves to whether it succeeded. */
  run(command: string, env?: NodeJS.ProcessEnv): Promise<boolean>;
  /** What followed the check's name on the command line, quoted for a shell. */
  toolArguments: string;
  /** Notes what could not be tested on this machine, and why. */
  skip(what: string): void;
}

export type Check = (context: CheckContext) => Promise<boolean>;
export type Checks = Record<string, Check>;

function commands(...lines: string[]): Check {
  return async ({ run }) => {
    let passed = true;
    for (const line of lines) passed = (await run(line)) && passed;
    return passed;
  };
}

let prepared: Promise<boolean> | undefined;

/** Installs Chromium and builds, once for the two checks that need both. */
export function prepareBrowserTests(): Promise<boolean> {
  return (prepared ??= provideChromium().then(
    (found) => found && succeeds('tsx scripts/build.ts'),
  ));
}

export const browserTests: Checks = {
  async browser({ run, toolArguments, skip }) {
    if (!findProgram(['turnserver'])) skip('the calls through coturn. Install coturn.');
    if (!findProgram(['firefox-esr', 'firefox'])) skip('the calls from Firefox. Install Firefox.');
    return (
      (await prepareBrowserTests()) &&
      run(`playwright test ${toolArguments} --project audio screens`)
    );
  },
  async package({ run }) {
    if (!(await prepareBrowserTests())) return false;
    await using installed = await installPackage();
    return await run('playwright test --project package', {
      VOICEMATCH_COMMAND: installed.command,
    });
  },
};

export const nodeTests: Checks = {
  async server({ run, toolArguments, skip }) {
    const given = process.env.TEST_POSTGRES_URL;
    await using postgres = given ? undefined : await startThrowawayPostgres();
    const url = given || postgres?.url;
    if (!url) {
      skip(
        'the tests on PostgreSQL, several servers included. Install PostgreSQL, or set TEST_POSTGRES_URL.',
      );
    }
    return await run(`vitest run ${toolArguments}`, { TEST_POSTGRES_URL: url });
  },
  app: ({ run, toolArguments }) => run(`npm test --silent -w mobile -- ${toolArguments}`),
};

export const staticChecks: Checks = {
  lint: commands('eslint . --max-warnings 0', 'prettier --check .'),
  types: commands(...globSync('{,*/}tsconfig.json', { cwd: root }).map((file) => `tsc -p ${file}`)),
  phones({ run, skip }) {
    const compiler = process.platform !== 'linux' || process.arch === 'x64';
    if (!compiler) skip('the phones’ bytecode. On Linux, Hermes ships its compiler for x64 only.');
    return run(`npm run --silent build:phones -w mobile -- ${compiler ? '' : '--no-bytecode'}`);
  },
  layers: commands('depcruise protocol server mobile'),
  unused: commands('knip'),
};
