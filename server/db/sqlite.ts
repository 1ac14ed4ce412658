import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import { chmodSync } from 'node:fs';
import type { Db } from './tables';

const BUSY_MS = 5000;

const PRAGMAS = [
  `busy_timeout = ${BUSY_MS}`,
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  'temp_store = MEMORY',
];

/** Takes the write lock up front: a later upgrade fails if an operator's command wrote meanwhile. */
class EagerDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll a schema change back, so a crash never leaves half a migration. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function openSqlite(file: string): Sqlite.Database {
  const sqlite = new Sqlite(file);
  // Before the log files exist, since they copy this file's permissions.
  if (!sqlite.memory) chmodSync(file, 0o600);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  return sqlite;
}

/** Reads every page and index. */
export async function requireIntact(db: Db): Promise<void> {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
  const verdict = rows[0]?.integrity_check ?? '';
  if (verdict !== 'ok') throw new Error(`It is damaged (${verdict.split('\n').at(-1)}).`);
}

/** False if a reader, such as a backup, is in the way. Waiting for it would stall every call. */
export function emptyLog(sqlite: Sqlite.Database): boolean {
  sqlite.pragma('busy_timeout = 0');
  try {
    return sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) === 0;
  } finally {
    sqlite.pragma(`busy_timeout = ${BUSY_MS}`);
  }
}

export function sqliteDialect(sqlite: Sqlite.Database): Dialect {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (query) => sqlite.prepare(query),
  });
  const config = {
    database: {
      prepare: (query: string) => statements.memo(query),
      close: () => void sqlite.close(),
      get inTransaction() {
        return sqlite.inTransaction;
      },
    },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new EagerDriver(config),
    createAdapter: () => new AtomicAdapter(),
  });
}
