import {
  CompiledQuery,
  sql,
  type InsertObject,
  type InsertQueryBuilder,
  type InsertResult,
  type QueryCreator,
} from 'kysely';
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

type Table = keyof Rows;
type Row = Rows[Table][number];

/** Commits a batch's rows, all or none. */
export type WriteRows = (rows: Rows) => Promise<unknown>;

const tablesWith = (rows: Rows): Table[] =>
  (Object.keys(rows) as Table[]).filter((table) => rows[table].length > 0);

const columnsOf = ([first]: Row[]): (keyof Row)[] => Object.keys(first as Row) as (keyof Row)[];

function insertOrUpdate(db: Db, table: Table): InsertQueryBuilder<Tables, Table, InsertResult> {
  const { key, changing } = UPSERTS[table];
  const fresh = Object.fromEntries(changing.map((name) => [name, sql.ref(`excluded.${name}`)]));
  return db.insertInto(table).onConflict((conflict) => conflict.columns(key).doUpdateSet(fresh));
}

/** Writes a statement for each table, whose SQL is built once for each number of rows. */
export function createSqliteWriter(db: Db): WriteRows {
  const built = new LRUCache<string, { text: string; columns: (keyof Row)[] }>({ max: 200 });
  function upsert(table: Table, rows: Row[]): CompiledQuery {
    const shape = `${table} ${rows.length}`;
    const { text, columns } = built.get(shape) ?? {
      text: insertOrUpdate(db, table)
        .values(rows as InsertObject<Tables, Table>[])
        .compile().sql,
      columns: columnsOf(rows),
    };
    built.set(shape, { text, columns });
    const parameters = rows.flatMap((row) => columns.map((name) => row[name]));
    return CompiledQuery.raw(text, parameters);
  }
  return async (rows) => {
    const tables = tablesWith(rows);
    if (tables.length === 0) return;
    await db.transaction().execute(async (db) => {
      for (const table of tables)
        for (const chunk of inChunks<Row>(rows[table])) await db.executeQuery(upsert(table, chunk));
    });
  };
}

/**
 * Writes all the tables in one statement, since round trips are most of a commit's cost. It is sent
 * even without rows, so that a leader who was replaced learns of it before it sends any event.
 */
export function createPostgresWriter(db: Db): WriteRows {
  const built = new Map<string, string>();
  function build(tables: Table[], rows: Rows): string {
    let query: QueryCreator<Tables> = db;
    for (const table of tables) {
      const columns = columnsOf(rows[table]);
      // The empty text stands for the table's rows, as JSON.
      const given = sql`
        select ${sql.join(columns.map((name) => sql.ref(name)))}
        from json_populate_recordset(null::${sql.table(table)}, ${''})`;
      const upsert = insertOrUpdate(db, table).columns(columns).expression(given);
      query = query.with(`${table}Written`, () => upsert);
    }
    return query.selectNoFrom([]).compile().sql;
  }
  return (rows) => {
    const tables = tablesWith(rows);
    const text = built.get(tables.join()) ?? build(tables, rows);
    built.set(tables.join(), text);
    const parameters = tables.map((table) => JSON.stringify(rows[table]));
    return db.executeQuery(CompiledQuery.raw(text, parameters));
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
