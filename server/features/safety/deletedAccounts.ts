// Deleting an account must not dodge a sanction. While the account can still be reported or
// judged, a keyed hash of its username is kept, and a sanction follows that username.
import { MINUTE, REPORTABLE_MS, type SanctionReach } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { readAccount } from '../../members/accounts';
import { erasePastCards, keepCard } from '../../members/cardHistory';
import { statusAt } from '../../members/standing';
import { heldNameId } from '../../members/usernames';
import { wasMetLately } from './encounters';

/** Runs before a deletion. Of an account that nobody can report, it keeps nothing. */
export async function keepAnswerable(db: Db, userId: string, now: number): Promise<void> {
  const user = await readAccount(db, userId);
  const met = await wasMetLately(db, userId, now);
  // The deletion ends friendships and previews a moment from now, and those last showed this card.
  await (met ? keepCard(db, userId, now + MINUTE) : erasePastCards(db, userId));

  const reported = await db
    .selectFrom('reports')
    .select('id')
    .where((is) => is.and({ targetUserId: userId, state: 'open' }))
    .executeTakeFirst();
  const posted = await db
    .selectFrom('posts')
    .select('id')
    .where('authorId', '=', userId)
    .where('createdAt', '>', now - REPORTABLE_MS)
    .limit(1)
    .executeTakeFirst();
  if (!user.username || !(met || posted || reported || statusAt(user, now) !== 'active')) return;
  await db
    .insertInto('deletedAccounts')
    .values({ userId, nameHash: await heldNameId(db, user.username), deletedAt: now })
    .execute();
}

/** Call it for each new account, which answers for the deleted ones that had its username. */
export async function linkSuccessor(db: Db, username: string, successorId: string): Promise<void> {
  await db
    .updateTable('deletedAccounts')
    .set({ successorId })
    .where('nameHash', '=', await heldNameId(db, username))
    .execute();
}

/** The account that a sanction of this member is recorded against, and what it then falls on. */
export async function findAnswerable(
  db: Db,
  userId: string,
): Promise<{ userId: string; reach: SanctionReach }> {
  if ((await readAccount(db, userId)).status !== 'deleted') return { userId, reach: 'account' };
  const deleted = await db
    .selectFrom('deletedAccounts')
    .leftJoin('users', (join) =>
      join.onRef('users.id', '=', 'successorId').on('status', '!=', 'deleted'),
    )
    .select('users.id as successorId')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (deleted?.successorId) return { userId: deleted.successorId, reach: 'successor' };
  return { userId, reach: deleted ? 'username' : 'nothing' };
}

/** The deleted accounts that had this username and are still answerable, latest first. */
export async function deletedUnder(db: Db, nameHash: string): Promise<string[]> {
  const rows = await db
    .selectFrom('deletedAccounts')
    .select('userId')
    .where('nameHash', '=', nameHash)
    .orderBy('deletedAt', 'desc')
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Forgets usernames after a week, but not under an open report or a sanction. True if it did. */
export async function expireDeletedAccounts(db: Db, now: number): Promise<boolean> {
  const reported = db.selectFrom('reports').select('targetUserId').where('state', '=', 'open');
  const sanctioned = db
    .selectFrom('heldNames')
    .select('id')
    .where('cause', '=', 'sanction')
    .where('heldUntil', '>', now);
  const { numDeletedRows } = await db
    .deleteFrom('deletedAccounts')
    .where('deletedAt', '<=', now - REPORTABLE_MS)
    .where('userId', 'not in', reported)
    .where('nameHash', 'not in', sanctioned)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
