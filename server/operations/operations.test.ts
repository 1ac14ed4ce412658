import { MINUTE, routes } from '@voicematch/protocol';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, test } from 'vitest';
import { openExistingStorage } from '../db/storage';
import { startServer } from '../server';
import { callingPair, previewingPair, searcher } from '../testing/matchmaking';
import { serverForTest } from '../testing/serverForTest';
import { createLog } from './log';

const production = {
  PUBLIC_URL: 'https://voice.example.com',
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_CONTACT: 'help@example.com',
  TURN_URLS: 'turn:127.0.0.1:1',
  TURN_SECRET: 'a secret of some length',
};

test('a call and a search outlive a restart', async () => {
  const server = await serverForTest();
  const { a, b } = await callingPair(server);
  const waiting = await searcher(server);
  await server.restart();
  const sockets = await Promise.all([a, b, waiting].map((member) => member.connect()));
  const activities = await Promise.all(sockets.map((socket) => socket.activity()));
  expect(activities.map(({ state }) => state)).toEqual(['in_call', 'in_call', 'searching']);
  expect(a.socket.all('call.closed')).toEqual([]);
});

test('a connection that a browser opened ahead of need does not hold up a stop', async () => {
  const server = await serverForTest();
  const spare = connect(server.running.port, '127.0.0.1').resume();
  await server.request('GET /healthz');
  const closed = once(spare, 'close');
  await server.restart();
  await closed;
  expect(spare.bytesRead).toBe(0);
});

test('a server older than its database refuses to start, and so do its commands', async () => {
  const server = await serverForTest();
  const { db, settings, log } = server.context;
  await sql`insert into kysely_migration values ('999-later', '2099-01-01T00:00:00Z')`.execute(db);
  await expect(server.restart()).rejects.toThrow('written by a newer Voice Match');
  await expect(openExistingStorage(settings.database, log)).rejects.toThrow('newer Voice Match');
});

test('on the local network, the trial relay is offered at the address that phones reach', async () => {
  const server = await serverForTest({ env: { HOST: '0.0.0.0', LAN_ADDRESS: '127.0.0.2' } });
  const { a } = await previewingPair(server);
  expect(a.socket.all('proposal.created')[0].ice.iceServers[0].urls).toEqual([
    `turn:127.0.0.2:${server.running.turnPort}?transport=udp`,
  ]);
});

test('metrics follow matches, calls and reports, on their own port only', async () => {
  const server = await serverForTest({ env: { METRICS_PORT: '0' } });
  const { a, b, proposalId } = await callingPair(server);
  await a.socket.send('call.hangup', { callId: proposalId });
  await server.context.db
    .insertInto('reports')
    .values({
      id: randomUUID(),
      reporterId: a.id,
      targetUserId: b.id,
      targetKind: 'user',
      targetId: b.id,
      reason: 'spam',
      state: 'open',
      createdAt: server.clock.now() - 5 * MINUTE,
    })
    .execute();
  await searcher(server);

  const reply = await fetch(`http://127.0.0.1:${server.running.metricsPort}/metrics`);
  expect((await reply.text()).split('\n')).toEqual(
    expect.arrayContaining([
      'voicematch_online 3',
      'voicematch_waiting 1',
      'voicematch_time_to_match_seconds_count 2',
      'voicematch_calls_ended_total{reason="hangup"} 1',
      'voicematch_calls_ended_total{reason="network"} 0',
      'voicematch_oldest_open_report_age_seconds 300',
    ]),
  );
  expect((await server.request('GET /metrics')).status).toBe(404);
});

test('the OpenAPI document describes every route of the protocol that is served', async () => {
  const server = await serverForTest();
  const { body } = await server.request('GET /openapi.json');
  const served = server.running.served.routes.filter(
    ({ method, url }) => routes[`${method} ${url}`],
  );
  expect(served.length).toBeGreaterThan(5);
  for (const { method, url, access } of served) {
    expect(body.paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]).toMatchObject({
      summary: routes[`${method} ${url}`].summary,
      security: access === 'public' ? [] : [{ token: [] }],
    });
  }
  const { schema } = body.paths['/me/profile'].put.requestBody.content['application/json'];
  expect(schema.required).toContain('nickname');
});

describe('headers', () => {
  async function headersWith(env) {
    const { url } = await serverForTest({ env });
    // A refusal, since those must carry them too.
    const reply = await fetch(`${url}/calls`, { headers: { origin: 'http://localhost:8081' } });
    return Object.fromEntries(reply.headers);
  }

  test('a trial asks for no TLS and lets in no other site', async () => {
    const headers = await headersWith({});
    expect(headers['content-security-policy']).toMatch(
      /default-src 'self';.*frame-ancestors 'self';/,
    );
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers['x-content-type-options']).toBe('nosniff');
    expect(headers).not.toHaveProperty('strict-transport-security');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  test('production insists on TLS, and on its own socket', async () => {
    const headers = await headersWith(production);
    expect(headers['strict-transport-security']).toBe('max-age=31536000');
    expect(headers['content-security-policy']).toContain('blob: wss://voice.example.com;');
  });

  test("development lets in the bundler's page", async () => {
    const headers = await headersWith({ DEV_ORIGIN: 'http://localhost:8081' });
    expect(headers['access-control-allow-origin']).toBe('http://localhost:8081');
    expect(headers['content-security-policy']).toContain(
      "frame-ancestors 'self' http://localhost:8081",
    );
  });
});

test("the most talkative log holds none of members' data, not even inside errors", async () => {
  const server = await serverForTest();
  const lines = [];
  const log = createLog('debug', { write: (line) => lines.push(line) });
  await server.running.close();
  server.running = await startServer(server.context.settings, server.clock, log);

  const { a, b, proposalId } = await callingPair(server);
  await a.socket.send('call.signal', {
    channelName: proposalId,
    description: { type: 'offer', sdp: 'v=0 PRIVATE' },
  });
  await a.socket.send('message.send', { id: randomUUID(), toId: b.id, text: 'PRIVATE' });
  await a.request('GET /calls?cursor=PRIVATE');
  await a.request('GET /avatars/PRIVATE');
  await server.request('POST /auth/session', {
    body: { username: 'PRIVATE', password: 'PRIVATE' },
  });
  const { db } = server.context;
  for (const failing of [
    () => db.updateTable('users').set({ createdAt: null }).execute(),
    () => db.updateTable('users').set({ username: 'PRIVATE' }).execute(),
    () => sql`select cast(${'PRIVATE'} as bigint), nothing()`.execute(db),
    () => sql`select 1 from users limit ${'PRIVATE'}`.execute(db),
    async () => JSON.parse('{"birthDate": PRIVATE}'),
  ]) {
    await failing().catch((cause) => log.error({ err: new Error('Wrapped', { cause }) }, 'failed'));
  }

  const entries = lines.map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ req: { method: 'GET', route: '/calls' } }),
  );
  expect(entries.filter(({ err }) => err?.cause?.stack.length > 0)).toHaveLength(5);
  for (const secret of ['PRIVATE', '1991-03-14', a.token, a.username]) {
    expect(lines.join('')).not.toContain(secret);
  }
});
