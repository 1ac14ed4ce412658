import { DAY, HOUR, MINUTE, REPORTABLE_MS, SUSPENSION_MS } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { runCommand } from '../../testing/commandLine';
import { callingPair, connectedFriends, connectedMember } from '../../testing/matchmaking';
import { moderatorOf, report } from '../../testing/safety';
import { seedFriendship } from '../../testing/seed';
import { serverForTest } from '../../testing/serverForTest';
import { signUp, trySignIn } from '../../testing/signUp';
import { readTexts, say, write } from '../../testing/social';

async function moderated() {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  return {
    server,
    moderator,
    waiting: async () => (await moderator.request('GET /moderation/summary')).body.open,
    undo: (number) => moderator.request(`POST /moderation/cases/${number}/undo`),
  };
}

test('a report shows the length of the call, the age of the account and how many reported it', async () => {
  const { server, moderator } = await moderated();
  const { a, b, proposalId } = await callingPair(server);
  server.clock.advance(2000);
  const filed = await report(a, 'call', proposalId);
  await report(a, 'user', b.id);
  await report(await server.member(), 'post', await write(b, 'Hello'));
  server.clock.advance(MINUTE);
  expect(await moderator.read(filed)).toMatchObject({
    callMs: 2000,
    accountAgeMs: MINUTE + 2000,
    reporters: 2,
  });
});

test('a verdict closes the reports about the same thing, and a ban all of them', async () => {
  const { server, moderator, waiting } = await moderated();
  const [author, ada, ben] = [await server.member(), await server.member(), await server.member()];
  const [first, second] = [await write(author, 'First'), await write(author, 'Second')];
  const filed = await report(ada, 'post', first);
  const alike = await report(ben, 'post', first, { reason: 'spam' });
  const age = await report(ben, 'post', first, { reason: 'underage' });
  await report(ada, 'post', second);
  await report(ada, 'user', author.id);
  const { earlier } = await moderator.read(filed);
  expect(earlier.filter((other) => other.alike)).toMatchObject([alike.body]);

  await moderator.resolve(filed, 'remove');
  expect(await moderator.read(alike)).toMatchObject({ action: 'remove', outcome: 'removed' });
  expect(await waiting()).toBe(3);
  await moderator.resolve(age, 'ban');
  expect(await waiting()).toBe(0);
});

test('a verdict on a member’s age removes only what its own report is about', async () => {
  const { server, moderator, waiting } = await moderated();
  const [author, ada] = [await server.member({ nickname: 'Theo' }), await server.member()];
  const underage = { reason: 'underage' };
  const filed = await report(ada, 'post', await write(author, 'Judged'), underage);
  await report(ada, 'post', await write(author, 'Not judged'), underage);
  await report(ada, 'user', author.id, underage);
  await moderator.resolve(filed, 'remove');
  expect(await waiting()).toBe(0);
  expect((await ada.request('GET /posts?kind=post')).body.items).toMatchObject([
    { text: 'Not judged', author: { nickname: 'Theo' } },
  ]);
});

test('deleting a post, and then the account, while a report is being written dodges nothing', async () => {
  const { server, moderator } = await moderated();
  const rowdy = await signUp(server, 'rowdy');
  const postId = await write(rowdy, 'Rude');
  await rowdy.request(`DELETE /posts/${postId}`);
  await rowdy.request('DELETE /me');
  const filed = await report(await server.member(), 'post', postId, { note: 'It was rude' });
  const { note, evidence } = await moderator.read(filed);
  expect([note, evidence.text]).toEqual(['It was rude', undefined]);
  await moderator.resolve(filed, 'ban');
  expect((await trySignIn(server, 'rowdy')).body.code).toBe('name_unavailable');
});

test('a member is told once of a removal, and never of one that did not happen', async () => {
  const { server, moderator } = await moderated();
  const { a: ada, b: ben } = await connectedFriends(server);
  const removals = async () => (await ben.request('GET /me/removals')).body.items;
  const postId = await write(ben, 'Rude');
  const late = await report(ada, 'post', postId);
  await ben.request(`DELETE /posts/${postId}`);
  expect((await moderator.resolve(late, 'remove')).body.outcome).toBe('already_gone');
  expect(await removals()).toEqual([]);

  const filed = await report(ada, 'message', (await say(ben, ada, 'Rude')).message.id);
  const { body } = await moderator.resolve(filed, 'remove');
  expect((await moderator.resolve(filed, 'remove')).body).toEqual(body);
  const { caseNumber } = body;
  expect(await readTexts(ada, `/friends/${ben.id}/messages`)).toEqual([]);
  await ada.request(`POST /me/removals/${caseNumber}/seen`);
  expect(await removals()).toEqual([
    {
      caseNumber,
      kind: 'message',
      reason: 'Harassment',
      undone: false,
      contact: 'operator@example.com',
    },
  ]);
  await ben.request(`POST /me/removals/${caseNumber}/seen`);
  expect(await removals()).toEqual([]);
});

test('a late report of a card that was reset opens no second case', async () => {
  const { server, moderator } = await moderated();
  const { a: ada, b: ben } = await connectedFriends(server);
  const remove = async () =>
    (await moderator.resolve(await report(ada, 'user', ben.id), 'remove')).body;
  expect(await remove()).toMatchObject({ outcome: 'removed' });
  expect(await remove()).toEqual({ outcome: 'already_gone', caseNumber: null });
});

