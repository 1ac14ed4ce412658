import { PROPOSAL_MS, TICKET_MS } from '@voicematch/protocol';
import { connectedMember, search, searcher } from '../server/testing/matchmaking';
import { seedFriendship } from '../server/testing/seed';
import { button, checkScreen, expect, expectSearching, openTab, test } from './support';

test('a search runs beside a chat, and the draft outlives a preview', async ({
  server,
  openMember,
}) => {
  const { page, id } = await openMember({ nickname: 'Juniper' });
  const friend = await server.member({ nickname: 'Mara' });
  await seedFriendship(server.context, id, friend.id);
  await button(page, 'Start').click();
  await button(page, 'Keep browsing').click();
  await expect(page.getByRole('timer')).toHaveText(/^0:\d\d$/);
  await expect(page).toHaveTitle(/^Searching/);
  await checkScreen(page, 'bar-board');
  await openTab(page, 'Match');
  await checkScreen(page, 'bar-match');
  await openTab(page, 'Friends');
  await page.getByRole('button', { name: /Say hello/ }).click();
  const draft = page.getByLabel('Message', { exact: true });
  await draft.fill('Half a thought');
  await checkScreen(page, 'bar-chat');

  await searcher(server, { nickname: 'Theo' });
  await expect(page.getByRole('heading', { name: 'Theo' })).toBeVisible();
  await expect(draft).toBeHidden();
  await button(page, 'Skip').click();
  await expect(draft).toBeVisible();
  await expect(draft).toHaveValue('Half a thought');

  await page.getByRole('button', { name: /^Searching/ }).click();
  await expectSearching(page);
  await button(page, 'Keep browsing').click();
  await expect(draft).toBeVisible();
  server.clock.advance(TICKET_MS);
  await expect(
    page.getByRole('status').filter({ hasText: 'No one found this time' }),
  ).toBeVisible();
  await checkScreen(page, 'banner-ended');
  await button(page, 'Dismiss').click();
  await expect(page.getByText('No one found')).toHaveCount(0);
});

test('two unanswered previews ask “Still there?”, and one tap goes on', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember();
  async function missTwoPreviews(...nicknames: string[]) {
    for (const nickname of nicknames) {
      const { socket, ticketId } = await searcher(server, { nickname });
      await expect(page.getByRole('heading', { name: nickname })).toBeVisible();
      server.clock.advance(PROPOSAL_MS);
      await socket.next('proposal.closed');
      await socket.send('ticket.cancel', { id: ticketId });
    }
    await expect(page.getByText('Still there?')).toBeVisible();
    await expect(page).toHaveTitle(/Still there/);
  }
  await button(page, 'Start').click();
  await missTwoPreviews('Ada', 'Ben');
  await checkScreen(page, 'still-there');
  const next = await searcher(server, { nickname: 'Cleo' });
  expect(await next.socket.activity()).toMatchObject({ state: 'searching' });
  await button(page, 'I’m here').click();
  await expect(page.getByRole('heading', { name: 'Cleo' })).toBeVisible();
  await next.socket.send('ticket.cancel', { id: next.ticketId });

  await button(page, 'Keep browsing').click();
  await missTwoPreviews('Dev', 'Eli');
  await checkScreen(page, 'bar-still-there');
  await openTab(page, 'Match');
  await expect(page.getByText(/so your search is paused/)).toBeVisible();
  await button(page, 'I’m here').click();
  await expect(page.getByText('Searching', { exact: true })).toBeVisible();
  await button(page, 'Cancel search').click();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('an idle member hears that someone is waiting, until it stops being true', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember({ gender: 'female' });
  const notice = page.getByRole('status').filter({ hasText: 'Someone is waiting to talk' });
  await page.getByRole('radio', { name: 'Female' }).click();
  await openTab(page, 'Board');
  const theo = await searcher(server, { nickname: 'Theo', gender: 'male' });
  await expect(notice).toBeVisible();
  await expect(page).toHaveTitle(/Someone is waiting/);
  await checkScreen(page, 'waiting-banner');
  await button(page, 'Start a search for anyone').click();
  await expect(page.getByRole('heading', { name: 'Theo' })).toBeVisible();
  await theo.socket.send('ticket.cancel', { id: theo.ticketId });
  theo.socket.close();
  await button(page, 'Cancel search').click();

  // Within ten minutes of the banner, only the Match tab tells of the next person.
  const ben = await searcher(server);
  await openTab(page, 'Match');
  await expect(notice).toContainText('Starts without filters');
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
  await checkScreen(page, 'waiting-match');
  await openTab(page, 'Board');
  await expect(page.getByText('No invites yet')).toBeVisible();
  await expect(button(page, 'Not now')).toBeHidden();
  await openTab(page, 'Match');
  await expect(notice).toBeVisible();
  await ben.socket.send('ticket.cancel', { id: ben.ticketId });
  await expect(notice).toBeHidden();

  await search(ben.socket);
  await expect(notice).toBeVisible();
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: /^Notifications/ }).click();
  await page.getByRole('checkbox', { name: /someone is waiting/ }).click();
  await button(page, 'Back').click();
  await openTab(page, 'Match');
  await expect(button(page, 'Start')).toBeVisible();
  await expect(notice).toBeHidden();
  const told = async () => {
    const { ticket } = (await ben.socket.activity()) as { ticket: { id: string } };
    return ben.socket.send('ticket.outlook', { id: ticket.id });
  };
  await expect.poll(told).toMatchObject({ told: false });
});

test('no preview interrupts a report, and the search goes on after it', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember();
  const author = await connectedMember(server, { nickname: 'Ada' });
  await author.request('POST /posts', { kind: 'invite', text: 'Talk about trains?' });
  await button(page, 'Start').click();
  await button(page, 'Keep browsing').click();
  await button(page, 'Options for Ada’s post').click();
  await button(page, 'Report').click();
  await expect(page.getByText('Search paused')).toBeAttached();
  const theo = await searcher(server, { nickname: 'Theo' });
  expect(await theo.socket.activity()).toMatchObject({ state: 'searching' });
  await button(page, 'Close').click();
  await expect(page.getByRole('heading', { name: 'Theo' })).toBeVisible();
});
