import type { Card } from '@voicematch/protocol';
import type { Db, Tables } from '../db/tables';
import { Refusal } from '../utils/refusal';

/** Select these from `profiles` to make a card. */
export const CARD_COLUMNS = [
  'profiles.userId',
  'profiles.nickname',
  'profiles.avatarId',
  'profiles.type',
  'profiles.bio',
] as const;

type CardRow = Pick<Tables['profiles'], 'userId' | 'nickname' | 'avatarId' | 'type' | 'bio'>;

export function toCard({ userId, nickname, avatarId, type, bio }: CardRow): Card {
  return { id: userId, nickname, avatarUrl: avatarId && `/avatars/${avatarId}`, type, bio };
}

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
