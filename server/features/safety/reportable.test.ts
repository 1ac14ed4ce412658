// What a member received is read from their socket, so the test shares no bookkeeping with the server.
import { HOUR, MINUTE } from '@voicematch/protocol';
import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { connectedMember, search } from '../../testing/matchmaking';
import { moderatorOf, report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { readTexts, say, write } from '../../testing/social';

const ring = (a, b) =>
  a.socket.send('call.ring', { id: randomUUID(), toId: b.id, postId: b.inviteId });
const ask = (a, b) => a.request('POST /friend-requests', { toId: b.id });
const leave = (...members) =>
  Promise.all(members.map((one) => one.socket.send('activity.end', {})));

// Any of these may be refused, as after a block. The member has then received nothing.
const contacts = {
  async preview(a, b) {
    for (const { socket } of [a, b]) await search(socket);
    await leave(a, b);
  },
  async ring(a, b) {
    await ring(a, b);
    await leave(a);
  },
  async call(a, b) {
    await ring(a, b);
    await ring(b, a);
    await leave(a);
  },
  request: ask,
  async message(a, b, unique) {
    await ask(a, b);
    await ask(b, a);
    await say(a, b, `Message ${unique}`);
  },
};

const escapes = {
  block: (a, b) => a.request(`PUT /blocks/${b.id}`),
  unblock: (a, b) => a.request(`DELETE /blocks/${b.id}`),
  unfriend: (a, b) => a.request(`DELETE /friends/${b.id}`),
  rename: (a, _, unique) =>
    a.request('PATCH /me/profile', { nickname: `Name ${unique}`, bio: `Bio ${unique}` }),
  async delete(a) {
    await a.request('DELETE /me');
    a.deleted = true;
  },
};

const twoOf = (places) => fc.shuffledSubarray(places, { minLength: 2, maxLength: 2 });
const stepOf = (names) =>
  fc.record({
    name: fc.constantFrom(...names),
    // Mostly the same two, so that what they do bears on what they did before.
    pair: fc.oneof(twoOf([0, 1]), twoOf([0, 1, 2])),
    waitMs: fc.constantFrom(MINUTE, 11 * HOUR),
  });

/** At most 15 steps, which is under seven days. */
const stories = fc
  .tuple(
    fc.array(stepOf(Object.keys(contacts)), { minLength: 3, maxLength: 5 }),
    fc.array(fc.oneof(...[contacts, escapes, escapes].map((acts) => stepOf(Object.keys(acts)))), {
      minLength: 4,
      maxLength: 10,
    }),
  )
  .map((parts) => parts.flat());

async function play(server, steps) {
  const members = [];
  for (const nickname of ['Ada', 'Ben', 'Cal']) {
    const member = await connectedMember(server, { nickname });
    const invite = await member.request('POST /posts', { kind: 'invite', text: 'Ring me' });
    members.push({ ...member, inviteId: invite.body.id });
    // A shared thread lets any two of them ask to be friends.
    await write(member, 'Hello', members[0].inviteId);
  }
  for (const [index, { name, pair, waitMs }] of steps.entries()) {
    const [a, b] = pair.map((place) => members[place]);
    if (a.deleted || (b.deleted && name in contacts)) continue;
    await (contacts[name] ?? escapes[name])(a, b, index);
    server.clock.advance(waitMs);
  }
  return members;
}

function receivedBy({ id, socket }) {
  const callIds = socket.all('call.ready').map(({ callId }) => callId);
  const proposals = socket.all('proposal.created').map(({ proposalId, origin, partner }) => {
    if (callIds.includes(proposalId)) return { kind: 'call', id: proposalId, card: partner };
    return { kind: origin === 'match' ? 'preview' : 'ring', card: partner };
  });
  const requests = socket
    .all('friend.request')
    .map(({ from }) => ({ kind: 'request', card: from }));
  const messages = socket
    .all('message.new')
    .filter(({ toId }) => toId === id)
    .map(({ id, text, from }) => ({ kind: 'message', id, text, card: from }));
  return [...proposals, ...requests, ...messages];
}

/** The lists that the app's screens show must lead to it. */
async function expectListed(member, { kind, card, text }) {
  const read = async (path) => (await member.request(`GET ${path}`)).body.items;
  const encounters = await read('/encounters');
  expect(encounters.map((one) => one.card.nickname)).not.toContain('Deleted member');
  if (kind !== 'message')
    return expect(encounters).toContainEqual(expect.objectContaining({ kind, card }));
  const isFriend = (await read('/friends')).some(({ id }) => id === card.id);
  const hasClosedChat = encounters.some(
    (one) => one.kind === 'friendship' && one.card.id === card.id,
  );
  expect(isFriend || hasClosedChat).toBe(true);
  const chat = `/${isFriend ? 'friends' : 'encounters'}/${card.id}/messages`;
  expect(await readTexts(member, chat)).toContain(text);
}

test('after any order of blocks, unblocks, unfriendings and deletions, all that was received can be reported', async () => {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  const covered = new Set();
  const blockedBy = async (member) =>
    (await member.request('GET /blocks')).body.items.map(({ id }) => id);

  const staysReportable = fc.asyncProperty(stories, async (steps) => {
    const members = await play(server, steps);
    for (const member of members.filter(({ deleted }) => !deleted)) {
      await member.socket.activity();
      for (const received of receivedBy(member)) {
        const { kind, id, card, text } = received;
        await expectListed(member, received);
        const filed = await (id
          ? report(member, kind, id)
          : report(member, 'user', card.id, { seen: card }));
        const { evidence } = await moderator.read(filed);
        expect(evidence).toEqual({ nickname: card.nickname, bio: card.bio, text });

        const other = members.find((one) => one.id === card.id);
        if (other.deleted) covered.add(`${kind}, then deleted`);
        else if ((await blockedBy(other)).includes(member.id))
          covered.add(`${kind}, then blocked by`);
        if ((await blockedBy(member)).includes(other.id)) covered.add(`${kind}, then blocking`);
      }
    }
    for (const { socket } of members) socket.close();
  });
  await fc.assert(staysReportable, { seed: 15, numRuns: 40, unbiased: true });
  expect([...covered].sort(), 'five kinds of contact, each cut in three ways').toHaveLength(15);
});
