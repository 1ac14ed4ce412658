import { MINUTE, RECONNECT_MS, TICKET_MS } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { issueToken } from '../../members/sessions';
import {
  callingPair,
  dropSocket,
  previewingPair,
  search,
  searcher,
} from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

test('a second device sees that the member is active elsewhere, and can end it', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await previewingPair(server);
  const laptop = await server.connect({ token: await issueToken(server.context, a.id) });
  expect(await laptop.activity()).toEqual({
    state: 'previewing',
    elsewhere: true,
    activityId: proposalId,
  });
  expect(await search(laptop)).toMatchObject({ code: 'busy' });
  expect(await laptop.send('proposal.decide', { proposalId, decision: 'call' })).toMatchObject({
    code: 'busy',
  });

  await laptop.send('activity.end', {});
  expect(await a.socket.activity()).toEqual({ state: 'idle', cause: 'ended_elsewhere' });
  expect(await b.socket.activity()).toMatchObject({ state: 'searching' });
});

test('a newer socket with the same token takes over the call', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await callingPair(server);
  const newer = await a.connect();
  expect(await a.socket.next('session.ended')).toEqual({ cause: 'replaced' });
  await expect.poll(() => a.socket.raw.connected).toBe(false);
  server.clock.advance(MINUTE);
  expect(await newer.activity()).toMatchObject({ call: { callId: proposalId } });
  expect(await b.socket.activity()).toMatchObject({ call: { partnerReturnsInMs: null } });
});

test('a dropped ticket is not proposed, and keeps its place if its device returns in time', async () => {
  const server = await serverForTest();
  const first = await searcher(server);
  await dropSocket(server, first);
  const second = await searcher(server);
  expect(await second.socket.activity()).toMatchObject({ state: 'searching' });

  server.clock.advance(RECONNECT_MS - 1);
  expect(await (await first.connect()).activity()).toMatchObject({
    proposal: { offerer: true, partner: { id: second.id } },
  });
});

test('a ticket whose device stays dropped is cancelled', async () => {
  const server = await serverForTest();
  const member = await searcher(server);
  await dropSocket(server, member);
  server.clock.advance(RECONNECT_MS);
  expect(await (await member.connect()).activity()).toEqual({ state: 'idle' });
});

test('a phone that is away keeps its ticket without a socket, also over a restart', async () => {
  const server = await serverForTest();
  const member = await searcher(server);
  await member.socket.send('presence', { state: 'away' });
  expect(await (await searcher(server)).socket.activity()).toMatchObject({ state: 'searching' });
  await server.restart();
  server.clock.advance(TICKET_MS - 1);
  expect(await (await member.connect()).activity()).toMatchObject({
    ticket: { id: member.ticketId, expiresInMs: 1 },
  });
});

test('a call waits ten seconds for a dropped device, then ends as network', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await callingPair(server);
  await dropSocket(server, a);
  expect(await b.socket.activity()).toMatchObject({ call: { partnerReturnsInMs: RECONNECT_MS } });
  server.clock.advance(RECONNECT_MS);
  expect(await b.socket.next('call.closed')).toEqual({ callId: proposalId, reason: 'network' });
});

test('a socket that falls silent in a call is dropped, and its partner is not', async () => {
  const server = await serverForTest();
  const { a, b } = await callingPair(server);
  a.socket.raw.io.engine.transport.send = () => {};
  await expect
    .poll(() => b.socket.all('activity.changed').at(-1))
    .toMatchObject({ call: { partnerReturnsInMs: RECONNECT_MS } });
  expect(b.socket.raw.connected).toBe(true);
});

test('searches, previews and calls resume after a restart', async () => {
  const server = await serverForTest();
  const call = await callingPair(server);
  const preview = await previewingPair(server);
  const { proposalId } = preview;
  await preview.a.socket.send('proposal.decide', { proposalId, decision: 'call' });
  const waiting = await searcher(server, {}, { types: ['ESTJ', 'ISFP'], gender: 'male' });
  const members = [call.a, call.b, preview.a, preview.b, waiting];
  // The trial relay takes another TCP port at each start.
  const activity = async (socket) =>
    JSON.parse(JSON.stringify(await socket.activity()).replace(/localhost:\d+/, 'localhost'));
  const before = await Promise.all(members.map(({ socket }) => activity(socket)));

  await server.restart();
  const sockets = await Promise.all(members.map((member) => member.connect()));
  expect(await Promise.all(sockets.map(activity))).toEqual(before);
  await sockets[3].send('proposal.decide', { proposalId, decision: 'call' });
  expect(await sockets[2].next('call.ready')).toMatchObject({ callId: proposalId });
});

test('new terms end searches, and let a call go on', async () => {
  const server = await serverForTest();
  const { a } = await callingPair(server);
  const waiting = await searcher(server);
  await server.restart({ OPERATOR_NAME: 'Another Operator Ltd' });
  expect(await (await a.connect()).activity()).toMatchObject({ state: 'in_call' });
  const socket = await waiting.connect();
  expect(await socket.activity()).toEqual({ state: 'idle' });
  expect(await search(socket)).toMatchObject({ code: 'terms_required' });
});

test('a batch that fails to commit is refused, sends nothing, and is forgotten', async () => {
  const server = await serverForTest({ env: { LOG_LEVEL: 'silent' } });
  const { schema } = server.context.db;
  const { a, b, proposalId } = await previewingPair(server);
  const decision = { proposalId, decision: 'call' };
  const idle = await (await server.member()).connect();
  await a.socket.send('proposal.decide', decision);

  await schema.alterTable('calls').renameTo('elsewhere').execute();
  expect(await b.socket.send('proposal.decide', decision)).toMatchObject({ code: 'try_again' });
  expect(a.socket.all('call.ready')).toEqual([]);

  await schema.alterTable('elsewhere').renameTo('calls').execute();
  await expect.poll(() => b.socket.send('proposal.decide', decision)).toEqual({ ok: true });
  expect(await a.socket.next('call.ready')).toMatchObject({ callId: proposalId });
  // Nobody knows how far a failed commit got, so everyone is told their activity again.
  await expect.poll(() => idle.all('activity.changed').length).toBeGreaterThan(1);
});
