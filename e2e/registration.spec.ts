// "check N" is an acceptance check from the list in docs/development.md.
import { DAY } from '@voicematch/protocol';
import { signUp } from '../server/testing/signUp';
import {
  agreeBox,
  bornAged,
  bothCall,
  button,
  checkScreen,
  enterBirthDate,
  expect,
  expectSearching,
  leaveFirstResult,
  loseNextReply,
  meet,
  openTab,
  passAgeAndTerms,
  setUpProfile,
  signIn,
  takeQuiz,
  test,
} from './support';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const terms = (page) => page.frameLocator('iframe[title="Terms of use"]');
const fullScreenTerms = (page) => page.frameLocator('iframe[title$="full screen"]');
const holdNotice = (page) => page.getByText('This device can’t start a new account until');
const rows = (server, table) => server.context.db.selectFrom(table).selectAll().execute();

test('check 1: a 17-year-old is refused, and no profile is created', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, 'young-one');
  await enterBirthDate(page, bornAged(17));
  await expect(page.getByText('You are 17.')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Voice Match is for adults')).toBeVisible();
  await checkScreen(page, 'under-age');
  expect([await rows(server, 'users'), await rows(server, 'profiles')]).toEqual([[], []]);

  await page.reload();
  await signIn(page, 'Young-One');
  await expect(page.getByText("This name isn't available.")).toBeVisible();

  // Another name gets no further on this device.
  await page.reload();
  await signIn(page, 'young-one2');
  await expect(page.getByText('No account has this username.')).toBeVisible();
  await expect(holdNotice(page)).toBeVisible();
  await checkScreen(page, 'held');
  expect(await rows(server, 'users')).toEqual([]);

  // A registered account still signs in.
  await signUp(server, 'their-parent');
  await page.getByLabel('Username').fill('their-parent');
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'Match' })).toBeVisible();
});

test('a refusal whose reply is lost is still shown, and holds the device for 30 days', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, 'young-one');
  await loseNextReply(page, '**/me/registration');
  await enterBirthDate(page, bornAged(17));
  await button(page, 'Continue').click();
  await expect(heading(page, 'Voice Match is for adults')).toBeVisible();
  await expect(holdNotice(page)).toBeVisible();

  // Afterwards it registers again, and tells of the refusal.
  await page.clock.setFixedTime(Date.now() + 30 * DAY);
  await page.reload();
  await signIn(page, 'a-month-older');
  await passAgeAndTerms(page);
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  expect(await rows(server, 'users')).toMatchObject([{ refusedBefore: 1 }]);
});

test('check 2: at 25, Continue waits for the box, then opens Profile Setup', async ({
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, 'grown-up');
  await expect(terms(page).getByRole('heading', { name: 'Terms of use' })).toBeVisible();
  await expect(agreeBox(page)).not.toBeChecked();
  await checkScreen(page, 'age-empty');
  await enterBirthDate(page, bornAged(25));
  await expect(page.getByText('You are 25. This can’t be changed later.')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
  await agreeBox(page).click();
  await checkScreen(page, 'age-filled');

  await button(page, 'Read the terms full screen').click();
  await expect(fullScreenTerms(page).getByText('Adults only')).toBeVisible();
  await checkScreen(page, 'terms-full-screen');
  await button(page, 'Back').click();
  await expect(terms(page).getByText('Adults only')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Set up your profile')).toBeVisible();
});

test('the keyboard alone gets through, and the typed day is stored far from UTC', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ context: { timezoneId: 'Pacific/Kiritimati' } });
  await signIn(page, 'typist');
  await expect(agreeBox(page)).toBeEnabled();
  const tabTo = async (control) => {
    for (let presses = 0; presses < 30; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error('Tab never reached it.');
  };
  for (const [label, keys] of [
    ['Day', '1'],
    ['Month', 'Jan'],
    ['Year', '1965'],
  ]) {
    await tabTo(page.getByLabel(label));
    await page.keyboard.type(keys);
  }
  await tabTo(agreeBox(page));
  await page.keyboard.press('Space');
  await tabTo(button(page, 'Continue'));
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  expect(await rows(server, 'users')).toMatchObject([
    { birthDate: '1965-01-01', timeZone: 'Pacific/Kiritimati' },
  ]);
});

test('a device without a time zone, other digits and a slip of the year all get through', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    prepare: (page) =>
      page.addInitScript(() => {
        const { resolvedOptions } = Intl.DateTimeFormat.prototype;
        Intl.DateTimeFormat.prototype.resolvedOptions = function () {
          return { ...resolvedOptions.call(this), timeZone: 'Etc/Unknown' };
        };
      }),
    context: { timezoneId: 'UTC' },
  });
  await signIn(page, 'hasty');
  await enterBirthDate(page, bornAged(0));
  await button(page, 'Continue').dblclick();
  await expect(button(page, 'Yes, that’s right')).toBeEnabled();
  await checkScreen(page, 'age-slip');
  await button(page, 'Change the date').click();

  await enterBirthDate(page, '١٩٩٢-05-۴');
  await expect(page.getByText('4 May 1992.')).toBeVisible();
  await agreeBox(page).click();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  expect(await rows(server, 'users')).toMatchObject([{ birthDate: '1992-05-04', timeZone: 'UTC' }]);
});

