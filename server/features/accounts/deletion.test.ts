import { DAY } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { runCommand } from '../../testing/commandLine';
import { tracesOnDisk } from '../../testing/databaseBytes';
import { callingPair } from '../../testing/matchmaking';
import { seedFriendship } from '../../testing/seed';
import { serverForTest } from '../../testing/serverForTest';
import { signIn, signUp, trySignIn } from '../../testing/signUp';
import { onPostgres } from '../../testing/testDatabase';

const sanction = (server, change) => server.context.db.updateTable('users').set(change).execute();

test('deleting ends a call as an ordinary hang-up, and drops the friendship and searches', async () => {
  const server = await serverForTest();
  const { a, b } = await callingPair(server);
  await seedFriendship(server.context, a.id, b.id);
  expect((await a.request('DELETE /me')).status).toBe(204);
  expect((await b.socket.next('call.closed')).reason).toBe('hangup');
  await a.socket.next('session.ended');
  expect((await a.request('GET /me')).status).toBe(401);
  expect((await b.request('GET /friends')).body.items).toEqual([]);
  const tickets = await server.context.db.selectFrom('tickets').select('userId').execute();
  expect(tickets).toEqual([{ userId: b.id }]);
});

test.skipIf(onPostgres)(
  "only what can be or was reported stays in SQLite's files, and that for 90 days at most",
  async () => {
    const server = await serverForTest();
    const { db } = server.context;
    const leaver = await signUp(server, 'quiet-leaver');
    const friend = await server.member({ role: 'moderator' });
    await seedFriendship(server.context, leaver.id, friend.id);
    await leaver.request('PUT /me/profile', {
      nickname: 'Marigold',
      gender: 'other',
      bio: 'I keep bees',
    });
    const setAvatar = async (background) => {
      const photo = await sharp({ create: { width: 64, height: 64, channels: 3, background } })
        .png()
        .toBuffer();
      await leaver.request('PUT /me/avatar', photo);
      return (await db.selectFrom('avatars').selectAll().executeTakeFirst()).image;
    };
    const reportedAvatar = await setAvatar('teal');
    await leaver.request('POST /posts', { kind: 'post', text: 'An ordinary post' });
    const reported = await leaver.request('POST /posts', { kind: 'post', text: 'A reported post' });
    const socket = await server.connect({ token: leaver.token });
    await socket.send('message.send', {
      id: randomUUID(),
      toId: friend.id,
      text: 'A private word',
    });
    await friend.request('POST /reports', {
      targetKind: 'post',
      targetId: reported.body.id,
      reason: 'spam',
    });

    const { passwordHash } = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', leaver.id)
      .executeTakeFirst();
    const laterAvatar = await setAvatar('maroon');
    const { answers } = await db.selectFrom('quizResults').selectAll().executeTakeFirst();
    const own = ['quiet-leaver', passwordHash, '1990-05-04', answers, 'An ordinary post'];
    const evidence = [
      'A private word',
      'A reported post',
      'Marigold',
      'I keep bees',
      reportedAvatar,
      laterAvatar,
    ];
    expect(tracesOnDisk(server, [...own, ...evidence])).toEqual([...own, ...evidence]);

    await leaver.request('DELETE /me');
    expect(tracesOnDisk(server, own)).toEqual([]);
    await db
      .updateTable('reports')
      .set({ state: 'dismissed', resolvedAt: server.clock.now() })
      .execute();
    server.clock.advance(90 * DAY - 1000);
    await server.restart();
    await server.restart();
    expect(tracesOnDisk(server, evidence)).toContain('A reported post');
    server.clock.advance(2000);
    await server.restart();
    await expect.poll(() => tracesOnDisk(server, evidence)).toEqual([]);
  },
);

test("a suspended sign-in's token can only delete, and the name is held until the suspension ends", async () => {
  const server = await serverForTest();
  await signUp(server, 'rowdy');
  const until = server.clock.now() + 7 * DAY;
  await sanction(server, { status: 'suspended', suspendedUntil: until, sanctionReason: 'Spam' });
  expect((await trySignIn(server, 'rowdy', 'a wrong password')).body).not.toHaveProperty('notice');
  const { status, body } = await trySignIn(server, 'rowdy');
  expect([status, body.notice]).toEqual([
    403,
    { reason: 'Spam', until, contact: 'operator@example.com' },
  ]);

  const { token } = body;
  await sanction(server, { status: 'active' });
  expect((await server.request('GET /me', { token })).status).toBe(401);
  await sanction(server, { status: 'suspended' });
  expect((await server.request('DELETE /me', { token })).status).toBe(204);
  expect((await trySignIn(server, 'rowdy')).body.code).toBe('name_unavailable');
  server.clock.advance(7 * DAY);
  expect((await (await signIn(server, 'rowdy')).request('GET /me')).body.user.registered).toBe(
    false,
  );
});

test("the operator's commands work beside the running server", async () => {
  const server = await serverForTest();
  const run = (...args) => runCommand(args, { env: server.database.env });
  const account = await signUp(server, 'Zoë');
  const role = async () => (await account.request('GET /me')).body.user.role;
  await run('moderator', 'add', 'ZOË');
  expect(await role()).toBe('moderator');
  await run('moderator', 'remove', 'zoë');
  expect(await role()).toBe('member');
  expect(await run('moderator', 'add', 'Robin')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^No account has the username "Robin".*\n$/),
  });
  expect((await run('acceptances', 'Zoë')).stdout).toContain(
    `${new Date(server.clock.now()).toISOString()}  ${server.context.legal.termsVersion}`,
  );

  await sanction(server, { status: 'banned' });
  await run('unban', 'Zoë');
  expect((await trySignIn(server, 'Zoë')).status).toBe(200);
  await sanction(server, { status: 'banned' });
  await account.request('DELETE /me');
  expect((await trySignIn(server, 'Zoë')).status).toBe(403);
  await run('unban', 'Zoë');
  expect((await trySignIn(server, 'Zoë')).status).toBe(200);
});
