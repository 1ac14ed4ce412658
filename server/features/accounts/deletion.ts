import type { Db } from '../../db/tables';
import { readAccount, requireAccount, updateAccount } from '../../members/accounts';
import { revokeTokens, sessionEnded } from '../../members/sessions';
import { statusAt } from '../../members/standing';
import { holdName } from '../../members/usernames';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import type { Eraser } from '../registry';

/** A blank account stays, for the calls and reports that name it. */
async function blankAccount(db: Db, userId: string, now: number): Promise<void> {
  const user = await readAccount(db, userId);
  if (user.username && statusAt(user, now) !== 'active') {
    const heldUntil =
      user.status === 'banned' ? Number.MAX_SAFE_INTEGER : (user.suspendedUntil ?? now);
    await holdName(db, user.username, { cause: 'sanction', heldUntil });
  }
  await updateAccount(db, userId, {
    status: 'deleted',
    role: 'member',
    username: null,
    passwordHash: null,
    recoveryHash: null,
    birthDate: null,
    termsVersion: null,
    timeZone: 'UTC',
    suspendedUntil: null,
    sanctionReason: null,
    sanctionCase: null,
    underReview: 0,
    refusedBefore: 0,
  });
  await revokeTokens(db, userId);
}

/** Erases a member's account, and has each feature erase what it keeps of them. */
export async function deleteAccount(
  context: Context,
  erasers: readonly Eraser[],
  userId: string,
): Promise<void> {
  try {
    await changeMembers(context, [userId], async (change) => {
      requireAccount(change.statuses.get(userId));
      for (const eraser of erasers) await eraser.prepare?.(userId, change);
      await blankAccount(change.db, userId, context.clock.now());
      change.events.push(sessionEnded(userId));
      for (const eraser of erasers) await eraser.erase?.(userId, change);
    });
    for (const eraser of erasers) await eraser.finish?.(userId);
  } finally {
    await context.scrub();
  }
}
