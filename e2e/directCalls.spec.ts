import { RING_MS } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { connectedMember } from '../server/testing/matchmaking';
import { moderatorOf, report } from '../server/testing/safety';
import { seedFriendship } from '../server/testing/seed';
import { button, checkScreen, expect, openTab, test } from './support';

test('an invite shows whether its author can be rung, and goes with a deletion or a suspension', async ({
  server,
  openMember,
}) => {
  const ada = await connectedMember(server, { nickname: 'Ada' });
  const ben = await server.member({ nickname: 'Ben' });
  const chess = await ben.request('POST /posts', { kind: 'invite', text: 'Anyone for chess?' });
  const { body } = await ada.request('POST /posts', { kind: 'invite', text: 'Talk trains?' });
  const { page } = await openMember({}, { prepare: (page) => page.clock.install() });
  const invite = (text: string) => page.getByRole('article').filter({ hasText: text });
  await openTab(page, 'Board');
  await expect(button(invite('trains'), 'Call Ada')).toBeEnabled();
  await expect(invite('chess')).toContainText('Can’t be rung right now');
  await expect(button(page, 'Call Ben')).toBeHidden();
  await checkScreen(page, 'invites');

  await ben.connect();
  await ada.request(`DELETE /posts/${body.id}`);
  await page.clock.fastForward(RING_MS);
  await expect(button(page, 'Call Ben')).toBeEnabled();
  await expect(invite('trains')).toBeHidden();

  const moderator = await moderatorOf(server);
  await moderator.resolve(await report(ada, 'post', chess.body.id), 'suspend');
  await page.clock.fastForward(RING_MS);
  await expect(invite('chess')).toBeHidden();
});

test('a missed call shows on the friend’s row and in Recent calls, until it is seen', async ({
  server,
  openMember,
}) => {
  const { page, id } = await openMember();
  const ada = await connectedMember(server, { nickname: 'Ada' });
  await seedFriendship(server.context, id, ada.id);
  await openTab(page, 'Friends');
  await ada.socket.send('call.ring', { id: randomUUID(), toId: id });
  await expect(page).toHaveTitle(/Incoming call/);
  server.clock.advance(RING_MS);
  const row = page.getByRole('button', { name: /Ada.*Missed call/ });
  await expect(row).toBeVisible();
  await checkScreen(page, 'missed-friend');

  await openTab(page, 'Match');
  await button(page, 'Recent calls, 1 missed').click();
  await expect(page.getByText(/^Missed call · /).filter({ visible: true })).toBeVisible();
  await checkScreen(page, 'missed-recent');
  await button(page, 'Back').click();
  await expect(button(page, 'Recent calls')).toBeVisible();
  await button(page, 'Recent calls').click();
  await button(page, 'Call Ada').click();
  expect(await ada.socket.next('proposal.created')).toMatchObject({ role: 'caller' });
  expect(await ada.socket.next('proposal.created')).toMatchObject({ role: 'callee' });
});
