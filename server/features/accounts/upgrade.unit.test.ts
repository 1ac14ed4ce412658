// Version 0.1.0 wrote this database through its own API. Each account is named after its fate.
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { startServer } from '../../server';
import { runCommand } from '../../testing/commandLine';
import { tracesOnDisk } from '../../testing/databaseBytes';
import { report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { signIn, trySignIn } from '../../testing/signUp';
import { createTestClock } from '../../testing/testClock';

const DATABASE = new URL('../../testing/moderated-0.1.0.sqlite.gz', import.meta.url);
const WRITTEN_AT = Date.parse('2026-12-28T13:00:00Z');

async function upgraded(beforeStart?) {
  const server = await serverForTest({ clock: createTestClock(WRITTEN_AT) });
  const { settings } = server.context;
  await server.running.close();
  writeFileSync(settings.database.file, gunzipSync(readFileSync(DATABASE)));
  beforeStart?.(server);
  server.running = await startServer(settings, server.clock);
  return server;
}

const read = async (member, path) => (await member.request(`GET ${path}`)).body;

test('what deletions left behind is erased, and nothing else', async () => {
  const gone = ['An orphaned reply', 'Sent to a deleted member'];
  const kept = ['Good evening', 'A threat', 'Reported before the deletion'];
  const server = await upgraded((server) => expect(tracesOnDisk(server, gone)).toEqual(gone));
  await expect.poll(() => tracesOnDisk(server, [...gone, ...kept])).toEqual(kept);
});

test('sanctions and held names stand, and can be lifted', async () => {
  const server = await upgraded();
  const names = ['lapsed', 'suspended', 'banned', 'fled', 'refused'];
  const signIns = () =>
    Promise.all(names.map(async (name) => (await trySignIn(server, name)).body));
  const before = await signIns();
  expect(before.map(({ code }) => code)).toEqual([
    undefined,
    'suspended',
    'banned',
    'name_unavailable',
    'name_unavailable',
  ]);

  const moderator = await signIn(server, 'mona');
  for (const { notice } of before.slice(1, 3))
    await moderator.request(`POST /moderation/cases/${notice.caseNumber}/undo`);
  await runCommand(['unban', 'fled'], { env: server.database.env });
  expect((await signIns()).flatMap(({ code }) => code ?? [])).toEqual(['name_unavailable']);
});

test('open reports keep their evidence, pause whom they should, and get true verdicts', async () => {
  const server = await upgraded();
  const moderator = await signIn(server, 'mona');
  const { items } = await read(moderator, '/moderation/reports');
  expect(items.map(({ evidence, pausing }) => [evidence.nickname, pausing])).toEqual([
    ...Array(3).fill(['Young', true]),
    ['Retried', true],
    ['Banned', false],
    ['Leaver', false],
  ]);
  expect((await read(moderator, `/moderation/reports/${items[0].id}`)).avatarUrl).toMatch(/^data:/);
  const outcomes = [];
  for (const { id } of items.slice(2)) {
    const route = `POST /moderation/reports/${id}/resolve`;
    outcomes.push((await moderator.request(route, { verdict: 'ban' })).body.outcome);
  }
  expect(outcomes).toEqual(['account', 'account', 'already_banned', 'nothing']);
  expect(await read(moderator, '/moderation/summary')).toEqual({ open: 0 });
});

test('blocks stay and stay quiet, and a closed chat can be reported', async () => {
  const server = await upgraded();
  const [ada, ben] = [await signIn(server, 'ada'), await signIn(server, 'ben')];
  expect((await read(ada, '/me')).user).toMatchObject({ termsCurrent: true, underReview: false });
  expect((await read(ada, '/blocks')).items).toEqual([{ id: ben.id, nickname: 'Ben' }]);
  expect(await read(ben, `/relations/${ada.id}`)).toEqual({ state: 'asked' });

  const { card } = (await read(ada, '/encounters')).items.find(({ kind }) => kind === 'friendship');
  const [threat] = (await read(ada, `/encounters/${card.id}/messages`)).items;
  expect([card.nickname, threat.text]).toEqual(['Cal', 'A threat']);
  expect((await report(ada, 'message', threat.id)).status).toBe(200);
});
