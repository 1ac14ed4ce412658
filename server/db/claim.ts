import Sqlite from 'better-sqlite3';
import { existsSync, mkdirSync, realpathSync } from 'node:fs';
import { dirname } from 'node:path';

export function makeFolderFor(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
}

/**
 * Claims a SQLite file for one server, and makes its folder. Commands that only read or write rows
 * need no claim. It is an operating-system lock on an empty file, so it ends with the process.
 */
export function claimSqlite(file: string): Disposable {
  makeFolderFor(file);
  const lock = new Sqlite(`${existsSync(file) ? realpathSync(file) : file}.lock`, { timeout: 0 });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
  } catch (error) {
    lock.close();
    if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    throw new Error(`A Voice Match server is already using ${file}. Stop it first.`);
  }
  return { [Symbol.dispose]: () => void lock.close() };
}
