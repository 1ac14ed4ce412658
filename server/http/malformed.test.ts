import { clientEvents, handshakeSchema, routes } from '@voicematch/protocol';
import { describe, expect, test } from 'vitest';
import { mangled } from '../testing/mangle';
import { callingPair } from '../testing/matchmaking';
import { seedFriendship } from '../testing/seed';
import { SeededRandom } from '../testing/seededRandom';
import { serverForTest } from '../testing/serverForTest';

const TRIES = 40;

/** A moderator in a call with a friend, and the ids of things that exist, to get past lookups. */
async function scene() {
  const server = await serverForTest({ env: { SIGNUPS_PER_HOUR: '1' } });
  const { a, b, proposalId } = await callingPair(server);
  await seedFriendship(server.context, a.id, b.id);
  await server.context.db.updateTable('users').set({ role: 'moderator' }).execute();
  const post = await b.request('POST /posts', { kind: 'invite', text: 'Anyone?' });
  const report = await a.request('POST /reports', {
    targetKind: 'user',
    targetId: (await server.member()).id,
    reason: 'spam',
  });
  return { server, a, ids: [a.id, b.id, proposalId, post.body.id, report.body.id].filter(Boolean) };
}

const encode = (value) =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value ?? 'x')).toWellFormed(),
  );

describe('generated input causes no crash and no 5xx', () => {
  test('in any route', { timeout: 300_000 }, async () => {
    const { server, a, ids } = await scene();
    const random = new SeededRandom(4);
    const faults = [];
    for (const [route, spec] of Object.entries(routes)) {
      const caller = route.startsWith('DELETE') && !spec.params ? await server.member() : a;
      for (
        let attempt = 0;
        attempt < (spec.params || spec.query || spec.body ? TRIES : 1);
        attempt++
      ) {
        const [params, query, body] = [spec.params, spec.query, spec.body].map(
          (part) => part && mangled(part, random, ids),
        );
        const search = Object.entries(query ?? {})
          .map(([name, value]) => `${encode(name)}=${encode(value)}`)
          .slice(0, 5);
        const address = `${route.replace(/:(\w+)/g, (_, name) => encode(params?.[name]))}?${search.join('&')}`;
        const reply = await caller.request(address, body);
        if (reply.status >= 500 || (reply.status >= 400 && !reply.body.code))
          faults.push({ address, body, status: reply.status });
      }
    }
    expect(faults).toEqual([]);
    expect((await a.request('GET /me')).status).toBe(200);
  });

  test('in any event or handshake', async () => {
    const { server, a, ids } = await scene();
    const random = new SeededRandom(5);
    const faults = [];
    const check = (sent, { code }) => ['internal', 'try_again'].includes(code) && faults.push(sent);
    // Those that end the call come last.
    const events = Object.entries(clientEvents).sort(
      ([one], [other]) => /hangup|end$/.test(one) - /hangup|end$/.test(other),
    );
    for (const [event, schema] of events) {
      const socket = await a.connect();
      for (let attempt = 0; attempt < 2 * TRIES; attempt++) {
        const payload = mangled(schema, random, ids);
        check({ event, payload }, await socket.send(event, payload));
      }
    }
    for (let attempt = 0; attempt < TRIES; attempt++) {
      const auth = {
        ...Object(mangled(handshakeSchema, random, ids)),
        ...(random.chance(70) && { token: a.token }),
      };
      check(auth, await server.connect(auth).catch((refusal) => refusal));
    }
    expect(faults).toEqual([]);
    expect(await (await a.connect()).activity()).toHaveProperty('state');
  });
});

test.each([
  ['broken JSON', 'application/json', '{"kind":', 400, 'invalid'],
  ['no body', 'application/json', '', 400, 'invalid'],
  ['plain text', 'text/plain', 'Hello', 400, 'invalid'],
  ['an unknown type', 'application/xml', '<a/>', 400, 'invalid'],
  ['too much', 'application/json', JSON.stringify({ text: 'a'.repeat(20_000) }), 413, 'too_large'],
])('a body of %s is refused clearly', async (_, type, body, status, code) => {
  const server = await serverForTest();
  const headers = {
    authorization: `Bearer ${(await server.member()).token}`,
    'content-type': type,
  };
  const response = await fetch(`${server.url}/posts`, { method: 'POST', headers, body });
  expect([response.status, (await response.json()).code]).toEqual([status, code]);
});

test('odd frames get an error, or close only their own socket', async () => {
  const server = await serverForTest();
  const member = await server.member();
  const { raw } = await member.connect();
  raw.emit('ticket.start', 'no acknowledgement wanted');
  raw.emit('error', 'a name that emitters treat specially');
  for (const sent of [
    ['constructor', {}],
    [7, {}],
    ['ticket.start'],
    ['message.send', Buffer.from('bytes')],
  ]) {
    expect(await raw.emitWithAck(...sent)).toMatchObject({ ok: false, code: 'invalid' });
  }
  const flood = await Promise.all(
    Array.from({ length: 500 }, () => raw.emitWithAck('ticket.cancel', {})),
  );
  expect(flood.map(({ code }) => code)).toContain('rate_limited');

  for (const frame of ['2["unfinished', '2{}', '9', Buffer.from([1, 2]), 'x'.repeat(40_000)]) {
    const socket = await member.connect();
    socket.raw.io.engine.write(frame);
    await expect.poll(() => socket.raw.connected).toBe(false);
  }
  expect(await (await member.connect()).activity()).toEqual({ state: 'idle' });
});
