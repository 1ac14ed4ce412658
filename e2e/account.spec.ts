// "check N" is an acceptance check from the list in docs/development.md.
import { DAY } from '@voicematch/protocol';
import { signUp } from '../server/testing/signUp';
import { button, checkScreen, expect, openTab, PASSWORD, signIn, test } from './support';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const users = (server) => server.context.db.selectFrom('users').selectAll().execute();

async function openRow(page, name) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name }).click();
}

async function confirmDeletion(page) {
  await field(page, 'Type DELETE').fill('DELETE');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
}

test('check 12: deleting signs out, and the same name starts fresh at Age & Terms', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await signUp(server, 'leaver') });
  await openRow(page, 'Delete account');
  await field(page, 'Type DELETE').fill('yes');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Type DELETE to confirm.')).toBeVisible();
  await checkScreen(page, 'delete');
  await confirmDeletion(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/leaver|token/);
  await signIn(page, 'leaver');
  await expect(heading(page, 'Age & terms')).toBeVisible();
});

test('deletion has a web address of its own', async ({ server, openApp }) => {
  await signUp(server, 'leaver');
  const page = await openApp({ url: `${server.url}/delete-account` });
  await expect(page.getByText('Sign in to the account that you want to delete.')).toBeVisible();
  await field(page, 'Username').fill('leaver');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Continue').click();
  await confirmDeletion(page);
  expect(await users(server)).toMatchObject([{ status: 'deleted' }]);
  await expect(page).toHaveURL(`${server.url}/`);
});

test('a password can be changed, and a forgotten one replaced with the recovery code', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await signUp(server, 'forgetful') });
  await openRow(page, 'Change password');
  await field(page, 'Current password').fill('not the right one');
  await field(page, 'New password').fill('second lantern harbour');
  await button(page, 'Save').click();
  await expect(page.getByText("That password isn't right.")).toBeVisible();
  await checkScreen(page, 'change-password');
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Save').click();

  await openRow(page, 'Recovery code');
  await field(page, 'Password').fill('second lantern harbour');
  await button(page, 'Make a code').click();
  const code = await page.getByText(/^(\w{4}-){4}\w{4}$/).innerText();
  await checkScreen(page, 'recovery-code');

  const other = await openApp();
  await button(other, 'Sign in').click();
  await field(other, 'Username').fill('Forgetful');
  await button(other, 'Forgot your password?').click();
  await field(other, 'Recovery code').fill(code.toLowerCase());
  await field(other, 'New password').fill('third meadow whistle');
  await checkScreen(other, 'recover');
  await button(other, 'Set password').click();
  await field(other, 'Password').fill('third meadow whistle');
  await button(other, 'Continue').click();
  await expect(other.getByRole('tab', { name: 'Match' })).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a suspension shows its reason, end and contact, and lapses by itself', async ({
  server,
  openApp,
}) => {
  const account = await signUp(server, 'rowdy');
  await server.context.db
    .updateTable('users')
    .set({
      status: 'suspended',
      suspendedUntil: server.clock.now() + 7 * DAY,
      sanctionReason: 'Harassment',
    })
    .execute();
  const page = await openApp({ account });
  await expect(heading(page, 'Your account is suspended')).toBeVisible();
  for (const text of ['Harassment', 'Ends', 'operator@example.com']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  await checkScreen(page, 'suspended');
  await button(page, 'Check again').click();
  await expect(page.getByText('Your account is suspended.', { exact: true })).toBeVisible();
  server.clock.advance(7 * DAY);
  await button(page, 'Check again').click();
  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
});

test('a banned member can delete their account from the notice, but not reuse the name', async ({
  server,
  openApp,
}) => {
  await signUp(server, 'outcast');
  await server.context.db.updateTable('users').set({ status: 'banned' }).execute();
  const page = await openApp();
  await signIn(page, 'outcast');
  await expect(heading(page, 'Your account is banned')).toBeVisible();
  await button(page, 'Delete account').click();
  await confirmDeletion(page);
  await signIn(page, 'outcast');
  await expect(page.getByText("This name isn't available.")).toBeVisible();
});
