// A member is told once of each thing of theirs that a moderator removed.
import type { Page, Removal } from '@voicematch/protocol';
import type { SelectQueryBuilder } from 'kysely';
import { readPage } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { accountChanged } from '../../members/outboundEvents';
import type { Context } from '../context';

type Row = Omit<Removal, 'contact' | 'undone'> & { decidedAt: number; undoneAt: number | null };

export function unseenRemovals(db: Db, userId: string): SelectQueryBuilder<Tables, 'cases', Row> {
  return db
    .selectFrom('cases')
    .select(['number as caseNumber', 'removed as kind', 'reason', 'decidedAt', 'undoneAt'])
    .where('userId', '=', userId)
    .where('removed', 'is not', null)
    .where('seenAt', 'is', null)
    .$narrowType<{ kind: Removal['kind'] }>();
}

export async function listUnseenRemovals(
  { db, settings }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Removal>> {
  const { items, next } = await readPage(
    unseenRemovals(db, userId),
    { columns: ['decidedAt', 'number'], keyOf: (row) => [row.decidedAt, row.caseNumber] },
    cursor,
  );
  const { contact } = settings.operator;
  return { items: items.map((row) => ({ ...row, contact, undone: row.undoneAt !== null })), next };
}

export async function markRemovalSeen(
  { db, clock, emit }: Context,
  userId: string,
  number: string,
): Promise<void> {
  await db
    .updateTable('cases')
    .set({ seenAt: clock.now() })
    .where((is) => is.and({ userId, number, seenAt: null }))
    .execute();
  emit([accountChanged(userId)]);
}
