import type { Card } from '@voicematch/protocol';
import type { Tables } from '../db/tables';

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