test('a faulty date is named and can be put right; a mistyped name is given up', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, 'mistpyed');
  await agreeBox(page).click();
  for (const [date, fault] of [
    ['2001-02-29', "That date doesn't exist."],
    ['2999-01-01', 'That date is in the future.'],
    ['1899-12-31', 'That date is before 1900.'],
    ['90-05-04', 'Write all four digits of the year.'],
  ]) {
    await enterBirthDate(page, date);
    await page.getByLabel('Year').blur();
    await expect(page.getByText(fault)).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
  }
  await button(page, 'Wrong name?').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await rows(server, 'users')).toMatchObject([{ username: null }]);
});

test("terms that fail to load can't be agreed to, until a retry works", async ({ openApp }) => {
  const page = await openApp({
    prepare: (page) => page.route('**/terms/*', (route) => route.abort()),
  });
  await signIn(page, 'patient');
  await enterBirthDate(page, '1990-05-04');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(agreeBox(page)).toBeDisabled();
  await expect(button(page, 'Continue')).toBeDisabled();
  await checkScreen(page, 'age-failed');
  await page.unroute('**/terms/*');
  await button(page, 'Try again').click();
  await agreeBox(page).click();

  const opened = page.context().waitForEvent('page');
  await terms(page).getByRole('link', { name: 'privacy notice' }).click();
  await expect(heading(await opened, 'Privacy notice')).toBeVisible();
  await checkScreen(await opened, 'privacy');
  await expect(agreeBox(page)).toBeChecked();
});

test('terms that change while they are open are shown, and clear the box', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, 'slow-reader');
  await enterBirthDate(page, '1990-05-04');
  await agreeBox(page).click();
  await server.restart({ OPERATOR_NAME: 'New Owners Ltd' });
  await button(page, 'Continue').click();
  await expect(page.getByText('The terms have just changed.')).toBeVisible();
  await expect(terms(page).getByText('New Owners Ltd')).toBeVisible();
  await expect(agreeBox(page)).not.toBeChecked();
  await agreeBox(page).click();
  await button(page, 'Continue').click();
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  expect(await rows(server, 'acceptances')).toMatchObject([
    { version: server.context.legal.termsVersion },
  ]);
});

test('reloads, links and a lost answer return to the right step, with one record', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signIn(page, 'wanderer');
  await expect(heading(page, 'Age & terms')).toBeVisible();
  await page.goto(`${server.url}/Tabs/Match`);
  await loseNextReply(page, '**/me/registration');
  await passAgeAndTerms(page);
  await expect(heading(page, 'Set up your profile')).toBeVisible();
  await page.reload();
  await setUpProfile(page, 'Wanderer');
  await takeQuiz(page, 'ISTP');
  await leaveFirstResult(page);
  expect(await rows(server, 'acceptances')).toHaveLength(1);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Terms and privacy' }).click();
  await expect(page.getByText('operator@example.com')).toBeVisible();
  await checkScreen(page, 'receipt');
  await page.getByRole('button', { name: /^Accepted .*\d{4}.* The terms in force now/ }).click();
  await expect(fullScreenTerms(page).getByText('Adults only')).toBeVisible();
});

test('new terms wait for a call to end, and come back before the next search', async ({
  server,
  openMember,
}) => {
  const ada = await openMember({ nickname: 'Ada' });
  const ben = await openMember({ nickname: 'Ben' });
  await meet(ada, ben);
  await bothCall(ada, ben);
  await server.restart({ OPERATOR_NAME: 'New Owners Ltd' });
  const { page } = ada;
  await expect
    .poll(() => server.context.switchboard.send({ kind: 'census' }))
    .toMatchObject({ online: 2, calls: 1 });
  await button(page, 'Hang up').click();
  await button(page, 'Done').click();

  await expect(terms(page).getByText('New Owners Ltd')).toBeVisible();
  await expect(page.getByText(/^Before: .* this trial server/)).toBeVisible();
  await expect(page.getByText(/^Now: .* New Owners Ltd/)).toBeVisible();
  await expect(page.getByLabel('Year')).toHaveCount(0);
  await checkScreen(page, 'new-terms');
  await button(page, 'I don’t agree').click();
  await expect(button(page, 'Delete account')).toBeVisible();
  await checkScreen(page, 'new-terms-declined');
  await button(page, 'Decide later').click();
  await button(page, 'Start').click();
  await agreeBox(page).click();
  await button(page, 'Continue').click();
  await button(page, 'Start').click();
  await expectSearching(ada.page);
});

test('an open app can agree only to the text on its screen, however often the terms change', async ({
  server,
  openMember,
}) => {
  const { page, request } = await openMember(
    {},
    { context: { viewport: { width: 320, height: 568 } } },
  );
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Terms and privacy' }).click();
  for (const owner of ['First Owners', 'Second Owners', 'Third Owners']) {
    const text = Promise.withResolvers<undefined>();
    await page.route(/\/terms\/\w+$/, (route) => text.promise.then(() => route.continue()), {
      times: 1,
    });
    await server.restart({ OPERATOR_NAME: owner });
    await expect(agreeBox(page)).toBeDisabled();
    await expect(page.locator('iframe')).toHaveCount(0);
    text.resolve(undefined);
    await agreeBox(page).click();
    // Read once, without waiting: the text must be there by the time the box can be ticked.
    expect(
      await page
        .locator('iframe')
        .evaluate((frame: HTMLIFrameElement) => frame.contentDocument?.body.innerText),
    ).toContain(owner);
    await expect(page.locator('iframe')).toBeInViewport({ ratio: 0.9 });
    await button(page, 'Continue').click();
    await expect(agreeBox(page)).toBeHidden();
    expect((await request('GET /me')).body.user.termsCurrent).toBe(true);
  }
  await expect(page.getByRole('button', { name: /^Accepted/ })).toHaveCount(3);
});
