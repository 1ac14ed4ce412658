import { SUSPENSION_MS, type ReportDraft, type Verdict } from '@voicematch/protocol';
import type { Db, Tables } from '../../db/tables';
import { readAccount, updateAccount } from '../../members/accounts';
import { limitTokensToDeletion, sessionEnded } from '../../members/sessions';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import { removeMessage } from '../chat/messages';
import type { Context } from '../context';
import { friendsChanged } from '../friends/friendships';
import { removePost, removePostsBy } from '../posts/removal';
import { clearProfile } from '../profiles/queries';
import { findReport } from './queue';

type Report = Tables['reports'];

/** What the sanctioned member is told. */
const GROUNDS: Record<ReportDraft['reason'], string> = {
  harassment: 'Harassment',
  sexual: 'Sexual content or behaviour',
  spam: 'Spam or scams',
  underage: 'Being under 18',
  other: 'Breaking the terms of use',
};

async function removeReported(
  db: Db,
  { targetKind, targetId: id, targetUserId: userId }: Report,
): Promise<void> {
  if (targetKind === 'post') await removePost(db, id);
  if (targetKind === 'message') await removeMessage(db, { id, senderId: userId });
  if (targetKind === 'user') await clearProfile(db, userId, { nickname: 'Member' });
}

async function sanction(
  db: Db,
  report: Report,
  verdict: 'suspend' | 'ban',
  now: number,
): Promise<void> {
  const userId = report.targetUserId;
  const terms =
    verdict === 'ban'
      ? { status: 'banned' as const, suspendedUntil: null }
      : { status: 'suspended' as const, suspendedUntil: now + SUSPENSION_MS };
  const { status } = await readAccount(db, userId);
  if (status === 'active' || status === 'suspended') {
    await updateAccount(db, userId, { ...terms, sanctionReason: GROUNDS[report.reason] });
  }
  if (verdict === 'suspend') return;
  await removePostsBy(db, userId);
  await limitTokensToDeletion(db, userId);
}

/** Of two moderators who resolve one report, the first decides. Their own repeat is harmless. */
export async function resolveReport(
  context: Context,
  moderatorId: string,
  id: string,
  verdict: Verdict,
): Promise<void> {
  const { db, clock } = context;
  const { targetUserId: userId, targetKind, reporterId } = await findReport(db, moderatorId, id);
  if (verdict === 'remove' && targetKind === 'call')
    throw new Refusal('invalid', "Calls aren't recorded, so there is nothing to remove.");
  const action = verdict === 'dismiss' ? 'none' : verdict;
  const expelling = verdict === 'suspend' || verdict === 'ban';

  await changeMembers(context, [userId], async ({ db, events }) => {
    if (expelling) events.push(sessionEnded(userId));
    if (verdict !== 'dismiss') events.push(...friendsChanged([reporterId, userId]));
    const report = await findReport(db, moderatorId, id);
    if (report.resolvedBy === moderatorId && report.action === action) return;
    if (report.state !== 'open') throw new Refusal('duplicate', 'This report is already resolved.');
    const state = verdict === 'dismiss' ? 'dismissed' : 'actioned';
    await db
      .updateTable('reports')
      .set({ state, action, resolvedBy: moderatorId, resolvedAt: clock.now() })
      .where('id', '=', id)
      .execute();
    if (verdict !== 'dismiss') await removeReported(db, report);
    if (expelling) await sanction(db, report, verdict, clock.now());
  });
}
