import pg from 'pg';
import type { Logger } from 'pino';

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPool(url: string, log: Logger, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5000,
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
