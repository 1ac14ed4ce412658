import { DAY } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { serverForTest } from '../../testing/serverForTest';
import { PASSWORD, signIn, signUp, trySignIn } from '../../testing/signUp';

const NEW_PASSWORD = 'second lantern harbour';

function signInFrom(server, address, username, password) {
  return fetch(`${server.url}/auth/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
    body: JSON.stringify({ username, password }),
  });
}

test('case, outer spaces and Unicode form name the same account, also in a race', async () => {
  const server = await serverForTest();
  const spellings = ['Zoë Straße', ' zoe\u0308 straße ', 'ZOË STRASSE', 'Ｚoë Straße'];
  const accounts = await Promise.all(spellings.map((name) => signIn(server, name)));
  expect(new Set(accounts.map(({ id }) => id)).size).toBe(1);
  expect((await trySignIn(server, 'Zoë Straße', NEW_PASSWORD)).status).toBe(401);
});

test.each(['short', 'Password1', 'aaaaaaaaaa', 'longusername', 'x'.repeat(129)])(
  'the password %s starts no account',
  async (password) => {
    const server = await serverForTest();
    expect((await trySignIn(server, 'LongUsername', password)).body).toMatchObject({
      code: 'invalid',
      field: 'password',
    });
    expect((await trySignIn(server, 'LongUsername')).status).toBe(200);
  },
);

test('passwords and tokens are stored only as hashes', async () => {
  const server = await serverForTest();
  const { token } = await signIn(server, 'careful');
  const stored = await server.context.db.selectFrom(['users', 'sessions']).selectAll().execute();
  expect(stored[0].passwordHash).toMatch(/^argon2id\$19456\$2\$/);
  for (const secret of [token, PASSWORD]) expect(JSON.stringify(stored)).not.toContain(secret);
});

test("a stranger's guesses are throttled, and don't lock the owner out", async () => {
  const server = await serverForTest({ env: { TRUST_PROXY: 'loopback' } });
  await signIn(server, 'owner');
  const guesses = await Promise.all(
    Array.from({ length: 15 }, (_, n) =>
      signInFrom(server, `2001:db8::${n + 1}`, 'owner', `wrong guess ${n}`),
    ),
  );
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
  expect(
    Number(guesses.find(({ status }) => status === 429).headers.get('retry-after')),
  ).toBeGreaterThan(0);
  for (let time = 0; time < 12; time++) {
    expect((await signInFrom(server, '192.0.2.1', 'owner', PASSWORD)).status).toBe(200);
  }
});

test('new accounts are limited by address, and a forwarded one is not believed by default', async () => {
  const server = await serverForTest({ env: { SIGNUPS_PER_HOUR: '2' } });
  const statuses = [];
  for (const n of [1, 2, 3, 1])
    statuses.push((await signInFrom(server, `192.0.2.${n}`, `name-${n}`, PASSWORD)).status);
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('a token lasts while it is used, and expires after 30 idle days', async () => {
  const server = await serverForTest();
  const account = await signUp(server, 'regular');
  for (const [days, status] of [
    [29, 200],
    [29, 200],
    [30, 401],
  ]) {
    server.clock.advance(days * DAY);
    expect((await account.request('GET /me')).status).toBe(status);
  }
});

test('signing out revokes one device and closes its socket', async () => {
  const server = await serverForTest();
  const [phone, laptop] = [await signUp(server, 'twin'), await signIn(server, 'twin')];
  const [closing, staying] = [
    await server.connect({ token: phone.token }),
    await server.connect({ token: laptop.token }),
  ];
  await phone.request('DELETE /auth/session');
  expect(await closing.next('session.ended')).toEqual({ cause: 'revoked' });
  expect((await phone.request('GET /me')).status).toBe(401);
  expect((await staying.activity()).state).toBe('idle');
});

test('a new password needs the old one, and signs out the other devices', async () => {
  const server = await serverForTest();
  const [phone, laptop] = [await signUp(server, 'twin'), await signIn(server, 'twin')];
  const socket = await server.connect({ token: laptop.token });
  const change = (current) =>
    phone.request('PUT /me/password', { current, password: NEW_PASSWORD });
  expect((await change('not the old one')).body).toMatchObject({
    code: 'wrong_password',
    field: 'current',
  });
  await change(PASSWORD);
  await socket.next('session.ended');
  expect((await change(PASSWORD)).status, 'a repeat after a lost reply').toBe(204);
  const replies = [
    phone.request('GET /me'),
    laptop.request('GET /me'),
    trySignIn(server, 'twin'),
    trySignIn(server, 'twin', NEW_PASSWORD),
  ];
  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 401, 401, 200]);
});

test('only the newest recovery code works, once, however it is typed', async () => {
  const server = await serverForTest();
  const account = await signUp(server, 'forgetful');
  const make = async () =>
    (await account.request('POST /me/recovery-code', { password: PASSWORD })).body.code;
  const recover = async (code, password = NEW_PASSWORD) =>
    (
      await server.request('POST /auth/recovery', {
        body: { username: 'Forgetful', code, password },
      })
    ).status;
  const [old, code] = [await make(), await make()];
  expect(await recover(old)).toBe(403);
  expect(await recover(code, 'password1')).toBe(400);
  const typed = code.toLowerCase().replaceAll('-', ' ');
  // A repeat, at once or later, is told that it worked. The code sets no other password.
  expect(await Promise.all([recover(typed), recover(typed)])).toEqual([204, 204]);
  const { token } = (await trySignIn(server, 'forgetful', NEW_PASSWORD)).body;
  expect([await recover(typed), await recover(typed, 'yet another one')]).toEqual([204, 403]);
  expect((await server.request('GET /me', { token })).body.user.hasRecoveryCode).toBe(false);
  expect((await account.request('GET /me')).status).toBe(401);
  expect((await trySignIn(server, 'forgetful', NEW_PASSWORD)).status).toBe(200);
});

test('of two recoveries with one code and different passwords, one wins', async () => {
  const server = await serverForTest();
  const account = await signUp(server, 'forgetful');
  const { code } = (await account.request('POST /me/recovery-code', { password: PASSWORD })).body;
  const replies = await Promise.all(
    [1, 2].map((n) =>
      server.request('POST /auth/recovery', {
        body: { username: 'forgetful', code, password: `${NEW_PASSWORD} ${n}` },
      }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 403]);
});

test('`existingOnly` starts no account, and its misses count as wrong guesses', async () => {
  const server = await serverForTest();
  await signIn(server, 'leaver');
  const attempt = (username) =>
    server.request('POST /auth/session', {
      body: { username, password: PASSWORD, existingOnly: true },
    });
  expect(await attempt('leavre')).toMatchObject({ status: 401, body: { field: 'username' } });
  expect(await server.context.db.selectFrom('users').select('username').execute()).toEqual([
    { username: 'leaver' },
  ]);
  expect((await attempt('leaver')).status).toBe(200);
  for (let n = 1; n < 100; n++) await attempt(`nobody-${n}`);
  expect((await attempt('one-more')).status).toBe(429);
});

test('someone who has used up their tries at the password can still use their code', async () => {
  const server = await serverForTest();
  const account = await signUp(server, 'forgetful');
  const { code } = (await account.request('POST /me/recovery-code', { password: PASSWORD })).body;
  for (let n = 0; n < 10; n++) await trySignIn(server, 'forgetful', `wrong guess ${n}`);
  expect((await trySignIn(server, 'forgetful', 'one guess more')).status).toBe(429);
  const body = { username: 'forgetful', code, password: NEW_PASSWORD };
  expect((await server.request('POST /auth/recovery', { body })).status).toBe(204);
  expect((await trySignIn(server, 'forgetful', NEW_PASSWORD)).status).toBe(200);
});

test('a new password cancels a recovery code that was made with the old one', async () => {
  const server = await serverForTest();
  const [owner, intruder] = [await signUp(server, 'shared'), await signIn(server, 'shared')];
  const { code } = (await intruder.request('POST /me/recovery-code', { password: PASSWORD })).body;
  const device = await server.connect({ token: owner.token });
  await owner.request('PUT /me/password', { current: PASSWORD, password: NEW_PASSWORD });
  // Profile must learn that the code is gone even if the reply is lost.
  await device.next('account.changed');
  const body = { username: 'shared', code, password: 'taken back again' };
  expect((await server.request('POST /auth/recovery', { body })).status).toBe(403);
});

test('of two devices that change the password at once, one wins and stays signed in', async () => {
  const server = await serverForTest();
  const devices = [await signUp(server, 'twin'), await signIn(server, 'twin')];
  const replies = await Promise.all(
    devices.map((device, n) =>
      device.request('PUT /me/password', { current: PASSWORD, password: `${NEW_PASSWORD} ${n}` }),
    ),
  );
  const winners = devices.filter((_, n) => replies[n].status === 204);
  expect(winners).toHaveLength(1);
  expect((await winners[0].request('GET /me')).status).toBe(200);
});

test('invisible characters make no new name, and do not count towards its length', async () => {
  const server = await serverForTest();
  const { id } = await signIn(server, 'pasted');
  for (const name of ['pasted\u200B', 'pas\u00ADted', '\u200Epasted']) {
    expect((await signIn(server, name)).id).toBe(id);
  }
  for (const name of ['a\u200B\u200B', '\uFE0F\uFE0F\uFE0F']) {
    expect((await trySignIn(server, name)).body).toMatchObject({ field: 'username' });
  }
});
