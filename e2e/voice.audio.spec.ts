import { REMATCH_MS } from '@voicematch/protocol';
import { writeFile } from 'node:fs/promises';
import { ALLOCATION_IP } from '../server/relay/trialRelay';
import {
  bothCall,
  button,
  checkScreen,
  expect,
  expectToHear,
  heardPitch,
  mediaSummary,
  meet,
} from './support';
import { expectToHearEachOther, test } from './support/callers';
import { chromiumOptions } from './support/chromium';
import { hasCoturn, startCoturn } from './support/coturn';
import { signedIn } from './support/session';
import { toneWav } from './support/tone';

const connectedEarly = (page) =>
  expect.poll(async () => (await mediaSummary(page)).connected).toBe(1);

test('the pair connect in silence, speak once both agree, and learn no address', async ({
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  await meet(ada, ben);
  for (const { page } of [ada, ben]) {
    await connectedEarly(page);
    expect(await mediaSummary(page)).toMatchObject({ openMicrophones: 0, audioPackets: 0 });
  }

  await button(ada.page, 'Call').click();
  await expect.poll(async () => (await mediaSummary(ada.page)).openMicrophones).toBe(1);
  expect(await heardPitch(ben.page)).toBeNull();
  expect(await mediaSummary(ada.page)).toMatchObject({ audioPackets: 0 });
  expect(await mediaSummary(ben.page)).toMatchObject({ openMicrophones: 0, audioPackets: 0 });

  await button(ben.page, 'Call').click();
  await expectToHearEachOther(ada, ben);
  for (const [own, other] of [
    [ada, ben],
    [ben, ada],
  ]) {
    expect((await mediaSummary(own.page)).route).toEqual(['relay', 'relay']);
    await expect
      .poll(() => own.page.evaluate(() => window.media.peers.at(-1).remoteDescription.sdp))
      .not.toContain('ptime:10');
    const seen = own.frames.join('\n');
    expect(
      seen.match(/"type":"(offer|answer)"/g).length,
      'no second negotiation',
    ).toBeLessThanOrEqual(2);
    expect(seen).toMatch(/useinbandfec=1;usedtx=1/);
    expect(seen).toMatch(/typ relay raddr 0\.0\.0\.0/);
    expect(new Set(seen.match(/\b\d{1,3}(\.\d{1,3}){3}\b/g))).toEqual(
      new Set(['0.0.0.0', '127.0.0.1', ALLOCATION_IP]),
    );
    for (const secret of [other.address, other.username, '1991-03-14'])
      expect(seen).not.toContain(secret);
  }

  await ada.page.getByRole('switch', { name: 'Mute' }).click();
  await expectToHear(ben.page, null);
  await expectToHear(ada.page, ben.tone);
  await ada.page.getByRole('switch', { name: 'Mute' }).click();
  await expectToHear(ben.page, ada.tone);

  await test.step('an open report form stops the sound both ways', async () => {
    await button(ada.page, 'Report').click();
    for (const { page } of [ada, ben]) await expectToHear(page, null);
    await checkScreen(ada.page, 'report-in-call');
    await button(ada.page, 'Close').click();
    await expectToHearEachOther(ada, ben);
    await button(ada.page, 'Report').click();
    await button(ada.page, 'Hang up now').click();
    await expect(ben.page.getByRole('heading', { name: 'Call ended' })).toBeVisible();
    await expect(button(ada.page, 'Send report')).toBeVisible();
  });
});

/** A client that offers sound at once, and sends it whatever the answer says. */
function misbehave() {
  const { addTransceiver, setRemoteDescription } = RTCPeerConnection.prototype;
  RTCPeerConnection.prototype.addTransceiver = function () {
    const context = new AudioContext();
    const [tone, sink] = [context.createOscillator(), context.createMediaStreamDestination()];
    tone.connect(sink);
    tone.start();
    const transceiver = addTransceiver.call(this, sink.stream.getAudioTracks()[0]);
    return Object.defineProperty(transceiver, 'direction', { set() {} });
  };
  RTCPeerConnection.prototype.setRemoteDescription = function ({ type, sdp }) {
    return setRemoteDescription.call(this, { type, sdp: sdp.replace('a=inactive', 'a=sendrecv') });
  };
}

test('a client that sends sound early is not heard, and hears nothing', async ({ openCallers }) => {
  const [ada, ben] = await openCallers({ prepareBen: (page) => page.addInitScript(misbehave) });
  await button(ben.page, 'Start').click();
  await ben.page.getByText('Looking for someone').waitFor();
  await button(ada.page, 'Start').click();
  await button(ada.page, 'Call').click();
  await expect.poll(async () => (await mediaSummary(ben.page)).sentPackets).toBeGreaterThan(50);
  expect(await heardPitch(ada.page)).toBeNull();
  expect(await mediaSummary(ada.page)).toMatchObject({ connected: 1, sentPackets: 0 });
});

test('a call that is ready in mid-negotiation still connects, and survives a reload', async ({
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  // Slow enough that both have said Call before the early connection is up.
  ada.network.delayMs = ben.network.delayMs = 250;
  await meet(ada, ben);
  await Promise.all([ada, ben].map(({ page }) => button(page, 'Call').click()));
  await expectToHearEachOther(ada, ben);

  ada.network.delayMs = ben.network.delayMs = 0;
  for (const { page } of [ada, ben]) {
    await page.reload();
    await page.getByRole('timer').click();
    await expectToHearEachOther(ada, ben);
  }
});

test('a second tab takes a muted call over when asked to, and the first can take it back', async ({
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  await meet(ada, ben);
  await bothCall(ada, ben);
  await ada.page.getByRole('switch', { name: 'Mute' }).click();

  const second = await ada.page.context().newPage();
  await second.goto(ada.page.url());
  await button(second, 'Use here').click();
  await expect(second.getByRole('switch', { name: 'Mute' })).toBeChecked();
  await second.getByRole('timer').click();
  await expectToHear(second, ben.tone);
  await expectToHear(ben.page, null);
  expect(await mediaSummary(ada.page)).toMatchObject({ openMicrophones: 0, openPeers: 0 });

  await button(ada.page, 'Use here').click();
  await ada.page.getByRole('switch', { name: 'Mute', checked: true }).click();
  await expectToHearEachOther(ada, ben);
  await expect(button(second, 'Use here')).toBeVisible();
});

test.describe('with early connection off', () => {
  test.use({ serverOptions: { settings: { earlyConnect: [] } } });

  test('the connection is made when the call is ready', async ({ openCallers }) => {
    const [ada, ben] = await openCallers();
    await meet(ada, ben);
    expect(await mediaSummary(ada.page)).toMatchObject({ openPeers: 0 });
    await bothCall(ada, ben);
    await expectToHearEachOther(ada, ben);
  });
});

function countTimers() {
  const pending = (window.pendingTimers = new Set());
  const { setTimeout, setInterval, clearTimeout } = window;
  window.setTimeout = (task, ...rest) => {
    const id = setTimeout((...args) => (pending.delete(id), task(...args)), ...rest);
    return pending.add(id) && id;
  };
  window.setInterval = (...args) => [...pending.add(setInterval(...args))].at(-1);
  window.clearTimeout = window.clearInterval = (id) => (pending.delete(id), clearTimeout(id));
}

test('twenty calls in a row leave no microphone, connection or timer', async ({
  server,
  openCallers,
}) => {
  test.slow();
  const [ada, ben] = await openCallers({ prepareBen: (page) => page.addInitScript(countTimers) });
  const timers = () => ben.page.evaluate(() => window.pendingTimers.size);
  const before = await timers();
  for (let call = 0; call < 20; call++) {
    await meet(ada, ben);
    await bothCall(ada, ben);
    await expectToHear(ben.page, ada.tone);
    // The next call must not start muted.
    await ada.page.getByRole('switch', { name: 'Mute' }).click();
    await button((call % 2 ? ada : ben).page, 'Hang up').click();
    for (const { page } of [ada, ben]) await button(page, 'Done').click();
    server.clock.advance(REMATCH_MS);
  }
  for (const { page } of [ada, ben]) {
    expect(await mediaSummary(page)).toMatchObject({ openMicrophones: 0, openPeers: 0 });
    await expect(page.locator('audio')).toHaveCount(0);
  }
  await expect.poll(timers).toBeLessThanOrEqual(before);
});

test('a call goes through coturn', async ({ server, openCallers }) => {
  test.skip(!hasCoturn, 'coturn is not installed');
  await using coturn = await startCoturn();
  await server.restart(coturn.env);
  const [ada, ben] = await openCallers({
    ports: { port: server.running.port, turnPort: coturn.port },
  });
  await meet(ada, ben);
  await bothCall(ada, ben);
  await expectToHearEachOther(ada, ben);
  expect(server.running.turnPort).toBeUndefined();
});

test('two windows of a browser with no networking flags can call', async ({
  playwright,
  server,
}, testInfo) => {
  const sound = testInfo.outputPath('tone.wav');
  await writeFile(sound, toneWav(660));
  const { args, ...options } = chromiumOptions(sound);
  await using browser = await playwright.chromium.launch({
    ...options,
    args: args.filter((flag) => !flag.includes('loopback')),
  });
  const [ada, ben] = await Promise.all(
    ['Ada', 'Ben'].map(async (nickname) => {
      const url = server.url.replace('127.0.0.1', 'localhost');
      const page = await browser.newPage({
        permissions: ['microphone'],
        ...signedIn(url, await server.member({ nickname })),
      });
      await page.goto(url);
      return { page, nickname };
    }),
  );
  await meet(ada, ben);
  await bothCall(ada, ben);
  await expect.poll(() => heardPitch(ada.page)).not.toBeNull();
});
