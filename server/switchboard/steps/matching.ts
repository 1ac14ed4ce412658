import { PROPOSAL_MS } from '@voicematch/protocol';
import { isKeptApart, type Member, type Ticket } from './model';
import { openProposal } from './proposals';
import type { SwitchboardState } from './state';

/** Whether a block or the 24 hour rule keeps `member` from a ticket's holder. */
export function isExcluded({ now }: SwitchboardState, member: Member): (other: Ticket) => boolean {
  return (other) => isKeptApart(member, other.member.id, now);
}

function propose(state: SwitchboardState, one: Ticket, other: Ticket): void {
  const [older, newer] = one.rank < other.rank ? [one, other] : [other, one];
  const { now } = state;
  older.member.history.meet(newer.member.id, now);
  newer.member.history.meet(older.member.id, now);
  for (const { createdAt } of [older, newer]) {
    state.output.domainEvents.push({ kind: 'proposed', waitedMs: now - createdAt });
  }
  openProposal(state, { origin: 'match', ringId: null, expiresAt: now + PROPOSAL_MS }, [
    { member: older.member, deviceId: older.deviceId, decision: 'pending' },
    { member: newer.member, deviceId: newer.deviceId, decision: 'pending' },
  ]);
}

/**
 * Pairs tickets that have just joined the pool, exactly oldest first. No two of the other tickets fit
 * each other, so a lone arrival simply takes its oldest fit. When several arrive at once, that fit
 * may prefer another arrival: follow the preferences until two tickets are each other's oldest.
 */
export function matchArrivals(state: SwitchboardState, arrivals: Ticket[]): void {
  const choiceOf = (ticket: Ticket): Ticket | null =>
    state.pool.oldestFit(ticket, isExcluded(state, ticket.member));

  for (const arrival of arrivals) {
    while (state.pool.has(arrival)) {
      let seeker = arrival;
      let chosen = choiceOf(seeker);
      if (!chosen) break;
      while (arrivals.length > 1) {
        const preferred = choiceOf(chosen);
        if (!preferred || preferred.rank >= seeker.rank) break;
        [seeker, chosen] = [chosen, preferred];
      }
      propose(state, seeker, chosen);
    }
  }
}
