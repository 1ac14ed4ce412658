// "check N" is an acceptance check from the list in docs/development.md.
import { ERRORS, PAGE_SIZE } from '@voicematch/protocol';
import { write } from '../server/testing/social';
import { button, checkScreen, expect, openTab, test } from './support';

test('check 8: a post with a listed word gets an inline error and stays off the board', async ({
  openMember,
}) => {
  const { page, request } = await openMember();
  await openTab(page, 'Board');
  await page.getByRole('radio', { name: 'Posts' }).click();
  await expect(page.getByText('No posts yet')).toBeVisible();
  await checkScreen(page, 'board-empty');
  await button(page, 'New post').click();
  await page.getByLabel('Your post').fill('What the fuck');
  await button(page, 'Post').click();
  await expect(page.getByRole('alert')).toContainText(ERRORS.filtered[1]);
  await expect(page.getByLabel('Your post')).toHaveValue('What the fuck');
  expect((await request('GET /posts?kind=post')).body.items).toEqual([]);
  await checkScreen(page, 'compose');

  await page.getByLabel('Your post').fill('What a <b>day</b>');
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Post').click();
  await expect(page.getByRole('article')).toHaveText([/What a <b>day<\/b>/]);
});

test('a thread takes a reply once, leads to a friend request, and goes when deleted', async ({
  openMember,
}) => {
  const a = await openMember({ nickname: 'Juniper' });
  const b = await openMember({ nickname: 'Theo', type: 'ENTP' });
  await a.request('POST /posts', {
    kind: 'invite',
    text: 'Walking home for the next half hour. Tell me about the best trip you ever took.',
  });
  await openTab(b.page, 'Board');
  await expect(button(b.page, 'Call Juniper')).toBeVisible();
  await checkScreen(b.page, 'board');
  await button(b.page, 'Reply').click();

  // The first attempt is stored, but its answer is lost.
  await b.page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const box = b.page.getByLabel('Write a reply');
  await box.fill('Lisbon, by night train.');
  await box.press('Enter');
  await expect(b.page.getByRole('alert')).toContainText('Can’t reach the server');
  await button(b.page, 'Send').click();
  await expect(box).toHaveValue('');
  await expect(b.page.getByRole('article').filter({ hasText: 'Lisbon' })).toHaveCount(1);
  await checkScreen(b.page, 'thread');

  await button(b.page, 'Options for Juniper’s post').click();
  await button(b.page, 'Send friend request').click();
  await expect(b.page.getByText('Friend request sent')).toBeVisible();

  await openTab(a.page, 'Board');
  await expect(button(a.page, '1 reply')).toBeVisible();
  await button(a.page, 'Delete').click();
  await button(a.page.getByRole('dialog'), 'Delete').click();
  await expect(a.page.getByText('No invites yet')).toBeVisible();
  await expect(b.page.getByText('This thread is gone')).toBeVisible();
});

test('the board pages to its oldest thread', async ({ server, openMember }) => {
  for (let number = 0; number <= PAGE_SIZE; number++) {
    server.clock.advance(1000);
    await (
      await server.member()
    ).request('POST /posts', { kind: 'invite', text: `Invite ${number}.` });
  }
  const { page } = await openMember();
  await openTab(page, 'Board');
  await page.getByText(`Invite ${PAGE_SIZE}.`).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Invite 0.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});

test('replies read oldest first and arrive by themselves, and a reload keeps the thread', async ({
  server,
  openMember,
}) => {
  const author = await server.member({ nickname: 'Theo' });
  const id = await write(author, `A poem${'\nla'.repeat(100)}`);
  for (let number = 0; number <= PAGE_SIZE; number++) await write(author, `Reply ${number}.`, id);
  const { page } = await openMember();
  const post = (text) => page.getByRole('article').filter({ hasText: text });
  await openTab(page, 'Board');
  await page.getByRole('radio', { name: 'Posts' }).click();
  expect((await post('A poem').boundingBox())?.height).toBeLessThan(500);
  await button(page, `${PAGE_SIZE + 1} replies`).click();
  await expect(page).toHaveURL(new RegExp(id));
  await page.reload();
  await button(page, 'Show earlier replies').click();
  await expect(page.getByRole('article').nth(1)).toContainText('Reply 0.');

  await write(author, 'Out of sight.', id);
  await expect(button(page, 'New reply')).toBeVisible();
  await checkScreen(page, 'thread-new-reply');
  await page.getByLabel('Write a reply').fill('My own.');
  await button(page, 'Send').click();
  await expect(post('My own.')).toBeInViewport();
  await write(author, 'In sight.', id);
  await expect(post('In sight.')).toBeInViewport();
  await expect(button(page, 'New reply')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'New post')).toBeVisible();
});
