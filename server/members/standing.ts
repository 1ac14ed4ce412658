import type { Status } from '@voicematch/protocol';
import { sql, type RawBuilder } from 'kysely';

/** An account's status at `now`: a suspension lapses by itself. */
export function statusAt(
  user: { status: Status; suspendedUntil: number | null },
  now: number,
): Status {
  return user.status === 'suspended' && (user.suspendedUntil ?? 0) <= now ? 'active' : user.status;
}

/** A condition for `where`: the member in `column` has been neither banned nor deleted. */
export function notBannedOrDeleted(column: string): RawBuilder<boolean> {
  return sql`(select status from users where users.id = ${sql.ref(column)}) in ('active', 'suspended')`;
}
