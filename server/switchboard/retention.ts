import { DAY } from '@voicematch/protocol';
import { sql } from 'kysely';
import type { BaseContext } from '../baseContext';
import { deleteSome, inBatches } from '../db/batches';
import type { Db } from '../db/tables';

/** Long enough to recognise any retry, and to report someone who was only previewed. */
const TICKETS_KEPT_MS = DAY;
const PROPOSALS_KEPT_MS = 7 * DAY;

export async function forgetOldSearches(
  { db, clock }: BaseContext,
  signal: AbortSignal,
): Promise<void> {
  const now = clock.now();
  const tickets = sql`
    state in ('matched', 'cancelled', 'expired') and "createdAt" < ${now - TICKETS_KEPT_MS}`;
  const proposals = sql`
    state in ('accepted', 'skipped', 'expired') and "createdAt" < ${now - PROPOSALS_KEPT_MS}
    and not exists (select 1 from calls where calls.id = proposals.id and "endedAt" is null)`;
  await inBatches((limit) => deleteSome(db, 'tickets', tickets, limit), signal);
  await inBatches((limit) => deleteSome(db, 'proposals', proposals, limit), signal);
}

/**
 * Erases at most `limit` tickets, and resolves to how many. Call it once the switchboard knows of the
 * member's deletion: until then it may write them again.
 */
export async function eraseSearches(db: Db, userId: string, limit: number): Promise<number> {
  await db.deleteFrom('genderSearches').where('userId', '=', userId).execute();
  return deleteSome(db, 'tickets', sql`"userId" = ${userId}`, limit);
}
