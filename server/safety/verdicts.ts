import { SUSPENSION_MS, type ReportDraft, type Verdict } from '@voicematch/protocol';
import { removePost, removePostsBy } from '../board/removal';
import { removeMessage } from '../chat/messages';
import type { Context } from '../context';
import { lockMembers } from '../db/lockMembers';
import type { Db, Tables } from '../db/tables';
import { friendsChanged } from '../friends/friendships';
import { Refusal } from '../refusal';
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
  if (targetKind !== 'user') return;
  await db
    .updateTable('profiles')
    .set({ nickname: 'Member', bio: '', avatarId: null })
    .where('userId', '=', userId)
    .execute();
  await db.deleteFrom('avatars').where('userId', '=', userId).execute();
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
  await db
    .updateTable('users')
    .set({ ...terms, sanctionReason: GROUNDS[report.reason] })
    .where('id', '=', userId)
    .where('status', 'in', ['active', 'suspended'])
    .execute();
  if (verdict === 'suspend') return;
  await removePostsBy(db, userId);
  // All that their tokens can still do is fetch the notice and delete the account.
  await db.updateTable('sessions').set({ deletionOnly: 1 }).where('userId', '=', userId).execute();
}

/** Of two moderators who resolve one report, the first decides. Their own repeat is harmless. */
export async function resolveReport(
  context: Context,
  moderatorId: string,
  id: string,
  verdict: Verdict,
): Promise<void> {
  const { db, clock, switchboard, post } = context;
  const { targetUserId: userId, targetKind, reporterId } = await findReport(db, moderatorId, id);
  if (verdict === 'remove' && targetKind === 'call')
    throw new Refusal('invalid', "Calls aren't recorded, so there is nothing to remove.");
  const action = verdict === 'dismiss' ? 'none' : verdict;
  const expelling = verdict === 'suspend' || verdict === 'ban';

  await db.transaction().execute(async (db) => {
    await lockMembers(db, userId);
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
  if (verdict === 'dismiss') return;
  try {
    await switchboard.send({ kind: 'reread', userIds: [userId] });
  } finally {
    if (expelling)
      post([{ to: { userId }, event: 'session.ended', payload: { cause: 'revoked' } }]);
    post(friendsChanged([reporterId, userId]));
  }
}
