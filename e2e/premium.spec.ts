// "check N" is an acceptance check from the list in docs/development.md.
import type { Page } from '@playwright/test';
import { DAY, FREE_GENDER_SEARCHES } from '@voicematch/protocol';
import { button, checkScreen, expect, expectSearching, openTab, test } from './support';

const ad = (page: Page) => page.getByRole('button', { name: /^Ad\b/ });
const counter = (page: Page) => page.getByText(/of 5 left today/);

async function subscribe(page: Page) {
  await button(page, 'Subscribe').click();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
}

test('check 7: a test purchase hides the ads and the counter, and lifts the limit', async ({
  openMember,
}) => {
  const { page } = await openMember();
  await page.getByRole('radio', { name: 'Female' }).click();
  await expect(counter(page)).toBeVisible();
  await checkScreen(page, 'ad');
  await ad(page).click();
  await expect(page.getByText('$4.99 a month')).toBeVisible();
  await checkScreen(page, 'premium');
  await subscribe(page);
  await expect(page.getByText(/^Until /)).toBeVisible();
  await checkScreen(page, 'premium-plan');

  await page.goBack();
  await expect(button(page, 'Start')).toBeVisible();
  await expect(ad(page)).toBeHidden();
  await expect(counter(page)).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Female' })).toBeChecked();
  for (let search = 0; search <= FREE_GENDER_SEARCHES; search++) {
    await button(page, 'Start').click();
    await expectSearching(page);
    await button(page, 'Cancel').click();
  }
});

test('cancelling changes nothing, and restoring finds a plan bought elsewhere', async ({
  openMember,
}) => {
  const { page, request } = await openMember();
  await ad(page).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByText(/won’t be charged/)).toBeVisible();
  await checkScreen(page, 'premium-checkout');
  await button(page, 'Cancel').click();
  await expect(page.getByText('Purchase cancelled. Nothing has changed.')).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('This account has no plan to restore.')).toBeVisible();

  await request('POST /me/entitlement/test');
  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});

test('the ads come back when the plan runs out, and never cover a search', async ({
  server,
  openMember,
}) => {
  const { page, request } = await openMember();
  await ad(page).click();
  await subscribe(page);
  await page.goBack();
  // In two steps, since a token that lies idle for 30 days expires too.
  server.clock.advance(15 * DAY);
  await request('GET /me');
  server.clock.advance(15 * DAY);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Premium/ }).click();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await page.goBack();
  await openTab(page, 'Match');
  await expect(ad(page)).toBeVisible();
  await button(page, 'Start').click();
  await expectSearching(page);
  await expect(ad(page)).toBeHidden();
});

test.describe('with test purchases off', () => {
  test.use({ serverOptions: { settings: { testPurchases: false } } });

  test('nothing offers Premium, and the sixth gender search says when they return', async ({
    openMember,
  }) => {
    const { page } = await openMember({}, { context: { timezoneId: 'UTC' } });
    await expect(ad(page)).toHaveText(/Post an invite/);
    await page.getByRole('radio', { name: 'Female' }).click();
    for (let search = 0; search < FREE_GENDER_SEARCHES; search++) {
      await button(page, 'Start').click();
      await expectSearching(page);
      await button(page, 'Cancel').click();
    }
    await button(page, 'Start').click();
    await expect(page.getByRole('alert')).toHaveText(/They come back at /);
    await checkScreen(page, 'gender-limit');
    await openTab(page, 'Profile');
    await expect(button(page, 'Sign out')).toBeVisible();
    await expect(page.getByText(/Premium/)).toHaveCount(0);
  });
});
