import { PROPOSAL_MS } from '@voicematch/protocol';
import type { Page } from '@playwright/test';

import { button, checkScreen, expect, expectSearching, meet, test } from './support';

const longWinded = {
  nickname: 'Wilhelmina Woodhouse',
  type: 'ISTJ',
  bio: 'I restore church organs by day and lose at chess by night. '.repeat(5).trim(),
} as const;
const mara = { nickname: 'Mara', type: 'ISTP' } as const;

/** On the smallest phone, the text shows whole without scrolling. */
async function expectInView(page: Page, text: string | RegExp) {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText(text).filter({ visible: true })).toBeInViewport({ ratio: 1 });
}

test('the longest name and bio fit a small phone, from preview to summary', async ({
  openMember,
}) => {
  const [a, b] = [await openMember(mara), await openMember(longWinded)];
  await meet(a, b);
  await button(a.page, 'Call').click();
  await expect(a.page.getByText(/^Waiting for/)).toBeVisible();
  await expectInView(a.page, /church organs/);
  await checkScreen(a.page, 'long-waiting');

  await button(b.page, 'Call').click();
  await b.page.getByRole('switch', { name: 'Mute' }).click();
  await expectInView(a.page, `${longWinded.nickname} is muted`);
  await expectInView(a.page, /\?$/);
  await checkScreen(a.page, 'long-call');

  await b.page.close();
  await expect(a.page.getByText(/Trying for \d+ s more/)).toBeVisible();
  await checkScreen(a.page, 'long-reconnecting');
  await expect(a.page.getByRole('heading', { name: 'Connection lost' })).toBeVisible();
  await expectInView(a.page, /^Report$/);
  await checkScreen(a.page, 'long-summary');
});

test('an unanswered preview returns to the search, and says so', async ({ server, openMember }) => {
  const [a, b] = [await openMember(mara), await openMember(longWinded)];
  await meet(a, b);
  server.clock.advance(PROPOSAL_MS);
  await expectSearching(a.page);
  await expectInView(a.page, /No call this time/);
  await checkScreen(a.page, 'partner-gone');
});

test('a second tab takes over, and the first can take the sign-in back', async ({ openMember }) => {
  const { page } = await openMember(mara);
  await button(page, 'Start').click();
  await button(page, 'Cancel').click();
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(page.getByText('Voice Match is open in another tab.')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await checkScreen(page, 'other-tab');
  await button(page, 'Use here').click();
  await expect(button(page, 'Start')).toBeEnabled();
  await expect(second.getByText('Voice Match is open in another tab.')).toBeVisible();
});
