import { isPremium } from '../../members/premium';
import { revokeIdleTokens, revokeToken, sessionEnded } from '../../members/sessions';
import { releaseExpiredNames } from '../../members/usernames';
import { genderSearchesLeft, quotaResetsInMs } from '../../switchboard/steps/genderQuota';
import { toProfile } from '../profiles/queries';
import type { Feature } from '../registry';
import { deleteAccount } from './deletion';

export const accountsFeature: Feature = ({ route, job, erasers }, context) => {
  const { db, clock, legal } = context;

  route('GET /me', async ({ caller }) => {
    const { userId, role, status, termsVersion } = caller;
    const [user, profile, entitlement, quota] = await Promise.all([
      db
        .selectFrom('users')
        .select(['username', 'underReview'])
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
        underReview: user?.underReview === 1,
      },
      profile: profile ? toProfile(profile) : null,
      premium,
      genderSearchesLeft: premium ? null : genderSearchesLeft(quota, clock.now()),
      genderSearchesResetInMs: premium ? null : quotaResetsInMs(quota, clock.now()),
    };
  });

  route('DELETE /auth/session', async ({ caller: { userId, deviceId } }) => {
    await revokeToken(db, deviceId);
    context.emit([sessionEnded(userId, deviceId)]);
  });

  route('DELETE /me', ({ caller }) => deleteAccount(context, erasers, caller.userId));

  job(() => revokeIdleTokens(context));
  job(() => releaseExpiredNames(db, clock.now()));
};
