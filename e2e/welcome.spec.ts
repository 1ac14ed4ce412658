import { button, checkScreen, expect, signIn, test } from './support';

test('Welcome pages through its slides and keeps Sign in in view', async ({ openApp }) => {
  const page = await openApp();
  await expect(
    page.getByRole('heading', { name: 'Talk to someone who gets you' }),
  ).toBeInViewport();
  await checkScreen(page, 'welcome');

  await button(page, 'Slide 3 of 3').click();
  await expect(page.getByRole('heading', { name: 'You choose every call' })).toBeInViewport();
  await expect(button(page, 'Slide 3 of 3')).toHaveAttribute('aria-current', 'true');
  await expect(button(page, 'Sign in')).toBeInViewport();
});

test('a sign-in that fails says why and keeps what was typed', async ({ openApp }) => {
  const page = await openApp();
  const password = page.getByLabel('Password', { exact: true });
  await signIn(page, 'river', 'short');
  await expect(page.getByRole('alert')).toHaveText('Password needs at least 8 characters.');
  await checkScreen(page, 'sign-in');

  await page.context().setOffline(true);
  await password.fill('long enough now');
  await password.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');
  await expect(page.getByLabel('Username')).toHaveValue('river');
  await expect(password).toHaveValue('long enough now');
});

test('the first load is under 900 KB, fonts included', async ({ openApp }) => {
  const page = await openApp();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.waitForLoadState('networkidle');
  const files = await page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => {
      const { name, encodedBodySize } = entry as PerformanceResourceTiming;
      return { name, encodedBodySize };
    }),
  );
  expect(files.some(({ name }) => name.endsWith('.ttf'))).toBe(true);
  expect(files.reduce((sum, file) => sum + file.encodedBodySize, 0)).toBeLessThan(900_000);
});
