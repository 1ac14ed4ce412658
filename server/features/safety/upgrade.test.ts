// Runs the migration over rows on PostgreSQL too, for which no file from 0.1.0 is kept.
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addModeration } from '../../db/migrations/moderation';
import { callingPair, connectedFriends } from '../../testing/matchmaking';
import { moderatorOf, report } from '../../testing/safety';
import { serverForTest } from '../../testing/serverForTest';
import { signUp, trySignIn } from '../../testing/signUp';
import { say, write } from '../../testing/social';

const ADDED_TABLES = ['pastCards', 'encounters', 'deletedAccounts', 'cases'];
const ADDED_COLUMNS = [
  ['users', 'underReview'],
  ['users', 'sanctionCase'],
  ['reports', 'outcome'],
  ['reports', 'caseNumber'],
  ['blocks', 'nickname'],
];

test("0.1.0's sanctions get case numbers, and its requests and closed chats can be reported", async () => {
  const server = await serverForTest();
  const moderator = await moderatorOf(server);
  const rowdy = await signUp(server, 'rowdy');
  const filed = await report(moderator, 'post', await write(rowdy, 'Rude'));
  await moderator.resolve(filed, 'ban');
  const { a: ada, b: ben } = await callingPair(server);
  await ben.request('POST /friend-requests', { toId: ada.id });
  await ada.request(`PUT /blocks/${ben.id}`);
  const [closed, open] = [await connectedFriends(server), await connectedFriends(server)];
  for (const { a, b } of [closed, open]) await say(a, b, 'Hello');
  await closed.a.request(`DELETE /friends/${closed.b.id}`);

  await server.context.db.transaction().execute(async (db) => {
    for (const table of ADDED_TABLES) await sql`drop table ${sql.table(table)}`.execute(db);
    for (const [table, column] of ADDED_COLUMNS)
      await db.schema.alterTable(table).dropColumn(column).execute();
    await addModeration(db);
  });

  const kinds = async (member) =>
    (await member.request('GET /encounters')).body.items.map(({ kind }) => kind).sort();
  expect([await kinds(ada), await kinds(closed.b), await kinds(open.b)]).toEqual([
    ['call', 'request'],
    ['friendship'],
    [],
  ]);
  expect((await ada.request('GET /blocks')).body.items).toEqual([{ id: ben.id, nickname: 'Ben' }]);
  expect(await moderator.read(filed)).toMatchObject({ action: 'ban', outcome: null });
  const { caseNumber } = (await trySignIn(server, 'rowdy')).body.notice;
  const undone = await moderator.request(`POST /moderation/cases/${caseNumber}/undo`);
  expect(undone.body).toMatchObject({ action: 'ban', reason: 'Harassment', status: 'active' });
});
