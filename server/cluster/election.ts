import { Kysely, PostgresDialect, sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { limitWaiting, openPool } from '../db/postgres';
import type { Db } from '../db/tables';
import { HEARTBEAT_MS } from './messages';

export const LEADER_LOCK = 0x766f6963;
const RETRY_MS = 100;
/** PostgreSQL ends the session of a leader that is silent for this long, which frees the lock. */
const FROZEN_MS = 2000;

export interface Leadership {
  /** The lock is still held. */
  confirmed(): void;
  end(): Promise<void>;
}

/** One connection and never another, so nothing can be committed on it once its lock is gone. */
function openSession(url: string, log: Logger): Db {
  let used = false;
  const pool = openPool(url, log, {
    max: 1,
    idleTimeoutMillis: 0,
    idle_in_transaction_session_timeout: FROZEN_MS,
    options: `-c idle_session_timeout=${FROZEN_MS} -c tcp_user_timeout=${FROZEN_MS}`,
    verify(_, done) {
      done(used ? new Error('The connection that held the lock is lost.') : undefined);
      used = true;
    },
  });
  return new Kysely({ dialect: new PostgresDialect({ pool: limitWaiting(pool) }) });
}

/**
 * Competes for the advisory lock until aborted. Each time that it wins, `begin` is given the
 * connection that holds the lock and a new term, and the leadership that it returns is ended when that is lost.
 */
export async function runElection(
  url: string,
  log: Logger,
  begin: (db: Db, term: number) => Leadership,
  signal: AbortSignal,
): Promise<void> {
  const pause = (ms: number): Promise<void> => sleep(ms, undefined, { signal });
  while (!signal.aborted) {
    const db = openSession(url, log);
    const tryLock = sql<{ term: number | null }>`
      select case when pg_try_advisory_lock(${LEADER_LOCK}) then txid_current() end as term`;
    let leadership: Leadership | undefined;
    try {
      let term;
      while (!(term = (await tryLock.execute(db)).rows[0]?.term)) await pause(RETRY_MS);
      log.info('this server now runs the switchboard');
      for (leadership = begin(db, term); ; leadership.confirmed()) {
        await pause(HEARTBEAT_MS);
        await sql`select 1`.execute(db);
      }
    } catch (error) {
      if (leadership && !signal.aborted)
        log.warn({ err: error }, 'this server lost the switchboard');
    }
    await leadership?.end();
    await db.destroy();
    await pause(HEARTBEAT_MS).catch(() => {});
  }
}
