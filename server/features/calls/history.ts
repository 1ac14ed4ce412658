import { DAY, type Page, type RecentCall } from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import { withCardsAsSeen } from '../../members/cardHistory';
import type { Context } from '../context';

/** A block or a deletion changes nothing here: each call keeps the card that its preview showed. */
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
    .leftJoin('proposals', 'proposals.id', 'own.id')
    .select(['own.id', 'startedAt', 'endedAt', 'endReason', 'partnerId as userId'])
    .select((eb) => eb.fn.coalesce('proposals.createdAt', 'startedAt').as('at'));
  const { items, next } = await readPage(
    query,
    { columns: ['startedAt', 'own.id'], keyOf: ({ startedAt, id }) => [startedAt, id] },
    cursor,
  );
  // Whoever was reported must not learn it here.
  const calls = (await withCardsAsSeen(db, items)).map(({ endReason, card, ...row }) => ({
    ...row,
    partner: card,
    endReason: endReason === 'report' ? ('hangup' as const) : endReason,
  }));
  return { items: calls, next };
}
