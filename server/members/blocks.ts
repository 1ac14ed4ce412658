import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/tables';

/** A condition for `where`: neither `userId` nor the member in `column` blocks the other. */
export function unblocked(userId: string, column: string): RawBuilder<boolean> {
  const other = sql.ref(column);
  return sql`(
    not exists (select 1 from blocks where "blockerId" = ${userId} and "blockedId" = ${other})
    and not exists (select 1 from blocks where "blockerId" = ${other} and "blockedId" = ${userId})
  )`;
}

export async function isBlocking(db: Db, blockerId: string, blockedId: string): Promise<boolean> {
  const block = db
    .selectFrom('blocks')
    .select('createdAt')
    .where((is) => is.and({ blockerId, blockedId }));
  return (await block.executeTakeFirst()) !== undefined;
}
