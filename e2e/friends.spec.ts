// "check N" is an acceptance check from the list in docs/development.md.
import type { Page } from '@playwright/test';
import { ERRORS, HOUR, PAGE_SIZE, REMATCH_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { seedFriendship } from '../server/testing/seed';
import {
  bothCall,
  button,
  checkScreen,
  expect,
  expectToHear,
  meet,
  openTab,
  test,
} from './support';

const juniper = { nickname: 'Juniper', type: 'INFP' } as const;
const theo = { nickname: 'Theo', type: 'ENTP' } as const;

const row = (page: Page, nickname: string) =>
  page.getByRole('button', { name: new RegExp(`${nickname} [EI]`) });
const shown = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

async function openChat(page: Page, nickname: string) {
  await openTab(page, 'Friends');
  await row(page, nickname).click();
}

async function say(page: Page, text: string) {
  await page.getByLabel('Message', { exact: true }).fill(text);
  await button(page, 'Send').click();
}

test('check 9: after a call, a request is accepted and the two exchange messages', async ({
  openMember,
}) => {
  const [a, b] = [await openMember(juniper), await openMember(theo)];
  await meet(a, b);
  await bothCall(a, b);
  await button(a.page, 'Hang up').click();
  await button(a.page, 'Send friend request').click();
  await expect(a.page.getByText('Friend request sent')).toBeVisible();
  for (const { page } of [a, b]) await button(page, 'Done').click();

  await openTab(b.page, 'Friends');
  await expect(button(b.page, 'Decline Juniper')).toBeVisible();
  await checkScreen(b.page, 'friend-request');
  await button(b.page, 'Accept Juniper').click();
  await expect(row(b.page, 'Juniper').getByLabel('Online')).toBeVisible();

  await openChat(a.page, 'Theo');
  await say(a.page, 'That was fun! Send me the name of that bakery when you remember it.');
  await expect(row(b.page, 'Juniper').getByLabel('Unread')).toBeVisible();
  await checkScreen(b.page, 'friends');
  await row(b.page, 'Juniper').click();
  await say(b.page, 'It’s the one by the bridge.');
  await expect(shown(a.page, 'It’s the one by the bridge.')).toHaveCount(1);
  await checkScreen(a.page, 'chat');

  await say(b.page, 'Ring me on 07700 900123');
  await expect(b.page.getByRole('alert')).toContainText(ERRORS.filtered[1]);
  await expect(b.page.getByLabel('Message', { exact: true })).toHaveValue(
    'Ring me on 07700 900123',
  );
  await button(b.page, 'Back').click();
  await button(b.page, 'Discard').click();
  await expect(row(b.page, 'Juniper')).toBeVisible();
  await expect(b.page.getByLabel('Unread')).toHaveCount(0);
});

test('check 10: a block hides posts, ends the friendship and keeps the pair apart', async ({
  server,
  openMember,
}) => {
  const [a, b] = [await openMember(juniper), await openMember(theo)];
  await seedFriendship(server.context, a.id, b.id);
  await b.request('POST /posts', { kind: 'invite', text: 'Anyone awake?' });
  await openTab(a.page, 'Board');
  await button(a.page, 'Options for Theo’s post').click();
  await button(a.page, 'Block').click();
  await button(a.page.getByRole('dialog', { name: 'Block Theo?' }), 'Block').click();
  await expect(a.page.getByText('No invites yet')).toBeVisible();

  server.clock.advance(REMATCH_MS + HOUR);
  for (const { page, request } of [a, b]) {
    expect((await request('GET /friends')).body.items).toEqual([]);
    await openTab(page, 'Friends');
    await expect(page.getByText('No friends yet')).toBeVisible();
    await openTab(page, 'Match');
    await button(page, 'Start').click();
  }
  for (const { page } of [a, b])
    await expect(page.getByText(/Nobody else is searching/)).toBeVisible();
});

test('a friend’s call and an invite’s call ring on any screen and carry sound', async ({
  server,
  openMember,
}) => {
  const [a, b] = [await openMember(juniper, { tone: 440 }), await openMember(theo, { tone: 880 })];
  async function answerAndHear() {
    await button(b.page, 'Accept').click();
    await expectToHear(a.page, 880);
    await expectToHear(b.page, 440);
    await button(a.page, 'Hang up').click();
    for (const { page } of [a, b]) await button(page, 'Done').click();
  }
  await b.request('POST /posts', { kind: 'invite', text: 'Anyone awake?' });
  await openTab(b.page, 'Profile');
  await openTab(a.page, 'Board');
  await button(a.page, 'Call Theo').click();
  await expect(b.page.getByText('Incoming call')).toBeVisible();
  await checkScreen(b.page, 'ring');
  await answerAndHear();

  await seedFriendship(server.context, a.id, b.id);
  await openChat(a.page, 'Theo');
  await button(a.page, 'Call Theo').click();
  await button(b.page, 'Decline').click();
  await expect(a.page.getByText('Unavailable')).toBeVisible();
  await button(a.page, 'Call Theo').click();
  await answerAndHear();
});

test('a swipe unfriends, and so does the chat’s menu', async ({ server, openMember }) => {
  const { page, id } = await openMember(juniper);
  for (const nickname of ['Theo', 'Wren'])
    await seedFriendship(server.context, id, (await server.member({ nickname })).id);
  await openTab(page, 'Friends');
  await row(page, 'Theo').hover({ position: { x: 280, y: 30 } });
  const y = ((await row(page, 'Theo').boundingBox())?.y ?? 0) + 30;
  await page.mouse.down();
  await page.mouse.move(120, y, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Unfriend').click();
  await expect(row(page, 'Theo')).toBeHidden();

  await row(page, 'Wren').click();
  await button(page, 'Chat options').click();
  await button(page, 'Unfriend').click();
  await button(page.getByRole('dialog', { name: 'Unfriend Wren?' }), 'Unfriend').click();
  await expect(page.getByText('This chat has closed')).toBeVisible();
});

test('a chat pages back, and with the server gone board and chat stay readable', async ({
  server,
  openMember,
}) => {
  const { page, id } = await openMember(juniper);
  const friend = await server.member(theo);
  await seedFriendship(server.context, id, friend.id);
  await friend.request('POST /posts', { kind: 'invite', text: 'Anyone awake?' });
  const socket = await friend.connect();
  for (let number = 0; number <= PAGE_SIZE; number++) {
    await socket.send('message.send', { id: randomUUID(), toId: id, text: `Line ${number}` });
  }
  await openTab(page, 'Board');
  await expect(page.getByText('Anyone awake?')).toBeVisible();
  await openChat(page, 'Theo');
  await expect(shown(page, `Line ${PAGE_SIZE}`)).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(shown(page, 'Line 0')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Line 0');

  await page.routeWebSocket(/./, (line) => line.send('not a handshake'));
  await page.route('**/*', (route) =>
    route.request().resourceType() === 'fetch' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Board');
  await expect(page.getByText('Anyone awake?')).toBeVisible();
  await expect(button(page, 'Call Theo')).toBeDisabled();
  await openChat(page, 'Theo');
  await expect(shown(page, 'Line 29')).toBeVisible();
  await page.getByLabel('Message', { exact: true }).fill('Hello?');
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(shown(page, 'Online')).toBeHidden();
  await checkScreen(page, 'chat-offline');
});
