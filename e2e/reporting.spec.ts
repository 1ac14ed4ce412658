import { LENGTHS, PROPOSAL_MS } from '@voicematch/protocol';
import { connectedMember, searcher } from '../server/testing/matchmaking';
import { seedFriendship } from '../server/testing/seed';
import { say, write } from '../server/testing/social';
import { button, checkScreen, expect, loseNextReply, openTab, test } from './support';
import { openFromProfile, row, sendReport } from './support/safety';

const inSheet = (page, name) => button(page.getByRole('dialog'), name);
const blockedBy = async (member) =>
  (await member.request('GET /blocks')).body.items.map(({ nickname }) => nickname);

async function queue(server) {
  const moderator = await server.member({ role: 'moderator' });
  return (await moderator.request('GET /moderation/reports')).body.items;
}

/** From the Match tab into a call with a member who has no browser. */
async function callStranger(server, page, nickname) {
  await button(page, 'Start').click();
  const partner = await searcher(server, { nickname });
  const { proposalId } = await partner.socket.next('proposal.created');
  await partner.socket.send('proposal.decide', { proposalId, decision: 'call' });
  await button(page, 'Call').click();
  await expect(button(page, 'Hang up')).toBeVisible();
  return partner;
}

test('a call can be reported whoever blocked, and being blocked is an ordinary hang-up', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember();
  await callStranger(server, page, 'Ben');
  await button(page, 'Leave and block').click();
  await callStranger(server, page, 'Cal');
  await button(page, 'Hang up').click();
  await button(page, 'Block').click();
  await inSheet(page, 'Block').click();

  const dan = await callStranger(server, page, 'Dan');
  await dan.request(`PUT /blocks/${dan.socket.all('proposal.created')[0].partner.id}`);
  await dan.request('PATCH /me/profile', { nickname: 'Renamed' });
  await expect(page.getByRole('heading', { name: 'Call ended' })).toBeVisible();
  await button(page, 'Send friend request').click();
  await expect(page.getByText('Friend request sent')).toBeVisible();
  await button(page, 'Done').click();
  await row(page, '^Recent calls').click();
  await button(page, 'Block or report Dan').click();
  await inSheet(page, 'Block').click();
  await button(page.getByRole('dialog', { name: 'Block Dan?' }), 'Block').click();
  await button(page, 'Back').click();
  await openFromProfile(page, 'Blocked members');
  await expect(button(page, 'Unblock Dan')).toBeVisible();
  await button(page, 'Back').click();

  await openFromProfile(page, 'Report someone');
  await expect(row(page, 'Call · Blocked')).toHaveText([/Dan/, /Cal/, /Ben/]);
  await checkScreen(page, 'report-someone');
  const nicknames = ['Ben', 'Cal', 'Dan'];
  for (const nickname of nicknames) {
    await row(page, `^${nickname}`).click();
    await inSheet(page, 'Report').click();
    await sendReport(page);
  }
  expect(await queue(server)).toMatchObject(
    nicknames.map((nickname) => ({ targetKind: 'call', evidence: { nickname } })),
  );
});

test('a threat can be reported after its sender unfriends, blocks or deletes', async ({
  server,
  openMember,
}) => {
  const ada = await openMember();
  const { page } = ada;
  async function threaten(nickname) {
    const sender = await connectedMember(server, { nickname });
    await seedFriendship(server.context, ada.id, sender.id);
    await say(sender, ada, `${nickname} knows where you live`);
    return sender;
  }
  async function reportThreat(nickname) {
    await row(page, `^${nickname} knows where`).click();
    await inSheet(page, 'Report').click();
    await sendReport(page);
    await button(page, 'Back').click();
  }

  const ben = await threaten('Ben');
  await openTab(page, 'Friends');
  await row(page, 'Ben [EI]').click();
  await expect(button(page, 'Chat options')).toBeVisible();
  await ben.request(`DELETE /friends/${ada.id}`);
  await expect(page.getByText('This chat has closed')).toBeVisible();
  await expect(button(page, 'Block')).toBeVisible();
  await checkScreen(page, 'chat-closed');
  await reportThreat('Ben');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('knows where');

  await openFromProfile(page, 'Report someone');
  await expect(row(page, '^Ben.*Closed chat')).toBeVisible();
  await (await threaten('Cal')).request(`PUT /blocks/${ada.id}`);
  await (await threaten('Dan')).request('DELETE /me');
  for (const nickname of ['Cal', 'Dan']) {
    await row(page, `^${nickname}.*Closed chat`).click();
    await reportThreat(nickname);
  }
  expect((await queue(server)).map(({ evidence }) => evidence)).toMatchObject(
    ['Ben', 'Cal', 'Dan'].map((nickname) => ({
      nickname,
      text: `${nickname} knows where you live`,
    })),
  );
  expect(await blockedBy(ada)).toEqual(['Cal', 'Ben']);
});

