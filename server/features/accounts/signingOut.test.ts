import { DAY } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { answersFor } from '../../testing/quizAnswers';
import { serverForTest } from '../../testing/serverForTest';
import { PASSWORD, register, signIn, signUp } from '../../testing/signUp';

const password = 'second lantern harbour';

async function recover(server, other) {
  const { code } = (await other.request('POST /me/recovery-code', { password: PASSWORD })).body;
  await server.request('POST /auth/recovery', { body: { username: 'twin', code, password } });
}

test.each([
  ['expired', (server) => server.clock.advance(30 * DAY)],
  ['signed_out', (_server, _other, device) => device.request('DELETE /auth/session')],
  [
    'password_changed',
    (_, other) => other.request('PUT /me/password', { current: PASSWORD, password }),
  ],
  ['recovered', recover],
  ['deleted', (_, other) => other.request('DELETE /me')],
])('a device learns over HTTP and the socket that it is out as %s', async (signedOut, cause) => {
  const server = await serverForTest();
  const [device, other] = [await signUp(server, 'twin'), await signIn(server, 'twin')];
  await cause(server, other, device);
  expect(await device.request('DELETE /me')).toMatchObject({ status: 401, body: { signedOut } });
  await expect(server.connect({ token: device.token })).rejects.toMatchObject({
    signedOut,
  });
});

test('a refusal for age can be heard again for 30 days, from a record that names nobody', async () => {
  const server = await serverForTest();
  const account = await signIn(server, 'young');
  await register(server, account, { birthDate: `${new Date().getFullYear() - 12}-01-02` });
  expect((await register(server, account)).body).toMatchObject({
    code: 'unauthorized',
    signedOut: 'under_age',
  });
  const records = () => server.context.db.selectFrom('revokedTokens').selectAll().execute();
  expect(await records()).toEqual([
    { id: expect.any(String), cause: 'under_age', revokedAt: server.clock.now() },
  ]);
  server.clock.advance(30 * DAY);
  await expect.poll(records).toEqual([]);
});

test("a member's other devices hear of each change to the account", async () => {
  const server = await serverForTest();
  const phone = await signUp(server, 'twin');
  const laptop = await server.connect({ token: (await signIn(server, 'twin')).token });
  for (const [route, body] of [
    ['PATCH /me/profile', { bio: 'Night trains' }],
    ['DELETE /me/avatar'],
    ['POST /me/quiz', { answers: answersFor('ESTJ') }],
    ['POST /me/entitlement/test'],
    ['POST /me/recovery-code', { password: PASSWORD }],
    ['POST /me/acceptances', { termsVersion: server.context.legal.termsVersion }],
  ]) {
    expect((await phone.request(route, body)).status, route).toBeLessThan(300);
    await laptop.next('account.changed');
  }
});
