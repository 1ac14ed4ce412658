import type { Page } from '@playwright/test';
import { HOUR, RECONNECT_MS, TICKET_MS } from '@voicematch/protocol';
import { FaultProxy } from '../server/testing/faultProxy';
import { searcher } from '../server/testing/matchmaking';
import type { TestMember, TestServer } from '../server/testing/testServer';
import {
  button,
  checkScreen,
  expect,
  expectSearching,
  screenshot,
  setHidden,
  test,
} from './support';

/** Takes the page's network away, and waits until the server knows. */
async function cut(server: TestServer, network: FaultProxy, { id }: TestMember) {
  const noticed = new Promise<void>((resolve) => {
    server.context.domainEvents.on('presence', ({ userId, online }) => {
      if (userId === id && !online) resolve();
    });
  });
  network.refuse();
  await noticed;
}

async function startSearching(page: Page) {
  await button(page, 'Start').click();
  await expect(page.getByText('Nobody else is searching')).toBeVisible();
}

test('an outage says only what became of the search', async ({ server, openMember }) => {
  await using network = await FaultProxy.start(server.running);
  const member = await openMember({}, { url: network.url });
  const { page } = member;
  await startSearching(page);
  await cut(server, network, member);
  await expect(page.getByText('Nobody can be found until the connection is back')).toBeVisible();
  await expect(page).toHaveTitle(/^Reconnecting/);
  network.restore();
  await expectSearching(page);
  await expect(page.getByText(/search ended/)).toHaveCount(0);

  await cut(server, network, member);
  server.clock.advance(RECONNECT_MS);
  network.restore();
  const ended = page.getByText('Your search ended when the connection dropped.');
  await expect(ended).toBeVisible();
  await cut(server, network, member);
  await expect(button(page, 'Start')).toBeDisabled();
  network.restore();
  await expect(button(page, 'Start')).toBeEnabled();
  await expect(ended).toBeVisible();
  await checkScreen(page, 'search-dropped');
  await button(page, 'Dismiss').click();
  await expect(page).toHaveTitle('Match · Voice Match');
});

test('a phone’s browser is warned of pauses, and a frozen page keeps its search', async ({
  server,
  openMember,
}) => {
  await using network = await FaultProxy.start(server.running);
  const context = { hasTouch: true, isMobile: true };
  const member = await openMember({}, { url: network.url, context });
  const { page } = member;
  const lifecycle = (event: string) =>
    page.evaluate((event) => document.dispatchEvent(new Event(event)), event);
  await startSearching(page);
  const warning = page.getByText(/Locking your phone .* can pause the search/);
  await expect(warning).toBeVisible();

  // Chromium says that it is about to freeze a page.
  await lifecycle('freeze');
  await expect(page.getByText('Search paused')).toBeVisible();
  await checkScreen(page, 'search-paused');
  await lifecycle('resume');
  await expect(page.getByText('Your search was paused, and is running again.')).toBeVisible();
  await expect(warning).toBeVisible();
  await screenshot(page, 'search-resumed');

  // Safari says nothing: the hidden page just falls silent.
  async function fallSilentFor(ms: number) {
    await setHidden(page, true);
    // Nothing shows when the server has heard that.
    await page.waitForTimeout(500);
    await cut(server, network, member);
    server.clock.advance(ms);
    await setHidden(page, false);
    network.restore();
  }
  await fallSilentFor(2 * RECONNECT_MS);
  await expectSearching(page);
  await fallSilentFor(TICKET_MS);
  await expect(page.getByText('Your search ran out while it was paused.')).toBeVisible();
});

test('the timers hold when the device’s clock steps back an hour', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember();
  const stepBack = () =>
    page.evaluate((ms) => {
      const now = Date.now;
      Date.now = () => now() - ms;
    }, HOUR);
  await startSearching(page);
  await stepBack();
  const before = await page.getByRole('timer').innerText();
  await expect.poll(async () => (await page.getByRole('timer').innerText()) > before).toBe(true);

  await searcher(server);
  await expect(page.getByRole('timer')).toHaveText(/s left/);
  await stepBack();
  await expect(page.getByRole('timer')).toHaveText(/^(1[0-2]|\d) s left$/);
});
