import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../config/installation';
import { runCommand, spawnServer } from '../testing/commandLine';
import { createTestDatabase } from '../testing/testDatabase';

async function freshFolder() {
  const { env, drop } = await createTestDatabase(false);
  onTestFinished(drop);
  return env;
}

async function started(env) {
  const server = await spawnServer({ env });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

const oneLine = (pattern) => ({ code: 1, stdout: '', stderr: expect.stringMatching(pattern) });

test('help and version need no settings, and a mistyped command starts nothing', async () => {
  const env = { ...(await freshFolder()), PORT: 'nonsense' };
  expect((await runCommand(['--version'], { env })).stdout).toBe(`${version}\n`);
  expect((await runCommand(['--help'], { env })).stdout).toContain('backup <file>');
  expect(await runCommand(['bakup'], { env })).toEqual(oneLine(/unknown command 'bakup'/));
  expect(readdirSync(env.DATA_DIR)).toEqual([]);
});

test('reads .env from the working folder, and refuses to start on a mistake', async () => {
  const env = await freshFolder();
  writeFileSync(join(env.DATA_DIR, '.env'), 'SIGNUPS_PER_HOUR=many\n');
  expect(await runCommand([], { env })).toEqual(oneLine(/^SIGNUPS_PER_HOUR must .*\n$/));
});

test.each(['PORT', 'TURN_PORT', 'METRICS_PORT'])('a busy %s gets one line', async (name) => {
  const holder =
    name === 'TURN_PORT'
      ? createSocket('udp4').bind(0, '127.0.0.1')
      : createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  const { port } = holder.address();
  expect(await runCommand([], { env: { ...(await freshFolder()), [name]: `${port}` } })).toEqual(
    oneLine(new RegExp(`^Port ${port} is already in use.* set ${name} .*\\n$`)),
  );
});

test('a PostgreSQL that is not there gets one line, without the password', async () => {
  const DATABASE_URL = 'postgres://voice:hunter2@127.0.0.1:1/voice';
  const outcome = await runCommand([], { env: { ...(await freshFolder()), DATABASE_URL } });
  expect(outcome).toEqual(oneLine(/^Can't use the PostgreSQL database: .*ECONNREFUSED.*\n$/));
  expect(outcome.stderr).not.toContain('hunter2');
});

test.each(['SIGINT', 'SIGTERM'])('%s stops it, even with a request half sent', async (signal) => {
  const server = await started(await freshFolder());
  const slow = connect(new URL(server.url).port, '127.0.0.1').on('error', () => {});
  slow.write('POST /healthz HTTP/1.1\r\nHost: x\r\nContent-Length: 9\r\n');
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
  expect(await server.stop(signal)).toMatchObject({ code: 0, stderr: '' });
});

test('a SQLite file is private, takes one server, and is free again after kill -9', async () => {
  const env = await freshFolder();
  const first = await started(env);
  for (const suffix of ['', '-wal', '-shm']) {
    expect(statSync(join(env.DATA_DIR, `voicematch.sqlite${suffix}`)).mode & 0o077).toBe(0);
  }
  expect(await runCommand([], { env })).toEqual(
    oneLine(/^A Voice Match server is already using .*\n$/),
  );
  expect(await runCommand(['backup', 'copy.sqlite'], { env })).toMatchObject({ code: 0 });

  await first.stop('SIGKILL');
  const second = await started(env);
  expect((await fetch(`${second.url}/healthz`)).status).toBe(200);
});
