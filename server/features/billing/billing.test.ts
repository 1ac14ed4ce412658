import { DAY } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { runCommand } from '../../testing/commandLine';
import { serverForTest } from '../../testing/serverForTest';

test('a test purchase lasts 30 days, however often it is pressed', async () => {
  const server = await serverForTest();
  const ada = await server.member();
  const plan = { premium: true, expiresAt: server.clock.now() + 30 * DAY };
  expect((await ada.request('POST /me/entitlement/test')).body).toEqual(plan);
  server.clock.advance(29 * DAY);
  expect((await ada.request('POST /me/entitlement/test')).body).toEqual(plan);
  expect((await ada.request('GET /me')).body).toMatchObject({
    premium: true,
    genderSearchesLeft: null,
  });
  server.clock.advance(DAY);
  expect((await ada.request('GET /me')).body).toMatchObject({
    premium: false,
    genderSearchesLeft: 5,
  });
});

test('a production server grants no test entitlement by default', async () => {
  const env = {
    PUBLIC_URL: 'https://voice.example.com',
    OPERATOR_NAME: 'Example Ltd',
    OPERATOR_CONTACT: 'help@example.com',
    TURN_URLS: 'turn:127.0.0.1:1',
    TURN_SECRET: 'a-secret-that-is-long-enough-for-production',
    HOST: '127.0.0.1',
  };
  const ada = await (await serverForTest({ env })).member();
  expect((await ada.request('POST /me/entitlement/test')).status).toBe(403);
  expect((await ada.request('GET /me/entitlement')).body).toEqual({
    premium: false,
    expiresAt: null,
    testPurchases: false,
  });
});

test('`voicematch premium` gives and ends a plan, and an open device is told', async () => {
  const server = await serverForTest();
  const ada = await server.member();
  const device = await ada.connect();
  const run = (...args) => runCommand(['premium', ...args], { env: server.database.env });
  const plan = async () => (await ada.request('GET /me/entitlement')).body;

  const { stdout } = await run(ada.username, '30');
  await device.next('account.changed');
  const { premium, expiresAt } = await plan();
  expect([premium, Math.round((expiresAt - Date.now()) / DAY)]).toEqual([true, 30]);
  expect(stdout).toBe(`${ada.username} has Premium until ${new Date(expiresAt).toISOString()}.\n`);
  expect(await run(ada.username, '1,5')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^DAYS must be/),
  });
  expect((await plan()).expiresAt).toBe(expiresAt);

  await run(ada.username, '0');
  await device.next('account.changed');
  server.clock.advance(Date.now() - server.clock.now());
  expect((await plan()).premium).toBe(false);
});
