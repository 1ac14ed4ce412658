import { isPremium } from '../billing/entitlement';
import type { Feature } from '../doors';
import { toProfile } from '../profiles/queries';
import { genderSearchesLeft } from '../switchboard/genderQuota';
import { deleteAccount } from './deletion';
import { closeSockets, SESSION_IDLE_MS } from './sessions';

export const accountsFeature: Feature = ({ route, chore }, context) => {
  const { db, clock, legal } = context;

  route('GET /me', async ({ caller }) => {
    const { userId, role, status, termsVersion } = caller;
    const [user, profile, entitlement, quota] = await Promise.all([
      db.selectFrom('users').select('username').where('id', '=', userId).executeTakeFirst(),
      db.selectFrom('profiles').selectAll().where('userId', '=', userId).executeTakeFirst(),
      db.selectFrom('entitlements').selectAll().where('userId', '=', userId).executeTakeFirst(),
      db.selectFrom('genderSearches').selectAll().where('userId', '=', userId).executeTakeFirst(),
    ]);
    const premium = isPremium(entitlement, clock.now());
    return {
      user: {
        id: userId,
        role,
        status,
        username: user?.username ?? '',
        registered: termsVersion !== null,
        termsCurrent: termsVersion === legal.termsVersion,
      },
      profile: profile ? toProfile(profile) : null,
      premium,
      genderSearchesLeft: premium ? null : genderSearchesLeft(quota, clock.now()),
    };
  });

  route('DELETE /auth/session', async ({ caller: { userId, deviceId } }) => {
    await db.deleteFrom('sessions').where('id', '=', deviceId).execute();
    closeSockets(context, userId, [deviceId]);
  });

  route('DELETE /me', ({ caller }) => deleteAccount(context, caller.userId));

  chore(async () => {
    await db
      .deleteFrom('sessions')
      .where('lastUsedAt', '<=', clock.now() - SESSION_IDLE_MS)
      .execute();
    await db.deleteFrom('heldNames').where('heldUntil', '<=', clock.now()).execute();
  });
};