test('a removal says that its case was undone, and reading it tells the other devices', async () => {
  const { server, moderator, undo } = await moderated();
  const ben = await server.member();
  const filed = await report(moderator, 'post', await write(ben, 'Rude'));
  const { caseNumber } = (await moderator.resolve(filed, 'suspend')).body;
  await undo(caseNumber);
  expect((await ben.request('GET /me/removals')).body.items).toMatchObject([{ undone: true }]);
  const otherDevice = await server.connect({ token: ben.token });
  await ben.request(`POST /me/removals/${caseNumber}/seen`);
  await otherDevice.next('account.changed');
});

test('a case is found by the number on its notice, and undoing it leaves the others in force', async () => {
  const { server, moderator, undo } = await moderated();
  const rowdy = await signUp(server, 'rowdy');
  const notice = async () => (await trySignIn(server, 'rowdy')).body.notice;
  const first = await report(moderator, 'post', await write(rowdy, 'First'));
  const second = await report(moderator, 'post', await write(rowdy, 'Second'));
  await moderator.resolve(first, 'suspend');
  const suspension = await notice();
  await moderator.resolve(second, 'ban');
  const { caseNumber } = await notice();

  const typed = encodeURIComponent(` #${caseNumber.replace('-', ' ')} `);
  expect((await moderator.request(`GET /moderation/cases/${typed}`)).body).toMatchObject({
    number: caseNumber,
    action: 'ban',
    reportId: second.body.id,
    status: 'banned',
  });
  expect((await undo('0000-0000')).status).toBe(404);
  expect((await undo('123')).status).toBe(400);
  expect((await undo(caseNumber)).body).toMatchObject({ status: 'suspended' });
  expect(await notice()).toEqual(suspension);
  expect((await moderator.read(first)).earlier).toMatchObject([{ action: 'ban', undone: true }]);
  expect(await moderator.read(first)).toMatchObject({ undone: false });
  expect(await moderator.read(second)).toMatchObject({ undone: true });
  await undo(suspension.caseNumber);
  expect((await trySignIn(server, 'rowdy')).status).toBe(200);
});

test.each([
  ['ban', 'name_unavailable'],
  ['suspend', undefined],
])('deleting first does not dodge a verdict to %s', async (verdict, codeLater) => {
  const { server, moderator, undo } = await moderated();
  const rowdy = await signUp(server, 'rowdy');
  const filed = await report(moderator, 'post', await write(rowdy, 'Rude'));
  await rowdy.request('DELETE /me');
  server.clock.advance(REPORTABLE_MS + DAY);
  await server.restart();

  const { body } = await moderator.resolve(filed, verdict);
  expect(body.outcome).toBe('username');
  expect((await trySignIn(server, 'Rowdy')).body.code).toBe('name_unavailable');
  server.clock.advance(SUSPENSION_MS);
  await server.restart();
  expect((await trySignIn(server, 'rowdy')).body.code).toBe(codeLater);
  await undo(body.caseNumber);
  expect((await trySignIn(server, 'rowdy')).status).toBe(200);
});

test('a ban follows a username that has registered again, also if the report came later', async () => {
  const { server, moderator, undo } = await moderated();
  const [rowdy, ada] = [await signUp(server, 'rowdy'), await server.member()];
  await seedFriendship(server.context, rowdy.id, ada.id);
  await rowdy.request('DELETE /me');
  const again = await signUp(server, 'rowdy');
  server.clock.advance(HOUR);

  const filed = await report(ada, 'user', rowdy.id);
  expect(await moderator.read(filed)).toMatchObject({
    targetStatus: 'deleted',
    reach: 'successor',
  });
  const { outcome, caseNumber } = (await moderator.resolve(filed, 'ban')).body;
  expect(outcome).toBe('successor');
  expect((await again.request('GET /me')).body).toMatchObject({ notice: { caseNumber } });
  await again.request('DELETE /me');
  expect((await trySignIn(server, 'rowdy')).body.code).toBe('name_unavailable');
  await undo(caseNumber);
  expect((await trySignIn(server, 'rowdy')).status).toBe(200);
});

test('`voicematch ban` ends a call on the running server, and its case can be undone', async () => {
  const { server, moderator, waiting, undo } = await moderated();
  const run = (...args) => runCommand(args, { env: server.database.env });
  const { a, b } = await callingPair(server);
  await report(moderator, 'post', await write(b, 'Rude'));

  const friend = await connectedMember(server);
  await seedFriendship(server.context, friend.id, b.id);

  const { stdout } = await run('ban', b.username);
  await friend.socket.next('friends.changed');
  expect((await a.socket.next('call.closed')).reason).toBe('hangup');
  expect(await b.socket.next('session.ended')).toEqual({ cause: 'revoked' });
  const { caseNumber } = (await b.request('GET /me')).body.notice;
  expect(stdout).toBe(`${b.username} is banned. The case number is ${caseNumber}.\n`);
  expect(await readTexts(a, '/posts?kind=post')).toEqual([]);
  expect(await waiting()).toBe(0);
  expect((await undo(caseNumber)).body).toMatchObject({ status: 'active', reportId: null });
});

test('`voicematch ban` and `unban` reach a deleted account, and a repeat changes nothing', async () => {
  const { server } = await moderated();
  const run = async (command) =>
    (await runCommand([command, ' Rowdy '], { env: server.database.env })).stdout;
  const signInCode = async () => (await trySignIn(server, 'rowdy')).body.code;
  const rowdy = await signUp(server, 'rowdy');
  await write(rowdy, 'Rude');
  await rowdy.request('DELETE /me');

  const [caseNumber] = (await run('ban')).match(/\d{4}-\d{4}/);
  expect(await run('ban')).toMatch(new RegExp(`already banned.*${caseNumber}`));
  expect(await signInCode()).toBe('name_unavailable');
  expect(await run('unban')).toContain('free again');
  expect(await signInCode()).toBeUndefined();
  expect(await run('unban')).toContain('was not banned');
});
