import { SECOND } from '@voicematch/protocol';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Db } from '../../db/tables';
import { readAccount, requireAccount, updateAccount } from '../../members/accounts';
import { revokeTokens, sessionEnded } from '../../members/sessions';
import { statusAt } from '../../members/standing';
import { holdName } from '../../members/usernames';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import type { Erasure } from './erasure';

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
    spentRecoveryHash: null,
    birthDate: null,
    termsVersion: null,
    timeZone: 'UTC',
    suspendedUntil: null,
    sanctionReason: null,
    sanctionCase: null,
    underReview: 0,
    refusedBefore: 0,
    erasingSince: now,
  });
}

/** Past this, the reply goes out and a long history is erased behind it. */
const PATIENCE_MS = 2 * SECOND;

/** Erases a member's account, and has each feature erase what it keeps of them. */
export async function deleteAccount(
  context: Context,
  erasure: Erasure,
  userId: string,
): Promise<void> {
  const { clock } = context;
  await changeMembers(context, [userId], async (change) => {
    const { db } = change;
    requireAccount(change.statuses.get(userId));
    for (const eraser of erasure.erasers) await eraser.prepare?.(userId, change);
    await blankAccount(db, userId, clock.now());
    await revokeTokens({ db, clock }, userId, 'deleted');
    change.events.push(sessionEnded(userId));
    for (const eraser of erasure.erasers) await eraser.erase?.(userId, change);
  });
  await Promise.race([erasure.finish(userId), sleep(PATIENCE_MS, undefined, { ref: false })]);
}
