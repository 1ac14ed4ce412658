import {
  ADULT_AGE,
  ageOn,
  dateIn,
  DAY,
  FUTURE_BIRTH_DATE,
  REFUSAL_HOLD_MS,
} from '@voicematch/protocol';
import {
  changeAccount,
  readAccount,
  removeAccount,
  removeUnregistered,
  requireAccount,
  updateAccount,
} from '../../members/accounts';
import { accountChanged } from '../../members/outboundEvents';
import { revokeTokens } from '../../members/sessions';
import { holdName } from '../../members/usernames';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Feature } from '../registry';
import { acceptancesOf, acceptTerms } from './acceptances';

const UNFINISHED_MS = 7 * DAY;

export const registrationFeature: Feature = ({ route, job, onDeletion }, context) => {
  const { db, clock } = context;

  route('POST /me/registration', async ({ caller: { userId }, body }) => {
    const { birthDate, timeZone } = body;
    const today = dateIn(timeZone, clock.now());
    const admitted = await changeAccount(db, userId, async (db) => {
      const user = await readAccount(db, userId);
      if (user.birthDate !== null) throw new Refusal('already_registered');
      if (birthDate > today)
        throw new Refusal('invalid', FUTURE_BIRTH_DATE, { field: 'birthDate' });

      if (ageOn(today, birthDate) < ADULT_AGE) {
        // The date is never written, and the account has nothing yet but these rows.
        await holdName(db, user.username ?? '', {
          cause: 'age',
          heldUntil: clock.now() + REFUSAL_HOLD_MS,
        });
        await revokeTokens({ db, clock }, userId, 'under_age');
        await removeAccount(db, userId);
        return false;
      }
      await acceptTerms({ ...context, db }, userId, body.termsVersion);
      await updateAccount(db, userId, {
        birthDate,
        timeZone,
        refusedBefore: Number(body.refusedBefore),
      });
      return true;
    });
    if (admitted) return;
    await context.scrub();
    throw new Refusal('under_age');
  });

  route('POST /me/acceptances', ({ caller: { userId }, body }) =>
    changeMembers(context, [userId], ({ db, statuses, events }) => {
      requireAccount(statuses.get(userId));
      events.push(accountChanged(userId));
      return acceptTerms({ ...context, db }, userId, body.termsVersion);
    }),
  );

  route('GET /me/acceptances', async ({ caller }) => ({
    items: await acceptancesOf(db, caller.userId),
    next: null,
  }));

  // A removed account's tokens no longer work, and are cleared out when they expire.
  job(async () => {
    if (await removeUnregistered(db, clock.now() - UNFINISHED_MS)) await context.scrub();
  });

  onDeletion({
    async erase(userId, { db }) {
      await db.deleteFrom('acceptances').where('userId', '=', userId).execute();
    },
  });
};
