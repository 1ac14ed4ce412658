import type { ReportDraft } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { requireAccount } from '../../members/accounts';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { block } from './blocks';
import { gatherEvidence, isSameSubject } from './evidence';
import { moderatorsFor } from './queue';
import { updateReview } from './review';
import { findTarget } from './targets';

/** Resolves to the report's id. Sending the same report again, while it is open, makes no second. */
export async function fileReport(
  context: Context,
  reporterId: string,
  draft: ReportDraft,
): Promise<string> {
  const { targetKind, targetId, reason } = draft;
  const note = draft.note || null;
  const now = context.clock.now();
  const target = await findTarget[targetKind](context.db, reporterId, targetId, now);
  if (!target) throw new Refusal('not_found', "What you're reporting isn't here any more.");
  const targetUserId = target.userId;
  if (targetUserId === reporterId) throw new Refusal('invalid', "You can't report yourself.");

  // First, because a pause or a block would end the call as an ordinary hang-up.
  await context.switchboard.send({ kind: 'report', userId: reporterId, otherId: targetUserId });
  const what = { reporterId, targetUserId, targetKind, targetId, reason, state: 'open' } as const;
  const id = await changeMembers(context, [reporterId, targetUserId], async (change) => {
    const { db, statuses, events } = change;
    requireAccount(statuses.get(reporterId));
    const alike = await db
      .selectFrom('reports')
      .select(['id', 'note', 'targetKind', 'targetId', 'evidence'])
      .where((is) => is.and(what))
      .execute();
    const copy = await gatherEvidence(db, target, draft.seen);
    const report = { id: randomUUID(), ...what, note, ...copy, createdAt: now };
    const same = alike.find((other) => other.note === note && isSameSubject(report, other));
    if (same) return same.id;

    await db.insertInto('reports').values(report).execute();
    await updateReview(change, targetUserId);
    for (const to of await moderatorsFor(db, targetUserId))
      events.push({ to, event: 'report.new', payload: { id: report.id } });
    return report.id;
  });
  if (draft.block) await block(context, reporterId, targetUserId);
  return id;
}
