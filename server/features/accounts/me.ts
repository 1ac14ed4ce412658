import type { Me } from '@voicematch/protocol';
import { isPremium } from '../../members/premium';
import type { Caller } from '../../members/sessions';
import { genderSearchesLeft, quotaResetsInMs } from '../../switchboard/steps/genderQuota';
import type { Context } from '../context';
import { toProfile } from '../profiles/queries';
import { unseenRemovals } from '../safety/removals';

export async function readMe({ db, clock, legal }: Context, caller: Caller): Promise<Me> {
  const { userId, role, status, termsVersion } = caller;
  const [user, profile, entitlement, quota] = await Promise.all([
    db
      .selectFrom('users')
      .select(['username', 'recoveryHash', 'underReview'])
      .select(({ exists }) => exists(unseenRemovals(db, userId)).as('hasUnseenRemoval'))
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
      hasUnseenRemoval: Boolean(user?.hasUnseenRemoval),
    },
    profile: profile ? toProfile(profile) : null,
    premium,
    genderSearchesLeft: premium ? null : genderSearchesLeft(quota, clock.now()),
    genderSearchesResetInMs: premium ? null : quotaResetsInMs(quota, clock.now()),
  };
}
