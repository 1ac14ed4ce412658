// "check N" is an acceptance check from the list in docs/development.md.
import { DAY } from '@voicematch/protocol';
import { readFile } from 'node:fs/promises';
import { signUp } from '../server/testing/signUp';
import { button, checkScreen, expect, loseNextReply, PASSWORD, signIn, test } from './support';
import { openFromProfile } from './support/safety';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const CODE = /^(\w{4}-){4}\w{4}$/;
const users = (server) => server.context.db.selectFrom('users').selectAll().execute();

async function goBackAndStay(page) {
  await page.goBack();
  await button(
    page.getByRole('dialog', { name: 'Leave without saving your code?' }),
    'Stay',
  ).click();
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
  await openFromProfile(page, 'Delete account');
  await field(page, 'Type DELETE').fill('yes');
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Type DELETE to confirm.')).toBeVisible();
  await expect(page.getByText(/for 7 days.*photo.*messages.*username/)).toBeVisible();
  await checkScreen(page, 'delete');
  await confirmDeletion(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/leaver|token/);
  await signIn(page, 'leaver');
  await expect(heading(page, 'Age & terms')).toBeVisible();
});

test('deletion has a web address of its own, where a mistyped name makes no account', async ({
  server,
  openApp,
}) => {
  await signUp(server, 'leaver');
  const page = await openApp({ url: `${server.url}/delete-account` });
  await expect(page.getByText('Sign in to the account that you want to delete.')).toBeVisible();
  await field(page, 'Username').fill('leavre');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Continue').click();
  await expect(page.getByText('No account has this username.')).toBeVisible();
  await field(page, 'Username').fill('leaver');
  await button(page, 'Continue').click();
  await loseNextReply(page, '**/me');
  await confirmDeletion(page);
  await checkScreen(page, 'deleted');
  expect(await users(server)).toMatchObject([{ status: 'deleted' }]);
  await expect(page).toHaveURL(`${server.url}/`);
});

test('deleting after the sign-in has expired says that it did not happen', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    account: await signUp(server, 'leaver'),
    url: `${server.url}/delete-account`,
  });
  await field(page, 'Type DELETE').fill('DELETE');
  server.clock.advance(30 * DAY);
  await button(page, 'Delete my account').click();
  await expect(page.getByText('Your account has not been deleted')).toBeVisible();
  await checkScreen(page, 'not-deleted');
  expect(await users(server)).toMatchObject([{ status: 'active' }]);
  await field(page, 'Username').fill('leaver');
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Continue').click();
  await confirmDeletion(page);
});

test('a password is changed, and recovered with a code, although both replies are lost', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ account: await signUp(server, 'forgetful') });
  await openFromProfile(page, 'Change password');
  await field(page, 'Current password').fill('not the right one');
  await field(page, 'New password').fill('second lantern harbour');
  await button(page, 'Save').click();
  await expect(page.getByText("That password isn't right.")).toBeVisible();
  await checkScreen(page, 'change-password');
  await field(page, 'Current password').fill(PASSWORD);
  await loseNextReply(page, '**/me/password');
  await button(page, 'Save').click();
  await expect(page.getByText('The new password may already be set.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('Your password is changed.')).toBeVisible();

  await openFromProfile(page, 'Recovery code Not set');
  await field(page, 'Password').fill('second lantern harbour');
  await button(page, 'Make a code').dblclick();
  const code = await page.getByText(CODE).innerText();
  await expect(button(page, 'Done')).toBeDisabled();
  await checkScreen(page, 'recovery-code');
  await goBackAndStay(page);
  await page.getByRole('checkbox', { name: 'I’ve saved this code' }).click();
  await button(page, 'Done').click();
  await expect(page.getByText('In case you forget your password')).toBeVisible();

  const other = await openApp();
  await signIn(other, 'Forgetful');
  await expect(other.getByRole('alert')).toContainText("isn't right");
  await button(other, 'Forgot your password?').click();
  await field(other, 'Recovery code').fill(code.toLowerCase());
  await field(other, 'New password').fill('third meadow whistle');
  await checkScreen(other, 'recover');
  await loseNextReply(other, '**/auth/recovery');
  await button(other, 'Set password').click();
  await expect(other.getByText('The new password may already be set.')).toBeVisible();
  await button(other, 'Set password').click();
  await expect(page.getByText('your recovery code was used')).toBeVisible();

  // The code is spent, so another is offered, without asking for the password again.
  await expect(heading(other, 'Keep a way back in')).toBeVisible();
  await checkScreen(other, 'recovery-offer');
  expect(await other.evaluate(() => JSON.stringify(localStorage))).not.toContain('meadow');
  await button(other, 'Make a code').click();
  await expect(other.getByText(CODE)).not.toHaveText(code);
  await goBackAndStay(other);
  await other.getByRole('checkbox', { name: 'I’ve saved this code' }).click();
  await button(other, 'Done').click();
  await expect(other.getByRole('tab', { name: 'Match' })).toBeVisible();
});

test('a member downloads their data from Profile', async ({ server, openApp }) => {
  const account = await signUp(server, 'curious');
  await account.request('POST /posts', { kind: 'post', text: 'Good evening' });
  const page = await openApp({ account });
  await openFromProfile(page, 'Download my data');
  const saving = page.waitForEvent('download');
  await button(page, 'Download').click();
  const file = await saving;
  await expect(page.getByText(file.suggestedFilename())).toBeVisible();
  await checkScreen(page, 'download');
  expect(JSON.parse(await readFile(await file.path(), 'utf8'))).toMatchObject({
    account: { username: 'curious' },
    posts: [{ text: 'Good evening' }],
  });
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

test('a banned member can delete their account from the notice, but not register again', async ({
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

  await field(page, 'Username').fill('outcast2');
  await button(page, 'Continue').click();
  await expect(page.getByText('No account has this username.')).toBeVisible();
  await expect(page.getByText('This device can’t start a new account until')).toBeVisible();
  expect(await users(server)).toHaveLength(1);
});
