import { Kysely, PostgresDialect, sql } from 'kysely';
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type pg from 'pg';
import type { Logger } from 'pino';
import { migrate } from './migrate';
import { openPool } from './postgres';
import { openSqlite, sqliteDialect } from './sqlite';
import type { Db } from './tables';

export type DatabaseAddress = { kind: 'sqlite'; file: string } | { kind: 'postgres'; url: string };

export interface Storage {
  db: Db;
  /** Set on PostgreSQL only. */
  pool?: pg.Pool;
  /** Call after erasing rows, outside a transaction, so that SQLite's log forgets them too. */
  scrub(): Promise<void>;
}

function connect(address: DatabaseAddress, log: Logger): Storage {
  if (address.kind === 'postgres') {
    const pool = openPool(address.url, log);
    const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    return { db, pool, scrub: async () => {} };
  }
  mkdirSync(dirname(address.file), { recursive: true, mode: 0o700 });
  const db: Db = new Kysely({ dialect: sqliteDialect(openSqlite(address.file)) });
  return { db, scrub: async () => void (await sql`pragma wal_checkpoint(TRUNCATE)`.execute(db)) };
}

/** Opens the database and migrates it. `db.destroy()` closes it. */
export async function openStorage(address: DatabaseAddress, log: Logger): Promise<Storage> {
  const storage = connect(address, log);
  try {
    await migrate(storage.db);
  } catch (error) {
    await storage.db.destroy();
    throw error;
  }
  return storage;
}
