import { sql, type RawBuilder } from 'kysely';

/** The key of two members' friendship, whichever is named first. */
export function pairOf(a: string, b: string): { userLow: string; userHigh: string } {
  return a < b ? { userLow: a, userHigh: b } : { userLow: b, userHigh: a };
}

/** A condition for `where` on `friendships`. */
export function isPair(a: string, b: string): RawBuilder<boolean> {
  const { userLow, userHigh } = pairOf(a, b);
  return sql`("userLow" = ${userLow} and "userHigh" = ${userHigh})`;
}

export function conversationOf(a: string, b: string): string {
  const { userLow, userHigh } = pairOf(a, b);
  return `${userLow}:${userHigh}`;
}
