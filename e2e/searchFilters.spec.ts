import { DAY, SECOND } from '@voicematch/protocol';
import { issueToken } from '../server/members/sessions';
import { search, searcher } from '../server/testing/matchmaking';
import { button, checkScreen, expect, openTab, screenshot, test } from './support';

test('a filtered search can be widened in steps, and “Match again” names its cost', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember({ type: 'INFP', gender: 'female' });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole('radio', { name: 'Other' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('radio', { name: 'Same as mine' }).click();
  await page.getByRole('radio', { name: 'Female' }).click();
  // The chosen label is bold, and must still fit on one line.
  expect((await page.getByText('Female').boundingBox())?.height).toBeLessThan(30);
  await button(page, 'Start').click();
  await expect(page.getByText('Nobody else is searching')).toBeVisible();
  await expect(button(page, 'Search for anyone')).toBeInViewport({ ratio: 1 });
  await checkScreen(page, 'searching-filtered');

  // Each one's filters shut the other out.
  const theo = await searcher(server, { type: 'ENTP', gender: 'male' }, { types: ['ESTJ'] });
  await expect(page.getByText('Others are searching, but for someone else')).toBeVisible();
  await button(page, 'Any type').click();
  await expect(page.getByText('Searching for Female')).toBeVisible();

  // Someone who is browsing is offered the same.
  await button(page, 'Keep browsing').click();
  await expect(page.getByText('Wider filters may help')).toBeVisible();
  await openTab(page, 'Match');
  await expect(page.getByText('Others are searching')).toBeVisible();
  await checkScreen(page, 'bar-widening');
  await button(page, 'Search for anyone').click();
  await expect(page.getByText('Wider filters may help')).toBeHidden();
  await expect(page.getByText('Searching for anyone')).toBeVisible();
  await expect(button(page, 'Search for anyone')).toBeHidden();

  await theo.socket.send('ticket.widen', { id: theo.ticketId });
  const { proposalId } = await theo.socket.next('proposal.created');
  await button(page, 'Call').click();
  await theo.socket.send('proposal.decide', { proposalId, decision: 'call' });
  await button(page, 'Hang up').click();
  await expect(page.getByText('Next search: INFP · Female')).toBeVisible();
  await expect(page.getByText('Uses 1 of your 4 gender searches')).toBeVisible();
  await checkScreen(page, 'match-again');
  await page.context().setOffline(true);
  await expect(page.getByText('You can match again once you’re back online.')).toBeVisible();
  await expect(button(page, 'Match again')).toBeDisabled();
  await page.context().setOffline(false);

  await searcher(server, { gender: 'male' });
  await expect(button(page, 'Start a search for anyone')).toBeEnabled();
  await checkScreen(page, 'waiting-summary');
  await button(page, 'Match again').click();
  await button(page, 'Keep browsing').click();
  await expect(page.getByText('Widen to find someone now')).toBeVisible();
  await screenshot(page, 'bar-widen-now');
});

test('the gender counter follows another device, and midnight', async ({ server, openMember }) => {
  const untilMidnight = () => DAY - (server.context.clock.now() % DAY);
  const { page, id } = await openMember({}, { prepare: (page) => page.clock.install() });
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
  const phone = await server.connect({ token: await issueToken(server.context, id) });
  await search(phone, { gender: 'male' });
  await button(page, 'End that search').click();
  await expect(page.getByText('4 of 5 left today')).toBeVisible();

  const wait = untilMidnight() + 2 * SECOND;
  server.clock.advance(wait);
  await page.clock.fastForward(wait);
  await expect(page.getByText('5 of 5 left today')).toBeVisible();
});
