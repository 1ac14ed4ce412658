import type { Card } from '@voicematch/protocol';
import type { Db } from '../db/tables';
import { CARD_COLUMNS, toCard } from '../profiles/cards';
import { Refusal } from '../refusal';

/** The card that others will see beside what a member writes. Refuses a member who has none. */
export async function ownCard(db: Db, userId: string): Promise<Card> {
  const row = await db
    .selectFrom('profiles')
    .select(CARD_COLUMNS)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!row) throw new Refusal('profile_required');
  return toCard(row);
}
