import type { Page } from '@playwright/test';
import { DAY, REQUEST_TIMEOUT_MS } from '@voicematch/protocol';
import { button, checkScreen, expect, openTab, test } from './support';

const stored = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('a silent server gets a spinner, then a retry card', async ({ server, openApp }) => {
  const page = await openApp({
    account: await server.member(),
    async prepare(page) {
      await page.clock.install();
      await page.route('**/me', () => {}, { times: 1 });
    },
  });
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByRole('alert')).toContainText('took too long');
  await checkScreen(page, 'retry');

  await button(page, 'Try again').click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('the app opens to its tabs when the API is out of reach', async ({ openMember }) => {
  const { page } = await openMember({ nickname: 'Juniper' });
  await expect.poll(() => stored(page)).toContain('Juniper');
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByRole('heading', { name: 'Juniper' })).toBeVisible();
});

test('signing out revokes the token and leaves nothing of the account', async ({ openMember }) => {
  const { page, request, id, token } = await openMember({ nickname: 'Juniper' });
  await expect.poll(() => stored(page)).toContain('Juniper');
  await openTab(page, 'Profile');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(async () => (await request('GET /me')).status).toBe(401);
  expect(await stored(page)).not.toMatch(new RegExp(`Juniper|${id}|${token}`));
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('an expired token leads back to Welcome, which says why', async ({ server, openMember }) => {
  const { page } = await openMember({ nickname: 'Juniper' });
  await page.goto('about:blank');
  server.clock.advance(40 * DAY);
  await page.goto(server.url);
  await expect(page.getByText('Your sign-in has expired.')).toBeVisible();
  await expect.poll(() => stored(page)).not.toContain('Juniper');
});
