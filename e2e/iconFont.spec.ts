import { expect, test } from './support';

// Every test fails on an error that the app leaves uncaught.
test('an icon font that fails to download is fetched again', async ({ openApp }) => {
  let requests = 0;
  const page = await openApp({
    prepare: (page) =>
      page.route('**/Ionicons*', (route) => (++requests === 1 ? route.abort() : route.continue())),
  });
  await expect
    .poll(() => page.evaluate(() => [...document.fonts].map(({ status }) => status)))
    .toContain('loaded');
  expect(requests).toBeGreaterThan(1);
});
