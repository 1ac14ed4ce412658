import { DAY, INTERRUPTION_GAP_MS, MINUTE, SECOND } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { issueToken } from '../../members/sessions';
import { WAVES } from '../../switchboard/steps/audience';
import { connectedMember, previewingPair, search, searcher } from '../../testing/matchmaking';
import { answersFor } from '../../testing/quizAnswers';
import { serverForTest } from '../../testing/serverForTest';

const [FIRST_WAVE_MS] = WAVES.gapsMs;
const INTERRUPTION = { waiting: true, interrupt: true };
const QUIET = { waiting: true, interrupt: false };
const WITHDRAWN = { waiting: false, interrupt: false };

/** Every notice so far. The second round trip lets the switchboard read idle members first. */
async function heard({ socket }) {
  await socket.activity();
  await socket.activity();
  return socket.all('match.waiting');
}

/** How many of the members have heard anything so far. */
const countTold = async (members) =>
  (await Promise.all(members.map(heard))).filter(({ length }) => length).length;

const several = (server, length) =>
  Promise.all(Array.from({ length }, () => connectedMember(server)));

test('an idle member hears that someone is waiting, and a Start finds them', async () => {
  const server = await serverForTest();
  const idle = await connectedMember(server);
  const waiter = await searcher(server);
  const told = async () =>
    (await waiter.socket.send('ticket.outlook', { id: waiter.ticketId })).told;
  expect([await heard(idle), await told()]).toEqual([[], false]);

  server.clock.advance(FIRST_WAVE_MS);
  expect(await idle.socket.next('match.waiting')).toEqual(INTERRUPTION);
  expect(await told()).toBe(true);
  const latecomer = await connectedMember(server);
  expect(await latecomer.socket.next('match.waiting')).toEqual(INTERRUPTION);

  await search(idle.socket);
  expect((await idle.socket.next('proposal.created')).partner.id).toBe(waiter.id);
  expect(await heard(idle)).toEqual([INTERRUPTION, WITHDRAWN]);
  expect(await heard(latecomer)).toEqual([INTERRUPTION, WITHDRAWN]);
  expect(await heard(waiter)).toEqual([]);
});

test('a notice is withdrawn while the ticket is held, and interrupts once in ten minutes', async () => {
  const server = await serverForTest();
  const idle = await connectedMember(server);
  const { socket } = await searcher(server);
  server.clock.advance(FIRST_WAVE_MS);
  await heard(idle);
  await socket.send('presence', { state: 'away' });
  await socket.send('presence', { state: 'active' });
  server.clock.advance(FIRST_WAVE_MS);
  expect(await heard(idle)).toEqual([INTERRUPTION, WITHDRAWN, QUIET]);

  server.clock.advance(INTERRUPTION_GAP_MS);
  await search(socket);
  server.clock.advance(FIRST_WAVE_MS);
  expect((await heard(idle)).slice(3)).toEqual([WITHDRAWN, INTERRUPTION]);
});

test('no notice crosses a filter or a block, and both are followed as they change', async () => {
  const server = await serverForTest();
  const fits = { type: 'ENFP', gender: 'female' };
  const [blocker, otherType, otherGender, untyped] = await Promise.all(
    [fits, { ...fits, type: 'ISTJ' }, { ...fits, gender: 'male' }, { ...fits, type: null }].map(
      (traits) => connectedMember(server, traits),
    ),
  );
  const waiter = await searcher(server, {}, { types: ['ENFP'], gender: 'female' });
  await blocker.request(`PUT /blocks/${waiter.id}`);
  server.clock.advance(FIRST_WAVE_MS);
  for (const member of [blocker, otherType, otherGender, untyped])
    expect(await heard(member)).toEqual([]);

  await blocker.request(`DELETE /blocks/${waiter.id}`);
  await waiter.request(`PUT /blocks/${blocker.id}`);
  expect(await heard(blocker)).toEqual([INTERRUPTION, WITHDRAWN]);

  await untyped.request('POST /me/quiz', { answers: answersFor('ENFP') });
  await untyped.request('POST /me/quiz', { answers: answersFor('INTP') });
  expect(await heard(untyped)).toEqual([INTERRUPTION, WITHDRAWN]);

  await waiter.socket.send('ticket.widen', { id: waiter.ticketId, keep: 'gender' });
  expect([await heard(otherType), await heard(otherGender)]).toEqual([[INTERRUPTION], []]);
});

test('nobody hears of a partner of the last 24 hours, also after a restart', async () => {
  const server = await serverForTest();
  const { a, b } = await previewingPair(server);
  for (const { socket } of [a, b]) await socket.send('activity.end', {});
  await server.restart();
  const [waiter, idle] = [{ socket: await a.connect() }, { socket: await b.connect() }];
  server.clock.advance(DAY - 2 * FIRST_WAVE_MS);
  await search(waiter.socket);
  server.clock.advance(FIRST_WAVE_MS);
  expect(await heard(idle)).toEqual([]);
  server.clock.advance(FIRST_WAVE_MS);
  expect(await heard(idle)).toEqual([INTERRUPTION]);
});

test('each wave tells a few more, those who are looking first, and then they stop', async () => {
  const { gapsMs, size } = WAVES;
  const server = await serverForTest();
  const crowd = await several(server, size * gapsMs.length + 1);
  const hidden = { socket: await (await server.member()).connect({ hidden: true }) };
  await searcher(server);
  for (const [index, gapMs] of [...gapsMs, MINUTE].entries()) {
    server.clock.advance(gapMs);
    expect(await countTold(crowd)).toBe(size * Math.min(index + 1, gapsMs.length));
  }
  expect(await heard(hidden)).toEqual([]);
});

test('eight idle members have all heard within five seconds', async () => {
  const server = await serverForTest();
  const crowd = await several(server, 8);
  await searcher(server);
  let told = 0;
  for (let second = 1; second < 5; second++) {
    server.clock.advance(SECOND);
    told = await countTold(crowd);
  }
  expect(told).toBe(crowd.length);
});

test('whoever has just come to the app is told first, and whoever was last told waits', async () => {
  const server = await serverForTest();
  const returning = await connectedMember(server);
  const leftOpen = await several(server, 3 * WAVES.size);
  const waiter = await searcher(server);
  server.clock.advance(FIRST_WAVE_MS);
  expect(await countTold(leftOpen)).toBe(WAVES.size);
  await waiter.socket.send('ticket.cancel', { id: waiter.ticketId });

  const newcomer = await connectedMember(server);
  for (const state of ['hidden', 'active']) await returning.socket.send('presence', { state });
  await search(waiter.socket);
  server.clock.advance(FIRST_WAVE_MS);
  expect(await countTold([newcomer, returning])).toBe(2);
  expect(await countTold(leftOpen)).toBe(2 * WAVES.size - 2);
});

test('one device is interrupted, and each can turn notices off', async () => {
  const server = await serverForTest();
  const member = await connectedMember(server);
  const device = async (auth) => ({
    socket: await server.connect({ token: await issueToken(server.context, member.id), ...auth }),
  });
  const [inPocket, off] = [await device({ away: true }), await device({ notices: false })];
  await searcher(server);
  server.clock.advance(FIRST_WAVE_MS);
  expect(await Promise.all([member, inPocket, off].map(heard))).toEqual([
    [INTERRUPTION],
    [QUIET],
    [],
  ]);

  await member.socket.send('match.notices', { enabled: false });
  await off.socket.send('match.notices', { enabled: true });
  expect(await Promise.all([member, inPocket, off].map(heard))).toEqual([
    [INTERRUPTION, WITHDRAWN],
    [QUIET],
    [QUIET],
  ]);
});
