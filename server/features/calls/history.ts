import { DAY, type Page, type RecentCall } from '@voicematch/protocol';
import { readPage } from '../../db/paging';
import { unblocked } from '../../members/blocks';
import { CARD_COLUMNS, toCard } from '../../members/cards';
import { notBannedOrDeleted } from '../../members/standing';
import type { Context } from '../context';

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
    .where(notBannedOrDeleted('partnerId'))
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
