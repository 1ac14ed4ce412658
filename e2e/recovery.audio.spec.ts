import { SECOND } from '@voicematch/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import { CREDENTIAL_MS } from '../server/relay/credentials';
import { built, spawnServer } from '../server/testing/commandLine';
import { bothCall, button, expect, expectToHear, mediaSummary, meet } from './support';
import { expectToHearEachOther, test } from './support/callers';
import { announceNewNetwork } from './support/network';

// These wait in real time, because the network's faults and WebRTC's timers are real.

async function talk(ada, ben) {
  await meet(ada, ben);
  await bothCall(ada, ben);
  await expectToHearEachOther(ada, ben);
}

async function expectStatus(callers, text) {
  for (const { page } of callers)
    await expect(page.getByText(text, { exact: true })).toBeVisible({ timeout: 30_000 });
}

const callsOf = (server) => server.context.db.selectFrom('calls').select('endReason').execute();

test('a 7 s cut of socket and media resumes with mute intact, on either side', async ({
  server,
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  await talk(ada, ben);
  for (const [cut, other] of [
    [ada, ben],
    [ben, ada],
  ]) {
    const mute = cut.page.getByRole('switch', { name: 'Mute' });
    await mute.click();
    await expectToHear(other.page, null);
    cut.network.cut();
    const restored = sleep(7 * SECOND).then(() => cut.network.restore());
    await expectStatus([ada, ben], /Trying for \d+ s more/);
    await restored;

    await expectStatus([ada, ben], 'In a call');
    await expectToHear(cut.page, other.tone);
    await expectToHear(other.page, null);
    await expect(other.page.getByText(`${cut.nickname} is muted`)).toBeVisible();
    await mute.click();
    await expectToHear(other.page, cut.tone);
  }
  expect(await callsOf(server)).toEqual([{ endReason: null }]);
});

test('a 20 s cut ends the call as network on both sides, and the app comes back', async ({
  server,
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  await talk(ada, ben);
  ada.network.cut();
  await Promise.all([sleep(20 * SECOND), expectStatus([ada, ben], 'Connection lost')]);
  expect(await callsOf(server)).toEqual([{ endReason: 'network' }]);
  for (const { page } of [ada, ben])
    expect(await mediaSummary(page)).toMatchObject({ openMicrophones: 0, openPeers: 0 });

  await expect(button(ada.page, 'Match again')).toBeDisabled();
  ada.network.restore();
  await expect(button(ada.page, 'Match again')).toBeEnabled({ timeout: 30_000 });
});

test('Hang up works offline', async ({ server, openCallers }) => {
  const [ada, ben] = await openCallers();
  await talk(ada, ben);
  ada.network.cut();
  await button(ada.page, 'Hang up').click();
  await expectStatus([ada], 'Call ended');
  expect(await mediaSummary(ada.page)).toMatchObject({ openMicrophones: 0, openPeers: 0 });
  ada.network.restore();
  await expectStatus([ben], 'Call ended');
  expect(await callsOf(server)).toEqual([{ endReason: 'hangup' }]);
});

test('the call goes on when the server and its relay are killed and restarted', async ({
  server,
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  const { port, turnPort } = server.running;
  const env = { ...server.database.env, PORT: String(port), TURN_PORT: String(turnPort) };
  await server.running.close();
  let own = await spawnServer({ env, program: built });
  try {
    await talk(ada, ben);
    await own.stop('SIGKILL');
    await expectStatus([ada, ben], 'Reconnecting…');
    await expectToHear(ada.page, null);
    own = await spawnServer({ env, program: built });
    await expectStatus([ada, ben], 'In a call');
    await expectToHearEachOther(ada, ben);
  } finally {
    await own.stop('SIGKILL');
  }
});

test('a call that has outlasted its relay credentials still recovers', async ({
  server,
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  // The relay keeps real time, so credentials made this long ago have ten seconds left.
  const age = CREDENTIAL_MS - 10 * SECOND;
  server.clock.advance(-age);
  await talk(ada, ben);
  server.clock.advance(age);
  await sleep(11 * SECOND);
  await server.restart();
  // Whoever is back first may offer before the other can hear it, so any later round will do.
  await expect
    .poll(() => ben.frames.filter((frame) => /"round":[1-9]/.test(frame)))
    .not.toEqual([]);
  const { audioPackets } = await mediaSummary(ada.page);
  await expect
    .poll(async () => (await mediaSummary(ada.page)).audioPackets)
    .toBeGreaterThan(audioPackets + 200);
  await expectToHearEachOther(ada, ben);
});

test('loss turns protection on and off, and a new address keeps the call', async ({
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  await talk(ada, ben);
  const protection = ({ page }) =>
    page.evaluate(async () => {
      const peer = window.media.peers.at(-1);
      const [{ sender, receiver }] = peer.getTransceivers();
      const sent = [...(await sender.getStats()).values()].find(
        ({ type }) => type === 'outbound-rtp',
      );
      return {
        codec: sender.getParameters().codecs[0].mimeType,
        bufferMs: receiver.jitterBufferTarget,
        hasResent: sent.retransmittedPacketsSent > 0,
      };
    });
  const expectProtection = async (expected) => {
    for (const caller of [ada, ben])
      await expect.poll(() => protection(caller), { timeout: 30 * SECOND }).toEqual(expected);
  };
  await expectProtection({ codec: 'audio/opus', bufferMs: null, hasResent: false });

  ada.network.degrade({ loss: { percent: 20, run: 2 } });
  await expectStatus([ada, ben], 'Weak connection');
  await expectProtection({ codec: 'audio/red', bufferMs: 240, hasResent: true });
  await expectToHearEachOther(ada, ben);

  ada.network.degrade({});
  for (const [moved, address] of [
    [ada, '127.0.0.31'],
    [ben, '127.0.0.32'],
  ]) {
    const before = moved.network.relayed.packets;
    moved.network.moveTo(address);
    await announceNewNetwork(moved.page);
    await expect.poll(() => moved.network.relayed.packets).toBeGreaterThan(before + 150);
    await expectToHearEachOther(ada, ben);
  }
  await expectProtection({ codec: 'audio/opus', bufferMs: null, hasResent: true });
  await expectStatus([ada, ben], 'In a call');
  await expectToHearEachOther(ada, ben);
});

test('a microphone that gives nothing is pointed out, and the call stays up', async ({
  openCallers,
}) => {
  const [ada, ben] = await openCallers();
  await talk(ada, ben);
  // As a switch on a headset does, unknown to the app.
  const setSwitch = (on) =>
    ada.page.evaluate((enabled) => void (window.media.microphones.at(-1).enabled = enabled), on);
  const hint = 'No sound is coming from your microphone.';
  await setSwitch(false);
  await expectStatus([ada], hint);
  await expect(ben.page.getByText(hint)).toBeHidden();
  expect(ben.frames.filter((frame) => /"round":[1-9]/.test(frame))).toEqual([]);
  await setSwitch(true);
  await expect(ada.page.getByText(hint)).toBeHidden();
  await expectToHearEachOther(ada, ben);
});
