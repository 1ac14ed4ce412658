import { SECOND } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SKIP_BURST, START_BURST } from '../../switchboard/steps/history';
import { connectedMember, previewingPair, search, searcher } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

const LEAVING = {
  Skip: (socket, { proposalId }) =>
    socket.send('proposal.decide', { proposalId, decision: 'skip' }),
  'Cancel and Start': async (socket) => {
    await socket.send('activity.end', {});
    await search(socket);
  },
};

test.each(Object.entries(LEAVING))(
  '%s shows a few cards at once, and then one a second',
  async (_, leave) => {
    const server = await serverForTest();
    // They all want the same type, and so not each other.
    for (let count = 0; count < SKIP_BURST + 3; count++)
      await searcher(server, {}, { types: ['ESTJ'] });
    const { socket } = await searcher(server, { type: 'ESTJ' });
    const cardsSeen = async () => {
      for (let now = await socket.activity(); now.proposal; now = await socket.activity())
        await leave(socket, now.proposal);
      return socket.all('proposal.created').length;
    };
    expect(await cardsSeen()).toBe(SKIP_BURST);
    server.clock.advance(SECOND - 1);
    expect(await cardsSeen()).toBe(SKIP_BURST);
    server.clock.advance(1);
    await expect.poll(() => socket.all('proposal.created')).toHaveLength(SKIP_BURST + 1);
    expect(await cardsSeen()).toBe(SKIP_BURST + 1);
  },
);

/** Straight to the switchboard, so that the socket's own limit on events plays no part. */
function commandsOf(server, { id: userId }) {
  return async (command) => {
    const { id: deviceId } = await server.context.db
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    return server.context.switchboard.send({ userId, deviceId, ...command });
  };
}

test('a loop of Start and Cancel is refused, also on a new socket, and charged nothing', async () => {
  const server = await serverForTest();
  const member = await connectedMember(server);
  const send = commandsOf(server, member);
  for (let count = 0; count < START_BURST; count++) {
    const id = randomUUID();
    await send({ kind: 'start', id, types: [], gender: null });
    await send({ kind: 'cancel', id });
  }
  const socket = await member.connect();
  expect(await search(socket, { gender: 'male' })).toMatchObject({
    code: 'rate_limited',
    retryAfterMs: SECOND,
  });
  expect((await member.request('GET /me')).body.genderSearchesLeft).toBe(5);
  server.clock.advance(SECOND);
  expect(await search(socket)).toEqual({ ok: true });
});

test('a device that keeps coming and going stays held for a second', async () => {
  const server = await serverForTest();
  const member = await searcher(server);
  const send = commandsOf(server, member);
  for (let count = 0; count < START_BURST; count++) {
    for (const presence of ['away', 'active'])
      await send({ kind: 'presence', presence, notices: true });
  }
  expect(await member.socket.activity()).toMatchObject({ ticket: { hold: 'away' } });
  server.clock.advance(SECOND);
  await expect.poll(() => member.socket.all('activity.changed').at(-1).ticket.hold).toBe(null);
});

test("a Start doesn't read the day's proposals again, and still keeps the 24 hours", async () => {
  const server = await serverForTest();
  const { a, b } = await previewingPair(server);
  for (const { socket } of [a, b]) await socket.send('activity.end', {});
  await server.context.db.schema.alterTable('proposals').renameTo('unreadable').execute();
  for (const member of [a, b]) {
    const socket = await member.connect();
    expect(await search(socket)).toEqual({ ok: true });
    expect(await socket.activity()).toMatchObject({ state: 'searching' });
  }
});
