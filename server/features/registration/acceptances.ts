import type { Db } from '../../db/tables';
import { readAccount, updateAccount } from '../../members/accounts';
import { Refusal } from '../../utils/refusal';
import type { Context } from '../context';
import { termsUrl } from '../legal/termsUrl';

/** Call with the member locked. Accepting twice leaves one record. */
export async function acceptTerms(
  { db, clock, legal }: Pick<Context, 'db' | 'clock' | 'legal'>,
  userId: string,
  version: string,
): Promise<void> {
  if (version !== legal.termsVersion) throw new Refusal('terms_outdated');
  if ((await readAccount(db, userId)).termsVersion === version) return;
  await updateAccount(db, userId, { termsVersion: version });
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
