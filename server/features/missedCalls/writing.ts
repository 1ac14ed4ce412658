import { DAY, MINUTE, type Card, type MissedCall } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import type { Context } from '../context';
import { unseenMissedCalls } from './reading';

const KEPT_MS = 7 * DAY;
/** Rings this soon after one that hasn't been seen count as the same, and notify nobody again. */
const SAME_CALL_MS = MINUTE;

interface MissedRing {
  caller: Card;
  calleeId: string;
  origin: MissedCall['origin'];
}

export async function recordMissedCall(
  { db, clock, emit }: Context,
  { caller, calleeId, origin }: MissedRing,
): Promise<void> {
  const latest = { origin, at: clock.now(), seen: 0 };
  const stored = await db
    .insertInto('missedCalls')
    .values({ userId: calleeId, callerId: caller.id, ...latest })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'callerId'])
        .doUpdateSet(latest)
        .where((is) =>
          is('missedCalls.seen', '=', 1).or('missedCalls.at', '<=', latest.at - SAME_CALL_MS),
        ),
    )
    .returning('at')
    .executeTakeFirst();
  // The ring may have ended because of a block, a ban or a deletion, which hide the caller.
  if (!stored || !(await unseenMissedCalls(db, calleeId)).has(caller.id)) return;
  emit([{ to: { userId: calleeId }, event: 'missedCalls.changed', payload: { from: caller } }]);
}

/** Marks all of the member's missed calls, or with `callerId` only that person's. */
export async function markSeen(
  { db, emit }: Context,
  userId: string,
  callerId?: string,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('missedCalls')
    .set({ seen: 1 })
    .where((is) => is.and({ userId, seen: 0, ...(callerId && { callerId }) }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) emit([{ to: { userId }, event: 'missedCalls.changed', payload: {} }]);
}

export async function forgetOldMissedCalls({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('missedCalls')
    .where('at', '<', clock.now() - KEPT_MS)
    .execute();
}

export async function eraseMissedCalls(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('missedCalls')
    .where((is) => is('userId', '=', userId).or('callerId', '=', userId))
    .execute();
}