test('asking, blocking and unblocking alerts once, and a request offers Block and Report', async ({
  server,
  openMember,
}) => {
  const alerts: string[] = [];
  const prepare = async (page) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).includes('"friend.request"')) alerts.push(String(payload));
      }),
    );
  const ada = await openMember({}, { prepare });
  const { page } = ada;
  const [ben, cal] = [
    await server.member({ nickname: 'Ben' }),
    await server.member({ nickname: 'Cal' }),
  ];
  const thread = await write(ada, 'Good evening');
  for (const member of [ben, cal]) await write(member, 'Hello', thread);
  await expect
    .poll(() => server.context.switchboard.send({ kind: 'census' }))
    .toMatchObject({ online: 1 });
  for (let round = 0; round < 5; round++) {
    await ben.request('POST /friend-requests', { toId: ada.id });
    for (const method of ['PUT', 'DELETE']) await ben.request(`${method} /blocks/${ada.id}`);
  }
  await cal.request('POST /friend-requests', { toId: ada.id });
  await expect
    .poll(() => alerts)
    .toEqual([expect.stringContaining('Ben'), expect.stringContaining('Cal')]);

  await openTab(page, 'Friends');
  await expect(page.getByText('wants to be friends')).toHaveCount(1);
  await checkScreen(page, 'request');
  await button(page, 'Block or report Cal').click();
  await expect(inSheet(page, 'Block')).toBeVisible();
  await inSheet(page, 'Report').click();
  await page.getByRole('checkbox', { name: 'Also block Cal' }).uncheck();
  await sendReport(page);
  expect(await queue(server)).toMatchObject([
    { targetKind: 'user', evidence: { nickname: 'Cal' } },
  ]);
  expect(await blockedBy(ada)).toEqual([]);
});

test('a report outlives its preview and a ring, keeps the card that was seen, and also blocks', async ({
  server,
  openMember,
}) => {
  const ada = await openMember();
  const { page } = ada;
  const friend = await connectedMember(server, { nickname: 'Fay' });
  await seedFriendship(server.context, ada.id, friend.id);
  const card = { nickname: 'W'.repeat(LENGTHS.nickname.max), bio: 'A rude bio' };
  const ben = await searcher(server, card);
  await button(page, 'Start').click();
  await ben.socket.next('proposal.created');
  await ben.request('PATCH /me/profile', { nickname: 'Polite', bio: '' });
  await button(page, 'Report').click();
  await expect(page.getByRole('checkbox', { name: `Also block ${card.nickname}` })).toBeChecked();
  await expect(inSheet(page, 'Close')).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByLabel('Note').fill('See the bio');
  server.clock.advance(PROPOSAL_MS);
  await ben.socket.next('proposal.closed');

  await friend.socket.send('call.ring', { id: crypto.randomUUID(), toId: ada.id });
  await button(page, 'Decline').click();
  await expect(page.getByLabel('Note')).toHaveValue('See the bio');
  await checkScreen(page, 'report-form');
  await loseNextReply(page, '**/reports');
  await button(page, 'Send report').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await inSheet(page, 'Close').click();
  await expect(page.getByText('We can’t tell yet whether it arrived.')).toBeVisible();
  await button(page, 'Keep editing').click();
  await sendReport(page, 'Spam');
  expect(await queue(server)).toMatchObject([{ reason: 'spam', evidence: card }]);
  expect(await blockedBy(ada)).toEqual([card.nickname]);
});
