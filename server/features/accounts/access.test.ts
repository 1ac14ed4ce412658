// These walk the server's own tables, so a route or an event that is added later is covered too.
import { clientEvents, DAY, routes as declaredRoutes } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';
import { signIn } from '../../testing/signUp';

const PUBLIC = [
  'GET /healthz',
  'GET /openapi.json',
  'POST /auth/session',
  'POST /auth/recovery',
  'GET /terms',
  'GET /terms/:version',
  'GET /legal/terms',
  'GET /legal/terms/:version',
  'GET /legal/privacy',
  'GET /legal/child-safety',
  'GET /avatars/:id',
];
const WAYS_OUT = ['DELETE /auth/session', 'DELETE /me'];
const REGISTERING = ['GET /me', 'POST /me/registration'];
const AT_THE_GATE = ['unauthorized', 'registration_required', 'suspended', 'banned', 'forbidden'];

async function sanctioned(server, change) {
  const member = await server.member();
  await server.context.db.updateTable('users').set(change).where('id', '=', member.id).execute();
  return member;
}

const moderating = (route) => route.includes(' /moderation/');

/** How each kind of caller is made, how the gate refuses them, and where it lets them through. */
const CALLERS = [
  ['a stranger', async () => ({ token: 'made-up' }), 'unauthorized', () => false],
  [
    'an unregistered account',
    (server) => signIn(server, randomUUID()),
    'registration_required',
    (route) => [...WAYS_OUT, ...REGISTERING].includes(route),
  ],
  [
    'a suspended member',
    (server) =>
      sanctioned(server, { status: 'suspended', suspendedUntil: server.clock.now() + DAY }),
    'suspended',
    (route) => WAYS_OUT.includes(route),
  ],
  [
    'a banned member',
    (server) => sanctioned(server, { status: 'banned' }),
    'banned',
    (route) => WAYS_OUT.includes(route),
  ],
  ['a member', (server) => server.member(), 'forbidden', (route) => !moderating(route)],
  ['a moderator', (server) => server.member({ role: 'moderator' }), undefined, () => true],
];

test.each(CALLERS)(
  '%s reaches only the routes meant for them',
  async (_, make, refusal, allowed) => {
    const server = await serverForTest();
    const routes = server.running.served.routes
      .filter(({ method }) => method !== 'HEAD')
      .map(({ method, url }) => `${method} ${url}`);
    expect(routes).toEqual(expect.arrayContaining(PUBLIC));
    expect(routes.some(moderating)).toBe(true);

    let caller = await make(server);
    for (const route of routes) {
      const { status, body } = await server.request(route.replace(/:\w+/g, randomUUID()), caller);
      const outcome = AT_THE_GATE.includes(body.code) ? body.code : 'let through';
      expect(outcome, route).toBe(
        PUBLIC.includes(route) || allowed(route) ? 'let through' : refusal,
      );
      expect(status, route).toBeLessThan(500);
      if (WAYS_OUT.includes(route)) caller = await make(server);
    }
  },
);

test.each(CALLERS.slice(0, 4))(
  '%s gets no socket, and so sends no event',
  async (_, make, code) => {
    const server = await serverForTest();
    await expect(server.connect({ token: (await make(server)).token })).rejects.toMatchObject({
      code,
    });
  },
);

test.each(CALLERS.slice(4))('%s gets past the gate with every event', async (_, make) => {
  const server = await serverForTest();
  const socket = await (await make(server)).connect();
  expect(server.running.served.events).toContain('ticket.start');
  for (const event of server.running.served.events) {
    expect([undefined, 'invalid'], event).toContain((await socket.send(event, {})).code);
  }
});

test('every route and event that the protocol declares is served', async () => {
  const { served } = (await serverForTest()).running;
  const answered = served.routes.map(({ method, url }) => `${method} ${url}`);
  expect(Object.keys(declaredRoutes).filter((route) => !answered.includes(route))).toEqual([]);
  expect(served.events.toSorted()).toEqual(Object.keys(clientEvents).sort());
});
