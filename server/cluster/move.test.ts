import { expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../testing/commandLine';
import { openSeeding, seedMember } from '../testing/seed';
import { serverForTest } from '../testing/serverForTest';
import { createTestDatabase, onPostgres } from '../testing/testDatabase';

test.runIf(onPostgres)('one command moves a SQLite database to PostgreSQL, once', async () => {
  const sqlite = await createTestDatabase(false);
  onTestFinished(sqlite.drop);
  const source = await openSeeding(sqlite.env);
  const { id, token } = await seedMember(source, { nickname: 'Zoë 🎧' });
  const image = Buffer.from([0, 255, 1, 254]);
  await source.db.insertInto('avatars').values({ id: 'photo', userId: id, image }).execute();
  await source.db.insertInto('secrets').values({ name: 'relay', value: 'carried over' }).execute();
  const posts = Array.from({ length: 1200 }, (_, index) => ({
    id: `post-${index}`,
    authorId: id,
    kind: 'post',
    text: 'Hi',
    createdAt: 2 ** 41 + index,
  }));
  await source.db.insertInto('posts').values(posts).execute();
  await source.db.destroy();

  const server = await serverForTest();
  const move = () =>
    runCommand(['move-to-postgres', server.database.env.DATABASE_URL], { env: sqlite.env });
  expect(await move()).toMatchObject({ code: 1, stderr: expect.stringContaining('Stop it first') });
  await server.running.close();
  expect(await move()).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^Copied 12\d\d rows/),
  });
  await server.restart();
  const { db } = server.context;
  expect((await server.request('GET /me', { token })).body.profile.nickname).toBe('Zoë 🎧');
  expect(await db.selectFrom('posts').selectAll().orderBy('createdAt').execute()).toMatchObject(
    posts,
  );
  expect(await db.selectFrom('avatars').select('image').execute()).toEqual([{ image }]);
  expect(await db.selectFrom('secrets').selectAll().execute()).toContainEqual({
    name: 'relay',
    value: 'carried over',
  });
  expect(await move()).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already has accounts'),
  });
});
