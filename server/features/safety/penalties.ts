import {
  SUSPENSION_MS,
  type Penalty,
  type Removal,
  type ReportReason,
  type VerdictOutcome,
} from '@voicematch/protocol';
import { BATCH_ROWS } from '../../db/batches';
import type { Db } from '../../db/tables';
import { readAccount } from '../../members/accounts';
import { keepCard } from '../../members/cardHistory';
import { removeMessage } from '../chat/messages';
import { erasePostsBy, removePosts } from '../posts/removal';
import { clearProfile } from '../profiles/queries';
import { openCase } from './cases';
import { findAnswerable } from './deletedAccounts';
import type { Report } from './queue';
import { applySanctions, sanctionInForce } from './sanctions';
import { findTarget } from './targets';

/** What the member is told. */
const GROUNDS: Record<ReportReason, string> = {
  harassment: 'Harassment',
  sexual: 'Sexual content or behaviour',
  spam: 'Spam or scams',
  underage: 'Being under 18',
  other: 'Breaking the terms of use',
};

export interface Decision {
  userId: string;
  action: Penalty;
  reason: ReportReason;
  /** Both are null when the operator decides. */
  reportId: string | null;
  decidedBy: string | null;
  decidedAt: number;
}

export interface Result {
  outcome: VerdictOutcome;
  caseNumber: string | null;
}

export type Reported = Pick<Report, 'reporterId' | 'targetUserId' | 'targetKind' | 'targetId'>;

const RESET_NICKNAME = 'Member';

/** Resolves to whether the profile had anything to remove. */
async function resetProfile(db: Db, userId: string, now: number): Promise<boolean> {
  const alreadyReset = await db
    .selectFrom('profiles')
    .select('userId')
    .where((is) => is.and({ userId, nickname: RESET_NICKNAME, bio: '', avatarId: null }))
    .executeTakeFirst();
  if (alreadyReset || (await readAccount(db, userId)).status === 'deleted') return false;
  await keepCard(db, userId, now);
  await clearProfile(db, userId, { nickname: RESET_NICKNAME });
  return true;
}

/** Resolves to what was removed: nothing for a call, or if it was gone already. */
async function removeReported(
  db: Db,
  { reporterId, targetUserId: userId, targetKind: kind, targetId: id }: Reported,
  now: number,
): Promise<Removal['kind'] | null> {
  if (kind === 'call') return null;
  if (kind === 'user') return (await resetProfile(db, userId, now)) ? kind : null;
  if (!(await findTarget[kind](db, reporterId, id, now))?.text) return null;
  await (kind === 'post'
    ? removePosts(db, [id], BATCH_ROWS)
    : removeMessage(db, { id, senderId: userId }));
  return kind;
}

/**
 * Removes what `reports` are about, imposes any sanction, and records the case. Lock the member, and
 * call `eraseLeftoverPosts` after the transaction.
 */
export async function penalise(db: Db, decision: Decision, reports: Reported[]): Promise<Result> {
  const { action, decidedAt: now } = decision;
  let removed: Removal['kind'] | null = null;
  for (const report of new Map(reports.map((one) => [one.targetId, one])).values()) {
    const kind = await removeReported(db, report, now);
    removed ??= kind;
  }
  const fields = { ...decision, reason: GROUNDS[decision.reason] };
  if (action === 'remove') {
    if (!removed) return { outcome: 'already_gone', caseNumber: null };
    return { outcome: 'removed', caseNumber: await openCase(db, { ...fields, removed }) };
  }

  const { userId, reach } = await findAnswerable(db, decision.userId);
  if (reach === 'nothing') return { outcome: reach, caseNumber: null };
  const standing = await sanctionInForce(db, [userId], now);
  if (standing?.action === 'ban') return { outcome: 'already_banned', caseNumber: standing.number };
  const caseNumber = await openCase(db, {
    ...fields,
    userId,
    until: action === 'suspend' ? now + SUSPENSION_MS : null,
    removed: reach === 'account' ? removed : null,
    announced: Number(decision.decidedBy !== null),
  });
  await applySanctions(db, userId, now);
  if (action === 'ban') await erasePostsBy(db, userId, BATCH_ROWS);
  return { outcome: reach, caseNumber };
}
