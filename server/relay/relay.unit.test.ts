import { SECOND } from '@voicematch/protocol';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect } from 'turn-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CREDENTIAL_MS, iceSettings } from './credentials';
import { startTrialRelay } from './trialRelay';

const HOST = '127.0.0.1';
const secret = 'a secret for tests';
const who = { userId: crypto.randomUUID(), channelName: crypto.randomUUID() };

async function start(port = 0) {
  const relay = await startTrialRelay({ host: HOST, port, secret, log: { warn() {} } });
  onTestFinished(relay.close);
  return relay.port;
}

/** Rejects if the relay refuses the allocation. */
async function allocate(port: number, { signedWith = secret, now = Date.now() } = {}) {
  const url = `turn:${HOST}:${port}`;
  const [{ username, credential }] = iceSettings(
    { urls: [url], secret: signedWith },
    who,
    now,
    false,
  ).iceServers;
  const client = await new Promise((resolve) =>
    connect(url, { username, password: credential, autoRefresh: false }, (_, socket) =>
      resolve(socket),
    ),
  );
  onTestFinished(() => client.close());
  const ask = (method, outcome, argument) =>
    new Promise((resolve, reject) => {
      client.getSession().on(`${outcome}:success`, resolve);
      client.getSession().on(`${outcome}:error`, (_, error) => reject(error));
      client[method](argument);
    });
  const XOR_RELAYED_ADDRESS = 0x16;
  const address = (await ask('allocate', 'allocate', {})).getAttribute(XOR_RELAYED_ADDRESS);
  const heard: string[] = [];
  client.on('data', (_, data) => heard.push(Buffer.from(data).toString()));
  return {
    address,
    heard,
    permit: (peer) => ask('createPermission', 'create_permission', peer),
    say: (peer, text) => client.send(peer, Buffer.from(text)),
  };
}

test('settings are relay-only, and add STUN on the same relay for a direct call', () => {
  const urls = [
    'turn:relay.test:3478?transport=udp',
    'turn:relay.test:3478?transport=tcp',
    'turns:relay.test:5349',
  ];
  const settings = iceSettings({ urls, secret }, who, 0, false);
  expect(settings).toMatchObject({ iceTransportPolicy: 'relay', iceServers: [{ urls }] });
  expect(JSON.stringify(settings)).not.toContain(who.userId);
  expect(iceSettings({ urls, secret }, who, 0, true)).toEqual({
    iceTransportPolicy: 'all',
    iceServers: [...settings.iceServers, { urls: ['stun:relay.test:3478'] }],
  });
});

test('the trial relay carries packets between its own allocations, and no others', async () => {
  const port = await start();
  const [ada, ben] = [await allocate(port), await allocate(port)];
  await Promise.all([ada.permit(ben.address), ben.permit(ada.address)]);

  const bystander = createSocket('udp4');
  await once(bystander.bind(0, HOST), 'listening');
  onTestFinished(() => void bystander.close());
  const overheard = vi.fn();
  bystander.on('message', overheard);

  ada.say({ ip: HOST, port: bystander.address().port }, 'outwards');
  await new Promise((sent) => bystander.send('inwards', ben.address.port, HOST, sent));
  ada.say(ben.address, 'hello');
  await expect.poll(() => ben.heard).toEqual(['hello']);
  ben.say(ada.address, 'hello back');
  await expect.poll(() => ada.heard).toEqual(['hello back']);
  expect(overheard).not.toHaveBeenCalled();
  await expect(ada.permit({ ip: '127.0.0.2', port: 1 })).rejects.toMatchObject({ code: 403 });
});

test('the trial relay refuses forged and expired credentials', async () => {
  const port = await start();
  await expect(allocate(port, { signedWith: 'another secret' })).rejects.toMatchObject({
    code: 401,
  });
  const longAgo = Date.now() - CREDENTIAL_MS - 2 * SECOND;
  await expect(allocate(port, { now: longAgo })).rejects.toMatchObject({ code: 401 });
});

test('the trial relay goes on after packets that make no sense', async () => {
  const port = await start();
  const noise = createSocket('udp4');
  for (const packet of ['', '00', '4000ffff', '0003ffff2112a442' + '00'.repeat(12)])
    await new Promise((sent) => noise.send(Buffer.from(packet, 'hex'), port, HOST, sent));
  noise.close();
  expect((await allocate(port)).address.ip).toBe(HOST);
});

test('a busy port is an error', async () => {
  await expect(start(await start())).rejects.toMatchObject({ code: 'EADDRINUSE' });
});
