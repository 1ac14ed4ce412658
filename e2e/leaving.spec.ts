import { FaultProxy } from '../server/testing/faultProxy';
import { connectedMember, searcher } from '../server/testing/matchmaking';
import { seedFriendship } from '../server/testing/seed';
import {
  button,
  checkScreen,
  expect,
  expectSearching,
  mediaSummary,
  test,
  watchMedia,
} from './support';
import { controlDevices, doubleTap, setMicrophoneError } from './support/devices';

/** A member without a browser, who searches and says Call to whoever is proposed. */
async function eagerPartner(server, nickname) {
  const partner = await searcher(server, { nickname });
  const { proposalId } = await partner.socket.next('proposal.created');
  await partner.socket.send('proposal.decide', { proposalId, decision: 'call' });
  return partner;
}

test('what a member leaves during a cut stays left, also when the app is reopened', async ({
  server,
  openMember,
}) => {
  await using network = await FaultProxy.start(server.running);
  const ada = await openMember({}, { url: network.url });
  const { page } = ada;
  await button(page, 'Start').click();

  const skipped = await searcher(server, { nickname: 'Ben' });
  await expect(button(page, 'Skip')).toBeEnabled();
  network.refuse();
  await button(page, 'Skip').click();
  await expect(button(page, 'Cancel')).toBeVisible({ timeout: 5000 });
  network.restore();
  await skipped.socket.next('proposal.closed');
  await skipped.socket.send('activity.end', {});

  const blocked = await eagerPartner(server, 'Cal');
  await button(page, 'Call').click();
  await expect(button(page, 'Hang up')).toBeVisible();
  network.refuse();
  await button(page, 'Leave and block').click();
  await expect(page.getByText('Cal will be blocked when you’re back online')).toBeVisible();
  await page.close();
  network.restore();
  const reopened = await page.context().newPage();
  await watchMedia(reopened);
  await reopened.goto(network.url);

  await blocked.socket.next('call.closed');
  await expect
    .poll(async () => (await ada.request('GET /blocks')).body.items)
    .toMatchObject([{ id: blocked.id }]);
  await expect(button(reopened, 'Start')).toBeEnabled();
  expect(await reopened.evaluate(() => window.media.microphones.length)).toBe(0);
  expect(await mediaSummary(reopened)).toMatchObject({ openPeers: 0 });
});

test('a microphone that is busy at Call is pointed out, and the search is kept', async ({
  server,
  openMember,
}) => {
  const { page, request } = await openMember({}, { prepare: controlDevices });
  await button(page, 'Start').click();
  await eagerPartner(server, 'Ben');
  await setMicrophoneError(page, 'NotReadableError');
  await button(page, 'Call').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Your microphone is busy');
  await button(sheet, 'Try again').click();
  await expect(sheet.getByRole('alert')).toContainText('still');
  await checkScreen(page, 'microphone-busy');
  await setMicrophoneError(page, null);
  await button(sheet, 'Try again').click();
  await expect(sheet).toBeHidden();
  await expectSearching(page);
  expect((await request('GET /calls')).body.items).toMatchObject([{ talkedMs: 0 }]);
  await checkScreen(page, 'search-after-failed-call');

  await doubleTap(button(page, 'Cancel'));
  await expect(page.getByRole('tab', { name: 'Match' })).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Recent calls').click();
  await expect(page.getByText(/didn’t connect/)).toBeVisible();
});

test('“Leave and block” asks before it ends a friendship', async ({ server, openMember }) => {
  const { page, ...ada } = await openMember();
  const ben = await connectedMember(server, { nickname: 'Ben' });
  await seedFriendship(server.context, ada.id, ben.id);
  const friends = async () => (await ada.request('GET /friends')).body.items;
  await expect
    .poll(() => ben.socket.send('call.ring', { id: crypto.randomUUID(), toId: ada.id }))
    .toMatchObject({ ok: true });

  await button(page, 'Leave and block').click();
  await expect(page.getByRole('dialog')).toContainText('friendship ends');
  await button(page.getByRole('dialog'), 'Cancel').click();
  expect(await friends()).toHaveLength(1);
  await button(page, 'Leave and block').click();
  await button(page.getByRole('dialog'), 'Block').click();
  await expect(page.getByText('Ben is blocked')).toBeVisible();
  expect(await friends()).toEqual([]);
});
