import { SECOND } from '@voicematch/protocol';
import type { Socket } from 'node:net';
import pg from 'pg';
import type { Logger } from 'pino';

/** A busy connection that says nothing for this long is taken to be cut. */
const SILENCE_MS = 8 * SECOND;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPool(url: string, log: Logger, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
    // A frozen server must not keep rows locked.
    idle_in_transaction_session_timeout: SILENCE_MS,
    types,
    ...options,
  });
  // Unheard, a lost connection would end the process. Queries under way fail on their own.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn({ reason: error.message }, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}

/** The address from which this machine reaches the database. */
export async function localAddressOf(pool: pg.Pool): Promise<string> {
  const client = await pool.connect();
  const { localAddress } = client.connection.stream as Socket;
  client.release();
  // A Unix socket has none.
  return localAddress ?? '127.0.0.1';
}

/** A cut that no packet announces would otherwise go unnoticed for many minutes. Zero turns it off. */
export function endWhenSilent(client: pg.Client, ms = SILENCE_MS): void {
  const socket = client.connection.stream as Socket;
  if (socket.listenerCount('timeout') === 0) socket.once('timeout', () => socket.destroy());
  socket.setTimeout(ms);
}

/** Fails queries that get no answer. It is for after migrating, which may rightly take long. */
export function limitWaiting(pool: pg.Pool): pg.Pool {
  return pool
    .on('acquire', (client) => endWhenSilent(client))
    .on('release', (_, client) => endWhenSilent(client, 0));
}
