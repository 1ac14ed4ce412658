import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { restore } from '../operations/backup';
import { startServer } from '../server';
import { serverForTest } from '../testing/serverForTest';
import { signIn } from '../testing/signUp';
import { createTestClock } from '../testing/testClock';

const folder = join(import.meta.dirname, 'releases');

function inspect(file) {
  const sqlite = new Sqlite(file);
  const column = (query) => sqlite.prepare(query).pluck().all();
  const tables = column(
    "select name from sqlite_schema where type = 'table' and name not like 'kysely%'",
  );
  const found = {
    schema: column('select sql from sqlite_schema order by name'),
    counts: Object.fromEntries(
      tables.map((name) => [name, column(`select count(*) from "${name}"`)[0]]),
    ),
    madeAt: column('select max(createdAt) from users')[0],
  };
  sqlite.close();
  return found;
}

test.each(readdirSync(folder))('the database of %s opens whole', async (name) => {
  const server = await serverForTest();
  const { settings } = server.context;
  const fresh = inspect(settings.database.file);
  await server.running.close();
  const copy = join(server.database.env.DATA_DIR, 'release.sqlite');
  writeFileSync(copy, gunzipSync(readFileSync(join(folder, name))));
  const before = inspect(copy);
  expect(Object.keys(before.counts).filter((table) => before.counts[table] === 0)).toEqual([]);

  await restore(settings.database, copy);
  server.running = await startServer(settings, createTestClock(before.madeAt));
  const after = inspect(settings.database.file);
  expect(after.schema, 'A released migration was changed. See docs/development.md.').toEqual(
    fresh.schema,
  );
  for (const [table, count] of Object.entries(before.counts)) {
    expect(after.counts[table], table).toBeGreaterThanOrEqual(count);
  }

  const ada = await signIn(server, 'ada');
  const read = async (path) => (await ada.request(`GET ${path}`)).body;
  const me = await read('/me');
  expect(me).toMatchObject({ profile: { nickname: 'Robin', type: 'INFP' }, genderSearchesLeft: 4 });
  expect((await server.request(`GET ${me.profile.avatarUrl}`)).status).toBe(200);
  expect(await read((await read('/me/acceptances')).items[0].url)).toContain('Terms of use');
  expect((await read('/calls')).items).toHaveLength(1);
  expect((await read('/posts?kind=post')).items).toMatchObject([{ text: 'Good evening' }]);
  const [friend] = (await read('/friends')).items;
  expect((await read(`/friends/${friend.id}/messages`)).items).toMatchObject([
    { text: 'Good to meet you' },
  ]);
});
