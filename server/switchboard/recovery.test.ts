import { HOUR, PROPOSAL_MS } from '@voicematch/protocol';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { findCaller } from '../members/sessions';
import { startServer } from '../server';
import { callingPair, connectedFriends, previewingPair } from '../testing/matchmaking';
import { serverForTest } from '../testing/serverForTest';
import { createTestClock } from '../testing/testClock';

/** Whatever `during` sends at once is in one batch with a Start whose commit fails. */
async function failCommit(server, during) {
  const { switchboard, log } = server.context;
  log.level = 'silent';
  const { id: userId } = await server.member();
  await sql`create unique index one_ticket on tickets (state)`.execute(server.context.db);
  const other = await server.member({ type: 'ESTJ' });
  const start = (id) =>
    switchboard.send({
      kind: 'start',
      userId: id,
      deviceId: id,
      id,
      types: ['ISFJ'],
      gender: null,
    });
  const starts = Promise.allSettled([start(userId), start(other.id)]);
  await during(switchboard.send);
  expect((await starts).map(({ reason }) => reason?.body.code)).toEqual(['try_again', 'try_again']);
}

test('a failed commit still closes a replaced socket, and loses no change of presence', async () => {
  const server = await serverForTest();
  const { a, b } = await connectedFriends(server);
  const { deviceId } = await findCaller(server.context, a.token);
  const connection = {
    deviceId,
    socketId: 'newer',
    serverId: 'other',
    since: Number.MAX_SAFE_INTEGER,
    presence: 'active',
  };
  const presence = [];
  server.context.domainEvents.on('presence', (change) => presence.push(change));
  await failCommit(server, (send) =>
    Promise.all([
      send({ kind: 'connect', userId: a.id, connection }),
      send({ kind: 'disconnect', userId: b.id, socketId: b.socket.raw.id }),
    ]),
  );
  expect(await a.socket.next('session.ended')).toEqual({ cause: 'replaced' });
  expect(presence).toMatchObject([{ userId: b.id, online: false }]);
});

test('a failed commit fails no question, whether it came with the batch or just after', async () => {
  const server = await serverForTest();
  const { a } = await connectedFriends(server);
  await failCommit(server, async (send) => {
    const ask = () => send({ kind: 'whoIsOnline', userIds: [a.id] });
    expect([await ask(), await ask()]).toEqual([{ online: [a.id] }, { online: [a.id] }]);
  });
});

test('deadlines hold when the time was set back while the server was stopped', async () => {
  const server = await serverForTest();
  const call = await callingPair(server);
  const preview = await previewingPair(server);
  await server.running.close();
  const clock = createTestClock(server.clock.now() - HOUR);
  server.running = await startServer(server.context.settings, clock);

  const { proposal } = await (await preview.a.connect()).activity();
  expect(proposal.expiresInMs).toBe(PROPOSAL_MS);
  await (await call.a.connect()).send('call.hangup', { callId: call.proposalId });
  const { startedAt, endedAt } = await server.context.db
    .selectFrom('calls')
    .selectAll()
    .executeTakeFirst();
  expect(endedAt).toBe(startedAt);
});
