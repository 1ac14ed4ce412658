import { DAY, type Page, type RecentCall } from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import { withCardsAsSeen } from '../../members/cardHistory';
import type { Context } from '../context';
import { lengthOf } from './length';
import { openRingBacks } from './ringBack';

/** A block or a deletion changes nothing here: each call keeps the card that its preview showed. */
export async function recentCalls(
  { db, clock }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<RecentCall>> {
  const now = clock.now();
  const recent = db
    .selectFrom('calls')
    .select(['id', 'startedAt', 'endedAt', 'talkedMs', 'endReason'])
    .where('startedAt', '>', now - DAY);
  const own = recent
    .select('userB as partnerId')
    .where('userA', '=', userId)
    .unionAll(recent.select('userA as partnerId').where('userB', '=', userId));
  const query = db
    .selectFrom(own.as('own'))
    .leftJoin('proposals', 'proposals.id', 'own.id')
    .select(['own.id', 'startedAt', 'endedAt', 'talkedMs', 'endReason', 'partnerId as userId'])
    .select((eb) => eb.fn.coalesce('proposals.createdAt', 'startedAt').as('at'));
  const { items, next } = await readPage(
    query,
    { columns: ['startedAt', 'own.id'], keyOf: ({ startedAt, id }) => [startedAt, id] },
    cursor,
  );
  const ringBacks = await openRingBacks(db, userId, now);
  const timeLeft = (until?: number): number | null => (until ? until - now : null);
  // Whoever was reported must not learn it here.
  const calls = (await withCardsAsSeen(db, items)).map(({ endReason, card, ...row }) => ({
    ...row,
    partner: card,
    talkedMs: lengthOf(row, now),
    ringBackInMs: timeLeft(ringBacks.get(row.id)?.until),
    endReason: endReason === 'report' ? ('hangup' as const) : endReason,
  }));
  return { items: calls, next };
}
