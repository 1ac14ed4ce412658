import { CompiledQuery, sql, type InsertObject } from 'kysely';
import { LRUCache } from 'lru-cache';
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

type Row = Rows[keyof Rows][number];

interface Upsert {
  text: string;
  /** In the order of each row's parameters. */
  columns: (keyof Row)[];
}

function buildUpsert(db: Db, table: keyof Rows, rows: Row[]): Upsert {
  const { key, changing } = UPSERTS[table];
  const fresh = Object.fromEntries(changing.map((name) => [name, sql.ref(`excluded.${name}`)]));
  const query = db
    .insertInto(table)
    .values(rows as InsertObject<Tables, keyof Rows>[])
    .onConflict((conflict) => conflict.columns(key).doUpdateSet(fresh));
  return { text: query.compile().sql, columns: Object.keys(rows[0] as Row) as (keyof Row)[] };
}

/**
 * Makes the function that commits a batch's rows, and resolves to whether there were any. The SQL is
 * built once for each number of rows.
 */
export function createRowWriter(db: Db): (rows: Rows) => Promise<boolean> {
  const built = new LRUCache<string, Upsert>({ max: 200 });
  function upsert(table: keyof Rows, rows: Row[]): CompiledQuery {
    const shape = `${table} ${rows.length}`;
    const { text, columns } = built.get(shape) ?? buildUpsert(db, table, rows);
    built.set(shape, { text, columns });
    return CompiledQuery.raw(
      text,
      rows.flatMap((row) => columns.map((name) => row[name])),
    );
  }
  return async (rows) => {
    const upserts = (Object.keys(rows) as (keyof Rows)[]).flatMap((table) =>
      [...inChunks<Row>(rows[table])].map((chunk) => upsert(table, chunk)),
    );
    if (upserts.length === 0) return false;
    await db.transaction().execute(async (db) => {
      for (const query of upserts) await db.executeQuery(query);
    });
    return true;
  };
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
