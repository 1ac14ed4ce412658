import { DAY } from '@voicematch/protocol';
import { describe, expect, test } from 'vitest';
import { tracesOnDisk } from '../../testing/databaseBytes';
import { callingPair, search } from '../../testing/matchmaking';
import { serverForTest } from '../../testing/serverForTest';
import { register, signIn, signUp, trySignIn } from '../../testing/signUp';
import { createTestClock } from '../../testing/testClock';
import { onPostgres } from '../../testing/testDatabase';

const serverAt = (instant = '2030-06-15T12:00:00Z') =>
  serverForTest({ clock: createTestClock(Date.parse(instant)) });
const rows = (server, table) => server.context.db.selectFrom(table).selectAll().execute();

test("the member's own zone decides whether the birthday has come", async () => {
  const server = await serverAt('2030-06-15T11:00:00Z');
  const outcome = async (name, timeZone) =>
    (await register(server, await signIn(server, name), { birthDate: '2012-06-15', timeZone }))
      .status;
  expect(await outcome('in-paris', 'Europe/Paris')).toBe(204);
  expect(await outcome('far-west', 'Etc/GMT+12')).toBe(403);
});

test('faulty input names its cause, and the person can try again', async () => {
  const server = await serverAt();
  const account = await signIn(server, 'fumbler');
  for (const [fields, cause] of [
    [{ birthDate: '2001-02-29' }, "doesn't exist"],
    [{ birthDate: '2030-06-16' }, 'in the future'],
    [{ birthDate: '1899-12-31' }, 'before 1900'],
    [{ birthDate: '04/05/1990' }, 'YYYY-MM-DD'],
    [{ birthDate: '1990-05-04T00:00:00Z' }, 'YYYY-MM-DD'],
    [{ birthDate: undefined }, 'missing'],
    [{ timeZone: 'Mars/Olympus' }, 'time zone is unknown'],
  ]) {
    expect((await register(server, account, fields)).body).toEqual({
      code: 'invalid',
      field: Object.keys(fields)[0],
      message: expect.stringContaining(cause),
    });
  }
  expect((await register(server, account, { termsVersion: '' })).body.code).toBe('terms_outdated');
  expect(await rows(server, 'users')).toMatchObject([{ birthDate: null, termsVersion: null }]);
  expect((await register(server, account, { birthDate: ' 1990-05-04 ' })).status).toBe(204);
});

test('a recorded birth date never changes', async () => {
  const server = await serverAt();
  const account = await signUp(server, 'settled');
  for (const birthDate of ['1980-01-01', '2020-01-01']) {
    expect((await register(server, account, { birthDate })).body.code).toBe('already_registered');
  }
  expect(await rows(server, 'users')).toMatchObject([{ birthDate: '1990-05-04' }]);
});

test('racing registrations leave exactly one outcome', async () => {
  const server = await serverAt();
  const dates = ['1990-01-01', '2020-01-01', '1991-01-01', '2021-01-01', '1992-01-01'];
  for (let round = 0; round < 10; round++) {
    const account = await signIn(server, `racer-${round}`);
    const order = [...dates.slice(round % 5), ...dates.slice(0, round % 5)];
    const replies = await Promise.all(
      order.map((birthDate) => register(server, account, { birthDate })),
    );
    const deciding = order.filter((_, index) => [204, 403].includes(replies[index].status));
    expect(deciding).toHaveLength(1);
    const kept = deciding.filter((date) => date < '2000');
    const own = async (table, key) =>
      (await rows(server, table)).filter((row) => row[key] === account.id);
    expect((await own('users', 'id')).map(({ birthDate }) => birthDate)).toEqual(kept);
    expect(await own('acceptances', 'userId')).toHaveLength(kept.length);
    expect((await trySignIn(server, `racer-${round}`)).status).toBe(kept.length ? 200 : 403);
  }
});

describe('a refusal', () => {
  test('signs out, and holds the name for 30 days', async () => {
    const server = await serverAt();
    const account = await signIn(server, 'Zoë-the-young');
    const refusal = await register(server, account, { birthDate: '2013-01-02', termsVersion: '' });
    expect(refusal).toMatchObject({ status: 403, body: { code: 'under_age' } });
    expect((await account.request('GET /me')).status).toBe(401);
    server.clock.advance(30 * DAY - 1);
    expect((await trySignIn(server, ' ZOE\u0308-the-young')).body.code).toBe('name_unavailable');
    server.clock.advance(1);
    expect((await trySignIn(server, 'Zoë-the-young')).status).toBe(200);
  });

  test.skipIf(onPostgres)("leaves nothing of the person in SQLite's files", async () => {
    const server = await serverAt();
    const account = await signIn(server, 'young-visitor');
    const [{ passwordHash }] = await rows(server, 'users');
    const traces = ['young-visitor', passwordHash, account.id];
    expect(tracesOnDisk(server, traces)).toEqual(traces);
    await register(server, account, { birthDate: '2013-01-02' });
    expect(tracesOnDisk(server, [...traces, '2013-01-02'])).toEqual([]);
  });
});

test('an account that never registers is erased after a week', async () => {
  const server = await serverAt();
  await signIn(server, 'drifter');
  await signUp(server, 'stayer');
  server.clock.advance(DAY);
  await signIn(server, 'newcomer');
  server.clock.advance(6 * DAY);
  await server.restart();
  const names = async () => (await rows(server, 'users')).map(({ username }) => username).sort();
  await expect.poll(names).toEqual(['newcomer', 'stayer']);
});

test('new terms block searching and writing, but not a call under way, until they are accepted', async () => {
  const server = await serverAt();
  const { a, b, proposalId } = await callingPair(server);
  const first = server.context.legal.termsVersion;
  await server.restart({ OPERATOR_NAME: 'New Owners Ltd' });
  const { termsVersion } = server.context.legal;
  const socket = await a.connect();
  await b.connect();
  expect((await socket.activity()).state).toBe('in_call');
  expect(await socket.send('call.hangup', { callId: proposalId })).toEqual({ ok: true });

  const post = () => a.request('POST /posts', { kind: 'post', text: 'Hello' });
  expect((await a.request('GET /me')).body.user).toMatchObject({
    registered: true,
    termsCurrent: false,
  });
  expect((await search(socket)).code).toBe('terms_required');
  expect((await post()).body.code).toBe('terms_required');
  expect((await a.request('GET /posts?kind=post')).status).toBe(200);

  expect((await a.request(`GET /terms/${termsVersion}/changes`)).body.changes).toEqual([
    {
      section: 'Terms of use',
      removed: [expect.stringContaining('this trial server')],
      added: [expect.stringContaining('New Owners Ltd')],
    },
  ]);

  const accept = (version) => a.request('POST /me/acceptances', { termsVersion: version });
  expect((await accept(first)).body.code).toBe('terms_outdated');
  await accept(termsVersion);
  const acceptedAt = server.clock.now();
  server.clock.advance(1000);
  await accept(termsVersion);
  expect((await a.request('GET /me/acceptances')).body.items).toMatchObject([
    { version: termsVersion, acceptedAt },
  ]);
  expect((await search(socket)).ok).toBe(true);
  expect((await post()).status).toBe(200);
});
