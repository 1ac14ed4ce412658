import { button, checkScreen, expect, openTab, test } from './support';

test('a screen that can’t be drawn says so, and leaves the other tabs working', async ({
  openMember,
}) => {
  const { page } = await openMember();
  await page.route('**/posts?*', (route) => route.fulfill({ json: { items: [null], next: null } }));
  await openTab(page, 'Board');
  await expect(page.getByRole('heading', { name: 'This screen couldn’t be shown' })).toBeVisible();
  await checkScreen(page, 'screen-fault');
  await openTab(page, 'Match');
  await expect(button(page, 'Start')).toBeEnabled();
});
