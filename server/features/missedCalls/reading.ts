import type { MissedCall, Page } from '@voicematch/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { withCardsAsSeen } from '../../members/cardHistory';
import { notBannedOrDeleted } from '../../members/standing';

/** A caller who blocks the member stays listed, or the call's going would announce the block. */
function missedBy(db: Db, userId: string): SelectQueryBuilder<Tables, 'missedCalls', object> {
  return db
    .selectFrom('missedCalls')
    .where('missedCalls.userId', '=', userId)
    .where(notBannedOrDeleted('callerId'))
    .where(
      'callerId',
      'not in',
      db.selectFrom('blocks').select('blockedId').where('blockerId', '=', userId),
    );
}

export async function listMissedCalls(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<Page<MissedCall>> {
  const query = missedBy(db, userId).select(['callerId as userId', 'origin', 'at', 'seen']);
  const { items, next } = await readPage(
    query,
    { columns: ['at', 'callerId'], keyOf: (row) => [row.at, row.userId] },
    cursor,
  );
  const calls = await withCardsAsSeen(db, items);
  return { items: calls.map((row) => ({ ...row, partner: row.card, seen: row.seen === 1 })), next };
}

/** When each caller whose ring the member hasn't seen yet last rang. */
export async function unseenMissedCalls(db: Db, userId: string): Promise<Map<string, number>> {
  const rows = await missedBy(db, userId)
    .select(['callerId', 'at'])
    .where('seen', '=', 0)
    .execute();
  return new Map(rows.map(({ callerId, at }) => [callerId, at]));
}
