import { sql, type RawBuilder } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Db, Tables } from './tables';

/** Rows that SQLite changes in a few milliseconds. */
export const BATCH_ROWS = 200;

const oneAtATime = pLimit(1);

/**
 * Runs a large change as many small ones. `work` changes at most `limit` rows, and resolves to how
 * many. A full batch is followed by a pause of its own length, so that all such changes together
 * take no more than half of the database's time. Rejects if `signal` ends it early.
 */
export async function inBatches(
  work: (limit: number) => Promise<number>,
  signal?: AbortSignal,
): Promise<void> {
  async function runBatch(): Promise<boolean> {
    signal?.throwIfAborted();
    const startedAt = performance.now();
    const full = (await work(BATCH_ROWS)) >= BATCH_ROWS;
    if (full) await sleep(performance.now() - startedAt);
    return full;
  }
  while (await oneAtATime(runBatch));
}

/** The keys of the tables from which very many rows can be due to go at once. */
const KEYS = {
  messages: ['id', 'senderId'],
  proposals: ['id'],
  quizResults: ['id'],
  tickets: ['userId', 'id'],
} as const satisfies { [Table in keyof Tables]?: (keyof Tables[Table])[] };

/** Deletes at most `limit` of the rows for which `which` holds, and resolves to how many. */
export async function deleteSome(
  db: Db,
  name: keyof typeof KEYS,
  which: RawBuilder<unknown>,
  limit: number,
): Promise<number> {
  const table = sql.table(name);
  const key = sql.join(KEYS[name].map((column) => sql.ref(column)));
  const { numAffectedRows } = await sql`
    delete from ${table} where (${key}) in
      (select ${key} from ${table} where ${which} limit ${limit})`.execute(db);
  return Number(numAffectedRows);
}
