import type { MissedCall, Page } from '@voicematch/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { unblocked } from '../../members/blocks';
import { CARD_COLUMNS, toCard } from '../../members/cards';
import { notBannedOrDeleted } from '../../members/standing';

function missedBy(db: Db, userId: string): SelectQueryBuilder<Tables, 'missedCalls', object> {
  return db
    .selectFrom('missedCalls')
    .where('missedCalls.userId', '=', userId)
    .where(notBannedOrDeleted('callerId'))
    .where(unblocked(userId, 'callerId'));
}

export async function listMissedCalls(
  db: Db,
  userId: string,
  cursor: string | undefined,
): Promise<Page<MissedCall>> {
  const query = missedBy(db, userId)
    .innerJoin('profiles', 'profiles.userId', 'callerId')
    .select(['origin', 'at', 'seen', ...CARD_COLUMNS]);
  const { items, next } = await readPage(
    query,
    { columns: ['at', 'callerId'], keyOf: (row) => [row.at, row.userId] },
    cursor,
  );
  return {
    items: items.map((row) => ({ ...row, partner: toCard(row), seen: row.seen === 1 })),
    next,
  };
}

/** When each caller whose ring the member hasn't seen yet last rang. */
export async function unseenMissedCalls(db: Db, userId: string): Promise<Map<string, number>> {
  const rows = await missedBy(db, userId)
    .select(['callerId', 'at'])
    .where('seen', '=', 0)
    .execute();
  return new Map(rows.map(({ callerId, at }) => [callerId, at]));
}
