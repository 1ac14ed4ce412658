// "check N" is an acceptance check from the list in docs/development.md.
import type { Page } from '@playwright/test';
import { HOUR, MINUTE } from '@voicematch/protocol';
import sharp from 'sharp';
import { connectedMember } from '../server/testing/matchmaking';
import { haveCall } from '../server/testing/safety';
import { seedFriendship } from '../server/testing/seed';
import { signUp, trySignIn } from '../server/testing/signUp';
import { readTexts, say, write } from '../server/testing/social';
import type { TestMember } from '../server/testing/testServer';
import { bothCall, button, checkScreen, expect, meet, openTab, signIn, test } from './support';
import { openFromProfile, row } from './support/safety';

const OFFER = 'Cheap followers, ask me how! <b>Today only</b>';

async function openPosts(page: Page) {
  await openTab(page, 'Board');
  await page.getByRole('radio', { name: 'Posts' }).click();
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
  const author = await openMember({ nickname: 'Theo', bio: 'Here to grow your audience' });
  await write(author, OFFER);
  await openPosts(author.page);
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
  await reader.getByRole('checkbox', { name: 'Also block' }).uncheck();
  await button(reader, 'Send report').click();

  await row(page, '^Spam.*2[34] h left').click();
  await expect(page.getByText('Posts this every day')).toBeVisible();
  await expect(page.getByText(OFFER).filter({ visible: true })).toBeVisible();
  await checkScreen(page, 'report');
  await decide(page, 'Remove content');
  await expect(page.getByText('No open reports')).toBeVisible();

  await expect(reader.getByText('No posts yet')).toBeVisible();
  await button(
    author.page.getByRole('dialog', { name: 'A post of yours was removed' }),
    'OK',
  ).click();
  await expect(author.page.getByText('No posts yet')).toBeVisible();
  expect(await readTexts(await server.member(), '/posts?kind=post')).toEqual([]);
  await openTab(reader, 'Profile');
  await expect(reader.getByRole('button', { name: /^Blocked members/ })).toBeVisible();
  await expect(reader.getByText('Moderation')).toBeHidden();
});

test('the queue flags old reports, and says when another moderator was first', async ({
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

test('three partners’ reports pause a member, and their ban is undone by its case number', async ({
  server,
  openApp,
  openMember,
}) => {
  const account = await signUp(server, 'young-voice');
  const socket = await server.connect({ token: account.token });
  const calls = [];
  for (let count = 0; count < 3; count++) {
    const partner = await connectedMember(server);
    calls.push({ partner, id: await haveCall({ socket }, partner) });
  }
  socket.close();
  server.clock.advance(2 * HOUR);
  const member = await openApp({ account });
  const { page } = await openMember({ role: 'moderator' });
  await button(member, 'Start').click();
  const census = () => server.context.switchboard.send({ kind: 'census' });
  await expect.poll(census).toMatchObject({ online: 5, waiting: 1 });
  for (const { partner, id } of calls) await report(partner, 'call', id, 'underage');
  await expect(member.getByText('We’re looking at your account')).toBeVisible();
  await checkScreen(member, 'under-review');
  expect(await census()).toMatchObject({ waiting: 0 });

  await expect(page.getByRole('tab', { name: 'Profile' })).toContainText('3');
  await openTab(page, 'Profile');
  await checkScreen(page, 'moderator-profile');
  await row(page, '^Moderation 3 reports waiting').click();
  await row(page, 'Account paused').first().click();
  await expect(page.getByText('Account age').locator('../..')).toHaveText(
    /Call length\d:\d\dAccount age2 hoursReported by3 people/,
  );
  await checkScreen(page, 'report-call');
  await button(page, 'Ban').click();
  await expect(page.getByRole('dialog')).toContainText('It also closes 2 other reports.');
  await button(page.getByRole('dialog'), 'Ban').click();
  await expect(page.getByText('No open reports')).toBeVisible();

  const number = await member.getByText(/^\d{4}-\d{4}$/).innerText();
  await checkScreen(member, 'banned');
  await button(page, 'Find a case').click();
  for (const [typed, answer] of [
    ['0000 0000', 'No case has that number.'],
    [number.replace('-', ''), `${number}: Banned`],
  ]) {
    await page.getByLabel('Case number').fill(typed);
    await button(page, 'Find').click();
    await expect(page.getByText(answer)).toBeVisible();
  }
  await checkScreen(page, 'case');
  await decide(page, 'Undo');
  await expect(page.getByText('Robin · Active')).toBeVisible();
  await button(member, 'Check again').click();
  await expect(member.getByText('Your account is open again.')).toBeVisible();
  await signIn(member, 'young-voice');
  await expect(button(member, 'Start')).toBeEnabled();
});

test('a member is told of a reset profile, and a ban after deleting holds the name', async ({
  server,
  openApp,
  openMember,
}) => {
  const [account, reporter] = [await signUp(server, 'rowdy'), await server.member()];
  await report(reporter, 'post', await write(account, OFFER), 'spam');
  await report(reporter, 'user', account.id, 'harassment');
  const member = await openApp({ account });
  await openTab(member, 'Profile');
  const { page } = await openMember({ role: 'moderator' });
  await openFromProfile(page, 'Moderation');
  await row(page, '^Harassment').click();
  await decide(page, 'Remove content');

  const notice = member.getByRole('dialog', { name: 'Your profile was reset' });
  await expect(notice).toContainText(/Harassment.*operator@example.com.*\d{4}-\d{4}/);
  await checkScreen(member, 'removal');
  await button(notice, 'OK').click();
  await expect(member.getByText('Member', { exact: true })).toBeVisible();
  await expect.poll(async () => (await account.request('GET /me/removals')).body.items).toEqual([]);

  await row(page, '^Spam').click();
  await expect(button(page, 'Ban')).toBeVisible();
  await account.request('DELETE /me');
  await decide(page, 'Ban');
  await expect(
    page.getByText('The account had been deleted. Its username is banned.', { exact: true }),
  ).toBeVisible();
  expect((await trySignIn(server, 'rowdy')).body.code).toBe('name_unavailable');
});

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
