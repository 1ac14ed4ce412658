import { DAY, type Evidence, type ReportDraft } from '@voicematch/protocol';
import type { Db, Tables } from '../../db/tables';
import { photoOf, versionsSince } from '../../members/cardHistory';
import { toCard } from '../../members/cards';
import type { Target } from './targets';

export const EVIDENCE_KEPT_MS = 90 * DAY;

/**
 * Copies the card that the reporter saw. Their app says which that was, and is believed only if the
 * member did show such a card. Otherwise it is the card of the time when the two met.
 */
export async function gatherEvidence(
  db: Db,
  { userId, seenAt, text }: Target,
  seen: ReportDraft['seen'],
): Promise<{ evidence: string; avatar: Buffer | null }> {
  const versions = await versionsSince(db, [userId], 0);
  const version =
    versions.find(
      (one) =>
        one.nickname === seen?.nickname &&
        one.bio === seen.bio &&
        toCard(one).avatarUrl === seen.avatarUrl,
    ) ?? versions.find(({ replacedAt = Infinity }) => replacedAt > seenAt);
  const { nickname = 'Deleted member', bio = '', avatarId } = version ?? {};
  const words: Evidence = { nickname, bio, text };
  return {
    // With the photo's id, so that comparing two copies compares their photos too.
    evidence: JSON.stringify({ ...words, avatarId }),
    avatar: version ? await photoOf(db, version) : null,
  };
}

export type Subject = Pick<Tables['reports'], 'targetKind' | 'targetId' | 'evidence'>;

/** Whether two reports are about one post, message, call or version of a card. */
export function isSameSubject(a: Subject, b: Subject): boolean {
  if (a.targetKind !== b.targetKind || a.targetId !== b.targetId) return false;
  return a.targetKind !== 'user' || a.evidence === b.evidence;
}

/** Resolves to whether there was any. */
export async function expireEvidence(db: Db, now: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ evidence: null, avatar: null, note: null })
    .where('resolvedAt', '<=', now - EVIDENCE_KEPT_MS)
    .where('evidence', 'is not', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
