import Sqlite from 'better-sqlite3';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { tracesOnDisk } from '../../testing/databaseBytes';
import { serverForTest } from '../../testing/serverForTest';
import { startServer } from '../../server';

const RELEASE = join(import.meta.dirname, '../../db/releases/0.1.0.sqlite.gz');

test('upgrading erases what deletions in 0.1.0 left behind, and nothing else', async () => {
  const server = await serverForTest();
  const { settings } = server.context;
  await server.running.close();
  const { file } = settings.database;
  writeFileSync(file, gunzipSync(readFileSync(RELEASE)));
  // Ada, to whom Ben wrote, has deleted her account and with it a thread that he had answered.
  const old = new Sqlite(file);
  old.exec(`
    insert into posts (id, "authorId", kind, text, state, "createdAt")
      select 'thread', id, 'post', '', 'removed', 1 from users where username = 'ada';
    insert into posts (id, "authorId", kind, text, "parentId", "createdAt")
      select 'reply', id, 'post', 'An orphaned reply', 'thread', 2 from users where username = 'ben';
    update users set status = 'deleted', username = null where username = 'ada';`);
  old.close();
  const [gone, kept] = [['An orphaned reply', 'Good to meet you'], ['Good evening']];
  expect(tracesOnDisk(server, gone)).toEqual(gone);

  server.running = await startServer(settings, server.clock);
  await expect.poll(() => tracesOnDisk(server, [...gone, ...kept])).toEqual(kept);
});
