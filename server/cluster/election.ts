import { Kysely, PostgresDialect, sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { limitWaiting, openPool } from '../db/postgres';
import type { Db } from '../db/tables';

export const LEADER_LOCK = 0x766f6963;
const RETRY_MS = 100;
const HEARTBEAT_MS = 300;
/** PostgreSQL ends the session of a leader that is silent for this long, which frees the lock. */
const FROZEN_MS = 2000;

/** Each server names its connection by its address, so the lock's holder says where the leader is. */
const NAME_PREFIX = 'voicematch ';

const TRY_LOCK = sql<{ won: boolean; holder: string | null }>`
  select pg_try_advisory_lock(${LEADER_LOCK}) as won, (
    select application_name from pg_locks join pg_stat_activity using (pid)
    where locktype = 'advisory' and classid = 0 and objid = ${LEADER_LOCK} and granted
      and datname = current_database()
  ) as holder`;

export interface Candidate {
  /** Where the other servers reach this one. */
  address: string;
  /** Called again and again while another server leads. */
  follow(address: string): void;
  /** Given the connection that holds the lock. Returns what to do when the lock is lost. */
  lead(db: Db): () => Promise<void>;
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

/** Competes for the advisory lock until aborted. */
export async function runElection(
  url: string,
  log: Logger,
  { address, follow, lead }: Candidate,
  signal: AbortSignal,
): Promise<void> {
  const pause = (ms: number): Promise<void> => sleep(ms, undefined, { signal });
  const name = NAME_PREFIX + address;

  async function waitForLock(db: Db): Promise<void> {
    await sql`select set_config('application_name', ${name}, false)`.execute(db);
    for (;;) {
      const { won, holder } = (await TRY_LOCK.execute(db)).rows[0] ?? {};
      if (won) return;
      // This server's own last connection may still hold the lock for a moment.
      if (holder?.startsWith(NAME_PREFIX) && holder !== name)
        follow(holder.slice(NAME_PREFIX.length));
      await pause(RETRY_MS);
    }
  }

  while (!signal.aborted) {
    const db = openSession(url, log);
    let stepDown: (() => Promise<void>) | undefined;
    try {
      await waitForLock(db);
      log.info('this server now runs the switchboard');
      stepDown = lead(db);
      for (;;) {
        await pause(HEARTBEAT_MS);
        await sql`select 1`.execute(db);
      }
    } catch (error) {
      if (stepDown && !signal.aborted) log.warn({ err: error }, 'this server lost the switchboard');
    }
    await stepDown?.();
    await db.destroy();
    await pause(HEARTBEAT_MS).catch(() => {});
  }
}
