import { tidyUsername } from '@voicematch/protocol';
import { createHmac } from 'node:crypto';
import { storedSecret } from '../db/secrets';
import type { Db, Tables } from '../db/tables';
import type { User } from './accounts';

/** A username as it is stored: case, outer spaces and Unicode form make no difference. */
export function foldUsername(typed: string): string {
  return tidyUsername(typed.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase());
}

export function findUser(db: Db, typed: string): Promise<User | undefined> {
  return db
    .selectFrom('users')
    .selectAll()
    .where('username', '=', foldUsername(typed))
    .executeTakeFirst();
}

/** What `heldNames` keeps in place of a username. */
export async function heldNameId(db: Db, username: string): Promise<string> {
  return createHmac('sha256', await storedSecret(db, 'usernames'))
    .update(username)
    .digest('base64url');
}

async function storeHold(db: Db, hold: Tables['heldNames']): Promise<void> {
  await db
    .insertInto('heldNames')
    .values(hold)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(hold))
    .execute();
}

export async function holdName(
  db: Db,
  username: string,
  hold: Omit<Tables['heldNames'], 'id'>,
): Promise<void> {
  await storeHold(db, { id: await heldNameId(db, username), ...hold });
}

export async function isHeld(db: Db, username: string, now: number): Promise<boolean> {
  const hold = await db
    .selectFrom('heldNames')
    .select('id')
    .where('id', '=', await heldNameId(db, username))
    .where('heldUntil', '>', now)
    .executeTakeFirst();
  return hold !== undefined;
}

export function holdSanctionedName(db: Db, id: string, heldUntil: number): Promise<void> {
  return storeHold(db, { id, cause: 'sanction', heldUntil });
}

/** Frees a name that a deleted account's sanction still held. Resolves to whether there was one. */
export async function releaseSanctionedName(db: Db, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('heldNames')
    .where((is) => is.and({ id, cause: 'sanction' }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function releaseExpiredNames(db: Db, now: number): Promise<void> {
  await db.deleteFrom('heldNames').where('heldUntil', '<=', now).execute();
}
