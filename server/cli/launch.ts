#!/usr/bin/env node
// The installed command. It runs on Node 20 too, and hands over to the Node that came with it.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** The first with Argon2. */
const OLDEST_NODE = '24.7';

/** npm starts commands through a shell that dies of a signal without passing it on. */
function stopWithParent(): void {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 200).unref();
}

function handOver(): void {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve('node/package.json');
  const { bin } = require(manifest) as { bin: { node: string } };
  const child = spawn(join(dirname(manifest), bin.node), process.argv.slice(1), {
    stdio: 'inherit',
    env: { ...process.env, VOICEMATCH_HANDED_OVER: '1' },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
  child.on('error', () => {
    console.error(
      `Voice Match needs Node ${OLDEST_NODE} or later, and the copy that comes with it was not installed. ` +
        `Allow the install script of the "node" package and run "npm rebuild node", or upgrade Node.`,
    );
    process.exit(1);
  });
}

if (process.env.npm_lifecycle_event || process.env.VOICEMATCH_HANDED_OVER) stopWithParent();
if (process.versions.node.localeCompare(OLDEST_NODE, 'en', { numeric: true }) < 0) handOver();
else await import('./main');
