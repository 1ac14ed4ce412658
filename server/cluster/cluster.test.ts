import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { churn, startFleet } from '../testing/fleet';
import { search } from '../testing/matchmaking';
import { requestAt } from '../testing/request';
import { seedFriendship } from '../testing/seed';
import { onPostgres } from '../testing/testDatabase';

async function callAcross(fleet, serverA, serverB) {
  const pair = [await fleet.member(serverA), await fleet.member(serverB)];
  for (const { socket } of pair) await search(socket);
  const { proposalId } = await pair[0].socket.next('proposal.created');
  for (const { socket } of pair)
    await socket.send('proposal.decide', { proposalId, decision: 'call' });
  for (const { socket } of pair) await socket.next('call.ready');
  return [...pair, proposalId];
}

async function expectSignalsInOrder(from, to, channelName) {
  // Large enough that together they are sent in several pieces.
  const sdp = `v=0\r\nm=audio 9 RTP 111\r\na=x:${'é'.repeat(5000)}`;
  const rounds = [0, 1, 2, 3, 4, 5];
  await Promise.all(
    rounds.map((round) =>
      from.socket.send('call.signal', { channelName, round, description: { type: 'offer', sdp } }),
    ),
  );
  for (const round of rounds)
    expect(await to.socket.next('call.signal')).toMatchObject({ round, description: { sdp } });
}

describe.runIf(onPostgres)('three servers', { timeout: 120_000 }, () => {
  test('members on different servers match, call, chat and block, under shared limits', async () => {
    await using fleet = await startFleet({ SIGNUPS_PER_HOUR: '2' });
    const [a, b, callId] = await callAcross(fleet, 1, 2);
    await expectSignalsInOrder(a, b, callId);

    await seedFriendship(fleet.seeding, a.id, b.id);
    await a.socket.send('message.send', { id: randomUUID(), toId: b.id, text: 'Across servers' });
    expect(await b.socket.next('message.new')).toMatchObject({ text: 'Across servers' });
    expect((await requestAt(fleet.servers[0].url, 'GET /friends', a)).body.items).toMatchObject([
      { online: true },
    ]);

    await requestAt(fleet.servers[1].url, `PUT /blocks/${b.id}`, a);
    expect(await b.socket.next('call.closed')).toEqual({ callId, reason: 'hangup' });
    await requestAt(fleet.servers[0].url, 'DELETE /auth/session', b);
    expect(await b.socket.next('session.ended')).toEqual({ cause: 'revoked' });

    const statuses = [];
    for (const [index, { url }] of fleet.servers.entries()) {
      const body = { username: `newcomer${index}`, password: 'quiet otters row upstream' };
      statuses.push((await requestAt(url, 'POST /auth/session', { body })).status);
    }
    expect(statuses).toEqual([200, 200, 429]);
  });

  test.each(['SIGKILL', 'SIGSTOP'])(
    '%s of the leader under load loses no ticket and no call',
    async (signal) => {
      await using fleet = await startFleet();
      const [a, b, callId] = await callAcross(fleet, 1, 2);
      const stranded = await fleet.member(0, { type: 'ISFJ' });
      const ticketId = randomUUID();
      await search(stranded.socket, { id: ticketId, types: ['ISFJ'] });
      const crowd = await Promise.all(
        [1, 2, 1, 2, 1, 2, 1, 2].map((server) => fleet.member(server)),
      );
      const load = churn(crowd.map(({ socket }) => socket));
      const moreStarts = async () => {
        const { length } = load.started;
        await expect.poll(() => load.started.length).toBeGreaterThan(length + 50);
      };

      await moreStarts();
      void fleet.servers[0].stop(signal);
      await moreStarts();
      const returned = await fleet.connect(1, stranded.token);
      expect(await returned.activity()).toMatchObject({ ticket: { id: ticketId } });
      void fleet.servers[0].stop('SIGCONT');
      await moreStarts();
      await load.stop();

      expect(load.refusals).toEqual([]);
      const stored = await fleet.seeding.db
        .selectFrom('tickets')
        .select(['id', 'state'])
        .where('typeFilter', '=', 'ESTJ')
        .execute();
      expect(stored.map(({ id, state }) => `${id} ${state}`).sort()).toEqual(
        load.started.map(({ id }) => `${id} cancelled`).sort(),
      );
      expect(await a.socket.activity()).toMatchObject({
        call: { callId, partnerReturnsInMs: null },
      });
      await expectSignalsInOrder(b, a, callId);

      // A leader that thaws carries on as a follower.
      const newcomer = await fleet.member(signal === 'SIGSTOP' ? 0 : 2, { type: 'ISFJ' });
      await search(newcomer.socket);
      expect((await returned.next('proposal.created')).partner.id).toBe(newcomer.id);
    },
  );

  test("a follower's death drops its members", async () => {
    await using fleet = await startFleet();
    const [a] = await callAcross(fleet, 1, 2);
    await fleet.servers[2].stop('SIGKILL');
    await expect
      .poll(() => a.socket.activity())
      .toMatchObject({ call: { partnerReturnsInMs: expect.any(Number) } });
  });

  test('a ban stored by a server that dies before it can tell still closes the socket', async () => {
    await using fleet = await startFleet();
    const [a] = await callAcross(fleet, 1, 2);
    await fleet.seeding.db
      .updateTable('users')
      .set({ status: 'banned' })
      .where('id', '=', a.id)
      .execute();
    await fleet.servers[0].stop('SIGKILL');
    expect(await a.socket.next('session.ended')).toEqual({ cause: 'revoked' });
  });

  test.each(['refuse', 'cut'])(
    'a database outage (%s) gives clear errors, ends no call, and heals',
    async (fault) => {
      await using fleet = await startFleet();
      const [a, b, callId] = await callAcross(fleet, 1, 2);
      const members = [await fleet.member(0), await fleet.member(1)];
      const signedOut = await fleet.member(2);
      fleet.databaseLink[fault]();
      await fleet.seeding.db.deleteFrom('sessions').where('userId', '=', signedOut.id).execute();
      const unavailable = { status: 503, body: { code: 'try_again' } };
      expect(
        await Promise.all([
          ...['GET /healthz', 'GET /me'].map((route) => requestAt(fleet.servers[2].url, route, a)),
          ...members.map(({ socket }) => search(socket, { types: ['ESTJ'] })),
        ]),
      ).toMatchObject([unavailable, unavailable, { code: 'try_again' }, { code: 'try_again' }]);

      fleet.databaseLink.restore();
      expect(await signedOut.socket.next('session.ended')).toEqual({ cause: 'revoked' });
      for (const { socket } of [a, b]) {
        await expect
          .poll(() => socket.send('call.refresh', { channelName: callId }), { timeout: 60_000 })
          .toMatchObject({ ok: true });
      }
      await expectSignalsInOrder(a, b, callId);
      await expect
        .poll(() => requestAt(fleet.servers[0].url, 'GET /healthz'), { timeout: 60_000 })
        .toMatchObject({ status: 200 });
    },
  );
});
