// What `voicematch ban` and `unban` do. They run in a process of their own, beside any server.
import { SECOND } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { lockMembers, readAccount } from '../../members/accounts';
import { sessionEnded } from '../../members/sessions';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { friendsChangedAround } from '../friends/friendships';
import type { Result } from './penalties';
import { applySanctions } from './sanctions';
import { decide, openReportsAbout } from './verdicts';

const POLL_MS = SECOND;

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

async function announceBans(context: Context): Promise<void> {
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
}

/**
 * The command can reach the server only through the database, so the server looks there for new
 * bans, to end their calls and sockets. Returns a function that stops it.
 */
export function watchOperatorBans(context: Context): () => Promise<void> {
  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= announceBans(context)
      .catch((error: unknown) => context.log.warn({ err: error }, 'could not look for new bans'))
      .finally(() => (round = undefined));
  }, POLL_MS).unref();
  return async () => {
    clearInterval(timer);
    await round;
  };
}
