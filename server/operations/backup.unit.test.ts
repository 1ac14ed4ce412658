import Sqlite from 'better-sqlite3';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
  watch,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../server';
import { commandUnderTest, runCommand } from '../testing/commandLine';
import { serverForTest } from '../testing/serverForTest';
import { backUp, restore } from './backup';

async function setUp() {
  const server = await serverForTest();
  const { env } = server.database;
  const { database } = server.context.settings;
  return { server, env, database, backup: join(env.DATA_DIR, 'backups', 'monday.sqlite') };
}

function idsIn(file) {
  const sqlite = new Sqlite(file);
  onTestFinished(() => void sqlite.close());
  expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
  return sqlite.prepare('select id from users').pluck().all();
}

test('a backup taken during writes is whole and private, and holds all that came before', async () => {
  const { server, env, backup } = await setUp();
  const before = await server.member();
  let outcome;
  void runCommand(['backup', backup], { env }).then((result) => (outcome = result));
  while (!outcome) await (await server.member()).request('GET /quiz');
  expect(outcome).toMatchObject({ code: 0, stderr: '' });
  expect(idsIn(backup)).toContain(before.id);
  expect(statSync(backup).mode & 0o077).toBe(0);
});

test('restoring goes back to the backup, past a log left by a crash, and keeps what it replaces', async () => {
  const { server, env, database, backup } = await setUp();
  const early = await server.member();
  await backUp(database, backup);
  const late = await server.member();
  await expect(restore(database, backup)).rejects.toThrow('Stop it first');

  copyFileSync(`${database.file}-wal`, join(env.DATA_DIR, 'log'));
  await server.running.close();
  copyFileSync(join(env.DATA_DIR, 'log'), `${database.file}-wal`);
  const { stdout } = await runCommand(['restore', backup], { env });
  expect(idsIn(join(/is in (.*)\.$/m.exec(stdout)[1], 'voicematch.sqlite'))).toContain(late.id);

  server.running = await startServer(server.context.settings, server.clock);
  expect((await early.request('GET /calls')).status).toBe(200);
  expect((await late.request('GET /calls')).status).toBe(401);
});

test('a file that is no sound backup is refused, and nothing changes', async () => {
  const { server, env, database, backup } = await setUp();
  const member = await server.member();
  await backUp(database, backup);
  await server.running.close();
  const whole = readFileSync(backup);
  const files = readdirSync(env.DATA_DIR);
  const zeroed = (at) => Buffer.from(whole).fill(0, at, at + 512);
  const unsigned = (bytes) => Buffer.from(bytes).fill(0, 60, 64);
  const damaged = [
    ...['', 'a shopping list', whole.subarray(0, whole.length / 2), whole.subarray(0, -1000)],
    ...Array.from({ length: whole.length / 512 }, (_, sector) => zeroed(sector * 512))
      .filter((bytes) => !bytes.equals(whole))
      .filter((_, index) => index % 5 === 0),
    // As 0.1.0 wrote them, without a checksum.
    unsigned(whole).subarray(0, -1000),
    unsigned(zeroed(whole.length - 4096)),
  ];
  for (const content of damaged) {
    writeFileSync(backup, content);
    await expect(restore(database, backup)).rejects.toThrow('was not restored');
    expect(readdirSync(env.DATA_DIR)).toEqual(files);
  }
  expect(idsIn(database.file)).toEqual([member.id]);

  writeFileSync(backup, unsigned(whole));
  await restore(database, backup);
  expect(idsIn(database.file)).toEqual([member.id]);
});

test('a damaged database is not backed up', async () => {
  const { server, database, backup } = await setUp();
  await server.member();
  await server.running.close();
  const sqlite = new Sqlite(database.file);
  const indexPage = sqlite
    .prepare("select rootpage from sqlite_schema where type = 'index' and tbl_name = 'sessions'")
    .pluck()
    .get();
  sqlite.close();
  const bytes = readFileSync(database.file);
  writeFileSync(database.file, bytes.fill(0, indexPage * 4096 - 512, indexPage * 4096));
  await expect(backUp(database, backup)).rejects.toThrow('was not backed up');
  expect(readdirSync(dirname(backup))).toEqual([]);
  const doctor = await runCommand(['doctor'], { env: server.database.env });
  expect(doctor).toMatchObject({ code: 1, stdout: expect.stringMatching(/FAULT +Database/) });
});

test('an interrupted backup leaves no copy, and the next clears up after a killed one', async () => {
  const { server, env, database, backup } = await setUp();
  const image = Buffer.alloc(40_000_000);
  await server.context.db.insertInto('avatars').values({ id: 'a', userId: 'b', image }).execute();
  const folder = dirname(backup);
  mkdirSync(folder);
  async function interrupt(signal) {
    const watcher = watch(folder);
    const command = spawn(process.execPath, [commandUnderTest, 'backup', backup], { env });
    await once(watcher, 'change');
    watcher.close();
    command.kill(signal);
    expect((await once(command, 'exit'))[1]).toBe(signal);
    return readdirSync(folder);
  }
  expect(await interrupt('SIGINT')).toEqual([]);
  expect(await interrupt('SIGKILL')).not.toEqual([]);
  await backUp(database, backup);
  expect(readdirSync(folder)).toEqual(['monday.sqlite']);
});

test('a backup overwrites nothing, and invents no database', async () => {
  const { env, database, backup } = await setUp();
  await expect(backUp(database, database.file)).rejects.toThrow('already exists');
  const elsewhere = { kind: 'sqlite', file: join(env.DATA_DIR, 'typo.sqlite') };
  await expect(backUp(elsewhere, backup)).rejects.toThrow('There is no database at');
  await expect(backUp({ kind: 'postgres', url: '' }, backup)).rejects.toThrow('pg_dump');
});

test('what is erased during a backup leaves the log once the backup is done', async () => {
  const { server, database } = await setUp();
  const reader = new Sqlite(database.file);
  reader.exec('begin; select count(*) from users');
  await server.member();
  await server.context.scrub();
  const logSize = () => statSync(`${database.file}-wal`).size;
  expect(logSize()).toBeGreaterThan(0);
  reader.close();
  await expect.poll(logSize).toBe(0);
});
