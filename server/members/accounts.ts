// The only module that writes `users`.
import type { Status } from '@voicematch/protocol';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { Refusal, signedOut } from '../utils/refusal';

export type User = Selectable<Tables['users']>;

export function readAccount(db: Db, userId: string): Promise<User> {
  return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Undefined if the username is taken. */
export function createAccount(
  db: Db,
  account: Insertable<Tables['users']>,
): Promise<User | undefined> {
  return db
    .insertInto('users')
    .values(account)
    .onConflict((conflict) => conflict.column('username').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Changes nothing unless the account still has the `expected` values. Resolves to whether it had. */
export async function updateAccount(
  db: Db,
  userId: string,
  change: Updateable<Tables['users']>,
  expected: Partial<User> = {},
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set(change)
    .where((is) => is.and({ ...expected, id: userId }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** For an account that never registered, which no other row names. */
export async function removeAccount(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Removes the accounts made by that time which never registered. Resolves to whether there were any. */
export async function removeUnregistered(db: Db, createdBy: number): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('users')
    .where('status', '=', 'active')
    .where('termsVersion', 'is', null)
    .where('createdAt', '<=', createdBy)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

/**
 * Holds members' rows until the transaction ends, and resolves to the statuses of those who exist.
 * Whatever is read next can't be overtaken by a block, a ban or a deletion. It is an update that
 * changes nothing because SQLite has no `for update`, and in id order so that it can't deadlock.
 */
export async function lockMembers(db: Db, ...userIds: string[]): Promise<Map<string, Status>> {
  const statuses = new Map<string, Status>();
  for (const id of userIds.toSorted()) {
    const user = await db
      .updateTable('users')
      .set((eb) => ({ createdAt: eb.ref('createdAt') }))
      .where('id', '=', id)
      .returning('status')
      .executeTakeFirst();
    if (user) statuses.set(id, user.status);
  }
  return statuses;
}

/** Refuses a member who has been deleted, given the status that `lockMembers` found. */
export function requireAccount(status: Status | undefined): void {
  if (status === 'deleted') throw signedOut('deleted');
  if (!status) throw new Refusal('unauthorized');
}

/**
 * Runs `work` in a transaction that holds the account's row. Changes to one account then run
 * one at a time, and none can bring back what a deletion has just erased.
 */
export function changeAccount<Result>(
  db: Db,
  userId: string,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    requireAccount((await lockMembers(transaction, userId)).get(userId));
    return work(transaction);
  });
}
