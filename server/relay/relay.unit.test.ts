import { SECOND } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { hasCoturn, startCoturn } from '../../e2e/support/coturn';
import { CREDENTIAL_MS, iceSettings, relayCredential } from './credentials';
import { ALLOCATION_IP, MEMBER_QUOTA, startTrialRelay } from './trialRelay';
import { TurnClient } from './turnClient';

const HOST = '127.0.0.1';
const secret = 'a secret for tests';
const member = randomUUID();

async function startTrial(port = 0) {
  const relay = await startTrialRelay({ host: HOST, port, secret, log: { warn() {} } });
  onTestFinished(relay.close);
  return relay.port;
}

async function startProduction() {
  // The nonce goes stale as it does every ten minutes of a long call.
  const more = [`user-quota=${MEMBER_QUOTA}`, 'stale-nonce=2'];
  const coturn = await startCoturn({ secret, more });
  onTestFinished(() => coturn[Symbol.asyncDispose]());
  return coturn.port;
}

/** Rejects if the relay refuses the allocation. */
async function allocate(port, { signedWith = secret, now = Date.now(), userId = member } = {}) {
  const closing = new AbortController();
  onTestFinished(() => closing.abort());
  const credential = relayCredential(signedWith, userId, now);
  const client = await TurnClient.connect(`turn:${HOST}:${port}`, credential, closing.signal);
  return { client, address: await client.allocate() };
}

async function expectToConnect(ada, ben) {
  await Promise.all([ada.client.permit(ben.address), ben.client.permit(ada.address)]);
  const heard = Promise.all([ben.client.nextText(), ada.client.nextText()]);
  ada.client.send(ben.address, 'hello');
  ben.client.send(ada.address, 'hello back');
  expect(await heard).toEqual(['hello', 'hello back']);
}

test('settings are relay-only, and add STUN on the same relay for a direct call', () => {
  const urls = [
    'turn:relay.test:3478?transport=udp',
    'turn:relay.test:3478?transport=tcp',
    'turns:relay.test:5349',
  ];
  const stun = { urls: ['stun:relay.test:3478'] };
  const settings = iceSettings({ urls, secret }, member, 0);
  expect(settings).toMatchObject({ iceTransportPolicy: 'relay', iceServers: [{ urls }] });
  expect(JSON.stringify(settings)).not.toContain(member.slice(0, 8));
  expect(iceSettings({ urls, secret }, member, 0, true)).toEqual({
    iceTransportPolicy: 'all',
    iceServers: [...settings.iceServers, stun],
  });
  expect(iceSettings({ urls, secret, trial: true }, member, 0, true).iceServers).toEqual([stun]);
});

describe.each([
  ['the trial relay', startTrial],
  ...(hasCoturn ? [['coturn', startProduction]] : []),
])('%s', (_, start) => {
  test('refuses forged and expired credentials', async () => {
    const port = await start();
    await expect(allocate(port, { signedWith: 'another secret' })).rejects.toThrow(/^401/);
    const longAgo = Date.now() - CREDENTIAL_MS - 2 * SECOND;
    await expect(allocate(port, { now: longAgo })).rejects.toThrow(/^40[13]/);
  });

  test('keeps a call going after its credential has expired', async () => {
    const port = await start();
    const now = Date.now() - CREDENTIAL_MS + 3 * SECOND;
    const [ada, ben] = [await allocate(port, { now }), await allocate(port, { now })];
    await sleep(now + CREDENTIAL_MS + 1.1 * SECOND - Date.now());
    await expect(allocate(port, { now })).rejects.toThrow(/^40[13]/);
    await ada.client.refresh(600);
    await expectToConnect(ada, ben);
  });

  test("counts a member's allocations over all their credentials, until released", async () => {
    const port = await start();
    const held = [];
    for (let count = 1; count <= MEMBER_QUOTA; count++)
      held.push(await allocate(port, { now: Date.now() + count * SECOND }));
    await expect(allocate(port)).rejects.toThrow(/^486/);
    await allocate(port, { userId: randomUUID() });
    await held[0].client.refresh(0);
    await vi.waitFor(() => allocate(port), { timeout: 15 * SECOND, interval: 250 });
  });
});

test('the trial relay carries packets between its own allocations, and no others', async () => {
  const port = await startTrial();
  const [ada, ben] = [await allocate(port), await allocate(port)];
  await Promise.all([ada.client.permit(ben.address), ben.client.permit(ada.address)]);

  const bystander = createSocket('udp4');
  await once(bystander.bind(0, HOST), 'listening');
  onTestFinished(() => void bystander.close());
  const overheard = vi.fn();
  bystander.on('message', overheard);

  const heard = ben.client.nextText();
  for (const ip of [HOST, ALLOCATION_IP])
    ada.client.send({ ip, port: bystander.address().port }, 'outwards');
  await new Promise((sent) => bystander.send('inwards', ben.address.port, HOST, sent));
  await expectToConnect(ada, ben);
  expect(await heard).toBe('hello');
  expect(overheard).not.toHaveBeenCalled();
  await expect(ada.client.permit({ ip: HOST, port: 1 })).rejects.toThrow(/^403/);
});

test('the trial relay frees the quota of a TCP client that just goes away', async () => {
  const relay = await startTrialRelay({ host: HOST, port: 0, secret, log: { warn() {} } });
  onTestFinished(relay.close);
  const url = `turn:${HOST}:${relay.tcpPort}?transport=tcp`;
  for (let count = 0; count < 2 * MEMBER_QUOTA; count++) {
    const closing = new AbortController();
    const credential = relayCredential(secret, member, Date.now());
    const client = await TurnClient.connect(url, credential, closing.signal);
    expect((await client.allocate()).ip).toBe(ALLOCATION_IP);
    closing.abort();
  }
});

test('the trial relay goes on after packets that make no sense', async () => {
  const port = await startTrial();
  const noise = createSocket('udp4');
  for (const packet of ['', '00', '4000ffff', '0003ffff2112a442' + '00'.repeat(12)])
    await new Promise((sent) => noise.send(Buffer.from(packet, 'hex'), port, HOST, sent));
  noise.close();
  expect((await allocate(port)).address.ip).toBe(ALLOCATION_IP);
});

test('a busy port is an error', async () => {
  await expect(startTrial(await startTrial())).rejects.toMatchObject({ code: 'EADDRINUSE' });
});
