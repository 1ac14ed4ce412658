import type { Db } from '../../db/tables';
import { updateAccount } from '../../members/accounts';

/** Lifts a ban or a suspension. Resolves to whether there was one. Removed posts stay removed. */
export async function liftBan(db: Db, userId: string): Promise<boolean> {
  const lifted = { status: 'active', suspendedUntil: null, sanctionReason: null } as const;
  return (
    (await updateAccount(db, userId, lifted, { status: 'suspended' })) ||
    updateAccount(db, userId, lifted, { status: 'banned' })
  );
}
