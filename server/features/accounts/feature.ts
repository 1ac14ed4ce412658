import { isPremium } from '../../members/premium';
import { forgetIdleTokens, sessionEnded, signOutDevice } from '../../members/sessions';
import { releaseExpiredNames } from '../../members/usernames';
import { genderSearchesLeft, quotaResetsInMs } from '../../switchboard/steps/genderQuota';
import { toProfile } from '../profiles/queries';
import type { Feature } from '../registry';
import { deleteAccount } from './deletion';
import { Erasure } from './erasure';

export const accountsFeature: Feature = ({ route, job, http, erasers }, context) => {
  const { db, clock, legal } = context;
  const erasure = new Erasure(context, erasers);
  http.addHook('onClose', () => erasure.stop());

  route('GET /me', async ({ caller }) => {
    const { userId, role, status, termsVersion } = caller;
    const [user, profile, entitlement, quota] = await Promise.all([
      db
        .selectFrom('users')
        .select(['username', 'recoveryHash', 'underReview'])
        .where('id', '=', userId)
        .executeTakeFirst(),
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
        hasRecoveryCode: Boolean(user?.recoveryHash),
        underReview: user?.underReview === 1,
      },
      profile: profile ? toProfile(profile) : null,
      premium,
      genderSearchesLeft: premium ? null : genderSearchesLeft(quota, clock.now()),
      genderSearchesResetInMs: premium ? null : quotaResetsInMs(quota, clock.now()),
    };
  });

  route('DELETE /auth/session', async ({ caller: { userId, deviceId } }) => {
    await signOutDevice(context, deviceId);
    context.emit([sessionEnded(userId, deviceId)]);
  });

  route('DELETE /me', ({ caller }) => deleteAccount(context, erasure, caller.userId));

  // Not awaited, so that neither other jobs nor a shutdown wait for a long history.
  job(async () => void erasure.resume());
  job(() => forgetIdleTokens(context));
  job(() => releaseExpiredNames(db, clock.now()));
};
