import { REMATCH_MS } from '@voicematch/protocol';
import { button, expect, expectToHear, test, watchMedia } from './support';
import { firefoxPath, launchFirefox, recordedPitch } from './support/firefox';
import { storedSession } from './support/session';

test.skip(!firefoxPath, 'Firefox is not installed');

test('Firefox and Chromium call each other on the trial relay, whichever offers', async ({
  server,
  openMember,
}) => {
  test.slow();
  const url = server.url.replace('127.0.0.1', 'localhost');
  await using firefox = await launchFirefox(880);
  const fox = await firefox.newPage();
  const crashes = [];
  fox.on('pageerror', (error) => crashes.push(error));
  await fox.evaluateOnNewDocument(
    ({ name, value }) => localStorage.setItem(name, value),
    storedSession(await server.member()),
  );
  await fox.goto(url);
  const ada = await openMember({}, { tone: 440, prepare: (page) => watchMedia(page) });

  const inFirefox = async (name) => {
    await fox.waitForSelector(`::-p-aria(${name}[role="button"])`);
    await fox.waitForSelector('[data-testid=tap-shield]', { hidden: true });
    await fox.locator(`[role=button]:not([aria-disabled=true])::-p-aria(${name})`).click();
  };
  const inChromium = (name) => button(ada.page, name).click();
  const waiting = async () => (await server.context.switchboard.send({ kind: 'census' })).waiting;

  // Whoever has waited longer offers.
  for (const [first, second] of [
    [inFirefox, inChromium],
    [inChromium, inFirefox],
  ]) {
    await first('Start');
    await expect.poll(waiting).toBe(1);
    await second('Start');
    await Promise.all([first('Call'), second('Call')]);
    await expectToHear(ada.page, 880);
    await expect.poll(() => recordedPitch(fox)).toBe(440);
    await fox.waitForSelector('::-p-text(In a call)');
    // One connection for each call: the one made during the preview was good.
    const peers = await ada.page.evaluate(() => window.media.peers.splice(0).length);
    expect(peers).toBe(1);

    await inChromium('Hang up');
    await Promise.all([first('Done'), second('Done')]);
    server.clock.advance(REMATCH_MS);
  }
  expect(crashes).toEqual([]);
});
