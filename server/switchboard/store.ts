import { sql, type InsertObject } from 'kysely';
import { inChunks } from '../db/chunks';
import type { Db, Tables } from '../db/tables';
import type { LiveRows, Rows } from './steps/rows';

/** Each table's key, and the columns that change over a row's life. */
const UPSERTS = {
  tickets: {
    key: ['userId', 'id'],
    changing: ['typeFilter', 'genderFilter', 'away', 'unanswered', 'state', 'ending', 'expiresAt'],
  },
  proposals: {
    key: ['id'],
    changing: ['crossedRingId', 'deviceB', 'decisionA', 'decisionB', 'connectEarly', 'state'],
  },
  calls: { key: ['id'], changing: ['endedAt', 'endReason', 'talkedMs'] },
  genderSearches: { key: ['userId'], changing: ['count', 'resetsAt', 'timeZone'] },
} as const satisfies {
  [Table in keyof Rows]: Record<'key' | 'changing', (keyof Tables[Table])[]>;
};

async function upsert(db: Db, table: keyof Rows, rows: Rows[keyof Rows][number][]): Promise<void> {
  const { key, changing } = UPSERTS[table];
  const fresh = Object.fromEntries(changing.map((name) => [name, sql.ref(`excluded.${name}`)]));
  for (const chunk of inChunks(rows)) {
    await db
      .insertInto(table)
      .values(chunk as InsertObject<Tables, keyof Rows>[])
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(fresh))
      .execute();
  }
}

/** Writes a batch's rows, all or none. Resolves to whether there were any. */
export async function commit(db: Db, rows: Rows): Promise<boolean> {
  const tables = (Object.keys(rows) as (keyof Rows)[]).filter((table) => rows[table].length > 0);
  if (tables.length === 0) return false;
  await db.transaction().execute(async (transaction) => {
    for (const table of tables) await upsert(transaction, table, rows[table]);
  });
  return true;
}

export async function readLiveRows(db: Db): Promise<LiveRows> {
  const liveCalls = db.selectFrom('calls').where('endedAt', 'is', null);
  const proposals = db.selectFrom('proposals').selectAll();
  return {
    tickets: await db
      .selectFrom('tickets')
      .selectAll()
      .where('state', 'in', ['searching', 'proposed'])
      .orderBy('rank')
      .execute(),
    proposals: [
      ...(await proposals.where('state', '=', 'open').execute()),
      ...(await proposals.where('id', 'in', liveCalls.select('id')).execute()),
    ],
    calls: await liveCalls.selectAll().execute(),
  };
}
