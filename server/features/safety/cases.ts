// A case is one decision against a member. Its number is on their notice, for an appeal.
import { caseNumberSchema, type Case, type Page, type Removal } from '@voicematch/protocol';
import type { Insertable } from 'kysely';
import { randomInt } from 'node:crypto';
import { readPage } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { statusAt } from '../../members/standing';
import { Refusal } from '../../utils/refusal';
import { changeMembers } from '../changeMembers';
import type { Context } from '../context';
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
  await changeMembers(context, [userId], async ({ db }) => {
    const now = context.clock.now();
    await db
      .updateTable('cases')
      .set({ undoneAt: now, undoneBy: moderatorId })
      .where('number', '=', number)
      .where('undoneAt', 'is', null)
      .execute();
    await applySanctions(db, userId, now);
  });
  return findCase(context, moderatorId, number);
}

export async function listUnseenRemovals(
  { db, settings }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Removal>> {
  const query = db
    .selectFrom('cases')
    .select(['number as caseNumber', 'removed as kind', 'reason', 'decidedAt'])
    .where('userId', '=', userId)
    .where('removed', 'is not', null)
    .where('seenAt', 'is', null)
    .$narrowType<{ kind: Removal['kind'] }>();
  const { items, next } = await readPage(
    query,
    { columns: ['decidedAt', 'number'], keyOf: (row) => [row.decidedAt, row.caseNumber] },
    cursor,
  );
  return { items: items.map((row) => ({ ...row, contact: settings.operator.contact })), next };
}

export async function markRemovalSeen(
  { db, clock }: Context,
  userId: string,
  number: string,
): Promise<void> {
  await db
    .updateTable('cases')
    .set({ seenAt: clock.now() })
    .where((is) => is.and({ userId, number, seenAt: null }))
    .execute();
}
