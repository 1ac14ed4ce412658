import type { Context } from '../context';
import { eraseSocial } from '../friends/erase';
import { friendsChanged } from '../friends/friendships';
import { changeAccount } from '../profiles/queries';
import { eraseSafety } from '../safety/erase';
import { closeSockets } from './sessions';
import { statusAt } from './standing';
import { holdName } from './usernames';

const OWN_TABLES = ['sessions', 'acceptances', 'avatars', 'quizResults'] as const;

/** Erases a member. A blank account and profile stay, for the calls and reports that name them. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const now = context.clock.now();
  const acquaintances = await changeAccount(context.db, userId, async (db) => {
    const user = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (user.username && statusAt(user, now) !== 'active') {
      const heldUntil =
        user.status === 'banned' ? Number.MAX_SAFE_INTEGER : (user.suspendedUntil ?? now);
      await holdName(db, user.username, { cause: 'sanction', heldUntil });
    }
    await db
      .updateTable('users')
      .set({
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
        refusedBefore: 0,
      })
      .where('id', '=', userId)
      .execute();
    await db
      .updateTable('profiles')
      .set({
        nickname: 'Deleted member',
        gender: 'other',
        bio: '',
        avatarId: null,
        type: null,
        lastSeenAt: now,
      })
      .where('userId', '=', userId)
      .execute();
    for (const table of OWN_TABLES)
      await db.deleteFrom(table).where('userId', '=', userId).execute();
    await eraseSafety(db, userId);
    return eraseSocial(db, userId);
  });
  try {
    await context.switchboard.send({ kind: 'reread', userIds: [userId] });
    // Only now has the switchboard stopped writing these.
    for (const table of ['tickets', 'genderSearches'] as const) {
      await context.db.deleteFrom(table).where('userId', '=', userId).execute();
    }
  } finally {
    closeSockets(context, userId);
    context.post(friendsChanged(acquaintances));
    await context.scrub();
  }
}
