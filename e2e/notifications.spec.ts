import type { Page } from '@playwright/test';
import { connectedMember } from '../server/testing/matchmaking';
import { seedFriendship } from '../server/testing/seed';
import { say } from '../server/testing/social';
import { button, checkScreen, expect, openTab, test } from './support';

declare global {
  interface Window {
    notified: Notification[];
  }
}

/** Keeps hold of the browser's own notifications, which lie outside the page. */
function watchNotifications(page: Page) {
  return page.addInitScript(() => {
    window.notified = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        window.notified.push(this);
      }
    };
  });
}

const notified = (page: Page) =>
  page.evaluate(() => window.notified.map(({ title, body }) => `${title}: ${body}`));

async function openSettings(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

test('a message raises a notification that opens its chat', async ({ server, openMember }) => {
  const context = { permissions: ['notifications'] };
  const { page, ...ada } = await openMember({}, { context, prepare: watchNotifications });
  const ben = await connectedMember(server, { nickname: 'Ben' });
  await seedFriendship(server.context, ada.id, ben.id);
  await openSettings(page);
  await expect(page.getByRole('checkbox', { name: 'Messages' })).toBeChecked();
  await checkScreen(page, 'notifications-on');

  await say(ben, ada, 'Are you there?');
  await expect.poll(() => notified(page)).toEqual(['Ben: Are you there?']);
  await page.evaluate(() => window.notified[0]?.dispatchEvent(new Event('click')));
  await expect(page.getByText('Are you there?')).toBeVisible();

  await say(ben, ada, 'Now you are');
  await expect(page.getByText('Now you are')).toBeVisible();
  expect(await notified(page)).toHaveLength(1);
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
