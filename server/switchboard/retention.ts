import { DAY } from '@voicematch/protocol';
import type { BaseContext } from '../baseContext';
import type { Db } from '../db/tables';

/** Long enough to recognise any retry, and to report someone who was only previewed. */
const TICKETS_KEPT_MS = DAY;
const PROPOSALS_KEPT_MS = 7 * DAY;

export async function forgetOldSearches({ db, clock }: BaseContext): Promise<void> {
  const now = clock.now();
  await db
    .deleteFrom('tickets')
    .where('state', 'in', ['matched', 'cancelled', 'expired'])
    .where('createdAt', '<', now - TICKETS_KEPT_MS)
    .execute();
  await db
    .deleteFrom('proposals')
    .where('state', 'in', ['accepted', 'skipped', 'expired'])
    .where('createdAt', '<', now - PROPOSALS_KEPT_MS)
    .where('id', 'not in', db.selectFrom('calls').select('id').where('endedAt', 'is', null))
    .execute();
}

/** Call once the switchboard knows of the member's deletion. Until then it may write these again. */
export async function eraseSearches(db: Db, userId: string): Promise<void> {
  for (const table of ['tickets', 'genderSearches'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
