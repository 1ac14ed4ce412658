import { DAY, RING_BACK_MS } from '@voicematch/protocol';
import type { Db } from '../../db/tables';

export interface RingBack {
  partnerId: string;
  startedAt: number;
  until: number;
}

/**
 * The member's calls, by id, after which either person may still ring the other: those that dropped
 * or never connected, unless the two have had another call since.
 */
export async function openRingBacks(
  db: Db,
  userId: string,
  now: number,
): Promise<Map<string, RingBack>> {
  const justEnded = db
    .selectFrom('calls')
    .select(['id', 'startedAt', 'endedAt', 'endReason', 'talkedMs'])
    .where('startedAt', '>', now - DAY)
    .where('endedAt', '>', now - RING_BACK_MS);
  const calls = await justEnded
    .select('userB as partnerId')
    .where('userA', '=', userId)
    .unionAll(justEnded.select('userA as partnerId').where('userB', '=', userId))
    .orderBy('startedAt')
    .execute();
  const latestByPartner = new Map(calls.map((call) => [call.partnerId, call]));
  const open = new Map<string, RingBack>();
  for (const {
    id,
    partnerId,
    startedAt,
    endedAt,
    endReason,
    talkedMs,
  } of latestByPartner.values()) {
    if (endReason === 'network' || talkedMs === 0)
      open.set(id, { partnerId, startedAt, until: (endedAt ?? now) + RING_BACK_MS });
  }
  return open;
}

/** Whoever has reported their partner is not rung back by them. */
export async function mayRingBack(
  db: Db,
  { userId, toId, callId }: Record<'userId' | 'toId' | 'callId', string>,
  now: number,
): Promise<boolean> {
  const open = (await openRingBacks(db, userId, now)).get(callId);
  if (open?.partnerId !== toId) return false;
  const report = await db
    .selectFrom('reports')
    .select('id')
    .where((is) => is.and({ reporterId: toId, targetUserId: userId }))
    .where('createdAt', '>=', open.startedAt)
    .executeTakeFirst();
  return report === undefined;
}
