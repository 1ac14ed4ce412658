import type { Page, WebSocketRoute } from '@playwright/test';
import { connectedMember } from '../server/testing/matchmaking';
import { moderatorOf, report } from '../server/testing/safety';
import { seedFriendship } from '../server/testing/seed';
import { say } from '../server/testing/social';
import { button, checkScreen, expect, openTab, test } from './support';

const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
const box = (page: Page) => page.getByLabel('Message', { exact: true });

async function openOnlyChat(page: Page) {
  await openTab(page, 'Friends');
  await page.getByRole('button', { name: /(Juniper|Theo) [EI]/ }).click();
  await expect(box(page)).toBeVisible();
}

/** Each call of the result waits for half a second of quiet, and gives the requests since the last. */
function watchRequests(...pages: Page[]) {
  const seen: string[] = [];
  for (const page of pages) {
    page.on('request', (request) => {
      const path = new URL(request.url()).pathname.replace(/[\da-f-]{36}/, ':id');
      if (request.resourceType() === 'fetch') seen.push(`${request.method()} ${path}`);
    });
  }
  return async () => {
    for (let count = -1; count !== seen.length;) {
      count = seen.length;
      await pages[0].waitForTimeout(500);
    }
    return seen.splice(0);
  };
}

test('a message costs one request, a reconnect one, and a change of presence none', async ({
  server,
  openMember,
}) => {
  let line: WebSocketRoute;
  let outage: PromiseWithResolvers<void> | undefined;
  const prepare = (page: Page) =>
    page.routeWebSocket(/./, async (socket) => {
      await outage?.promise;
      (line = socket).connectToServer();
    });
  /** Cuts the device's socket, and keeps the next one waiting until `outage` is resolved. */
  async function cut() {
    outage = Promise.withResolvers();
    await line.close();
  }
  const a = await openMember({ nickname: 'Juniper' }, { prepare });
  const b = await openMember({ nickname: 'Theo' });
  await seedFriendship(server.context, a.id, b.id);
  for (const { page } of [a, b]) await openOnlyChat(page);
  const requests = watchRequests(a.page, b.page);
  await requests();

  await box(a.page).fill('Hello');
  await box(a.page).press('Enter');
  await expect(shown(b.page, 'Hello')).toBeVisible();
  expect(await requests()).toEqual(['POST /friends/:id/read']);

  await cut();
  await expect(shown(b.page, 'Offline')).toBeVisible();
  await expect(shown(a.page, 'Online')).toBeHidden();
  expect(await requests()).toEqual([]);
  outage?.resolve();
  for (const { page } of [a, b]) await expect(shown(page, 'Online')).toBeVisible();
  expect(await requests()).toEqual(['GET /catch-up']);

  await cut();
  await box(b.page).fill('Still there?');
  await box(b.page).press('Enter');
  await expect(box(b.page)).toHaveValue('');
  outage?.resolve();
  await expect(shown(a.page, 'Still there?')).toBeVisible();
  expect(await requests()).toEqual([
    'GET /catch-up',
    'GET /friends/:id/messages',
    'POST /friends/:id/read',
  ]);
  await button(a.page, 'Back').click();
  await expect(a.page.getByRole('tab', { name: 'Friends' })).not.toContainText('1');
});

test('a chat marks read only what was seen, outlasts a reload, and closes on a ban', async ({
  server,
  openMember,
}) => {
  const { page, id, request } = await openMember({ nickname: 'Juniper' });
  const theo = await connectedMember(server, { nickname: 'Theo' });
  await seedFriendship(server.context, id, theo.id);
  for (let number = 0; number < 25; number++) await say(theo, { id }, `Line ${number}`);
  const unread = async () => (await request('GET /inbox')).body.unreadChats;
  async function scrollUp() {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(shown(page, 'Line 0')).toBeInViewport({ timeout: 300 });
    }).toPass();
  }
  await openOnlyChat(page);
  await expect.poll(unread).toBe(0);
  await page.reload();
  await expect(shown(page, 'Line 24')).toBeInViewport();

  await scrollUp();
  await say(theo, { id }, 'Out of sight');
  await expect(button(page, 'New message')).toBeVisible();
  await expect(shown(page, 'Line 0')).toBeInViewport();
  await checkScreen(page, 'chat-new-message');
  expect(await unread()).toBe(1);
  await button(page, 'New message').click();
  await expect(shown(page, 'Out of sight')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await box(page).fill('my insta is coolgirl');
  await box(page).press('Enter');
  await expect(page.getByRole('alert')).toContainText('contact details');
  await checkScreen(page, 'chat-refused');
  await box(page).fill('にほん');
  await expect(page.getByRole('alert')).toBeHidden();
  // Safari's order for the Enter that confirms a word in an input method.
  await box(page).dispatchEvent('compositionend');
  await box(page).dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await scrollUp();
  await expect(box(page)).toHaveValue('にほん');
  await box(page).press('Enter');
  await expect(box(page)).toHaveValue('');
  await expect(shown(page, 'にほん')).toBeInViewport();

  // Someone else's report, so that only the friendship brings the news.
  const other = await connectedMember(server);
  await seedFriendship(server.context, other.id, theo.id);
  await (await moderatorOf(server)).resolve(await report(other, 'user', theo.id), 'ban');
  await expect(page.getByText('This chat has closed')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Friends' })).toBeVisible();
});
