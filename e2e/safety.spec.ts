// "check N" is an acceptance check from the list in docs/development.md.
import type { Page } from '@playwright/test';
import { HOUR, MINUTE } from '@voicematch/protocol';
import sharp from 'sharp';
import { connectedMember } from '../server/testing/matchmaking';
import { seedFriendship } from '../server/testing/seed';
import { readTexts, say, write } from '../server/testing/social';
import type { TestMember } from '../server/testing/testServer';
import { bothCall, button, checkScreen, expect, meet, openTab, test } from './support';

const OFFER = 'Cheap followers, ask me how! <b>Today only</b>';

async function openPosts(page: Page) {
  await openTab(page, 'Board');
  await page.getByRole('radio', { name: 'Posts' }).click();
}

async function openFromProfile(page: Page, row: string) {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: new RegExp(`^${row}`) }).click();
}

async function decide(page: Page, verdict: string) {
  await button(page, verdict).click();
  await button(page.getByRole('dialog'), verdict).click();
}

async function report(by: TestMember, targetKind: string, targetId: string, reason: string) {
  const { status, body } = await by.request('POST /reports', { targetKind, targetId, reason });
  expect(status).toBe(200);
  return body.id;
}

test('check 11: a moderator sees a reported post with its hours, and removes it for all', async ({
  server,
  openMember,
}) => {
  const author = await server.member({ nickname: 'Theo', bio: 'Here to grow your audience' });
  await write(author, OFFER);
  const { page: reader } = await openMember({ nickname: 'Juniper' });
  const { page } = await openMember({ nickname: 'Mo', role: 'moderator' });
  await openFromProfile(page, 'Moderation');
  await expect(page.getByText('No open reports')).toBeVisible();
  await checkScreen(page, 'queue-empty');

  await openPosts(reader);
  await button(reader, 'Options for Theo’s post').click();
  await button(reader, 'Report').click();
  await reader.getByRole('radio', { name: 'Spam' }).click();
  await reader.getByLabel('Note (optional)').fill('Posts this every day');
  await checkScreen(reader, 'report-sheet');
  await button(reader, 'Send report').click();

  const row = page.getByRole('button', { name: /^Spam/ });
  await expect(row).toContainText(/2[34] h left/);
  await row.click();
  await expect(page.getByText('Posts this every day')).toBeVisible();
  await expect(page.getByText(OFFER).filter({ visible: true })).toBeVisible();
  await checkScreen(page, 'report');
  await decide(page, 'Remove content');
  await expect(page.getByText('No open reports')).toBeVisible();

  await expect(reader.getByText('No posts yet')).toBeVisible();
  for (const member of [author, await server.member()]) {
    expect(await readTexts(member, '/posts?kind=post')).toEqual([]);
  }
  await openTab(reader, 'Profile');
  await expect(reader.getByRole('button', { name: /^Blocked members/ })).toBeVisible();
  await expect(reader.getByText('Moderation')).toBeHidden();
});

test('the queue flags old reports, and a verdict that comes second says so', async ({
  server,
  openMember,
}) => {
  const reporter = await server.member();
  const target = await server.member({ nickname: 'Wolfgang Maximiliano', bio: 'Year 10, bored' });
  const photo = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  await target.request('PUT /me/avatar', await photo.png().toBuffer());
  const { db } = server.context;
  await db.updateTable('users').set({ refusedBefore: 1 }).where('id', '=', target.id).execute();
  const postId = await write(target, OFFER);
  const oldest = await report(reporter, 'user', target.id, 'underage');
  server.clock.advance(5 * HOUR);
  await report(reporter, 'post', postId, 'harassment');
  server.clock.advance(17 * HOUR);
  await report(reporter, 'post', postId, 'spam');
  server.clock.advance(3 * HOUR + MINUTE);

  const { page } = await openMember({ role: 'moderator' });
  await openFromProfile(page, 'Moderation');
  const rows = page.getByRole('button', { name: /Wolfgang/ });
  await expect(rows).toHaveText([/1 h overdue/, /3 h left/, /20 h left/]);
  await expect(rows.getByRole('img', { name: 'Urgent' })).toHaveCount(2);
  await checkScreen(page, 'queue');

  await rows.first().click();
  await expect(page.getByText(/their device was refused/)).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveJSProperty('naturalWidth', 512);
  await expect(page.getByText(/· Open$/)).toHaveCount(2);
  await checkScreen(page, 'report-member');

  await button(page, 'Ban').click();
  await expect(page.getByText('Ban this member?')).toBeVisible();
  await checkScreen(page, 'verdict');
  const colleague = await server.member({ role: 'moderator' });
  await colleague.request(`POST /moderation/reports/${oldest}/resolve`, { verdict: 'dismiss' });
  await button(page.getByRole('dialog'), 'Ban').click();
  await expect(page.getByText('Already resolved', { exact: true })).toBeVisible();
  await expect(button(page, 'Ban')).toHaveCount(0);
  expect((await target.request('GET /me')).status).toBe(200);
});

