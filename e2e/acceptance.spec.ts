// The twelve acceptance checks of docs/development.md, as someone trying the product goes through
// them: in order, in one browser that is never reset. Their own tests go deeper into each.
import { ERRORS, FREE_GENDER_SEARCHES, REMATCH_MS } from '@voicematch/protocol';
import { readTexts, write } from '../server/testing/social';
import {
  agreeBox,
  bornAged,
  bothCall,
  button,
  enterBirthDate,
  expect,
  expectCards,
  expectSearching,
  leaveFirstResult,
  openTab,
  setUpProfile,
  signIn,
  takeQuiz,
  test,
} from './support';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const shown = (page, text) => page.getByText(text).filter({ visible: true });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openRow(page, tab, name) {
  await openTab(page, tab);
  await page.getByRole('button', { name }).click();
}

async function searchAndCancel(page) {
  await button(page, 'Start').click();
  await expectSearching(page);
  await button(page, 'Cancel').click();
}

test('the twelve checks pass in order on one device', async ({ server, openApp, openMember }) => {
  test.slow();
  const page = await openApp();
  const ada = { page, nickname: 'Ada' };
  const ben = await openMember({ nickname: 'Ben', gender: 'male', role: 'moderator' });
  const both = [page, ben.page];
  async function bothStart() {
    for (const one of both) {
      await openTab(one, 'Match');
      await button(one, 'Start').click();
    }
  }

  await test.step('1: a 17-year-old is refused', async () => {
    await signIn(page, 'young-one');
    await enterBirthDate(page, bornAged(17));
    await button(page, 'Continue').click();
    await expect(heading(page, 'Voice Match is for adults')).toBeVisible();
    await button(page, 'Trial server only: lift this hold').click();
    await button(page, 'OK').click();
  });

  await test.step('2: an adult must tick the box', async () => {
    await signIn(page, 'grown-up');
    await enterBirthDate(page, bornAged(25));
    await expect(button(page, 'Continue')).toBeDisabled();
    await agreeBox(page).click();
    await button(page, 'Continue').click();
    await setUpProfile(page, 'Ada');
  });

  await test.step('3: the quiz gives a type, and Profile shows it', async () => {
    await takeQuiz(page, 'ENFP');
    await expect(heading(page, 'ENFP')).toBeVisible();
    await leaveFirstResult(page);
    await openTab(page, 'Profile');
    await expect(page.getByText('ENFP', { exact: true }).last()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Recovery code Not set' })).toBeVisible();
  });

  await test.step('4: both see a card, both press Call, and the timer runs', async () => {
    await choose(ben.page, 'Choose');
    await ben.page.getByRole('checkbox', { name: 'ENFP' }).click();
    await bothStart();
    await expectCards(ada, ben);
    await bothCall(ada, ben);
    await expect(page.getByRole('timer')).toHaveText(/^0:(0[1-9]|[1-5]\d)$/);
    await button(page, 'Hang up').click();
    for (const one of both) await button(one, 'Done').click();
  });

  await test.step('5: after a Skip both search on, apart', async () => {
    server.clock.advance(REMATCH_MS);
    await bothStart();
    await button(page, 'Skip').click();
    for (const one of both) await expect(one.getByText(/already met everyone/)).toBeVisible();
    for (const one of both) await button(one, 'Cancel').click();
  });

  await test.step('6: the sixth gender search opens Premium', async () => {
    await choose(page, 'Male');
    for (let search = 0; search < FREE_GENDER_SEARCHES; search++) await searchAndCancel(page);
    await button(page, 'Start').click();
    await expect(heading(page, 'Premium')).toBeVisible();
    await expect(page.getByText('Looking for someone')).toBeHidden();
  });

  await test.step('7: a purchase removes the ads, the counter and the limit', async () => {
    await button(page, 'Subscribe').click();
    await button(page, 'Confirm').click();
    await expect(heading(page, 'You have Premium')).toBeVisible();
    await button(page, 'Back').click();
    await searchAndCancel(page);
    await expect(button(page, 'Start')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Ad\b/ })).toBeHidden();
    await expect(page.getByText(/of 5 left today/)).toBeHidden();
  });

  await test.step('8: a listed word stays off the board', async () => {
    await openTab(page, 'Board');
    await choose(page, 'Posts');
    await button(page, 'New post').click();
    await page.getByLabel('Your post').fill('What the fuck');
    await button(page, 'Post').click();
    await expect(page.getByRole('alert')).toContainText(ERRORS.filtered[1]);
    await page.getByLabel('Your post').fill('What a day');
    await button(page, 'Post').click();
    await expect(page.getByRole('article')).toHaveText([/What a day/]);
  });

  await test.step('9: after a call they become friends, and exchange messages', async () => {
    server.clock.advance(REMATCH_MS);
    await bothStart();
    await bothCall(ada, ben);
    await button(page, 'Hang up').click();
    await button(page, 'Send friend request').click();
    for (const one of both) await button(one, 'Done').click();
    await openRow(ben.page, 'Friends', 'Accept Ada');
    for (const [one, friend, text] of [
      [page, /Ben [EI]/, 'That was fun'],
      [ben.page, /Ada [EI]/, 'It was'],
    ]) {
      await openRow(one, 'Friends', friend);
      await one.getByLabel('Message', { exact: true }).fill(text);
      await button(one, 'Send').click();
    }
    for (const one of both) {
      for (const text of ['That was fun', 'It was']) await expect(shown(one, text)).toBeVisible();
      await button(one, 'Back').click();
    }
  });

  const cal = await server.member({ nickname: 'Cal' });
  await test.step('10: a block hides posts, ends the friendship and keeps them apart', async () => {
    await write(ben, 'Anyone awake?');
    await write(cal, 'Buy my hats');
    await openRow(page, 'Board', 'Refresh');
    await button(page, 'Options for Ben’s post').click();
    await button(page, 'Block').click();
    await button(page.getByRole('dialog', { name: 'Block Ben?' }), 'Block').click();
    await expect(page.getByText('Anyone awake?')).toBeHidden();
    await openTab(page, 'Friends');
    await expect(page.getByText('No friends yet')).toBeVisible();
    server.clock.advance(REMATCH_MS);
    await bothStart();
    for (const one of both) await expect(one.getByText(/Nobody else is searching/)).toBeVisible();
    for (const one of both) await button(one, 'Cancel').click();
  });

  await test.step('11: a moderator removes a reported post for everyone', async () => {
    await openRow(page, 'Board', 'Options for Cal’s post');
    await button(page, 'Report').click();
    await page.getByRole('radio', { name: 'Spam' }).click();
    await button(page, 'Send report').click();
    await openRow(ben.page, 'Profile', /^Moderation/);
    await ben.page.getByRole('button', { name: /^Spam.*2[34] h left/ }).click();
    await button(ben.page, 'Remove content').click();
    await button(ben.page.getByRole('dialog'), 'Remove content').click();
    await expect(ben.page.getByText('No open reports')).toBeVisible();
    expect(await readTexts(cal, '/posts?kind=post')).not.toContain('Buy my hats');
  });

  await test.step('12: deleting signs out, and the name starts fresh', async () => {
    await openRow(page, 'Profile', 'Delete account');
    await page.getByLabel('Type DELETE').fill('DELETE');
    await button(page, 'Delete my account').click();
    await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    await signIn(page, 'grown-up');
    await expect(heading(page, 'Age & terms')).toBeVisible();
  });
});
