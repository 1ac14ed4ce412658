import { sql, type RawBuilder } from 'kysely';

/** A condition for `where`: neither `userId` nor the member in `column` blocks the other. */
export function unblocked(userId: string, column: string): RawBuilder<boolean> {
  const other = sql.ref(column);
  return sql`(
    not exists (select 1 from blocks where "blockerId" = ${userId} and "blockedId" = ${other})
    and not exists (select 1 from blocks where "blockerId" = ${other} and "blockedId" = ${userId})
  )`;
}
