import { SECOND } from '@voicematch/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import { bothCall, button, checkScreen, expect, expectToHear, meet, screenshot } from './support';
import { expectToHearEachOther, test } from './support/callers';
import {
  controlDevices,
  doubleTap,
  heldWakeLocks,
  setMicrophoneError,
  unplugMicrophone,
} from './support/devices';

test('a call survives a double tap, Back, a second tab, a pause and an unplugged microphone', async ({
  openCallers,
}) => {
  const [ada, ben] = await openCallers({ prepareBen: controlDevices });
  const { page } = ben;
  await page.context().grantPermissions(['microphone', 'screen-wake-lock']);
  await meet(ada, ben);
  await button(ada.page, 'Call').click();
  await doubleTap(button(page, 'Call'));
  await expectToHearEachOther(ada, ben);
  await expect(page.getByRole('switch', { name: 'Speaker' })).toBeChecked();

  await test.step('the screen stays on, also after the page was hidden', async () => {
    await expect.poll(() => heldWakeLocks(page)).toBe(1);
    await page.evaluate(async () => {
      await Promise.all(window.wakeLocks.map((lock) => lock.release()));
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expect.poll(() => heldWakeLocks(page)).toBe(1);
  });

  await test.step('Back stays, and closing asks', async () => {
    for (let press = 0; press < 2; press++) {
      await page.goBack();
      await expect.poll(() => page.evaluate(() => history.state.spare)).toBe(true);
    }
    await expect(page.getByText('Hang up to leave the call')).toBeVisible();
    const question = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    expect((await question).type()).toBe('beforeunload');
    await (await question).dismiss();
  });

  await test.step('a second tab leaves the call alone', async () => {
    const second = await page.context().newPage();
    await second.goto(page.url());
    await expect(button(second, 'Use here')).toBeVisible();
    await second.close();
    await expectToHearEachOther(ada, ben);
  });

  await test.step('paused sound returns', async () => {
    await page.locator('audio').evaluate((player) => player.pause());
    await expect(page.locator('audio')).toHaveJSProperty('paused', false);
  });

  await test.step('the microphone is waited for', async () => {
    await unplugMicrophone(page);
    await expect(page.getByText(/Your microphone is gone/)).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/Trying for \d+ s more/);
    await expect(ada.page.getByText('Ben is muted')).toBeVisible();
    await Promise.all([sleep(2 * SECOND), screenshot(page, 'microphone-gone')]);
    await setMicrophoneError(page, null);
    await expectToHear(ada.page, ben.tone);
    await expect(ada.page.getByText('Ben is muted')).toBeHidden();
  });

  await button(page, 'Hang up').click();
  await expect.poll(() => heldWakeLocks(page)).toBe(0);
  await expect.poll(() => page.evaluate(() => history.state.spare)).toBeUndefined();
});

test('a dropped call has one length everywhere, and can be rung back', async ({ openCallers }) => {
  const [ada, ben] = await openCallers();
  const began = Date.now();
  await meet(ada, ben);
  await bothCall(ada, ben);
  await expect(ada.page.getByRole('timer')).not.toHaveText(/^0:0[01]$/);
  ada.network.cut();
  const mostWithSound = Date.now() - began;
  for (const { page } of [ada, ben])
    await expect(page.getByText('Connection lost')).toBeVisible({ timeout: 30_000 });
  ada.network.refuse();
  ada.network.restore();

  await expect
    .poll(async () => (await ada.request('GET /calls')).body.items[0].endedAt)
    .toBeTruthy();
  const [{ talkedMs }] = (await ada.request('GET /calls')).body.items;
  expect(talkedMs).toBeGreaterThan(1.5 * SECOND);
  expect(talkedMs).toBeLessThan(mostWithSound);
  const length = `0:${String(Math.floor(talkedMs / SECOND)).padStart(2, '0')}`;
  for (const { page } of [ada, ben])
    await expect(page.getByText(`You talked for ${length}`)).toBeVisible({ timeout: 30_000 });
  await checkScreen(ada.page, 'summary-dropped');
  await button(ben.page, 'Done').click();
  await button(ben.page, 'Recent calls').click();
  await expect(ben.page.getByText(`lasted ${length} · dropped`)).toBeVisible();
  await expect(button(ben.page, 'Call Ada again')).toBeVisible();
  await checkScreen(ben.page, 'recent-dropped');

  await expect(button(ada.page, 'Call Ben again')).toBeVisible();
  await ben.page.goBack();
  await button(ben.page, 'Start').click();
  await button(ada.page, 'Match again').click();
  await expect(ada.page.getByText(/already met everyone/)).toBeVisible();
  await checkScreen(ada.page, 'search-call-again');
  await button(ada.page, 'Call Ben again').click();
  await button(ben.page, 'Accept').click();
  await expectToHearEachOther(ada, ben);
});
