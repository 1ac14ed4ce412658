import type { Page } from '@playwright/test';
import { connectedMember, searcher } from '../server/testing/matchmaking';
import { seedFriendship } from '../server/testing/seed';
import { say } from '../server/testing/social';
import {
  button,
  checkScreen,
  expect,
  expectSearching,
  notifications,
  openTab,
  setHidden,
  tapNotification,
  test,
  watchNotifications,
} from './support';

async function openSettings(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

test('a message raises a notification that opens its chat', async ({ server, openMember }) => {
  const context = { permissions: ['notifications'] };
  // The app is served at any address that isn't a route's.
  const url = `${server.url}/index.html`;
  const { page, ...ada } = await openMember({}, { url, context, prepare: watchNotifications });
  const ben = await connectedMember(server, { nickname: 'Ben' });
  await seedFriendship(server.context, ada.id, ben.id);
  await openSettings(page);
  await expect(page.getByRole('checkbox', { name: 'Messages' })).toBeChecked();
  await checkScreen(page, 'notifications-on');

  await say(ben, ada, 'Are you there?');
  await expect
    .poll(() => notifications(page))
    .toEqual([{ text: 'Ben: Are you there?', silent: false }]);
  await tapNotification(page);
  await expect(page.getByText('Are you there?')).toBeVisible();

  await say(ben, ada, 'Now you are');
  await expect(page.getByText('Now you are')).toBeVisible();
  expect(await notifications(page)).toEqual([]);
});

test('the settings say when permission is refused', async ({ openMember }) => {
  // Without a person to answer it, the browser's prompt is refused.
  const { page } = await openMember({}, { context: { permissions: undefined } });
  await openSettings(page);
  await expect(page.getByText('A closed app is not woken')).toBeVisible();
  await checkScreen(page, 'notifications-off');
  await button(page, 'Turn on notifications').click();
  await expect(page.getByText('Permission was refused')).toBeVisible();
  await checkScreen(page, 'notifications-refused');
});

test('a hidden tab hears of a waiting member and of a match, for as long as they last', async ({
  server,
  openMember,
}) => {
  const context = { permissions: ['microphone', 'notifications'] };
  const { page } = await openMember({}, { context, prepare: watchNotifications });
  await setHidden(page, true);
  const ada = await searcher(server);
  await expect
    .poll(() => notifications(page))
    .toMatchObject([{ text: expect.stringMatching(/^Someone is waiting/) }]);
  await ada.socket.send('ticket.cancel', { id: ada.ticketId });
  await expect.poll(() => notifications(page)).toEqual([]);

  await button(page, 'Start').click();
  await expectSearching(page);
  await searcher(server, { nickname: 'Theo' });
  await expect
    .poll(() => notifications(page))
    .toEqual([{ text: 'Someone to talk to: Theo is here now. Call or skip.', silent: false }]);
  await expect(page).toHaveTitle('● Someone to talk to · Voice Match');
  await button(page, 'Skip').click();
  await expect.poll(() => notifications(page)).toEqual([]);
  await expect(page).toHaveTitle('Searching… · Voice Match');

  // A page that is gone could never withdraw it.
  await searcher(server);
  await expect.poll(() => notifications(page)).toHaveLength(1);
  await page.goto(`${server.url}/healthz`);
  await expect.poll(() => notifications(page)).toEqual([]);
});

test('a waiting search asks for the permission, and the app can be installed', async ({
  openMember,
}) => {
  // Granting only the microphone would refuse every other permission.
  const prepare = (page: Page) =>
    page.addInitScript(() => {
      let permission = 'default';
      Object.defineProperty(Notification, 'permission', { get: () => permission });
      Notification.requestPermission = async () => (permission = 'denied');
    });
  const { page } = await openMember({}, { prepare });
  await page.getByRole('radio', { name: 'Same as mine' }).click();
  await button(page, 'Start').click();
  await expect(page.getByText('Get notified of a match')).toBeVisible();
  await checkScreen(page, 'searching-offer');
  await button(page, 'Notify me').click();
  await expect(button(page, 'Notify me')).toBeHidden();

  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // Each test's browser context is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect((await browser.send('Page.getAppManifest')).data).toContain('"standalone"');
});
