import { button, checkScreen, expect, openTab, test } from './support';

test('a screen that can’t be drawn leaves the other tabs working, and can be tried again', async ({
  openMember,
}) => {
  const { page } = await openMember();
  await page.route('**/posts?*', (route) => route.fulfill({ json: { items: [null], next: null } }));
  await openTab(page, 'Board');
  await expect(page.getByRole('heading', { name: 'This screen couldn’t be shown' })).toBeVisible();
  await checkScreen(page, 'screen-fault');
  await openTab(page, 'Match');
  await expect(button(page, 'Start')).toBeEnabled();

  await page.unrouteAll();
  await openTab(page, 'Board');
  const reply = page.waitForResponse('**/posts?*');
  await button(page, 'Try again').click();
  await reply;
  await expect(page.getByText('This screen couldn’t be shown')).toBeHidden();
});
