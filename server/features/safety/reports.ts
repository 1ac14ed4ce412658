import type { ReportDraft } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import { requireAccount } from '../../members/accounts';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { block } from './blocks';
import { gatherEvidence } from './evidence';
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
      .select(['id', 'note'])
      .where((is) => is.and(what))
      .execute();
    const same = alike.find((report) => report.note === note);
    if (same) return same.id;

    const id = randomUUID();
    const copy = await gatherEvidence(db, target, draft.seen);
    await db
      .insertInto('reports')
      .values({ id, ...what, note, ...copy, createdAt: now })
      .execute();
    await updateReview(change, targetUserId);
    for (const to of await moderatorsFor(db, targetUserId))
      events.push({ to, event: 'report.new', payload: { id } });
    return id;
  });
  if (draft.block) await block(context, reporterId, targetUserId);
  return id;
}
