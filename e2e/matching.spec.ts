// "check N" is an acceptance check from the list in docs/development.md.
import { FREE_GENDER_SEARCHES, HOUR, REMATCH_MS, TICKET_MS } from '@voicematch/protocol';

import {
  bothCall,
  button,
  checkScreen,
  expect,
  expectCards,
  expectSearching,
  expectToHear,
  mediaSummary,
  meet,
  screenshot,
  test,
  watchMedia,
} from './support';

const juniper = {
  nickname: 'Juniper',
  type: 'INFP',
  gender: 'female',
  bio: 'Night trains, old maps and too much tea.\nA second line.',
} as const;
const theo = {
  nickname: 'Theo',
  type: 'ENTP',
  gender: 'male',
  bio: 'Ask me about my sourdough. I dare you.',
} as const;

test(
  'check 4: two members see each other’s card, both press Call, and they hear each other',
  { tag: '@audio' },
  async ({ openMember }) => {
    const device = { prepare: watchMedia, context: { reducedMotion: 'no-preference' } } as const;
    const [a, b] = [
      await openMember(juniper, { ...device, tone: 440 }),
      await openMember(theo, { ...device, tone: 880 }),
    ];
    await checkScreen(a.page, 'match');
    await b.page.getByRole('radio', { name: 'Choose' }).click();
    await expect(button(b.page, 'Start')).toBeDisabled();
    await b.page.getByRole('checkbox', { name: 'INFP' }).click();
    await checkScreen(b.page, 'match-types');

    await meet(a, b);
    await expect(
      b.page.getByText('Night trains, old maps and too much tea.', { exact: true }),
    ).toBeVisible();
    for (const trait of ['Imaginative', 'Spontaneous'])
      await expect(b.page.getByText(trait)).toBeVisible();
    await screenshot(a.page, 'preview');
    await button(a.page, 'Call').click();
    for (const { page } of [a, b])
      await expect.poll(() => mediaSummary(page)).toMatchObject({ connected: 1, audioPackets: 0 });
    await button(b.page, 'Call').click();
    await expectToHear(a.page, 880);
    await expectToHear(b.page, 440);
    expect((await mediaSummary(a.page)).route).toEqual(['relay', 'relay']);

    for (const { page } of [a, b])
      await expect(page.getByRole('timer')).toHaveText(/^0:(0[2-9]|[1-5]\d)$/);
    const starter = await a.page.getByText(/\?$/).filter({ visible: true }).innerText();
    await expect(b.page.getByText(starter)).toBeVisible();
    await a.page.getByRole('switch', { name: 'Mute' }).click();
    await expect(b.page.getByText('Juniper is muted')).toBeVisible();
    await expectToHear(b.page, null);
    await checkScreen(a.page, 'call');

    await button(a.page, 'Hang up').click();
    for (const { page } of [a, b]) await expect(page.getByText(/You talked for/)).toBeVisible();
    await checkScreen(a.page, 'summary');
    await button(b.page, 'Match again').click();
    await expectSearching(b.page);
    await button(a.page, 'Done').click();
    await button(a.page, 'Recent calls').click();
    await expect(a.page.getByText('Theo', { exact: true })).toBeVisible();
    await checkScreen(a.page, 'recent-calls');
  },
);

test('check 5: after a Skip both search on, and meet again only after 24 hours', async ({
  server,
  openMember,
}) => {
  const [a, b] = [await openMember(juniper), await openMember(theo)];
  async function expectKeptApart() {
    for (const { page } of [a, b])
      await expect(page.getByText(/already met everyone/)).toBeVisible();
    for (const { page } of [a, b]) await button(page, 'Cancel').click();
  }
  await meet(a, b);
  await button(b.page, 'Call').click();
  await expect(b.page.getByText('Waiting for Juniper…')).toBeVisible();
  await button(a.page, 'Skip').click();
  for (const { page } of [a, b]) await expectSearching(page);
  await expect(b.page.getByText('No call this time')).toBeVisible();
  await expectKeptApart();

  server.clock.advance(REMATCH_MS - HOUR);
  for (const { page } of [a, b]) await button(page, 'Start').click();
  await expectKeptApart();

  server.clock.advance(HOUR);
  await meet(a, b);
});

test('check 6: the sixth gender search of a day opens Premium, and no search begins', async ({
  openMember,
}) => {
  const { page } = await openMember(juniper);
  await page.getByRole('radio', { name: 'Female' }).click();
  for (let left = FREE_GENDER_SEARCHES; left > 0; left--) {
    await expect(page.getByText(`${left} of 5 left today`)).toBeVisible();
    await button(page, 'Start').click();
    await button(page, 'Cancel').click();
  }
  await expect(page.getByText('0 of 5 left today')).toBeVisible();
  await button(page, 'Start').click();
  await expect(page.getByRole('heading', { name: 'Premium' })).toBeVisible();
  await expect(page.getByText('Looking for someone')).toBeHidden();
  await checkScreen(page, 'premium-limit');
});

test('a search says when wider filters would help, and one tap widens it', async ({
  openMember,
}) => {
  const [a, b] = [await openMember(juniper), await openMember(theo)];
  await a.page.getByRole('radio', { name: 'Same as mine' }).click();
  await button(a.page, 'Start').click();
  await expect(a.page.getByText(/Nobody else is searching/)).toBeVisible();
  await button(b.page, 'Start').click();
  await expect(button(a.page, 'Search for anyone')).toBeVisible();
  await checkScreen(a.page, 'searching');
  await button(a.page, 'Search for anyone').click();
  await expectCards(a, b);
  await checkScreen(a.page, 'preview-widened');
});

test('a search ends after five minutes, and its filters are remembered', async ({
  server,
  openMember,
}) => {
  const { page } = await openMember(juniper);
  await page.getByRole('radio', { name: 'Same as mine' }).click();
  await button(page, 'Start').click();
  await expectSearching(page);
  server.clock.advance(TICKET_MS);
  await expect(page.getByText('No one found, try wider filters')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Same as mine' })).toBeChecked();
});

test('a denied microphone blocks matching until it is allowed', async ({ openMember }) => {
  const { page } = await openMember(juniper, { context: { permissions: [] } });
  await button(page, 'Start').click();
  await expect(page.getByRole('dialog')).toContainText(/Allow the microphone|No microphone found/);
  await checkScreen(page, 'microphone');
  await page.context().grantPermissions(['microphone']);
  await button(page, 'Try again').click();
  await button(page, 'Start').click();
  await expectSearching(page);
});

test('offline, a banner shows and Start is disabled', async ({ openMember }) => {
  const { page } = await openMember(juniper);
  // A search shows that the socket is up before it is cut.
  await button(page, 'Start').click();
  await button(page, 'Cancel').click();
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(button(page, 'Start')).toBeDisabled();
  await checkScreen(page, 'offline');
  await page.context().setOffline(false);
  await expect(button(page, 'Start')).toBeEnabled();
  await expect(page.getByText('You’re offline')).toBeHidden();
});

test('“Leave and block” ends the call, and the partner sees an ordinary hang-up', async ({
  openMember,
}) => {
  const [a, b] = [await openMember(juniper), await openMember(theo)];
  await meet(a, b);
  await bothCall(a, b);
  await button(a.page, 'Leave and block').click();
  await expect(button(a.page, 'Start')).toBeVisible();
  await expect(b.page.getByRole('heading', { name: 'Call ended' })).toBeVisible();
  expect((await a.request('GET /blocks')).body.items).toMatchObject([{ id: b.id }]);
});
