import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, globSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram } from '../e2e/support/programs';
import { freePort } from '../server/testing/freePort';

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
}

/**
 * An empty PostgreSQL on a free loopback port, or undefined if none is installed. Unless it is
 * `durable`, it doesn't wait for the disk.
 */
export async function startThrowawayPostgres({ durable = false } = {}): Promise<
  (AsyncDisposable & { url: string }) | undefined
> {
  const initdb = findProgram(['initdb'], globSync('/usr/lib/postgresql/*/bin'));
  if (!initdb) return undefined;
  const folder = mkdtempSync(join(tmpdir(), 'voicematch-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: 'C' } };
  execFileSync(
    initdb,
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '-N'],
    options,
  );

  const port = await freePort();
  const server = spawn(
    join(dirname(realpathSync(initdb)), 'postgres'),
    [
      '-D',
      folder,
      '-h',
      '127.0.0.1',
      '-p',
      `${port}`,
      '-k',
      '',
      ...(durable ? [] : ['-F']),
      '-N',
      '400',
    ],
    { ...options, stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const exited = once(server, 'exit');
  await new Promise<void>((ready, fail) => {
    server.stderr.on('data', (text) => String(text).includes('ready to accept') && ready());
    void exited.then(() => fail(new Error('PostgreSQL did not start.')));
  });
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async [Symbol.asyncDispose]() {
      server.kill('SIGINT');
      await exited;
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
