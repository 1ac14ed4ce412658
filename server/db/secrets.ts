import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

/** A random secret that is made once and kept in the database, where every server finds it. */
export async function storedSecret(db: Db, name: string): Promise<string> {
  const kept = await db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  if (kept) return kept.value;
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** Commits a change that leaves nothing behind. */
export function requireWritable(db: Db): Promise<void> {
  return db.transaction().execute(async (db) => {
    const name = randomBytes(16).toString('hex');
    await db.insertInto('secrets').values({ name, value: '' }).execute();
    await db.deleteFrom('secrets').where('name', '=', name).execute();
  });
}
