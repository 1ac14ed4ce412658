import type { Context } from '../context';
import type { Db } from '../db/tables';
import { termsUrl } from '../legal/termsUrl';
import { Refusal } from '../refusal';

/** Call inside `changeAccount`. Accepting twice leaves one record. */
export async function acceptTerms(
  { db, clock, legal }: Pick<Context, 'db' | 'clock' | 'legal'>,
  userId: string,
  version: string,
): Promise<void> {
  if (version !== legal.termsVersion) throw new Refusal('terms_outdated');
  const changed = await db
    .updateTable('users')
    .set({ termsVersion: version })
    .where('id', '=', userId)
    .where((is) => is('termsVersion', 'is', null).or('termsVersion', '!=', version))
    .returning('id')
    .executeTakeFirst();
  if (!changed) return;
  await db
    .insertInto('acceptances')
    .values({ userId, version, acceptedAt: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function acceptancesOf(
  db: Db,
  userId: string,
): Promise<{ version: string; url: string; acceptedAt: number }[]> {
  const rows = await db
    .selectFrom('acceptances')
    .select(['version', 'acceptedAt'])
    .where('userId', '=', userId)
    .orderBy('acceptedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, url: termsUrl(row.version) }));
}
