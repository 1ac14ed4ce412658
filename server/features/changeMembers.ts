import type { Status } from '@voicematch/protocol';
import type { Db } from '../db/tables';
import { lockMembers } from '../members/accounts';
import type { OutboundEvent } from '../members/outboundEvents';
import type { Context } from './context';

export interface MemberChange {
  /** The transaction. */
  db: Db;
  /** The statuses of those members who exist. */
  statuses: Map<string, Status>;
  /** Add events here, to be sent once the change has taken effect. */
  events: OutboundEvent[];
}

/**
 * Stores a change that bears on searches and calls, such as a block, a sanction or a new card. It
 * runs `work` with the members locked, and resolves once the switchboard has applied the result.
 */
export async function changeMembers<Result>(
  { db, switchboard, emit }: Context,
  userIds: string[],
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  const events: OutboundEvent[] = [];
  const result = await db
    .transaction()
    .execute(async (db) => work({ db, events, statuses: await lockMembers(db, ...userIds) }));
  // The change is stored by now, so its events are sent even if the switchboard can't be reached.
  await switchboard.send({ kind: 'membersChanged', userIds }).finally(() => emit(events));
  return result;
}
