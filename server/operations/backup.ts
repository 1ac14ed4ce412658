import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { existsSync } from 'node:fs';
import { mkdtemp, open, rename } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { DatabaseAddress } from '../config/settings';
import { claimSqlite, makeFolderFor } from '../db/claim';
import { pendingMigrations } from '../db/migrate';
import { requireIntact, sqliteDialect } from '../db/sqlite';
import { requireSqliteFile } from '../db/storage';
import type { Db } from '../db/tables';
import { addChecksum, requireUnchanged } from './backupChecksum';
import { createPartialFile } from './partialFile';

function sqliteFile(database: DatabaseAddress): string {
  if (database.kind === 'postgres') {
    throw new Error('This database is PostgreSQL. Use pg_dump and pg_restore for it.');
  }
  if (database.file === ':memory:') throw new Error('A database in memory has no backups.');
  return database.file;
}

/** Writes one moment of `source` to a private file, which gets its name only once it is whole. */
async function snapshot(
  source: string,
  target: string,
  finish: (copy: string) => Promise<void>,
): Promise<void> {
  await using stack = new AsyncDisposableStack();
  const sqlite = stack.adopt(new Sqlite(source, { fileMustExist: true }), (it) => void it.close());
  await requireIntact(new Kysely({ dialect: sqliteDialect(sqlite) }));
  const partial = stack.use(createPartialFile(target));
  sqlite.prepare('vacuum into ?').run(partial.path);
  await finish(partial.path);
  const handle = stack.use(await open(partial.path, 'r+'));
  await handle.sync();
  await handle.close();
  await rename(partial.path, target);
}

/** Never migrates, so a newer release can back up an older release's database. */
export async function backUp(database: DatabaseAddress, target: string): Promise<void> {
  const file = sqliteFile(database);
  requireSqliteFile(file);
  if (existsSync(target)) throw new Error(`${target} already exists. Name a new file.`);
  makeFolderFor(target);
  await snapshot(file, target, addChecksum).catch((error: Error) => {
    throw new Error(`${file} was not backed up: ${error.message}`);
  });
}

async function checkIsOurs(file: string): Promise<void> {
  const sqlite = new Sqlite(file);
  try {
    const db: Db = new Kysely({ dialect: sqliteDialect(sqlite) });
    const tables = await db.introspection.getTables();
    if (!tables.some(({ name }) => name === 'profiles')) {
      throw new Error('It is not a Voice Match database.');
    }
    await pendingMigrations(db);
  } finally {
    sqlite.close();
  }
}

/** Resolves to the folder that now holds the replaced database, if there was one. */
export async function restore(
  database: DatabaseAddress,
  backup: string,
): Promise<string | undefined> {
  const file = sqliteFile(database);
  if (!existsSync(backup)) throw new Error(`There is no file at ${backup}.`);
  using stack = new DisposableStack();
  stack.use(claimSqlite(file));
  const restored = `${file}.restored`;
  await requireUnchanged(backup)
    .then(() => snapshot(backup, restored, checkIsOurs))
    .catch((error: Error) => {
      throw new Error(`${backup} was not restored, and nothing changed: ${error.message}`);
    });

  // A log that the old database left behind would be replayed into the new one.
  const old = [file, `${file}-wal`, `${file}-shm`].filter((path) => existsSync(path));
  const aside = old.length > 0 ? await mkdtemp(join(dirname(file), 'replaced-')) : undefined;
  if (aside) for (const path of old) await rename(path, join(aside, basename(path)));
  await rename(restored, file);
  return aside;
}
