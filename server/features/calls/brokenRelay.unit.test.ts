import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { hasCoturn, startCoturn } from '../../../e2e/support/coturn';
import { createLog } from '../../operations/log';
import { PROBE_BROKEN_EVERY_MS, PROBE_EVERY_MS } from '../../relay/monitor';
import { startServer } from '../../server';
import { runCommand } from '../../testing/commandLine';
import { connectedFriends, connectedMember, search } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';

const WRONG_SECRET = 'not the secret that coturn has';
const refused = { ok: false, code: 'calls_unavailable' };
const patiently = { timeout: 20_000 };

async function serverOn(turnUrls, turnSecret) {
  const server = await serverForTest({ env: { METRICS_PORT: '0' } });
  const logged = [];
  const log = createLog('info', { write: (line) => logged.push(JSON.parse(line)) });
  await server.running.close();
  const settings = { ...server.context.settings, turnUrls, turnSecret };
  server.running = await startServer(settings, server.clock, log);
  const gauge = async (url) => {
    const reply = await fetch(`http://127.0.0.1:${server.running.metricsPort}/metrics`);
    const lines = (await reply.text()).split('\n');
    return lines.find((line) => line.startsWith(`voicematch_relay_up{url="${url}"}`))?.at(-1);
  };
  return { server, gauge, relayLog: () => logged.filter(({ url }) => turnUrls.includes(url)) };
}

describe.runIf(hasCoturn)('with coturn', () => {
  test('a wrong secret is named at boot and by doctor, and costs a member nothing', async () => {
    await using coturn = await startCoturn();
    const url = coturn.env.TURN_URLS;
    const { server, gauge, relayLog } = await serverOn([url], WRONG_SECRET);
    expect(relayLog()).toMatchObject([{ level: 'error', msg: expect.stringMatching(/SECRET/) }]);
    expect(await gauge(url)).toBe('0');

    const { a, b } = await connectedFriends(server);
    expect(await search(a.socket, { gender: 'female' })).toMatchObject(refused);
    expect(await a.socket.send('call.ring', { id: randomUUID(), toId: b.id })).toMatchObject(
      refused,
    );
    expect((await a.request('GET /me')).body.genderSearchesLeft).toBe(5);
    expect(await b.socket.activity()).toEqual({ state: 'idle' });

    const env = { ...server.database.env, ...coturn.env };
    const mistaken = { env: { ...env, TURN_SECRET: WRONG_SECRET } };
    expect(await runCommand(['doctor'], { env })).toMatchObject({ code: 0 });
    expect(await runCommand(['doctor'], mistaken)).toMatchObject({
      code: 1,
      stdout: expect.stringMatching(/FAULT +Relay .*TURN_SECRET/),
    });
    expect((await runCommand(['check'], mistaken)).stdout).toMatch(/relay.* not tried/);
  });

  test('a relay that stops is noticed in a minute, and calls resume when it is back', async () => {
    await using first = await startCoturn();
    const { TURN_URLS: url, TURN_SECRET: secret } = first.env;
    const { server, gauge, relayLog } = await serverOn([url], secret);
    const { socket } = await connectedMember(server);
    expect(await gauge(url)).toBe('1');

    await first[Symbol.asyncDispose]();
    server.clock.advance(PROBE_EVERY_MS);
    await expect.poll(() => gauge(url), patiently).toBe('0');
    expect(await search(socket)).toMatchObject(refused);

    await using second = await startCoturn({ port: first.port, secret });
    server.clock.advance(PROBE_BROKEN_EVERY_MS);
    await expect.poll(() => gauge(second.env.TURN_URLS), patiently).toBe('1');
    expect(await search(socket)).toEqual({ ok: true });
    expect(relayLog().map(({ level }) => level)).toEqual(['info', 'error', 'info']);
  });

  test('one address that works is enough, beside a silent one', async () => {
    await using coturn = await startCoturn();
    await using silent = createSocket('udp4');
    await once(silent.bind(0, '127.0.0.1'), 'listening');
    const urls = [`turn:127.0.0.1:${silent.address().port}`, coturn.env.TURN_URLS];
    const { server } = await serverOn(urls, coturn.env.TURN_SECRET);
    expect(await search((await connectedMember(server)).socket)).toEqual({ ok: true });
  });
});

test("doctor tests a trial's relay, whether or not its server runs", async () => {
  const server = await serverForTest();
  for (const TURN_PORT of [String(server.running.turnPort), '0']) {
    const outcome = await runCommand(['doctor'], { env: { ...server.database.env, TURN_PORT } });
    expect(outcome).toMatchObject({ code: 0, stdout: expect.stringMatching(/ok +Relay turn:/) });
  }
});
