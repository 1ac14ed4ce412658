import { DAY } from '@voicematch/protocol';
import { changeAccount } from '../../members/accounts';
import { accountChanged } from '../../members/outboundEvents';
import { watchOperatorChanges } from '../../operations/operatorChanges';
import { Refusal } from '../../utils/refusal';
import type { Feature } from '../registry';
import { grantPremium, readEntitlement, takeUnannounced } from './entitlements';

const TEST_PURCHASE_MS = 30 * DAY;

export const billingFeature: Feature = ({ route, http, onDeletion }, context) => {
  const { db, clock, settings, emit } = context;

  route('GET /me/entitlement', async ({ caller }) => ({
    ...(await readEntitlement(db, caller.userId, clock.now())),
    testPurchases: settings.testPurchases,
  }));

  route('POST /me/entitlement/test', async ({ caller: { userId } }) => {
    if (!settings.testPurchases) throw new Refusal('forbidden', 'Purchases are unavailable.');
    const entitlement = await changeAccount(db, userId, async (db) => {
      const current = await readEntitlement(db, userId, clock.now());
      if (current.premium) return current;
      const expiresAt = clock.now() + TEST_PURCHASE_MS;
      await grantPremium(db, userId, expiresAt, 'test');
      return { premium: true, expiresAt };
    });
    emit([accountChanged(userId)]);
    return entitlement;
  });

  http.addHook(
    'onClose',
    watchOperatorChanges(context, async () => {
      for (const { userId } of await takeUnannounced(db)) emit([accountChanged(userId)]);
    }),
  );

  onDeletion({
    async erase(userId, { db }) {
      await db.deleteFrom('entitlements').where('userId', '=', userId).execute();
    },
  });
};
