import { DAY, type Page, type RecentCall } from '@voicematch/protocol';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import { stillHere } from '../friends/pair';
import { CARD_COLUMNS, toCard } from '../profiles/cards';
import { unblocked } from '../safety/unblocked';

/** Long enough to recognise any retry, and to report someone who was only previewed. */
const TICKETS_KEPT_MS = DAY;
const PROPOSALS_KEPT_MS = 7 * DAY;

export async function recentCalls(
  { db, clock }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<RecentCall>> {
  const recent = db
    .selectFrom('calls')
    .select(['id', 'startedAt', 'endedAt', 'endReason'])
    .where('startedAt', '>', clock.now() - DAY);
  const own = recent
    .select('userB as partnerId')
    .where('userA', '=', userId)
    .unionAll(recent.select('userA as partnerId').where('userB', '=', userId));
  const query = db
    .selectFrom(own.as('own'))
    .innerJoin('profiles', 'profiles.userId', 'partnerId')
    .select(['own.id', 'startedAt', 'endedAt', 'endReason', ...CARD_COLUMNS])
    .where(stillHere('partnerId'))
    .where(unblocked(userId, 'partnerId'));
  const { items, next } = await readPage(
    query,
    { columns: ['startedAt', 'own.id'], keyOf: ({ startedAt, id }) => [startedAt, id] },
    cursor,
  );
  // Whoever was reported must not learn it here.
  const calls = items.map(({ endReason, ...row }) => ({
    ...row,
    partner: toCard(row),
    endReason: endReason === 'report' ? ('hangup' as const) : endReason,
  }));
  return { items: calls, next };
}

export async function forgetOldSearches({ db, clock }: Context): Promise<void> {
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
