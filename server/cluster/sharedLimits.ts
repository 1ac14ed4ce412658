import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { LimitStore } from '../utils/rateLimits';

/** Counts in PostgreSQL, so that a limit holds across servers. The library keeps its own table. */
export async function openSharedLimits(pool: pg.Pool): Promise<LimitStore> {
  const table = { storeClient: pool, storeType: 'pool', tableName: 'rate_limits' };
  await new Promise<void>((resolve, reject) => {
    // This one makes the table, and clears out its expired rows from then on.
    new RateLimiterPostgres({ ...table, points: 1, duration: 1 }, (error) =>
      error ? reject(error) : resolve(),
    );
  });
  return (options) =>
    new RateLimiterPostgres({
      ...table,
      ...options,
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
}
