import { Kysely, PostgresDialect } from 'kysely';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import type pg from 'pg';
import type { Logger } from 'pino';
import type { DatabaseAddress } from '../config/settings';
import { makeFolderFor } from './claim';
import { migrate, pendingMigrations } from './migrate';
import { emptyLog, openSqlite, sqliteDialect } from './sqlite';
import type { Db } from './tables';

export interface Storage {
  db: Db;
  /** Set on PostgreSQL only. */
  pool?: pg.Pool;
  /** Call after erasing rows, outside a transaction, so that SQLite's log forgets them too. */
  scrub(): Promise<void>;
}

async function connect(address: DatabaseAddress, log: Logger): Promise<Storage> {
  if (address.kind === 'postgres') {
    const pool = (await import('./postgres')).openPool(address.url, log);
    const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    return { db, pool, scrub: async () => {} };
  }
  makeFolderFor(address.file);
  const sqlite = openSqlite(address.file);
  const db: Db = new Kysely({ dialect: sqliteDialect(sqlite) });
  // Holding the connection keeps a transaction from starting meanwhile.
  const scrub = (): Promise<void> =>
    db.connection().execute(async () => {
      if (!emptyLog(sqlite)) setTimeout(retry, 1000).unref();
    });
  const retry = (): void => {
    if (sqlite.open) scrub().catch((err: unknown) => log.warn({ err }, 'scrubbing failed'));
  };
  return { db, scrub };
}

async function open(
  address: DatabaseAddress,
  log: Logger,
  prepare: (db: Db) => Promise<void>,
): Promise<Storage> {
  let storage: Storage | undefined;
  try {
    storage = await connect(address, log);
    await prepare(storage.db);
    return storage;
  } catch (error) {
    await storage?.db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const place = address.kind === 'sqlite' ? address.file : 'the PostgreSQL database';
    throw new Error(`Can't use ${place}: ${message || code}`, { cause: error });
  }
}

/** Opens the database and migrates it. `db.destroy()` closes it. */
export function openStorage(address: DatabaseAddress, log: Logger): Promise<Storage> {
  return open(address, log, migrate);
}

export function requireSqliteFile(file: string): void {
  if (existsSync(file)) return;
  throw new Error(
    `There is no database at ${resolve(file)}. Run this with the same DATA_DIR as the server.`,
  );
}

/** For commands. They neither create nor migrate, since an older server may still be running. */
export async function openExistingStorage(address: DatabaseAddress, log: Logger): Promise<Storage> {
  if (address.kind === 'sqlite') requireSqliteFile(address.file);
  return open(address, log, async (db) => {
    if ((await pendingMigrations(db)).length === 0) return;
    throw new Error('It is not set up for this release. Start the server once first.');
  });
}
