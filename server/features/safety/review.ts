// Some reports can't wait a day: they pause the account's searches and rings until a verdict.
import type { ReportReason } from '@voicematch/protocol';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { readAccount, updateAccount } from '../../members/accounts';
import { accountChanged } from '../../members/outboundEvents';
import type { MemberChange } from '../changeMembers';

export const PAUSING_REASONS: ReportReason[] = ['underage', 'sexual'];

/** It takes several people who each had a call, so that nobody can pause a member out of spite. */
const PAUSING_REPORTERS = 3;

async function deservesPause(db: Db, userId: string, refusedBefore: boolean): Promise<boolean> {
  const hadCall = sql<boolean>`(
    exists (select 1 from calls where "userA" = "reporterId" and "userB" = "targetUserId")
    or exists (select 1 from calls where "userB" = "reporterId" and "userA" = "targetUserId"))`;
  const reports = await db
    .selectFrom('reports')
    .select(['reporterId', 'reason', hadCall.as('hadCall')])
    .where((is) => is.and({ targetUserId: userId, state: 'open' }))
    .where('reason', 'in', PAUSING_REASONS)
    .execute();
  if (refusedBefore && reports.some(({ reason }) => reason === 'underage')) return true;
  const partners = new Set(reports.flatMap((report) => (report.hadCall ? report.reporterId : [])));
  return partners.size >= PAUSING_REPORTERS;
}

/** Call it, with the member locked, whenever a report about them opens or closes. */
export async function updateReview(
  { db, events }: Pick<MemberChange, 'db' | 'events'>,
  userId: string,
): Promise<void> {
  const user = await readAccount(db, userId);
  const paused =
    user.status !== 'deleted' && (await deservesPause(db, userId, user.refusedBefore === 1));
  if (paused === (user.underReview === 1)) return;
  await updateAccount(db, userId, { underReview: Number(paused) });
  events.push(accountChanged(userId));
}
