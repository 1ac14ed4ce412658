// A case is one decision against a member. Its number is on their notice, for an appeal.
import { caseNumberSchema, type Case } from '@voicematch/protocol';
import type { Insertable } from 'kysely';
import { randomInt } from 'node:crypto';
import type { Db, Tables } from '../../db/tables';
import { statusAt } from '../../members/standing';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
import { friendsChangedAround } from '../friends/friendships';
import { applySanctions } from './sanctions';

/** Resolves to the case's number. It is random, so that a mistyped one finds nobody else's case. */
export async function openCase(
  db: Db,
  fields: Omit<Insertable<Tables['cases']>, 'number'>,
): Promise<string> {
  const added = await db
    .insertInto('cases')
    .values({ ...fields, number: caseNumberSchema.parse(String(randomInt(1e7, 1e8))) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('number')
    .executeTakeFirst();
  return added?.number ?? openCase(db, fields);
}

export async function findCase(
  { db, clock }: Context,
  moderatorId: string,
  number: string,
): Promise<Case & { userId: string }> {
  const found = await db
    .selectFrom('cases')
    .innerJoin('users', 'users.id', 'cases.userId')
    .leftJoin('profiles', 'profiles.userId', 'cases.userId')
    .selectAll('cases')
    .select(['status', 'suspendedUntil', 'nickname'])
    .where('number', '=', number)
    .executeTakeFirst();
  if (!found) throw new Refusal('not_found', 'No case has that number.');
  if (found.userId === moderatorId)
    throw new Refusal('forbidden', 'Another moderator must handle a case about you.');
  return { ...found, status: statusAt(found, clock.now()) };
}

/** Undoing twice is harmless. */
export async function undoCase(
  context: Context,
  moderatorId: string,
  number: string,
): Promise<Case> {
  const { userId } = await findCase(context, moderatorId, number);
  await changeMembers(context, [userId], async ({ db, events }) => {
    const now = context.clock.now();
    await db
      .updateTable('cases')
      .set({ undoneAt: now, undoneBy: moderatorId })
      .where('number', '=', number)
      .where('undoneAt', 'is', null)
      .execute();
    await applySanctions(db, userId, now);
    events.push(...(await friendsChangedAround(db, userId)));
  });
  return findCase(context, moderatorId, number);
}
