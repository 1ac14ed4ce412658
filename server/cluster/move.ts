import { sql, type Kysely } from 'kysely';
import { pino } from 'pino';
import type { DatabaseAddress } from '../config/settings';
import { claimSqlite } from '../db/claim';
import { openExistingStorage, openStorage, requireSqliteFile } from '../db/storage';
import { LEADER_LOCK } from './election';

type AnyDb = Kysely<Record<string, Record<string, unknown>>>;

const ROWS_AT_ONCE = 500;

async function copyTable(source: AnyDb, target: AnyDb, table: string): Promise<number> {
  // A server that has only been started leaves secrets and texts of its own.
  await target.deleteFrom(table).execute();
  let [copied, after] = [0, 0];
  for (;;) {
    const { rows } = await sql<{ place: number }>`
      select rowid as place, * from ${sql.table(table)}
      where rowid > ${after} order by rowid limit ${ROWS_AT_ONCE}`.execute(source);
    const last = rows.at(-1);
    if (!last) return copied;
    await target
      .insertInto(table)
      .values(rows.map(({ place, ...row }) => row))
      .execute();
    copied += rows.length;
    after = last.place;
  }
}

/** Copies every table, all or nothing, and leaves the SQLite file as it is. Resolves to the count. */
export async function moveToPostgres(from: DatabaseAddress, url: string): Promise<number> {
  if (from.kind !== 'sqlite')
    throw new Error('Run this with DATABASE_URL unset, so that it reads SQLite.');
  if (!/^postgres(ql)?:\/\//.test(url))
    throw new Error('Give an address such as postgres://user:password@host/database.');
  requireSqliteFile(from.file);
  await using opened = new AsyncDisposableStack();
  opened.use(claimSqlite(from.file));
  const log = pino({ level: 'silent' });
  const keep = ({ db }: { db: unknown }): AnyDb =>
    opened.adopt(db as AnyDb, (held) => held.destroy());
  const source = keep(await openExistingStorage(from, log));
  const target = keep(await openStorage({ kind: 'postgres', url }, log));

  return await target.transaction().execute(async (transaction) => {
    if (await transaction.selectFrom('users').select('id').limit(1).executeTakeFirst()) {
      throw new Error('That PostgreSQL database already has accounts. Nothing was copied.');
    }
    // A running server would go on with the secrets that the copy replaces.
    const free = sql<{ free: boolean }>`select pg_try_advisory_xact_lock(${LEADER_LOCK}) as free`;
    if (!(await free.execute(transaction)).rows[0]?.free) {
      throw new Error('A server is running on that PostgreSQL database. Stop it first.');
    }
    let copied = 0;
    for (const { name } of await source.introspection.getTables())
      copied += await copyTable(source, transaction, name);
    await sql`analyze`.execute(transaction);
    return copied;
  });
}
