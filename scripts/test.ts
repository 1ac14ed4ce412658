// Runs every check, or those named as arguments, several at a time. A failure stops none of the
// others. With one check named, any further arguments go to its test tool.
import { availableParallelism } from 'node:os';
import { checks, type Check } from './checks';
import { secondsSince, succeeds } from './run';

const given = process.argv.slice(2);
const firstOther = given.findIndex((word) => !Object.hasOwn(checks, word));
const named = firstOther === -1 ? given : given.slice(0, firstOther);
const toolArguments = given.slice(named.length);
if (toolArguments.length > 0 && named.length !== 1) {
  console.error(
    `There is no check named ${toolArguments[0]}. There are: ${Object.keys(checks).join(', ')}.`,
  );
  process.exit(1);
}

const chosen = Object.entries(checks).filter(([name]) => !named.length || named.includes(name));
const results: string[] = [];
const skipped: string[] = [];

/** The first check prints as it goes. Each of the others prints in one piece when it ends. */
async function runCheck(name: string, check: Check): Promise<void> {
  const first = name === chosen[0]?.[0];
  const output: Buffer[] = [];
  const began = Date.now();
  if (first) console.log(`=== ${name}`);
  const passed = await check({
    toolArguments: toolArguments.map((word) => `'${word.replaceAll("'", `'\\''`)}'`).join(' '),
    skip: (what) => skipped.push(`SKIPPED ${what}`),
    run: (command, env) =>
      // The first is the browser tests, whose calls keep real time, so the rest give way to it.
      first ? succeeds(command, { env }) : succeeds(command, { env, background: output }),
  }).catch((error: Error) => console.error(error.message));
  if (!first) console.log(`\n=== ${name}\n${Buffer.concat(output)}`);
  if (!passed) process.exitCode = 1;
  results.push(`${passed ? 'ok     ' : 'FAILED '} ${name} (${secondsSince(began)})`);
}

const began = Date.now();
const queue = chosen.values();
const lanes = Math.max(2, Math.ceil(availableParallelism() * 0.75));
await Promise.all(
  Array.from({ length: lanes }, async () => {
    for (const [name, check] of queue) await runCheck(name, check);
  }),
);
console.log(['', ...results, ...skipped, `${secondsSince(began)} in all`].join('\n'));
