import type { Profile } from '@voicematch/protocol';
import type { Updateable } from 'kysely';
import { lockMembers } from '../db/lockMembers';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../refusal';
import { toCard } from './cards';

export function toProfile(row: Tables['profiles']): Profile {
  return { ...toCard(row), gender: row.gender };
}

/**
 * Runs `work` in a transaction that holds the account's row. Changes to one account then take
 * turns, and none can bring back what a deletion has just erased.
 */
export function changeAccount<Result>(
  db: Db,
  userId: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const status = (await lockMembers(transaction, userId)).get(userId);
    if (!status || status === 'deleted') throw new Refusal('unauthorized');
    return work(transaction);
  });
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
