// Runs every check, or those named as arguments, several at a time. A failure stops none of the
// others. With one check named, any further arguments go to its test tool.
import {
  browserTests,
  nodeTests,
  prepareBrowserTests,
  staticChecks,
  type Check,
  type Checks,
} from './checks';
import { secondsSince, succeeds } from './run';

const names = Object.keys({ ...nodeTests, ...browserTests, ...staticChecks });
const given = process.argv.slice(2);
const firstOther = given.findIndex((word) => !names.includes(word));
const named = firstOther === -1 ? given : given.slice(0, firstOther);
const toolArguments = given.slice(named.length);
if (toolArguments.length > 0 && named.length !== 1) {
  console.error(`There is no check named ${toolArguments[0]}. There are: ${names.join(', ')}.`);
  process.exit(1);
}

const chosen = (checks: Checks): [string, Check][] =>
  Object.entries(checks).filter(([name]) => !named.length || named.includes(name));
const results: string[] = [];
const skipped: string[] = [];

/** A check that runs alone prints as it goes. Otherwise each prints in one piece when it ends. */
async function runCheck([name, check]: [string, Check], prefix = ''): Promise<void> {
  const output: Buffer[] | undefined = named.length === 1 ? undefined : [];
  const began = Date.now();
  console.log(`Checking ${name}...`);
  const passed = await check({
    toolArguments: toolArguments.map((word) => `'${word.replaceAll("'", `'\\''`)}'`).join(' '),
    skip: (what) => skipped.push(`SKIPPED ${what}`),
    run: (command, env) => succeeds(prefix + command, { env, output }),
  }).catch((error: Error) => console.error(error.message));
  if (output) console.log(`\n=== ${name}\n${Buffer.concat(output)}`);
  if (!passed) process.exitCode = 1;
  results.push(`${passed ? 'ok     ' : 'FAILED '} ${name} (${secondsSince(began)})`);
}

/** Calls keep real time, so the browser tests start only when the other tests have ended. */
async function runTests(): Promise<void> {
  if (chosen(browserTests).length > 0) void prepareBrowserTests();
  for (const stage of [nodeTests, browserTests])
    await Promise.all(chosen(stage).map((check) => runCheck(check)));
}

/** These have no deadlines, so they take whatever time the tests leave. */
async function runStaticChecks(): Promise<void> {
  for (const check of chosen(staticChecks)) await runCheck(check, 'nice ');
}

const began = Date.now();
await Promise.all([runTests(), runStaticChecks()]);
console.log(['', ...results, ...skipped, `${secondsSince(began)} in all`].join('\n'));
