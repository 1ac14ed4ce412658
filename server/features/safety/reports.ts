import { DAY, type Evidence, type ReportDraft } from '@voicematch/protocol';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/tables';
import { changeAccount } from '../../members/accounts';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { findTarget, type Target } from './targets';

export const EVIDENCE_KEPT_MS = 90 * DAY;

async function gatherEvidence(
  db: Db,
  { userId, text }: Target,
): Promise<{ evidence: string; avatar: Buffer | null }> {
  const profile = await db
    .selectFrom('profiles')
    .leftJoin('avatars', 'avatars.id', 'avatarId')
    .select(['nickname', 'bio', 'image'])
    .where('profiles.userId', '=', userId)
    .executeTakeFirst();
  const { nickname = 'Deleted member', bio = '', image = null } = profile ?? {};
  return { evidence: JSON.stringify({ nickname, bio, text } satisfies Evidence), avatar: image };
}

async function tellModerators({ db, emit }: Context, id: string, aboutId: string): Promise<void> {
  const moderators = await db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'moderator')
    .where('id', '!=', aboutId)
    .execute();
  emit(
    moderators.map(({ id: userId }) => ({ to: { userId }, event: 'report.new', payload: { id } })),
  );
}

/** Resolves to the report's id. Sending the same report again, while it is open, makes no second. */
export async function fileReport(
  context: Context,
  reporterId: string,
  draft: ReportDraft,
): Promise<string> {
  const { db, clock, switchboard } = context;
  const { targetKind, targetId, reason } = draft;
  const note = draft.note || null;
  const target = await findTarget[targetKind](db, reporterId, targetId);
  if (!target) throw new Refusal('not_found', "What you're reporting isn't here any more.");
  if (target.userId === reporterId) throw new Refusal('invalid', "You can't report yourself.");

  const what = {
    reporterId,
    targetUserId: target.userId,
    targetKind,
    targetId,
    reason,
    state: 'open',
  } as const;
  const fresh = randomUUID();
  const id = await changeAccount(db, reporterId, async (db) => {
    const alike = await db
      .selectFrom('reports')
      .select(['id', 'note'])
      .where((is) => is.and(what))
      .execute();
    const same = alike.find((report) => report.note === note);
    if (same) return same.id;
    const copy = await gatherEvidence(db, target);
    await db
      .insertInto('reports')
      .values({ id: fresh, ...what, note, ...copy, createdAt: clock.now() })
      .execute();
    return fresh;
  });
  if (id === fresh) await tellModerators(context, id, target.userId);
  await switchboard.send({ kind: 'report', userId: reporterId, otherId: target.userId });
  return id;
}

export async function purgeEvidence({ db, clock, scrub }: Context): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ evidence: null, avatar: null, note: null })
    .where('resolvedAt', '<=', clock.now() - EVIDENCE_KEPT_MS)
    .where('evidence', 'is not', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await scrub();
}
