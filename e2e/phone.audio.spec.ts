import { FaultProxy } from '../server/testing/faultProxy';
import {
  button,
  expect,
  expectSearching,
  expectToHear,
  heardPitch,
  mediaSummary,
  test,
  watchMedia,
} from './support';
import { runAsPhone } from './support/phone';

const [PHONE_TONE, WEB_TONE] = [440, 880];

// Whoever starts first makes the offer. Each system takes one role, as their call code is the same.
for (const [system, phoneOffers] of [
  ['android', true],
  ['ios', false],
] as const) {
  test(`the ${system} code ${phoneOffers ? 'offers' : 'answers'} a call with the web app`, async ({
    server,
    openApp,
    openMember,
  }) => {
    await using network = await FaultProxy.start(server.running);
    const [phone, { page: web }] = await Promise.all([
      openApp({
        account: await server.member({ nickname: 'Ada' }),
        tone: PHONE_TONE,
        url: network.url,
        async prepare(page) {
          await watchMedia(page, network.turnUrl);
          await runAsPhone(page, system);
        },
      }),
      openMember({ nickname: 'Ben' }, { tone: WEB_TONE }),
    ]);
    await phone.waitForFunction(() => window.phone);
    const run = (action, ...values) =>
      phone.evaluate(([name, given]) => window.phone[name](...given), [action, values]);
    const expectPhone = (state) => expect.poll(() => run('state')).toMatchObject(state);
    const hearEachOther = () =>
      Promise.all([expectToHear(phone, WEB_TONE), expectToHear(web, PHONE_TONE)]);

    await test.step('the two connect early, in silence', async () => {
      const startPhone = () =>
        expect(() => run('startSearch', { types: [], gender: null })).toPass();
      if (phoneOffers) await startPhone();
      await button(web, 'Start').click();
      if (!phoneOffers) await expectSearching(web).then(startPhone);
      await expectPhone({ activity: { proposal: { offerer: phoneOffers, connectEarly: true } } });
      await expect
        .poll(() => mediaSummary(phone))
        .toMatchObject({ connected: 1, openMicrophones: 0, route: ['relay', 'relay'] });
      await button(web, 'Call').click();
      expect(await heardPitch(phone)).toBeNull();
      expect(await mediaSummary(phone)).toMatchObject({ audioPackets: 0 });
      await expectPhone({ audio: { inCall: false }, service: false });
    });

    await test.step('sound flows on that same connection', async () => {
      await run('decide', 'call');
      await hearEachOther();
      expect(await phone.evaluate(() => window.media.peers.length)).toBe(1);
      await run('setSpeaker', true);
      await expectPhone({
        call: { phase: 'live', route: 'speaker' },
        audio: { inCall: true, onSpeaker: true },
        service: system === 'android',
      });
    });

    await test.step('a report form stops the sound both ways', async () => {
      const { partner, callId } = (await run('state')).activity.call;
      await run('openReportForm', { partner, callId });
      await Promise.all([expectToHear(phone, null), expectToHear(web, null)]);
      await run('closeReportForm', callId);
      await hearEachOther();
    });

    await test.step('mute holds through a cut in the network', async () => {
      await run('setMuted', true);
      await expectToHear(web, null);
      network.cut();
      await expectPhone({ call: { phase: 'reconnecting' } });
      network.restore();
      await expectPhone({ call: { phase: 'live' } });
      await expectToHear(phone, WEB_TONE);
      expect(await heardPitch(web)).toBeNull();
      await run('setMuted', false);
      await hearEachOther();
    });

    if (system === 'android') {
      await test.step('the member is not heard during a cellular call', async () => {
        await run('sendEvent', 'onAudioFocusChange', { eventText: 'AUDIOFOCUS_LOSS_TRANSIENT' });
        await expectToHear(web, null);
        await run('sendEvent', 'onAudioFocusChange', { eventText: 'AUDIOFOCUS_GAIN' });
        await expectToHear(web, PHONE_TONE);
      });
    } else {
      await test.step('loss turns on redundancy, which is all that the library allows', async () => {
        network.degrade({ loss: { percent: 20, run: 2 } });
        const protection = () =>
          phone.evaluate(() => {
            const peer = window.media.peers.at(-1);
            return {
              codec: peer.getSenders()[0].getParameters().codecs[0].mimeType,
              asksAgain: peer.remoteDescription.sdp.includes(' nack'),
            };
          });
        await expect.poll(protection).toEqual({ codec: 'audio/red', asksAgain: false });
        await hearEachOther();
      });
    }

    await test.step('hanging up gives everything back', async () => {
      await run('hangUp');
      await expect(web.getByRole('heading', { name: 'Call ended' })).toBeVisible();
      await expectPhone({ audio: { inCall: false }, service: false, heldNatively: 0 });
      expect(await mediaSummary(phone)).toMatchObject({ openMicrophones: 0, openPeers: 0 });
    });
  });
}
