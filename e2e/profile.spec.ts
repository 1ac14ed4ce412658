import type { Page } from '@playwright/test';
import { ERRORS } from '@voicematch/protocol';
import { readFileSync } from 'node:fs';
import { button, checkScreen, expect, loseNextReply, openTab, test } from './support';
import { choosePhoto } from './support/photo';

const photo = readFileSync(new URL('../mobile/assets/icon.png', import.meta.url));

async function openEditor(page: Page) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Edit profile' }).click();
}

test('Profile Setup names each fault, keeps the text and saves a photo', async ({
  server,
  openApp,
}) => {
  const account = await server.member();
  await server.context.db.deleteFrom('profiles').execute();
  const page = await openApp({ account });
  const alerts = page.getByRole('alert');
  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
  await checkScreen(page, 'profile-setup');

  await page.getByLabel('Nickname').fill('J');
  await button(page, 'Continue').click();
  await expect(alerts).toHaveText(['Nickname needs at least 2 characters.', 'Choose a gender.']);
  await page.getByLabel('Nickname').fill('Juniper');
  await page.getByRole('radio', { name: 'Female' }).click();

  await choosePhoto(page, 'image/png', Buffer.from('not a picture'));
  await expect(alerts).toContainText('couldn’t be opened');
  await choosePhoto(page, 'image/png', photo);
  await expect(button(page, 'Remove photo')).toBeVisible();

  await page.getByLabel('Bio').fill('Just fuck off');
  await button(page, 'Continue').click();
  await expect(alerts).toContainText(ERRORS.filtered[1]);
  await expect(page.getByLabel('Bio')).toHaveValue('Just fuck off');
  await checkScreen(page, 'profile-setup-refused');

  // The photo fails, and is still there for another try after the app has asked for the account.
  await page.getByLabel('Bio').fill('Night trains and tea.');
  await page.route('**/me/avatar', (route) => route.abort(), { times: 1 });
  await button(page, 'Continue').click();
  await expect(alerts).toContainText('Everything but the photo is saved.');
  const refetched = page.waitForResponse('**/me');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await refetched;
  await button(page, 'Continue').click();
  await expect(page.getByText('1 of 20')).toBeVisible();
  const { profile } = (await account.request('GET /me')).body;
  expect(profile).toMatchObject({
    nickname: 'Juniper',
    gender: 'female',
    bio: 'Night trains and tea.',
  });
  expect((await server.request(`GET ${profile.avatarUrl}`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
});

test('an edit shows on Profile at once, and leaving unsaved asks first', async ({ openMember }) => {
  const { page } = await openMember({
    nickname: 'Juniper Vale',
    bio: 'Night trains, old maps and too much tea.',
  });
  const avatar = page.locator('img[src*="/avatars/"]');
  await openTab(page, 'Profile');
  await checkScreen(page, 'profile');

  await openEditor(page);
  await page.getByLabel('Nickname').fill('<i>June</i>');
  await choosePhoto(page, 'image/png', photo);
  await expect(button(page, 'Remove photo')).toBeVisible();
  await checkScreen(page, 'profile-edit');
  await button(page, 'Back').click();
  await expect(button(page, 'Keep editing')).toBeInViewport();
  await checkScreen(page, 'profile-discard');
  await button(page, 'Keep editing').click();
  await loseNextReply(page, '**/me/profile');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('may already be saved');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<i>June</i>' })).toBeVisible();
  await expect(avatar.last()).toHaveJSProperty('naturalWidth', 512);

  await openEditor(page);
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<i>June</i>' })).toBeVisible();
  await expect(avatar).toHaveCount(0);

  await openEditor(page);
  await page.getByLabel('Nickname').fill('Never saved');
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: '<i>June</i>' })).toBeVisible();
});

test('two devices edit one profile without undoing each other, and follow a purchase', async ({
  openMember,
}) => {
  const { page, request } = await openMember({ nickname: 'Juniper', bio: 'Old maps' });
  await openEditor(page);
  await page.getByLabel('Bio').fill('Night trains');
  await request('PATCH /me/profile', { nickname: 'June' });
  await expect(page.getByLabel('Nickname')).toHaveValue('June');
  await expect(page.getByLabel('Bio')).toHaveValue('Night trains');

  await choosePhoto(page, 'image/png', photo);
  await expect(button(page, 'Remove photo')).toBeVisible();
  await page.route('**/me/avatar', (route) => route.abort(), { times: 1 });
  const saving = page.waitForRequest('**/me/profile');
  await button(page, 'Save').click();
  expect((await saving).postDataJSON()).toEqual({ bio: 'Night trains' });
  await expect(page.getByRole('alert')).toContainText('Everything but the photo is saved.');

  await request('PATCH /me/profile', { bio: 'Written elsewhere' });
  await expect(page.getByLabel('Bio')).toHaveValue('Written elsewhere');
  await button(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await request('GET /me')).body.profile).toMatchObject({
    nickname: 'June',
    bio: 'Written elsewhere',
    avatarUrl: expect.any(String),
  });

  await request('POST /me/entitlement/test');
  await expect(page.getByText('Your plan')).toBeVisible();
});

test('on a small screen, a field and its error stay above the footer', async ({ openMember }) => {
  const { page } = await openMember();
  await openEditor(page);
  await page.getByLabel('Bio').fill('x'.repeat(301));
  // As much room as a keyboard leaves.
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(page.getByLabel('Bio')).toBeInViewport({ ratio: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the browser’s Back button goes back a screen, and asks if there are changes', async ({
  openMember,
}) => {
  const { page } = await openMember({ nickname: 'Juniper' });
  await openEditor(page);
  await page.getByLabel('Nickname').fill('Never saved');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Nickname')).toHaveValue('Never saved');
  await page.getByLabel('Nickname').fill('Juniper');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Juniper' })).toBeVisible();

  // After a reload, the history holds entries that the app no longer knows.
  await openEditor(page);
  await page.reload();
  await openTab(page, 'Profile');
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('a sheet taller than the window scrolls, and stays on its bottom edge', async ({
  openMember,
}) => {
  const { page } = await openMember();
  await openTab(page, 'Profile');
  await page.setViewportSize({ width: 320, height: 220 });
  await button(page, 'Sign out').click();
  const cancel = button(page, 'Cancel');
  await cancel.focus();
  await expect(async () => {
    await cancel.evaluate((element) => element.scrollIntoView());
    const box = await cancel.boundingBox();
    expect(box && Math.round(box.y + box.height)).toBe(220 - 16);
  }).toPass({ timeout: 15_000 });
});
