import type { Profile } from '@voicematch/protocol';
import type { Updateable } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import { toCard } from '../../members/cards';
import { Refusal } from '../../utils/refusal';

export function toProfile(row: Tables['profiles']): Profile {
  return { ...toCard(row), gender: row.gender };
}

export async function updateProfile(
  db: Db,
  userId: string,
  change: Updateable<Tables['profiles']>,
): Promise<Profile> {
  const row = await db
    .updateTable('profiles')
    .set(change)
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Refusal('profile_required');
  return toProfile(row);
}

/** Removes a member's photo and bio, with any further `change`. They may have no profile yet. */
export async function clearProfile(
  db: Db,
  userId: string,
  change: Updateable<Tables['profiles']>,
): Promise<void> {
  await db
    .updateTable('profiles')
    .set({ bio: '', avatarId: null, ...change })
    .where('userId', '=', userId)
    .execute();
  await db.deleteFrom('avatars').where('userId', '=', userId).execute();
}

export async function markSeen(db: Db, userIds: string[], lastSeenAt: number): Promise<void> {
  await db.updateTable('profiles').set({ lastSeenAt }).where('userId', 'in', userIds).execute();
}
