import { DAY } from '@voicematch/protocol';
import { expect, test } from 'vitest';
import { BATCH_ROWS } from '../db/batches';
import { callingPair } from '../testing/matchmaking';
import { serverForTest } from '../testing/serverForTest';
import { eraseSearches, forgetOldSearches } from './retention';

const MANY = 2 * BATCH_ROWS + 1;

/** A call under way, with many ended copies of its proposal and of one of its tickets. */
async function setUp() {
  const server = await serverForTest();
  const { proposalId } = await callingPair(server);
  const { db } = server.context;
  const originals = {};
  for (const table of ['tickets', 'proposals']) {
    const row = (originals[table] = await db.selectFrom(table).selectAll().executeTakeFirst());
    const copies = Array.from({ length: MANY }, (_, number) => ({ ...row, id: `copy ${number}` }));
    await db.insertInto(table).values(copies).execute();
  }
  const ids = async (table) =>
    (await db.selectFrom(table).select('id').execute()).map(({ id }) => id);
  const after = (ms) => ({ db, clock: { now: () => server.clock.now() + ms } });
  return { db, ids, after, proposalId, userId: originals.tickets.userId };
}

test('tickets go after a day, and proposals after a week unless their call goes on', async () => {
  const { ids, after, proposalId } = await setUp();
  await forgetOldSearches(after(DAY));
  expect(await ids('tickets')).toHaveLength(MANY + 2);
  await forgetOldSearches(after(7 * DAY));
  expect(await ids('tickets')).toEqual([]);
  expect(await ids('proposals')).toHaveLength(MANY + 1);
  await forgetOldSearches(after(7 * DAY + 1));
  expect(await ids('proposals')).toEqual([proposalId]);
});

test('old searches go a batch at a time, so that others are served and a stop need not wait', async () => {
  const { ids, after } = await setUp();
  let batches = 0;
  const signal = { throwIfAborted: () => batches++ > 0 && AbortSignal.abort().throwIfAborted() };
  await expect(forgetOldSearches(after(2 * DAY), signal)).rejects.toThrow('aborted');
  expect(await ids('tickets')).toHaveLength(MANY + 2 - BATCH_ROWS);
});

test("a deleted member's searches go a batch at a time", async () => {
  const { db, ids, userId } = await setUp();
  expect(await eraseSearches(db, userId, MANY)).toBe(MANY);
  expect(await eraseSearches(db, userId, MANY)).toBe(1);
  expect(await ids('tickets')).toHaveLength(1);
});
