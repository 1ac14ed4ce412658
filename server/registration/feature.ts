import { ADULT_AGE, ageOn, dateIn, DAY, FUTURE_BIRTH_DATE } from '@voicematch/protocol';
import { holdName } from '../accounts/usernames';
import type { Feature } from '../doors';
import { changeAccount } from '../profiles/queries';
import { Refusal } from '../refusal';
import { acceptancesOf, acceptTerms } from './acceptances';

const REFUSED_NAME_MS = 30 * DAY;
const UNFINISHED_MS = 7 * DAY;

export const registrationFeature: Feature = ({ route, chore }, context) => {
  const { db, clock } = context;

  route('POST /me/registration', async ({ caller: { userId }, body }) => {
    const { birthDate, timeZone } = body;
    const today = dateIn(timeZone, clock.now());
    const admitted = await changeAccount(db, userId, async (db) => {
      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      if (user.birthDate !== null) throw new Refusal('already_registered');
      if (birthDate > today)
        throw new Refusal('invalid', FUTURE_BIRTH_DATE, { field: 'birthDate' });

      if (ageOn(today, birthDate) < ADULT_AGE) {
        // The date is never written, and the account has nothing yet but these rows.
        await holdName(db, user.username ?? '', {
          cause: 'age',
          heldUntil: clock.now() + REFUSED_NAME_MS,
        });
        await db.deleteFrom('sessions').where('userId', '=', userId).execute();
        await db.deleteFrom('users').where('id', '=', userId).execute();
        return false;
      }
      await acceptTerms({ ...context, db }, userId, body.termsVersion);
      await db
        .updateTable('users')
        .set({ birthDate, timeZone, refusedBefore: Number(body.refusedBefore) })
        .where('id', '=', userId)
        .execute();
      return true;
    });
    if (admitted) return;
    await context.scrub();
    throw new Refusal('under_age');
  });

  route('POST /me/acceptances', async ({ caller: { userId }, body }) => {
    await changeAccount(db, userId, (db) =>
      acceptTerms({ ...context, db }, userId, body.termsVersion),
    );
    await context.switchboard.send({ kind: 'reread', userIds: [userId] });
  });

  route('GET /me/acceptances', async ({ caller }) => ({
    items: await acceptancesOf(db, caller.userId),
    next: null,
  }));

  // Their sessions lead nowhere without them, and expire by themselves.
  chore(async () => {
    const { numDeletedRows } = await db
      .deleteFrom('users')
      .where('status', '=', 'active')
      .where('termsVersion', 'is', null)
      .where('createdAt', '<=', clock.now() - UNFINISHED_MS)
      .executeTakeFirst();
    if (numDeletedRows > 0) await context.scrub();
  });
};
