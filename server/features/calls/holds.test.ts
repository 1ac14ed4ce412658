import { PROPOSAL_MS, RECONNECT_MS, TICKET_MS } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { issueToken } from '../../members/sessions';
import { dropSocket, searcher } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

/** A newcomer says Call to whoever is waiting, and leaves once the preview has run out. */
async function goUnanswered(server) {
  const { socket } = await searcher(server);
  const { proposalId } = await socket.next('proposal.created');
  await socket.send('proposal.decide', { proposalId, decision: 'call' });
  server.clock.advance(PROPOSAL_MS);
  expect(await socket.activity()).toMatchObject({ ticket: { hold: null } });
  await socket.send('activity.end', {});
}

const holdOf = async (socket) => (await socket.activity()).ticket.hold;

test('two unanswered previews hold a ticket until its member is back, also over a restart', async () => {
  const server = await serverForTest();
  const absent = await searcher(server);
  await goUnanswered(server);
  expect(await holdOf(absent.socket)).toBe(null);
  await goUnanswered(server);
  expect(await holdOf(absent.socket)).toBe('unanswered');

  await server.restart();
  const socket = await absent.connect();
  const newcomer = await searcher(server);
  expect(await holdOf(socket)).toBe('unanswered');
  expect(await newcomer.socket.activity()).toMatchObject({ state: 'searching' });

  for (let count = 0; count < 2; count++)
    expect(await socket.send('ticket.resume', { id: absent.ticketId })).toEqual({ ok: true });
  expect(await socket.activity()).toMatchObject({ proposal: { partner: { id: newcomer.id } } });
});

test('an answer in between starts the count again', async () => {
  const server = await serverForTest();
  const { socket } = await searcher(server);
  await goUnanswered(server);
  const skipped = await searcher(server);
  const { proposalId } = await skipped.socket.next('proposal.created');
  await socket.send('proposal.decide', { proposalId, decision: 'skip' });
  await skipped.socket.send('activity.end', {});
  await goUnanswered(server);
  expect(await holdOf(socket)).toBe(null);
});

test('a hidden tab keeps searching, and is held when it is frozen', async () => {
  const server = await serverForTest();
  const tab = await searcher(server);
  await tab.socket.send('presence', { state: 'hidden' });
  await goUnanswered(server);

  await dropSocket(server, tab);
  server.clock.advance(2 * RECONNECT_MS);
  const newcomer = await searcher(server);
  expect(await newcomer.socket.activity()).toMatchObject({ state: 'searching' });
  const thawed = await tab.connect({ ticketId: tab.ticketId });
  expect(await thawed.activity()).toMatchObject({ proposal: { partner: { id: newcomer.id } } });
});

const ENDINGS = {
  no_match: (server) => server.clock.advance(TICKET_MS),
  async away(server, { socket }) {
    await socket.send('presence', { state: 'away' });
    expect(await holdOf(socket)).toBe('away');
    server.clock.advance(TICKET_MS);
  },
  async unanswered(server) {
    await goUnanswered(server);
    await goUnanswered(server);
    server.clock.advance(TICKET_MS);
  },
  ended_elsewhere: (_, { ticketId }, laptop) =>
    laptop.send('activity.end', { activityId: ticketId }),
};

test.each(Object.entries(ENDINGS))(
  'a search that ends as %s says so, to its own device and after a restart',
  async (cause, end) => {
    const server = await serverForTest();
    const member = await searcher(server);
    const laptop = await server.connect({ token: await issueToken(server.context, member.id) });
    await end(server, member, laptop);
    expect(await member.socket.activity()).toEqual({ state: 'idle', cause });
    expect(await laptop.activity()).toEqual({ state: 'idle' });

    await server.restart();
    expect(await (await member.connect({ ticketId: member.ticketId })).activity()).toEqual({
      state: 'idle',
      cause,
    });
  },
);

test("a device that was gone too long is told so, and never of another member's ticket", async () => {
  const server = await serverForTest();
  const member = await searcher(server);
  const { ticketId } = member;
  await dropSocket(server, member);
  server.clock.advance(RECONNECT_MS);
  expect(await (await member.connect({ ticketId })).activity()).toEqual({
    state: 'idle',
    cause: 'dropped',
  });
  const stranger = await (await server.member()).connect({ ticketId });
  expect(await stranger.activity()).toEqual({ state: 'idle' });
});
