import { DAY, HOUR, REPORTABLE_MS } from '@voicematch/protocol';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { CARD_CHANGES_PER_DAY } from '../../members/cardHistory';
import { tracesOnDisk } from '../../testing/databaseBytes';
import { connectedFriends, connectedMember, searcher } from '../../testing/matchmaking';
import { haveCall, moderatorOf, report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { say } from '../../testing/social';
import { onPostgres } from '../../testing/testDatabase';

const rename = (member, nickname, bio = '') =>
  member.request('PUT /me/profile', { nickname, gender: 'other', bio });

async function setPhoto(server, member, background) {
  const photo = sharp({ create: { width: 8, height: 8, channels: 3, background } }).png();
  await member.request('PUT /me/avatar', await photo.toBuffer());
  const stored = server.context.db
    .selectFrom('avatars')
    .selectAll()
    .where('userId', '=', member.id);
  return (await stored.executeTakeFirst()).image;
}

test('the evidence is the card that was previewed, however it is tidied afterwards', async () => {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  const ben = await searcher(server, { nickname: 'Rude', bio: 'A rude bio' });
  const photo = await setPhoto(server, ben, 'teal');
  const ada = await searcher(server);
  const { partner } = await ada.socket.next('proposal.created');
  server.clock.advance(1);
  await rename(ben, 'Polite');
  server.clock.advance(1);
  await setPhoto(server, ben, 'maroon');

  const seen = {
    evidence: { nickname: 'Rude', bio: 'A rude bio' },
    avatarUrl: `data:image/jpeg;base64,${photo.toString('base64')}`,
  };
  expect(await moderator.read(await report(ada, 'user', ben.id))).toMatchObject(seen);
  expect((await ada.request('GET /encounters')).body.items).toMatchObject([{ card: partner }]);
  expect((await server.request(`GET ${partner.avatarUrl}`)).status).toBe(404);
});

test('a reporter may name the card that they saw, but not invent one', async () => {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  const { a: ada, b: ben } = await connectedFriends(server);
  await rename(ben, 'Rude');
  await rename(ben, 'Polite');
  const evidenceFor = async (nickname) => {
    const seen = { nickname, bio: '', avatarUrl: null };
    return (await moderator.read(await report(ada, 'user', ben.id, { seen, note: nickname })))
      .evidence.nickname;
  };
  expect([await evidenceFor('Rude'), await evidenceFor('Invented')]).toEqual(['Rude', 'Polite']);
});

test('another photo is another card, for a repeated report and for a verdict', async () => {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  const { a: ada, b: ben } = await connectedFriends(server);
  const filed = [];
  for (const colour of ['teal', 'maroon']) {
    await setPhoto(server, ben, colour);
    filed.push(await report(ada, 'user', ben.id));
  }
  await moderator.resolve(filed[0], 'dismiss');
  expect(await moderator.read(filed[1])).toMatchObject({ action: null });
});

test.skipIf(onPostgres)('what was kept for reporting leaves the files after a week', async () => {
  const server = await serverForTest();
  const { a: ada, b: ben } = await connectedFriends(server);
  const loner = await connectedMember(server, { nickname: 'Hermit' });
  await rename(ben, 'Marigold', 'I keep bees');
  const kept = ['Marigold', 'I keep bees', await setPhoto(server, ben, 'teal')];
  await say(ben, ada, 'A threat');
  await rename(loner, 'Recluse');
  for (const member of [ben, loner]) await member.request('DELETE /me');
  expect(tracesOnDisk(server, [...kept, 'Hermit', 'Recluse'])).toEqual(kept);

  server.clock.advance(REPORTABLE_MS);
  expect((await ada.request('GET /encounters')).body.items).toEqual([]);
  expect((await ada.request(`GET /encounters/${ben.id}`)).status).toBe(404);
  await expect.poll(() => (server.clock.advance(HOUR), tracesOnDisk(server, kept))).toEqual([]);
  for (const table of ['pastCards', 'encounters', 'deletedAccounts'])
    expect(await server.context.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('a match and a call write nothing for reporting', async () => {
  const server = await serverForTest();
  const [ada, ben] = [await connectedMember(server), await connectedMember(server)];
  const id = await haveCall(ada, ben);
  expect((await ada.request('GET /encounters')).body.items).toMatchObject([{ id, kind: 'call' }]);
  for (const table of ['pastCards', 'encounters'])
    expect(await server.context.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('card changes are limited, and saving the same card is not one', async () => {
  const server = await serverForTest();
  const ada = await server.member();
  for (let n = 0; n < CARD_CHANGES_PER_DAY; n++) await rename(ada, `Ada ${n % 2}`);
  expect((await rename(ada, 'Ada 1')).status).toBe(200);
  expect((await rename(ada, 'Another')).status).toBe(429);
  expect((await ada.request('GET /me')).body.profile.nickname).toBe('Ada 1');
  server.clock.advance(DAY);
  expect((await rename(ada, 'Another')).status).toBe(200);
});
