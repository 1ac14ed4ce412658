import type { MemberChange } from '../changeMembers';
import { friendsChanged, recordPartings } from './friendships';

/** Erases a deleted member's friendships and requests, and tells the people on the other side. */
export async function eraseFriendships(
  userId: string,
  { db, events }: MemberChange,
  now: number,
): Promise<void> {
  const friendships = await db
    .deleteFrom('friendships')
    .where((eb) => eb('userLow', '=', userId).or('userHigh', '=', userId))
    .returning(['userLow as a', 'userHigh as b'])
    .execute();
  await recordPartings(db, friendships, now);
  const requests = await db
    .deleteFrom('friendRequests')
    .where((eb) => eb('fromId', '=', userId).or('toId', '=', userId))
    .returning(['fromId as a', 'toId as b'])
    .execute();
  const others = [...friendships, ...requests].map(({ a, b }) => (a === userId ? b : a));
  events.push(...friendsChanged([...new Set(others)]));
}
