import { HOUR, SUSPENSION_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callingPair, connectedFriends, previewingPair, searcher } from '../../testing/matchmaking';
import { moderatorOf, report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { readTexts, write } from '../../testing/social';
import { EVIDENCE_KEPT_MS, expireEvidence } from './evidence';

const boardOf = (member) => readTexts(member, '/posts?kind=post');

async function moderated() {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  return { server, moderator, resolve: moderator.resolve, detail: moderator.read };
}

test('the queue is oldest first, urgent after 20 hours, and keeps a copy of what was deleted', async () => {
  const { server, moderator, detail, resolve } = await moderated();
  const [author, reporter] = [await server.member({ nickname: 'Ben' }), await server.member()];
  const [first, second] = [await write(author, 'First'), await write(author, 'Second')];
  const older = await report(reporter, 'post', first, { note: 'He wrote sam@example.com' });
  expect(
    (await report(reporter, 'post', first, { note: 'He wrote sam@example.com' })).body,
  ).toEqual(older.body);
  expect(await moderator.socket.next('report.new')).toEqual(older.body);
  await author.request(`DELETE /posts/${first}`);
  server.clock.advance(21 * HOUR);
  const newer = await report(reporter, 'post', second);

  expect((await moderator.request('GET /moderation/reports')).body.items).toMatchObject([
    { evidence: { nickname: 'Ben', text: 'First' }, remainingMs: 3 * HOUR, urgent: true },
    { evidence: { text: 'Second' }, remainingMs: 24 * HOUR, urgent: false },
  ]);
  await resolve(older, 'dismiss');
  expect(await detail(newer)).toMatchObject({
    earlier: [{ action: 'none' }],
    refusedBefore: false,
  });
  expect(await boardOf(reporter)).toEqual(['Second']);
  await resolve(newer, 'remove');
  expect(await boardOf(author)).toEqual([]);
});

test('one can report only what one could see, also after blocking', async () => {
  const { server } = await moderated();
  const { a, b } = await previewingPair(server);
  const { a: sender, b: reader } = await connectedFriends(server);
  const call = await callingPair(server);
  const id = randomUUID();
  await sender.socket.send('message.send', { id, toId: reader.id, text: 'Unkind' });
  await a.request(`PUT /blocks/${b.id}`);
  await reader.request(`PUT /blocks/${sender.id}`);

  const unseen = [
    report(a, 'user', sender.id),
    report(a, 'message', id),
    report(a, 'call', call.proposalId),
    report(a, 'post', id),
  ];
  expect((await Promise.all(unseen)).map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  expect(await Promise.all([report(a, 'user', b.id), report(reader, 'message', id)])).toMatchObject(
    [{ status: 200 }, { status: 200 }],
  );
});

test('a report during a call ends it, and only the reporter is told why', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await callingPair(server);
  await report(a, 'call', proposalId);
  expect((await a.socket.next('call.closed')).reason).toBe('report');
  expect((await b.socket.next('call.closed')).reason).toBe('hangup');
  expect(await server.context.db.selectFrom('calls').select('endReason').execute()).toEqual([
    { endReason: 'report' },
  ]);
  expect((await b.request('GET /calls')).body.items).toMatchObject([{ endReason: 'hangup' }]);
});

test('a suspension ends a call at once, shows a notice, and lapses', async () => {
  const { server, moderator, resolve } = await moderated();
  const { a, b } = await callingPair(server);
  await resolve(await report(moderator, 'post', await write(b, 'Rude')), 'suspend');
  expect((await a.socket.next('call.closed')).reason).toBe('hangup');
  expect(await b.socket.next('session.ended')).toEqual({ cause: 'revoked' });
  const notice = {
    reason: 'Harassment',
    until: server.clock.now() + SUSPENSION_MS,
    contact: expect.any(String),
    caseNumber: expect.stringMatching(/^\d{4}-\d{4}$/),
  };
  expect(await b.request('GET /me')).toMatchObject({
    status: 403,
    body: { code: 'suspended', notice },
  });
  await expect(b.connect()).rejects.toMatchObject({ code: 'suspended' });
  server.clock.advance(SUSPENSION_MS);
  expect((await b.request('GET /me')).body.user.status).toBe('active');
});

test('a ban ends a search, removes every post and leaves tokens good only for deleting', async () => {
  const { server, moderator, resolve } = await moderated();
  const offender = await searcher(server);
  await write(offender, 'Harmless');
  await resolve(await report(moderator, 'post', await write(offender, 'Rude')), 'ban');
  expect(await boardOf(moderator)).toEqual([]);
  expect(await (await searcher(server)).socket.activity()).toMatchObject({ state: 'searching' });
  expect((await offender.request('GET /me')).body).toMatchObject({
    code: 'banned',
    notice: { until: null },
  });
  expect((await offender.request('DELETE /me')).status).toBe(204);
});

test('removing a member resets their profile, and the evidence is purged 90 days later', async () => {
  const { server, resolve, detail } = await moderated();
  const { db } = server.context;
  const { a, b } = await previewingPair(server);
  await db
    .insertInto('avatars')
    .values({ id: 'photo', userId: b.id, image: Buffer.from('photo') })
    .execute();
  await db
    .updateTable('profiles')
    .set({ avatarId: 'photo', bio: 'Rude' })
    .where('userId', '=', b.id)
    .execute();
  const filed = await report(a, 'user', b.id, { note: 'See the bio' });
  await resolve(filed, 'remove');
  expect((await b.request('GET /me')).body.profile).toMatchObject({
    nickname: 'Member',
    bio: '',
    avatarUrl: null,
  });
  expect(await detail(filed)).toMatchObject({
    evidence: { bio: 'Rude' },
    avatarUrl: 'data:image/jpeg;base64,cGhvdG8=',
  });

  const kept = () =>
    db.selectFrom('reports').select(['evidence', 'avatar', 'note']).executeTakeFirst();
  server.clock.advance(EVIDENCE_KEPT_MS - HOUR);
  await expireEvidence(db, server.clock.now());
  expect((await kept()).note).toBe('See the bio');
  await expect
    .poll(() => (server.clock.advance(HOUR), kept()))
    .toEqual({ evidence: null, avatar: null, note: null });
});

test('two moderators who race give one outcome, and neither handles a report about themselves', async () => {
  const { server, moderator, resolve } = await moderated();
  const [colleague, member] = [await moderatorOf(server), await server.member()];
  const filed = await report(colleague, 'post', await write(member, 'Borderline'));
  const replies = await Promise.all([
    resolve(filed, 'dismiss'),
    colleague.resolve(filed, 'remove'),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { resolvedBy } = await server.context.db
    .selectFrom('reports')
    .select('resolvedBy')
    .executeTakeFirst();
  expect(resolvedBy).toBe(replies[0].status === 200 ? moderator.id : colleague.id);

  const own = await report(member, 'post', await write(moderator, 'By a moderator'));
  expect((await moderator.request('GET /moderation/reports')).body.items).toEqual([]);
  expect((await resolve(own, 'dismiss')).status).toBe(403);
});
