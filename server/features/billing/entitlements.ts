import type { Entitlement } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { isPremium } from '../../members/premium';

export async function readEntitlement(db: Db, userId: string, now: number): Promise<Entitlement> {
  const row = await db
    .selectFrom('entitlements')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row && isPremium(row, now)
    ? { premium: true, expiresAt: row.expiresAt }
    : { premium: false, expiresAt: null };
}

/** Replaces whatever plan the member has. */
export async function grantPremium(
  db: Db,
  userId: string,
  expiresAt: number,
  source: 'test' | 'operator',
): Promise<void> {
  const grant = { premium: 1, expiresAt, source, announced: source === 'operator' ? 0 : 1 };
  await db
    .insertInto('entitlements')
    .values({ userId, ...grant })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(grant))
    .execute();
}

/** The members whose plan the operator has changed. Each change is handed out once. */
export async function takeUnannounced(db: Db): Promise<{ userId: string }[]> {
  const waiting = db.selectFrom('entitlements').select('userId').where('announced', '=', 0);
  // Reading first spares the usual round a write lock.
  if (!(await waiting.executeTakeFirst())) return [];
  return db
    .updateTable('entitlements')
    .set({ announced: 1 })
    .where('announced', '=', 0)
    .returning('userId')
    .execute();
}
