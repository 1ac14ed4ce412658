import { REMATCH_MS } from '@voicematch/protocol';
import { LRUCache } from 'lru-cache';
import type { CallTables } from '../../db/tables/calls';
import { Pace } from './pace';

export const START_BURST = 60;
export const SKIP_BURST = 3;

interface Ring {
  id: string;
  toId: string;
  at: number;
  answered: boolean;
}

type ProposalRow = Pick<
  CallTables['proposals'],
  'userA' | 'userB' | 'ringId' | 'crossedRingId' | 'state' | 'createdAt'
>;

/**
 * What a member did in the last day. Only the switchboard adds to that, so it is read from the
 * proposals once and then kept up to date in memory.
 */
export class History {
  /** When each of the last day's partners may be proposed again, soonest first. */
  readonly met = new Map<string, number>();
  /** Oldest first. */
  readonly rings: Ring[] = [];
  /** Starts, rings and returns from being away, each of which writes a row. */
  readonly starts = new Pace(START_BURST);
  /** Previews that the member left, each of which shows them the next card. */
  readonly skips = new Pace(SKIP_BURST);

  meet(otherId: string, at: number): void {
    // Deleting first keeps the map in order of time.
    this.met.delete(otherId);
    this.met.set(otherId, at + REMATCH_MS);
  }

  /** Takes in a stored proposal of `userId`, whose history this is. Give the oldest first. */
  addProposal(userId: string, row: ProposalRow): void {
    const [otherId, ringId] =
      userId === row.userA ? [row.userB, row.ringId] : [row.userA, row.crossedRingId];
    if (!row.ringId) this.meet(otherId, row.createdAt);
    if (!ringId) return;
    const answered = row.state === 'accepted';
    this.rings.push({ id: ringId, toId: otherId, at: row.createdAt, answered });
  }

  /** Drops what is a day old. Returns whether a partner may now be proposed again. */
  expire(now: number): boolean {
    const { met, rings } = this;
    while (rings[0] && rings[0].at + REMATCH_MS <= now) rings.shift();
    const before = met.size;
    for (const [otherId, until] of met) {
      if (until > now) break;
      met.delete(otherId);
    }
    return met.size < before;
  }
}

/** Stands in for the history of a member who has neither started nor rung, and so needs none. */
export const UNREAD_HISTORY = new History();

/** Keeps idle members' histories, in about 30 MB at most. An empty one weighs five entries. */
export function createHistoryCache(): LRUCache<string, History> {
  return new LRUCache({
    maxSize: 300_000,
    sizeCalculation: ({ met, rings }) => 5 + met.size + rings.length,
  });
}
