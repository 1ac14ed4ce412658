import type { Verdict } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { accountChanged } from '../../members/outboundEvents';
import { sessionEnded } from '../../members/sessions';
import { Refusal } from '../../utils/refusal';
import { changeMembers, type MemberChange } from '../changeMembers';
import type { Context } from '../context';
import { friendsChanged, friendsChangedAround } from '../friends/friendships';
import { findAnswerable } from './deletedAccounts';
import { isSameSubject, type Subject } from './evidence';
import { eraseLeftoverPosts } from './leftoverPosts';
import { penalise, type Decision, type Reported, type Result } from './penalties';
import { findReport, moderatorsFor, type Report } from './queue';
import { updateReview } from './review';

type Complaint = Subject & Pick<Report, 'reason'>;
type OpenReport = Complaint & Reported & { id: string };

/**
 * Whether a verdict on one report answers another about the same member. Their age is one question,
 * wherever it was raised, and only a verdict on that closes it.
 */
export function isAlike(report: Complaint, other: Complaint): boolean {
  return other.reason === 'underage' ? report.reason === 'underage' : isSameSubject(report, other);
}

export function openReportsAbout(db: Db, userId: string): Promise<OpenReport[]> {
  return db
    .selectFrom('reports')
    .select(['id', 'reporterId', 'targetUserId', 'targetKind', 'targetId', 'reason', 'evidence'])
    .where((is) => is.and({ targetUserId: userId, state: 'open' }))
    .execute();
}

/** Carries a decision out, and closes the reports that it answers. Lock the member first. */
export async function decide(
  change: Pick<MemberChange, 'db' | 'events'>,
  { action, ...decision }: Omit<Decision, 'action'> & { action: Decision['action'] | 'none' },
  reports: OpenReport[],
): Promise<Result> {
  const { db } = change;
  // Reports that a verdict closes along with its own can be about content that nobody has judged.
  const judged = reports.filter(({ id }) => action === 'ban' || id === decision.reportId);
  const result: Result =
    action === 'none'
      ? { outcome: 'dismissed', caseNumber: null }
      : await penalise(db, { ...decision, action }, judged);
  const state = action === 'none' ? 'dismissed' : 'actioned';
  const { decidedBy: resolvedBy, decidedAt: resolvedAt } = decision;
  for (const { id } of reports) {
    await db
      .updateTable('reports')
      .set({ state, action, resolvedBy, resolvedAt, ...result })
      .where('id', '=', id)
      .execute();
  }
  await updateReview(change, decision.userId);
  return result;
}

/** Of two moderators who resolve one report, the first decides. Their own repeat is harmless. */
export async function resolveReport(
  context: Context,
  moderatorId: string,
  id: string,
  verdict: Verdict,
): Promise<Result> {
  const { targetUserId: userId, targetKind } = await findReport(context.db, moderatorId, id);
  if (verdict === 'remove' && targetKind === 'call')
    throw new Refusal('invalid', "Calls aren't recorded, so there is nothing to remove.");
  const action = verdict === 'dismiss' ? 'none' : verdict;
  const answerable = await findAnswerable(context.db, userId);

  const userIds = [...new Set([userId, answerable.userId])];
  const deciding = changeMembers(context, userIds, async (change) => {
    const { db, events } = change;
    const report = await findReport(db, moderatorId, id);
    const { outcome, caseNumber, reason } = report;
    if (outcome && report.resolvedBy === moderatorId && report.action === action)
      return { outcome, caseNumber };
    if (report.state !== 'open') throw new Refusal('duplicate', 'This report is already resolved.');

    const answered = (await openReportsAbout(db, userId)).filter(
      (other) => verdict === 'ban' || isAlike(report, other),
    );
    if (verdict !== 'dismiss') {
      const concerned = [...new Set([userId, ...answered.map(({ reporterId }) => reporterId)])];
      events.push(accountChanged(userId), ...friendsChanged(concerned));
    }
    if (verdict === 'suspend' || verdict === 'ban') events.push(sessionEnded(answerable.userId));
    if (verdict === 'ban') events.push(...(await friendsChangedAround(db, answerable.userId)));
    for (const to of await moderatorsFor(db, userId))
      events.push({ to, event: 'report.resolved', payload: { id } });
    const decided = { reportId: id, decidedBy: moderatorId, decidedAt: context.clock.now() };
    return decide(change, { userId, action, reason, ...decided }, answered);
  });
  if (verdict === 'dismiss') return deciding;
  // The verdict may be stored although the switchboard couldn't be reached.
  return deciding.finally(() => eraseLeftoverPosts(context.db, { userIds }).finally(context.scrub));
}
