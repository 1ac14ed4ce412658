// An account's status follows from its cases, so undoing one leaves the others in force.
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../../db/tables';
import { readAccount, updateAccount } from '../../members/accounts';
import { limitTokensToDeletion } from '../../members/sessions';
import { holdSanctionedName, releaseSanctionedName } from '../../members/usernames';
import { deletedUnder } from './deletedAccounts';

type Case = Selectable<Tables['cases']>;

const endOf = ({ until }: Case): number => until ?? Number.MAX_SAFE_INTEGER;

/** Of these accounts' suspensions and bans that stand, the one that lasts longest. */
export async function sanctionInForce(
  db: Db,
  userIds: string[],
  now: number,
): Promise<Case | undefined> {
  const cases = await db
    .selectFrom('cases')
    .selectAll()
    .where('userId', 'in', userIds)
    .where('action', '!=', 'remove')
    .where('undoneAt', 'is', null)
    .execute();
  return cases.filter((one) => endOf(one) > now).sort((a, b) => endOf(b) - endOf(a))[0];
}

async function applyToUsername(db: Db, userId: string, now: number): Promise<void> {
  const deleted = await db
    .selectFrom('deletedAccounts')
    .select('nameHash')
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!deleted) return;
  const sanction = await sanctionInForce(db, await deletedUnder(db, deleted.nameHash), now);
  if (sanction) await holdSanctionedName(db, deleted.nameHash, endOf(sanction));
  else await releaseSanctionedName(db, deleted.nameHash);
}

/** Brings an account, or a deleted one's username, in line with its cases. Lock the member first. */
export async function applySanctions(db: Db, userId: string, now: number): Promise<void> {
  if ((await readAccount(db, userId)).status === 'deleted') return applyToUsername(db, userId, now);
  const sanction = await sanctionInForce(db, [userId], now);
  const banned = sanction?.action === 'ban';
  await updateAccount(db, userId, {
    status: banned ? 'banned' : sanction ? 'suspended' : 'active',
    suspendedUntil: sanction?.until ?? null,
    sanctionReason: sanction?.reason ?? null,
    sanctionCase: sanction?.number ?? null,
  });
  if (banned) await limitTokensToDeletion(db, userId);
}
