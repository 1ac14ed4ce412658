import { DAY, PROPOSAL_MS, TICKET_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { previewingPair, search, searcher } from '../../testing/matchmaking';
import { answersFor } from '../../testing/quizAnswers';
import { serverForTest } from '../../testing/serverForTest';

test('two searchers see each other, and a call is ready once both say Call', async () => {
  const server = await serverForTest();
  const ada = await searcher(server, { nickname: 'Ada', type: 'INTJ', bio: 'Chess' });
  const ben = await searcher(server, { nickname: 'Ben' }, { types: ['INTJ'] });

  const seenByBen = await ben.socket.next('proposal.created');
  const { proposalId, offerer, partner } = await ada.socket.next('proposal.created');
  expect(seenByBen).toMatchObject({ proposalId, expiresInMs: PROPOSAL_MS, offerer: !offerer });
  expect(seenByBen.ice.iceTransportPolicy).toBe('relay');
  expect(seenByBen.partner).toEqual({
    id: ada.id,
    nickname: 'Ada',
    avatarUrl: null,
    type: 'INTJ',
    bio: 'Chess',
  });
  expect(partner.nickname).toBe('Ben');

  const heardByBen = ben.socket.received.length;
  await ada.socket.send('proposal.decide', { proposalId, decision: 'call' });
  await ben.socket.activity();
  expect(
    ben.socket.received.slice(heardByBen).filter(({ event }) => event !== 'activity.changed'),
  ).toEqual([]);

  await ben.socket.send('proposal.decide', { proposalId, decision: 'call' });
  const { callId } = await ada.socket.next('call.ready');
  expect(await ben.socket.activity()).toMatchObject({ state: 'in_call', call: { callId } });

  await ada.socket.send('call.hangup', { callId });
  expect(await ben.socket.next('call.closed')).toEqual({ callId, reason: 'hangup' });
  const { body } = await ben.request('GET /calls');
  expect(body.items).toMatchObject([
    { id: callId, partner: { nickname: 'Ada' }, endReason: 'hangup' },
  ]);
  server.clock.advance(DAY);
  expect((await ben.request('GET /calls')).body.items).toEqual([]);
});

test('a skip returns both to searching, and keeps them apart for 24 hours', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await previewingPair(server);
  await a.socket.send('proposal.decide', { proposalId, decision: 'skip' });
  expect(await b.socket.next('proposal.closed')).toEqual({ proposalId });
  expect(await a.socket.activity()).toMatchObject({ state: 'searching' });
  expect(await a.socket.send('ticket.outlook', { id: a.ticketId })).toMatchObject({
    outlook: 'met_everyone',
  });

  server.clock.advance(DAY - 1);
  expect(await a.socket.activity()).toEqual({ state: 'idle', cause: 'no_match' });
  await search(a.socket);
  await search(b.socket);
  expect(await b.socket.activity()).toMatchObject({ state: 'searching' });

  server.clock.advance(1);
  await expect.poll(() => b.socket.all('proposal.created')).toHaveLength(2);
});

test('the five minutes pause in a preview, except for whoever ignores it', async () => {
  const server = await serverForTest();
  const { a, b, proposalId } = await previewingPair(server);
  await a.socket.send('proposal.decide', { proposalId, decision: 'call' });
  server.clock.advance(PROPOSAL_MS);
  expect(await b.socket.send('proposal.decide', { proposalId, decision: 'call' })).toMatchObject({
    code: 'closed',
  });
  expect(await a.socket.activity()).toMatchObject({ ticket: { expiresInMs: TICKET_MS } });
  expect(await b.socket.activity()).toMatchObject({
    ticket: { expiresInMs: TICKET_MS - PROPOSAL_MS },
  });
});

test('the outlook is honest, and widening finds the match for free', async () => {
  const server = await serverForTest();
  const picky = await searcher(server, { type: 'ISTJ' }, { types: ['ENFP'], gender: 'female' });
  const outlookOf = ({ socket, ticketId }) => socket.send('ticket.outlook', { id: ticketId });
  expect(await outlookOf(picky)).toMatchObject({ outlook: 'alone' });

  const open = await searcher(server, { type: 'INTP' });
  expect(await outlookOf(picky)).toMatchObject({ outlook: 'wider_filters' });
  expect(await outlookOf(open)).toMatchObject({ outlook: 'others_filters' });

  await picky.socket.send('ticket.widen', { id: picky.ticketId });
  expect((await picky.socket.next('proposal.created')).partner.id).toBe(open.id);
  expect(await server.context.db.selectFrom('genderSearches').select('count').execute()).toEqual([
    { count: 1 },
  ]);
});

test('a repeated Start makes one ticket, also after that ticket has ended', async () => {
  const server = await serverForTest();
  const socket = await (await server.member()).connect();
  const start = { id: randomUUID(), types: [], gender: 'male' };
  const acks = await Promise.all(
    [start, start, { ...start, id: randomUUID() }].map((one) => socket.send('ticket.start', one)),
  );
  expect(acks).toMatchObject([{ ok: true }, { ok: true }, { ok: false, code: 'busy' }]);

  await socket.send('ticket.cancel', { id: start.id });
  expect(await socket.send('ticket.start', start)).toEqual({ ok: true });
  expect(await socket.activity()).toEqual({ state: 'idle' });
  expect(await server.context.db.selectFrom('genderSearches').select('count').execute()).toEqual([
    { count: 1 },
  ]);
});

test('a member without a type is sent to the quiz', async () => {
  const server = await serverForTest();
  const socket = await (await server.member({ type: null })).connect();
  expect(await search(socket)).toMatchObject({ ok: false, code: 'quiz_required' });
});

test('a preview shows the profile as it is now, and the type that was matched', async () => {
  const server = await serverForTest();
  const ada = await searcher(server, { nickname: 'Before', type: 'INTJ' });
  await ada.request('POST /me/quiz', { answers: answersFor('ESFP') });
  await ada.request('PUT /me/profile', { nickname: 'After', gender: 'other', bio: '' });
  const ben = await searcher(server, {}, { types: ['INTJ'] });
  expect((await ben.socket.next('proposal.created')).partner).toMatchObject({
    nickname: 'After',
    type: 'INTJ',
  });
});
