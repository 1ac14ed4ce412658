import { PROPOSAL_MS, REMATCH_MS } from '@voicematch/protocol';
import type { Board } from './board';
import type { Member, Ticket } from './model';
import { openProposal } from './proposals';

/** Whether a block or the 24 hour rule keeps `member` from a ticket's holder. */
export function keptApart({ now }: Board, { facts }: Member): (other: Ticket) => boolean {
  return ({ member: { id } }) => facts.blocked.has(id) || (facts.met.get(id) ?? 0) > now;
}

function rememberMeeting({ facts }: Member, other: Member, until: number): void {
  // Deleting first keeps the map in order of time.
  facts.met.delete(other.id);
  facts.met.set(other.id, until);
}

function propose(board: Board, one: Ticket, other: Ticket): void {
  const [older, newer] = one.rank < other.rank ? [one, other] : [other, one];
  const { now } = board;
  rememberMeeting(older.member, newer.member, now + REMATCH_MS);
  rememberMeeting(newer.member, older.member, now + REMATCH_MS);
  for (const { createdAt } of [older, newer]) {
    board.output.happenings.push({ kind: 'proposed', waitedMs: now - createdAt });
  }
  openProposal(board, { origin: 'match', ringId: null, expiresAt: now + PROPOSAL_MS }, [
    { member: older.member, deviceId: older.deviceId, decision: 'pending' },
    { member: newer.member, deviceId: newer.deviceId, decision: 'pending' },
  ]);
}

/**
 * Pairs tickets that have just joined the pool, exactly oldest first. No two of the other tickets fit
 * each other, so a lone arrival simply takes its oldest fit. When several arrive at once, that fit
 * may prefer another arrival: follow the preferences until two tickets are each other's oldest.
 */
export function matchArrivals(board: Board, arrivals: Ticket[]): void {
  const choiceOf = (ticket: Ticket): Ticket | null =>
    board.pool.oldestFit(ticket, keptApart(board, ticket.member));

  for (const arrival of arrivals) {
    while (board.pool.has(arrival)) {
      let suitor = arrival;
      let chosen = choiceOf(suitor);
      if (!chosen) break;
      while (arrivals.length > 1) {
        const preferred = choiceOf(chosen);
        if (!preferred || preferred.rank >= suitor.rank) break;
        [suitor, chosen] = [chosen, preferred];
      }
      propose(board, suitor, chosen);
    }
  }
}
