import { HOUR } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { updateAccount } from '../../members/accounts';
import { connectedMember, search, searcher } from '../../testing/matchmaking';
import { haveCall, moderatorOf, report } from '../../testing/safety';
import { seedFriendship } from '../../testing/seed';
import { serverForTest } from '../../testing/serverForTest';
import { write } from '../../testing/social';

const isPaused = async (member) => (await member.request('GET /me')).body.user.underReview;

test('reports from three call partners pause searches and rings until a verdict', async () => {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  const older = await report(moderator, 'post', await write(await server.member(), 'Spam'));
  server.clock.advance(HOUR);
  const member = await connectedMember(server);
  const partners = [];
  for (let n = 0; n < 3; n++) {
    const partner = await connectedMember(server);
    partners.push({ ...partner, callId: await haveCall(member, partner) });
  }
  const [first, second, third] = partners;
  const filed = await report(first, 'call', first.callId, { reason: 'underage' });
  await report(first, 'user', member.id, { reason: 'underage' });
  await report(second, 'call', second.callId, { reason: 'sexual' });
  await report(third, 'call', third.callId, { reason: 'harassment' });
  await report(await server.member(), 'post', await write(member, 'Hi'), { reason: 'underage' });
  expect(await isPaused(member)).toBe(false);

  await search(member.socket);
  await report(third, 'user', member.id, { reason: 'underage' });
  await member.socket.next('account.changed');
  expect(await isPaused(member)).toBe(true);
  expect(await member.socket.activity()).toMatchObject({ state: 'idle' });
  const fourth = await searcher(server);
  await seedFriendship(server.context, member.id, first.id);
  const ring = (from, to) => from.socket.send('call.ring', { id: randomUUID(), toId: to.id });
  expect([
    await search(member.socket),
    await ring(member, first),
    await ring(first, member),
  ]).toMatchObject([{ code: 'under_review' }, { code: 'under_review' }, { code: 'unavailable' }]);
  const { items } = (await moderator.request('GET /moderation/reports')).body;
  expect(items.map(({ pausing }) => pausing)).toEqual([true, true, true, true, true, false, false]);
  expect(items[5].id).toBe(older.body.id);

  await moderator.resolve(filed, 'dismiss');
  expect((await moderator.request('GET /moderation/summary')).body).toEqual({ open: 3 });
  expect(await isPaused(member)).toBe(false);
  await search(member.socket);
  expect((await fourth.socket.next('proposal.created')).partner.id).toBe(member.id);
});

test('one report of being under 18 pauses an account whose device had been refused', async () => {
  const server = await serverForTest();
  const [member, reporter] = [await server.member(), await server.member()];
  await updateAccount(server.context.db, member.id, { refusedBefore: 1 });
  const postId = await write(member, 'Hi');
  await report(reporter, 'post', postId, { reason: 'sexual' });
  expect(await isPaused(member)).toBe(false);
  await report(reporter, 'post', postId, { reason: 'underage' });
  expect(await isPaused(member)).toBe(true);
});
