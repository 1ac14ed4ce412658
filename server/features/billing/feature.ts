import { DAY, type Entitlement } from '@voicematch/protocol';
import type { Db } from '../../db/tables';
import { changeAccount } from '../../members/accounts';
import { isPremium } from '../../members/premium';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';

const TEST_PURCHASE_MS = 30 * DAY;

async function readEntitlement(db: Db, userId: string, now: number): Promise<Entitlement> {
  const row = await db
    .selectFrom('entitlements')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row && isPremium(row, now)
    ? { premium: true, expiresAt: row.expiresAt }
    : { premium: false, expiresAt: null };
}

export const billingFeature: Feature = ({ route, onDeletion }, { db, clock, settings }) => {
  route('GET /me/entitlement', async ({ caller }) => ({
    ...(await readEntitlement(db, caller.userId, clock.now())),
    testPurchases: settings.testPurchases,
  }));

  route('POST /me/entitlement/test', async ({ caller: { userId } }) => {
    if (!settings.testPurchases) throw new Refusal('forbidden', 'Purchases are unavailable.');
    return changeAccount(db, userId, async (db) => {
      const current = await readEntitlement(db, userId, clock.now());
      if (current.premium) return current;
      const grant = { premium: 1, expiresAt: clock.now() + TEST_PURCHASE_MS, source: 'test' };
      await db
        .insertInto('entitlements')
        .values({ userId, ...grant })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(grant))
        .execute();
      return { premium: true, expiresAt: grant.expiresAt };
    });
  });

  onDeletion({
    async erase(userId, { db }) {
      await db.deleteFrom('entitlements').where('userId', '=', userId).execute();
    },
  });
};