for (const [verdict, notice] of [
  ['Suspend 7 days', 'Your account is suspended'],
  ['Ban', 'Your account is banned'],
] as const) {
  test(`“${verdict}” ends the member’s call and shows them the notice`, async ({
    server,
    openMember,
  }) => {
    const target = await openMember({ nickname: 'Theo' });
    const partner = await openMember({ nickname: 'Juniper' });
    await report(await server.member(), 'post', await write(target, OFFER), 'spam');
    const { page } = await openMember({ role: 'moderator' });
    await meet(target, partner);
    await bothCall(target, partner);

    await openFromProfile(page, 'Moderation');
    await page.getByRole('button', { name: /^Spam/ }).click();
    await decide(page, verdict);
    await expect(target.page.getByText(notice)).toBeVisible();
    await expect(target.page.getByText('Spam or scams')).toBeVisible();
    await expect(partner.page.getByRole('heading', { name: 'Call ended' })).toBeVisible();
    await target.page.reload();
    await expect(target.page.getByText(notice)).toBeVisible();
  });
}

test('on a small phone, a message is reported, and a failed send keeps the form', async ({
  server,
  openMember,
}) => {
  const theo = await connectedMember(server, { nickname: 'Theo' });
  const { page, id } = await openMember({}, { context: { viewport: { width: 320, height: 568 } } });
  await seedFriendship(server.context, id, theo.id);
  await say(theo, { id }, 'Answer me or else');
  await openTab(page, 'Friends');
  await page.getByText('Theo', { exact: true }).click();
  await page.getByRole('button', { name: /^Answer me or else/ }).click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await page.getByLabel('Note (optional)').fill('A threat');
  // As much room as a keyboard leaves.
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(page.getByLabel('Note (optional)')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Send report')).toBeInViewport({ ratio: 1 });

  await page.route('**/reports', (route) => route.abort(), { times: 1 });
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeInViewport();
  await expect(page.getByLabel('Note (optional)')).toHaveValue('A threat');
  await button(page, 'Send report').click();
  await expect(page.getByText(/Report sent/)).toBeVisible();

  const moderator = await server.member({ role: 'moderator' });
  expect((await moderator.request('GET /moderation/reports')).body.items).toMatchObject([
    { targetKind: 'message', reason: 'harassment', evidence: { text: 'Answer me or else' } },
  ]);
});

test('a blocked member is listed, and unblocking brings their posts back', async ({
  server,
  openMember,
}) => {
  await write(await server.member({ nickname: 'Theo' }), 'Anyone else up this late?');
  const { page } = await openMember();
  await openPosts(page);
  await button(page, 'Options for Theo’s post').click();
  await button(page, 'Block').click();
  await expect(page.getByText('Block Theo?')).toBeVisible();
  await checkScreen(page, 'block-sheet');
  await button(page, 'Block').click();
  await expect(page.getByText('No posts yet')).toBeVisible();

  await openFromProfile(page, 'Blocked members');
  await expect(button(page, 'Unblock Theo')).toBeVisible();
  await checkScreen(page, 'blocked');
  await button(page, 'Unblock Theo').click();
  await expect(page.getByText('Unblock Theo?')).toBeVisible();
  await checkScreen(page, 'unblock-sheet');
  await button(page, 'Unblock').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await checkScreen(page, 'blocked-empty');
  await page.goBack();
  await openTab(page, 'Board');
  await expect(page.getByText('Anyone else up this late?')).toBeVisible();
});
