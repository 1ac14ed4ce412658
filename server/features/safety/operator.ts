// What `voicematch ban` and `unban` do. They run in a process of their own, beside any server.
import type { Db } from '../../db/tables';
import { lockMembers, readAccount } from '../../members/accounts';
import { sessionEnded } from '../../members/sessions';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { friendsChangedAround } from '../friends/friendships';
import { eraseLeftoverPosts } from './leftoverPosts';
import type { Result } from './penalties';
import { applySanctions } from './sanctions';
import { decide, openReportsAbout } from './verdicts';

export function banAccount(db: Db, userId: string, decidedAt: number): Promise<Result> {
  return db.transaction().execute(async (db) => {
    await lockMembers(db, userId);
    return decide(
      { db, events: [] },
      { userId, action: 'ban', reason: 'other', reportId: null, decidedBy: null, decidedAt },
      await openReportsAbout(db, userId),
    );
  });
}

/** Undoes every suspension and ban of an account. Removed posts stay removed. */
export function liftSanctions(db: Db, userId: string, now: number): Promise<void> {
  return db.transaction().execute(async (db) => {
    await lockMembers(db, userId);
    await db
      .updateTable('cases')
      .set({ undoneAt: now })
      .where((is) => is.and({ userId, undoneAt: null }))
      .where((is) => is('action', '=', 'ban').or('until', '>', now))
      .execute();
    await applySanctions(db, userId, now);
  });
}

/**
 * Runs in the server. Ends the calls and sockets of those whom the command has banned, and erases
 * the rest of their posts.
 */
export async function announceBans(context: Context): Promise<void> {
  const waiting = await context.db
    .selectFrom('cases')
    .select(['number', 'userId'])
    .where('announced', '=', 0)
    .execute();
  for (const { number, userId } of waiting) {
    await changeMembers(context, [userId], async ({ db, events }) => {
      if ((await readAccount(db, userId)).status !== 'banned') return;
      events.push(sessionEnded(userId), ...(await friendsChangedAround(db, userId)));
    });
    await context.db
      .updateTable('cases')
      .set({ announced: 1 })
      .where('number', '=', number)
      .execute();
  }
  if (waiting.length === 0) return;
  const userIds = waiting.map(({ userId }) => userId);
  await eraseLeftoverPosts(context.db, { userIds }).finally(context.scrub);
}
